import { listPhotosWithAttachments } from '../repositories/attachmentRepository';
import { getPhotoCapacity, REJECTION_MESSAGES } from '../rules/photoRules';
import { ActionError } from '../types/errors';
import type { PhotoRejection, PhotoTargetOptions } from '../types/photos';
import { addPhotos, deleteTemporaryFiles } from './addPhotos';
import { prepareAddition } from './changePhotoLists';
import { pickPhotos } from './pickPhotos';
import type { UserContext } from './UserContext';

export async function addPickedPhotos(
  context: UserContext,
  assessmentId: string,
  options: PhotoTargetOptions = {},
): Promise<PhotoRejection[]> {
  const { database } = context;
  const addition = await prepareAddition(context, database, { ...options, assessmentId });
  const photos = await listPhotosWithAttachments(database, assessmentId);
  const { usedCount, limit, fullReason } = getPhotoCapacity(photos, addition !== null);
  if (usedCount >= limit)
    throw new ActionError('validation_failed', REJECTION_MESSAGES[fullReason]);
  const { sources, rejections } = await pickPhotos(context, limit - usedCount);
  try {
    return [...rejections, ...(await addPhotos(context, assessmentId, sources, options))];
  } finally {
    await deleteTemporaryFiles(context, sources);
  }
}
