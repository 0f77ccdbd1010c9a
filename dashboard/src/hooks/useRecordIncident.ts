import type { Assessment, Incident } from '@aftermark/domain';
import { useApiQuery } from '../api/useApiQuery';

/** The incident of a record, which need not be the selected one. */
export function useRecordIncident({
  incidentId,
}: Pick<Assessment, 'incidentId'>): Incident | undefined {
  return useApiQuery('listIncidents', {}).data?.incidents.find(({ id }) => id === incidentId);
}
