import {
  formatAddress,
  formatRowSource,
  isChangedRow,
  NOT_RECORDED_LABEL,
  type FormerImportRow,
  type ImportRowPair,
  type SheetPreview,
} from '@aftermark/domain';
import { Badge, NativeSelect, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import type { Column } from '../../components/DataTable';
import { RowListPanel } from './RowListPanel';
import type { DraftOptions } from './useImportDraft';

const STATE_NOTES: Record<NonNullable<FormerImportRow['state']>, string> = {
  approved: 'The approved record counts until this change is approved.',
  corrected: 'This also replaces a correction made in Aftermark.',
  excluded: 'The record is excluded, and stays so.',
};

const ANSWER_ITEMS = [
  { value: 'changed', label: 'Changed' },
  { value: 'new', label: 'New' },
];

function ChangeList({ changes }: Pick<ImportRowPair, 'changes'>): ReactNode {
  return changes.map(({ label, formerValue, value }, index) => (
    <Text key={index} size="sm" miw="14rem" lineClamp={3} style={{ overflowWrap: 'anywhere' }}>
      <Text span inherit c="dimmed">
        {label}: {formerValue ?? NOT_RECORDED_LABEL} →
      </Text>{' '}
      <strong>{value ?? NOT_RECORDED_LABEL}</strong>
    </Text>
  ));
}

interface ChangedRowsPanelProps {
  sheet: SheetPreview;
  options: DraftOptions;
  onChange: (similarRowExceptions: number[]) => void;
}

/** The rows that replace or resemble an earlier one. Each of the latter can have its own answer. */
export function ChangedRowsPanel({
  sheet: { rowPairs, pairCount },
  options,
  onChange,
}: ChangedRowsPanelProps): ReactNode {
  const { similarRows, similarRowExceptions = [] } = options;

  function renderAnswer(pair: ImportRowPair): ReactNode {
    if (!pair.isUncertain) return <Badge color="info">Changed</Badge>;
    if (!similarRows) return <Badge color="warning">Needs an answer</Badge>;
    const otherNumbers = similarRowExceptions.filter(rowNumber => rowNumber !== pair.rowNumber);
    return (
      <NativeSelect
        aria-label={`Answer for row ${pair.rowNumber}`}
        data={ANSWER_ITEMS}
        value={isChangedRow(pair, options) ? 'changed' : 'new'}
        onChange={({ currentTarget: { value } }) =>
          onChange(value === similarRows ? otherNumbers : [...otherNumbers, pair.rowNumber])
        }
      />
    );
  }

  const columns: Column<ImportRowPair>[] = [
    {
      header: 'Address',
      width: '32%',
      renderCell: pair => (
        <>
          <Text fw={600}>{formatAddress(pair)}</Text>
          <Caption>
            Row {pair.rowNumber} and {formatRowSource(pair.formerRow)}
          </Caption>
        </>
      ),
    },
    {
      header: 'Differences',
      renderCell: pair => (
        <>
          <ChangeList changes={pair.changes} />
          {pair.formerRow.state && isChangedRow(pair, options) && (
            <Caption c="warning">{STATE_NOTES[pair.formerRow.state]}</Caption>
          )}
        </>
      ),
    },
    { header: 'Import as', width: 170, renderCell: renderAnswer },
  ];
  return (
    <RowListPanel
      title="Changed and similar rows"
      columns={columns}
      rows={rowPairs}
      rowCount={pairCount}
    />
  );
}
