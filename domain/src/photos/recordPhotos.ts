import { formatDateTime } from '../presentation/format';
import type { Attachment, RecordPhoto } from './attachmentSchemas';
import type { Photo } from './photoSchemas';

export const NO_TIME_LABEL = 'No time';

export interface PhotoLists {
  photos: readonly (RecordPhoto & Pick<Photo, 'isTimeUnknown'>)[];
  attachments: readonly Attachment[];
}

/** Replaces the stand-in time of a photo that has none with `null`. */
export function getCaptureTime(
  photo: Pick<RecordPhoto, 'takenAt'> & { isTimeUnknown?: boolean },
): string | null {
  return photo.isTimeUnknown ? null : photo.takenAt;
}

/** The creator's photos, then the attachments. */
export function listRecordPhotos({ photos, attachments }: PhotoLists): RecordPhoto[] {
  const ownPhotos = photos.map(({ isTimeUnknown, ...photo }) => ({
    ...photo,
    takenAt: getCaptureTime({ ...photo, isTimeUnknown }),
  }));
  return [...ownPhotos, ...attachments];
}

export function isAttachment<Item extends RecordPhoto>(photo: Item): photo is Item & Attachment {
  return photo.addedById !== undefined;
}

/** The creator's first photo once it has been received, else the first received attachment. */
export function findCoverPhoto({ photos, attachments }: PhotoLists): RecordPhoto | undefined {
  return [...photos.slice(0, 1), ...attachments].find(photo => photo.remoteKey !== null);
}

/** "Added after approval by Dana Reyes, Jul 12, 2026, 3:04 PM". */
export function describeAddition(
  { isAddedAfterApproval, addedByName, addedAt }: Attachment,
  formatTimestamp: (timestamp: string) => string = formatDateTime,
): string {
  const verb = isAddedAfterApproval ? 'Added after approval' : 'Added';
  return `${verb} by ${addedByName}, ${formatTimestamp(addedAt)}`;
}
