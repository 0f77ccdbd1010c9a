import { partitionChanges, ROLES, type Role, type SyncPage } from '@aftermark/domain';
import { z } from 'zod';
import { decodeCursor, encodeCursor } from '../http/pageCursor';
import type { RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import {
  getSyncHead,
  listChangedRecords,
  listReferenceChanges,
  type ChangePosition,
  type SyncHead,
} from './syncQueries';

export const RECORDS_PER_PULL = 500;

const cursorSchema = z.tuple([
  z.string(),
  z.enum(ROLES),
  z.int().min(0),
  z.int().min(0),
  z.int().nullable(),
]);

interface PullStart {
  restartReason: SyncPage['restartReason'];
  /** Municipalities and incidents are not paged, so they have their own position. */
  referenceSequence: number;
  position: ChangePosition;
}

function startCompletePull(restartReason: SyncPage['restartReason']): PullStart {
  return { restartReason, referenceSequence: 0, position: { sequence: 0, arrivalOrder: null } };
}

function resolveCursor(since: string | undefined, head: SyncHead, currentRole: Role): PullStart {
  if (since === undefined) return startCompletePull(null);
  const [epoch, role, referenceSequence, sequence, arrivalOrder] = decodeCursor(
    cursorSchema,
    since,
    'since',
  );
  // A restored disk snapshot keeps the epoch, but its counter is behind the cursor.
  const isCursorAhead = Math.max(referenceSequence, sequence) > head.lastSequence;
  if (epoch !== head.epoch || isCursorAhead) return startCompletePull('epoch');
  if (role !== currentRole) return startCompletePull('role');
  return { restartReason: null, referenceSequence, position: { sequence, arrivalOrder } };
}

export function createSyncHandlers({ pool }: ServerContext): Pick<RouteHandlers, 'pullChanges'> {
  return {
    async pullChanges({ session: { user }, query }) {
      // The order of the reads replaces a snapshot: the later two include every change up to the
      // head, and the last one includes every municipality and incident that a record refers to.
      const head = await getSyncHead(pool, user.orgId);
      const { restartReason, referenceSequence, position } = resolveCursor(
        query.since,
        head,
        user.role,
      );
      const isIdle = position.arrivalOrder === null && referenceSequence === head.lastSequence;
      const records = isIdle
        ? []
        : await listChangedRecords(pool, user.orgId, position, RECORDS_PER_PULL + 1);
      const referenceChanges = isIdle
        ? { municipalities: [], incidents: [] }
        : await listReferenceChanges(pool, user.orgId, referenceSequence);

      const hasMore = records.length > RECORDS_PER_PULL;
      const pageRecords = records.slice(0, RECORDS_PER_PULL);
      const lastRecord = pageRecords.at(-1);
      const lastSequence = lastRecord?.changeSequence ?? 0;
      const nextPosition = hasMore
        ? [lastSequence, lastRecord?.arrivalOrder]
        : [Math.max(lastSequence, head.lastSequence), null];
      return {
        ...referenceChanges,
        ...partitionChanges(pageRecords, user),
        cursor: encodeCursor([head.epoch, user.role, head.lastSequence, ...nextPosition]),
        hasMore,
        restartReason,
      };
    },
  };
}
