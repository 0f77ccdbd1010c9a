import {
  DESIGNATIONS,
  getViewportCellSize,
  type Bounds,
  type OverviewMapCell,
} from '@aftermark/domain';
import type { Queryable } from '../database/pool';

/** Bounds the response at about this number squared, whatever the size of the incident. */
const CELLS_PER_SIDE = 100;

const DESIGNATION_COUNTS = DESIGNATIONS.map(
  name => `count(*) FILTER (WHERE designation = '${name}') AS ${name}`,
).join(', ');

const MOST_FREQUENT_DESIGNATION = `CASE greatest(${DESIGNATIONS.join(', ')})
  ${DESIGNATIONS.map(name => `WHEN ${name} THEN '${name}'`)
    .reverse()
    .join(' ')} END`;

/** Cells are in ascending order of severity, so that a client draws the most severe on top. */
export async function listMapCells(
  database: Queryable,
  incidentId: string,
  viewport: Bounds,
): Promise<OverviewMapCell[]> {
  const { south, west, north, east } = viewport;
  const { latDegrees, lngDegrees } = getViewportCellSize(viewport, CELLS_PER_SIDE);
  const { rows } = await database.query<OverviewMapCell>(
    `SELECT round(lat::numeric, 6) AS lat, round(lng::numeric, 6) AS lng, count, "assessmentId",
       ${MOST_FREQUENT_DESIGNATION} AS designation
     FROM (
       SELECT avg(lat) AS lat, avg(lng) AS lng, count(*), ${DESIGNATION_COUNTS},
         (array_agg(id))[1] AS "assessmentId"
       FROM properties
       WHERE incident_id = $1 AND is_counted AND lat BETWEEN $2 AND $3 AND lng BETWEEN $4 AND $5
       GROUP BY floor(lat / $6), floor(lng / $7)
     ) AS cells`,
    [incidentId, south, north, west, east, latDegrees, lngDegrees],
  );
  return DESIGNATIONS.flatMap(designation => rows.filter(cell => cell.designation === designation));
}
