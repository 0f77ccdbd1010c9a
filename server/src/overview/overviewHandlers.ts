import type { Incident, IncidentSummary, overviewRoutes, Session } from '@aftermark/domain';
import { listAddressPositions } from '../addresses/addressQueries';
import { createGroupCommitQueue } from '../database/groupCommit';
import { requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { findIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { countAssessments } from './countQueries';
import { listFollowUpEntries } from './followUpQueries';
import { listMapCells } from './mapQueries';
import { getIncidentSummary } from './summaryQueries';

export function createOverviewHandlers({
  pool,
  settings,
}: ServerContext): HandlersFor<typeof overviewRoutes> {
  // Every open dashboard requests the summary after each change. The requests that arrive during
  // one computation share the next, so they cannot exhaust the pool and never get an older result.
  const enqueueSummaryRequest = createGroupCommitQueue<Incident, IncidentSummary>({
    maximumGroupSize: Infinity,
    async commitGroup(_incidentId, incidents) {
      const summary = await getIncidentSummary(pool, incidents.at(-1)!);
      return incidents.map(() => summary);
    },
  });

  async function requireIncident({ user }: Session, incidentId: string): Promise<Incident> {
    return requireFound(await findIncident(pool, user.orgId, incidentId));
  }

  return {
    async getIncidentSummary({ session, params }) {
      return enqueueSummaryRequest(params.id, await requireIncident(session, params.id));
    },

    async countAssessments({ session, params, query }) {
      const incident = await requireIncident(session, params.id);
      return countAssessments(pool, session.user, { ...query, incidentId: incident.id });
    },

    async listMapCells({ session, params, query }) {
      const incident = await requireIncident(session, params.id);
      return { cells: await listMapCells(pool, incident.id, query) };
    },

    async getBaseMap({ session, query }) {
      if (settings.mapTileUrl) return { tileUrl: settings.mapTileUrl, addressPoints: [] };
      const positions = await listAddressPositions(pool, session.user.orgId, query);
      return { tileUrl: null, addressPoints: positions.map(({ lat, lng }) => [lat, lng]) };
    },

    async listFollowUpEntries({ session, params, query }) {
      const incident = await requireIncident(session, params.id);
      return listFollowUpEntries(pool, incident.id, query);
    },
  };
}
