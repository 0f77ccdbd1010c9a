import { cursorSchema, formatCount, formatDateTime, type ExportLogEntry } from '@aftermark/domain';
import { Badge, Box, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { z } from 'zod';
import { useApiQuery } from '../../api/useApiQuery';
import { CaptionedText } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useFilterLabels } from '../../components/recordFilters';
import { useUrlState } from '../../hooks/useUrlState';
import { useIncident } from '../../incident/IncidentContext';

/** A download causes no live update, which would make every phone pull. */
const REFETCH_INTERVAL_MS = 5_000;
const OUTCOME_LABELS = { started: 'Started', completed: 'Completed', interrupted: 'Interrupted' };

const urlStateSchema = z.object({ cursor: cursorSchema.optional() });

function FileCell({
  entry: { fileName, recordCount, filters },
}: {
  entry: ExportLogEntry;
}): ReactNode {
  const getFilterLabels = useFilterLabels();
  const details = [
    filters?.counted
      ? formatCount(recordCount, 'counted property', 'counted properties')
      : formatCount(recordCount, 'record'),
    ...getFilterLabels(filters ?? {}),
  ];
  return (
    <Box style={{ overflowWrap: 'anywhere' }}>
      <CaptionedText caption={details.join(' · ')}>{fileName}</CaptionedText>
    </Box>
  );
}

const COLUMNS: Column<ExportLogEntry>[] = [
  { header: 'File', renderCell: entry => <FileCell entry={entry} /> },
  {
    header: 'Downloaded by',
    renderCell: ({ userName, startedAt }) => (
      <CaptionedText caption={formatDateTime(startedAt)}>{userName}</CaptionedText>
    ),
  },
  {
    header: 'Personal data',
    renderCell: ({ personalData, specialNeeds }) =>
      personalData ? (
        <Badge color={specialNeeds ? 'error' : 'warning'} miw="max-content">
          Included{specialNeeds && ', with special needs'}
        </Badge>
      ) : (
        <Text c="dimmed">Left out</Text>
      ),
  },
  {
    header: 'Result',
    renderCell: ({ outcome }) => (
      <Text c={outcome === 'interrupted' ? 'error' : undefined}>{OUTCOME_LABELS[outcome]}</Text>
    ),
  },
];

export function ExportLog(): ReactNode {
  const { id } = useIncident();
  const [query] = useUrlState(urlStateSchema);
  const logQuery = useApiQuery(
    'listExportLog',
    { params: { id }, query },
    { placeholderData: keepPreviousData, refetchInterval: REFETCH_INTERVAL_MS, staleTime: 0 },
  );
  return (
    <QueryState query={logQuery}>
      {({ entries, cursor }) => (
        <>
          <Panel isFlush>
            <DataTable
              label="Export log"
              columns={COLUMNS}
              rows={entries}
              emptyState={{
                icon: IoDownloadOutline,
                title: 'Nothing downloaded yet',
                description:
                  'Each export, report and property sheet appears here, with who downloaded it.',
              }}
            />
          </Panel>
          <Pager nextCursor={cursor} isLoading={logQuery.isPlaceholderData} />
        </>
      )}
    </QueryState>
  );
}
