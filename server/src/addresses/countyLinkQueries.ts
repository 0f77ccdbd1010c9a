import {
  createPointLinker,
  createPointProfile,
  hasHouseNumber,
  normalizeAddress,
  resolveAddressPoints,
  type PointLinker,
  type PointProfile,
  type SiteProfile,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import { STORED_POINT_COLUMNS } from './addressQueries';
import { loadMunicipalityResolver } from './municipalityNameQueries';

const POINTS_PER_FETCH = 10_000;

/** The points at the street addresses of `sites`, in any municipality. */
export async function listPointProfiles(
  database: Queryable,
  organizationId: string,
  sites: readonly SiteProfile[],
): Promise<PointProfile[]> {
  const { rows } = await database.query<StoredAddressPoint>({
    name: 'list-points-at-addresses',
    text: `SELECT ${STORED_POINT_COLUMNS} FROM address_points
           WHERE org_id = $1 AND street_key = ${toAnyOperand('$2::text[]')}`,
    values: [
      organizationId,
      sites.filter(site => site.houseNumber !== null).map(site => site.streetKey),
    ],
  });
  if (rows.length === 0) return [];
  const resolveMunicipality = await loadMunicipalityResolver(database, organizationId);
  return resolveAddressPoints(rows, resolveMunicipality).map(createPointProfile);
}

/** Loads the points at the addresses of `sites`, and returns the lookup of their county links. */
export async function loadPointLinker(
  ...parameters: Parameters<typeof listPointProfiles>
): Promise<PointLinker> {
  const points = await listPointProfiles(...parameters);
  return points.length === 0 ? () => null : createPointLinker(points);
}

/** Stores the keys that this release's normalizer gives the points of every organization. */
export async function rebuildPointKeys(transaction: Queryable): Promise<void> {
  await transaction.query(`DECLARE points CURSOR FOR
    SELECT org_id, id, street, unit, street_key, unit_key, has_house_number FROM address_points`);
  for (let hasMore = true; hasMore;) {
    const { rows } = await transaction.query(`FETCH ${POINTS_PER_FETCH} FROM points`);
    hasMore = rows.length === POINTS_PER_FETCH;
    const changes = rows.flatMap(row => {
      const address = normalizeAddress(row.street, row.unit);
      const keys = {
        street_key: address.streetKey,
        unit_key: address.unitKey,
        has_house_number: hasHouseNumber(address),
      };
      const isCurrent = Object.entries(keys).every(([column, value]) => row[column] === value);
      return isCurrent ? [] : { ...row, ...keys };
    });
    await transaction.query(
      `UPDATE address_points AS stored SET street_key = changes.street_key, unit_key = changes.unit_key,
         has_house_number = changes.has_house_number
       FROM json_populate_recordset(NULL::address_points, $1) AS changes
       WHERE (stored.org_id, stored.id) = (changes.org_id, changes.id)`,
      [JSON.stringify(changes)],
    );
  }
  await transaction.query('CLOSE points');
}
