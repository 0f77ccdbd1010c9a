import pLimit from 'p-limit';
import { getSyncHead } from '../database/changeCounter';
import { findAcceptedEncoding } from '../http/compressResponses';
import type { RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { readSyncPage, type SerializedPage } from './readSyncPage';
import { createPullSource, listUnfinishedCounts } from './syncQueries';

/** Hundreds of first downloads wait here, and leave the pool and the processors to the writes. */
const MAX_CONCURRENT_BULK_READS = 2;

/** After a failure of either step, the request for the page does that step itself. */
interface Prefetch {
  key: string;
  page: Promise<SerializedPage | null>;
  compression: Promise<void>;
}

export function createSyncHandlers({
  pool,
}: ServerContext): Pick<RouteHandlers, 'pullChanges' | 'listUnfinishedIncidents'> {
  const limitBulkRead = pLimit(MAX_CONCURRENT_BULK_READS);
  // An otherwise idle instance reads and compresses the next page while the client parses this one.
  // The key has the head, so the page is used only if nothing has changed since.
  let prefetch: Prefetch | undefined;

  return {
    async pullChanges({ session: { user }, query, request }) {
      const head = await getSyncHead(pool, user.orgId);
      const source = createPullSource(pool, user.orgId, limitBulkRead);
      const encoding = findAcceptedEncoding(request);
      const getKey = (since?: string): string =>
        JSON.stringify([user.id, user.role, head, query.incidentId, query.scope, since, encoding]);
      const match = prefetch?.key === getKey(query.since) ? prefetch : undefined;
      const page = (await match?.page) ?? (await readSyncPage(source, user, query, head));
      // A pull with a `scope` is a phone's, whose link is slower than the read.
      if (page.hasMore && !query.scope && limitBulkRead.pendingCount === 0) {
        const nextPage = readSyncPage(source, user, { ...query, since: page.cursor }, head);
        const compression = nextPage.then(({ body }) => encoding && body.compressBody(encoding));
        prefetch = {
          key: getKey(page.cursor),
          page: nextPage.catch(() => null),
          compression: compression.catch(() => {}),
        };
      }
      await match?.compression;
      return page.body;
    },

    async listUnfinishedIncidents({ session: { user } }) {
      return { incidents: await listUnfinishedCounts(pool, user.orgId) };
    },
  };
}
