import { normalizeAddress, splitStreetLine } from '../addresses';
import { sumNumbers } from '../arithmetic';
import { groupItems } from '../groupItems';
import { estimateLabelWidthPx, getReadingAngle, type LabelLayout } from './LabelLayout';
import type { MapLabel, ScreenBox, ScreenPoint } from './mapScene';

export const HOUSE_SIZE_PX = 6;
/** From the edge of a house or its marker to the center of its number. */
const NUMBER_GAP_PX = 7.5;
/** How many neighbors in the order of their numbers give the direction of a street. */
const WINDOW_SIZE = 8;
const MAX_WINDOW_COUNT = 5;
const STREET_NAME_OFFSETS_PX = [0, -6, 6, -18, 18, -32, 32];

export interface House extends ScreenPoint {
  addressIndex: number;
  /** Empty for a point without one. */
  number: string;
  streetName: string;
}

/** A plain line skips the parser, which takes 16 ms for the 500 houses of a view instead of 0.1. */
export function parseHouseLine(line: string): Pick<House, 'number' | 'streetName'> {
  const match = /^([1-9]\d*) ((?:[NSEW] )?[A-Z][a-z].*)$/.exec(line);
  if (match) return { number: match[1]!, streetName: match[2]! };
  if (normalizeAddress(line).houseNumber === null)
    return { number: '', streetName: line.replace(/^0+ /, '') };
  const { number, name } = splitStreetLine(line);
  return { number, streetName: name };
}

export function getHouseBox({ x, y }: ScreenPoint): ScreenBox {
  const size = HOUSE_SIZE_PX;
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}

/** Puts each number below its house, or below the markers on that house; else on another side. */
export function placeHouseNumbers(
  layout: LabelLayout,
  houses: House[],
  markerBoxes: readonly ScreenBox[],
): void {
  const numberedLines = new Set<string>();
  const sides = houses.map(house => {
    const { x, y } = house;
    const boxes = markerBoxes
      .filter(
        box => Math.hypot(box.x + box.width / 2 - x, box.y + box.height / 2 - y) < box.width / 2,
      )
      .concat(getHouseBox(house));
    const sideGap = estimateLabelWidthPx(house.number, 'houseNumber') / 2 + 4;
    return [
      { x, y: Math.max(...boxes.map(box => box.y + box.height)) + NUMBER_GAP_PX },
      { x, y: Math.min(...boxes.map(box => box.y)) - NUMBER_GAP_PX },
      { x: Math.max(...boxes.map(box => box.x + box.width)) + sideGap, y },
      { x: Math.min(...boxes.map(box => box.x)) - sideGap, y },
    ];
  });
  // Every house gets its turn at one side before any takes the next.
  for (const sideIndex of [0, 1, 2, 3]) {
    houses.forEach(({ number, streetName, addressIndex }, houseIndex) => {
      // The units of a building share one number.
      const line = `${number} ${streetName}`;
      if (number === '' || numberedLines.has(line)) return;
      const { x, y } = sides[houseIndex]![sideIndex]!;
      const label = { text: number, x, y, angleDegrees: 0, addressIndex };
      if (layout.placeLabel({ kind: 'houseNumber', ...label })) numberedLines.add(line);
    });
  }
}

function getCentroid(points: ScreenPoint[]): ScreenPoint {
  return {
    x: sumNumbers(points.map(point => point.x)) / points.length,
    y: sumNumbers(points.map(point => point.y)) / points.length,
  };
}

/** A street runs between its odd and even houses, along the principal axis of each side. */
function estimateStreetAxis(houses: House[]): Omit<MapLabel, 'kind' | 'text'> {
  const sides = [true, false]
    .map(isOdd => houses.filter(house => /[13579]\D*$/.test(house.number) === isOdd))
    .filter(side => side.length > 0);
  const centroids = sides.map(getCentroid);
  let [varianceDifference, covariance] = [0, 0];
  sides.forEach((side, sideIndex) => {
    for (const house of side) {
      const deltaX = house.x - centroids[sideIndex]!.x;
      const deltaY = house.y - centroids[sideIndex]!.y;
      varianceDifference += deltaX ** 2 - deltaY ** 2;
      covariance += deltaX * deltaY;
    }
  });
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  return {
    ...getCentroid(centroids),
    angleDegrees: getReadingAngle(Math.cos(angle), Math.sin(angle)),
  };
}

/** Names each street that has `minHouseCount` houses in the view, for a map without roads. */
export function placeEstimatedStreetNames(
  layout: LabelLayout,
  houses: House[],
  minHouseCount: number,
): void {
  const numberedHouses = houses.filter(house => house.number !== '');
  const streets = [...groupItems(numberedHouses, house => house.streetName)]
    .filter(([, members]) => members.length >= minHouseCount)
    .sort((left, right) => right[1].length - left[1].length);
  for (const [text, members] of streets) {
    members.sort((left, right) => (parseInt(left.number) || 0) - (parseInt(right.number) || 0));
    const slack = Math.max(0, members.length - WINDOW_SIZE);
    const axes = [0.5, 0.25, 0.75, 0, 1]
      .slice(0, Math.min(MAX_WINDOW_COUNT, slack + 1))
      .map(fraction => Math.round(fraction * slack))
      .map(startIndex => estimateStreetAxis(members.slice(startIndex, startIndex + WINDOW_SIZE)));
    STREET_NAME_OFFSETS_PX.some(offset =>
      axes.some(({ x, y, angleDegrees }) =>
        layout.placeLabel({
          kind: 'street',
          text,
          x: x - offset * Math.sin((angleDegrees * Math.PI) / 180),
          y: y + offset * Math.cos((angleDegrees * Math.PI) / 180),
          angleDegrees,
        }),
      ),
    );
  }
}
