import type { CellType, CellValue, RecordColumn, TableColumn } from './table';

/** Excel decodes a CSV file as UTF-8 only when it starts with this mark. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Includes the full-width forms, which Excel also evaluates in some locales. */
const FORMULA_START = /^[=+\-@\t\r＝＋－＠]/;
/** Includes the characters that spreadsheets use as the delimiter in other locales. */
const QUOTED_CHARACTER = /[",;\t\r\n]/;
/** Lets most cells pass with one test. */
const NEEDS_ESCAPING = new RegExp(`${FORMULA_START.source}|${QUOTED_CHARACTER.source}`);

function encodeCell(value: CellValue, type: CellType): string {
  if (value === null) return '';
  if (typeof value === 'number') return type === 'money' ? (value / 100).toFixed(2) : String(value);
  if (!NEEDS_ESCAPING.test(value)) return value;
  const text = FORMULA_START.test(value) ? `'${value}` : value;
  return QUOTED_CHARACTER.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

export function encodeCsvHeader(columns: readonly TableColumn[]): string {
  const cells = columns.map(({ header }) => encodeCell(header, 'text'));
  return BYTE_ORDER_MARK + cells.join() + LINE_END;
}

/** Money is written in dollars. Text that a spreadsheet would evaluate gets a leading apostrophe. */
export function encodeCsvRows<Source>(
  columns: readonly RecordColumn<Source>[],
  sources: readonly Source[],
): string {
  let csv = '';
  for (const source of sources) {
    let delimiter = '';
    for (const { getCell, type } of columns) {
      csv += delimiter + encodeCell(getCell(source), type);
      delimiter = ',';
    }
    csv += LINE_END;
  }
  return csv;
}
