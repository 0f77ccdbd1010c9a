import { formatCount, type Incident } from '@aftermark/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { PhotoErrors } from '../../components/photos/PhotoMessages';
import {
  AppText,
  Button,
  CardList,
  EmptyState,
  Notice,
  Screen,
  AppBar,
  SkeletonCards,
  useToast,
} from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { AssignPhotoSheet } from './AssignPhotoSheet';
import { BatchGroupCard, UnassignedCard } from './BatchCards';
import { CameraClock } from './CameraClock';
import { usePhotoBatch, type BatchOutcome } from './usePhotoBatch';

const TITLE = 'Match photos';

function describeSuccess(outcome: BatchOutcome): string | null {
  if (outcome.photoCount === 0) return null;
  return `${formatCount(outcome.photoCount, 'photo')} attached to ${formatCount(outcome.assessmentCount, 'assessment')}`;
}

function BatchReview({ incident }: { incident: Incident }): ReactNode {
  const batch = usePhotoBatch(incident.id);
  const showToast = useToast();
  usePreventRemove(batch.isAttaching, () => showToast('Still attaching. The result appears here.'));
  const { groups, unassignedPhotos, outcome } = batch;
  const [openPhoto, setOpenPhoto] = useState<BatchPhoto | null>(null);
  const isEmpty = groups.length === 0 && unassignedPhotos.length === 0;
  const selectedCount = groups
    .filter(group => group.isSelected)
    .flatMap(group => group.photos).length;
  const successMessage = describeSuccess(outcome);
  const errors = <PhotoErrors error={outcome.error} rejections={outcome.rejections} />;

  function handlePhotoPress(photo: BatchPhoto): void {
    if (!batch.isAttaching && !batch.isMatching) setOpenPhoto(photo);
  }

  function assignPhoto(photo: BatchPhoto, destination: PhotoDestination | null): void {
    batch.assignPhoto(photo, destination);
    setOpenPhoto(null);
  }

  const pickButton = {
    isLoading: batch.isMatching,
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
            message="They are saved on this phone and upload by themselves. A draft’s photos go when you submit it."
          />
        ) : (
          <EmptyState
            icon="images-outline"
            title="Put each photo on its property"
            message="Choose the day’s photos from your library. Aftermark proposes a property for each, yours or a teammate’s, from where and when it was taken. Nothing is attached until you confirm."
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
      isDisabled={batch.isMatching}
      onPress={() => void batch.attachSelectedGroups()}
    />
  );
  return (
    <Screen
      header={<AppBar title={TITLE} subtitle={incident.name} trailing={addButton} />}
      footer={attachButton}
      layout="list"
    >
      <DiscardGuard
        hasUnsavedChanges={!batch.isAttaching}
        message="These photos are not attached yet. They stay in your library, and their matches are lost."
      />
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
            {batch.cameras.map(camera => (
              <CameraClock
                key={camera.cameraId}
                camera={camera}
                unassignedPhotos={unassignedPhotos}
                onPhotoPress={handlePhotoPress}
              />
            ))}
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
          incidentId={incident.id}
          batchDrafts={groups
            .map(group => group.destination)
            .filter(({ newDraftFields }) => newDraftFields)}
          onAssign={destination => assignPhoto(openPhoto, destination)}
          onClose={() => setOpenPhoto(null)}
        />
      )}
    </Screen>
  );
}

/** Opened from Home, which has an active incident. */
export function MatchPhotosScreen(): ReactNode {
  const { incident } = useActiveIncident();
  if (incident) return <BatchReview incident={incident} />;
  return (
    <Screen header={<AppBar title={TITLE} />}>
      <SkeletonCards cardCount={3} />
    </Screen>
  );
}
