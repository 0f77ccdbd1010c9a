import { formatCount, LIMITS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import type { AttachmentRefusal, LocalPhoto } from '../../types/photos';
import { Notice } from '../ui';
import { BlockedPhotoRow } from './BlockedPhotoRow';
import { BLOCKED_PHOTO_HINT } from './photoText';

const REFUSAL_MESSAGES: Record<AttachmentRefusal, string> = {
  withdrawn:
    'The assessment was withdrawn, deleted or lost in a restore. Added photos join it if it is sent again.',
  rejected: `The assessment already has ${LIMITS.attachmentsPerAssessment} added photos, or the same photo.`,
};

/** Appears when one record cannot take some of the attachments among its `photos`. */
export function WaitingAttachmentsNotice({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const waitingPhotos = photos.filter(photo => photo.refusal);
  if (waitingPhotos.length === 0) return null;
  const messages = new Set(waitingPhotos.map(photo => REFUSAL_MESSAGES[photo.refusal!]));
  return (
    <Notice
      tone="warning"
      title={`${formatCount(waitingPhotos.length, 'added photo is', 'added photos are')} waiting`}
      message={[...messages, BLOCKED_PHOTO_HINT].join(' ')}
    >
      <BlockedPhotoRow photos={waitingPhotos} />
    </Notice>
  );
}
