import { isAttachment } from '@aftermark/domain';
import { queueAttachmentRemoval } from '../repositories/attachmentRepository';
import { deletePhoto } from '../repositories/photoEditRepository';
import { releaseFile } from '../repositories/photoFileRepository';
import { deleteUnreferencedFiles } from '../sync/photoFiles';
import { changePhotoLists, isFailedInLockedRecord, requirePhoto } from './changePhotoLists';
import type { UserContext } from './UserContext';

export async function removePhotos(context: UserContext, photoIds: string[]): Promise<void> {
  await changePhotoLists(context, async transaction => {
    const changedIds: string[] = [];
    for (const photoId of photoIds) {
      const photo = await requirePhoto(transaction, photoId);
      if (isAttachment(photo)) {
        await queueAttachmentRemoval(transaction, photo);
      } else if (await isFailedInLockedRecord(transaction, photo)) {
        await releaseFile(transaction, photoId);
      } else {
        await deletePhoto(transaction, photoId);
        if (!photo.isDetached) changedIds.push(photo.assessmentId);
      }
    }
    return changedIds;
  });
  await deleteUnreferencedFiles(context);
}
