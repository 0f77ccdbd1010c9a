import { countPhotos, formatPhotoDelivery } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { SIZES, SPACING } from '../../theme';
import { AppText, Card, ErrorState, Icon, Row, SkeletonCards } from '../ui';
import { FailedUploadNotice } from './FailedUploadNotice';
import { WifiOnlyNotice } from './PhotoMessages';
import { PhotoTile } from './PhotoTile';

export function PhotoStrip({ assessmentId }: { assessmentId: string }): ReactNode {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { assessment, photos, isLoading, isError, refetch } = useAssessmentPhotos(assessmentId);
  if (isError) return <ErrorState title="The photos could not be loaded" onRetry={refetch} />;
  if (isLoading) return <SkeletonCards cardCount={1} />;

  const counts = countPhotos(photos);
  const summary = (
    <Row>
      <Icon name={photos.length === 0 ? 'images-outline' : 'cloud-upload-outline'} size="sm" />
      <AppText variant="caption" color="mutedText">
        {formatPhotoDelivery(counts)}
      </AppText>
    </Row>
  );
  if (photos.length === 0) return <Card>{summary}</Card>;

  const isDelivering =
    assessment?.syncState !== 'local' && counts.receivedPhotoCount < counts.photoCount;
  return (
    <>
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
            onPress={() => navigation.navigate('PhotoViewer', { assessmentId, photoId: photo.id })}
            style={isLargeText ? styles.wideTile : styles.tile}
          />
        ))}
      </ScrollView>
      {isDelivering && (
        <>
          {summary}
          <WifiOnlyNotice photos={photos} />
          <FailedUploadNotice photos={photos} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  gallery: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  tiles: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: { width: SIZES.photoTileWidth },
  wideTile: { width: SIZES.widePhotoTileWidth },
});
