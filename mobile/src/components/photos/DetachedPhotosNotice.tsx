import { formatCount } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useMovePhotosMutation } from '../../store/photoEndpoints';
import type { LocalPhoto } from '../../types/photos';
import { Button, Notice } from '../ui';
import { BlockedPhotoRow } from './BlockedPhotoRow';
import { PhotoErrors } from './PhotoMessages';
import { BLOCKED_PHOTO_HINT } from './photoText';
import { RemovePhotosDialog } from './RemovePhotosDialog';

interface DetachedPhotosNoticeProps {
  assessmentId: string;
  photos: readonly LocalPhoto[];
}

/** Offers to attach the unsent photos that a conflict left out of their record. */
export function DetachedPhotosNotice({
  assessmentId,
  photos,
}: DetachedPhotosNoticeProps): ReactNode {
  const [movePhotos, { error, isLoading }] = useMovePhotosMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  const photoIds = photos.map(photo => photo.id);
  const attachAction = {
    label: 'Attach',
    isLoading,
    onPress: () => void movePhotos({ photoIds, assessmentId }),
  };
  return (
    <>
      <Notice
        tone="warning"
        title={`${formatCount(photoIds.length, 'photo')} not attached`}
        message={`Kept on this phone. ${BLOCKED_PHOTO_HINT}`}
        action={attachAction}
      >
        <BlockedPhotoRow photos={photos} />
      </Notice>
      <PhotoErrors error={error} />
      <Button label="Remove from this phone" variant="text" onPress={() => setIsRemoving(true)} />
      {isRemoving && <RemovePhotosDialog photos={photos} onCancel={() => setIsRemoving(false)} />}
    </>
  );
}
