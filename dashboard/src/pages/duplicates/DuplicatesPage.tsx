import { ROUTES, type DuplicatePair } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { IoCopyOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { UndoDecisionButton } from '../../components/duplicates/UndoDecisionButton';
import { EmptyState } from '../../components/EmptyState';
import { Pager } from '../../components/Pager';
import { PageTabs } from '../../components/PageTabs';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { PairBrowser } from './PairBrowser';

const VIEW_LABELS = { likely: 'Likely', possible: 'Possible', resolved: 'Decided' };

const VIEW_DESCRIPTIONS = {
  likely: 'A likely duplicate counts once until you decide.',
  possible: 'Both records of a possible duplicate count until you decide.',
  resolved: 'A decision deletes nothing, and you can undo it at any time.',
};

export function DuplicatesPage(): ReactNode {
  const params = { id: useIncident().id };
  const [urlState, updateUrlState] = useUrlState(ROUTES.listDuplicatePairs.query);
  const { view } = urlState;
  const [lastResolvedPair, setLastResolvedPair] = useState<DuplicatePair | null>(null);
  const pairsQuery = useApiQuery('listDuplicatePairs', { params, query: urlState });
  const summary = useApiQuery('getIncidentSummary', { params }).data;

  return (
    <Page
      title="Duplicates"
      actions={
        lastResolvedPair && (
          <UndoDecisionButton pair={lastResolvedPair} onUndone={() => setLastResolvedPair(null)}>
            Undo last decision
          </UndoDecisionButton>
        )
      }
    >
      <PageTabs
        labelsByValue={VIEW_LABELS}
        countsByValue={{ likely: summary?.likelyDuplicateCount }}
        value={view}
        onChange={nextView => {
          setLastResolvedPair(null);
          updateUrlState({ view: nextView });
        }}
      >
        <QueryState query={pairsQuery}>
          {({ pairs, cursor }) =>
            pairs.length > 0 ? (
              <PairBrowser
                key={JSON.stringify(urlState)}
                pairs={pairs}
                nextCursor={cursor}
                onResolved={setLastResolvedPair}
              />
            ) : (
              <>
                <Panel>
                  <EmptyState
                    icon={IoCopyOutline}
                    title={`No ${VIEW_LABELS[view].toLowerCase()} duplicates`}
                    description={VIEW_DESCRIPTIONS[view]}
                  />
                </Panel>
                <Pager nextCursor={cursor} />
              </>
            )
          }
        </QueryState>
      </PageTabs>
    </Page>
  );
}
