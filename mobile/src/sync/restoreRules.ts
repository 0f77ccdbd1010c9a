// What the phone does about each kind of work that a restore from backup has lost. A restored server
// reuses versions, so every rule compares status events: the server lacks the phone's revision
// (`isRevisionMissing`), or holds one that the phone has moved past (`isKnownRevision`). Each
// `recover` function returns `null` when nothing was lost, and the ordinary rule then applies.
import {
  findNewestAuthorEvent,
  isAuthorTransitionAllowed,
  isKnownRevision,
  isOwnRecord,
  isRevisionMissing,
  normalizeFields,
  type Assessment,
  type ErrorDetail,
  type User,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import {
  acceptServerVersion,
  IGNORE,
  keepLocalVersion,
  storeConflict,
  type Reconciliation,
} from './reconciliation';
import {
  AWAITING_DELETE_REQUEST,
  changeStatus,
  createLocalDraft,
  listEventIds,
  queueAssessment,
  toLocalAssessment,
} from './revisions';
import type { SyncContext } from './SyncContext';

/** Queues the last submission or withdrawal again. A later review is lost and must be redone. */
function queueLostRevision(local: LocalAssessment): LocalAssessment {
  const event = findNewestAuthorEvent(local);
  if (!event) return queueAssessment(local);
  return queueAssessment({
    ...local,
    status: event.toStatus,
    statusEvents: local.statusEvents.slice(0, local.statusEvents.indexOf(event) + 1),
    unsentEventIds: [event.id],
  });
}

/**
 * For the first pull after a restore. `remote` is `null` when the complete pull did not contain the
 * record.
 */
export function recoverLostRevision(
  local: LocalAssessment,
  remote: Assessment | null,
  user: User,
): Reconciliation | null {
  // This restore may have lost the review for which the deletion was refused.
  if (remote && local.isDeletionRefused && isKnownRevision(remote, listEventIds(local)))
    return acceptServerVersion(remote, user, AWAITING_DELETE_REQUEST);
  const isWithdrawalLost =
    local.syncState === 'local' && local.status === 'draft' && remote && remote.status !== 'draft';
  return isRevisionMissing(local, remote) && (local.syncState === 'synced' || isWithdrawalLost)
    ? keepLocalVersion(queueLostRevision(local), remote?.photos ?? [])
    : null;
}

/** A restored tombstone may be older than the local submission, so the server decides on its resend. */
export function recoverFromTombstone(local: LocalAssessment): Reconciliation | null {
  return local.status === 'draft' ? null : keepLocalVersion(queueLostRevision(local), []);
}

/**
 * For a record of which the phone has no copy. A deleted revision is deleted again, whether a backup
 * or an outdated phone brought it back. Without a restore, a draft is kept: another phone has
 * recreated it with its own edits, which adds no event.
 */
export function recoverLostDeletion(
  remote: Assessment,
  { deletedEventIds, isRestored }: { deletedEventIds: readonly string[]; isRestored: boolean },
  user: User,
): Reconciliation | null {
  const isDeletionLost =
    (isRestored || remote.status !== 'draft') &&
    isOwnRecord(remote, user) &&
    // A draft that an earlier restore lost was stored again without its events.
    (isKnownRevision(remote, deletedEventIds) || (isRestored && remote.statusEvents.length === 0));
  return isDeletionLost ? acceptServerVersion(remote, user, AWAITING_DELETE_REQUEST) : null;
}

/**
 * The server refused to delete `remote`, which is not a draft. If that is a known revision, its
 * withdrawal was lost: it is repeated, or is a conflict after a review.
 */
export function recoverLostWithdrawal(
  context: SyncContext,
  local: LocalAssessment,
  remote: Assessment,
): Reconciliation | null {
  const { user } = context.getSession();
  if (!isKnownRevision(remote, listEventIds(local))) return null;
  // The local history stays, so that the deletion covers each revision that the restore lost.
  const { statusEvents } = local;
  const restored = { ...toLocalAssessment(remote, user), statusEvents, isDeleted: true };
  const withdrawn = changeStatus(context, restored, 'draft');
  return isAuthorTransitionAllowed(remote, 'draft')
    ? keepLocalVersion(queueAssessment(withdrawn), remote.photos)
    : storeConflict(withdrawn, remote);
}

/** Whether `local` continues the history of `remote`, through events that the server once had. */
function hasLostHistory(local: LocalAssessment, remote: Assessment): boolean {
  const localIds = listEventIds(local);
  const remainingIds = [...listEventIds(remote), ...local.unsentEventIds];
  return (
    isKnownRevision(remote, localIds) &&
    isRevisionMissing(local, remote) &&
    localIds.some(id => !remainingIds.includes(id))
  );
}

/**
 * Its id and mutation id are both the id of the lost submission's event, so each retry and each
 * phone sends the same write.
 */
function buildCorrection(local: LocalAssessment, remote: Assessment, user: User): LocalAssessment {
  const submission = local.statusEvents.at(-1)!;
  const { id, at } = submission;
  return {
    ...createLocalDraft(id, normalizeFields(local), user, at),
    incidentId: remote.incidentId,
    supersedesId: remote.id,
    visitedAt: remote.visitedAt,
    source: remote.source,
    status: 'submitted',
    submittedAt: at,
    statusEvents: [{ ...submission, assessmentId: id, fromStatus: 'draft' }],
    unsentEventIds: [id],
    syncState: 'pending',
    mutationId: id,
    // With a version above 0, the server also lists the photos whose files another phone has.
    version: local.version,
  };
}

/**
 * For a write of `local` that got a 409. An approved record takes no write, so a lost revision that
 * followed its reopening is sent as a correction.
 */
export function recoverFromConflict(
  local: LocalAssessment,
  remote: Assessment,
  { hasSameContent }: { hasSameContent: boolean },
  user: User,
): Reconciliation | null {
  if (!hasLostHistory(local, remote)) return null;
  if (remote.status === 'approved' && local.status === 'submitted') {
    const assessment = toLocalAssessment(remote, user);
    const correction = hasSameContent ? undefined : buildCorrection(local, remote, user);
    return { action: 'replace', assessment, serverPhotos: remote.photos, correction };
  }
  // An outdated phone has resent an earlier revision. A higher version marks this one as lost too.
  const canReplace = remote.status === 'draft' || isAuthorTransitionAllowed(remote, local.status);
  return canReplace && local.version <= remote.version
    ? keepLocalVersion(queueAssessment({ ...local, version: remote.version + 1 }))
    : null;
}

/**
 * A refused correction stays queued while its original is unknown, or is withdrawn although the
 * server once accepted the correction.
 */
export function recoverFromMissingOriginal(
  local: LocalAssessment,
  { code, fieldErrors }: ErrorDetail,
): Reconciliation | null {
  const isOriginalMissing =
    fieldErrors?.supersedesId !== undefined && (code === 'not_found' || local.version > 0);
  if (local.status !== 'submitted' || !isOriginalMissing) return null;
  return local.isOriginalMissing ? IGNORE : keepLocalVersion({ ...local, isOriginalMissing });
}
