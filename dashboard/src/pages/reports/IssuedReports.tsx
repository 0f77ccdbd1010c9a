import {
  DESIGNATIONS,
  formatCell,
  formatDateTime,
  getTotalType,
  REPORT_FORMATS,
  REPORT_TOTAL_LABELS,
  type ReportListItem,
  type ReportTotalName,
} from '@aftermark/domain';
import { Button, Flex } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline, IoDownloadOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { FORMAT_DETAILS } from '../../components/exports/exportFormats';
import { Panel } from '../../components/Panel';
import { StackedCell } from './StackedCell';

type ReportColumn = Column<ReportListItem>;

function DownloadButtons({ report: { id, number } }: { report: ReportListItem }): ReactNode {
  const client = useApiClient();
  return (
    <Flex gap="xs" direction={{ base: 'column', sm: 'row' }}>
      {REPORT_FORMATS.map(format => (
        <Button
          key={format}
          component="a"
          download
          href={client.getUrl('downloadReport', { params: { id }, query: { format } })}
          variant="default"
          leftSection={<IoDownloadOutline />}
          aria-label={`Download report ${number} as ${FORMAT_DETAILS[format].label}`}
        >
          {FORMAT_DETAILS[format].label}
        </Button>
      ))}
    </Flex>
  );
}

function createTotalColumn(
  name: ReportTotalName,
  visibleFrom: ReportColumn['visibleFrom'],
): ReportColumn {
  const type = getTotalType(name);
  return {
    header: REPORT_TOTAL_LABELS[name],
    align: 'right',
    visibleFrom,
    renderCell: ({ totals, changes }) => (
      <StackedCell detail={changes && formatCell(changes[name] || null, { type, isChange: true })}>
        {formatCell(totals[name], { type })}
      </StackedCell>
    ),
  };
}

const COLUMNS: ReportColumn[] = [
  {
    header: 'Report',
    renderCell: ({ number, issuedAt, preparerName }) => (
      <StackedCell detail={`${formatDateTime(issuedAt)} · ${preparerName}`}>
        Report {number}
      </StackedCell>
    ),
  },
  createTotalColumn('counted', 'xs'),
  ...DESIGNATIONS.map(designation => createTotalColumn(designation, 'lg')),
  createTotalColumn('estimatedLoss', 'md'),
  { ...ACTIONS_COLUMN, renderCell: report => <DownloadButtons report={report} /> },
];

export function IssuedReports({ reports }: { reports: ReportListItem[] }): ReactNode {
  return (
    <Panel isFlush>
      {reports.length === 0 ? (
        <EmptyState
          icon={IoDocumentTextOutline}
          title="No reports issued yet"
          description="Check the next report, then choose Issue report. Its PDF and Excel files appear here."
        />
      ) : (
        <DataTable
          label="Issued reports"
          columns={COLUMNS}
          rows={reports}
          getRowKey={report => report.id}
        />
      )}
    </Panel>
  );
}
