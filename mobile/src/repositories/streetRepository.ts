import {
  getBoundsAround,
  getLongitudeScale,
  listPositionKeyRanges,
  METERS_PER_DEGREE,
  normalizeAddress,
  type Position,
  type StoredAddressPoint,
  type SurveyArea,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import { POINT_COLUMNS } from './addressRepository';
import { getStreetId, LOCALITY_SQL } from './addressStateRepository';

/** The streets of one name in one town, such as its North Main St and South Main St. */
export type StreetGroup = [nameKey: string, locality: string];

/** Each is tried until it holds enough streets, so the cost follows the local density. */
const NEARBY_RADII_M = [200, 400, 800, 1_600, 5_000];

/** Takes the result of `listPositionKeyRanges` as JSON. */
export const IN_KEY_RANGES =
  'json_each(?) CROSS JOIN address_points ON position_key BETWEEN value ->> 0 AND value ->> 1';

/** SQL for the squared distance of a point from `position`, in square meters. */
export function selectSquaredDistance(position: Position | null): string {
  if (!position) return 'NULL';
  const metersPerLngDegree = METERS_PER_DEGREE * getLongitudeScale(position.lat);
  const northM = `((lat - (${position.lat})) * ${METERS_PER_DEGREE})`;
  const eastM = `((lng - (${position.lng})) * ${metersPerLngDegree})`;
  return `${northM} * ${northM} + ${eastM} * ${eastM}`;
}

export function listAreas(reader: SqlReader, incidentId: string): Promise<SurveyArea[]> {
  return queryRecords(
    reader,
    "SELECT record FROM survey_areas WHERE incident_id = ? ORDER BY lower(record ->> 'name')",
    [incidentId],
  );
}

export function listAssignedAreas(
  reader: SqlReader,
  incidentId: string,
  userId: string,
): Promise<SurveyArea[]> {
  return queryRecords(
    reader,
    `SELECT record FROM survey_areas WHERE incident_id = ? AND instr(record ->> 'assigneeIds', ?)
    ORDER BY lower(record ->> 'name')`,
    [incidentId, userId],
  );
}

export function listPointsById(
  reader: SqlReader,
  addressPointIds: readonly (string | number)[],
): Promise<StoredAddressPoint[]> {
  return reader.queryRows(
    `SELECT ${POINT_COLUMNS} FROM json_each(?) CROSS JOIN address_points ON address_points.id = value`,
    [JSON.stringify([...new Set(addressPointIds.map(Number))])],
  );
}

export async function listStreetPoints(
  reader: SqlReader,
  streetId: string,
): Promise<StoredAddressPoint[]> {
  const points = await reader.queryRows<StoredAddressPoint>(
    `SELECT ${POINT_COLUMNS} FROM address_points WHERE name_key = ? ->> 0 AND ${LOCALITY_SQL} = ? ->> 1`,
    [streetId, streetId],
  );
  return points.filter(point => getStreetId(point, normalizeAddress(point.street)) === streetId);
}

/** Up to `limit` groups, by the distance of their nearest address from `position`. */
export async function listNearbyStreetGroups(
  reader: SqlReader,
  position: Position,
  limit: number,
): Promise<StreetGroup[]> {
  let groups: StreetGroup[] = [];
  for (const radiusM of NEARBY_RADII_M) {
    groups = await queryRecords(
      reader,
      `SELECT json_array(name_key, locality) AS record FROM (
        SELECT name_key, ${LOCALITY_SQL} AS locality, ${selectSquaredDistance(position)} AS distance
        FROM ${IN_KEY_RANGES} WHERE house_number IS NOT NULL
      )
      WHERE distance <= ? GROUP BY name_key, locality ORDER BY min(distance) LIMIT ${limit}`,
      [JSON.stringify(listPositionKeyRanges(getBoundsAround(position, radiusM), 8)), radiusM ** 2],
    );
    if (2 * groups.length >= limit) break;
  }
  return groups;
}
