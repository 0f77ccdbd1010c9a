import {
  createMatchProfile,
  getSearchKeys,
  matchProfiles,
  type AddressCandidate,
  type MatchProfile,
  type Position,
} from '@aftermark/domain';
import {
  listCandidates,
  toAddressVisit,
  type CandidateRecord,
} from '../repositories/duplicateRepository';
import { findNearbyAddresses } from '../sync/addressLookup';
import type { MarkedAddressCandidate, MarkedNearbyAddress } from '../types/addresses';
import type { UserContext } from './UserContext';

export interface NearbyAddressesInput {
  position: Position;
  incidentId: string;
  /** The record being edited, which does not mark its own address. */
  assessmentId: string;
}

function createPointProfile(point: AddressCandidate): MatchProfile {
  return createMatchProfile({
    id: '',
    locationSource: 'address_point',
    structureType: null,
    dwellingType: null,
    ...point,
  });
}

function hasSameAddress(point: MatchProfile, record: MatchProfile): boolean {
  const reason = matchProfiles(point, record)?.reason;
  return reason === 'same_address' || reason === 'similar_address';
}

function compareNewestFirst(left: CandidateRecord, right: CandidateRecord): number {
  return (left.submittedAt ?? '') > (right.submittedAt ?? '') ? -1 : 1;
}

/** The nearest addresses, each with the record that has assessed it; `null` if none can be looked up. */
export async function listNearbyAddresses(
  context: UserContext,
  { position, incidentId, assessmentId }: NearbyAddressesInput,
): Promise<MarkedNearbyAddress[] | null> {
  const addresses = await findNearbyAddresses(context, position);
  if (addresses === null) return null;

  const keys = getSearchKeys(addresses.map(createPointProfile));
  const records = await listCandidates(context.database, incidentId, { ...keys, cellKeys: [] });
  const profilesByUnit = new Map<string, MatchProfile<CandidateRecord>[]>();
  for (const record of records.filter(({ id }) => id !== assessmentId).sort(compareNewestFirst)) {
    const profile = createMatchProfile(record);
    profilesByUnit.set(profile.unitKey, [...(profilesByUnit.get(profile.unitKey) ?? []), profile]);
  }

  function markPoint(point: AddressCandidate): MarkedAddressCandidate {
    const pointProfile = createPointProfile(point);
    const profile = profilesByUnit
      .get(pointProfile.unitKey)
      ?.find(other => hasSameAddress(pointProfile, other));
    return { assessment: profile ? toAddressVisit(profile.record) : null, ...point };
  }
  return addresses.map(address => ({ ...markPoint(address), units: address.units.map(markPoint) }));
}
