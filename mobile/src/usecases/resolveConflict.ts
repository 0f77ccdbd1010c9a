import { isEditableStatus, LIMITS, normalizeFields, type Assessment } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { deletePhoto, detachPhoto } from '../repositories/photoEditRepository';
import { appendServerPhotos, listPhotos } from '../repositories/photoRepository';
import { canKeepLocalVersion } from '../rules/assessmentPermissions';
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
import { requireAssessment } from './editAssessment';
import type { UserContext } from './UserContext';

interface ConflictResolution {
  id: string;
  choice: 'local' | 'server';
  /** The server's photos that the user chose to leave out of the local version. */
  omittedPhotoIds?: string[];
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
    {
      ...normalizeFields(local),
      invalidInputs: local.invalidInputs,
      lacksNewerFields: local.lacksNewerFields,
    },
    local.updatedAt,
  );
  const isEditInProgress = local.status === 'draft' && isEditableStatus(remote.status);
  return isEditInProgress ? rebased : queueAssessment(changeStatus(context, rebased, local.status));
}

/**
 * Gives the local version the photos of both, because its write replaces the server's list.
 * Local photos beyond the limit are detached. An entry whose file neither side has is dropped.
 */
async function mergePhotoLists(
  transaction: Transaction,
  { id, photos: serverPhotos }: Assessment,
  omittedPhotoIds: readonly string[],
): Promise<void> {
  const keptPhotos = serverPhotos.filter(photo => !omittedPhotoIds.includes(photo.id));
  await appendServerPhotos(transaction, { id, photos: keptPhotos });
  const serverIds = new Set(serverPhotos.map(photo => photo.id));
  const photos = await listPhotos(transaction, id);
  const localPhotos = photos.filter(photo => !serverIds.has(photo.id));
  let photoCount = photos.length - localPhotos.length;
  for (const photo of localPhotos) {
    if (photo.relativePath === null) await deletePhoto(transaction, photo.id);
    else if (++photoCount > LIMITS.photosPerAssessment) await detachPhoto(transaction, photo.id);
  }
}

/** With the server's version, unsent photos that it does not list stay on the phone as detached. */
export async function resolveConflict(
  context: UserContext,
  { id, choice, omittedPhotoIds = [] }: ConflictResolution,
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
    if (choice === 'local') await mergePhotoLists(transaction, remote, omittedPhotoIds);
  });
  context.sync.requestSync();
}
