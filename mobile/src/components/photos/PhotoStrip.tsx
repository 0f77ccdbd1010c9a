import { AUTHOR_ROLES, countPhotos, formatPhotoDelivery, isAttachment } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useSession } from '../../store/hooks';
import { SIZES, SPACING } from '../../theme';
import { Caption, Card, ErrorState, Icon, Row, SectionTitle, SkeletonCards } from '../ui';
import { AddPhotoButtons } from './AddPhotoButtons';
import { FailedUploadNotice } from './FailedUploadNotice';
import { UploadOutageNotice, WifiOnlyNotice } from './PhotoMessages';
import { PhotoTile } from './PhotoTile';
import { WaitingAttachmentsNotice } from './WaitingAttachmentsNotice';

/** A record's photos and attachments. Of a teammate's summary, it has only the user's attachments. */
export function PhotoStrip({ assessmentId }: { assessmentId: string }): ReactNode {
  const navigation = useNavigation();
  const { role } = useSession().user;
  const isLargeText = useIsLargeText();
  const { assessment, photos, isLoading, isError, refetch } = useAssessmentPhotos(assessmentId);
  if (isError) return <ErrorState title="The photos could not be loaded" onRetry={refetch} />;
  if (isLoading) return <SkeletonCards cardCount={1} />;

  const counts = countPhotos(photos);
  const summary = (
    <Row>
      <Icon name={photos.length === 0 ? 'images-outline' : 'cloud-upload-outline'} size="sm" />
      <Caption>{formatPhotoDelivery(counts)}</Caption>
    </Row>
  );
  const syncState = assessment && 'syncState' in assessment ? assessment.syncState : null;
  const isSummary = syncState === null;
  const canAttach = AUTHOR_ROLES.includes(role) && assessment && assessment.status !== 'draft';
  const isDelivering = photos.some(
    photo => !photo.remoteKey && !photo.refusal && (syncState !== 'local' || isAttachment(photo)),
  );
  return (
    <>
      {photos.length === 0 && !isSummary && <Card>{summary}</Card>}
      {photos.length > 0 && isSummary && <SectionTitle>Photos you added</SectionTitle>}
      {photos.length > 0 && (
        <ScrollView
          horizontal
          role="group"
          aria-label="Photos"
          showsHorizontalScrollIndicator={false}
          style={styles.gallery}
          contentContainerStyle={styles.tiles}
        >
          {photos.map(photo => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              onPress={() =>
                navigation.navigate('PhotoViewer', { assessmentId, photoId: photo.id })
              }
              style={isLargeText ? styles.wideTile : styles.tile}
            />
          ))}
        </ScrollView>
      )}
      {isDelivering && (
        <>
          {summary}
          <WifiOnlyNotice photos={photos} />
          <UploadOutageNotice photos={photos} />
          <FailedUploadNotice photos={photos} />
        </>
      )}
      <WaitingAttachmentsNotice photos={photos} />
      {canAttach && <AddPhotoButtons assessmentId={assessmentId} />}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { width: SIZES.photoTileWidth },
  wideTile: { width: SIZES.widePhotoTileWidth },
});
