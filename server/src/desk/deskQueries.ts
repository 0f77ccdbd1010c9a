import {
  resolveAddressPoints,
  type AddressPoint,
  type Incident,
  type NormalizedAddress,
  type StoredAddressPoint,
  type User,
} from '@aftermark/domain';
import { STORED_POINT_COLUMNS } from '../addresses/addressQueries';
import { loadMunicipalityResolver } from '../addresses/municipalityNameQueries';
import type { Queryable } from '../database/pool';

/** The points whose street key has the same first word, the house number, as that of `address`. */
export async function listPointsWithNumber(
  database: Queryable,
  organizationId: string,
  { streetKey }: NormalizedAddress,
): Promise<AddressPoint[]> {
  const [numberText] = streetKey.split(' ');
  const [{ rows }, resolveMunicipality] = await Promise.all([
    // "!" follows the space in the column's collation.
    database.query<StoredAddressPoint>(
      `SELECT ${STORED_POINT_COLUMNS} FROM address_points
       WHERE org_id = $1 AND street_key >= $2 AND street_key < $3 AND has_house_number
       ORDER BY street_key, length(unit_key), unit_key, id`,
      [organizationId, `${numberText} `, `${numberText}!`],
    ),
    loadMunicipalityResolver(database, organizationId),
  ]);
  return resolveAddressPoints(rows, resolveMunicipality);
}

export async function listAssessors(
  database: Queryable,
  incident: Incident,
): Promise<Pick<User, 'id' | 'displayName'>[]> {
  const { rows } = await database.query<Pick<User, 'id' | 'displayName'>>(
    `SELECT id, display_name AS "displayName" FROM users
     WHERE org_id = $1 AND EXISTS (
       SELECT FROM assessments WHERE assessor_id = users.id AND incident_id = $2 AND status <> 'draft')
     ORDER BY display_name, id`,
    [incident.orgId, incident.id],
  );
  return rows;
}
