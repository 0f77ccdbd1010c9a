import { formatInteger, formatMoney } from '../presentation/format';

/** `money` and `moneyRate` are cents; `date` and `timestamp` are ISO 8601 text. */
export type CellType =
  | 'text'
  | 'integer'
  | 'decimal'
  | 'money'
  | 'moneyRate'
  | 'percent'
  | 'wholePercent'
  | 'date'
  | 'timestamp';

/** `null` is unknown. A numeric column can hold a label, such as "Not estimated". */
export type CellValue = string | number | null;

export interface TableColumn {
  header: string;
  type: CellType;
  /** The values are differences, shown with their sign. */
  isChange?: boolean;
  /** The values are sentences, which a workbook wraps. A row's `valueType` does not apply. */
  isProse?: boolean;
}

/** A column of a table that has one row for each `Source`. */
export interface RecordColumn<Source> extends TableColumn {
  getCell(source: Source): CellValue;
}

export interface TableRow {
  cells: CellValue[];
  isTotal?: boolean;
  /** It qualifies the row above, and is muted. */
  isNote?: boolean;
  /** Replaces the type of each column after the first. */
  valueType?: CellType;
}

/** The model from which the dashboard, the PDF and the workbook render one part of a report. */
export interface ReportTable {
  title: string;
  note?: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export function createColumns(type: CellType, ...headers: string[]): TableColumn[] {
  return headers.map(header => ({ header, type }));
}

export function getCells<Source>(
  columns: readonly RecordColumn<Source>[],
  source: Source,
): CellValue[] {
  return columns.map(column => column.getCell(source));
}

export function getRowColumns(
  columns: readonly TableColumn[],
  { valueType }: TableRow,
): readonly TableColumn[] {
  if (!valueType) return columns;
  return columns.map((column, index) =>
    index === 0 || column.isProse ? column : { ...column, type: valueType },
  );
}

/** False when every figure is 0 or unknown. A report leaves such a table out. */
export function hasFigures({ columns, rows }: ReportTable): boolean {
  return rows.some(row => row.cells.some((cell, index) => cell && columns[index]!.type !== 'text'));
}

export function formatRoundedMoney(cents: number): string {
  return formatMoney(Math.round(cents / 100) * 100);
}

/** Display text. `money` is rounded to the dollar. */
export function formatCell(
  value: CellValue,
  { type, isChange }: Omit<TableColumn, 'header'>,
): string {
  if (typeof value !== 'number') return value ?? '–';
  if (isChange && value !== 0) {
    return `${value < 0 ? '−' : '+'}${formatCell(Math.abs(value), { type })}`;
  }
  switch (type) {
    case 'money':
      return formatRoundedMoney(value);
    case 'moneyRate':
      return formatMoney(Math.round(value));
    case 'percent':
      return `${value.toFixed(1)}%`;
    case 'wholePercent':
      return `${value.toFixed(0)}%`;
    case 'integer':
      return formatInteger(value);
    default:
      return String(value);
  }
}
