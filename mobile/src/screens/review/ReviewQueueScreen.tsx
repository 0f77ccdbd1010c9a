import { formatPhotoDelivery, type Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  AssessmentCard,
  AssessmentSearchBar,
  DesignationTiles,
  RecordFlags,
} from '../../components/assessments';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { CardList, Chip, EmptyState, IconButton, PageTitle, Screen } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { usePullToSync } from '../../hooks/usePullToSync';
import {
  useReviewQueueCountsQuery,
  useReviewQueueInfiniteQuery,
} from '../../store/reviewEndpoints';
import type { AssessmentListItem } from '../../types/assessments';
import { REVIEW_OFFLINE_MESSAGE } from './reviewText';
import { QueueFilterChips, type QueueFilters } from './QueueFilterChips';
import { StructureTypeCounts } from './StructureTypeCounts';

function ReviewQueue({ incident }: { incident: Incident }): ReactNode {
  const navigation = useNavigation();
  const refreshProps = usePullToSync();
  const [filters, setFilters] = useState<QueueFilters>({});
  const [search, setSearch] = useState<string>();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const queueFilter = { incidentId: incident.id, ...filters };
  const { data: counts } = useReviewQueueCountsQuery(queueFilter);
  const query = useReviewQueueInfiniteQuery({ ...queueFilter, search, isOldestFirst });
  const assessments = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const hasOtherIncident = useActiveIncident().openIncidents.some(({ id }) => id !== incident.id);
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);

  function clearFilters(): void {
    setFilters({});
    setSearch(undefined);
  }

  function renderCard({ item }: { item: AssessmentListItem }): ReactElement {
    const { municipalityId, designation } = filters;
    const params = {
      assessmentId: item.id,
      filters: { municipalityId, designation, isOldestFirst },
    };
    return (
      <AssessmentCard
        assessment={item}
        details={[item.municipalityName, formatPhotoDelivery(item)]}
        coverPhoto={item.coverPhoto}
        onPress={() => navigation.navigate('ReviewDetail', params)}
      >
        <RecordFlags assessment={item} />
      </AssessmentCard>
    );
  }

  const overview = (
    <>
      <PageTitle
        overline={incident.name}
        title="Review queue"
        onPress={hasOtherIncident ? () => navigation.navigate('IncidentPicker') : undefined}
        trailing={
          <IconButton
            icon="search"
            label="Search"
            variant="outlined"
            onPress={() => setSearch('')}
          />
        }
      />
      <LicenseNotice />
      {counts && <DesignationTiles counts={counts.countByDesignation} isLarge />}
      {counts && <StructureTypeCounts counts={counts.countByStructureType} />}
    </>
  );
  const header = (
    <>
      {search === undefined ? (
        overview
      ) : (
        <AssessmentSearchBar value={search} onChange={setSearch} />
      )}
      <QueueFilterChips filters={filters} onChange={setFilters}>
        <Chip
          label={isOldestFirst ? 'Oldest first' : 'Newest first'}
          icon="swap-vertical"
          onPress={() => setIsOldestFirst(!isOldestFirst)}
        />
      </QueueFilterChips>
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="No assessments match"
      action={{ label: 'Clear filters', onPress: clearFilters }}
    />
  ) : (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Nothing to review"
      message="New submissions appear here as they arrive."
    />
  );
  return (
    <Screen layout="list" offlineMessage={REVIEW_OFFLINE_MESSAGE}>
      <CardList
        {...refreshProps}
        header={header}
        data={query.isError ? [] : assessments}
        keyExtractor={assessment => assessment.id}
        renderItem={renderCard}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        ListEmptyComponent={<QueryFallback query={query}>{emptyState}</QueryFallback>}
      />
    </Screen>
  );
}

export function ReviewQueueScreen(): ReactNode {
  return (
    <ActiveIncidentGate title="Review queue">
      {incident => <ReviewQueue incident={incident} />}
    </ActiveIncidentGate>
  );
}
