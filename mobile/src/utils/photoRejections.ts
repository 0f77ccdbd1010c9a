import { formatCount, LIMITS, type PhotoEntry } from '@aftermark/domain';
import type { PhotoRejection, PhotoRejectionReason } from '../types/photos';

export const REJECTION_MESSAGES: Record<PhotoRejectionReason, string> = {
  unreadable: 'The file is damaged or is not an image.',
  limit_reached: `An assessment can have up to ${LIMITS.photosPerAssessment} photos. Remove one to add another.`,
  storage_full: 'This phone is out of storage. Free up space and try again.',
  already_attached: 'The assessment already has the same photo.',
};

/** Returns why a file with `sha256` cannot join `photos`, or `null` when it can. */
export function findListRejection(
  photos: readonly PhotoEntry[],
  sha256: string,
): PhotoRejectionReason | null {
  if (photos.some(photo => photo.sha256 === sha256)) return 'already_attached';
  return photos.length >= LIMITS.photosPerAssessment ? 'limit_reached' : null;
}

/** One message for each reason. */
export function describeRejections(rejections: readonly PhotoRejection[]): string[] {
  return [...new Set(rejections.map(rejection => rejection.reason))].map(reason => {
    const group = rejections.filter(rejection => rejection.reason === reason);
    const subject =
      group.length === 1
        ? `${group[0]!.source.fileName ?? 'The photo'} was`
        : `${formatCount(group.length, 'photo')} were`;
    return `${subject} not added. ${REJECTION_MESSAGES[reason]}`;
  });
}
