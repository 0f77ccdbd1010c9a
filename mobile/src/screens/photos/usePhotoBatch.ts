import { useEffect, useEffectEvent, useState } from 'react';
import {
  useAddBatchPhotosMutation,
  useDiscardPhotoSourcesMutation,
  useMatchPhotoBatchMutation,
} from '../../store/photoEndpoints';
import type {
  BatchPhoto,
  PhotoBatch,
  PhotoDestination,
  PhotoRejection,
  PhotoSource,
} from '../../types/photos';
import { groupBatchPhotos, type BatchGroups } from './groupBatchPhotos';

export interface BatchOutcome {
  photoCount: number;
  assessmentCount: number;
  rejections: PhotoRejection[];
  error?: unknown;
}

interface PhotoBatchState extends BatchGroups {
  /** The user's records and the proposed drafts. */
  destinations: PhotoDestination[];
  isPicking: boolean;
  isAttaching: boolean;
  pickError: unknown;
  outcome: BatchOutcome | null;
  pickPhotos: () => Promise<void>;
  assignPhoto: (photo: BatchPhoto, destinationId: string | null) => void;
  selectGroup: (destinationId: string, isSelected: boolean) => void;
  attachSelectedGroups: () => Promise<void>;
}

/** Holds the picked photos until they are attached, and deletes the rest when the screen closes. */
export function usePhotoBatch(
  incidentId: string,
  records: readonly PhotoDestination[],
): PhotoBatchState {
  const [matchPhotoBatch, picking] = useMatchPhotoBatchMutation();
  const [addBatchPhotos] = useAddBatchPhotosMutation();
  const [discardSources] = useDiscardPhotoSourcesMutation();
  const [photos, setPhotos] = useState<PhotoBatch['photos']>([]);
  const [newDrafts, setNewDrafts] = useState<PhotoBatch['newDrafts']>([]);
  const [selectionById, setSelectionById] = useState<Record<string, boolean>>({});
  const [isAttaching, setIsAttaching] = useState(false);
  const [outcome, setOutcome] = useState<BatchOutcome | null>(null);

  const destinations = [
    ...records,
    ...newDrafts.filter(draft => !records.some(({ id }) => id === draft.id)),
  ];
  const { groups, unassignedPhotos } = groupBatchPhotos(photos, destinations, selectionById);

  // An attachment in progress continues after the screen closes, so its files must stay.
  const discardRemainingPhotos = useEffectEvent(() => {
    const idleGroups = groups.filter(group => !(isAttaching && group.isSelected));
    const idlePhotos = [...unassignedPhotos, ...idleGroups.flatMap(group => group.photos)];
    void discardSources(idlePhotos.map(photo => photo.source));
  });
  useEffect(() => () => discardRemainingPhotos(), []);

  async function pickPhotos(): Promise<void> {
    const { data: batch } = await matchPhotoBatch(incidentId);
    if (!batch?.photos.length) return;
    setOutcome(null);
    setPhotos(current => [...current, ...batch.photos]);
    setNewDrafts(current => [...current, ...batch.newDrafts]);
  }

  function selectGroup(destinationId: string, isSelected: boolean): void {
    setSelectionById(current => ({ ...current, [destinationId]: isSelected }));
  }

  function assignPhoto(assignedPhoto: BatchPhoto, destinationId: string | null): void {
    setPhotos(current =>
      current.map(photo => (photo === assignedPhoto ? { ...photo, destinationId } : photo)),
    );
    if (destinationId) selectGroup(destinationId, true);
  }

  function removeSources(sources: PhotoSource[]): void {
    setPhotos(current => current.filter(photo => !sources.includes(photo.source)));
    void discardSources(sources);
  }

  async function attachSelectedGroups(): Promise<void> {
    setIsAttaching(true);
    const total: BatchOutcome = { photoCount: 0, assessmentCount: 0, rejections: [] };
    for (const group of groups.filter(({ isSelected }) => isSelected)) {
      const { id: assessmentId, newDraftFields } = group.destination;
      const sources = group.photos.map(photo => photo.source);
      const { data: rejections, error } = await addBatchPhotos({
        assessmentId,
        sources,
        newDraftFields,
      });
      total.error ??= error;
      if (!rejections) continue;
      total.rejections.push(...rejections);
      total.photoCount += sources.length - rejections.length;
      if (rejections.length < sources.length) total.assessmentCount++;
      const retainedSources = rejections
        .filter(({ reason }) => reason === 'limit_reached' || reason === 'storage_full')
        .map(rejection => rejection.source);
      removeSources(sources.filter(source => !retainedSources.includes(source)));
    }
    setOutcome(total);
    setIsAttaching(false);
  }

  return {
    groups,
    unassignedPhotos,
    destinations,
    isPicking: picking.isLoading,
    isAttaching,
    pickError: picking.error,
    outcome,
    pickPhotos,
    assignPhoto,
    selectGroup,
    attachSelectedGroups,
  };
}
