import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/appError';
import { useRemovePhotosMutation } from '../../store/photoEndpoints';
import { ConfirmDialog } from '../ui';

interface RemovePhotosDialogProps {
  photoIds: string[];
  onCancel: () => void;
}

/** The parent unmounts it when the photos are gone. */
export function RemovePhotosDialog({ photoIds, onCancel }: RemovePhotosDialogProps): ReactNode {
  const [removePhotos, { error, isLoading }] = useRemovePhotosMutation();
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="trash-outline"
      title={`Remove ${photoIds.length === 1 ? 'this photo' : formatCount(photoIds.length, 'photo')}?`}
      message="This can’t be undone. Your photo library is not changed."
      confirmLabel="Remove"
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void removePhotos(photoIds)}
      onClose={onCancel}
    />
  );
}
