import type { Position } from '@aftermark/domain';
import {
  listProgressInRanges,
  listProgressOfGroups,
} from '../repositories/streetProgressRepository';
import { listAssignedAreas, listNearbyStreetGroups } from '../repositories/streetRepository';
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
