import pLimit from 'p-limit';
import { getSyncHead } from '../database/changeCounter';
import type { RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { readSyncPage, type SerializedPage } from './readSyncPage';
import { createPullSource, listUnfinishedCounts } from './syncQueries';

/** Hundreds of first downloads wait here, and leave the pool and the processors to the writes. */
const MAX_CONCURRENT_BULK_READS = 2;

export function createSyncHandlers({
  pool,
}: ServerContext): Pick<RouteHandlers, 'pullChanges' | 'listUnfinishedIncidents'> {
  const limitBulkRead = pLimit(MAX_CONCURRENT_BULK_READS);
  // An otherwise idle instance reads the next page while the client parses this one. The key has the
  // head, so the page is used only if nothing has changed since.
  let prefetch: { key: string; page: Promise<SerializedPage | null> } | undefined;

  return {
    async pullChanges({ session: { user }, query }) {
      const head = await getSyncHead(pool, user.orgId);
      const source = createPullSource(pool, user.orgId, limitBulkRead);
      const getKey = (since?: string): string =>
        JSON.stringify([user.id, user.role, head, query.incidentId, query.scope, since]);
      const prefetchedPage = prefetch?.key === getKey(query.since) ? await prefetch.page : null;
      const page = prefetchedPage ?? (await readSyncPage(source, user, query, head));
      // A pull with a `scope` is a phone's, whose link is slower than the read.
      if (page.hasMore && !query.scope && limitBulkRead.pendingCount === 0) {
        const nextPage = readSyncPage(source, user, { ...query, since: page.cursor }, head);
        prefetch = { key: getKey(page.cursor), page: nextPage.catch(() => null) };
      }
      return page.body;
    },

    async listUnfinishedIncidents({ session: { user } }) {
      return { incidents: await listUnfinishedCounts(pool, user.orgId) };
    },
  };
}
