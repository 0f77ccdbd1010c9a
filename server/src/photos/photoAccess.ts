import { getVisibility, type Actor, type Assessment } from '@aftermark/domain';
import { HttpError } from '../http/httpError';

/** A photo with the ownership of its record. */
export interface PhotoAccess extends Pick<Assessment, 'assessorId' | 'status'> {
  /** The user who added an attachment; otherwise the record's creator. */
  authorId: string;
  isCover: boolean;
}

export function assertCanUpload(photo: PhotoAccess, user: Actor): void {
  if (photo.authorId !== user.id)
    throw new HttpError('forbidden', 'Only the person who added a photo can upload it.');
}

export function assertCanDownload(photo: PhotoAccess, user: Actor, isThumbnail: boolean): void {
  const visibility = photo.authorId === user.id ? 'full' : getVisibility(photo, user);
  if (visibility === 'none') throw new HttpError('not_found');
  if (visibility === 'summary' && !(photo.isCover && isThumbnail)) throw new HttpError('forbidden');
}
