import { formatAddress, getPhotoPosition } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useChangeTeamAttachmentMutation, useMovePhotosMutation } from '../../store/photoEndpoints';
import type { LocalPhoto, PhotoDestination } from '../../types/photos';
import { BottomSheet, useToast } from '../ui';
import { DestinationList } from './DestinationList';
import { PhotoErrors } from './PhotoMessages';

interface MovePhotoSheetProps {
  photo: LocalPhoto;
  incidentId: string;
  onMoved?: () => void;
  onCancel: () => void;
}

/** The parent unmounts it when the photo has left its record. */
export function MovePhotoSheet({
  photo,
  incidentId,
  onMoved,
  onCancel,
}: MovePhotoSheetProps): ReactNode {
  const [movePhotos, localMove] = useMovePhotosMutation();
  const [changeTeamAttachment, remoteMove] = useChangeTeamAttachmentMutation();
  const move = photo.isRemote ? remoteMove : localMove;
  const showToast = useToast();

  async function handleSelect(destination: PhotoDestination): Promise<void> {
    if (move.isLoading) return;
    const { error } = await (photo.isRemote
      ? changeTeamAttachment({ attachment: photo, destinationId: destination.id })
      : movePhotos({ photoIds: [photo.id], assessmentId: destination.id }));
    if (error) return;
    showToast(`Photo moved to ${formatAddress(destination)}`);
    onMoved?.();
  }

  return (
    <BottomSheet isOpen title="Move photo" onClose={onCancel}>
      <PhotoErrors error={move.error} />
      <DestinationList
        incidentId={incidentId}
        position={getPhotoPosition(photo)}
        excludedId={photo.assessmentId}
        excludesDrafts={photo.relativePath === null}
        onSelect={destination => void handleSelect(destination)}
      />
    </BottomSheet>
  );
}
