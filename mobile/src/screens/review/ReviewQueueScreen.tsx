import { formatPhotoDelivery, type Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AssessmentCard, DesignationTiles, RecordFlags } from '../../components/assessments';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { CardList, EmptyState, PageTitle, Screen } from '../../components/ui';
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
  const queueFilter = { incidentId: incident.id, ...filters };
  const { data: counts } = useReviewQueueCountsQuery(queueFilter);
  const query = useReviewQueueInfiniteQuery(queueFilter);
  const assessments = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const hasOtherIncident = useActiveIncident().openIncidents.some(({ id }) => id !== incident.id);
  const isFiltered = Object.values(filters).some(Boolean);

  function renderCard({ item }: { item: AssessmentListItem }): ReactElement {
    const { municipalityId, designation } = filters;
    const params = { assessmentId: item.id, filters: { municipalityId, designation } };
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

  const header = (
    <>
      <PageTitle
        overline={incident.name}
        title="Review queue"
        onPress={hasOtherIncident ? () => navigation.navigate('IncidentPicker') : undefined}
      />
      <LicenseNotice />
      {counts && <DesignationTiles counts={counts.countByDesignation} isLarge />}
      {counts && <StructureTypeCounts counts={counts.countByStructureType} />}
      <QueueFilterChips filters={filters} onChange={setFilters} />
    </>
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title="No assessments match"
      action={{ label: 'Clear filters', onPress: () => setFilters({}) }}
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
