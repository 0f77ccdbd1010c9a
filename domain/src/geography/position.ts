import type { LocationSource } from '../enumValues';
export interface Position {
  lat: number;
  lng: number;
}

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Great-circle distance by the haversine formula. */
export function getDistanceM(from: Position, to: Position): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const scale = getLongitudeScale(from.lat) * getLongitudeScale(to.lat);
  return (
    2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + scale * longitudeTerm)))
  );
}

/** The length of a degree of longitude at `lat`, relative to that of a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Planar approximation, valid for offsets of a few kilometers. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * getLongitudeScale(origin.lat)),
  };
}

export function getBoundsAround(center: Position, radiusM: number): Bounds {
  const southWest = offsetPosition(center, -radiusM, -radiusM);
  const northEast = offsetPosition(center, radiusM, radiusM);
  return { south: southWest.lat, west: southWest.lng, north: northEast.lat, east: northEast.lng };
}

/** `positions` is not empty. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  const latitudes = positions.map(position => position.lat);
  const longitudes = positions.map(position => position.lng);
  return {
    south: Math.min(...latitudes),
    west: Math.min(...longitudes),
    north: Math.max(...latitudes),
    east: Math.max(...longitudes),
  };
}

export interface PinFields {
  lat: number | null;
  lng: number | null;
  locationSource: LocationSource | null;
}

/** Returns `null` without coordinates, and for an unmoved `municipality_center` pin. */
export function getPinPosition({ lat, lng, locationSource }: PinFields): Position | null {
  const hasPosition = lat !== null && lng !== null && locationSource !== 'municipality_center';
  return hasPosition ? { lat, lng } : null;
}
