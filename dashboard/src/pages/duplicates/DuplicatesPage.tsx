import { ROUTES, type PropertyGroup } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { IoCopyOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { UndoDecisionButton } from '../../components/duplicates/UndoDecisionButton';
import { EmptyState } from '../../components/EmptyState';
import { PageTabs } from '../../components/PageTabs';
import { QueryState } from '../../components/QueryState';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { GroupBrowser } from './GroupBrowser';

const VIEW_LABELS = { likely: 'Likely', possible: 'Possible', resolved: 'Decided' };

const VIEW_DESCRIPTIONS = {
  likely: 'Visits that are likely one property count once until you decide.',
  possible: 'Possible duplicates count as separate properties until you decide.',
  resolved: 'A decision deletes nothing, and you can undo it at any time.',
};

export function DuplicatesPage(): ReactNode {
  const params = { id: useIncident().id };
  const [urlState, updateUrlState] = useUrlState(ROUTES.listDuplicateGroups.query);
  const { view } = urlState;
  const [lastDecidedGroup, setLastDecidedGroup] = useState<PropertyGroup | null>(null);
  // A cached page could open on a group that has since been decided on another page.
  const groupsQuery = useApiQuery(
    'listDuplicateGroups',
    { params, query: urlState },
    { gcTime: 0 },
  );
  const summary = useApiQuery('getIncidentSummary', { params }).data;

  return (
    <Page
      title="Duplicates"
      actions={
        lastDecidedGroup && (
          <UndoDecisionButton
            group={lastDecidedGroup}
            onUndone={() => setLastDecidedGroup(null)}
            onConflict={() => setLastDecidedGroup(null)}
          >
            Undo last decision
          </UndoDecisionButton>
        )
      }
    >
      <PageTabs
        labelsByValue={VIEW_LABELS}
        countsByValue={{ likely: summary?.undecidedPropertyCount }}
        value={view}
        onChange={nextView => {
          setLastDecidedGroup(null);
          updateUrlState({ view: nextView });
        }}
      >
        <QueryState query={groupsQuery}>
          {({ groups, cursor }) => (
            <GroupBrowser
              key={JSON.stringify([params, urlState])}
              groups={groups}
              nextCursor={cursor}
              emptyState={
                <EmptyState
                  icon={IoCopyOutline}
                  title={`No ${VIEW_LABELS[view].toLowerCase()} duplicates`}
                  description={VIEW_DESCRIPTIONS[view]}
                />
              }
              onDecided={setLastDecidedGroup}
            />
          )}
        </QueryState>
      </PageTabs>
    </Page>
  );
}
