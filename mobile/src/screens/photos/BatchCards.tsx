import {
  formatAddress,
  formatCount,
  formatTime,
  getPhotoNotices,
  joinDetails,
  LIMITS,
  NO_TIME_LABEL,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DesignationBadge, useDesignationColor } from '../../components/assessments';
import { DestinationBadge } from '../../components/photos/DestinationList';
import { formatCaptureTime } from '../../components/photos/photoText';
import { PhotoFrame } from '../../components/photos/PhotoThumbnail';
import {
  AppText,
  Card,
  CheckboxRow,
  Icon,
  ListRow,
  Notice,
  Row,
  Touchable,
} from '../../components/ui';
import { useServices } from '../../hooks/useRuntime';
import { SIZES } from '../../theme';
import type { BatchPhoto, PhotoSource } from '../../types/photos';
import type { BatchGroup } from './groupBatchPhotos';

interface PhotoGridProps {
  photos: BatchPhoto[];
  onPhotoPress: (photo: BatchPhoto) => void;
}

interface BatchGroupCardProps extends Pick<PhotoGridProps, 'onPhotoPress'> {
  group: BatchGroup;
  incidentStartDate: string;
  onSelect: (isSelected: boolean) => void;
}

function getCaptureTime({ takenAtMs }: PhotoSource): string | null {
  return takenAtMs === null ? null : new Date(takenAtMs).toISOString();
}

export function describeSource(source: PhotoSource): string {
  const parts = [
    source.fileName,
    formatCaptureTime(getCaptureTime(source)),
    !source.position && 'No position',
  ];
  return joinDetails(parts);
}

/** Fills a `PhotoFrame` with a picked file. */
export function SourceImage({ source }: { source: PhotoSource }): ReactNode {
  const { ImageView } = useServices();
  return (
    <>
      <Icon name="image-outline" size="lg" />
      <View style={StyleSheet.absoluteFill}>
        <ImageView source={{ uri: source.uri }} contentFit="cover" />
      </View>
    </>
  );
}

function PhotoGrid({ photos, onPhotoPress }: PhotoGridProps): ReactNode {
  return (
    <Row isWrapping>
      {photos.map(photo => {
        const timestamp = getCaptureTime(photo.source);
        return (
          <Touchable
            key={photo.source.uri}
            aria-label={describeSource(photo.source)}
            onPress={() => onPhotoPress(photo)}
          >
            <PhotoFrame style={styles.thumbnail}>
              <SourceImage source={photo.source} />
            </PhotoFrame>
            <AppText variant="small" color="mutedText" isCentered>
              {timestamp ? formatTime(timestamp) : NO_TIME_LABEL}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

function listWarnings({ destination, photos }: BatchGroup, incidentStartDate: string): string[] {
  const notices = photos.flatMap(({ source }) => {
    const takenAt = getCaptureTime(source);
    return getPhotoNotices(
      { lat: null, lng: null, ...source.position, takenAt },
      destination,
      incidentStartDate,
    );
  });
  const countNotices = (kind: string): number =>
    notices.filter(notice => notice.kind === kind).length;
  const [usedCount, limit] =
    destination.status === 'draft'
      ? [destination.photoCount, LIMITS.photosPerAssessment]
      : [destination.attachmentCount, LIMITS.attachmentsPerAssessment];
  const warnings = [
    [countNotices('far_from_pin'), 'taken far from this address.'],
    [countNotices('before_incident'), 'taken before the incident began.'],
    [usedCount + photos.length - limit, `over the limit of ${limit}.`],
  ] as const;
  return warnings
    .filter(([count]) => count > 0)
    .map(([count, text]) => `${formatCount(count, 'photo')} ${text}`);
}

export function BatchGroupCard({
  group,
  incidentStartDate,
  onSelect,
  onPhotoPress,
}: BatchGroupCardProps): ReactNode {
  const { destination, photos, isSelected } = group;
  const { designation, newDraftFields, status, isOwn, assessorName } = destination;
  const photoCount = formatCount(photos.length, 'photo');
  const warnings = listWarnings(group, incidentStartDate);
  const title =
    newDraftFields && !newDraftFields.street ? 'Unknown address' : formatAddress(destination);
  return (
    <Card role="group" aria-label={title} stripeColor={useDesignationColor(designation)}>
      <ListRow title={title} description={isOwn ? undefined : `Assessed by ${assessorName}`}>
        {designation && <DesignationBadge designation={designation} />}
        <DestinationBadge destination={destination} />
      </ListRow>
      <PhotoGrid photos={photos} onPhotoPress={onPhotoPress} />
      {warnings.length > 0 && <Notice tone="warning" icon="warning" message={warnings.join(' ')} />}
      <CheckboxRow
        label={newDraftFields ? `Start a draft with ${photoCount}` : `Add ${photoCount}`}
        description={status === 'approved' ? 'Marked as added after approval.' : undefined}
        isChecked={isSelected}
        onPress={() => onSelect(!isSelected)}
      />
    </Card>
  );
}

export function UnassignedCard(props: PhotoGridProps): ReactNode {
  return (
    <Card role="group" aria-label="Unassigned photos" stripeColor={useDesignationColor(null)}>
      <ListRow
        title={`${formatCount(props.photos.length, 'photo')} unassigned`}
        description="No address is a clear match. Tap a photo to choose one."
      />
      <PhotoGrid {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: SIZES.thumbnail, height: SIZES.thumbnail },
});
