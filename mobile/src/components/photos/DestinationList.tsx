import {
  formatAddress,
  formatCount,
  formatDistance,
  getPhotoDistanceM,
  LIMITS,
  type Position,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import type { PhotoDestination } from '../../types/photos';
import { getPhotoLockMessage } from '../../utils/getPhotoLockMessage';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { AssessmentCard } from '../assessments/AssessmentCard';
import { StatusBadge } from '../assessments/StatusBadge';
import { AppText, Badge, SearchField } from '../ui';

const VISIBLE_COUNT = 8;

interface DestinationListProps {
  destinations: readonly PhotoDestination[];
  photoPosition: Position | null;
  /** Listed first, in this order. The others follow by distance. */
  suggestedIds?: readonly string[];
  onSelect: (destination: PhotoDestination) => void;
}

export function DestinationBadge({ destination }: { destination: PhotoDestination }): ReactNode {
  return destination.newDraftFields ? (
    <Badge label="New draft" tone="accent" />
  ) : (
    <StatusBadge status={destination.status} />
  );
}

/** The records that can take one more photo. */
export function DestinationList({
  destinations,
  photoPosition,
  suggestedIds = [],
  onSelect,
}: DestinationListProps): ReactNode {
  const [search, setSearch] = useState('');
  const options = destinations
    .filter(
      destination =>
        !getPhotoLockMessage(destination) && destination.photoCount < LIMITS.photosPerAssessment,
    )
    .map(destination => {
      const distanceM = photoPosition && getPhotoDistanceM(photoPosition, destination);
      const suggestionIndex = suggestedIds.indexOf(destination.id);
      const sortKey =
        suggestionIndex >= 0
          ? suggestionIndex - suggestedIds.length
          : (distanceM ?? Number.MAX_VALUE);
      return { destination, distanceM, sortKey };
    })
    .sort((left, right) => left.sortKey - right.sortKey);
  const searchText = normalizeSearchText(search);
  const visibleOptions = options
    .filter(({ destination }) =>
      normalizeSearchText(formatAddress(destination)).includes(searchText),
    )
    .slice(0, VISIBLE_COUNT);

  return (
    <>
      {options.length > VISIBLE_COUNT && (
        <SearchField label="Search your assessments" value={search} onChangeText={setSearch} />
      )}
      {visibleOptions.map(({ destination, distanceM }) => (
        <AssessmentCard
          key={destination.id}
          assessment={destination}
          details={[
            distanceM === null ? null : `${formatDistance(distanceM)} away`,
            formatCount(destination.photoCount, 'photo'),
          ]}
          coverPhoto={destination.coverPhoto}
          onPress={() => onSelect(destination)}
        >
          <DestinationBadge destination={destination} />
        </AssessmentCard>
      ))}
      {visibleOptions.length === 0 && (
        <AppText color="mutedText">
          {options.length === 0
            ? 'You have no other assessment that can take this photo. Start one from Home first.'
            : 'No address matches your search.'}
        </AppText>
      )}
    </>
  );
}
