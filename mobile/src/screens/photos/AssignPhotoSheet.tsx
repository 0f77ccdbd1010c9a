import type { ReactNode } from 'react';
import { DestinationList } from '../../components/photos/DestinationList';
import { PhotoFrame } from '../../components/photos/PhotoThumbnail';
import { AppText, BottomSheet, Button } from '../../components/ui';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { describeSource, SourceImage } from './BatchCards';

interface AssignPhotoSheetProps {
  photo: BatchPhoto;
  destinations: PhotoDestination[];
  /** `null` leaves the photo out. */
  onAssign: (destinationId: string | null) => void;
  onClose: () => void;
}

export function AssignPhotoSheet({
  photo: { source, match, destinationId },
  destinations,
  onAssign,
  onClose,
}: AssignPhotoSheetProps): ReactNode {
  return (
    <BottomSheet isOpen title="Which property?" onClose={onClose}>
      <PhotoFrame>
        <SourceImage source={source} />
      </PhotoFrame>
      <AppText variant="caption" color="mutedText">
        {describeSource(source)}
      </AppText>
      {destinationId && (
        <Button
          label="Leave this photo out"
          variant="secondary"
          isCompact
          onPress={() => onAssign(null)}
        />
      )}
      <DestinationList
        destinations={destinations.filter(({ id }) => id !== destinationId)}
        photoPosition={source.position}
        suggestedIds={match.assessmentIds}
        onSelect={destination => onAssign(destination.id)}
      />
    </BottomSheet>
  );
}
