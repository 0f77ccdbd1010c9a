import {
  describeLossCoverage,
  formatCount,
  formatInteger,
  formatMoney,
  getCountedLoss,
  isLossUnknown,
  joinDetails,
  listQuerySchema,
  selectsVisits,
  type AssessmentCounts,
  type AssessmentFilters,
} from '@aftermark/domain';
import { Button, Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoListOutline, IoSearchOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { ExportButton } from '../../components/exports/ExportButton';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { SearchInput } from '../../components/SearchInput';
import { usePropertiesUrl } from '../../hooks/usePageUrl';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { PropertyFilterBar } from './PropertyFilterBar';
import { PropertyTable } from './PropertyTable';

const urlStateSchema = listQuerySchema.omit({ incidentId: true, limit: true });

function describeLoss(counts: AssessmentCounts): string {
  const loss = getCountedLoss(counts);
  if (isLossUnknown(loss)) return 'Loss not estimated';
  return joinDetails([
    `${formatMoney(loss.estimatedLoss)} estimated loss`,
    describeLossCoverage(loss),
  ]);
}

function ResultCount({ filters }: { filters: AssessmentFilters }): ReactNode {
  const { id } = useIncident();
  const { data } = useApiQuery('countAssessments', { params: { id }, query: filters });
  const listsVisits = selectsVisits(filters);
  return (
    <Text c="dimmed" role="status" aria-label="Results">
      {data && (
        <>
          <Text span fw={700} c="bright">
            {listsVisits
              ? formatCount(data.propertyCount, 'visit')
              : formatCount(data.propertyCount, 'property', 'properties')}
          </Text>
          {!listsVisits && ` · ${formatInteger(data.countedTotal)} counted · ${describeLoss(data)}`}
        </>
      )}
    </Text>
  );
}

export function PropertiesPage(): ReactNode {
  const incidentId = useIncident().id;
  const getPropertiesUrl = usePropertiesUrl();
  const [urlState, updateUrlState] = useUrlState(urlStateSchema);
  const { sort, order, cursor, ...filters } = urlState;
  const hasFilters = Object.keys(filters).length > 0;
  const listsVisits = selectsVisits(filters);
  const listQuery = useApiQuery(
    'listProperties',
    { query: { incidentId, ...urlState } },
    { placeholderData: keepPreviousData },
  );

  const emptyState = hasFilters ? (
    <EmptyState
      icon={IoSearchOutline}
      title={listsVisits ? 'No visits match' : 'No properties match'}
      description="Try another search, or clear the filters."
    />
  ) : (
    <EmptyState
      icon={IoListOutline}
      title="No properties yet"
      description="Each one appears here as soon as a phone sends its first visit."
    />
  );

  return (
    <Page
      title="Properties"
      actions={
        <>
          <SearchInput
            placeholder="Address, name or phone"
            value={filters.search ?? ''}
            onChange={search => updateUrlState({ search: search || undefined }, { replace: true })}
          />
          <ExportButton filters={filters} />
        </>
      }
    >
      <PropertyFilterBar filters={filters} onChange={updateUrlState} />
      <Group justify="space-between" gap="xs" mih={30} my={-4}>
        <ResultCount filters={filters} />
        {hasFilters && (
          <Button component={Link} to={getPropertiesUrl({})} variant="subtle" size="compact-md">
            Clear filters
          </Button>
        )}
      </Group>
      <QueryState query={listQuery}>
        {page => (
          <>
            <Panel isFlush>
              {page.properties.length === 0 ? (
                emptyState
              ) : (
                <PropertyTable
                  showsContacts={Boolean(filters.search)}
                  rows={page.properties}
                  listsVisits={listsVisits}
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
