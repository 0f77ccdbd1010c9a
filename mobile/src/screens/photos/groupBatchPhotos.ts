import { groupItems } from '@aftermark/domain';
import type { BatchPhoto, PhotoDestination } from '../../types/photos';

/** What the user changed. It outranks the proposals, which are recomputed when the batch grows. */
export interface BatchChoices {
  /** `null` leaves the photo out. */
  destinationsByUri: Record<string, PhotoDestination | null>;
  selectionById: Record<string, boolean>;
}

export interface BatchGroup {
  destination: PhotoDestination;
  photos: BatchPhoto[];
  /** Confirming the batch attaches this group. */
  isSelected: boolean;
}

export interface BatchGroups {
  groups: BatchGroup[];
  unassignedPhotos: BatchPhoto[];
}

/** A new draft is selected only by the user; a record is selected by default. */
export function groupBatchPhotos(
  proposedPhotos: readonly BatchPhoto[],
  { destinationsByUri, selectionById }: BatchChoices,
): BatchGroups {
  const allPhotos = proposedPhotos.map(photo => {
    const destination = destinationsByUri[photo.source.uri];
    return destination === undefined ? photo : { ...photo, destination };
  });
  const photosById = groupItems(allPhotos, photo => photo.destination?.id);
  const groups = [...photosById.values()].flatMap(photos => {
    const { destination } = photos[0]!;
    if (!destination) return [];
    const isSelected = selectionById[destination.id] ?? !destination.newDraftFields;
    return { destination, photos, isSelected };
  });
  return { groups, unassignedPhotos: photosById.get(undefined) ?? [] };
}

/** A group that the assignment creates is selected, and one of `groups` keeps its selection. */
export function assignBatchPhoto(
  { destinationsByUri, selectionById }: BatchChoices,
  groups: readonly BatchGroup[],
  uri: string,
  destination: PhotoDestination | null,
): BatchChoices {
  const isNewGroup = destination && !groups.some(group => group.destination.id === destination.id);
  return {
    destinationsByUri: { ...destinationsByUri, [uri]: destination },
    selectionById: isNewGroup ? { ...selectionById, [destination.id]: true } : selectionById,
  };
}
