import type { Incident, Municipality } from '@aftermark/domain';
import { useListIncidentsQuery, useListMunicipalitiesQuery } from '../store/referenceEndpoints';

export function useIncident(id: string): Incident | undefined {
  return useListIncidentsQuery().data?.find(incident => incident.id === id);
}

export function useMunicipalityName(id: Municipality['id'] | null): string | null {
  return (
    useListMunicipalitiesQuery().data?.find(municipality => municipality.id === id)?.name ?? null
  );
}
