import { parseAddressSearch, type Position } from '@aftermark/domain';
import {
  listProgressInRanges,
  listProgressOfGroups,
} from '../repositories/streetProgressRepository';
import { listAssignedAreas, listNearbyStreetGroups } from '../repositories/streetRepository';
import { searchStreetGroups } from '../repositories/streetSearchRepository';
import { compareByDistance, compareByUrgency, listPointIdRanges } from '../rules/streetRules';
import type { AreaProgress, StreetProgress } from '../types/streets';
import type { UserContext } from './UserContext';

const NEARBY_STREET_LIMIT = 12;

export interface StreetListQuery {
  incidentId: string;
  position: Position | null;
}

export async function listAreaStreets(
  { database, getSession }: UserContext,
  query: StreetListQuery,
): Promise<AreaProgress> {
  const userId = getSession().user.id;
  const areas = await listAssignedAreas(database, query.incidentId, userId);
  const ranges = listPointIdRanges(areas);
  const streets = await listProgressInRanges(database, { ...query, userId }, ranges);
  return {
    areas: areas.map(({ pointRuns, ...area }) => area),
    streets: streets.sort(compareByUrgency),
  };
}

export async function listNearbyStreets(
  { database, getSession }: UserContext,
  query: StreetListQuery & { position: Position },
): Promise<StreetProgress[]> {
  const userId = getSession().user.id;
  const groups = await listNearbyStreetGroups(database, query.position, NEARBY_STREET_LIMIT);
  const streets = await listProgressOfGroups(database, { ...query, userId }, groups);
  return streets.sort(compareByDistance);
}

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
