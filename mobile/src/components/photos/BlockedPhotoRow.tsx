import { useState, type ReactNode } from 'react';
import { useGetAssessmentQuery } from '../../store/assessmentEndpoints';
import type { LocalPhoto } from '../../types/photos';
import { BottomSheet, Button, Caption, Column, Row, Touchable } from '../ui';
import { MovePhotoSheet } from './MovePhotoSheet';
import { PhotoImage } from './PhotoImage';
import { formatCaptureTime } from './photoText';
import { PhotoFrame, PhotoThumbnail } from './PhotoThumbnail';
import { RemovePhotosDialog } from './RemovePhotosDialog';

interface BlockedPhotoSheetProps {
  photo: LocalPhoto;
  onClose: () => void;
}

function BlockedPhotoSheet({ photo, onClose }: BlockedPhotoSheetProps): ReactNode {
  const { data: assessment } = useGetAssessmentQuery(photo.assessmentId);
  const [step, setStep] = useState<'view' | 'move' | 'remove'>('view');
  const showPhoto = (): void => setStep('view');
  const incidentId = assessment?.incidentId ?? photo.incidentId;
  if (step === 'move' && incidentId)
    return <MovePhotoSheet photo={photo} incidentId={incidentId} onCancel={showPhoto} />;
  if (step === 'remove') return <RemovePhotosDialog photos={[photo]} onCancel={showPhoto} />;

  // A portrait photo gets a square frame, so that the buttons stay in view.
  const aspectRatio = Math.max(1, photo.widthPx / photo.heightPx);
  return (
    <BottomSheet
      isOpen
      title={photo.caption ?? (photo.refusal ? 'Waiting photo' : 'Unsent photo')}
      onClose={onClose}
    >
      <Column gap="xs">
        <PhotoFrame style={{ height: 'auto', aspectRatio }}>
          <PhotoImage photo={photo} contentFit="contain" accessibilityLabel="The unsent photo" />
        </PhotoFrame>
        <Caption>
          {formatCaptureTime(photo.takenAt)}
          {photo.remoteKey === null && photo.relativePath !== null && ' · Only on this phone'}
        </Caption>
      </Column>
      <Button
        label="Move to another address"
        icon="swap-horizontal"
        onPress={() => setStep('move')}
      />
      <Button
        label="Remove"
        icon="trash-outline"
        variant="dangerSecondary"
        isCompact
        onPress={() => setStep('remove')}
      />
    </BottomSheet>
  );
}

/** Thumbnails of failed, detached or waiting `photos`. A tap shows one, to move or remove it. */
export function BlockedPhotoRow({ photos }: { photos: readonly LocalPhoto[] }): ReactNode {
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const openPhoto = photos.find(photo => photo.id === openPhotoId);
  if (photos.length === 0) return null;
  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={`View unsent photo ${index + 1}`}
          onPress={() => setOpenPhotoId(photo.id)}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
      {openPhoto && <BlockedPhotoSheet photo={openPhoto} onClose={() => setOpenPhotoId(null)} />}
    </Row>
  );
}
