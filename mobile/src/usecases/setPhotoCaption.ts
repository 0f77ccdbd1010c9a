import { isAttachment, photoEntrySchema } from '@aftermark/domain';
import { queueAttachmentCaption } from '../repositories/attachmentRepository';
import { updateCaption } from '../repositories/photoEditRepository';
import { changePhotoLists, requirePhoto } from './changePhotoLists';
import type { UserContext } from './UserContext';

interface CaptionChange {
  photoId: string;
  caption: string;
}

export function setPhotoCaption(
  context: UserContext,
  { photoId, caption }: CaptionChange,
): Promise<void> {
  return changePhotoLists(context, async transaction => {
    await updateCaption(transaction, photoId, photoEntrySchema.shape.caption.parse(caption));
    const photo = await requirePhoto(transaction, photoId);
    if (!isAttachment(photo)) return [photo.assessmentId];
    await queueAttachmentCaption(transaction, photoId);
    return [];
  });
}
