import type { restoreRoutes } from '@aftermark/domain';
import { readAssessment } from '../assessments/assessmentQueries';
import { HttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import {
  dismissRestores,
  listLostDeletions,
  listUndismissedRestores,
  saveLostDeletion,
} from './restoreQueries';

export function createRestoreHandlers({
  pool,
  notifyChanges,
}: ServerContext): HandlersFor<typeof restoreRoutes> {
  return {
    async listRestoreNotices({ session: { user } }) {
      const restores = await listUndismissedRestores(pool, user.orgId);
      const lostDeletions = restores.length > 0 ? await listLostDeletions(pool, user.orgId) : [];
      return { restores, lostDeletions };
    },

    async reportLostDeletion({ session: { user }, params }) {
      await readAssessment(pool, params.id, user);
      if (await saveLostDeletion(pool, user, params.id)) notifyChanges(user.orgId);
      return {};
    },

    async dismissRestoreNotice({ session: { user }, params }) {
      if (!(await dismissRestores(pool, user, params.id))) throw new HttpError('not_found');
      notifyChanges(user.orgId);
      return {};
    },
  };
}
