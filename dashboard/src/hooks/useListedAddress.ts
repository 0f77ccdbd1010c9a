import type { ListedAddress } from '@aftermark/domain';
import { useApiQuery } from '../api/useApiQuery';

/** The state of one county address in an incident. `address` is undefined until it has loaded. */
export function useListedAddress(
  incidentId: string,
  pointId: string | number | null | undefined,
): { address: ListedAddress | undefined; isError: boolean } {
  const input = { params: { id: incidentId }, query: { addressPointId: String(pointId) } };
  const { data, isError } = useApiQuery('listCoverageAddresses', pointId ? input : null);
  return { address: data?.addresses[0], isError };
}
