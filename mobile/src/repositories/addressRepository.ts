import {
  createMunicipalityResolver,
  createPointProfile,
  GEOCODE_RADIUS_M,
  getBoundsAround,
  getKeysPerTile,
  getNameKey,
  listPositionKeyRanges,
  resolveAddressPoints,
  SAME_ADDRESS_RADIUS_M,
  type AddressPoint,
  type AddressSearch,
  type Bounds,
  type MunicipalityResolver,
  type NormalizedAddress,
  type PointProfile,
  type Position,
  type SiteProfile,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';
import type { LocalAssessment } from '../types/assessments';
import type { MapAddressPoint } from '../types/map';
import { listMunicipalities } from './referenceRepository';
import type { Condition } from './searchConditions';
import { readState } from './stateRepository';

const MAP_TILES_PER_SIDE = 64;
const MAP_RANGES_PER_SIDE = 16;
/** How many buildings a name prefix reads; a short prefix matches thousands. */
const SEARCH_LIMIT = 25;

export const POINT_COLUMNS = `CAST(address_points.id AS TEXT) AS addressPointId, street, unit,
  postal_code AS postalCode, municipality_name AS municipalityName, lat, lng,
  structure_value AS structureValue, site_type AS siteType, unit_count AS unitCount,
  parcel_id AS parcelId`;
const IN_BOUNDS = 'lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?';
const IS_NOT_EXCLUDED = `CAST(address_points.id AS TEXT) NOT IN ${JSON_VALUES}`;

function toParameters({ south, north, west, east }: Bounds): number[] {
  return [south, north, west, east];
}

export async function loadMunicipalityResolver(reader: SqlReader): Promise<MunicipalityResolver> {
  const mappings = (await readState(reader, 'addressDownload'))?.mappings ?? [];
  return createMunicipalityResolver(await listMunicipalities(reader), mappings);
}

export async function resolveMunicipalities(
  reader: SqlReader,
  points: readonly StoredAddressPoint[],
): Promise<AddressPoint[]> {
  return resolveAddressPoints(points, await loadMunicipalityResolver(reader));
}

/** The points in the square around `radiusM`; with `houseNumber`, only those that have it. */
export function listPointsAround(
  reader: SqlReader,
  position: Position,
  radiusM: number = GEOCODE_RADIUS_M,
  excludedPointIds: readonly string[] = [],
  houseNumber: string | null = null,
): Promise<StoredAddressPoint[]> {
  const bounds = getBoundsAround(position, radiusM);
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM json_each(?)
    CROSS JOIN address_points ON position_key BETWEEN value ->> 0 AND value ->> 1
    WHERE ${IN_BOUNDS} AND (house_number = ? OR ? IS NULL) AND ${IS_NOT_EXCLUDED}`,
    [
      JSON.stringify(listPositionKeyRanges(bounds)),
      ...toParameters(bounds),
      houseNumber,
      houseNumber,
      JSON.stringify(excludedPointIds),
    ],
  );
}

/** Builds the profiles that the county link compares. */
export async function createPointProfiles(
  reader: SqlReader,
  points: readonly StoredAddressPoint[],
): Promise<PointProfile[]> {
  if (points.length === 0) return [];
  return (await resolveMunicipalities(reader, points)).map(createPointProfile);
}

/** The points with the house number and street name of one of `addresses`, in any municipality. */
export function listPointsAtAddresses(
  reader: SqlReader,
  addresses: readonly NormalizedAddress[],
  excludedPointIds: readonly string[] = [],
): Promise<StoredAddressPoint[]> {
  // The street key of "12E Main St" equals that of "12 E Main St", so both numbers are looked up.
  const keys = addresses.flatMap(address => {
    const [, digits, letter] = /^(\d+) ([NSEW]) /.exec(address.streetKey) ?? [];
    const numbers = digits ? [digits, `${digits}${letter}`] : [address.houseNumber];
    return numbers.map(number => JSON.stringify([number, getNameKey(address)]));
  });
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM json_each(?)
    CROSS JOIN address_points INDEXED BY address_points_by_number
      ON house_number = value ->> 0 AND name_key = value ->> 1
    WHERE ${IS_NOT_EXCLUDED}`,
    [`[${[...new Set(keys)].join()}]`, JSON.stringify(excludedPointIds)],
  );
}

export async function findParcelIds(
  reader: SqlReader,
  addressPointIds: readonly (string | null)[],
): Promise<Map<string | null, string | null>> {
  const points = await reader.queryRows<{ addressPointId: string; parcelId: string | null }>(
    `SELECT CAST(id AS TEXT) AS addressPointId, parcel_id AS parcelId FROM address_points
    WHERE id IN (SELECT CAST(value AS INTEGER) FROM json_each(?))`,
    [JSON.stringify(addressPointIds)],
  );
  return new Map(points.map(point => [point.addressPointId, point.parcelId]));
}

