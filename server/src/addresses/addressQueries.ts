import {
  GEOCODE_RADIUS_M,
  getBoundsAround,
  getKeysPerTile,
  listPositionKeyRanges,
  type Bounds,
  type MapAddress,
  type Position,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';

const MAP_TILES_PER_SIDE = 160;

export const STORED_POINT_COLUMNS = `id::text AS "addressPointId", street, unit, postal_code AS "postalCode",
  municipality_name AS "municipalityName", lat, lng, structure_value AS "structureValue",
  site_type AS "siteType", unit_count AS "unitCount", parcel_id AS "parcelId"`;
const KEY_RANGES = 'unnest($2::bigint[], $3::bigint[]) AS key_range (first_key, last_key)';
const IN_BOUNDS = 'lat BETWEEN $4 AND $5 AND lng BETWEEN $6 AND $7';

function getBoundsParameters(organizationId: string, bounds: Bounds): unknown[] {
  const ranges = listPositionKeyRanges(bounds);
  const [firstKeys, lastKeys] = [0, 1].map(index => ranges.map(range => range[index]));
  return [
    organizationId,
    firstKeys,
    lastKeys,
    bounds.south,
    bounds.north,
    bounds.west,
    bounds.east,
  ];
}

/** The points in the square around the geocoding radius. */
export async function listPointsAround(
  database: Queryable,
  organizationId: string,
  position: Position,
): Promise<StoredAddressPoint[]> {
  // OFFSET 0 keeps one index scan for each range, whatever the statistics say about org_id.
  // A plain join doubles the cost of a request at 20,000 points.
  const { rows } = await database.query<StoredAddressPoint>(
    `SELECT ${STORED_POINT_COLUMNS} FROM ${KEY_RANGES}, LATERAL (
       SELECT * FROM address_points
       WHERE org_id = $1 AND position_key BETWEEN first_key AND last_key OFFSET 0
     ) AS point
     WHERE ${IN_BOUNDS}`,
    getBoundsParameters(organizationId, getBoundsAround(position, GEOCODE_RADIUS_M)),
  );
  return rows;
}

/** The point that the last import wrote last. */
export async function findLastChangedPoint(
  database: Queryable,
  organizationId: string,
): Promise<StoredAddressPoint | undefined> {
  const { rows } = await database.query<StoredAddressPoint>(
    `SELECT ${STORED_POINT_COLUMNS} FROM address_points WHERE org_id = $1 ORDER BY change_sequence DESC LIMIT 1`,
    [organizationId],
  );
  return rows[0];
}

/** One point for each small tile of `bounds`. A skip scan reads one index entry for each tile. */
export async function listAddressPositions(
  database: Queryable,
  organizationId: string,
  bounds: Bounds,
  tilesPerSide = MAP_TILES_PER_SIDE,
): Promise<MapAddress[]> {
  const { rows } = await database.query<MapAddress>(
    `WITH RECURSIVE sample (next_key, last_key, lat, lng, street) AS (
       SELECT first_key, last_key, NULL::float8, NULL::float8, NULL::text FROM ${KEY_RANGES}
       UNION ALL
       SELECT (position_key / $8 + 1) * $8, last_key, point.lat, point.lng, point.street
       FROM sample, LATERAL (
         SELECT position_key, lat, lng, street FROM address_points
         WHERE org_id = $1 AND position_key BETWEEN next_key AND last_key
         ORDER BY position_key LIMIT 1
       ) AS point
     )
     SELECT lat, lng, street FROM sample WHERE ${IN_BOUNDS}`,
    [...getBoundsParameters(organizationId, bounds), getKeysPerTile(bounds, tilesPerSide)],
  );
  return rows;
}
