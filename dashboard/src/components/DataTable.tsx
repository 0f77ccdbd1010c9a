import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import { useElementSize, useMergedRef } from '@mantine/hooks';
import {
  useLayoutEffect,
  useRef,
  useState,
  type ComponentProps,
  type Key,
  type ReactNode,
  type Ref,
} from 'react';
import { IoArrowDown, IoArrowUp, IoSwapVertical } from 'react-icons/io5';
import classes from './DataTable.module.css';
import { EmptyState } from './EmptyState';

export interface Column<Row> {
  header: string;
  renderCell: (row: Row) => ReactNode;
  isHeaderHidden?: boolean;
  align?: 'right';
  width?: number | string;
  /** Hides the column below this breakpoint. */
  visibleFrom?: 'xs' | 'sm' | 'md' | 'lg' | 'xl';
  /** `order` is `null` while the table is sorted by another column. */
  sorting?: { order: 'asc' | 'desc' | null; onToggle: () => void };
}

export const ACTIONS_COLUMN = {
  header: 'Actions',
  isHeaderHidden: true,
  align: 'right',
  width: '1%',
} as const;

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
  /** Defaults to the row's `id`, else to its index. */
  getRowKey?: (row: Row, index: number) => Key;
  /** Replaces a table without rows. */
  emptyState?: ComponentProps<typeof EmptyState>;
}

const SORT_INDICATORS = {
  asc: { Icon: IoArrowUp, ariaSort: 'ascending' },
  desc: { Icon: IoArrowDown, ariaSort: 'descending' },
  none: { Icon: IoSwapVertical, ariaSort: undefined },
} as const;

function HeaderCell<Row>({
  header,
  isHeaderHidden,
  align,
  width,
  visibleFrom,
  sorting,
}: Column<Row>): ReactNode {
  const { Icon, ariaSort } = SORT_INDICATORS[sorting?.order ?? 'none'];
  const label = isHeaderHidden ? <VisuallyHidden>{header}</VisuallyHidden> : header;
  return (
    <Table.Th scope="col" ta={align} w={width} visibleFrom={visibleFrom} aria-sort={ariaSort}>
      {sorting ? (
        <UnstyledButton className={classes.sortButton} onClick={sorting.onToggle}>
          {label}
          <Icon />
        </UnstyledButton>
      ) : (
        label
      )}
    </Table.Th>
  );
}

/** An overflow is remembered until the width changes, so that the layout that avoids it stays. */
function useOverflowDetection(): { ref: Ref<HTMLDivElement>; hasOverflowed: boolean } {
  const elementRef = useRef<HTMLDivElement>(null);
  const { ref: sizeRef, width } = useElementSize();
  const [overflowedWidth, setOverflowedWidth] = useState<number>();
  const hasOverflowed = width === overflowedWidth;
  // eslint-disable-next-line react-hooks/exhaustive-deps -- Any render can widen the content.
  useLayoutEffect(() => {
    const element = elementRef.current;
    if (element && element.scrollWidth > element.clientWidth) setOverflowedWidth(width);
  });
  return { ref: useMergedRef(elementRef, sizeRef), hasOverflowed };
}

/** A table that does not fit its container stacks the cells of each row. */
export function DataTable<Row extends object>({
  label,
  columns,
  rows,
  getRowKey = (row, index) => ('id' in row ? String(row.id) : index),
  emptyState,
}: DataTableProps<Row>): ReactNode {
  const { ref, hasOverflowed } = useOverflowDetection();
  if (emptyState && rows.length === 0) return <EmptyState {...emptyState} />;
  return (
    <div
      ref={ref}
      className={classes.scrollContainer}
      data-stacked={hasOverflowed || undefined}
      role="group"
      aria-label={label}
      tabIndex={0}
    >
      <Table aria-label={label} highlightOnHover>
        <Table.Thead bg="transparent">
          <Table.Tr>
            {columns.map(column => (
              <HeaderCell key={column.header} {...column} />
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map((row, index) => (
            <Table.Tr key={getRowKey(row, index)} pos="relative">
              {columns.map(
                ({ header, isHeaderHidden, align, visibleFrom, renderCell }, columnIndex) => (
                  <Table.Td
                    key={header}
                    className={classes.cell}
                    mod={{ align, label: columnIndex > 0 && !isHeaderHidden && header }}
                    visibleFrom={visibleFrom}
                  >
                    {renderCell(row)}
                  </Table.Td>
                ),
              )}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
