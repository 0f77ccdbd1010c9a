import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { AnnotatedPhoto } from '../../hooks/useAssessmentPhotos';
import { useSetCoverPhotoMutation, useSetPhotoCaptionMutation } from '../../store/photoEndpoints';
import { SPACING } from '../../theme';
import { BottomSheet, Button, Caption, Chip, Column, IconButton, Notice, Row } from '../ui';
import { CaptionField } from './CaptionField';
import { MovePhotoSheet } from './MovePhotoSheet';
import { PhotoActionRow, type PhotoAction } from './PhotoActionRow';
import { PhotoImage } from './PhotoImage';
import { PhotoErrors } from './PhotoMessages';
import { describeCapture } from './photoText';
import { PhotoFrame } from './PhotoThumbnail';
import { RemovePhotosDialog } from './RemovePhotosDialog';

interface PhotoEditorProps {
  photo: AnnotatedPhoto;
  incidentId: string;
  isCover: boolean;
  onClose: () => void;
}

/** Every change is saved at once, so closing the sheet in any way loses nothing. */
export function PhotoEditor({ photo, incidentId, isCover, onClose }: PhotoEditorProps): ReactNode {
  const navigation = useNavigation();
  const [step, setStep] = useState<'edit' | PhotoAction>('edit');
  const [caption, setCaption] = useState(photo.caption ?? '');
  const [saveCaption, captionSave] = useSetPhotoCaptionMutation();
  const [setCoverPhoto, coverSave] = useSetCoverPhotoMutation();

  function changeCaption(text: string): void {
    setCaption(text);
    void saveCaption({ photoId: photo.id, caption: text });
  }

  function openViewer(): void {
    onClose();
    navigation.navigate('PhotoViewer', { assessmentId: photo.assessmentId, photoId: photo.id });
  }

  if (step === 'move')
    return (
      <MovePhotoSheet photo={photo} incidentId={incidentId} onCancel={() => setStep('edit')} />
    );
  if (step === 'remove')
    return <RemovePhotosDialog photos={[photo]} onCancel={() => setStep('edit')} />;

  return (
    <BottomSheet isOpen title={photo.label} onClose={onClose}>
      <Column gap="xs">
        <PhotoFrame>
          <PhotoImage photo={photo} contentFit="cover" />
          <Row style={styles.imageActions}>
            <Chip
              label={isCover ? 'Cover' : 'Make cover'}
              icon={isCover ? 'star' : 'star-outline'}
              isSelected={isCover}
              onPress={() => void setCoverPhoto(photo.id)}
            />
            <IconButton
              icon="expand"
              label="View full screen"
              variant="overlay"
              onPress={openViewer}
            />
          </Row>
        </PhotoFrame>
        <Caption>{describeCapture(photo).join(' · ')}</Caption>
      </Column>
      {photo.notices.map(({ kind, message }) => (
        <Notice key={kind} tone="warning" icon="warning" message={message} />
      ))}
      <CaptionField caption={caption} onChange={changeCaption} />
      <PhotoErrors error={captionSave.error ?? coverSave.error} />
      <PhotoActionRow canMove={photo.relativePath !== null} onPress={setStep} />
      <Button label="Done" onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  imageActions: {
    position: 'absolute',
    justifyContent: 'space-between',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
  },
});
