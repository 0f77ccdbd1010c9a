import {
  DESIGNATIONS,
  getBoundsAround,
  METERS_PER_DEGREE,
  sumNumbers,
  type Bounds,
  type Position,
} from '@aftermark/domain';
import type { SqlReader } from '../database/Database';
import {
  findCellLevel,
  listMapCells,
  listMapRecords,
  listRecentPositions,
} from '../repositories/mapRepository';
import type { MapCluster, MapRecord, MapScope, MapViewport } from '../types/map';
import { getOffsetM } from '../utils/mapProjection';

/** Up to this many records in view are read one by one; more are read as aggregated cells. */
const MAX_INDIVIDUAL_RECORDS = 150;
const MAX_CELL_SIZE_POINTS = 88;
/** Markers closer than this merge, so that a touch target never covers another pin. */
const MERGE_DISTANCE_POINTS = 36;
/** Covers the rounding error of a cell's centroid. */
const CENTROID_TOLERANCE_M = 0.01;
/** With more own records than this, an overview shows clusters instead of pins. */
const MAX_OVERVIEW_RECORDS = 20;
/** Cells of about 3 km. */
const EXTENT_LEVEL = 5;

function countRecords(clusters: MapCluster[]): number {
  return sumNumbers(clusters.map(cluster => cluster.recordCount));
}

function toCluster(record: MapRecord): MapCluster {
  const countByDesignation = { affected: 0, minor: 0, major: 0, destroyed: 0 };
  if (record.designation) countByDesignation[record.designation] = 1;
  return {
    lat: record.lat,
    lng: record.lng,
    recordCount: 1,
    countByDesignation,
    records: [record],
  };
}

/** Merges each cluster into a larger one within `distanceM`, modifying the larger in place. */
function mergeClusters(clusters: MapCluster[], distanceM: number): MapCluster[] {
  const mergedClusters: { cluster: MapCluster; eastM: number; northM: number }[] = [];
  for (const cluster of clusters.sort((left, right) => right.recordCount - left.recordCount)) {
    const { eastM, northM } = getOffsetM(clusters[0]!, cluster);
    const target = mergedClusters.find(
      other => (other.eastM - eastM) ** 2 + (other.northM - northM) ** 2 < distanceM ** 2,
    )?.cluster;
    if (target) {
      target.recordCount += cluster.recordCount;
      target.records.push(...cluster.records);
      for (const designation of DESIGNATIONS) {
        target.countByDesignation[designation] += cluster.countByDesignation[designation];
      }
    } else {
      mergedClusters.push({ cluster, eastM, northM });
    }
  }
  return mergedClusters.map(entry => entry.cluster);
}

export async function loadMapClusters(
  reader: SqlReader,
  scope: MapScope,
  { bounds, metersPerPoint }: MapViewport,
): Promise<MapCluster[]> {
  const mergeDistanceM = MERGE_DISTANCE_POINTS * metersPerPoint;
  const level = findCellLevel((MAX_CELL_SIZE_POINTS * metersPerPoint) / METERS_PER_DEGREE);
  const cells = level === null ? [] : await listMapCells(reader, scope, level, bounds);
  if (countRecords(cells) <= MAX_INDIVIDUAL_RECORDS) {
    const records = await listMapRecords(reader, scope, [bounds]);
    return mergeClusters(records.map(toCluster), mergeDistanceM);
  }

  const clusters = mergeClusters(cells, mergeDistanceM);
  const singleRecordAreas = clusters
    .filter(cluster => cluster.recordCount === 1)
    .map(cluster => getBoundsAround(cluster, CENTROID_TOLERANCE_M));
  const singleRecords = await listMapRecords(reader, scope, singleRecordAreas);
  return [...clusters.filter(cluster => cluster.recordCount > 1), ...singleRecords.map(toCluster)];
}

function getEnclosingBounds(positions: Position[], marginDegrees = 0): Bounds {
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  return {
    south: Math.min(...latitudes) - marginDegrees,
    west: Math.min(...longitudes) - marginDegrees,
    north: Math.max(...latitudes) + marginDegrees,
    east: Math.max(...longitudes) + marginDegrees,
  };
}

/** The area in which the scope's markers lie, or `null` when no record has a position. */
export async function loadMapExtent(reader: SqlReader, scope: MapScope): Promise<Bounds | null> {
  const cells = await listMapCells(reader, scope, EXTENT_LEVEL);
  if (cells.length === 0) return null;
  const cellDegrees = 2 ** -EXTENT_LEVEL;
  if (countRecords(cells) > MAX_INDIVIDUAL_RECORDS)
    return getEnclosingBounds(cells, cellDegrees / 4);
  return getEnclosingBounds(
    await listMapRecords(reader, scope, [getEnclosingBounds(cells, cellDegrees)]),
  );
}

/** Where the user last worked, or `null` when the map should open on an overview. */
export async function loadMapFocus(
  reader: SqlReader,
  incidentId: string,
): Promise<Position | null> {
  const positions = await listRecentPositions(reader, incidentId, MAX_OVERVIEW_RECORDS + 1);
  return positions.length > MAX_OVERVIEW_RECORDS ? positions[0]! : null;
}
