import {
  COUNT_NAME_BY_STATUS,
  listPositionKeyRanges,
  splitStreetLine,
  type Bounds,
  type Position,
  type StoredAddressPoint,
} from '@aftermark/domain';
import type { Database, SqlReader } from '../database/Database';
import type {
  BuildingMark,
  PointIdRange,
  StreetHeading,
  StreetProgress,
  TeammateVisit,
} from '../types/streets';
import { loadMunicipalityResolver } from './addressRepository';
import { LOCALITY_SQL } from './addressStateRepository';
import { queryAddressStatuses, type StatusScope } from './addressStatusCache';
import { listMunicipalities } from './referenceRepository';
import { IN_KEY_RANGES, selectSquaredDistance, type StreetGroup } from './streetRepository';

export interface ProgressQuery extends Pick<StatusScope, 'incidentId' | 'userId'> {
  position: Position | null;
}

type NamingFields = Pick<StoredAddressPoint, 'street' | 'municipalityName' | 'postalCode'>;
type ProgressRow = NamingFields &
  Omit<StreetProgress, keyof StreetHeading | 'distanceM' | 'lastTeammateVisit'> & {
    squaredDistance: number | null;
    teammateVisit: string | null;
  };

const STATUS_COUNTS = Object.entries(COUNT_NAME_BY_STATUS).map(
  ([status, countName]) => `sum(status = '${status}') AS ${countName}`,
);

function toDistanceM(squaredDistance: number | null): number | null {
  return squaredDistance === null ? null : Math.sqrt(squaredDistance);
}

/** Returns a function that names the street of a point. */
export async function loadStreetNamer(
  reader: SqlReader,
): Promise<(point: NamingFields) => StreetHeading> {
  const municipalities = await listMunicipalities(reader);
  const resolveMunicipality = await loadMunicipalityResolver(reader);
  return ({ street, municipalityName, postalCode }) => {
    const municipalityId = resolveMunicipality(municipalityName);
    const municipality = municipalities.find(({ id }) => id === municipalityId);
    return {
      name: splitStreetLine(street).name,
      townName: municipality?.name ?? municipalityName ?? postalCode,
    };
  };
}

async function listProgress(
  database: Database,
  query: ProgressQuery,
  joinCondition: string,
  values: readonly unknown[],
): Promise<StreetProgress[]> {
  const sourceSql = `json_each(?) CROSS JOIN address_points ON ${joinCondition}`;
  const rows = await queryAddressStatuses<ProgressRow>(
    database,
    { ...query, sourceSql, parameters: [JSON.stringify(values)] },
    fromSql => `SELECT street_id AS streetId, street, municipality_name AS municipalityName,
        postal_code AS postalCode, count(*) AS addressCount, ${STATUS_COUNTS.join()},
        sum(has_request) AS requestCount, sum(has_resident_call) AS residentCallCount,
        max(teammate_visit) AS teammateVisit,
        min(${selectSquaredDistance(query.position)}) AS squaredDistance
      FROM ${fromSql} GROUP BY street_id`,
  );
  const getStreetName = await loadStreetNamer(database);
  return rows.map(
    ({ street, municipalityName, postalCode, squaredDistance, teammateVisit, ...counts }) => ({
      ...counts,
      ...getStreetName({ street, municipalityName, postalCode }),
      distanceM: toDistanceM(squaredDistance),
      lastTeammateVisit: teammateVisit ? (JSON.parse(teammateVisit) as TeammateVisit) : null,
    }),
  );
}

/** The parts of streets within `ranges`, which must not overlap. */
export function listProgressInRanges(
  database: Database,
  query: ProgressQuery,
  ranges: readonly PointIdRange[],
): Promise<StreetProgress[]> {
  const joinCondition = 'address_points.id BETWEEN value ->> 0 AND value ->> 1';
  return listProgress(database, query, joinCondition, ranges);
}

export function listProgressOfGroups(
  database: Database,
  query: ProgressQuery,
  groups: readonly StreetGroup[],
): Promise<StreetProgress[]> {
  const joinCondition = `name_key = value ->> 0 AND ${LOCALITY_SQL} = value ->> 1`;
  return listProgress(database, query, joinCondition, groups);
}

/** The points with an open visit request, nearest first. */
export async function listRequestedPoints(
  database: Database,
  query: ProgressQuery,
): Promise<{ pointId: number; distanceM: number | null }[]> {
  const sourceSql = `(SELECT DISTINCT address_point_id FROM visit_requests WHERE incident_id = ?)
    CROSS JOIN address_points ON address_points.id = address_point_id`;
  const rows = await queryAddressStatuses<{ pointId: number; squaredDistance: number | null }>(
    database,
    { ...query, sourceSql, parameters: [query.incidentId] },
    fromSql => `SELECT point_id AS pointId, ${selectSquaredDistance(query.position)} AS squaredDistance
      FROM ${fromSql} WHERE has_request ORDER BY squaredDistance, street_id, point_id`,
  );
  return rows.map(row => ({ pointId: row.pointId, distanceM: toDistanceM(row.squaredDistance) }));
}

/** Up to `limit` buildings in `bounds`, nearest first. Each has the state of its least finished unit. */
export function listBuildingMarks(
  database: Database,
  query: ProgressQuery,
  bounds: Bounds,
  limit: number,
): Promise<BuildingMark[]> {
  const { south, north, west, east } = bounds;
  const sourceSql = `${IN_KEY_RANGES} AND lat BETWEEN ? AND ? AND lng BETWEEN ? AND ?`;
  const parameters = [JSON.stringify(listPositionKeyRanges(bounds)), south, north, west, east];
  // With one min(), SQLite takes the other columns from the row that has the minimum.
  return queryAddressStatuses(
    database,
    { ...query, sourceSql, parameters },
    fromSql => `SELECT CAST(point_id AS TEXT) AS addressPointId, street, lat, lng,
        iif(has_request, 'requested', status) AS state, record_id AS recordId, designation,
        min(iif(has_request, 0, instr('unvisited damaged inaccessible no_damage', status))) AS stateRank
      FROM ${fromSql} GROUP BY street_key, street_id
      ORDER BY ${selectSquaredDistance(query.position)} LIMIT ${limit}`,
  );
}
