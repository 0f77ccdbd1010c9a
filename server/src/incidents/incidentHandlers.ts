import type { incidentRoutes } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { commitChange } from '../database/commitChange';
import { requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { findIncident, listIncidents, upsertIncident } from './incidentQueries';

const INCIDENT_DEFAULTS = { open: true, population: null, perCapitaIndicator: null };

export function createIncidentHandlers(context: ServerContext): HandlersFor<typeof incidentRoutes> {
  return {
    async listIncidents({ session }) {
      return { incidents: await listIncidents(context.pool, session.user.orgId) };
    },

    async getIncident({ session, params }) {
      return requireFound(await findIncident(context.pool, session.user.orgId, params.id));
    },

    createIncident({ session, body }) {
      const { orgId } = session.user;
      const incident = { id: randomUUID(), orgId, ...INCIDENT_DEFAULTS, ...body };
      return commitChange(context, orgId, (transaction, changeSequence) =>
        upsertIncident(transaction, incident, changeSequence),
      );
    },

    updateIncident({ session, params, body }) {
      const { orgId } = session.user;
      return commitChange(context, orgId, async (transaction, changeSequence) => {
        const stored = requireFound(await findIncident(transaction, orgId, params.id));
        return upsertIncident(transaction, { ...stored, ...body }, changeSequence);
      });
    },
  };
}
