import type { ReactNode } from 'react';
import { DestinationList } from '../../components/photos/DestinationList';
import { PhotoFrame } from '../../components/photos/PhotoThumbnail';
import { BottomSheet, Button, Caption } from '../../components/ui';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { describeSource, SourceImage } from './BatchCards';

interface AssignPhotoSheetProps {
  photo: BatchPhoto;
  incidentId: string;
  batchDrafts: PhotoDestination[];
  /** `null` leaves the photo out. */
  onAssign: (destination: PhotoDestination | null) => void;
  onClose: () => void;
}

export function AssignPhotoSheet({
  photo: { source, match, destination },
  incidentId,
  batchDrafts,
  onAssign,
  onClose,
}: AssignPhotoSheetProps): ReactNode {
  return (
    <BottomSheet isOpen title="Which property?" onClose={onClose}>
      <PhotoFrame>
        <SourceImage source={source} />
      </PhotoFrame>
      <Caption>{describeSource(source)}</Caption>
      <Button
        label="Leave this photo out"
        variant="secondary"
        isCompact
        onPress={() => onAssign(null)}
      />
      <DestinationList
        incidentId={incidentId}
        position={source.position}
        excludedId={destination?.id}
        includesNewDrafts
        batchDrafts={batchDrafts}
        suggestedIds={match.targets.map(target => target.id)}
        onSelect={onAssign}
      />
    </BottomSheet>
  );
}
