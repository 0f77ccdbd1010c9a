import {
  encodeCsvHeader,
  encodeCsvRows,
  groupItems,
  IMPORT_TARGET_DEFINITIONS,
  sanitizeText,
  type ImportTarget,
  type RecordColumn,
  type SkippedRowGroup,
} from '@aftermark/domain';
import type { SheetRow } from './readSheet';

export interface SkippedRow extends Pick<SkippedRowGroup, 'reason' | 'message'> {
  row: SheetRow;
}

const QUOTED_TEXT_LENGTH = 60;

/** "Damage designation “Moderate”". */
export function describeCell(target: ImportTarget, text: string): string {
  const { label } = IMPORT_TARGET_DEFINITIONS[target];
  if (text === '') return `${label} (blank)`;
  const ellipsis = text.length > QUOTED_TEXT_LENGTH ? '…' : '';
  return `${label} “${sanitizeText(text.slice(0, QUOTED_TEXT_LENGTH))}${ellipsis}”`;
}

export function markUnreadable(row: SheetRow, message: string): SkippedRow {
  return { row, reason: 'unreadable', message };
}

export function markImported(row: SheetRow): SkippedRow {
  return { row, reason: 'already_imported', message: 'Already in this incident' };
}

function sortByRowNumber(skippedRows: SkippedRow[]): SkippedRow[] {
  return skippedRows.toSorted((left, right) => left.row.rowNumber - right.row.rowNumber);
}

export function groupSkippedRows(skippedRows: SkippedRow[]): SkippedRowGroup[] {
  const groups = groupItems(sortByRowNumber(skippedRows), ({ message }) => message);
  return [...groups].map(([message, entries]) => ({
    reason: entries[0]!.reason,
    message,
    count: entries.length,
    rowNumbers: entries.map(({ row }) => row.rowNumber),
  }));
}

/** A CSV file that can be corrected and imported: the number and cause, then the row's own cells. */
export function encodeUnreadableRows(headers: string[], skippedRows: SkippedRow[]): string {
  const entries = sortByRowNumber(skippedRows.filter(({ reason }) => reason === 'unreadable'));
  const length = entries.reduce(
    (count, { row }) => Math.max(count, row.cells.length),
    headers.length,
  );
  const columns: RecordColumn<SkippedRow>[] = [
    { header: 'Original row', type: 'integer', getCell: ({ row }) => row.rowNumber },
    { header: 'Import problem', type: 'text', getCell: ({ message }) => message },
    ...Array.from({ length }, (_value, index): RecordColumn<SkippedRow> => ({
      header: headers[index] ?? '',
      type: 'text',
      getCell: ({ row }) => row.cells[index] || null,
    })),
  ];
  return encodeCsvHeader(columns) + encodeCsvRows(columns, entries);
}
