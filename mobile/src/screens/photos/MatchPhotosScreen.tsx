import { formatCount, type Incident } from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { DestinationList } from '../../components/photos/DestinationList';
import { PhotoErrors } from '../../components/photos/PhotoMessages';
import { PhotoFrame } from '../../components/photos/PhotoThumbnail';
import {
  AppText,
  BottomSheet,
  Button,
  CardList,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  ScreenHeader,
  Skeleton,
} from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { usePhotoDestinationsQuery } from '../../store/photoEndpoints';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { BatchGroupCard, describeSource, SourceImage, UnassignedCard } from './BatchCards';
import { usePhotoBatch, type BatchOutcome } from './usePhotoBatch';

const TITLE = 'Match photos';

function describeSuccess(outcome: BatchOutcome | null): string | null {
  if (!outcome?.photoCount) return null;
  return `${formatCount(outcome.photoCount, 'photo')} attached to ${formatCount(outcome.assessmentCount, 'assessment')}`;
}

function BatchReview({
  incident,
  records,
}: {
  incident: Incident;
  records: PhotoDestination[];
}): ReactNode {
  const batch = usePhotoBatch(incident.id, records);
  const { groups, unassignedPhotos, outcome } = batch;
  const [openPhoto, setOpenPhoto] = useState<BatchPhoto | null>(null);
  const isEmpty = groups.length === 0 && unassignedPhotos.length === 0;
  const selectedCount = groups
    .filter(group => group.isSelected)
    .flatMap(group => group.photos).length;
  const successMessage = describeSuccess(outcome);
  const errors = (
    <PhotoErrors error={batch.pickError ?? outcome?.error} rejections={outcome?.rejections} />
  );

  function handlePhotoPress(photo: BatchPhoto): void {
    if (!batch.isAttaching) setOpenPhoto(photo);
  }

  function assignPhoto(photo: BatchPhoto, destinationId: string | null): void {
    batch.assignPhoto(photo, destinationId);
    setOpenPhoto(null);
  }

  const footer = (
    <>
      {!isEmpty && errors}
      {!isEmpty && successMessage && (
        <Notice tone="success" icon="checkmark-circle" message={`${successMessage}.`} />
      )}
      {selectedCount > 0 && (
        <Button
          label={`Attach ${formatCount(selectedCount, 'photo')}`}
          icon="checkmark-circle"
          isLoading={batch.isAttaching}
          onPress={() => void batch.attachSelectedGroups()}
        />
      )}
      <Button
        label={isEmpty && !outcome ? 'Choose photos' : 'Choose more photos'}
        icon="images"
        variant={isEmpty ? 'primary' : 'text'}
        isLoading={batch.isPicking}
        isDisabled={batch.isAttaching}
        onPress={() => void batch.pickPhotos()}
      />
    </>
  );

  return (
    <Screen
      header={<ScreenHeader title={TITLE} subtitle={incident.name} />}
      footer={footer}
      layout={isEmpty ? 'scroll' : 'list'}
    >
      {isEmpty && errors}
      {isEmpty && successMessage && (
        <EmptyState
          icon="checkmark"
          tone="success"
          title={successMessage}
          message="They are saved on this phone and upload with their assessments."
        />
      )}
      {isEmpty && !successMessage && (
        <EmptyState
          icon="images-outline"
          tone="accent"
          title="Put each photo on its property"
          message="Choose the day’s photos from your library. Aftermark proposes an assessment for each from where and when it was taken. Nothing is attached until you confirm."
        />
      )}
      {!isEmpty && (
        <CardList
          data={groups}
          keyExtractor={group => group.destination.id}
          header={
            <>
              <AppText color="mutedText">
                Check the matches. Tap a photo to change its address or leave it out.
              </AppText>
              {unassignedPhotos.length > 0 && (
                <UnassignedCard photos={unassignedPhotos} onPhotoPress={handlePhotoPress} />
              )}
            </>
          }
          renderItem={({ item: group }) => (
            <BatchGroupCard
              group={group}
              incidentStartDate={incident.startDate}
              onSelect={isSelected => batch.selectGroup(group.destination.id, isSelected)}
              onPhotoPress={handlePhotoPress}
            />
          )}
        />
      )}
      {openPhoto && (
        <BottomSheet isOpen title="Which property?" onClose={() => setOpenPhoto(null)}>
          <PhotoFrame>
            <SourceImage source={openPhoto.source} />
          </PhotoFrame>
          <AppText variant="caption" color="mutedText">
            {describeSource(openPhoto.source)}
          </AppText>
          {openPhoto.destinationId && (
            <Button
              label="Leave this photo out"
              variant="secondary"
              isCompact
              onPress={() => assignPhoto(openPhoto, null)}
            />
          )}
          <DestinationList
            destinations={batch.destinations.filter(({ id }) => id !== openPhoto.destinationId)}
            photoPosition={openPhoto.source.position}
            suggestedIds={openPhoto.match.assessmentIds}
            onSelect={destination => assignPhoto(openPhoto, destination.id)}
          />
        </BottomSheet>
      )}
    </Screen>
  );
}

/** Opened from Home, which has an active incident. */
export function MatchPhotosScreen(): ReactNode {
  const { incident } = useActiveIncident();
  const { data: records, isError, refetch } = usePhotoDestinationsQuery(incident?.id ?? skipToken);
  if (incident && records) return <BatchReview incident={incident} records={records} />;
  return (
    <Screen header={<ScreenHeader title={TITLE} subtitle={incident?.name} />}>
      {isError ? <ErrorState onRetry={refetch} /> : <Skeleton cardCount={3} />}
    </Screen>
  );
}
