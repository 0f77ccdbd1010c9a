import { hasOtherRouteSystem } from '../addresses/compareStreets';
import {
  hasHouseNumber,
  normalizeAddress,
  type NormalizedAddress,
} from '../addresses/normalizeAddress';
import type { AssessmentFields } from '../assessments/assessmentFields';
import { getDistanceM, getPinPosition, type Position } from '../geography/position';

/** The fields that say where a record is. */
export type SiteFields = Pick<
  AssessmentFields,
  'municipalityId' | 'street' | 'unit' | 'lat' | 'lng' | 'locationSource'
>;

/** The fields that the matcher reads. A draft, a stored record and a team summary all have them. */
export interface MatchRecord
  extends SiteFields, Pick<AssessmentFields, 'addressPointId' | 'structureType' | 'dwellingType'> {
  id: string;
  confirmedSeparateIds?: readonly string[];
  /** The `sha256` of each photo. */
  photoHashes?: readonly string[];
  /** The county's point for this address; see `createPointLinker`. */
  linkedPointId?: number | null;
}

/** A record with its address normalized once, for any number of comparisons. */
export interface MatchProfile<Source extends SiteFields = MatchRecord> extends NormalizedAddress {
  record: Source;
  /** `null` without coordinates, and for an unmoved `municipality_center` pin. */
  position: Position | null;
}

export type SiteProfile = MatchProfile<SiteFields>;

export type NumberAndUnit = Pick<NormalizedAddress, 'houseNumber' | 'unitKey'>;

export function createMatchProfile<Source extends SiteFields>(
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

export function getProfileDistanceM(left: SiteProfile, right: SiteProfile): number | null {
  return left.position && right.position && getDistanceM(left.position, right.position);
}

export function hasSameStreetKey(left: SiteProfile, right: SiteProfile): boolean {
  return (
    left.streetKey !== '' &&
    left.streetKey === right.streetKey &&
    !hasOtherRouteSystem(left.street, right.street)
  );
}

export function hasSameMunicipality({ record }: SiteProfile, other: SiteProfile): boolean {
  return record.municipalityId !== null && record.municipalityId === other.record.municipalityId;
}

/** Converts number "18D" to number "18" with unit "D", and the reverse. `null` without a letter. */
export function moveUnitLetter({ houseNumber, unitKey }: NumberAndUnit): NumberAndUnit | null {
  const [, digits, letter] = /^(\d+)([A-Z])$/.exec(`${houseNumber}${unitKey}`) ?? [];
  if (!digits || !letter) return null;
  if (unitKey === '') return { houseNumber: digits, unitKey: letter };
  return unitKey === letter ? { houseNumber: digits + letter, unitKey: '' } : null;
}
