import type { coverageRoutes } from '@aftermark/domain';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listAddresses, listCoverageCells } from './addressListQueries';
import { getCoverage } from './coverageQueries';
import { searchCountyStreets, selectAddressPoints } from './selectionQueries';

export function createCoverageHandlers({
  pool,
}: ServerContext): HandlersFor<typeof coverageRoutes> {
  return {
    async getCoverage({ session, params }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return getCoverage(pool, incident);
    },

    async listCoverageAddresses({ session, params, query }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return listAddresses(pool, incident, query);
    },

    async listCoverageCells({ session, params, query }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return { cells: await listCoverageCells(pool, incident, query) };
    },

    async searchCountyStreets({ session, query }) {
      return { streets: await searchCountyStreets(pool, session.user.orgId, query.search) };
    },

    async selectAddressPoints({ session, params, body }) {
      const incident = await requireIncident(pool, session.user.orgId, params.id);
      return { points: await selectAddressPoints(pool, incident, body) };
    },
  };
}
