import {
  ASSESSMENT_SORT_KEYS,
  assessmentFiltersSchema,
  cursorSchema,
  formatCount,
  formatInteger,
  formatMoney,
  type AssessmentFilters,
} from '@aftermark/domain';
import { Button, Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoListOutline, IoSearchOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { z } from 'zod';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { ExportButton } from '../../components/exports/ExportButton';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useAssessmentsUrl } from '../../hooks/usePageUrl';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { AssessmentFilterBar } from './AssessmentFilterBar';
import { AssessmentTable } from './AssessmentTable';
import { SearchInput } from './SearchInput';

const urlStateSchema = assessmentFiltersSchema.extend({
  sort: z.enum(ASSESSMENT_SORT_KEYS).default('receivedAt'),
  order: z.enum(['asc', 'desc']).default('desc'),
  cursor: cursorSchema.optional(),
});

function ResultCount({ filters }: { filters: AssessmentFilters }): ReactNode {
  const { id } = useIncident();
  const { data } = useApiQuery('countAssessments', { params: { id }, query: filters });
  return (
    <Text c="dimmed" role="status" aria-label="Results">
      {data && (
        <>
          <Text span fw={700} c="bright">
            {formatCount(data.recordCount, 'assessment')}
          </Text>
          {` · ${formatInteger(data.countedTotal)} counted · ${formatMoney(data.estimatedLossTotal)} estimated loss`}
        </>
      )}
    </Text>
  );
}

export function AssessmentsPage(): ReactNode {
  const incidentId = useIncident().id;
  const getAssessmentsUrl = useAssessmentsUrl();
  const [urlState, updateUrlState] = useUrlState(urlStateSchema);
  const { sort, order, cursor, ...filters } = urlState;
  const hasFilters = Object.keys(filters).length > 0;
  const listQuery = useApiQuery(
    'listAssessments',
    { query: { incidentId, ...urlState } },
    { placeholderData: keepPreviousData },
  );

  const emptyState = hasFilters ? (
    <EmptyState
      icon={IoSearchOutline}
      title="No assessments match"
      description="Try another search, or clear the filters."
    />
  ) : (
    <EmptyState
      icon={IoListOutline}
      title="No assessments yet"
      description="Each one appears here as soon as a phone sends it."
    />
  );

  return (
    <Page
      title="Assessments"
      actions={
        <>
          <SearchInput
            value={filters.search ?? ''}
            onChange={search => updateUrlState({ search: search || undefined }, { replace: true })}
          />
          <ExportButton filters={filters} />
        </>
      }
    >
      <AssessmentFilterBar filters={filters} onChange={updateUrlState} />
      <Group justify="space-between" gap="xs" mih={30} my={-4}>
        <ResultCount filters={filters} />
        {hasFilters && (
          <Button component={Link} to={getAssessmentsUrl({})} variant="subtle" size="compact-md">
            Clear filters
          </Button>
        )}
      </Group>
      <QueryState query={listQuery}>
        {page => (
          <>
            <Panel isFlush>
              {page.assessments.length === 0 ? (
                emptyState
              ) : (
                <AssessmentTable
                  assessments={page.assessments}
                  sorting={{ sort, order }}
                  onSortingChange={updateUrlState}
                />
              )}
            </Panel>
            <Pager nextCursor={page.cursor} isLoading={listQuery.isPlaceholderData} />
          </>
        )}
      </QueryState>
    </Page>
  );
}
