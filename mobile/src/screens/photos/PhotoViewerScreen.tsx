import { describeAddition, formatAddress, isAttachment, OVERSIGHT_ROLES } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { CaptionSheet } from '../../components/photos/CaptionField';
import { MovePhotoSheet } from '../../components/photos/MovePhotoSheet';
import { PhotoActionRow, type PhotoAction } from '../../components/photos/PhotoActionRow';
import { describeCapture } from '../../components/photos/photoText';
import { RemovePhotosDialog } from '../../components/photos/RemovePhotosDialog';
import { QueryFallback } from '../../components/QueryFallback';
import {
  AppText,
  Button,
  Caption,
  Column,
  EmptyState,
  ErrorState,
  IconButton,
  Notice,
  Toolbar,
} from '../../components/ui';
import { IDENTITY_TRANSFORM } from '../../geometry/transforms';
import { useAssessmentPhotos } from '../../hooks/useAssessmentPhotos';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useWholeAssessment } from '../../hooks/useWholeAssessment';
import { useSession } from '../../store/hooks';
import { SPACING } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import type { LocalPhoto } from '../../types/photos';
import { DarkScreen } from './DarkScreen';
import { PhotoPager, ZOOMED_SCALE } from './PhotoPager';

interface AttachmentActionsProps {
  photo: LocalPhoto;
  incidentId: string;
  /** The photo has left its record. */
  onDone: () => void;
}

/** Move and Remove, for an attachment's author, a reviewer or an admin. Its author can caption it. */
function AttachmentActions({ photo, incidentId, onDone }: AttachmentActionsProps): ReactNode {
  const { user } = useSession();
  const [action, setAction] = useState<PhotoAction | 'caption' | null>(null);
  if (photo.addedById !== user.id && !OVERSIGHT_ROLES.includes(user.role)) return null;
  const cancelAction = (): void => setAction(null);
  return (
    <>
      {!photo.isRemote && (
        <Button
          label={photo.caption ? 'Edit caption' : 'Add a caption'}
          icon="create-outline"
          variant="secondary"
          isCompact
          onPress={() => setAction('caption')}
        />
      )}
      <PhotoActionRow canMove onPress={setAction} />
      {action === 'caption' && <CaptionSheet photo={photo} onClose={cancelAction} />}
      {action === 'move' && (
        <MovePhotoSheet
          photo={photo}
          incidentId={incidentId}
          onMoved={onDone}
          onCancel={cancelAction}
        />
      )}
      {action === 'remove' && (
        <RemovePhotosDialog photos={[photo]} onRemoved={onDone} onCancel={cancelAction} />
      )}
    </>
  );
}

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const { assessmentId, photoId } = route.params;
  const { assessment, photos, isLoading, isError, refetch } = useAssessmentPhotos(assessmentId);
  // A comparison of visits opens photos of records that the phone may hold only as summaries.
  const download = useWholeAssessment(assessmentId);
  const [size, handleLayout] = useLayoutSize();
  const [zoom, setZoom] = useState(IDENTITY_TRANSFORM);
  const index = photos.findIndex(({ id }) => id === photoId);
  const photo = photos[index];
  const isZoomed = zoom.scale > 1;
  const frameProps = {
    title: assessment ? formatAddress(assessment) : 'Photos',
    onClose: () => navigation.goBack(),
  };

  function showPhoto(nextIndex: number): void {
    setZoom(IDENTITY_TRANSFORM);
    navigation.setParams({ photoId: photos[nextIndex]!.id });
  }

  if (!photo) {
    return (
      <DarkScreen {...frameProps} subtitle="">
        {isError && <ErrorState onRetry={refetch} />}
        {!isError && !isLoading && (
          <QueryFallback query={download}>
            <EmptyState icon="image-outline" title="This photo has been removed" />
          </QueryFallback>
        )}
      </DarkScreen>
    );
  }
  return (
    <DarkScreen
      {...frameProps}
      subtitle={`${photo.label} of ${photos.length}`}
      trailing={
        <IconButton
          icon={isZoomed ? 'contract' : 'expand'}
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          color="white"
          onPress={() => setZoom({ ...IDENTITY_TRANSFORM, scale: isZoomed ? 1 : ZOOMED_SCALE })}
        />
      }
    >
      <View onLayout={handleLayout} style={styles.pager}>
        {size && (
          <PhotoPager
            photos={photos}
            index={index}
            size={size}
            zoom={zoom}
            onIndexChange={showPhoto}
            onZoomChange={setZoom}
          />
        )}
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={styles.detailContent}
      >
        {photo.notices.length > 0 && (
          <Notice
            tone="warning"
            icon="warning"
            message={photo.notices.map(notice => notice.message).join(' ')}
          />
        )}
        <Toolbar>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            isRepeatable
            variant="outlined"
            color="white"
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Column isFlexible>
            {photo.caption && (
              <AppText variant="largeStrong" color="white" isCentered>
                {photo.caption}
              </AppText>
            )}
            <Caption isCentered>{describeCapture(photo).join('\n')}</Caption>
            {isAttachment(photo) && (
              <AppText variant="caption" color="white" isCentered>
                {describeAddition(photo)}
              </AppText>
            )}
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            isRepeatable
            variant="outlined"
            color="white"
            isDisabled={index === photos.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </Toolbar>
        {isAttachment(photo) && assessment && (
          <AttachmentActions
            photo={photo}
            incidentId={assessment.incidentId}
            onDone={frameProps.onClose}
          />
        )}
      </ScrollView>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  details: { flexGrow: 0, maxHeight: '40%' },
  detailContent: { gap: SPACING.md, padding: SPACING.lg },
});
