import { parseAddressSearch } from '@aftermark/domain';
import { listProgressOfGroups } from '../repositories/streetProgressRepository';
import { searchStreetGroups } from '../repositories/streetSearchRepository';
import { compareByDistance } from '../rules/streetRules';
import type { StreetProgress } from '../types/streets';
import type { StreetListQuery } from './listStreets';
import type { UserContext } from './UserContext';

/** The streets whose name contains `text`, in any spelling. A house number in it is ignored. */
export async function searchStreets(
  { database, getSession }: UserContext,
  { text, ...query }: StreetListQuery & { text: string },
): Promise<StreetProgress[]> {
  const userId = getSession().user.id;
  // A number alone is part of a name, as in "Route 14".
  const search = parseAddressSearch(/^\s*\d+\s*$/.test(text) ? `1 ${text}` : text);
  if (search.namePrefixes.length === 0) return [];
  const groups = await searchStreetGroups(database, search);
  const streets = await listProgressOfGroups(database, { ...query, userId }, groups);
  const getRank = ({ streetId }: StreetProgress): number =>
    groups.findIndex(([nameKey]) => nameKey === (JSON.parse(streetId) as string[])[0]);
  const ranksById = new Map(streets.map(street => [street.streetId, getRank(street)]));
  return streets.sort(
    (left, right) =>
      ranksById.get(left.streetId)! - ranksById.get(right.streetId)! ||
      compareByDistance(left, right),
  );
}
