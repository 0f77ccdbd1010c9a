import { formatAddress, getPhotoPosition } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useMovePhotosMutation, usePhotoDestinationsQuery } from '../../store/photoEndpoints';
import type { LocalPhoto, PhotoDestination } from '../../types/photos';
import { BottomSheet, ErrorState, SkeletonCards, useToast } from '../ui';
import { DestinationList } from './DestinationList';
import { PhotoErrors } from './PhotoMessages';

interface MovePhotoSheetProps {
  photo: LocalPhoto;
  incidentId: string;
  onCancel: () => void;
}

/** The parent unmounts it when the photo has left its record. */
export function MovePhotoSheet({ photo, incidentId, onCancel }: MovePhotoSheetProps): ReactNode {
  const { data: destinations, isLoading, isError, refetch } = usePhotoDestinationsQuery(incidentId);
  const [movePhotos, move] = useMovePhotosMutation();
  const showToast = useToast();

  async function handleSelect(destination: PhotoDestination): Promise<void> {
    if (move.isLoading) return;
    const { error } = await movePhotos({ photoIds: [photo.id], assessmentId: destination.id });
    if (!error) showToast(`Photo moved to ${formatAddress(destination)}`);
  }

  return (
    <BottomSheet
      isOpen
      title="Move photo"
      message="A submitted assessment is sent again with the photo."
      onClose={onCancel}
    >
      <PhotoErrors error={move.error} />
      {isLoading && <SkeletonCards cardCount={2} />}
      {isError && <ErrorState onRetry={refetch} />}
      {destinations && (
        <DestinationList
          destinations={destinations.filter(({ id }) => id !== photo.assessmentId)}
          photoPosition={getPhotoPosition(photo)}
          onSelect={destination => void handleSelect(destination)}
        />
      )}
    </BottomSheet>
  );
}
