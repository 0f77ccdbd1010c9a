import type { Position } from '../geography/position';
import type { AssessmentFields } from './assessmentFields';

export type PinFields = Pick<AssessmentFields, 'lat' | 'lng' | 'locationSource'>;

/** Returns `null` without coordinates, and for an unmoved `municipality_center` pin. */
export function getPinPosition({ lat, lng, locationSource }: PinFields): Position | null {
  const hasPosition = lat !== null && lng !== null && locationSource !== 'municipality_center';
  return hasPosition ? { lat, lng } : null;
}
