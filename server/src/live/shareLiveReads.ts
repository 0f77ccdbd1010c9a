// Every open dashboard repeats its reads after each notification. Equal reads share one result while
// the organization's counters in PostgreSQL are unchanged, so no instance returns a result that is
// older than its request.
import { OVERSIGHT_ROLES, type RouteName, type User } from '@aftermark/domain';
import type { IncomingMessage } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Queryable } from '../database/pool';
import type { RouteHandlers } from '../http/routeHandlers';

/** A route may be listed if every change to its result advances a counter of `getDataVersion`. */
const SHARED_ROUTE_NAMES = [
  'getIncidentSummary',
  'countAssessments',
  'listAssessments',
  'listProperties',
  'listDuplicateGroups',
  'listMapCells',
  'listFollowUpEntries',
  'getCoverage',
  'listCoverageAddresses',
  'listCoverageCells',
] as const satisfies RouteName[];

/** Longer than a dashboard's interval between two reads. It only bounds the memory. */
const RESULT_LIFETIME_MS = 2_000;
/** From this many requests on, a read is followed by a pause, in which the next ones collect. */
const BUSY_REQUEST_COUNT = 3;
/** A dashboard's own pause between two reads. */
const DASHBOARD_PAUSE_MS = 750;
/** A cheap read pauses for at most this multiple of its duration. */
const MAX_PAUSE_FACTOR = 10;

interface SharedRead {
  /** `null` until the read starts. Until then, any request can join it. */
  version: Promise<string> | null;
  result: Promise<unknown>;
  requestCount: number;
  pauseEndMs: number;
}

interface ReadInput {
  session: { user: User };
  request?: IncomingMessage;
  params?: object;
  query?: { status?: string };
}
type ReadHandler = (input: ReadInput) => Promise<unknown>;

async function getDataVersion(database: Queryable, { session }: ReadInput): Promise<string> {
  const { rows } = await database.query<{ version: string }>({
    name: 'get-data-version',
    text: `SELECT concat_ws(':', change_counters.last_sequence, address_sets.last_sequence) AS version
           FROM change_counters LEFT JOIN address_sets USING (org_id) WHERE org_id = $1`,
    values: [session.user.orgId],
  });
  return rows[0]!.version;
}

/** Reviewers and admins read the same records, except for their own drafts. */
function getReadKey({ session: { user }, params, query }: ReadInput): string {
  const isOrganizationWide = OVERSIGHT_ROLES.includes(user.role) && query?.status !== 'draft';
  return JSON.stringify([isOrganizationWide ? user.orgId : user.id, params, query]);
}

function shareReads(database: Queryable, handler: ReadHandler): ReadHandler {
  const latestReadsByKey = new Map<string, SharedRead>();

  async function runRead(read: SharedRead, input: ReadInput): Promise<unknown> {
    read.version = getDataVersion(database, input);
    await read.version;
    const startTimeMs = performance.now();
    const result = await handler(input);
    const durationMs = performance.now() - startTimeMs;
    const pauseMs = Math.min(
      Math.max(durationMs, DASHBOARD_PAUSE_MS),
      MAX_PAUSE_FACTOR * durationMs,
    );
    read.pauseEndMs = performance.now() + pauseMs;
    return result;
  }

  /** One read runs at a time for each key. */
  function queueRead(key: string, input: ReadInput, previous?: SharedRead): SharedRead {
    const read: SharedRead = {
      version: null,
      requestCount: 0,
      pauseEndMs: 0,
      result: Promise.allSettled([previous?.result]).then(async () => {
        if (
          previous &&
          Math.max(previous.requestCount, read.requestCount + 1) >= BUSY_REQUEST_COUNT
        )
          await sleep(Math.max(previous.pauseEndMs - performance.now(), 0));
        return runRead(read, input);
      }),
    };
    latestReadsByKey.set(key, read);
    const discardRead = (): boolean =>
      latestReadsByKey.get(key) === read && latestReadsByKey.delete(key);
    read.result
      .then(() => sleep(RESULT_LIFETIME_MS, null, { ref: false }))
      .then(discardRead, discardRead);
    return read;
  }

  return async input => {
    if (input.request?.headers['cache-control'] === 'no-cache') return handler(input);
    const key = getReadKey(input);
    const earlierRead = latestReadsByKey.get(key);
    const isOutdated =
      earlierRead?.version &&
      (await earlierRead.version) !== (await getDataVersion(database, input));
    // Any other read starts after this request arrived.
    let read = latestReadsByKey.get(key);
    if (!read || (read === earlierRead && isOutdated)) read = queueRead(key, input, read);
    read.requestCount++;
    return read.result;
  };
}

export function shareLiveReads(database: Queryable, handlers: RouteHandlers): RouteHandlers {
  const entries = SHARED_ROUTE_NAMES.map(name => [
    name,
    shareReads(database, handlers[name] as unknown as ReadHandler),
  ]);
  return { ...handlers, ...Object.fromEntries(entries) };
}
