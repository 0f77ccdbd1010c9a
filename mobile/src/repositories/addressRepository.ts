import {
  createMunicipalityResolver,
  GEOCODE_RADIUS_M,
  getBoundsAround,
  getKeysPerTile,
  listPositionKeyRanges,
  resolveAddressPoints,
  type AddressPoint,
  type AddressSearch,
  type Bounds,
  type Position,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import type { LocalAssessment } from '../types/assessments';
import { listMunicipalities } from './referenceRepository';
import { readState } from './stateRepository';

const MAP_TILES_PER_SIDE = 64;
/** How many buildings a name prefix reads; a short prefix matches thousands. */
const SEARCH_LIMIT = 25;

const POINT_COLUMNS = `CAST(address_points.id AS TEXT) AS addressPointId, street, unit,
  postal_code AS postalCode, municipality_name AS municipalityName, lat, lng,
  structure_value AS structureValue`;
const IN_BOUNDS = 'lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?';

function toParameters({ south, north, west, east }: Bounds): number[] {
  return [south, north, west, east];
}

export async function resolveMunicipalities(
  reader: SqlReader,
  points: readonly StoredAddressPoint[],
): Promise<AddressPoint[]> {
  const mappings = (await readState(reader, 'addressDownload'))?.mappings ?? [];
  return resolveAddressPoints(
    points,
    createMunicipalityResolver(await listMunicipalities(reader), mappings),
  );
}

/** The points in the square around the geocoding radius. */
export function listPointsAround(
  reader: SqlReader,
  position: Position,
): Promise<StoredAddressPoint[]> {
  const bounds = getBoundsAround(position, GEOCODE_RADIUS_M);
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM json_each(?)
    CROSS JOIN address_points ON position_key BETWEEN value ->> 0 AND value ->> 1
    WHERE ${IN_BOUNDS}`,
    [JSON.stringify(listPositionKeyRanges(bounds)), ...toParameters(bounds)],
  );
}

/** One point for each of the first buildings that have the house number and a name prefix. */
export async function searchPoints(
  reader: SqlReader,
  { houseNumber, namePrefixes }: AddressSearch,
): Promise<StoredAddressPoint[]> {
  const numberCondition = houseNumber === null ? '? IS NULL' : 'house_number = ?';
  const pointLists = await Promise.all(
    namePrefixes.map(prefix =>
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
            WHERE ${numberCondition} AND name_key >= ? AND name_key < ? LIMIT ${SEARCH_LIMIT}
          ) AS building
        )`,
        [houseNumber, prefix, `${prefix}\ufffd`],
      ),
    ),
  );
  return pointLists.flat();
}

/** One point for each small tile of `bounds`. A skip scan reads one index entry for each tile. */
export function listAddressPositions(reader: SqlReader, bounds: Bounds): Promise<Position[]> {
  const selectFirstKey = (firstKey: string, lastKey: string): string =>
    `(SELECT min(position_key) FROM address_points WHERE position_key BETWEEN ${firstKey} AND ${lastKey})`;
  return reader.queryRows(
    `WITH RECURSIVE sample (point_key, last_key) AS (
      SELECT ${selectFirstKey('value ->> 0', 'value ->> 1')}, value ->> 1 FROM json_each(?)
      UNION ALL
      SELECT ${selectFirstKey('(point_key | ?) + 1', 'last_key')}, last_key
      FROM sample WHERE point_key IS NOT NULL
    )
    SELECT lat, lng FROM sample CROSS JOIN address_points
      ON id = (SELECT id FROM address_points WHERE position_key = point_key)
    WHERE ${IN_BOUNDS}`,
    [
      JSON.stringify(listPositionKeyRanges(bounds)),
      getKeysPerTile(bounds, MAP_TILES_PER_SIDE) - 1,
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

export async function findStructureValue(
  reader: SqlReader,
  addressPointId: string,
): Promise<number | null> {
  const [point] = await reader.queryRows<{ cents: number | null }>(
    'SELECT structure_value AS cents FROM address_points WHERE id = ?',
    [addressPointId],
  );
  return point?.cents ?? null;
}
