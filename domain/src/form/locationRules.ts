import type { AssessmentFields } from '../assessments/assessmentFields';
import type { LocationSource } from '../enumValues';
import type { Position } from '../geography/position';

export const MAX_RELIABLE_ACCURACY_M = 50;

export type Pin = Pick<AssessmentFields, 'lat' | 'lng' | 'locationAccuracyM' | 'locationSource'>;
export type LocationFields = Pin &
  Pick<
    AssessmentFields,
    'municipalityId' | 'street' | 'unit' | 'postalCode' | 'addressPointId' | 'addressStatus'
  >;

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
  return {
    municipalityId: record.municipalityId,
    street: record.street,
    unit: record.unit,
    postalCode: record.postalCode,
    lat: record.lat,
    lng: record.lng,
    locationAccuracyM: record.locationAccuracyM,
    locationSource: record.locationSource,
    addressPointId: record.addressPointId,
    addressStatus: record.addressStatus,
  };
}
