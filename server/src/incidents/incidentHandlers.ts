import type { incidentRoutes } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { commitChange } from '../database/changeCounter';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { applyEdit } from '../users/applyEdit';
import { findIncident, listIncidents, requireIncident, upsertIncident } from './incidentQueries';

const INCIDENT_DEFAULTS = { open: true, population: null, perCapitaIndicator: null };

export function createIncidentHandlers(context: ServerContext): HandlersFor<typeof incidentRoutes> {
  return {
    async listIncidents({ session }) {
      return { incidents: await listIncidents(context.pool, session.user.orgId) };
    },

    async getIncident({ session, params }) {
      return requireIncident(context.pool, session.user.orgId, params.id);
    },

    createIncident({ session, body: { newId = randomUUID(), ...fields } }) {
      const organizationId = session.user.orgId;
      const incident = { id: newId, orgId: organizationId, ...INCIDENT_DEFAULTS, ...fields };
      return commitChange(
        context,
        organizationId,
        async (transaction, changeSequence) =>
          (await findIncident(transaction, organizationId, incident.id)) ??
          upsertIncident(transaction, incident, changeSequence),
      );
    },

    updateIncident({ session, params, body }) {
      const organizationId = session.user.orgId;
      return commitChange(context, organizationId, async (transaction, changeSequence) => {
        const stored = await requireIncident(transaction, organizationId, params.id);
        const incident = await applyEdit(transaction, session.user, stored, body);
        return upsertIncident(transaction, incident, changeSequence);
      });
    },
  };
}
