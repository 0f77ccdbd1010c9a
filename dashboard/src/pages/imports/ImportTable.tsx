import { formatCount, formatDateTime, formatInteger, type ImportEntry } from '@aftermark/domain';
import { Badge, Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { IMPORT_TIMEOUT_MS } from '../../api/ApiContext';
import { useApiMutation } from '../../api/useApiMutation';
import { Caption } from '../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { ConfirmDialog } from '../../components/FormDialog';
import type { Tone } from '../../theme/mantineTheme';

const STATE_DISPLAYS: Record<ImportEntry['state'], { label: string; tone: Tone; hint?: string }> = {
  running: { label: 'Importing', tone: 'info' },
  interrupted: { label: 'Interrupted', tone: 'warning', hint: 'Import the file again to finish.' },
  finished: { label: 'Imported', tone: 'success' },
  partly_undone: { label: 'Partly undone', tone: 'warning', hint: 'Some records still count.' },
  undone: { label: 'Undone', tone: 'mutedText' },
};

function getFileLabel({ fileName }: ImportEntry): string {
  return fileName ?? 'Unnamed file';
}

export function ImportTable({ entries }: { entries: ImportEntry[] }): ReactNode {
  const [selectedEntry, setSelectedEntry] = useState<ImportEntry | null>(null);
  const undo = useApiMutation('undoImport', {
    hasInlineError: true,
    isIdempotent: true,
    getSuccessMessage: () => 'The import is undone.',
  });
  const columns: Column<ImportEntry>[] = [
    {
      header: 'File',
      renderCell: entry => (
        <>
          <Text fw={600}>{getFileLabel(entry)}</Text>
          <Caption>
            {entry.userName} · {formatDateTime(entry.createdAt)}
            {entry.removedCount > 0 &&
              ` · Excluded ${formatCount(entry.removedCount, 'earlier row')}`}
          </Caption>
        </>
      ),
    },
    {
      header: 'Records',
      align: 'right',
      renderCell: ({ createdCount, pendingCount }) =>
        formatInteger(createdCount) +
        (pendingCount > 0 ? ` of ${formatInteger(createdCount + pendingCount)}` : ''),
    },
    {
      header: 'Status',
      renderCell({ state }) {
        const { label, tone, hint } = STATE_DISPLAYS[state];
        return (
          <>
            <Badge color={tone}>{label}</Badge>
            {hint && <Caption>{hint}</Caption>}
          </>
        );
      },
    },
    {
      ...ACTIONS_COLUMN,
      renderCell: entry =>
        entry.state !== 'undone' && (
          <Button
            variant="default"
            size="sm"
            leftSection={<IoArrowUndoOutline />}
            aria-label={`Undo ${getFileLabel(entry)}`}
            onClick={() => setSelectedEntry(entry)}
          >
            Undo
          </Button>
        ),
    },
  ];
  return (
    <>
      <DataTable label="Imports" columns={columns} rows={entries} />
      {selectedEntry && (
        <ConfirmDialog
          title="Undo this import?"
          submitLabel="Undo import"
          tone="error"
          onSubmit={() =>
            undo.mutateAsync({ params: { id: selectedEntry.id }, timeoutMs: IMPORT_TIMEOUT_MS })
          }
          onClose={() => setSelectedEntry(null)}
        >
          <Text>
            This takes {formatCount(selectedEntry.createdCount, 'record')} from{' '}
            <strong>{getFileLabel(selectedEntry)}</strong> out of every total, also those that have
            been approved or corrected. They stay readable, excluded as “Wrong incident”. Earlier
            rows that it replaced or excluded count again. Field visits are not affected, and you
            can import the file again.
          </Text>
        </ConfirmDialog>
      )}
    </>
  );
}
