import {
  FOLLOW_UP_LIST_LABELS,
  FOLLOW_UP_STATUS_FILTERS,
  followUpQuerySchema,
  type FollowUpEntry,
  type FollowUpEntryPage,
  type FollowUpQuery,
} from '@aftermark/domain';
import { Button, Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  IoCheckmarkDoneOutline,
  IoFunnelOutline,
  IoMedkitOutline,
  IoPrintOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { z } from 'zod';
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
import { FollowUpDialog } from './FollowUpDialog';
import { FollowUpFilters } from './FollowUpFilters';
import { PrintedList, usePrintedList } from './PrintedList';

const urlStateSchema = followUpQuerySchema
  .omit({ limit: true })
  .extend({ status: z.enum(FOLLOW_UP_STATUS_FILTERS).default('unresolved') });

interface NoEntriesProps {
  filters: FollowUpQuery;
  page: FollowUpEntryPage;
  onChange: (changes: Partial<FollowUpQuery>) => void;
}

function NoEntries({ filters, page: { countByStatus }, onChange }: NoEntriesProps): ReactNode {
  const { list, municipalityId, urgent } = filters;
  const isWholeList = municipalityId === undefined && urgent === undefined;
  if (isWholeList && countByStatus.all === 0) {
    return (
      <EmptyState
        icon={list === 'special_needs' ? IoMedkitOutline : IoWarningOutline}
        title={`No ${FOLLOW_UP_LIST_LABELS[list].toLowerCase()} reported`}
        description="What assessors flag in the field appears here, most urgent first."
      />
    );
  }
  const action = (
    <Button
      variant="default"
      onClick={() => onChange({ status: 'all', municipalityId: undefined, urgent: undefined })}
    >
      Show all
    </Button>
  );
  return isWholeList && countByStatus.unresolved === 0 ? (
    <EmptyState
      icon={IoCheckmarkDoneOutline}
      tone="success"
      title="Everything is resolved"
      description="A property comes back here when it has a new need."
      action={action}
    />
  ) : (
    <EmptyState
      icon={IoFunnelOutline}
      title="Nothing matches these filters"
      description="The list may have entries with another status, urgency or municipality."
      action={action}
    />
  );
}

export function FollowUpPage(): ReactNode {
  const params = { id: useIncident().id };
  const [filters, updateFilters] = useUrlState(urlStateSchema);
  const { list, municipalityId, urgent } = filters;
  const entriesQuery = useApiQuery('listFollowUpEntries', { params, query: filters });
  const summary = useApiQuery('getIncidentSummary', municipalityId ? null : { params }).data;
  const { wholeList, printList, isLoading } = usePrintedList(filters);
  // A copy, so that the dialog keeps its text when a live update takes the entry off the list.
  const [editedEntry, setEditedEntry] = useState<FollowUpEntry | null>(null);
  const countName = urgent ? 'urgentCount' : 'unresolvedCount';

  return (
    <Page
      title="Follow-up"
      actions={
        <>
          <MunicipalityFilter filters={filters} onChange={updateFilters} />
          <Button
            variant="default"
            leftSection={<IoPrintOutline />}
            loading={isLoading}
            onClick={printList}
          >
            Print
          </Button>
        </>
      }
    >
      <div className="screen-only">
        <PageTabs
          labelsByValue={FOLLOW_UP_LIST_LABELS}
          countsByValue={{
            special_needs: summary?.followUp.special_needs[countName],
            environmental_issue: summary?.followUp.environmental_issue[countName],
          }}
          value={list}
          onChange={nextList => updateFilters({ list: nextList })}
        >
          <FollowUpFilters
            filters={filters}
            countByStatus={entriesQuery.data?.countByStatus}
            onChange={updateFilters}
          />
          <QueryState query={entriesQuery}>
            {page => (
              <>
                {page.entries.length === 0 ? (
                  <Panel>
                    <NoEntries filters={filters} page={page} onChange={updateFilters} />
                  </Panel>
                ) : (
                  <Stack
                    component="ol"
                    aria-label={FOLLOW_UP_LIST_LABELS[list]}
                    gap="xs"
                    m={0}
                    p={0}
                  >
                    {page.entries.map(entry => (
                      <FollowUpCard
                        key={entry.id}
                        list={list}
                        entry={entry}
                        onUpdate={() => setEditedEntry(entry)}
                      />
                    ))}
                  </Stack>
                )}
                <Pager nextCursor={page.cursor} />
              </>
            )}
          </QueryState>
        </PageTabs>
      </div>
      <PrintedList filters={filters} page={wholeList ?? entriesQuery.data} />
      {editedEntry && (
        <FollowUpDialog
          list={list}
          openedEntry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Page>
  );
}
