import { formatCell, getRowColumns, type ReportTable, type TableRow } from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';

const NARROW_COLUMN_COUNT = 4;

export function ReportTablePanel({ table }: { table: ReportTable }): ReactNode {
  const { title, note, rows } = table;
  const columns = table.columns.map(({ header, type }, index): Column<TableRow> => ({
    header,
    // Tables with equal columns then align with each other.
    width: index === 0 && table.columns.length > NARROW_COLUMN_COUNT ? '20%' : undefined,
    align: type === 'text' ? undefined : 'right',
    renderCell: row => {
      const value = row.cells[index] ?? null;
      const text = formatCell(value, getRowColumns(table.columns, row)[index]!);
      return (
        <Text
          span
          inherit
          fw={row.isTotal ? 700 : undefined}
          c={row.isTotal || (value && !row.isNote) ? undefined : 'dimmed'}
          style={index > 0 ? { whiteSpace: 'nowrap' } : undefined}
        >
          {text}
        </Text>
      );
    },
  }));
  return (
    <Panel title={title} isFlush>
      <DataTable label={title} columns={columns} rows={rows} />
      {note && (
        <Caption px="md" py="sm" style={{ borderTop: 'var(--border)' }}>
          {note}
        </Caption>
      )}
    </Panel>
  );
}
