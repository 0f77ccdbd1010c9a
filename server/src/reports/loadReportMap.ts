import {
  createKeyedRecord,
  DESIGNATIONS,
  formatCount,
  getBoundsAround,
  getDistanceM,
  getScaleBar,
  isInView,
  loadMapContent,
  prepareScene,
  projectView,
  sumNumbers,
  toScreenPoint,
  type Incident,
  type MapAddress,
  type MapStore,
  type MapView,
} from '@aftermark/domain';
import { listAddressPositions } from '../addresses/addressQueries';
import { listTiles, listTowns } from '../baseMap/baseMapQueries';
import type { Queryable } from '../database/pool';
import { listMapCells } from '../overview/mapQueries';
import type { ReportMap } from './reportLayout';

const WIDTH_PX = 480;
const HEIGHT_PX = 440;
const PADDING_PX = 36;
const MIN_METERS_PER_PIXEL = 1.5;
const DOT_SIZE_PX = 8;
const SCALE_BAR_BOX = { x: 0, y: HEIGHT_PX - 42, width: 115, height: 42 };
/** About the width of a county. */
const OUTLIER_DEGREES = 0.5;

/** The minimum, the 5th and 95th percentile, and the maximum. */
type Spread = [number, number, number, number];

/** Leaves out stray positions, one of which would shrink the county to a point. */
function getRange([minimum, low, high, maximum]: Spread): [number, number] {
  const tolerance = Math.max(high - low, OUTLIER_DEGREES);
  const margin = (high - low) / 4;
  return [
    low - minimum > tolerance ? low - margin : minimum,
    maximum - high > tolerance ? high + margin : maximum,
  ];
}

function fitView(latitudes: Spread, longitudes: Spread): MapView {
  const [[south, north], [west, east]] = [getRange(latitudes), getRange(longitudes)];
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const metersPerPixel = Math.max(
    MIN_METERS_PER_PIXEL,
    getDistanceM(center, { ...center, lng: east }) / (WIDTH_PX / 2 - PADDING_PX),
    getDistanceM(center, { ...center, lat: north }) / (HEIGHT_PX / 2 - PADDING_PX),
  );
  return { center, metersPerPixel, width: WIDTH_PX, height: HEIGHT_PX, marginPx: 0 };
}

/** The counted properties on the county's base map. `null` when there are none. */
export async function loadReportMap(
  database: Queryable,
  { id, orgId }: Incident,
): Promise<ReportMap | null> {
  const { rows } = await database.query<{ count: number; latitudes: Spread; longitudes: Spread }>(
    `SELECT count(*), percentile_disc($2::float8[]) WITHIN GROUP (ORDER BY lat) AS latitudes,
       percentile_disc($2::float8[]) WITHIN GROUP (ORDER BY lng) AS longitudes
     FROM properties WHERE incident_id = $1 AND is_counted`,
    [id, [0, 0.05, 0.95, 1]],
  );
  const { count, latitudes, longitudes } = rows[0]!;
  if (count === 0) return null;

  const view = projectView(fitView(latitudes, longitudes));
  const bounds = getBoundsAround(view.center, (view.metersPerPixel * WIDTH_PX) / 2);
  const store: MapStore<MapAddress> = {
    listTiles: tileKeys => listTiles(database, orgId, tileKeys),
    listAddresses: cellsPerSide => listAddressPositions(database, orgId, bounds, cellsPerSide),
  };
  const content = await loadMapContent(store, bounds, view.metersPerPixel);
  const towns = await listTowns(database, orgId);
  const cells = (await listMapCells(database, id, bounds))
    .map(cell => ({ ...cell, ...toScreenPoint(view, cell) }))
    .filter(({ x, y }) => isInView(view, x, y));
  const markerBoxes = cells.map(({ x, y }) => ({
    x: x - DOT_SIZE_PX / 2,
    y: y - DOT_SIZE_PX / 2,
    width: DOT_SIZE_PX,
    height: DOT_SIZE_PX,
  }));
  const outsideCount = count - sumNumbers(cells.map(cell => cell.count));
  const outsideNote = ` ${formatCount(outsideCount, 'property lies', 'properties lie')} outside this map.`;
  return {
    ...prepareScene({ ...content, towns }, view, { markerBoxes, controlBoxes: [SCALE_BAR_BOX] }),
    width: WIDTH_PX,
    height: HEIGHT_PX,
    dotsByDesignation: createKeyedRecord(DESIGNATIONS, designation =>
      cells
        .filter(cell => cell.designation === designation)
        .map(({ x, y }) => [Math.round(x), Math.round(y)]),
    ),
    scaleBar: getScaleBar(view.metersPerPixel),
    caption: `A dot is one or more damaged properties of any type.${outsideCount > 0 ? outsideNote : ''}`,
  };
}
