// A cursor continues only the pull that returned it. With another incident or scope, the records
// start from the beginning, so that no combination of parameters can skip one.
import { ROLES, type PullQuery, type Role, type SyncPage } from '@aftermark/domain';
import { z } from 'zod';
import { isRestoredSince, type SyncHead } from '../database/changeCounter';
import { decodeCursor, encodeCursor } from '../http/pageCursor';

/** A position in commit order. A `null` arrival order is after every record of `sequence`. */
export interface ChangePosition {
  sequence: number;
  arrivalOrder: number | null;
}

export interface PullState {
  /** Reference entities are not paged, so they have their own position. */
  referenceSequence: number;
  position: ChangePosition;
  /** Outside the incident, own Submitted and Approved records are skipped up to this sequence. */
  historySequence: number;
  progress: SyncPage['progress'];
}

const countSchema = z.int().min(0);

/** A cursor of release 1.0.0 has the first five elements. */
const cursorSchema = z.tuple([
  z.string(),
  z.enum(ROLES),
  countSchema,
  countSchema,
  z.int().nullable(),
  z.string().optional(),
  countSchema.optional(),
  z.tuple([countSchema, countSchema]).optional(),
]);

/** Empty for the pull without parameters. */
export function getPullKey({ incidentId = '', scope }: PullQuery): string {
  return (scope === 'unfinished' ? 'own' : (scope ?? '')) + incidentId;
}

export function resolveCursor(
  query: PullQuery,
  head: SyncHead,
  currentRole: Role,
): PullState & Pick<SyncPage, 'restartReason'> {
  const skipsHistory = query.scope === 'unfinished' || query.scope === 'summaries';
  const start = {
    restartReason: null,
    referenceSequence: 0,
    position: { sequence: 0, arrivalOrder: null },
    historySequence: skipsHistory ? head.lastSequence : 0,
    progress: undefined,
  };
  if (query.since === undefined) return start;
  const [epoch, role, referenceSequence, sequence, arrivalOrder, ...scopedElements] = decodeCursor(
    cursorSchema,
    query.since,
    'since',
  );
  const [pullKey = '', historySequence = 0, counts] = scopedElements;
  const heldSequences = query.heldSequences?.flat() ?? [];
  if (isRestoredSince(head, epoch, Math.max(referenceSequence, sequence, ...heldSequences)))
    return { ...start, restartReason: 'epoch' };
  if (role !== currentRole) return { ...start, restartReason: 'role' };
  if (pullKey !== getPullKey(query)) return { ...start, referenceSequence };
  return {
    restartReason: null,
    referenceSequence,
    position: { sequence, arrivalOrder },
    historySequence,
    progress: counts && { loadedCount: counts[0], totalCount: counts[1] },
  };
}

export function createCursor(
  query: PullQuery,
  { epoch }: SyncHead,
  role: Role,
  { referenceSequence, position, historySequence, progress }: PullState,
): string {
  const pullKey = getPullKey(query);
  return encodeCursor([
    ...[epoch, role, referenceSequence, position.sequence, position.arrivalOrder],
    ...(pullKey ? [pullKey, historySequence] : []),
    ...(progress ? [[progress.loadedCount, progress.totalCount]] : []),
  ]);
}
