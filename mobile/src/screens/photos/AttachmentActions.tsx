import { OVERSIGHT_ROLES } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { MovePhotoSheet } from '../../components/photos/MovePhotoSheet';
import { PhotoActionRow, type PhotoAction } from '../../components/photos/PhotoActionRow';
import { RemovePhotosDialog } from '../../components/photos/RemovePhotosDialog';
import { useSession } from '../../store/hooks';
import type { LocalPhoto } from '../../types/photos';

interface AttachmentActionsProps {
  photo: LocalPhoto;
  incidentId: string;
  /** The photo has left its record. */
  onDone: () => void;
}

/** Move and Remove, for an attachment's author, a reviewer or an admin. */
export function AttachmentActions({
  photo,
  incidentId,
  onDone,
}: AttachmentActionsProps): ReactNode {
  const { user } = useSession();
  const [action, setAction] = useState<PhotoAction | null>(null);
  if (photo.addedById !== user.id && !OVERSIGHT_ROLES.includes(user.role)) return null;
  const cancelAction = (): void => setAction(null);
  return (
    <>
      <PhotoActionRow canMove onPress={setAction} />
      {action === 'move' && (
        <MovePhotoSheet
          photo={photo}
          incidentId={incidentId}
          onMoved={onDone}
          onCancel={cancelAction}
        />
      )}
      {action === 'remove' && (
        <RemovePhotosDialog photos={[photo]} onRemoved={onDone} onCancel={cancelAction} />
      )}
    </>
  );
}
