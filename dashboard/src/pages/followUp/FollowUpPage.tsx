import { ROUTES, type FollowUpList } from '@aftermark/domain';
import { Button, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoMedkitOutline, IoPrintOutline, IoWarningOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { Pager } from '../../components/Pager';
import { PageTabs } from '../../components/PageTabs';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { MunicipalityFilter } from '../../components/recordFilters';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { FollowUpCard } from './FollowUpCard';

const LIST_LABELS: Record<FollowUpList, string> = {
  special_needs: 'Special needs',
  environmental_issue: 'Environmental hazards',
};

export function FollowUpPage(): ReactNode {
  const params = { id: useIncident().id };
  const [urlState, updateUrlState] = useUrlState(ROUTES.listFollowUpEntries.query);
  const { list, municipalityId } = urlState;
  const entriesQuery = useApiQuery('listFollowUpEntries', { params, query: urlState });
  const summary = useApiQuery('getIncidentSummary', municipalityId ? null : { params }).data;

  return (
    <Page
      title="Follow-up"
      actions={
        <>
          <MunicipalityFilter filters={urlState} onChange={updateUrlState} />
          <Button variant="default" leftSection={<IoPrintOutline />} onClick={() => window.print()}>
            Print
          </Button>
        </>
      }
    >
      <PageTabs
        labelsByValue={LIST_LABELS}
        countsByValue={{
          special_needs: summary?.specialNeedsCount,
          environmental_issue: summary?.environmentalIssueCount,
        }}
        value={list}
        onChange={nextList => updateUrlState({ list: nextList })}
      >
        <QueryState query={entriesQuery}>
          {({ entries, cursor }) => (
            <>
              {entries.length === 0 ? (
                <Panel>
                  <EmptyState
                    icon={list === 'special_needs' ? IoMedkitOutline : IoWarningOutline}
                    title={`No ${LIST_LABELS[list].toLowerCase()} reported`}
                    description="What assessors flag in the field appears here, most urgent first."
                  />
                </Panel>
              ) : (
                <Stack component="ol" aria-label={LIST_LABELS[list]} gap="xs" m={0} p={0}>
                  {entries.map(entry => (
                    <FollowUpCard key={entry.id} list={list} entry={entry} />
                  ))}
                </Stack>
              )}
              <Pager nextCursor={cursor} />
            </>
          )}
        </QueryState>
      </PageTabs>
    </Page>
  );
}
