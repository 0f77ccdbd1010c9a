import type { BatchPhoto, PhotoDestination } from '../../types/photos';
import { getPhotoLockMessage } from '../../utils/getPhotoLockMessage';

export interface BatchGroup {
  destination: PhotoDestination;
  photos: BatchPhoto[];
  lockMessage: string | null;
  /** Confirming the batch attaches this group. */
  isSelected: boolean;
}

export interface BatchGroups {
  groups: BatchGroup[];
  unassignedPhotos: BatchPhoto[];
}

/** A new draft is selected only by the user; a record that can change is selected by default. */
export function groupBatchPhotos(
  photos: readonly BatchPhoto[],
  destinations: readonly PhotoDestination[],
  selectionById: Record<string, boolean>,
): BatchGroups {
  const destinationsById = new Map(destinations.map(destination => [destination.id, destination]));
  const groupsById = new Map<string, BatchGroup>();
  const unassignedPhotos: BatchPhoto[] = [];
  for (const photo of photos) {
    const destination = photo.destinationId && destinationsById.get(photo.destinationId);
    if (!destination) {
      unassignedPhotos.push(photo);
      continue;
    }
    const lockMessage = getPhotoLockMessage(destination);
    const isSelected =
      !lockMessage && (selectionById[destination.id] ?? !destination.newDraftFields);
    const group = groupsById.get(destination.id) ?? {
      destination,
      photos: [],
      lockMessage,
      isSelected,
    };
    group.photos.push(photo);
    groupsById.set(destination.id, group);
  }
  return { groups: [...groupsById.values()], unassignedPhotos };
}
