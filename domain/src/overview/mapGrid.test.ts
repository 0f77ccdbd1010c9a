import fc from 'fast-check';
import { expect, it } from 'vitest';
import { getViewportCellSize } from './mapGrid';

const CELLS_PER_SIDE = 100;

function createRangeArbitrary(limit: number) {
  const coordinate = fc.double({ min: -limit, max: limit, noNaN: true });
  return fc
    .tuple(coordinate, coordinate)
    .map(pair => [Math.min(...pair), Math.max(...pair)] as const);
}

it('bounds the number of cells for any viewport', () => {
  fc.assert(
    fc.property(
      createRangeArbitrary(90),
      createRangeArbitrary(180),
      ([south, north], [west, east]) => {
        const { latDegrees, lngDegrees } = getViewportCellSize(
          { south, west, north, east },
          CELLS_PER_SIDE,
        );
        expect(Math.max((north - south) / latDegrees, (east - west) / lngDegrees)).toBeLessThan(
          CELLS_PER_SIDE + 1,
        );
      },
    ),
    { seed: 1 },
  );
});

it('keeps the cell size while the map pans', () => {
  expect(
    getViewportCellSize({ south: 44.11, west: -72.63, north: 44.31, east: -72.23 }, CELLS_PER_SIDE),
  ).toEqual(
    getViewportCellSize({ south: 44.1, west: -72.7, north: 44.3, east: -72.3 }, CELLS_PER_SIDE),
  );
});
