import type { Incident, Municipality } from '@aftermark/domain';
import { useIncidentsQuery, useMunicipalitiesQuery } from '../store/referenceEndpoints';

export function useIncident(id: string): Incident | undefined {
  return useIncidentsQuery().data?.find(incident => incident.id === id);
}

export function useMunicipalityName(id: Municipality['id'] | null): string | null {
  return useMunicipalitiesQuery().data?.find(municipality => municipality.id === id)?.name ?? null;
}
