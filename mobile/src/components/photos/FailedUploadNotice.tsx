import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useRemovePhotosMutation, useRetryPhotoUploadsMutation } from '../../store/photoEndpoints';
import { isFileFailure } from '../../sync/photoUploader';
import type { LocalPhoto } from '../../types/photos';
import { Button, Notice } from '../ui';
import { PhotoErrors } from './PhotoMessages';
import { UPLOAD_FAILURE_MESSAGES } from './photoText';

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
  return (
    <>
      <Notice
        tone="error"
        title={`${formatCount(failedPhotos.length, 'photo')} failed`}
        message={[...reasons].map(reason => UPLOAD_FAILURE_MESSAGES[reason]).join(' ')}
        action={{ label: 'Retry', icon: 'refresh', onPress: () => void retryUploads(assessmentId) }}
      />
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
