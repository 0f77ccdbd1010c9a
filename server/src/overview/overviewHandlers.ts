import type { Incident, IncidentSummary, overviewRoutes } from '@aftermark/domain';
import { selectRelation } from '../assessments/assessmentFilterSql';
import { listAssessments } from '../assessments/listAssessments';
import { createGroupCommitQueue } from '../database/groupCommit';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listMapCells } from './mapQueries';
import { countRecords, getIncidentSummary } from './summaryQueries';

export function createOverviewHandlers({
  pool,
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

  return {
    async getIncidentSummary({ session, params }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return enqueueSummaryRequest(params.id, incident);
    },

    listProperties: ({ session: { user }, query }) =>
      listAssessments(pool, selectRelation(user, query), user, query, 'properties'),

    async countAssessments({ session, params, query }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return countRecords(pool, session.user, incident, query);
    },

    async listMapCells({ session, params, query }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return { cells: await listMapCells(pool, incident.id, query) };
    },
  };
}
