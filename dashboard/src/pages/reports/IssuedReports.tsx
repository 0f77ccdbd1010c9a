import {
  describeLossCoverage,
  formatCell,
  formatDateTime,
  formatInteger,
  formatLoss,
  formatRoundedMoney,
  getTotalLoss,
  REPORT_FORMATS,
  type CellType,
  type ReportListItem,
  type ReportTotalName,
} from '@aftermark/domain';
import { Button, Flex } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline, IoDownloadOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showWarning } from '../../api/feedback';
import { CaptionedText } from '../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { FORMAT_DETAILS } from '../../components/exports/exportFormats';
import { useDownload } from '../../components/exports/useDownload';
import { Panel } from '../../components/Panel';

type ReportColumn = Column<ReportListItem>;

function DownloadButtons({ report: { id, number } }: { report: ReportListItem }): ReactNode {
  const client = useApiClient();
  const startDownload = useDownload();
  return (
    <Flex gap="xs" direction={{ base: 'column', sm: 'row' }}>
      {REPORT_FORMATS.map(format => (
        <Button
          key={format}
          variant="default"
          leftSection={<IoDownloadOutline />}
          onClick={() =>
            startDownload(
              client.getUrl('downloadReport', { params: { id }, query: { format } }),
            ).catch(error => showWarning(getErrorMessage(error)))
          }
          aria-label={`Download report ${number} as ${FORMAT_DETAILS[format].label}`}
        >
          {FORMAT_DETAILS[format].label}
        </Button>
      ))}
    </Flex>
  );
}

function formatChange(change: number, type: CellType): string {
  return formatCell(change || null, { type, isChange: true });
}

function createCountColumn(header: string, name: ReportTotalName): ReportColumn {
  return {
    header,
    align: 'right',
    visibleFrom: name === 'counted' ? 'xs' : 'lg',
    renderCell: ({ totals, changes }) => (
      <CaptionedText caption={changes && formatChange(changes[name], 'integer')}>
        {formatInteger(totals[name])}
      </CaptionedText>
    ),
  };
}

function LossCell({ totals, changes }: ReportListItem): ReactNode {
  const loss = getTotalLoss(totals);
  return (
    <CaptionedText
      caption={
        describeLossCoverage(loss) ?? (changes && formatChange(changes.estimatedLoss, 'money'))
      }
    >
      {formatLoss(loss, formatRoundedMoney)}
    </CaptionedText>
  );
}

const COLUMNS: ReportColumn[] = [
  {
    header: 'Report',
    renderCell: ({ number, issuedAt, preparerName }) => (
      <CaptionedText caption={`${formatDateTime(issuedAt)} · ${preparerName}`}>
        Report {number}
      </CaptionedText>
    ),
  },
  createCountColumn('Properties', 'counted'),
  createCountColumn('Residential', 'residential'),
  createCountColumn('Businesses', 'business'),
  createCountColumn('Public sites', 'public_infrastructure'),
  {
    header: 'Estimated loss',
    align: 'right',
    visibleFrom: 'md',
    renderCell: report => <LossCell {...report} />,
  },
  { ...ACTIONS_COLUMN, renderCell: report => <DownloadButtons report={report} /> },
];

export function IssuedReports({ reports }: { reports: ReportListItem[] }): ReactNode {
  return (
    <Panel isFlush>
      <DataTable
        label="Issued reports"
        columns={COLUMNS}
        rows={reports}
        emptyState={{
          icon: IoDocumentTextOutline,
          title: 'No reports issued yet',
          description:
            'Check the next report, then choose Issue report. Its PDF and Excel files appear here.',
        }}
      />
    </Panel>
  );
}
