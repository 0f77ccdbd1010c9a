import type { Assessment, Incident } from '@aftermark/domain';
import { createSafeContext } from '@mantine/core';
import { createContext, use, useState } from 'react';
import { useLocation, useSearchParams } from 'react-router';
import { useApiQuery } from '../api/useApiQuery';

export const [IncidentContext, useIncident] = createSafeContext<Incident>(
  "useIncident requires a page with the scope 'incident'",
);

/** The incident of a record, which need not be the selected one. */
export function useRecordIncident({
  incidentId,
}: Pick<Assessment, 'incidentId'>): Incident | undefined {
  return useApiQuery('listIncidents', {}).data?.incidents.find(({ id }) => id === incidentId);
}

export const DefaultIncidentContext = createContext<string | undefined>(undefined);

/** The newest open incident, else the newest. A live update does not change it under an open page. */
export function useDefaultIncidentId(): string | undefined {
  const { pathname } = useLocation();
  const incidents = useApiQuery('listIncidents', {}).data?.incidents ?? [];
  const newestId = (incidents.find(({ open }) => open) ?? incidents[0])?.id;
  const [selection, setSelection] = useState({ pathname, incidentId: newestId });
  if (selection.pathname === pathname && (selection.incidentId || !newestId))
    return selection.incidentId;
  setSelection({ pathname, incidentId: newestId });
  return newestId;
}

/** The incident in the URL, else the default one. */
export function useSelectedIncident(): Incident | undefined {
  const incidents = useApiQuery('listIncidents', {}).data?.incidents;
  const defaultId = use(DefaultIncidentContext);
  const incidentId = useSearchParams()[0].get('incidentId') || defaultId;
  return incidents?.find(({ id }) => id === incidentId);
}
