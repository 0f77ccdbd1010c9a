import { formatCount, type Incident } from '@aftermark/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { PhotoErrors } from '../../components/photos/PhotoMessages';
import {
  AppText,
  Button,
  CardList,
  EmptyState,
  ErrorState,
  Notice,
  Screen,
  AppBar,
  SkeletonCards,
} from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { usePhotoDestinationsQuery } from '../../store/photoEndpoints';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { AssignPhotoSheet } from './AssignPhotoSheet';
import { BatchGroupCard, UnassignedCard } from './BatchCards';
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

  const pickButton = {
    isLoading: batch.isPicking,
    isDisabled: batch.isAttaching,
    onPress: () => void batch.pickPhotos(),
  };

  if (isEmpty) {
    return (
      <Screen
        header={<AppBar title={TITLE} subtitle={incident.name} />}
        footer={<Button {...pickButton} label="Choose photos" icon="images" />}
      >
        {errors}
        {successMessage ? (
          <EmptyState
            icon="checkmark"
            tone="success"
            title={successMessage}
            message="They are saved on this phone and upload with their assessments."
          />
        ) : (
          <EmptyState
            icon="images-outline"
            title="Put each photo on its property"
            message="Choose the day’s photos from your library. Aftermark proposes an assessment for each from where and when it was taken. Nothing is attached until you confirm."
          />
        )}
      </Screen>
    );
  }

  const addButton = <Button {...pickButton} label="Add more" variant="text" isCompact />;
  const attachButton = selectedCount > 0 && (
    <Button
      label={`Attach ${formatCount(selectedCount, 'photo')}`}
      icon="checkmark-circle"
      isLoading={batch.isAttaching}
      onPress={() => void batch.attachSelectedGroups()}
    />
  );
  return (
    <Screen
      header={<AppBar title={TITLE} subtitle={incident.name} trailing={addButton} />}
      footer={attachButton}
      layout="list"
    >
      <CardList
        // The key returns the list to its top, where the outcome appears.
        key={String(batch.isAttaching)}
        data={groups}
        keyExtractor={group => group.destination.id}
        header={
          <>
            {successMessage && (
              <Notice tone="success" icon="checkmark-circle" message={`${successMessage}.`} />
            )}
            {errors}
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
      {openPhoto && (
        <AssignPhotoSheet
          photo={openPhoto}
          destinations={batch.destinations}
          onAssign={destinationId => assignPhoto(openPhoto, destinationId)}
          onClose={() => setOpenPhoto(null)}
        />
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
    <Screen header={<AppBar title={TITLE} subtitle={incident?.name} />}>
      {isError ? <ErrorState onRetry={refetch} /> : <SkeletonCards cardCount={3} />}
    </Screen>
  );
}
