import { isEditableStatus, normalizeFields, type Assessment } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { deletePhoto } from '../repositories/photoEditRepository';
import { listPhotos } from '../repositories/photoRepository';
import {
  acceptServerVersion,
  applyReconciliations,
  keepLocalVersion,
} from '../sync/reconciliation';
import {
  changeStatus,
  queueAssessment,
  reviseAssessment,
  toLocalAssessment,
} from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import { ActionError } from '../types/errors';
import { canKeepLocalVersion } from '../utils/assessmentPermissions';
import { requireAssessment } from './editAssessment';
import type { UserContext } from './UserContext';

export interface ConflictResolution {
  id: string;
  choice: 'local' | 'server';
}

/** Applies the local fields on top of the server's version and status history. */
function rebaseAssessment(
  context: UserContext,
  local: LocalAssessment,
  remote: Assessment,
): LocalAssessment {
  if (!canKeepLocalVersion(local)) {
    throw new ActionError(
      'not_editable',
      'This assessment has been reviewed, so your version can’t replace it.',
    );
  }
  const rebased = reviseAssessment(
    toLocalAssessment(remote, context.getSession().user),
    { ...normalizeFields(local), invalidInputs: local.invalidInputs },
    local.updatedAt,
  );
  const isEditInProgress = local.status === 'draft' && isEditableStatus(remote.status);
  return isEditInProgress ? rebased : queueAssessment(changeStatus(context, rebased, local.status));
}

/** Drops the entries of photos that another phone took and has since removed: no file exists. */
async function removeUnavailablePhotos(
  transaction: Transaction,
  remote: Assessment,
): Promise<void> {
  for (const { id, relativePath } of await listPhotos(transaction, remote.id)) {
    const isAvailable = relativePath !== null || remote.photos.some(photo => photo.id === id);
    if (!isAvailable) await deletePhoto(transaction, id);
  }
}

/** With the server's version, unsent photos that it does not list stay on the phone as detached. */
export async function resolveConflict(
  context: UserContext,
  { id, choice }: ConflictResolution,
): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const local = await requireAssessment(transaction, id);
    const remote = local.serverAssessment;
    if (!remote) return;
    await applyReconciliations(transaction, [
      choice === 'server'
        ? acceptServerVersion(remote, context.getSession().user)
        : keepLocalVersion(rebaseAssessment(context, local, remote), remote.photos),
    ]);
    await removeUnavailablePhotos(transaction, remote);
  });
  context.sync.requestSync();
}
