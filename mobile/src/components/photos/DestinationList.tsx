import {
  buildSearchText,
  filterBySearch,
  formatCount,
  formatDistance,
  getPhotoDistanceM,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useListPhotoDestinationsQuery } from '../../store/photoEndpoints';
import type { PhotoDestination } from '../../types/photos';
import type { DestinationQuery } from '../../usecases/listPhotoDestinations';
import { AssessmentCard } from '../assessments/AssessmentCard';
import { StatusBadge } from '../assessments/StatusBadge';
import { AppText, Badge, Button, ErrorState, SearchField, SkeletonCards } from '../ui';

interface DestinationListProps extends Omit<DestinationQuery, 'search'> {
  /** The photo's present destination. */
  excludedId?: string;
  /** A draft can take only a photo whose file is on this phone. */
  excludesDrafts?: boolean;
  /** The drafts that other photos of the batch would start. They follow the search results. */
  batchDrafts?: readonly PhotoDestination[];
  onSelect: (destination: PhotoDestination) => void;
}

export function DestinationBadge({ destination }: { destination: PhotoDestination }): ReactNode {
  return destination.newDraftFields ? (
    <Badge label="New draft" tone="accent" />
  ) : (
    <StatusBadge status={destination.status} />
  );
}

/** The likely destinations of one photo, and a search through the incident's records. */
export function DestinationList({
  excludedId,
  excludesDrafts,
  batchDrafts = [],
  onSelect,
  ...query
}: DestinationListProps): ReactNode {
  const [search, setSearch] = useState('');
  const { data, isError, refetch } = useListPhotoDestinationsQuery({
    ...query,
    search: search.trim(),
  });
  const otherDrafts = filterBySearch(
    batchDrafts.filter(draft => !data?.some(({ id }) => id === draft.id)),
    search,
    draft => buildSearchText(draft),
  );
  const destinations = data
    ?.concat(otherDrafts)
    .filter(({ id, status }) => id !== excludedId && !(excludesDrafts && status === 'draft'));

  function renderDestination(destination: PhotoDestination): ReactNode {
    const { id, newDraftFields, isOwn, assessorName, photoCount } = destination;
    const onPress = (): void => onSelect(destination);
    if (newDraftFields && !newDraftFields.street && !batchDrafts.some(draft => draft.id === id)) {
      const label = 'Start a separate draft here';
      return (
        <Button key={id} label={label} icon="add-circle" variant="secondary" onPress={onPress} />
      );
    }
    const distanceM = query.position && getPhotoDistanceM(query.position, destination);
    return (
      <AssessmentCard
        key={id}
        assessment={destination}
        details={[
          distanceM === null ? null : `${formatDistance(distanceM)} away`,
          isOwn ? null : assessorName,
          newDraftFields ? 'Not assessed yet' : formatCount(photoCount, 'photo'),
        ]}
        coverPhoto={destination.coverPhoto}
        onPress={onPress}
      >
        <DestinationBadge destination={destination} />
      </AssessmentCard>
    );
  }

  if (isError) return <ErrorState onRetry={refetch} />;
  if (!destinations) return <SkeletonCards cardCount={2} />;
  return (
    <>
      <SearchField label="Search assessments" value={search} onChangeText={setSearch} />
      {destinations.map(renderDestination)}
      {destinations.length === 0 && (
        <AppText color="mutedText">
          {search
            ? 'No address matches your search.'
            : 'No other assessment can take this photo. Start one from Home first.'}
        </AppText>
      )}
    </>
  );
}
