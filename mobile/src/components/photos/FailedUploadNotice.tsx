import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useRemovePhotosMutation, useRetryPhotoUploadsMutation } from '../../store/photoEndpoints';
import { isFileFailure } from '../../sync/photoUploader';
import type { LocalPhoto } from '../../types/photos';
import { Button, Notice } from '../ui';
import { BlockedPhotoRow } from './BlockedPhotoRow';
import { PhotoErrors } from './PhotoMessages';
import { BLOCKED_PHOTO_HINT, UPLOAD_FAILURE_MESSAGES } from './photoText';

/** Appears when some of one record's `photos` have used up their automatic attempts. */
export function FailedUploadNotice({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const [retryUploads, retry] = useRetryPhotoUploadsMutation();
  const [removePhotos, removal] = useRemovePhotosMutation();
  const failedPhotos = photos.filter(photo => photo.uploadState === 'failed' && photo.relativePath);
  if (!failedPhotos[0]) return null;

  const { assessmentId } = failedPhotos[0];
  const reasons = new Set(failedPhotos.flatMap(photo => photo.failureReason ?? []));
  const lostPhotoIds = failedPhotos
    .filter(photo => isFileFailure(photo.failureReason))
    .map(photo => photo.id);
  const intactPhotos = failedPhotos.filter(photo => !isFileFailure(photo.failureReason));
  const messages = [...reasons].map(reason => UPLOAD_FAILURE_MESSAGES[reason]);
  if (intactPhotos.length > 0) messages.push(BLOCKED_PHOTO_HINT);
  return (
    <>
      <Notice
        tone="error"
        title={`${formatCount(failedPhotos.length, 'photo')} failed`}
        message={messages.join(' ')}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void retryUploads(assessmentId) }}
      >
        <BlockedPhotoRow photos={intactPhotos} />
      </Notice>
      {lostPhotoIds.length > 0 && (
        <Button
          label={`Remove ${formatCount(lostPhotoIds.length, 'lost photo')}`}
          variant="text"
          isLoading={removal.isLoading}
          onPress={() => void removePhotos(lostPhotoIds)}
        />
      )}
      <PhotoErrors error={retry.error ?? removal.error} />
    </>
  );
}
