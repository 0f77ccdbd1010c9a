import {
  formatAddress,
  formatRowSource,
  STRUCTURE_TYPE_SHORT_LABELS,
  type FormerImportRow,
  type SheetPreview,
} from '@aftermark/domain';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import type { Column } from '../../components/DataTable';
import { RowListPanel } from './RowListPanel';

const COLUMNS: Column<FormerImportRow>[] = [
  {
    header: 'Address',
    renderCell: row => (
      <>
        <Text fw={600}>{formatAddress(row)}</Text>
        <Caption>From {formatRowSource(row)}</Caption>
      </>
    ),
  },
  { header: 'Designation', renderCell: row => <DesignationBadge designation={row.designation} /> },
  { header: 'Type', renderCell: row => STRUCTURE_TYPE_SHORT_LABELS[row.structureType] },
];

export function MissingRowsPanel({ sheet }: { sheet: SheetPreview }): ReactNode {
  return (
    <RowListPanel
      title="Earlier rows that this file drops"
      columns={COLUMNS}
      rows={sheet.missingRows}
      rowCount={sheet.missingCount}
    />
  );
}
