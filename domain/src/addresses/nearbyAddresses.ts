import type { AssessmentFields } from '../assessments/assessmentFields';
import { getDistanceM, type Position } from '../geography/position';
import { groupItems } from '../groupItems';
import type { AddressCandidate, AddressPoint } from './addressRoutes';
import { getAddressSortKey, normalizeAddress } from './normalizeAddress';

export const GEOCODE_RADIUS_M = 100;
export const NEARBY_ADDRESS_COUNT = 5;

/** A building: its own point if it has one, else its nearest unit's point without the unit. */
export type NearbyAddress<Candidate extends AddressCandidate = AddressCandidate> = Candidate & {
  /** In natural order; empty for an address without units. */
  units: Candidate[];
};

/** `candidates` share a street line and are sorted nearest first. */
function toNearbyAddress(candidates: AddressCandidate[]): NearbyAddress {
  const nearest = candidates[0]!;
  const candidatesByUnit = new Map(candidates.reverse().map(point => [point.unit, point]));
  if (candidatesByUnit.size === 1) return { ...nearest, units: [] };

  const building = candidatesByUnit.get(null) ?? { ...nearest, unit: null, structureValue: null };
  const units = [...candidatesByUnit.values()]
    .filter(point => point.unit !== null)
    .map(point => ({ point, sortKey: getAddressSortKey(normalizeAddress(null, point.unit)) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
  return { ...building, distanceM: nearest.distanceM, units: units.map(({ point }) => point) };
}

/** The five nearest addresses within 100 m, nearest first, with a building's units under one entry. */
export function selectNearbyAddresses(
  position: Position,
  points: readonly AddressPoint[],
): NearbyAddress[] {
  const candidates = points
    .map(point => ({ distanceM: getDistanceM(position, point), ...point }))
    .filter(candidate => candidate.distanceM <= GEOCODE_RADIUS_M)
    .sort(
      (left, right) =>
        left.distanceM - right.distanceM || (left.addressPointId < right.addressPointId ? -1 : 1),
    );

  const candidatesByStreet = groupItems(candidates, candidate => candidate.street);
  return [...candidatesByStreet.values()].slice(0, NEARBY_ADDRESS_COUNT).map(toNearbyAddress);
}

/** The fields that choosing `point` sets. A point without a municipality leaves that field as it is. */
export function getAddressFields(point: AddressPoint): Partial<AssessmentFields> {
  const { street, unit, postalCode, addressPointId, municipalityId } = point;
  return {
    street,
    unit,
    postalCode,
    addressPointId,
    addressStatus: 'matched',
    ...(municipalityId && { municipalityId }),
  };
}
