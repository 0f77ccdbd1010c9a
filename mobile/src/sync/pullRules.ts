import {
  findNewestAuthorEvent,
  isKnownRevision,
  isOwnRecord,
  isRevisionMissing,
  type Assessment,
  type User,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import {
  acceptServerVersion,
  IGNORE,
  keepLocalVersion,
  type Reconciliation,
} from './reconciliation';
import { AWAITING_DELETE_REQUEST, listEventIds, queueAssessment } from './revisions';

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

/** Unsent changes stay. Their push reveals whether they conflict with `remote`. */
function keepUnsentChanges(local: LocalAssessment, remote: Assessment | null): Reconciliation {
  const updated =
    local.syncState === 'conflict'
      ? queueAssessment({ ...local, serverAssessment: remote })
      : local;
  const attachments = remote?.attachments ?? [];
  return keepLocalVersion({ ...updated, attachments }, remote?.photos ?? []);
}

/** After it has refused a submission, the server can accept a delayed copy, or another phone's. */
function isRefusalOutdated(local: LocalAssessment, remote: Assessment): boolean {
  const isConflict = local.syncState === 'conflict' && local.status === 'submitted';
  const submissionId = isConflict ? local.unsentEventIds.at(-1) : local.refusedSubmission?.id;
  return remote.statusEvents.some(({ id }) => id === submissionId);
}

/**
 * For a record of which the phone has no copy. A deleted revision is deleted again, whether a backup
 * or an outdated phone brought it back. Without a restore, a draft is kept: another phone has
 * recreated it with its own edits, which adds no event.
 */
export function reconcileAbsentRecord(
  remote: Assessment,
  { deletedEventIds, isRestored }: { deletedEventIds: readonly string[]; isRestored: boolean },
  user: User,
): Reconciliation {
  const isDeletionLost =
    (isRestored || remote.status !== 'draft') &&
    isOwnRecord(remote, user) &&
    // A draft that an earlier restore lost was stored again without its events.
    (isKnownRevision(remote, deletedEventIds) || (isRestored && remote.statusEvents.length === 0));
  return acceptServerVersion(remote, user, isDeletionLost ? AWAITING_DELETE_REQUEST : undefined);
}

/** A row of equal version is applied, because duplicate flags and photo receipts keep `version`. */
export function reconcileServerRecord(
  local: LocalAssessment | undefined,
  remote: Assessment,
  user: User,
): Reconciliation {
  if (local && remote.version < (local.serverAssessment ?? local).version) return IGNORE;
  if (local && local.syncState !== 'synced' && !isRefusalOutdated(local, remote))
    return keepUnsentChanges(local, remote);
  return acceptServerVersion(remote, user);
}

/** A restored tombstone may be older than the local submission, so the server decides on its resend. */
export function reconcileServerDeletion(
  local: LocalAssessment | undefined,
  id: string,
  isRestored: boolean,
): Reconciliation {
  if (!local || local.isDeletionRefused) return { action: 'delete', id };
  if (local.syncState !== 'synced') return keepUnsentChanges(local, null);
  if (isRestored && local.status !== 'draft') return keepLocalVersion(queueLostRevision(local), []);
  return { action: 'delete', id };
}

/**
 * For the first pull after a restore from backup, in which versions are not comparable.
 * `remote` is `null` when the complete pull did not contain the record.
 */
export function reconcileRestoredRecord(
  local: LocalAssessment,
  remote: Assessment | null,
  user: User,
): Reconciliation {
  if (remote && isRefusalOutdated(local, remote)) return acceptServerVersion(remote, user);
  if (remote && local.isDeletionRefused && isKnownRevision(remote, listEventIds(local)))
    return acceptServerVersion(remote, user, AWAITING_DELETE_REQUEST);
  const isMissing = isRevisionMissing(local, remote);
  const isWithdrawalLost =
    local.syncState === 'local' && local.status === 'draft' && remote && remote.status !== 'draft';
  if (isMissing && (local.syncState === 'synced' || isWithdrawalLost)) {
    return keepLocalVersion(queueLostRevision(local), remote?.photos ?? []);
  }
  return remote && local.syncState === 'synced'
    ? acceptServerVersion(remote, user)
    : keepUnsentChanges(local, remote);
}
