import type { AssessmentFields } from '../assessments/assessmentFields';
import type { LocationSource } from '../enumValues';
import type { Position } from '../geography/position';
import { pickProperties } from '../groupItems';

export const MAX_RELIABLE_ACCURACY_M = 50;

const PIN_NAMES = ['lat', 'lng', 'locationAccuracyM', 'locationSource'] as const;
const ADDRESS_NAMES = ['municipalityId', 'street', 'unit', 'postalCode'] as const;
const LOCATION_NAMES = [...ADDRESS_NAMES, ...PIN_NAMES, 'addressPointId', 'addressStatus'] as const;

export type Pin = Pick<AssessmentFields, (typeof PIN_NAMES)[number]>;
export type LocationFields = Pick<AssessmentFields, (typeof LOCATION_NAMES)[number]>;

export function isPositionInaccurate({ locationSource, locationAccuracyM }: Pin): boolean {
  return locationSource === 'gps' && (locationAccuracyM ?? 0) > MAX_RELIABLE_ACCURACY_M;
}

export function createPin(
  position: (Position & { accuracyM?: number }) | null,
  locationSource: LocationSource,
): Pin {
  const { lat = null, lng = null, accuracyM = null } = position ?? {};
  return { lat, lng, locationAccuracyM: accuracyM, locationSource };
}

/** Omits the other properties of `record`. */
export function getLocationFields(record: LocationFields): LocationFields {
  return pickProperties(record, LOCATION_NAMES);
}
