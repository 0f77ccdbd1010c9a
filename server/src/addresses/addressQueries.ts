import {
  GEOCODE_RADIUS_M,
  getBoundsAround,
  getKeysPerTile,
  listPositionKeyRanges,
  type Bounds,
  type Position,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';

const MAP_TILES_PER_SIDE = 160;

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
  const { rows } = await database.query<StoredAddressPoint>(
    `SELECT id::text AS "addressPointId", street, unit, postal_code AS "postalCode",
       municipality_name AS "municipalityName", lat, lng, structure_value AS "structureValue"
     FROM ${KEY_RANGES}, LATERAL (
       SELECT * FROM address_points
       WHERE org_id = $1 AND position_key BETWEEN first_key AND last_key OFFSET 0
     ) AS point
     WHERE ${IN_BOUNDS}`,
    getBoundsParameters(organizationId, getBoundsAround(position, GEOCODE_RADIUS_M)),
  );
  return rows;
}

/** One point for each small tile of `bounds`. A skip scan reads one index entry for each tile. */
export async function listAddressPositions(
  database: Queryable,
  organizationId: string,
  bounds: Bounds,
): Promise<Position[]> {
  const { rows } = await database.query<Position>(
    `WITH RECURSIVE sample (next_key, last_key, lat, lng) AS (
       SELECT first_key, last_key, NULL::float8, NULL::float8 FROM ${KEY_RANGES}
       UNION ALL
       SELECT (position_key / $8 + 1) * $8, last_key, point.lat, point.lng
       FROM sample, LATERAL (
         SELECT position_key, lat, lng FROM address_points
         WHERE org_id = $1 AND position_key BETWEEN next_key AND last_key
         ORDER BY position_key LIMIT 1
       ) AS point
     )
     SELECT lat, lng FROM sample WHERE ${IN_BOUNDS}`,
    [...getBoundsParameters(organizationId, bounds), getKeysPerTile(bounds, MAP_TILES_PER_SIDE)],
  );
  return rows;
}
