import { getAddressSortKey, getIneligibleStatus, getMatchKeys } from '@aftermark/domain';
import { crc32 } from 'node:zlib';
import type { Candidate } from './candidate';

/** The columns that are derived from a record's address and position. */
export interface LookupKeys {
  streetKey: string | null;
  unitKey: string;
  addressSortKey: string;
  addressHash: number | null;
  addressPointHash: number | null;
  houseNumberHash: number | null;
  cellHash: number | null;
  unitHash: number | null;
}

/** A 32-bit hash of `key` within the incident. A collision only adds a candidate to reject. */
export function hashIncidentKey({ record }: Candidate, key: string | number): number {
  return crc32(`${record.incidentId}|${key}`) | 0;
}

/** A hash of `key` within the incident and the unit, so that a lookup skips a tower's other units. */
export function hashUnitKey(candidate: Candidate, key: string): number {
  return hashIncidentKey(candidate, `${candidate.unitKey}|${key}`);
}

export function getLookupKeys(candidate: Candidate): LookupKeys {
  const { streetKey, unitKey, cellKey, numberKey } = getMatchKeys(candidate);
  const isEligible = getIneligibleStatus(candidate.record) === null;
  const hashKey = (key: string | null): number | null =>
    isEligible && key !== null ? hashUnitKey(candidate, key) : null;
  return {
    streetKey,
    unitKey,
    addressSortKey: getAddressSortKey(candidate),
    addressHash: hashKey(streetKey),
    addressPointHash: hashKey(candidate.record.addressPointId),
    houseNumberHash: hashKey(numberKey),
    cellHash: isEligible && cellKey !== null ? hashIncidentKey(candidate, cellKey) : null,
    unitHash: hashKey(''),
  };
}
