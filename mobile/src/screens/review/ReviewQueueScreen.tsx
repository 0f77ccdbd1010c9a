import { formatPhotoDelivery, type Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import {
  AssessmentCard,
  AssessmentSearchBar,
  DesignationTiles,
  RecordFlags,
  SearchButton,
} from '../../components/assessments';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { ClosedIncidentCard } from '../../components/incidents/ClosedIncidentCard';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { DownloadProgress } from '../../components/sync/DownloadProgress';
import { UpdateNotice } from '../../components/sync/UpdateNotice';
import { CardList, Chip, Disclosure, EmptyState, PageTitle, Screen } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePullToSync } from '../../hooks/useManualSync';
import { useIsShortScreen, useIsVeryShortScreen } from '../../hooks/useTextScale';
import { useGetTeamPercentQuery } from '../../store/incidentEndpoints';
import {
  useGetReviewQueueCountsQuery,
  useListReviewQueueInfiniteQuery,
} from '../../store/reviewEndpoints';
import type { QueueItem } from '../../types/assessments';
import { UrgentFollowUpCard } from '../followUp/UrgentFollowUpCard';
import { QueueFilterChips, type QueueFilters } from './QueueFilterChips';
import { REVIEW_OFFLINE_MESSAGE } from './ReviewNotices';
import { StructureTypeCounts } from './StructureTypeCounts';

/** A search reads every summary of the queue, so it does not run at each keystroke. */
const SEARCH_DELAY_MS = 150;

function ReviewQueue({ incident }: { incident: Incident }): ReactNode {
  const navigation = useNavigation();
  const isShortScreen = useIsShortScreen();
  const isVeryShortScreen = useIsVeryShortScreen();
  const refreshProps = usePullToSync();
  const [filters, setFilters] = useState<QueueFilters>({});
  const [search, setSearch] = useState<string>();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const queueFilter = { incidentId: incident.id, ...filters };
  const { data: counts } = useGetReviewQueueCountsQuery(queueFilter);
  const query = useListReviewQueueInfiniteQuery({
    ...queueFilter,
    search: useDebouncedValue(search, SEARCH_DELAY_MS),
    isOldestFirst,
  });
  const assessments = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const { openIncidents, closedIncidents } = useActiveIncident();
  const hasOtherIncident = openIncidents.length + closedIncidents.length > 1;
  const isDownloaded = useGetTeamPercentQuery(incident.id).data === 100;
  const isFiltered = [search, ...Object.values(filters)].some(Boolean);

  function clearFilters(): void {
    setFilters({});
    setSearch(undefined);
  }

  function renderCard({ item }: { item: QueueItem }): ReactElement {
    const params = { assessmentId: item.id, filters: { ...filters, search, isOldestFirst } };
    return (
      <AssessmentCard
        assessment={item}
        contactNames={search && item.contactNames}
        details={[item.municipalityName, formatPhotoDelivery(item)]}
        coverPhoto={item.coverPhotoId ? { id: item.coverPhotoId, relativePath: null } : null}
        onPress={() => navigation.navigate('ReviewDetail', params)}
      >
        <RecordFlags assessment={item} />
      </AssessmentCard>
    );
  }

  const overview = (
    <>
      <PageTitle
        overline={incident.open ? incident.name : `${incident.name} · Closed`}
        title="Review queue"
        onPress={hasOtherIncident ? () => navigation.navigate('IncidentPicker') : undefined}
        trailing={<SearchButton onPress={() => setSearch('')} />}
      />
      <LicenseNotice />
      <UpdateNotice />
      <ClosedIncidentCard kind="review" />
      <UrgentFollowUpCard incidentId={incident.id} />
      {counts && (
        <Disclosure
          expandLabel="Show counts"
          collapseLabel="Hide counts"
          isCollapsible={isVeryShortScreen}
        >
          <DesignationTiles counts={counts.countByDesignation} isLarge={!isShortScreen} />
          <StructureTypeCounts counts={counts.countByStructureType} />
        </Disclosure>
      )}
    </>
  );
  const header = (
    <>
      {search === undefined ? (
        overview
      ) : (
        <AssessmentSearchBar value={search} onChange={setSearch} />
      )}
      <DownloadProgress
        incidentId={incident.id}
        consequence="The queue and its counts are incomplete"
      />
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
        ListEmptyComponent={
          <QueryFallback query={query}>{(isDownloaded || isFiltered) && emptyState}</QueryFallback>
        }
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
