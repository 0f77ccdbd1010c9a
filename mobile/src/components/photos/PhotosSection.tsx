import { isAttachment, LIMITS } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import type { PrepareDraft } from '../../hooks/useOpenCamera';
import { useIsLargeText } from '../../hooks/useTextScale';
import { SPACING } from '../../theme';
import { Caption, Column, ErrorState, Notice } from '../ui';
import { AddPhotoButtons } from './AddPhotoButtons';
import { PhotoEditor } from './PhotoEditor';
import { PhotoTile } from './PhotoTile';

interface PhotosSectionProps {
  assessmentId: string;
  prepareDraft: PrepareDraft;
}

export function PhotosSection({ assessmentId, prepareDraft }: PhotosSectionProps): ReactNode {
  const { assessment, photos: allPhotos, isError, refetch } = useAssessmentPhotos(assessmentId);
  const photos = allPhotos.filter(photo => !isAttachment(photo));
  const isLargeText = useIsLargeText();
  const [editedPhotoId, setEditedPhotoId] = useState<string | null>(null);
  const editedPhoto = photos.find(photo => photo.id === editedPhotoId);

  if (isError) return <ErrorState title="The photos could not be loaded" onRetry={refetch} />;
  return (
    <Column gap="md">
      <AddPhotoButtons
        assessmentId={assessmentId}
        prepareDraft={prepareDraft}
        isDismissed={editedPhoto !== undefined}
      />
      {photos.length > 0 && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.id} style={[styles.cell, isLargeText && styles.fullCell]}>
              <PhotoTile
                photo={photo}
                isEditable
                isCover={index === 0}
                onPress={() => setEditedPhotoId(photo.id)}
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
      <Caption>
        {photos.length === 0
          ? `Start with the front of the structure. Add up to ${LIMITS.photosPerAssessment} photos.`
          : `${photos.length} of ${LIMITS.photosPerAssessment} photos. Tap one to caption, move or remove it.`}
      </Caption>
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
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '50%', padding: SPACING.xs },
  fullCell: { width: '100%' },
});
