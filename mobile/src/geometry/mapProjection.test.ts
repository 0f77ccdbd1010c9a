import { expect, it } from 'vitest';
import {
  fitRegion,
  getVisibleBounds,
  projectPosition,
  toRegion,
  transformCamera,
  unprojectPoint,
} from './mapProjection';
import { composeTransforms, createScaleTransform } from './transforms';

const PROJECTION = {
  center: { lat: 44.2, lng: -72.5 },
  metersPerPoint: 2,
  width: 390,
  height: 700,
};

it('keeps the position under the focal point through a pinch and a pan', () => {
  const focalPoint = { x: 80, y: 500 };
  const position = unprojectPoint(PROJECTION, focalPoint);
  const transform = composeTransforms(createScaleTransform(3, focalPoint, PROJECTION), {
    x: 40,
    y: -25,
    scale: 1,
  });

  const point = projectPosition(
    { ...PROJECTION, ...transformCamera(PROJECTION, transform) },
    position,
  );
  expect(point).toEqual({ x: expect.closeTo(120, 1), y: expect.closeTo(475, 1) });
});

it("converts a camera to the tile map's region and back", () => {
  expect(fitRegion(toRegion(getVisibleBounds(PROJECTION)), PROJECTION)).toEqual({
    center: { lat: expect.closeTo(44.2, 8), lng: expect.closeTo(-72.5, 8) },
    metersPerPoint: expect.closeTo(2, 5),
  });
});
