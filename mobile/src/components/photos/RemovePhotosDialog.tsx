import { formatCount } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/appError';
import {
  useChangeTeamAttachmentMutation,
  useRemovePhotosMutation,
} from '../../store/photoEndpoints';
import type { LocalPhoto } from '../../types/photos';
import { ConfirmDialog } from '../ui';

interface RemovePhotosDialogProps {
  /** The user's own photos, or one attachment of another user. */
  photos: readonly LocalPhoto[];
  onRemoved?: () => void;
  onCancel: () => void;
}

/** The parent unmounts it when the photos are gone. */
export function RemovePhotosDialog({
  photos,
  onRemoved,
  onCancel,
}: RemovePhotosDialogProps): ReactNode {
  const [removePhotos, localRemoval] = useRemovePhotosMutation();
  const [changeTeamAttachment, remoteRemoval] = useChangeTeamAttachmentMutation();
  const attachment = photos.find(photo => photo.isRemote);
  const { error, isLoading } = attachment ? remoteRemoval : localRemoval;

  async function confirmRemoval(): Promise<void> {
    const result = await (attachment
      ? changeTeamAttachment({ attachment, destinationId: null })
      : removePhotos(photos.map(photo => photo.id)));
    if (!result.error) onRemoved?.();
  }

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      icon="trash-outline"
      title={`Remove ${photos.length === 1 ? 'this photo' : formatCount(photos.length, 'photo')}?`}
      message="This can’t be undone. Your photo library is not changed."
      confirmLabel="Remove"
      isLoading={isLoading}
      error={error && getErrorMessage(error)}
      onConfirm={() => void confirmRemoval()}
      onClose={onCancel}
    />
  );
}
