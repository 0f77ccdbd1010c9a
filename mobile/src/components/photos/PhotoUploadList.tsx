import { formatAddress, formatCount, formatPhotoDelivery, formatTime } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useGetPhotoBacklogQuery, useRetryPhotoUploadsMutation } from '../../store/photoEndpoints';
import { isOutage } from '../../sync/photoUploader';
import type { LocalPhoto, PhotoBacklogGroup } from '../../types/photos';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  ErrorState,
  ListRow,
  PagedList,
  Row,
  SectionTitle,
} from '../ui';
import { DetachedPhotosNotice } from './DetachedPhotosNotice';
import { FailedUploadNotice } from './FailedUploadNotice';
import { PhotoErrors, UploadOutageNotice, WifiOnlyNotice } from './PhotoMessages';
import { UPLOAD_FAILURE_MESSAGES } from './photoText';
import { PhotoThumbnail } from './PhotoThumbnail';
import { WaitingAttachmentsNotice } from './WaitingAttachmentsNotice';

const PAGE_SIZE = 10;

function hasFailedPhoto({ photos }: PhotoBacklogGroup): boolean {
  return photos.some(photo => photo.uploadState === 'failed' && !photo.isDetached);
}

function requiresUserAction(group: PhotoBacklogGroup): boolean {
  return hasFailedPhoto(group) || group.photos.some(photo => photo.isDetached || photo.refusal);
}

/** Appears while one of a record's `photos` waits for its next automatic attempt. */
function BackoffRow({ photos }: { photos: LocalPhoto[] }): ReactNode {
  const [retryUploads] = useRetryPhotoUploadsMutation();
  const photo = photos.find(
    ({ uploadState, attempts, failureReason }) =>
      uploadState === 'queued' && attempts > 0 && !isOutage(failureReason),
  );
  if (!photo?.failureReason || photo.retryAtMs === null) return null;
  const retryTime = formatTime(new Date(photo.retryAtMs).toISOString());
  return (
    <Row>
      <Column isFlexible>
        <Caption>
          {UPLOAD_FAILURE_MESSAGES[photo.failureReason]} Next try at {retryTime}.
        </Caption>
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
  const listedPhotos = group.photos.filter(photo => !photo.isDetached && !photo.refusal);
  const detachedPhotos = group.photos.filter(photo => photo.isDetached);
  const uploadingPhoto = listedPhotos.find(photo => photo.uploadState === 'uploading');
  const queuedCount = listedPhotos.filter(
    photo => photo.uploadState === 'queued' || photo.pendingChange,
  ).length;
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
      <WaitingAttachmentsNotice photos={group.photos} />
      {detachedPhotos.length > 0 && (
        <DetachedPhotosNotice assessmentId={group.assessmentId} photos={detachedPhotos} />
      )}
    </Card>
  );
}

function BacklogCards({ groups }: { groups: PhotoBacklogGroup[] }): ReactNode {
  return (
    <PagedList
      items={groups}
      pageSize={PAGE_SIZE}
      renderItem={group => <BacklogCard key={group.assessmentId} group={group} />}
    />
  );
}

/** Appears when several of `groups` have a failed photo. */
function RetryAllButton({ groups }: { groups: PhotoBacklogGroup[] }): ReactNode {
  const [retryUploads, { error, isLoading }] = useRetryPhotoUploadsMutation();
  if (groups.filter(hasFailedPhoto).length < 2) return null;
  return (
    <>
      <Button
        label="Retry all"
        icon="refresh"
        variant="secondary"
        isLoading={isLoading}
        onPress={() => void retryUploads(null)}
      />
      <PhotoErrors error={error} />
    </>
  );
}

/** The photos that reviewers cannot see yet, by record. Those that need the user come first. */
export function PhotoUploadList({
  omittedIncidentIds,
}: {
  omittedIncidentIds: readonly string[];
}): ReactNode {
  const { data = [], isError, refetch } = useGetPhotoBacklogQuery();
  if (isError)
    return <ErrorState title="The waiting photos could not be loaded" onRetry={refetch} />;

  const groups = data.filter(({ photos }) =>
    photos.some(({ incidentId }) => !incidentId || !omittedIncidentIds.includes(incidentId)),
  );
  const blockedGroups = groups.filter(requiresUserAction);
  const queuedGroups = groups.filter(group => !requiresUserAction(group));
  const photos = groups.flatMap(group => group.photos);
  const queuedCount = queuedGroups.flatMap(group => group.photos).length;
  return (
    <>
      <WifiOnlyNotice photos={photos} />
      <UploadOutageNotice photos={photos} />
      {blockedGroups.length > 0 && <SectionTitle>Needs your attention</SectionTitle>}
      <RetryAllButton groups={blockedGroups} />
      <BacklogCards groups={blockedGroups} />
      {queuedCount > 0 && <SectionTitle>{formatCount(queuedCount, 'photo')} to send</SectionTitle>}
      <BacklogCards groups={queuedGroups} />
    </>
  );
}
