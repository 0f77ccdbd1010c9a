// A record's `match_keys` and the lookups that find it. Each key names the incident, and all but
// the grid cell name the unit, so a lookup reads none of a building's other units.
// Keys are 32-bit hashes, which a lookup finds a third faster than their texts. A collision only
// adds a candidate that the matcher rejects.
import {
  getAddressSortKey,
  getMatchKeys,
  getSearchKeys,
  isPropertyVisit,
  moveUnitLetter,
  SAME_POSITION_RADIUS_M,
  SIMILAR_ADDRESS_RADIUS_M,
} from '@aftermark/domain';
import { crc32 } from 'node:zlib';
import type { Candidate } from './candidate';

/** The columns that are derived from a record's address and position. */
export interface LookupKeys {
  streetKey: string | null;
  unitKey: string;
  addressSortKey: string;
  /** `null` in a record that matches nothing. */
  matchKeys: number[] | null;
  linkedPointId: number | null;
}

export const LOOKUP_KEY_NAMES = [
  'streetKey',
  'unitKey',
  'addressSortKey',
  'matchKeys',
  'linkedPointId',
] as const satisfies (keyof LookupKeys)[];

/** Finds the records that have one of `keys`, except those that the other properties rule out. */
export interface KeyLookup {
  keys: number[];
  radiusM?: number;
  unitKey?: string;
  /** The other lookups of the subject find all of its `likely` matches. */
  isPossibleOnly?: boolean;
}

type Key = string | number | null;

function scopeKeys({ record }: Candidate, keys: Key[], unitKey?: string): number[] {
  const scope = crc32(
    unitKey === undefined ? record.incidentId : `${record.incidentId}${unitKey}|`,
  );
  return keys.filter(key => key !== null).map(key => crc32(`${key}`, scope) | 0);
}

/** Unmarked, a lookup of `numberKeys` would read the house with that number on every street. */
function markMunicipalKey(key: string | null): Key {
  return key && `@${key}`;
}

export function getLookupKeys(candidate: Candidate): LookupKeys {
  const { streetKey, unitKey, cellKey, numberKey, municipalNumberKey } = getMatchKeys(candidate);
  const { record, houseNumber } = candidate;
  const siteKeys =
    houseNumber === null ? [cellKey] : [numberKey, markMunicipalKey(municipalNumberKey)];
  const matchKeys = [
    ...scopeKeys(candidate, [streetKey, record.addressPointId, ...siteKeys], unitKey),
    ...scopeKeys(candidate, [cellKey]),
  ];
  return {
    streetKey,
    unitKey,
    addressSortKey: getAddressSortKey(candidate),
    matchKeys: isPropertyVisit(record) ? matchKeys : null,
    linkedPointId: record.linkedPointId ?? null,
  };
}

export function listKeyLookups(subject: Candidate): KeyLookup[] {
  const { streetKeys, addressPointIds, numberKeys, municipalNumberKeys, cellKeys } =
    getSearchKeys(subject);
  const siteKeys = [...numberKeys, ...municipalNumberKeys.map(markMunicipalKey), ...cellKeys];
  const { unitKey, houseNumber } = subject;
  const moved = moveUnitLetter(subject);
  const scopeToUnit = (keys: Key[]): number[] =>
    scopeKeys(subject, keys, unitKey).concat(moved ? scopeKeys(subject, keys, moved.unitKey) : []);
  const nearby = { keys: scopeKeys(subject, cellKeys), radiusM: SAME_POSITION_RADIUS_M };
  return [
    { keys: scopeToUnit([...streetKeys, ...addressPointIds]) },
    { keys: scopeToUnit(siteKeys), radiusM: SIMILAR_ADDRESS_RADIUS_M },
    ...(houseNumber === null ? [{ ...nearby, unitKey }] : []),
    { ...nearby, isPossibleOnly: true },
  ];
}
