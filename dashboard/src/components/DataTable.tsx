import { Table, UnstyledButton, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowDown, IoArrowUp, IoSwapVertical } from 'react-icons/io5';
import classes from './DataTable.module.css';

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
  getRowKey: (row: Row) => string;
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

export function DataTable<Row>({
  label,
  columns,
  rows,
  getRowKey,
}: DataTableProps<Row>): ReactNode {
  return (
    <div className={classes.scrollContainer} role="group" aria-label={label} tabIndex={0}>
      <Table aria-label={label} highlightOnHover>
        <Table.Thead bg="transparent">
          <Table.Tr>
            {columns.map(column => (
              <HeaderCell key={column.header} {...column} />
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.map(row => (
            <Table.Tr key={getRowKey(row)} pos="relative">
              {columns.map(({ header, align, visibleFrom, renderCell }) => (
                <Table.Td key={header} ta={align} visibleFrom={visibleFrom}>
                  {renderCell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
