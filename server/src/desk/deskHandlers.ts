import { parseAddressSearch, selectSuggestions, type deskRoutes } from '@aftermark/domain';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { listAssessors, listPointsWithNumber } from './deskQueries';
import { lookUpSite } from './lookUpSite';

/** Most municipalities of a county may have a "1 Main St". */
const SUGGESTION_LIMIT = 30;

export function createDeskHandlers({ pool }: ServerContext): HandlersFor<typeof deskRoutes> {
  return {
    async suggestAddresses({ session: { user }, query: { search: text, lat, lng } }) {
      const search = parseAddressSearch(text);
      const points = await listPointsWithNumber(pool, user.orgId, search);
      const position = lat === undefined || lng === undefined ? null : { lat, lng };
      return { points: selectSuggestions(search, points, position, SUGGESTION_LIMIT) };
    },

    async lookUpSite({ session: { user }, body }) {
      await requireIncident(pool, user.orgId, body.incidentId);
      return lookUpSite(pool, user.orgId, body);
    },

    async listAssessors({ session: { user }, params }) {
      const incident = await requireIncident(pool, user.orgId, params.id);
      return { assessors: await listAssessors(pool, incident) };
    },
  };
}
