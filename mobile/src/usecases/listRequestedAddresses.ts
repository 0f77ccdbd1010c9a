import { loadAddressStates } from '../repositories/addressStateRepository';
import { listRequestedPoints } from '../repositories/streetProgressRepository';
import { listAreas, listPointsById } from '../repositories/streetRepository';
import { isInRanges, listPointIdRanges } from '../rules/streetRules';
import type { RequestedAddress } from '../types/streets';
import type { StreetListQuery } from './listStreets';
import type { UserContext } from './UserContext';

const ADDRESS_LIMIT = 100;

/**
 * The addresses with an open visit request: those of the user's areas, then the others, each nearest
 * first. A user with an area does not get those that other teams are assigned to.
 */
export async function listRequestedAddresses(
  { database, getSession }: UserContext,
  query: StreetListQuery,
): Promise<{ addresses: RequestedAddress[]; totalCount: number }> {
  const userId = getSession().user.id;
  const requestedPoints = await listRequestedPoints(database, { ...query, userId });
  if (requestedPoints.length === 0) return { addresses: [], totalCount: 0 };

  const areas = await listAreas(database, query.incidentId);
  const ownRanges = listPointIdRanges(areas.filter(area => area.assigneeIds.includes(userId)));
  const assignedRanges = listPointIdRanges(
    ownRanges.length > 0 ? areas.filter(area => area.assigneeIds.length > 0) : [],
  );
  const listedPoints = [
    ...requestedPoints.filter(({ pointId }) => isInRanges(ownRanges, pointId)),
    ...requestedPoints.filter(({ pointId }) => !isInRanges(assignedRanges, pointId)),
  ];
  const distancesById = new Map(
    listedPoints.slice(0, ADDRESS_LIMIT).map(({ pointId, distanceM }) => [pointId, distanceM]),
  );
  const points = await listPointsById(database, [...distancesById.keys()]);
  const addresses = await loadAddressStates(database, query.incidentId, points);
  return {
    addresses: addresses.map(address => ({
      ...address,
      distanceM: distancesById.get(Number(address.point.addressPointId)) ?? null,
    })),
    totalCount: listedPoints.length,
  };
}
