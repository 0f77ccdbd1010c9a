import type { Incident } from '@aftermark/domain';
import { useSearchParams } from 'react-router';
import { useApiQuery } from '../api/useApiQuery';

/** The incident in the URL, else the newest open one, else the newest. */
export function useSelectedIncident(): Incident | undefined {
  const incidents = useApiQuery('listIncidents', {}).data?.incidents ?? [];
  const incidentId = useSearchParams()[0].get('incidentId');
  return incidentId
    ? incidents.find(({ id }) => id === incidentId)
    : (incidents.find(({ open }) => open) ?? incidents[0]);
}
