import {
  DESIGNATIONS,
  type Bounds,
  type Designation,
  type KeyRange,
  type Position,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import { INTERNED_KEY } from '../database/teamSummaryRows';
import type { MapRecord, MapScope } from '../types/map';

/** With more own records than this, an overview shows clusters instead of pins. */
const MAX_OVERVIEW_RECORDS = 20;

/** The own or the team's records of one designation in one tile, at their centroid. */
export interface MapCell extends Position {
  /** An index into the result of `listSources`. */
  sourceIndex: number;
  designation: Designation | null;
  keyRange: KeyRange;
  recordCount: number;
}

/** `rows` takes the incident id, and `address` selects `street` and `unit`. */
function listSources({ includesTeam }: MapScope): { rows: string; address: string }[] {
  const ownSource = {
    rows: `assessments AS source INDEXED BY assessments_map
      WHERE incident_id = ? AND is_own ${includesTeam ? 'AND is_on_team_map' : ''}`,
    address: `record ->> 'street' AS street, record ->> 'unit' AS unit`,
  };
  const teamSource = {
    rows: `team_summaries AS source INDEXED BY team_summaries_map
      WHERE incident_key = ${INTERNED_KEY} AND is_counted AND NOT is_own`,
    address: 'street, unit',
  };
  return includesTeam ? [ownSource, teamSource] : [ownSource];
}

/** Each cell is one range of an index. A `GROUP BY` would sort the rows, at four times the cost. */
export function listMapCells(
  reader: SqlReader,
  scope: MapScope,
  keyRanges: KeyRange[],
): Promise<MapCell[]> {
  const queries = listSources(scope).map(
    ({ rows }, sourceIndex) => `SELECT (
      SELECT json_object('sourceIndex', ${sourceIndex}, 'designation', designations.value,
        'keyRange', json(tiles.value), 'recordCount', count(*), 'lat', avg(lat), 'lng', avg(lng))
      FROM ${rows} AND designation IS designations.value
        AND position_key BETWEEN tiles.value ->> 0 AND tiles.value ->> 1
      HAVING count(*) > 0
    ) AS record
    FROM json_each(?) AS tiles, json_each(?) AS designations`,
  );
  return queryRecords(
    reader,
    `WITH cells AS MATERIALIZED (${queries.join(' UNION ALL ')})
     SELECT record FROM cells WHERE record IS NOT NULL`,
    queries.flatMap(() => [
      scope.incidentId,
      JSON.stringify(keyRanges),
      JSON.stringify([...DESIGNATIONS, null]),
    ]),
  );
}

export function listMapRecords(
  reader: SqlReader,
  scope: MapScope,
  cells: MapCell[],
): Promise<MapRecord[]> {
  const queries = listSources(scope).map(
    ({ rows, address }) => `SELECT source.id, lat, lng, designation, status, ${address}
    FROM json_each(?) AS cell CROSS JOIN ${rows} AND designation IS cell.value ->> 'designation'
      AND position_key BETWEEN cell.value ->> '$.keyRange[0]' AND cell.value ->> '$.keyRange[1]'`,
  );
  return reader.queryRows(
    queries.join(' UNION ALL '),
    queries.flatMap((_query, index) => [
      JSON.stringify(cells.filter(cell => cell.sourceIndex === index)),
      scope.incidentId,
    ]),
  );
}

/** The area in which the scope's markers lie, or `null` when no record has a position. */
export async function findMapExtent(reader: SqlReader, scope: MapScope): Promise<Bounds | null> {
  const queries = listSources(scope).map(
    ({ rows }) =>
      `SELECT min(lat) AS south, min(lng) AS west, max(lat) AS north, max(lng) AS east FROM ${rows}`,
  );
  const [extent] = await reader.queryRows<Bounds>(
    `SELECT min(south) AS south, min(west) AS west, max(north) AS north, max(east) AS east
     FROM (${queries.join(' UNION ALL ')}) HAVING min(south + west) IS NOT NULL`,
    queries.map(() => scope.incidentId),
  );
  return extent ?? null;
}

/** The user's last changed position, or `null` when the map should open on an overview. */
export async function findMapFocus(
  reader: SqlReader,
  incidentId: string,
): Promise<Position | null> {
  const positions = await reader.queryRows<Position>(
    `SELECT lat, lng FROM assessments WHERE incident_id = ? AND is_own AND lat IS NOT NULL
     ORDER BY updated_at DESC LIMIT ${MAX_OVERVIEW_RECORDS + 1}`,
    [incidentId],
  );
  return positions.length > MAX_OVERVIEW_RECORDS ? positions[0]! : null;
}
