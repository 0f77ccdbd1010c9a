import {
  findNewestAuthorEvent,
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
import { queueAssessment } from './revisions';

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

/** The server can accept a delayed copy of a submission after it has refused another copy. */
function isConflictAccepted(local: LocalAssessment, remote: Assessment): boolean {
  const submissionId = local.unsentEventIds.at(-1);
  return (
    local.syncState === 'conflict' &&
    local.status === 'submitted' &&
    remote.statusEvents.some(({ id }) => id === submissionId)
  );
}

/** A row of equal version is applied, because duplicate flags and photo receipts keep `version`. */
export function reconcileServerRecord(
  local: LocalAssessment | undefined,
  remote: Assessment,
  user: User,
): Reconciliation {
  if (local && remote.version < (local.serverAssessment ?? local).version) return IGNORE;
  if (local && local.syncState !== 'synced' && !isConflictAccepted(local, remote))
    return keepUnsentChanges(local, remote);
  return acceptServerVersion(remote, user);
}

export function reconcileServerDeletion(
  local: LocalAssessment | undefined,
  id: string,
): Reconciliation {
  if (local && local.syncState !== 'synced') return keepUnsentChanges(local, null);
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
  const isMissing = isRevisionMissing(local, remote);
  const isWithdrawalLost =
    local.syncState === 'local' && local.status === 'draft' && remote?.status === 'submitted';
  if (isMissing && (local.syncState === 'synced' || isWithdrawalLost)) {
    return keepLocalVersion(queueLostRevision(local), remote?.photos ?? []);
  }
  return remote && local.syncState === 'synced'
    ? acceptServerVersion(remote, user)
    : keepUnsentChanges(local, remote);
}
