import { formatAddress, formatCount, formatPhotoDelivery, formatTime } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { usePhotoBacklogQuery, useRetryPhotoUploadsMutation } from '../../store/photoEndpoints';
import type { LocalPhoto, PhotoBacklogGroup } from '../../types/photos';
import {
  AppText,
  Badge,
  Button,
  Card,
  Column,
  ErrorState,
  ListRow,
  Row,
  SectionTitle,
} from '../ui';
import { DetachedPhotosNotice } from './DetachedPhotosNotice';
import { FailedUploadNotice } from './FailedUploadNotice';
import { WifiOnlyNotice } from './PhotoMessages';
import { UPLOAD_FAILURE_MESSAGES } from './photoText';
import { PhotoThumbnail } from './PhotoThumbnail';

const PAGE_SIZE = 10;

function requiresUserAction({ photos }: PhotoBacklogGroup): boolean {
  return photos.some(photo => photo.isDetached || photo.uploadState === 'failed');
}

/** Appears while one of a record's `photos` waits for its next automatic attempt. */
function BackoffRow({ photos }: { photos: LocalPhoto[] }): ReactNode {
  const [retryUploads] = useRetryPhotoUploadsMutation();
  const photo = photos.find(
    ({ uploadState, attempts }) => uploadState === 'queued' && attempts > 0,
  );
  if (!photo?.failureReason || photo.retryAtMs === null) return null;
  const retryTime = formatTime(new Date(photo.retryAtMs).toISOString());
  return (
    <Row>
      <Column isFlexible>
        <AppText variant="caption" color="mutedText">
          {UPLOAD_FAILURE_MESSAGES[photo.failureReason]} Next try at {retryTime}.
        </AppText>
      </Column>
      <Button
        label="Retry now"
        variant="secondary"
        isCompact
        onPress={() => void retryUploads(photo.assessmentId)}
      />
    </Row>
  );
}

function BacklogCard({ group }: { group: PhotoBacklogGroup }): ReactNode {
  const listedPhotos = group.photos.filter(photo => !photo.isDetached);
  const detachedIds = group.photos.filter(photo => photo.isDetached).map(photo => photo.id);
  const uploadingPhoto = listedPhotos.find(photo => photo.uploadState === 'uploading');
  const queuedCount = listedPhotos.filter(photo => photo.uploadState === 'queued').length;
  return (
    <Card>
      <Row gap="md">
        <PhotoThumbnail photo={uploadingPhoto ?? group.photos[0] ?? null} />
        <Column isFlexible>
          <ListRow
            title={formatAddress(group)}
            description={listedPhotos.length > 0 ? formatPhotoDelivery(group.counts) : undefined}
          >
            {uploadingPhoto && (
              <Badge label="Uploading" icon="cloud-upload-outline" tone="accent" />
            )}
            {queuedCount > 0 && <Badge label={`${queuedCount} waiting`} icon="time-outline" />}
          </ListRow>
        </Column>
      </Row>
      <BackoffRow photos={listedPhotos} />
      <FailedUploadNotice photos={listedPhotos} />
      {detachedIds.length > 0 && (
        <DetachedPhotosNotice assessmentId={group.assessmentId} photoIds={detachedIds} />
      )}
    </Card>
  );
}

/** The photos that only this phone has, by record. Those that need the user come first. */
export function PhotoUploadList(): ReactNode {
  const { data: groups = [], isError, refetch } = usePhotoBacklogQuery();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (isError)
    return <ErrorState title="The waiting photos could not be loaded" onRetry={refetch} />;
  if (groups.length === 0) return null;

  const photos = groups.flatMap(group => group.photos);
  const sortedGroups = [
    ...groups.filter(requiresUserAction),
    ...groups.filter(group => !requiresUserAction(group)),
  ];
  return (
    <Column gap="md">
      <SectionTitle>{formatCount(photos.length, 'photo')} to send</SectionTitle>
      <WifiOnlyNotice photos={photos} />
      {sortedGroups.slice(0, visibleCount).map(group => (
        <BacklogCard key={group.assessmentId} group={group} />
      ))}
      {groups.length > visibleCount && (
        <Button
          label="Show more"
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
