import { REMOVED_POINT_MESSAGE, type visitRequestRoutes } from '@aftermark/domain';
import { commitChange } from '../database/changeCounter';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import { requireIncident } from '../incidents/incidentQueries';
import type { ServerContext } from '../serverContext';
import { findExistingPointIds } from './pointQueries';
import { findVisitRequest, insertVisitRequest, markRequestCancelled } from './visitRequestQueries';

export function createVisitRequestHandlers(
  context: ServerContext,
): HandlersFor<typeof visitRequestRoutes> {
  return {
    createVisitRequest({ session: { user }, params: { id: incidentId }, body }) {
      return commitChange(context, user.orgId, async (transaction, changeSequence) => {
        await requireIncident(transaction, user.orgId, incidentId);
        const pointIds = await findExistingPointIds(transaction, user.orgId, [body.addressPointId]);
        if (pointIds.size === 0) throw createFieldError('addressPointId', REMOVED_POINT_MESSAGE);
        const request = { ...body, incidentId, requestedAt: new Date().toISOString() };
        await insertVisitRequest(transaction, user, request, changeSequence);
        return requireFound(await findVisitRequest(transaction, incidentId, body.id));
      });
    },

    cancelVisitRequest({ session: { user }, params }) {
      return commitChange(context, user.orgId, async (transaction, changeSequence) => {
        if (await markRequestCancelled(transaction, user.orgId, params.id, changeSequence))
          return {};
        throw new HttpError('not_found');
      });
    },
  };
}
