import { formatCount, type TeamAssessment } from '@aftermark/domain';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { PropertyPickerDialog } from '../../components/photos/PropertyPickerDialog';
import { useIncident } from '../../incident/IncidentContext';
import type { Card } from './card/useCard';
import { CardImage } from './CardImage';
import classes from './PhotosPage.module.css';

export interface MoveRequest {
  photoIds: Set<string>;
  /** The one photo answers the matcher's question. */
  isPlacement: boolean;
}

interface MoveCardPhotosDialogProps {
  card: Card;
  request: MoveRequest;
  onMoved: () => void;
  onClose: () => void;
}

export function MoveCardPhotosDialog({
  card: { session, state, plan },
  request,
  onMoved,
  onClose,
}: MoveCardPhotosDialogProps): ReactNode {
  const incident = useIncident();
  const [photoIds, setPhotoIds] = useState(request.photoIds);
  const photos = state.photos.filter(photo => photoIds.has(photo.id));
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  const { fileName, match, capture } = firstPhoto;
  const isClockUnknown = state.cameras.some(
    camera =>
      camera.cameraId === capture.cameraId &&
      camera.offsetMs === null &&
      camera.questionTimeMs !== null,
  );
  const isPlacement = photos.length === 1 && (request.isPlacement || isClockUnknown);
  const subject = photos.length === 1 ? fileName : formatCount(photos.length, 'photo');

  function movePhotos(visit: TeamAssessment | null): void {
    session.movePhotos(photos, visit, isPlacement);
    onMoved();
    onClose();
  }

  function showNextPhoto(): void {
    const candidates = plan.unassignedItems.filter(
      item => item.photo.capture.cameraId === capture.cameraId && item.takenAtMs !== null,
    );
    const nextItem =
      candidates[candidates.findIndex(item => item.photo === firstPhoto) + 1] ?? candidates[0];
    if (nextItem) setPhotoIds(new Set([nextItem.photo.id]));
  }

  return (
    <PropertyPickerDialog
      title={isPlacement ? `Where was ${subject} taken?` : `Move ${subject}`}
      incidentId={incident.id}
      suggestions={match?.targets.flatMap(target => state.visitsById.get(target.id) ?? [])}
      onSelect={movePhotos}
      onClose={onClose}
    >
      <CardImage photo={firstPhoto} size="jpeg" className={classes.preview} alt={fileName} />
      <Group justify="center">
        {request.isPlacement ? (
          <Button variant="default" onClick={showNextPhoto}>
            Show another photo
          </Button>
        ) : (
          <Button variant="default" onClick={() => movePhotos(null)}>
            Don’t attach
          </Button>
        )}
      </Group>
    </PropertyPickerDialog>
  );
}
