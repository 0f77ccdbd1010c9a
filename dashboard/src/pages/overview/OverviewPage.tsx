import { buildDamageGroupTable, type IncidentSummary } from '@aftermark/domain';
import { Button, Grid, Skeleton } from '@mantine/core';
import { lazy, Suspense, type ReactNode } from 'react';
import { IoDocumentText, IoMapOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useApiQuery } from '../../api/useApiQuery';
import { EmptyState } from '../../components/EmptyState';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { usePageUrl } from '../../hooks/usePageUrl';
import { useIncident } from '../../incident/IncidentContext';
import { IncidentMenu } from '../../incident/IncidentMenu';
import { useSession } from '../../session/SessionContext';
import { Page } from '../../shell/Page';
import { ReportTablePanel } from '../reports/ReportTablePanel';
import { LicenseNotice } from '../setup/LicenseNotice';
import { SetupChecklist } from '../setup/SetupChecklist';
import { CoveragePanel } from './CoveragePanel';
import { DamageMap } from './DamageMap';
import { MunicipalityTable } from './MunicipalityTable';
import { NeedsAttention } from './NeedsAttention';
import { RecordBreakdown } from './RecordBreakdown';
import { TotalCards } from './TotalCards';

const CHART_HEIGHT_PX = 284;
const WIDE_COLUMN = { span: { base: 12, lg: 8 }, display: 'grid' } as const;
const NARROW_COLUMN = { span: { base: 12, lg: 4 }, display: 'grid' } as const;

const ProgressChart = lazy(async () => ({
  default: (await import('./ProgressChart')).ProgressChart,
}));

function OverviewContent({ summary }: { summary: IncidentSummary }): ReactNode {
  const { user } = useSession();
  const coverageQuery = useApiQuery('getCoverage', { params: { id: useIncident().id } });
  const coverage = coverageQuery.data;
  const hasRecords = summary.countedTotal > 0;
  return (
    <>
      {!hasRecords && user.role === 'admin' && <SetupChecklist />}
      <TotalCards summary={summary} />
      <Grid>
        <Grid.Col {...WIDE_COLUMN}>
          {summary.bounds ? (
            <DamageMap bounds={summary.bounds} />
          ) : (
            <Panel>
              <EmptyState
                icon={IoMapOutline}
                title="No properties counted yet"
                description="Each assessment appears here as soon as a phone sends it."
              />
            </Panel>
          )}
        </Grid.Col>
        <Grid.Col {...NARROW_COLUMN}>
          <NeedsAttention summary={summary} disagreementCount={coverage?.disagreementCount} />
        </Grid.Col>
        {coverage?.addressCount !== 0 && (
          <Grid.Col>
            <QueryState query={coverageQuery} skeletonHeight={128}>
              {data => <CoveragePanel coverage={data} />}
            </QueryState>
          </Grid.Col>
        )}
        {hasRecords && (
          <>
            <Grid.Col>
              <ReportTablePanel table={buildDamageGroupTable(summary.countsByGroup)} />
            </Grid.Col>
            <Grid.Col>
              <MunicipalityTable municipalities={summary.municipalities} coverage={coverage} />
            </Grid.Col>
            <Grid.Col {...WIDE_COLUMN}>
              <Panel title="Progress over time">
                <Suspense fallback={<Skeleton height={CHART_HEIGHT_PX} />}>
                  <ProgressChart hourlyCounts={summary.hourlyCounts} height={CHART_HEIGHT_PX} />
                </Suspense>
              </Panel>
            </Grid.Col>
            <Grid.Col {...NARROW_COLUMN}>
              <RecordBreakdown summary={summary} />
            </Grid.Col>
          </>
        )}
      </Grid>
    </>
  );
}

export function OverviewPage(): ReactNode {
  const { organization } = useSession();
  const { id } = useIncident();
  const getPageUrl = usePageUrl();
  const summaryQuery = useApiQuery('getIncidentSummary', { params: { id } });
  return (
    <Page
      title="Overview"
      eyebrow={organization.jurisdictionName}
      heading={<IncidentMenu />}
      actions={
        <Button component={Link} to={getPageUrl('/reports')} leftSection={<IoDocumentText />}>
          Issue report
        </Button>
      }
    >
      <LicenseNotice />
      <QueryState query={summaryQuery} skeletonHeight={540}>
        {summary => <OverviewContent summary={summary} />}
      </QueryState>
    </Page>
  );
}
