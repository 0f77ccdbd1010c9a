import { movePhotoToFront } from '../repositories/photoEditRepository';
import { changePhotoLists, requirePhoto } from './changePhotoLists';
import type { UserContext } from './UserContext';

export function setCoverPhoto(context: UserContext, photoId: string): Promise<void> {
  return changePhotoLists(context, async transaction => {
    await movePhotoToFront(transaction, photoId);
    return [(await requirePhoto(transaction, photoId)).assessmentId];
  });
}
