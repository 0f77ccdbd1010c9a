import { normalizeAddress, type Bounds } from '@aftermark/domain';
import { toRegion } from '../geometry/mapProjection';
import { listPointsAtAddresses } from '../repositories/addressRepository';
import { loadAddressStates } from '../repositories/addressStateRepository';
import { listBuildingMarks } from '../repositories/streetProgressRepository';
import type { BuildingMark, ListedAddress, MapAddress } from '../types/streets';
import type { UserContext } from './UserContext';

/** Each mark is a native view. */
const MARK_LIMIT = 200;

export function listMapBuildings(
  { database, getSession }: UserContext,
  { incidentId, bounds }: { incidentId: string; bounds: Bounds },
): Promise<BuildingMark[]> {
  const query = { incidentId, userId: getSession().user.id, position: toRegion(bounds) };
  return listBuildingMarks(database, query, bounds, MARK_LIMIT);
}

/** The address and the other units of its building. None for a point without a house number. */
export async function listBuildingAddresses(
  { database }: UserContext,
  { incidentId, address }: { incidentId: string; address: MapAddress },
): Promise<ListedAddress[]> {
  const points = await listPointsAtAddresses(database, [normalizeAddress(address.street)]);
  const addresses = await loadAddressStates(database, incidentId, points);
  const tapped = addresses.find(({ point }) => point.addressPointId === address.addressPointId);
  return addresses.filter(
    ({ streetId, point }) =>
      streetId === tapped?.streetId &&
      normalizeAddress(point.street).houseNumber === normalizeAddress(address.street).houseNumber,
  );
}
