import type { DuplicateReason } from '../enumValues';
import { getMatchKeys, getSearchKeys, type SearchKeys } from './matchKeys';
import type { MatchProfile, MatchRecord } from './matchProfile';
import { matchProfiles, type Match } from './matchRecords';

export interface RecordMatch<Source extends MatchRecord = MatchRecord> extends Match {
  /** The other record. */
  record: Source;
}

const RANK_BY_REASON: Record<DuplicateReason, number> = {
  same_address: 0,
  similar_address: 1,
  same_position: 2,
  same_photo: 3,
  confirmed_separate: 4,
  other_structure: 5,
  other_unit: 6,
  distant_address: 7,
  neighbor: 8,
  reviewer_decision: 9,
};

/** Sorts the best match first: by reason, then by distance. */
export function compareMatches(left: Match, right: Match): number {
  return (
    RANK_BY_REASON[left.reason] - RANK_BY_REASON[right.reason] ||
    (left.distanceM ?? Number.MAX_VALUE) - (right.distanceM ?? Number.MAX_VALUE)
  );
}

function collectMatches<Source extends MatchRecord>(
  profile: MatchProfile,
  candidates: Iterable<MatchProfile<Source>>,
): RecordMatch<Source>[] {
  const matches: RecordMatch<Source>[] = [];
  for (const candidate of candidates) {
    const match = candidate.record.id !== profile.record.id && matchProfiles(profile, candidate);
    if (match) matches.push(Object.assign(match, { record: candidate.record }));
  }
  return matches;
}

/** The matches of `profile` among `candidates` of the same incident, best first. */
export function findMatches<Source extends MatchRecord>(
  profile: MatchProfile,
  candidates: readonly MatchProfile<Source>[],
): RecordMatch<Source>[] {
  return collectMatches(profile, candidates).sort(compareMatches);
}

/**
 * Indexes `profiles` by the keys that the databases index, and returns a lookup of unsorted matches.
 * With `searchKeys`, the lookup finds only the matches that have one of them.
 */
export function createMatchFinder<Source extends MatchRecord>(
  profiles: readonly MatchProfile<Source>[],
): (profile: MatchProfile, searchKeys?: SearchKeys) => RecordMatch<Source>[] {
  type ProfileIndex = Map<string | number, MatchProfile<Source>[]>;
  // One map serves most kinds of key: a collision only adds a candidate that the matcher rejects.
  const profilesByKey: ProfileIndex = new Map();
  // In that map, these would give each record the house with its number on every street.
  const profilesByMunicipalNumber: ProfileIndex = new Map();

  function addProfile(
    index: ProfileIndex,
    key: string | number | null,
    profile: MatchProfile<Source>,
  ): void {
    if (key === null) return;
    const bucket = index.get(key);
    if (bucket) bucket.push(profile);
    else index.set(key, [profile]);
  }
  for (const profile of profiles) {
    const { streetKey, cellKey, numberKey, municipalNumberKey } = getMatchKeys(profile);
    const { addressPointId, photoHashes = [] } = profile.record;
    for (const key of [streetKey, cellKey, numberKey, addressPointId, ...photoHashes])
      addProfile(profilesByKey, key, profile);
    addProfile(profilesByMunicipalNumber, municipalNumberKey, profile);
  }

  return (profile, searchKeys = getSearchKeys(profile)) => {
    const { municipalNumberKeys, ...otherKeys } = searchKeys;
    const candidates = new Set<MatchProfile<Source>>();
    const addCandidate = candidates.add.bind(candidates);
    for (const keys of Object.values(otherKeys)) {
      for (const key of keys) profilesByKey.get(key)?.forEach(addCandidate);
    }
    for (const key of municipalNumberKeys)
      profilesByMunicipalNumber.get(key)?.forEach(addCandidate);
    return collectMatches(profile, candidates);
  };
}
