import { isSameHouseNumber } from '../addresses/compareHouseNumbers';
import { compareStreets, hasOtherRouteSystem } from '../addresses/compareStreets';
import {
  hasHouseNumber,
  normalizeAddress,
  type NormalizedAddress,
} from '../addresses/normalizeAddress';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { getPinPosition } from '../assessments/pinPosition';
import type { DuplicateLevel, DuplicateReason } from '../enumValues';
import { getDistanceM, type Position } from '../geography/position';

export const SAME_POSITION_RADIUS_M = 15;
export const SIMILAR_ADDRESS_RADIUS_M = 75;
const SAME_ADDRESS_RADIUS_M = 500;

/** The fields that the matcher reads. A draft, a stored record and a team summary all have them. */
export interface MatchRecord extends Pick<
  AssessmentFields,
  | 'municipalityId'
  | 'street'
  | 'unit'
  | 'lat'
  | 'lng'
  | 'locationSource'
  | 'addressPointId'
  | 'structureType'
  | 'dwellingType'
> {
  id: string;
  confirmedSeparateIds?: readonly string[];
  /** The `sha256` of each photo. */
  photoHashes?: readonly string[];
}

/** A record with its address normalized once, for any number of comparisons. */
export interface MatchProfile<Source extends MatchRecord = MatchRecord> extends NormalizedAddress {
  record: Source;
  /** `null` without coordinates, and for an unmoved `municipality_center` pin. */
  position: Position | null;
}

export interface Match {
  level: DuplicateLevel;
  reason: DuplicateReason;
  /** `null` when either record has no position. */
  distanceM: number | null;
}

export function createMatchProfile<Source extends MatchRecord>(
  record: Source,
): MatchProfile<Source> {
  const address = normalizeAddress(record.street, record.unit);
  const { houseNumber, street, streetKey, unitKey } = address;
  return {
    record,
    position: getPinPosition(record),
    houseNumber: hasHouseNumber(address) ? houseNumber : null,
    street,
    streetKey,
    unitKey,
  };
}

export function getProfileDistanceM(left: MatchProfile, right: MatchProfile): number | null {
  return left.position && right.position && getDistanceM(left.position, right.position);
}

function hasSameStreetKey(left: MatchProfile, right: MatchProfile): boolean {
  return (
    left.streetKey !== '' &&
    left.streetKey === right.streetKey &&
    !hasOtherRouteSystem(left.street, right.street)
  );
}

function isSameLocality(left: MatchRecord, right: MatchRecord, distanceM: number): boolean {
  return (
    distanceM <= SAME_ADDRESS_RADIUS_M ||
    (left.municipalityId !== null && left.municipalityId === right.municipalityId)
  );
}

function isSameStructureKind(left: MatchRecord, right: MatchRecord): boolean {
  if (left.structureType === null || right.structureType === null) return true;
  if (left.structureType !== right.structureType) return false;
  return (
    left.structureType !== 'residential' ||
    (left.dwellingType === 'outbuilding') === (right.dwellingType === 'outbuilding')
  );
}

function isConfirmedSeparate(left: MatchRecord, right: MatchRecord): boolean {
  return Boolean(
    left.confirmedSeparateIds?.includes(right.id) || right.confirmedSeparateIds?.includes(left.id),
  );
}

function hasSamePhoto(left: MatchRecord, right: MatchRecord): boolean {
  return Boolean(left.photoHashes?.some(hash => right.photoHashes?.includes(hash)));
}

/** Why two records are at one site, whatever their units and structures; else `null`. */
function findSiteReason(
  left: MatchProfile,
  right: MatchProfile,
  distanceM: number,
): DuplicateReason | null {
  const { addressPointId } = left.record;
  if (addressPointId !== null && addressPointId === right.record.addressPointId)
    return 'same_address';

  const positionReason = distanceM <= SAME_POSITION_RADIUS_M ? 'same_position' : null;
  if (left.houseNumber === null || right.houseNumber === null) return positionReason;
  if (hasSameStreetKey(left, right)) {
    return isSameLocality(left.record, right.record, distanceM) ? 'same_address' : null;
  }
  if (distanceM > SIMILAR_ADDRESS_RADIUS_M) return null;
  if (!isSameHouseNumber(left.houseNumber, right.houseNumber)) return null;

  const relation = compareStreets(left.street, right.street);
  if (relation === 'similar') return 'similar_address';
  return relation === 'unrelated' ? positionReason : null;
}

export function isSameSite(left: MatchProfile, right: MatchProfile): boolean {
  return findSiteReason(left, right, getProfileDistanceM(left, right) ?? Infinity) !== null;
}

/** Why two records at one site are still two properties; else `null`. */
function findSeparationReason(left: MatchProfile, right: MatchProfile): DuplicateReason | null {
  if (left.unitKey !== right.unitKey) return 'other_unit';
  if (!isSameStructureKind(left.record, right.record)) return 'other_structure';
  return isConfirmedSeparate(left.record, right.record) ? 'confirmed_separate' : null;
}

/** The rule that always warns: within 15 m, or the same normalized street and unit. */
export function meetsWarningRule(
  left: MatchProfile,
  right: MatchProfile,
  distanceM: number | null,
): boolean {
  return (
    (distanceM !== null && distanceM <= SAME_POSITION_RADIUS_M) ||
    (left.unitKey === right.unitKey && hasSameStreetKey(left, right))
  );
}

/** Compares two records of one incident. The result does not depend on their order. */
export function matchProfiles(left: MatchProfile, right: MatchProfile): Match | null {
  const distanceM = getProfileDistanceM(left, right);
  const siteReason = findSiteReason(left, right, distanceM ?? Infinity);
  const separationReason = siteReason && findSeparationReason(left, right);
  if (siteReason && !separationReason) return { level: 'likely', reason: siteReason, distanceM };

  const level = 'possible';
  if (hasSamePhoto(left.record, right.record)) return { level, reason: 'same_photo', distanceM };
  if (separationReason !== 'confirmed_separate' && !meetsWarningRule(left, right, distanceM))
    return null;

  const isNear = distanceM !== null && distanceM <= SAME_POSITION_RADIUS_M;
  return {
    level,
    reason: separationReason ?? (isNear ? 'neighbor' : 'distant_address'),
    distanceM,
  };
}

/** True when the two records cannot be one property, even if a third record matches both. */
export function hasConflict(left: MatchProfile, right: MatchProfile): boolean {
  if (findSeparationReason(left, right)) return true;
  const distanceM = getProfileDistanceM(left, right) ?? Infinity;
  if (findSiteReason(left, right, distanceM)) return false;
  // Only distance tells two unnumbered records apart; it says nothing against a numbered one.
  if (left.houseNumber === null || right.houseNumber === null) {
    return left.houseNumber === right.houseNumber;
  }
  return (
    !isSameHouseNumber(left.houseNumber, right.houseNumber) ||
    !isSameLocality(left.record, right.record, distanceM) ||
    compareStreets(left.street, right.street) !== 'similar'
  );
}
