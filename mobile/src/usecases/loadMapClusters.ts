import {
  DESIGNATIONS,
  getLongitudeScale,
  listPositionKeyRanges,
  METERS_PER_DEGREE,
  sumNumbers,
} from '@aftermark/domain';
import Supercluster from 'supercluster';
import type { SqlReader } from '../database/Database';
import { listMapCells, listMapRecords, type MapCell } from '../repositories/mapRepository';
import type { MapCluster, MapRecord, MapScope, MapViewport } from '../types/map';

/** Up to this many records in view are read one by one; more are read as aggregated cells. */
const MAX_INDIVIDUAL_RECORDS = 150;
/** At street level all records are read one by one, so that a building's units can be listed. */
const STREET_METERS_PER_POINT = 1;
const MAX_TILES_PER_SIDE = 12;
/** Markers closer than this merge, so that a touch target never covers another pin. */
const MERGE_DISTANCE_POINTS = 36;

function toCluster(source: MapCell | MapRecord): MapCluster {
  const { lat, lng, designation } = source;
  const [recordCount, records] = 'id' in source ? [1, [source]] : [source.recordCount, []];
  const countByDesignation = { affected: 0, minor: 0, major: 0, destroyed: 0 };
  if (designation) countByDesignation[designation] = recordCount;
  return { lat, lng, recordCount, countByDesignation, records };
}

/** `target` keeps its position, because two centroids can be closer than the merge distance. */
function addCluster(target: MapCluster, source: MapCluster): void {
  target.recordCount += source.recordCount;
  target.records.push(...source.records);
  for (const designation of DESIGNATIONS) {
    target.countByDesignation[designation] += source.countByDesignation[designation];
  }
}

export async function loadMapClusters(
  reader: SqlReader,
  scope: MapScope,
  { bounds, metersPerPoint }: MapViewport,
): Promise<MapCluster[]> {
  const cells = await listMapCells(
    reader,
    scope,
    listPositionKeyRanges(bounds, MAX_TILES_PER_SIDE),
  );
  const readsAllRecords =
    metersPerPoint <= STREET_METERS_PER_POINT ||
    sumNumbers(cells.map(cell => cell.recordCount)) <= MAX_INDIVIDUAL_RECORDS;
  const isAggregated = (cell: MapCell): boolean => !readsAllRecords && cell.recordCount > 1;
  const sources = [
    ...cells.filter(isAggregated).sort((left, right) => right.recordCount - left.recordCount),
    ...(await listMapRecords(
      reader,
      scope,
      cells.filter(cell => !isAggregated(cell)),
    )),
  ];

  // The index has one zoom level, whose single tile is as wide as the world at the view's scale.
  const worldWidthM =
    360 * METERS_PER_DEGREE * getLongitudeScale((bounds.south + bounds.north) / 2);
  return new Supercluster<MapCluster, MapCluster>({
    maxZoom: 0,
    extent: worldWidthM / metersPerPoint,
    radius: MERGE_DISTANCE_POINTS,
    reduce: addCluster,
  })
    .load(
      sources.map(source => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [source.lng, source.lat] },
        properties: toCluster(source),
      })),
    )
    .getClusters([-180, -90, 180, 90], 0)
    .map(({ properties: cluster }) =>
      cluster.records.length === cluster.recordCount ? cluster : { ...cluster, records: [] },
    );
}
