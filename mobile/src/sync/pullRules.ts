import type { Assessment, User } from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import {
  acceptServerVersion,
  IGNORE,
  keepLocalVersion,
  type Reconciliation,
} from './reconciliation';
import { recoverFromTombstone, recoverLostRevision } from './restoreRules';
import { queueAssessment } from './revisions';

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

export function reconcileServerDeletion(
  local: LocalAssessment | undefined,
  id: string,
  isRestored: boolean,
): Reconciliation {
  if (!local || local.isDeletionRefused) return { action: 'delete', id };
  if (local.syncState !== 'synced') return keepUnsentChanges(local, null);
  return (isRestored && recoverFromTombstone(local)) || { action: 'delete', id };
}

/** Like `reconcileServerRecord`, for the first pull after a restore, which cannot compare versions. */
export function reconcileRestoredRecord(
  local: LocalAssessment,
  remote: Assessment | null,
  user: User,
): Reconciliation {
  if (remote && isRefusalOutdated(local, remote)) return acceptServerVersion(remote, user);
  const recovery = recoverLostRevision(local, remote, user);
  if (recovery) return recovery;
  return remote && local.syncState === 'synced'
    ? acceptServerVersion(remote, user)
    : keepUnsentChanges(local, remote);
}
