// Everything that a map shows under its markers is decided here. The phone and the dashboard only
// draw the resulting paths and texts, so the two look the same.
import {
  getHouseBox,
  HOUSE_SIZE_PX,
  parseHouseLine,
  placeEstimatedStreetNames,
  placeHouseNumbers,
  type House,
} from './addressLabels';
import { placeFeatureLabels } from './featureLabels';
import { LabelLayout } from './LabelLayout';
import {
  isInView,
  projectView,
  toScreenPoint,
  type MapContent,
  type MapScene,
  type MapShape,
  type MapTown,
  type MapView,
  type ProjectedView,
  type ScreenBox,
  type ScreenPoint,
} from './mapScene';
import { hasAddressDots, hasTownLabels, isNeighborhoodLevel, isStreetLevel } from './mapStyle';
import { traceFeatures } from './traceFeatures';

const MIN_GRID_SPACING_PX = 40;
/** A marker often stands on a town's center. */
const TOWN_OFFSETS_PX = [0, -18, 18, -34, 34, -48, 48];

/** What is drawn over the base map. Labels avoid it. */
export interface MapObstacles {
  markerBoxes: readonly ScreenBox[];
  controlBoxes: readonly ScreenBox[];
}

/** The lines are fixed to the ground, so that they move with the map. */
function buildGridShape({ origin, zoom, width, height, marginPx }: ProjectedView): MapShape {
  const spacing = MIN_GRID_SPACING_PX * 2 ** (zoom - Math.floor(zoom));
  const listOffsets = (originOffset: number, length: number): number[] =>
    Array.from({ length: Math.ceil((length + 2 * marginPx) / spacing) + 1 }, (_item, index) =>
      Math.round(((originOffset + marginPx) % spacing) - marginPx + index * spacing),
    );
  const path = [
    ...listOffsets(origin.x, width).map(x => `M${x} ${-marginPx}V${height + marginPx}`),
    ...listOffsets(origin.y, height).map(y => `M${-marginPx} ${y}H${width + marginPx}`),
  ].join('');
  return { key: 'grid', path, color: 'grid', isFilled: false, strokeWidth: 1 };
}

function buildAddressShape(points: ScreenPoint[], { metersPerPixel }: MapView): MapShape {
  const smallSize = isStreetLevel(metersPerPixel / 2) ? 3 : 2;
  const size = isStreetLevel(metersPerPixel) ? HOUSE_SIZE_PX : smallSize;
  const square = `h${size}v${size}h${-size}z`;
  const path = points
    .map(({ x, y }) => `M${Math.round(x - size / 2)} ${Math.round(y - size / 2)}${square}`)
    .join('');
  return { key: 'addresses', path, color: 'address', isFilled: true, strokeWidth: 0 };
}

function placeTownLabels(layout: LabelLayout, towns: MapTown[], view: ProjectedView): void {
  for (const town of towns) {
    const { x, y } = toScreenPoint(view, town);
    if (!isInView(view, x, y)) continue;
    TOWN_OFFSETS_PX.some(offset =>
      layout.placeLabel({ kind: 'town', text: town.name, x, y: y + offset, angleDegrees: 0 }),
    );
  }
}

/** Without roads, streets are named from their addresses. With neither, the map is a grid. */
export function prepareScene(
  { tiles, addresses, towns }: MapContent,
  mapView: MapView,
  { markerBoxes, controlBoxes }: MapObstacles = { markerBoxes: [], controlBoxes: [] },
): MapScene {
  const view = projectView(mapView);
  const { metersPerPixel } = view;
  const { shapes, namedFeatures, hasRoads } = traceFeatures(tiles, view);
  const hasNumbers = isStreetLevel(metersPerPixel);
  const points = hasAddressDots(metersPerPixel, hasRoads)
    ? addresses.map(address => toScreenPoint(view, address))
    : [];
  if (points.length > 0) shapes.push(buildAddressShape(points, view));
  if (shapes.length === 0) shapes.push(buildGridShape(view));

  const houses: House[] = [];
  if (hasNumbers || (isNeighborhoodLevel(metersPerPixel) && !hasRoads)) {
    points.forEach(({ x, y }, addressIndex) => {
      const { street } = addresses[addressIndex]!;
      if (street !== '' && isInView(view, x, y))
        houses.push({ x, y, addressIndex, ...parseHouseLine(street) });
    });
  }

  const layout = new LabelLayout(view);
  for (const box of [...markerBoxes, ...controlBoxes]) layout.reserveBox(box);
  if (hasNumbers) for (const house of houses) layout.reserveBox(getHouseBox(house));
  if (hasTownLabels(metersPerPixel)) placeTownLabels(layout, towns, view);
  placeFeatureLabels(layout, namedFeatures, view);
  if (!hasRoads) placeEstimatedStreetNames(layout, houses, hasNumbers ? 1 : 4);
  if (hasNumbers) placeHouseNumbers(layout, houses, markerBoxes);
  return { shapes, labels: layout.labels };
}
