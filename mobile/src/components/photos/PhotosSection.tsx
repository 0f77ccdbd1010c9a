import { LIMITS } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import { useCameraPermission } from '../../hooks/useCameraPermission';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenCamera } from '../../hooks/useOpenCamera';
import { useServices } from '../../hooks/useRuntime';
import { getErrorMessage } from '../../store/appError';
import { useAddPickedPhotosMutation } from '../../store/photoEndpoints';
import { SPACING } from '../../theme';
import { AppText, Button, Column, ErrorState, Notice, Row, useToast } from '../ui';
import { PhotoEditor } from './PhotoEditor';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE, PhotoErrors } from './PhotoMessages';
import { PhotoTile } from './PhotoTile';

interface PhotosSectionProps {
  assessmentId: string;
  /** Saves the form, so that the record exists before a photo does. */
  ensureDraft: () => Promise<void>;
}

export function PhotosSection({ assessmentId, ensureDraft }: PhotosSectionProps): ReactNode {
  const { sharing } = useServices();
  const { assessment, photos, isError, refetch } = useAssessmentPhotos(assessmentId);
  const isCameraDenied = useCameraPermission({ canPrompt: false }) === 'denied';
  const openCamera = useOpenCamera(assessmentId, ensureDraft);
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const [addPickedPhotos, picking] = useAddPickedPhotosMutation();
  const [editedPhotoId, setEditedPhotoId] = useState<string | null>(null);
  const editedPhoto = photos.find(photo => photo.id === editedPhotoId);

  function openPicker(): void {
    ensureDraft().then(
      () => addPickedPhotos(assessmentId),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  function openEditor(photoId: string): void {
    if (!picking.isLoading) picking.reset();
    setEditedPhotoId(photoId);
  }

  if (isError) return <ErrorState title="The photos could not be loaded" onRetry={refetch} />;
  return (
    <Column gap="md">
      {isCameraDenied && (
        <Notice
          tone="warning"
          title={CAMERA_DENIED_TITLE}
          message={CAMERA_DENIED_MESSAGE}
          action={{ label: 'Open Settings', onPress: () => void sharing.openAppSettings() }}
        />
      )}
      <Row isWrapping>
        {!isCameraDenied && (
          <Button
            label="Take photos"
            icon="camera"
            variant="secondary"
            isCompact
            onPress={openCamera}
            style={styles.action}
          />
        )}
        <Button
          label="Choose photos"
          icon="images"
          variant="secondary"
          isCompact
          isLoading={picking.isLoading}
          onPress={openPicker}
          style={styles.action}
        />
      </Row>
      <PhotoErrors error={picking.error} rejections={picking.data} />
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.cell, isLargeText && styles.fullCell]}>
              <PhotoTile
                photo={photo}
                isEditable
                isCover={index === 0}
                onPress={() => openEditor(photo.id)}
              />
            </View>
          ))}
        </View>
      )}
      {photos.map(
        ({ id, label, notices }) =>
          notices.length > 0 && (
            <Notice
              key={id}
              tone="warning"
              title={`Check ${label}`}
              message={notices.map(notice => notice.message).join(' ')}
            />
          ),
      )}
      <AppText variant="caption" color="mutedText">
        {photos.length === 0
          ? `Start with the front of the structure. Add up to ${LIMITS.photosPerAssessment} photos.`
          : `${photos.length} of ${LIMITS.photosPerAssessment} photos. Tap one to caption, move or remove it.`}
      </AppText>
      {editedPhoto && assessment && (
        <PhotoEditor
          photo={editedPhoto}
          incidentId={assessment.incidentId}
          isCover={editedPhoto === photos[0]}
          onClose={() => setEditedPhotoId(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  fullCell: { width: '100%' },
});
