import { useEffect } from 'react';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useServices } from '../../hooks/useRuntime';
import { useGetAddressAvailabilityQuery } from '../../store/addressEndpoints';
import { useStreetPrefetch } from '../../store/streetEndpoints';

/** Lets Home's own queries finish first. */
const PREFETCH_DELAY_MS = 500;

/** Fills the address status cache, which is empty after a launch, before the user opens Streets. */
export function useAreaPrefetch(): void {
  const { clock } = useServices();
  const incidentId = useActiveIncident().incident?.id;
  const hasAddresses = useGetAddressAvailabilityQuery().data?.state === 'ready';
  const prefetchStreets = useStreetPrefetch('listAreaStreets');
  useEffect(() => {
    if (!incidentId || !hasAddresses) return;
    const query = { incidentId, position: null };
    return clock.startTimer(() => prefetchStreets(query), PREFETCH_DELAY_MS);
  }, [clock, incidentId, hasAddresses, prefetchStreets]);
}
