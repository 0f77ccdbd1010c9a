import {
  formatInteger,
  STATUS_LABELS,
  type AssessmentStatus,
  type Incident,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';
import { AssessmentSearchBar, SearchButton, ShareListButton } from '../../components/assessments';
import { QueryFallback } from '../../components/QueryFallback';
import { CardList, Chip, ChipRow, EmptyState, PageTitle, Screen } from '../../components/ui';
import { usePullToSync } from '../../hooks/useManualSync';
import { useNowMs } from '../../hooks/useNowMs';
import {
  useGetOwnAssessmentCountsQuery,
  useListOwnAssessmentsInfiniteQuery,
} from '../../store/assessmentEndpoints';
import type { ListCounts } from '../../types/assessments';
import { HomeDetails } from './HomeDetails';
import { OwnAssessmentCard } from './OwnAssessmentCard';

interface OwnAssessmentListProps {
  incident: Incident;
  /** Shown under the title. A search hides it, so that the results stay above the keyboard. */
  children: ReactNode;
}

interface StatusFilterProps {
  counts: ListCounts;
  value: AssessmentStatus | undefined;
  onChange: (status: AssessmentStatus | undefined) => void;
}

/** The statuses that need the assessor's work come first. `undefined` is no filter. */
const FILTER_STATUSES = [undefined, 'returned', 'draft', 'submitted', 'approved'] as const;

function StatusFilter({ counts, value, onChange }: StatusFilterProps): ReactNode {
  return (
    <ChipRow role="radiogroup" label="Status">
      {FILTER_STATUSES.map(status => {
        const label = status ? STATUS_LABELS[status] : 'All';
        const count = status ? counts.countByStatus[status] : counts.totalCount;
        const hasWorkToFix = status === 'returned' && count > 0;
        return (
          <Chip
            key={label}
            role="radio"
            label={`${label} (${formatInteger(count)})`}
            icon={hasWorkToFix ? 'arrow-undo' : undefined}
            isHighlighted={hasWorkToFix}
            isSelected={status === value}
            onPress={() => onChange(status)}
          />
        );
      })}
    </ChipRow>
  );
}

export function OwnAssessmentList({ incident, children }: OwnAssessmentListProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const refreshProps = usePullToSync();
  const [status, setStatus] = useState<AssessmentStatus>();
  const [search, setSearch] = useState<string>();
  const { data: counts } = useGetOwnAssessmentCountsQuery(incident.id);
  const query = useListOwnAssessmentsInfiniteQuery({ incidentId: incident.id, status, search });
  const assessments = useMemo(() => query.data?.pages.flatMap(page => page.items), [query.data]);
  const hasAssessments = counts !== undefined && counts.totalCount > 0;

  function clearFilters(): void {
    setStatus(undefined);
    setSearch(undefined);
  }

  const overview = (
    <>
      <PageTitle
        overline="Active incident"
        title={incident.name}
        onPress={() => navigation.navigate('IncidentPicker')}
        trailing={
          hasAssessments && (
            <>
              <ShareListButton
                incidentId={incident.id}
                incidentName={incident.name}
                status={status}
              />
              <SearchButton onPress={() => setSearch('')} />
            </>
          )
        }
      />
      {children}
      <HomeDetails incidentId={incident.id} counts={hasAssessments ? counts : undefined} />
    </>
  );

  return (
    <Screen layout="list">
      <CardList
        {...refreshProps}
        header={
          <>
            {search === undefined ? (
              overview
            ) : (
              <AssessmentSearchBar value={search} onChange={setSearch} />
            )}
            {hasAssessments && <StatusFilter counts={counts} value={status} onChange={setStatus} />}
          </>
        }
        data={query.isError ? [] : assessments}
        keyExtractor={assessment => assessment.id}
        renderItem={({ item }) => (
          <OwnAssessmentCard assessment={item} nowMs={nowMs} isSearchResult={Boolean(search)} />
        )}
        onEndReached={() => query.hasNextPage && query.fetchNextPage()}
        ListEmptyComponent={
          <QueryFallback query={query}>
            {status || search ? (
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title="No assessments match"
                message="Try another address or status."
                action={{ label: 'Show all', onPress: clearFilters }}
              />
            ) : (
              !hasAssessments && (
                <EmptyState
                  icon="clipboard-outline"
                  title={'No assessments yet.\nTap New assessment.'}
                  message="It works without a signal, and every change is saved as you go."
                />
              )
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}
