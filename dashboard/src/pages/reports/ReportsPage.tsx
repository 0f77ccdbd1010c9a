import type { ReactNode } from 'react';
import { z } from 'zod';
import { useApiQuery } from '../../api/useApiQuery';
import { ExportButton } from '../../components/exports/ExportButton';
import { PageTabs } from '../../components/PageTabs';
import { QueryState } from '../../components/QueryState';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';
import { Page } from '../../shell/Page';
import { ExportLog } from './ExportLog';
import { IssuedReports } from './IssuedReports';
import { IssueReportButton } from './IssueReportButton';
import { NextReport } from './NextReport';

const TAB_LABELS = { next: 'Next report', issued: 'Issued', log: 'Export log' };

/** A phone's report of unsent work sends no change notification. */
const POLL_INTERVAL_MS = 60_000;

const urlStateSchema = z.object({ tab: z.enum(['next', 'issued', 'log']).default('next') });

export function ReportsPage(): ReactNode {
  const params = { id: useIncident().id };
  const [{ tab }, updateUrlState] = useUrlState(urlStateSchema);
  const previewQuery = useApiQuery(
    'previewReport',
    { params },
    { refetchInterval: POLL_INTERVAL_MS },
  );
  const reportsQuery = useApiQuery('listReports', { params });
  return (
    <Page
      title="Reports"
      actions={
        <>
          <ExportButton filters={{}} />
          <IssueReportButton
            key={params.id}
            previewQuery={previewQuery}
            onIssued={() => updateUrlState({ tab: 'issued' })}
          />
        </>
      }
    >
      <PageTabs
        labelsByValue={TAB_LABELS}
        countsByValue={{ issued: reportsQuery.data?.reports.length }}
        value={tab}
        onChange={nextTab => updateUrlState({ tab: nextTab })}
      >
        {tab === 'next' && (
          <QueryState query={previewQuery} skeletonHeight={540}>
            {preview => <NextReport preview={preview} />}
          </QueryState>
        )}
        {tab === 'issued' && (
          <QueryState query={reportsQuery}>
            {({ reports }) => <IssuedReports reports={reports} />}
          </QueryState>
        )}
        {tab === 'log' && <ExportLog />}
      </PageTabs>
    </Page>
  );
}
