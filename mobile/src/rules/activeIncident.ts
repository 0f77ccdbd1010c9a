import type { Incident } from '@aftermark/domain';

/** The chosen incident, also after it has closed; otherwise the only open one. */
export function selectActiveIncident(
  incidents: readonly Incident[],
  chosenId: string | null,
): Incident | null {
  const openIncidents = incidents.filter(incident => incident.open);
  const chosenIncident = incidents.find(incident => incident.id === chosenId);
  return chosenIncident ?? (openIncidents.length === 1 ? openIncidents[0]! : null);
}
