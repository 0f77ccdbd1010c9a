import { formatCount, formatInteger, type SkippedRowGroup } from '@aftermark/domain';
import { Badge, Button, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useApiClient } from '../../api/ApiContext';
import { getErrorMessage, showWarning } from '../../api/feedback';
import { Caption } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import type { SheetUpload } from './useImportDraft';

const LISTED_CAUSE_COUNT = 20;
const LISTED_ROW_COUNT = 8;

/** "Rows 4, 9, 12 and 30 more". */
function formatRowNumbers({ rowNumbers, count }: SkippedRowGroup): string {
  const remainder =
    count > LISTED_ROW_COUNT ? ` and ${formatInteger(count - LISTED_ROW_COUNT)} more` : '';
  return `${count === 1 ? 'Row' : 'Rows'} ${rowNumbers.slice(0, LISTED_ROW_COUNT).join(', ')}${remainder}`;
}

const COLUMNS: Column<SkippedRowGroup>[] = [
  {
    header: 'Cause',
    renderCell: group => (
      <>
        <Text>{group.message}</Text>
        <Caption>{formatRowNumbers(group)}</Caption>
      </>
    ),
  },
  {
    header: 'Status',
    width: 150,
    renderCell: ({ reason }) =>
      reason === 'unreadable' ? (
        <Badge color="error">Can’t be read</Badge>
      ) : (
        <Badge color="mutedText">Skipped</Badge>
      ),
  },
  { header: 'Rows', align: 'right', width: 90, renderCell: ({ count }) => formatInteger(count) },
];

function saveCsvFile(bytes: Uint8Array): void {
  const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: 'unreadable-rows.csv' }).click();
  URL.revokeObjectURL(href);
}

export function SkippedRowsPanel({
  groups,
  upload,
}: {
  groups: SkippedRowGroup[];
  upload: SheetUpload;
}): ReactNode {
  const client = useApiClient();
  const download = useMutation({
    mutationFn: () => client.extractUnreadableRows(upload),
    onSuccess: saveCsvFile,
    onError: error => showWarning(getErrorMessage(error)),
  });
  if (groups.length === 0) return null;
  const unreadableGroups = groups.filter(({ reason }) => reason === 'unreadable');
  const unlistedCount = unreadableGroups.length - LISTED_CAUSE_COUNT;
  return (
    <Panel
      title="Rows left out"
      isFlush
      actions={
        unreadableGroups.length > 0 && (
          <Button
            variant="default"
            size="sm"
            leftSection={<IoDownloadOutline />}
            loading={download.isPending}
            onClick={() => download.mutate()}
          >
            Download unreadable rows
          </Button>
        )
      }
    >
      <DataTable
        label="Rows left out"
        columns={COLUMNS}
        rows={[
          ...unreadableGroups.slice(0, LISTED_CAUSE_COUNT),
          ...groups.filter(({ reason }) => reason !== 'unreadable'),
        ]}
        getRowKey={({ message }) => message}
      />
      {unlistedCount > 0 && (
        <Caption px="md" py="sm">
          The download also has {formatCount(unlistedCount, 'other cause')}.
        </Caption>
      )}
    </Panel>
  );
}
