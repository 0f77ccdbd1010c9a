// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- dependents compile this file from source
/// <reference path="./papaparse.d.ts" />
import papaparse from 'papaparse';
import type { CellValue, RecordColumn, TableColumn } from './table';

/** Excel decodes a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Includes the full-width forms, which Excel also evaluates in some locales. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;

function encodeLines(rows: CellValue[][], quotes: boolean[]): string {
  if (rows.length === 0) return '';
  return (
    papaparse.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START, quotes }) + LINE_END
  );
}

/** Restores a cell's text to what it was before `encodeCsvRows` guarded it. */
export function removeFormulaGuard(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text.slice(1)) ? text.slice(1) : text;
}

export function encodeCsvHeader(columns: readonly TableColumn[]): string {
  return BYTE_ORDER_MARK + encodeLines([columns.map(column => column.header)], []);
}

/**
 * Money is written in dollars. Text that a spreadsheet would evaluate gets a leading apostrophe.
 * All text is quoted, so that it stays in its cell where the delimiter is a semicolon or a tab.
 */
export function encodeCsvRows<Source>(
  columns: readonly RecordColumn<Source>[],
  sources: readonly Source[],
): string {
  const rows = sources.map(source =>
    columns.map(({ getCell, type }) => {
      const value = getCell(source);
      return type === 'money' && typeof value === 'number' ? (value / 100).toFixed(2) : value;
    }),
  );
  const isTextByColumn = columns.map(({ type }) => type === 'text');
  return encodeLines(rows, isTextByColumn);
}
