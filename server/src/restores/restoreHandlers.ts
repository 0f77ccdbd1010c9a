import type { restoreRoutes } from '@aftermark/domain';
import { HttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { dismissRestores, listUndismissedRestores } from './restoreQueries';

export function createRestoreHandlers({
  pool,
  notifyChanges,
}: ServerContext): HandlersFor<typeof restoreRoutes> {
  return {
    async listRestoreNotices({ session: { user } }) {
      return { restores: await listUndismissedRestores(pool, user.orgId) };
    },

    async dismissRestoreNotice({ session: { user }, params }) {
      if (!(await dismissRestores(pool, user, params.id))) throw new HttpError('not_found');
      notifyChanges(user.orgId);
      return {};
    },
  };
}
