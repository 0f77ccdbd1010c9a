import type { LocationSource } from '../enumValues';
import type { Position } from './position';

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
