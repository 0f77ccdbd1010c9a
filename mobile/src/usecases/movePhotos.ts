import { isAttachment } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  convertToAttachment,
  listPhotosWithAttachments,
  queueAttachmentMove,
  queueAttachmentRemoval,
} from '../repositories/attachmentRepository';
import { reassignPhoto } from '../repositories/photoEditRepository';
import { appendServerPhotos } from '../repositories/photoRepository';
import { findListRejection, REJECTION_MESSAGES } from '../rules/photoRules';
import { ActionError } from '../types/errors';
import type { LocalPhoto } from '../types/photos';
import {
  changePhotoLists,
  isFailedInLockedRecord,
  prepareAddition,
  requirePhoto,
} from './changePhotoLists';
import type { UserContext } from './UserContext';

interface PhotoMove {
  photoIds: string[];
  assessmentId: string;
}

/** Returns the ids of the records whose own lists changed. */
async function movePhoto(
  context: UserContext,
  transaction: Transaction,
  photo: LocalPhoto,
  assessmentId: string,
): Promise<string[]> {
  const addition = await prepareAddition(context, transaction, {
    assessmentId,
    isOutsideForm: true,
  });
  const wasAttachment: boolean = isAttachment(photo);
  if (photo.relativePath === null && !(wasAttachment && addition)) {
    throw new ActionError(
      'not_found',
      'This photo is no longer stored on this phone, so it can’t be moved.',
    );
  }
  const photos = await listPhotosWithAttachments(transaction, assessmentId);
  const rejection = findListRejection(photos, photo.sha256, addition !== null);
  if (rejection) throw new ActionError('validation_failed', REJECTION_MESSAGES[rejection]);

  const newPhotoId = context.services.ids.createUuid();
  if (addition) {
    if (!wasAttachment) await convertToAttachment(transaction, photo.id, { newPhotoId, addition });
    await queueAttachmentMove(transaction, wasAttachment ? photo.id : newPhotoId, {
      assessmentId,
      isApproved: addition.isAddedAfterApproval,
    });
  } else {
    if (wasAttachment) await queueAttachmentRemoval(transaction, photo, newPhotoId);
    await reassignPhoto(transaction, wasAttachment ? newPhotoId : photo.id, {
      assessmentId,
      newPhotoId,
    });
  }

  const changedIds = addition ? [] : [assessmentId];
  if (wasAttachment || photo.isDetached) return changedIds;
  if (!(await isFailedInLockedRecord(transaction, photo)))
    return [...changedIds, photo.assessmentId];
  await appendServerPhotos(transaction, { id: photo.assessmentId, photos: [photo] });
  return changedIds;
}

/** Moves the user's photos to another record, or returns detached photos to their own. */
export function movePhotos(
  context: UserContext,
  { photoIds, assessmentId }: PhotoMove,
): Promise<void> {
  return changePhotoLists(context, async transaction => {
    const changedIds: string[] = [];
    for (const photoId of photoIds) {
      const photo = await requirePhoto(transaction, photoId);
      changedIds.push(...(await movePhoto(context, transaction, photo, assessmentId)));
    }
    return changedIds;
  });
}
