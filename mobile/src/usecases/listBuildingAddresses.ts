import { normalizeAddress } from '@aftermark/domain';
import { listPointsAtAddresses } from '../repositories/addressRepository';
import { loadAddressStates } from '../repositories/addressStateRepository';
import type { BuildingPoint, StreetAddress } from '../types/streets';
import type { UserContext } from './UserContext';

/** The address and the other units of its building. None for a point without a house number. */
export async function listBuildingAddresses(
  { database }: UserContext,
  { incidentId, address }: { incidentId: string; address: BuildingPoint },
): Promise<StreetAddress[]> {
  const points = await listPointsAtAddresses(database, [normalizeAddress(address.street)]);
  const addresses = await loadAddressStates(database, incidentId, points);
  const tapped = addresses.find(({ point }) => point.addressPointId === address.addressPointId);
  return addresses.filter(
    ({ streetId, point }) =>
      streetId === tapped?.streetId &&
      normalizeAddress(point.street).houseNumber === normalizeAddress(address.street).houseNumber,
  );
}