/** The points with the house number of `site`: around its pin, else on the streets with its initial. */
export function listPointsWithNumber(
  reader: SqlReader,
  site: SiteProfile,
  excludedPointIds: readonly string[],
): Promise<StoredAddressPoint[]> {
  const { houseNumber, position } = site;
  if (position)
    return listPointsAround(reader, position, SAME_ADDRESS_RADIUS_M, excludedPointIds, houseNumber);
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM address_points
    WHERE house_number = ? AND substr(name_key, 1, 1) = ? AND ${IS_NOT_EXCLUDED}`,
    [houseNumber, getNameKey(site).slice(0, 1), JSON.stringify(excludedPointIds)],
  );
}

/** The point with the closest house number on each street that has the name of `address`. */
export function listNeighborPoints(
  reader: SqlReader,
  address: NormalizedAddress,
): Promise<StoredAddressPoint[]> {
  // SQLite takes a bare column from the row that has the minimum.
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM address_points WHERE id IN (
      SELECT id FROM (
        SELECT id, min(abs(CAST(house_number AS INTEGER) - CAST(? AS INTEGER))) FROM address_points
        WHERE name_key = ? GROUP BY municipality_name, substr(street, instr(street, ' '))
      )
    )`,
    [address.houseNumber, getNameKey(address)],
  );
}

/** One point for each of the first buildings with the house number, and a name prefix or one of `nameKeys`. */
export async function searchPoints(
  reader: SqlReader,
  { houseNumber, namePrefixes }: AddressSearch,
  nameKeys: readonly string[],
): Promise<StoredAddressPoint[]> {
  const numberCondition = houseNumber === null ? '? IS NULL' : 'house_number = ?';
  const nameConditions: Condition[] = [
    ...namePrefixes.map(
      prefix => ['name_key >= ? AND name_key < ?', prefix, `${prefix}\ufffd`] as const,
    ),
    [`name_key IN ${JSON_VALUES}`, JSON.stringify(nameKeys)],
  ];
  const pointLists = await Promise.all(
    nameConditions.map(([nameCondition, ...parameters]) =>
      reader.queryRows<StoredAddressPoint>(
        `SELECT ${POINT_COLUMNS} FROM address_points WHERE id IN (
          SELECT (
            SELECT id FROM address_points INDEXED BY address_points_by_number
            WHERE house_number IS building.house_number AND name_key = building.name_key
              AND street = building.street AND municipality_name IS building.municipality_name
            ORDER BY unit LIMIT 1
          )
          FROM (
            SELECT DISTINCT house_number, name_key, street, municipality_name FROM address_points
            WHERE ${numberCondition} AND ${nameCondition} LIMIT ${SEARCH_LIMIT}
          ) AS building
        )`,
        [houseNumber, ...parameters],
      ),
    ),
  );
  return pointLists.flat();
}

/** One point for each small tile of `bounds`. A skip scan reads one index entry for each tile. */
export function listAddressPositions(
  reader: SqlReader,
  bounds: Bounds,
  tilesPerSide = MAP_TILES_PER_SIDE,
): Promise<MapAddressPoint[]> {
  return reader.queryRows(
    `WITH RECURSIVE sample (next_key, last_key, id, street, lat, lng) AS (
      SELECT value ->> 0, value ->> 1, NULL, NULL, NULL, NULL FROM json_each(?)
      UNION ALL
      SELECT (position_key | ?) + 1, last_key, point.id, point.street, point.lat, point.lng
      FROM sample CROSS JOIN address_points AS point ON point.id = (
        SELECT id FROM address_points WHERE position_key BETWEEN next_key AND last_key
        ORDER BY position_key LIMIT 1
      )
    )
    SELECT CAST(id AS TEXT) AS addressPointId, street, lat, lng FROM sample WHERE ${IN_BOUNDS}`,
    [
      JSON.stringify(listPositionKeyRanges(bounds, MAP_RANGES_PER_SIDE)),
      getKeysPerTile(bounds, tilesPerSide) - 1,
      ...toParameters(bounds),
    ],
  );
}

/** Editable records that have a position, no street, and the mark "to verify". */
export function listUnaddressedDrafts(reader: SqlReader): Promise<(LocalAssessment & Position)[]> {
  return queryRecords(
    reader,
    `SELECT record FROM assessments
    WHERE unsent_reason = 'draft' AND cell_key IS NOT NULL
      AND record ->> 'street' IS NULL AND record ->> 'addressStatus' = 'to_verify'`,
  );
}
