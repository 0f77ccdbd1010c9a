import { formatInteger, formatMoney } from '../presentation/format';

/** `money` and `moneyRate` are cents; `date` and `timestamp` are ISO 8601 text. */
export type CellType =
  'text' | 'integer' | 'decimal' | 'money' | 'moneyRate' | 'percent' | 'date' | 'timestamp';

/** `null` is unknown. */
export type CellValue = string | number | null;

export interface TableColumn {
  header: string;
  type: CellType;
  /** The values are differences, shown with their sign. */
  isChange?: boolean;
}

/** A column of a table that has one row for each `Source`. */
export interface RecordColumn<Source> extends TableColumn {
  getCell(source: Source): CellValue;
}

export interface TableRow {
  cells: CellValue[];
  isTotal?: boolean;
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
  return columns.map((column, index) => (index === 0 ? column : { ...column, type: valueType }));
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
      return formatMoney(Math.round(value / 100) * 100);
    case 'moneyRate':
      return formatMoney(Math.round(value));
    case 'percent':
      // Rounding down keeps 99.6% from reading as a threshold that has been met.
      return `${formatInteger(Math.floor(value))}%`;
    case 'integer':
      return formatInteger(value);
    default:
      return String(value);
  }
}
