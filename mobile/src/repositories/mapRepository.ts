import type { Bounds, Designation, Position } from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { MAP_CELL_LEVELS } from '../database/migrations/mapSchema';
import type { MapCluster, MapRecord, MapScope } from '../types/map';

const WORLD_BOUNDS: Bounds = { south: -90, west: -180, north: 90, east: 180 };

function buildScopeCondition({ includesTeam }: MapScope): string {
  return `incident_id = ? AND is_own IN (${includesTeam ? '0, 1' : '1'})`;
}

/** Returns the coarsest level whose cells span at most `maxDegrees`, or `null` if there is none. */
export function findCellLevel(maxDegrees: number): number | null {
  return MAP_CELL_LEVELS.find(level => 2 ** -level <= maxDegrees) ?? null;
}

/** Lists the occupied cells of `level` that intersect `bounds`, each at its records' centroid. */
export async function listMapCells(
  reader: SqlReader,
  scope: MapScope,
  level: number,
  bounds = WORLD_BOUNDS,
): Promise<MapCluster[]> {
  const indexBounds = [bounds.south + 90, bounds.north + 90, bounds.west + 180, bounds.east + 180];
  const rows = await reader.queryRows<Position & Record<Designation | 'recordCount', number>>(
    `SELECT sum(record_count) AS recordCount,
       sum(lat_sum) / sum(record_count) AS lat, sum(lng_sum) / sum(record_count) AS lng,
       sum(affected) AS affected, sum(minor) AS minor,
       sum(major) AS major, sum(destroyed) AS destroyed
     FROM map_cells
     WHERE ${buildScopeCondition(scope)} AND level = ? AND record_count > 0
       AND row_index BETWEEN ? AND ? AND column_index BETWEEN ? AND ?
     GROUP BY row_index, column_index`,
    [scope.incidentId, level, ...indexBounds.map(degrees => Math.floor(degrees * 2 ** level))],
  );
  return rows.map(({ lat, lng, recordCount, ...countByDesignation }) => ({
    lat,
    lng,
    recordCount,
    countByDesignation,
    records: [],
  }));
}

/** Lists the records inside `areas`, which must not overlap. */
export function listMapRecords(
  reader: SqlReader,
  scope: MapScope,
  areas: Bounds[],
): Promise<MapRecord[]> {
  return reader.queryRows(
    `SELECT assessments.id, lat, lng, designation, status,
       record ->> 'street' AS street, record ->> 'unit' AS unit
     FROM json_each(?) CROSS JOIN assessments INDEXED BY assessments_map_index
     WHERE ${buildScopeCondition(scope)}
       AND lat BETWEEN value ->> 'south' AND value ->> 'north'
       AND lng BETWEEN value ->> 'west' AND value ->> 'east'`,
    [JSON.stringify(areas), scope.incidentId],
  );
}

/** The positions of the user's records, last changed first. */
export function listRecentPositions(
  reader: SqlReader,
  incidentId: string,
  limit: number,
): Promise<Position[]> {
  return reader.queryRows(
    `SELECT lat, lng FROM assessments WHERE incident_id = ? AND is_own AND lat IS NOT NULL
     ORDER BY updated_at DESC LIMIT ?`,
    [incidentId, limit],
  );
}
