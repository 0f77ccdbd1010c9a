import type { Municipality } from '../accounts/municipalityRoutes';
import { GEOCODE_RADIUS_M, getAddressFields, type AddressPoint } from '../addresses';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { getPinPosition } from '../assessments/pinPosition';
import type { LocationSource } from '../enumValues';
import { getDistanceM, type Position } from '../geography/position';

export const MAX_RELIABLE_ACCURACY_M = 50;

export type LocationFields = Pick<
  AssessmentFields,
  | 'municipalityId'
  | 'street'
  | 'unit'
  | 'postalCode'
  | 'lat'
  | 'lng'
  | 'locationAccuracyM'
  | 'locationSource'
  | 'addressPointId'
  | 'addressStatus'
>;
export type LocationChanges = Partial<LocationFields>;

export function isPositionInaccurate(location: LocationFields): boolean {
  return (
    location.locationSource === 'gps' && (location.locationAccuracyM ?? 0) > MAX_RELIABLE_ACCURACY_M
  );
}

export function getPinChanges(
  { lat, lng, accuracyM }: Position & { accuracyM?: number },
  locationSource: LocationSource,
): LocationChanges {
  return { lat, lng, locationAccuracyM: accuracyM ?? null, locationSource };
}

/** A pin that was never placed follows the municipality. */
export function getMunicipalityChanges(
  location: LocationFields,
  municipality: Pick<Municipality, 'id' | 'lat' | 'lng'>,
): LocationChanges {
  return {
    municipalityId: municipality.id,
    ...(!getPinPosition(location) && getPinChanges(municipality, 'municipality_center')),
  };
}

/** A reliable pin near `point` stays, and so does a unit that was typed before any choice. */
export function getAddressChanges(location: LocationFields, point: AddressPoint): LocationChanges {
  const pin = getPinPosition(location);
  const shouldKeepPin =
    pin !== null &&
    location.locationSource !== 'address_point' &&
    !isPositionInaccurate(location) &&
    getDistanceM(pin, point) <= GEOCODE_RADIUS_M;
  return {
    ...getAddressFields(point),
    unit: point.unit ?? (location.addressPointId === null ? location.unit : null),
    ...(!shouldKeepPin && getPinChanges(point, 'address_point')),
  };
}

export function hasTypedStreet({ street, addressPointId }: LocationFields): boolean {
  return Boolean(street?.trim()) && addressPointId === null;
}

/** The location of the building, for another unit in it. */
export function getBuildingLocation(location: LocationFields): LocationFields {
  return {
    municipalityId: location.municipalityId,
    street: location.street,
    unit: null,
    postalCode: location.postalCode,
    lat: location.lat,
    lng: location.lng,
    locationAccuracyM: location.locationAccuracyM,
    locationSource: location.locationSource,
    addressPointId: location.addressPointId,
    addressStatus: location.addressStatus,
  };
}
