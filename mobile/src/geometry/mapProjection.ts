import {
  clampValue,
  getLongitudeScale,
  METERS_PER_DEGREE,
  offsetPosition,
  type Bounds,
  type Position,
} from '@aftermark/domain';
import type { MapRegion } from '../services/TileMapView';
import type { Point, Size, Transform } from './transforms';

export const MIN_METERS_PER_POINT = 0.1;
const MAX_METERS_PER_POINT = 5_000;

export interface MapCamera {
  center: Position;
  metersPerPoint: number;
}

/** An equirectangular projection around `center`, onto a view of the given size. */
export interface MapProjection extends MapCamera, Size {}

/** The inverse of `offsetPosition`. */
function getOffsetM(origin: Position, position: Position): { eastM: number; northM: number } {
  const metersPerDegreeEast = METERS_PER_DEGREE * getLongitudeScale(origin.lat);
  return {
    eastM: (position.lng - origin.lng) * metersPerDegreeEast,
    northM: (position.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function projectPosition(
  { center, metersPerPoint, width, height }: MapProjection,
  position: Position,
): Point {
  const { eastM, northM } = getOffsetM(center, position);
  return { x: width / 2 + eastM / metersPerPoint, y: height / 2 - northM / metersPerPoint };
}

export function unprojectPoint(
  { center, metersPerPoint, width, height }: MapProjection,
  { x, y }: Point,
): Position {
  return offsetPosition(
    center,
    (x - width / 2) * metersPerPoint,
    (height / 2 - y) * metersPerPoint,
  );
}

/** The visible area, extended by `marginPoints` on each side. */
export function getVisibleBounds(projection: MapProjection, marginPoints = 0): Bounds {
  const northWest = unprojectPoint(projection, { x: -marginPoints, y: -marginPoints });
  const southEast = unprojectPoint(projection, {
    x: projection.width + marginPoints,
    y: projection.height + marginPoints,
  });
  return { south: southEast.lat, west: northWest.lng, north: northWest.lat, east: southEast.lng };
}

export function toRegion({ south, west, north, east }: Bounds): MapRegion {
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    latDelta: north - south,
    lngDelta: east - west,
  };
}

/** The closest camera that shows all of `region` in a view of `size`. */
export function fitRegion({ lat, lng, latDelta, lngDelta }: MapRegion, size: Size): MapCamera {
  const center = { lat, lng };
  const { eastM, northM } = getOffsetM(center, { lat: lat + latDelta, lng: lng + lngDelta });
  return { center, metersPerPoint: Math.max(eastM / size.width, northM / size.height) };
}

/** The camera that shows the content of `projection` as `transform` has moved it. */
export function transformCamera(projection: MapProjection, { x, y, scale }: Transform): MapCamera {
  return {
    center: unprojectPoint(projection, {
      x: projection.width / 2 - x / scale,
      y: projection.height / 2 - y / scale,
    }),
    metersPerPoint: clampValue(
      projection.metersPerPoint / scale,
      MIN_METERS_PER_POINT,
      MAX_METERS_PER_POINT,
    ),
  };
}

export function zoomCamera(projection: MapProjection, scale: number): MapCamera {
  return transformCamera(projection, { x: 0, y: 0, scale });
}
