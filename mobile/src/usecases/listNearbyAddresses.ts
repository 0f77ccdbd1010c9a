import {
  createMatchProfile,
  createPointProfile,
  getSearchKeys,
  matchProfiles,
  type AddressCandidate,
  type MatchProfile,
  type Position,
} from '@aftermark/domain';
import {
  assignCountyLinks,
  listCandidates,
  toAddressVisit,
  type LocalCandidate,
} from '../repositories/duplicateRepository';
import { findNearbyAddresses } from '../sync/addressLookup';
import type { MarkedAddressCandidate, MarkedNearbyAddress } from '../types/addresses';
import type { UserContext } from './UserContext';

interface NearbyAddressesInput {
  position: Position;
  incidentId: string;
  /** The record being edited, which does not mark its own address. */
  assessmentId: string;
}

function hasSameAddress(point: MatchProfile, record: MatchProfile): boolean {
  const reason = matchProfiles(point, record)?.reason;
  return reason === 'same_address' || reason === 'similar_address';
}

function compareNewestFirst(left: LocalCandidate, right: LocalCandidate): number {
  return (left.submittedAt ?? '') > (right.submittedAt ?? '') ? -1 : 1;
}

/** The nearest addresses, each with the record that has assessed it; `null` if none can be looked up. */
export async function listNearbyAddresses(
  context: UserContext,
  { position, incidentId, assessmentId }: NearbyAddressesInput,
): Promise<MarkedNearbyAddress[] | null> {
  const addresses = await findNearbyAddresses(context, position);
  if (addresses === null) return null;

  const buildings = addresses.map(createPointProfile);
  const keys = buildings.map(building => ({ ...getSearchKeys(building), cellKeys: [] }));
  const records = await listCandidates(context.database, incidentId, keys);
  const profilesByUnit = new Map<string, MatchProfile<LocalCandidate>[]>();
  const otherRecords = records.filter(({ id }) => id !== assessmentId).sort(compareNewestFirst);
  const profiles = otherRecords.map(createMatchProfile);
  // A record at "12 N Main St" marks "12 Main St" only if the list lacks its own address.
  await assignCountyLinks(
    context.database,
    profiles.filter(({ houseNumber, streetKey }) =>
      buildings.some(other => other.houseNumber === houseNumber && other.streetKey !== streetKey),
    ),
  );
  for (const profile of profiles) {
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
