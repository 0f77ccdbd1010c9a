import type { Incident } from '@aftermark/domain';
import { useMemo } from 'react';
import { useAppSelector } from '../store/hooks';
import { useIncidentsQuery } from '../store/referenceEndpoints';

interface ActiveIncident {
  /** The chosen incident, also after it has closed; otherwise the only open one. */
  incident: Incident | null;
  openIncidents: Incident[];
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

export function useActiveIncident(): ActiveIncident {
  const activeIncidentId = useAppSelector(state => state.preferences.activeIncidentId);
  const { data: incidents, isLoading, error, refetch } = useIncidentsQuery();
  return useMemo(() => {
    const openIncidents = incidents?.filter(incident => incident.open) ?? [];
    const chosenIncident = incidents?.find(incident => incident.id === activeIncidentId);
    const incident = chosenIncident ?? (openIncidents.length === 1 ? openIncidents[0]! : null);
    return { incident, openIncidents, isLoading, error, refetch };
  }, [incidents, activeIncidentId, isLoading, error, refetch]);
}
