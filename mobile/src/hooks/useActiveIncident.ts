import type { Incident } from '@aftermark/domain';
import { useMemo } from 'react';
import { selectActiveIncident } from '../rules/activeIncident';
import { useAppSelector } from '../store/hooks';
import { useListIncidentsQuery } from '../store/referenceEndpoints';

interface ActiveIncident {
  incident: Incident | null;
  openIncidents: Incident[];
  closedIncidents: Incident[];
  isLoading: boolean;
  error: unknown;
  refetch: () => void;
}

export function useActiveIncident(): ActiveIncident {
  const activeIncidentId = useAppSelector(state => state.preferences.activeIncidentId);
  const { data: incidents, isLoading, error, refetch } = useListIncidentsQuery();
  return useMemo(() => {
    const openIncidents = incidents?.filter(incident => incident.open) ?? [];
    const closedIncidents = incidents?.filter(incident => !incident.open) ?? [];
    const incident = selectActiveIncident(incidents ?? [], activeIncidentId);
    return { incident, openIncidents, closedIncidents, isLoading, error, refetch };
  }, [incidents, activeIncidentId, isLoading, error, refetch]);
}
