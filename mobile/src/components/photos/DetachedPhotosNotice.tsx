import { formatCount } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useAssessmentQuery } from '../../store/assessmentEndpoints';
import { useMovePhotosMutation } from '../../store/photoEndpoints';
import { getPhotoLockMessage } from '../../utils/getPhotoLockMessage';
import { Button, Notice } from '../ui';
import { PhotoErrors } from './PhotoMessages';
import { RemovePhotosDialog } from './RemovePhotosDialog';

interface DetachedPhotosNoticeProps {
  assessmentId: string;
  photoIds: string[];
}

/** Offers to attach the unsent photos that a conflict left out of their record. */
export function DetachedPhotosNotice({
  assessmentId,
  photoIds,
}: DetachedPhotosNoticeProps): ReactNode {
  const { data: assessment } = useAssessmentQuery(assessmentId);
  const [movePhotos, { error, isLoading }] = useMovePhotosMutation();
  const [isRemoving, setIsRemoving] = useState(false);
  if (!assessment) return null;

  const lockMessage = getPhotoLockMessage(assessment);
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
        message={`Kept on this phone. ${lockMessage ?? 'The assessment can take photos again.'}`}
        action={lockMessage ? undefined : attachAction}
      />
      <PhotoErrors error={error} />
      <Button label="Remove from this phone" variant="text" onPress={() => setIsRemoving(true)} />
      {isRemoving && (
        <RemovePhotosDialog photoIds={photoIds} onCancel={() => setIsRemoving(false)} />
      )}
    </>
  );
}
