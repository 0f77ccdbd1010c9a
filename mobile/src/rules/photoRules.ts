import {
  ATTACHMENT_LIMIT_MESSAGE,
  formatCount,
  groupItems,
  isAttachment,
  isAuthorTransitionAllowed,
  isEditableStatus,
  LIMITS,
  UNSUPPORTED_FORMAT_MESSAGES,
  type RecordPhoto,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';
import type { PhotoRejection, PhotoRejectionReason } from '../types/photos';

interface PhotoCapacity {
  usedCount: number;
  limit: number;
  fullReason: PhotoRejectionReason;
}

export const REJECTION_MESSAGES: Record<PhotoRejectionReason, string> = {
  ...UNSUPPORTED_FORMAT_MESSAGES,
  unreadable: 'The file is damaged or is not an image.',
  limit_reached: `An assessment can have up to ${LIMITS.photosPerAssessment} photos. Remove one to add another.`,
  attachment_limit_reached: ATTACHMENT_LIMIT_MESSAGE,
  selection_limit_reached: `Choose up to ${LIMITS.photosPerSelection} photos at a time.`,
  already_chosen: 'The same photo was already chosen.',
  storage_full: 'This phone is out of storage. Free up space and try again.',
  already_attached: 'The assessment already has the same photo.',
};

/** A record's own list and its attachments each have their limit. */
export function getPhotoCapacity(
  photos: readonly RecordPhoto[],
  isForAttachment: boolean,
): PhotoCapacity {
  const usedCount = photos.filter(photo => isAttachment(photo) === isForAttachment).length;
  return isForAttachment
    ? { usedCount, limit: LIMITS.attachmentsPerAssessment, fullReason: 'attachment_limit_reached' }
    : { usedCount, limit: LIMITS.photosPerAssessment, fullReason: 'limit_reached' };
}

/** Returns why a file with `sha256` cannot join `photos`, or `null` when it can. */
export function findListRejection(
  photos: readonly RecordPhoto[],
  sha256: string,
  isForAttachment: boolean,
): PhotoRejectionReason | null {
  if (photos.some(photo => photo.sha256 === sha256)) return 'already_attached';
  const { usedCount, limit, fullReason } = getPhotoCapacity(photos, isForAttachment);
  return usedCount >= limit ? fullReason : null;
}

/** One message for each reason, which names its files. */
export function describeRejections(rejections: readonly PhotoRejection[]): string[] {
  return [...groupItems(rejections, rejection => rejection.reason)].map(([reason, group]) => {
    const fileNames = group.flatMap(({ source }) => source.fileName ?? []).join(', ');
    if (group.length === 1)
      return `${fileNames || 'The photo'} was not added. ${REJECTION_MESSAGES[reason]}`;
    const summary = `${formatCount(group.length, 'photo')} were not added.`;
    return `${summary} ${REJECTION_MESSAGES[reason]}\n${fileNames}`.trim();
  });
}

/** Says why a photo cannot leave an own record's list, or returns `null` when it can. */
export function getPhotoLockMessage(
  record: Pick<LocalAssessment, 'status' | 'reviewerId' | 'syncState'>,
): string | null {
  // Also in a conflict, which can arrive while the camera is open.
  if (isEditableStatus(record.status)) return null;
  if (record.syncState === 'conflict')
    return 'This assessment has a conflict. Resolve it in Sync status first.';
  if (isAuthorTransitionAllowed(record, 'draft')) return null;
  return record.status === 'approved'
    ? 'This assessment is approved. Ask an administrator to reopen it.'
    : 'This assessment is back in review. Ask the reviewer to return it.';
}
