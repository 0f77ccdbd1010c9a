import { formatCount, formatInteger } from '@aftermark/domain';
import { Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Caption } from '../../components/Caption';
import { DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { ShowMoreButton } from './ShowMoreButton';

const COLLAPSED_ROW_COUNT = 8;

interface RowListPanelProps<Row> {
  title: string;
  columns: Column<Row>[];
  /** The first of `rowCount` rows. */
  rows: Row[];
  rowCount: number;
}

export function RowListPanel<Row extends object>({
  title,
  columns,
  rows,
  rowCount,
}: RowListPanelProps<Row>): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  if (rowCount === 0) return null;
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Panel title={title} isFlush>
      <DataTable label={title} columns={columns} rows={visibleRows} />
      {visibleRows.length < rowCount && (
        <Group justify="space-between" px="md" py="sm">
          <Caption>
            The first {formatInteger(visibleRows.length)} of {formatCount(rowCount, 'row')}
          </Caption>
          <ShowMoreButton
            hiddenCount={rows.length - visibleRows.length}
            noun="row"
            onClick={() => setIsExpanded(true)}
          />
        </Group>
      )}
    </Panel>
  );
}
