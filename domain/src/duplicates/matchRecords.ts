// Rates a pair of records. A `likely` pair counts once, so it needs the same unit and kind of
// structure, and nothing that tells the two apart. The rule in `meetsWarningRule` always matches.
import { canNameSameSite } from '../addresses/canNameSameSite';
import { isSameHouseNumber } from '../addresses/compareHouseNumbers';
import { compareStreets } from '../addresses/compareStreets';
import type { DuplicateLevel, DuplicateReason } from '../enumValues';
import {
  getProfileDistanceM,
  hasSameMunicipality,
  hasSameStreetKey,
  moveUnitLetter,
  type MatchProfile,
  type MatchRecord,
} from './matchProfile';

export const SAME_POSITION_RADIUS_M = 15;
export const SIMILAR_ADDRESS_RADIUS_M = 75;
export const SAME_ADDRESS_RADIUS_M = 500;

export interface Match {
  level: DuplicateLevel;
  reason: DuplicateReason;
  /** `null` when either record has no position. */
  distanceM: number | null;
}

function isWithin(distanceM: number | null, radiusM: number): boolean {
  return distanceM !== null && distanceM <= radiusM;
}

/** Within `radiusM`; without a distance, in one municipality. */
function canBeWithin(
  left: MatchProfile,
  right: MatchProfile,
  distanceM: number | null,
  radiusM: number,
): boolean {
  return distanceM === null ? hasSameMunicipality(left, right) : distanceM <= radiusM;
}

/** True for "18-D" and "18" with unit D. */
function hasMovedUnitLetter(left: MatchProfile, right: MatchProfile): boolean {
  if (left.unitKey === right.unitKey || left.houseNumber === right.houseNumber) return false;
  const moved = moveUnitLetter(left);
  return moved?.houseNumber === right.houseNumber && moved.unitKey === right.unitKey;
}

function isSameUnit(left: MatchProfile, right: MatchProfile): boolean {
  return left.unitKey === right.unitKey || hasMovedUnitLetter(left, right);
}

function hasSameHouseNumber(left: MatchProfile, right: MatchProfile): boolean {
  return (
    isSameHouseNumber(left.houseNumber!, right.houseNumber!) || hasMovedUnitLetter(left, right)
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

/** The same unit and kind of structure: the condition for an assessor's "Same property". */
export function canBeSameProperty(left: MatchProfile, right: MatchProfile): boolean {
  return isSameUnit(left, right) && isSameStructureKind(left.record, right.record);
}

function hasOtherLinkedPoint({ record }: MatchProfile, { record: other }: MatchProfile): boolean {
  return (
    record.linkedPointId != null &&
    other.linkedPointId != null &&
    record.linkedPointId !== other.linkedPointId
  );
}

/** A list may have several points for one address, such as a house and its barn. */
function hasOtherCountyBuilding(left: MatchProfile, right: MatchProfile): boolean {
  return (
    hasOtherLinkedPoint(left, right) &&
    !(hasSameStreetKey(left, right) && hasSameMunicipality(left, right))
  );
}

/** True when the records are linked to county points with different addresses or units. */
export function hasOtherCountyAddress(left: MatchProfile, right: MatchProfile): boolean {
  return (
    hasOtherCountyBuilding(left, right) ||
    (hasOtherLinkedPoint(left, right) && left.unitKey !== right.unitKey)
  );
}

/** `findSiteReason` for two records without a house number. */
function findUnnumberedSiteReason(
  left: MatchProfile,
  right: MatchProfile,
  distanceM: number | null,
): DuplicateReason | null {
  const isSameStreet = hasSameStreetKey(left, right);
  const isSameLot = isSameStreet && left.unitKey !== '' && left.unitKey === right.unitKey;
  if (isSameLot && canBeWithin(left, right, distanceM, SIMILAR_ADDRESS_RADIUS_M))
    return 'same_address';
  const isSamePosition =
    isWithin(distanceM, SAME_POSITION_RADIUS_M) &&
    (isSameStreet || canNameSameSite(left.street, right.street));
  return isSamePosition ? 'same_position' : null;
}

/** Why two records are at one site, whatever their units and structures; else `null`. */
function findSiteReason(
  left: MatchProfile,
  right: MatchProfile,
  distanceM: number | null,
): DuplicateReason | null {
  if (hasOtherCountyBuilding(left, right)) return null;
  const { addressPointId } = left.record;
  if (addressPointId !== null && addressPointId === right.record.addressPointId)
    return 'same_address';

  if (left.houseNumber === null && right.houseNumber === null)
    return findUnnumberedSiteReason(left, right, distanceM);
  const positionReason = isWithin(distanceM, SAME_POSITION_RADIUS_M) ? 'same_position' : null;
  if (left.houseNumber === null || right.houseNumber === null) return positionReason;
  if (hasSameStreetKey(left, right)) {
    const isLocal = isWithin(distanceM, SAME_ADDRESS_RADIUS_M) || hasSameMunicipality(left, right);
    return isLocal ? 'same_address' : null;
  }
  if (!canBeWithin(left, right, distanceM, SIMILAR_ADDRESS_RADIUS_M)) return null;
  if (!hasSameHouseNumber(left, right)) return null;

  const relation = compareStreets(left.street, right.street);
  if (relation === 'similar') return 'similar_address';
  return relation === 'unrelated' ? positionReason : null;
}

export function isSameSite(left: MatchProfile, right: MatchProfile): boolean {
  return findSiteReason(left, right, getProfileDistanceM(left, right)) !== null;
}

/** Why two records at one site are still two properties; else `null`. */
function findSeparationReason(left: MatchProfile, right: MatchProfile): DuplicateReason | null {
  if (!isSameUnit(left, right)) return 'other_unit';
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
    isWithin(distanceM, SAME_POSITION_RADIUS_M) ||
    (left.unitKey === right.unitKey && hasSameStreetKey(left, right))
  );
}

/** Compares two records of one incident. The result does not depend on their order. */
export function matchProfiles(left: MatchProfile, right: MatchProfile): Match | null {
  const distanceM = getProfileDistanceM(left, right);
  const siteReason = findSiteReason(left, right, distanceM);
  const separationReason = siteReason && findSeparationReason(left, right);
  if (siteReason && !separationReason) return { level: 'likely', reason: siteReason, distanceM };

  const level = 'possible';
  if (hasSamePhoto(left.record, right.record)) return { level, reason: 'same_photo', distanceM };
  if (separationReason !== 'confirmed_separate' && !meetsWarningRule(left, right, distanceM))
    return null;

  const isNear = isWithin(distanceM, SAME_POSITION_RADIUS_M);
  return {
    level,
    reason: separationReason ?? (isNear ? 'neighbor' : 'distant_address'),
    distanceM,
  };
}

/** True when the two records cannot be one property, even if a third record matches both. */
export function hasConflict(left: MatchProfile, right: MatchProfile): boolean {
  if (findSeparationReason(left, right) || hasOtherCountyBuilding(left, right)) return true;
  const distanceM = getProfileDistanceM(left, right);
  if (findSiteReason(left, right, distanceM)) return false;
  // Distance or wording tells two unnumbered records apart, but not one from a numbered record.
  if (left.houseNumber === null || right.houseNumber === null) {
    return left.houseNumber === right.houseNumber;
  }
  // Two spellings of one address are at most 75 m from the record between them.
  return (
    !hasSameHouseNumber(left, right) ||
    !canBeWithin(left, right, distanceM, 2 * SIMILAR_ADDRESS_RADIUS_M) ||
    compareStreets(left.street, right.street) !== 'similar'
  );
}
