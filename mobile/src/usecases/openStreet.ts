import { getAddressSortKey, normalizeAddress } from '@aftermark/domain';
import { loadAddressStates } from '../repositories/addressStateRepository';
import { loadStreetNamer } from '../repositories/streetProgressRepository';
import { listAssignedAreas, listStreetPoints } from '../repositories/streetRepository';
import { isInRanges, listPointIdRanges } from '../rules/streetRules';
import type { Street } from '../types/streets';
import type { UserContext } from './UserContext';

/** Returns `null` when the county's list no longer has the street. */
export async function openStreet(
  { database, getSession }: UserContext,
  { incidentId, streetId }: { incidentId: string; streetId: string },
): Promise<Street | null> {
  const points = (await listStreetPoints(database, streetId))
    .map(point => ({ point, key: getAddressSortKey(normalizeAddress(point.street, point.unit)) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ point }) => point);
  const addresses = await loadAddressStates(database, incidentId, points);
  if (!addresses[0]) return null;
  const getStreetName = await loadStreetNamer(database);
  const ranges = listPointIdRanges(
    await listAssignedAreas(database, incidentId, getSession().user.id),
  );
  return {
    ...getStreetName({ ...points[0]!, street: addresses[0].point.street }),
    addresses: addresses.map(address =>
      Object.assign(address, {
        isInOwnArea: isInRanges(ranges, Number(address.point.addressPointId)),
      }),
    ),
  };
}
