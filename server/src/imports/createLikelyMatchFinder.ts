import {
  createMatchFinder,
  getSearchKeys,
  type MatchProfile,
  type MatchRecord,
  type RecordMatch,
} from '@aftermark/domain';

/**
 * Omits the lookups that give only `possible` matches. They would be quadratic in a file whose rows
 * all have their town's coordinates, or are all on one unnumbered road.
 */
export function createLikelyMatchFinder<Source extends MatchRecord>(
  profiles: readonly MatchProfile<Source>[],
): (profile: MatchProfile) => RecordMatch<Source>[] {
  const findNumbered = createMatchFinder(profiles.filter(entry => entry.houseNumber !== null));
  const findUnnumbered = createMatchFinder(profiles.filter(entry => entry.houseNumber === null));
  return profile => {
    const isNumbered = profile.houseNumber !== null;
    const keys = getSearchKeys(profile);
    if (!isNumbered && profile.unitKey === '') keys.streetKeys = [];
    return [
      ...findNumbered(profile, isNumbered ? { ...keys, cellKeys: [] } : keys),
      ...findUnnumbered(profile, keys),
    ].filter(({ level }) => level === 'likely');
  };
}
