import {
  getCells,
  getRowColumns,
  type CellType,
  type CellValue,
  type RecordColumn,
  type ReportTable,
  type TableColumn,
} from '@aftermark/domain';
import type { Worksheet } from 'exceljs';
import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import type { FileContent } from './downloadSender';
import {
  createCellStyle,
  createHeaderStyle,
  NOTE_STYLE,
  TITLE_STYLE,
  type CellStyle,
} from './workbookStyles';

/** ExcelJS ignores backpressure, so its compressor needs a turn of the event loop this often. */
const CELLS_PER_TURN = 400;
/** Excel refuses a longer cell. The merged notes of four visits can exceed it. */
const MAX_CELL_LENGTH = 32_767;
const TRUNCATION_NOTICE = '… (The CSV export has the full text.)';
const HEADER_HEIGHT_PT = 32;
/** Widths are in characters. */
const MAX_COLUMN_WIDTH = 48;
const MIN_COLUMN_WIDTHS: Record<CellType, number> = {
  text: 16,
  integer: 12,
  decimal: 13,
  money: 19,
  moneyRate: 12,
  percent: 12,
  wholePercent: 12,
  date: 14,
  timestamp: 23,
};
const PAGE_SETUP = { orientation: 'landscape', fitToPage: true, fitToHeight: 0 } as const;

export interface WorkbookWriter {
  /** Adds a sheet with `tables` below one another. */
  addTableSheet(name: string, tables: ReportTable[]): void;
  /** Adds a sheet with one header row, then one row for each source. */
  addRecordSheet<Source>(
    name: string,
    columns: readonly RecordColumn<Source>[],
    batches: AsyncIterable<Source[]>,
  ): FileContent;
  endWorkbook(): FileContent;
}

/** Text is stored in a string cell, which a spreadsheet never evaluates. */
function toExcelValue(value: CellValue, type: CellType): CellValue | Date {
  if (value === null) return null;
  if (typeof value === 'number')
    return type === 'integer' || type === 'decimal' ? value : value / 100;
  if (type === 'date' || type === 'timestamp') return new Date(value);
  // XML forbids these two code points, and Excel decodes `_x0041_` unless its underscore is escaped.
  const text = value.replace(/[\ufffe\uffff]/g, '\ufffd').replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  if (text.length <= MAX_CELL_LENGTH) return text;
  return text.slice(0, MAX_CELL_LENGTH - TRUNCATION_NOTICE.length) + TRUNCATION_NOTICE;
}

function appendRow(
  sheet: Worksheet,
  values: (CellValue | Date)[],
  styles: CellStyle[],
  heightPt?: number,
): void {
  const row = sheet.addRow([]);
  values.forEach((value, index) => {
    if (value !== null) Object.assign(row.getCell(index + 1), { value, style: styles[index] });
  });
  if (heightPt) row.height = heightPt;
  row.commit();
}

function appendHeader(sheet: Worksheet, columns: readonly TableColumn[], heightPt?: number): void {
  const headers = columns.map(column => column.header);
  appendRow(sheet, headers, columns.map(createHeaderStyle), heightPt);
}

function appendCells(
  sheet: Worksheet,
  columns: readonly TableColumn[],
  cells: CellValue[],
  styles: CellStyle[],
): void {
  const values = cells.map((cell, index) => toExcelValue(cell, columns[index]!.type));
  appendRow(sheet, values, styles);
}

/** Has an effect only before the sheet's first row. */
function widenColumns(
  sheet: Worksheet,
  columns: readonly TableColumn[],
  cells: CellValue[] = [],
): void {
  columns.forEach(({ type }, index) => {
    const column = sheet.getColumn(index + 1);
    const textWidth = type === 'text' ? String(cells[index] ?? '').length + 2 : 0;
    const width = Math.max(column.width ?? 0, MIN_COLUMN_WIDTHS[type], textWidth);
    column.width = Math.min(width, MAX_COLUMN_WIDTH);
  });
}

export async function createWorkbookWriter(createdAt: string): Promise<WorkbookWriter> {
  const { default: excel } = await import('exceljs');
  const output = new PassThrough();
  const workbook = new excel.stream.xlsx.WorkbookWriter({ stream: output, useStyles: true });
  workbook.creator = workbook.lastModifiedBy = 'Aftermark';
  workbook.created = workbook.modified = new Date(createdAt);

  return {
    addTableSheet(name, tables) {
      const sheet = workbook.addWorksheet(name, { pageSetup: PAGE_SETUP });
      for (const { columns, rows } of tables) {
        for (const row of rows) widenColumns(sheet, getRowColumns(columns, row), row.cells);
      }
      for (const { title, note, columns, rows } of tables) {
        appendRow(sheet, [toExcelValue(title, 'text')], [TITLE_STYLE]);
        if (note) appendRow(sheet, [note], [NOTE_STYLE]);
        appendHeader(sheet, columns);
        for (const row of rows) {
          const rowColumns = getRowColumns(columns, row);
          const styles = rowColumns.map(column => createCellStyle(column, row.isTotal));
          appendCells(sheet, rowColumns, row.cells, styles);
        }
        appendRow(sheet, [], []);
      }
      sheet.commit();
    },

    async *addRecordSheet(name, columns, batches) {
      const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
      sheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };
      // ExcelJS caches a style by object identity.
      const styles = columns.map(column => createCellStyle(column));
      const rowsPerTurn = Math.ceil(CELLS_PER_TURN / columns.length);
      let rowCount = 0;
      widenColumns(sheet, columns);
      for await (const batch of batches) {
        const rows = batch.map(source => getCells(columns, source));
        if (rowCount === 0) {
          for (const cells of rows) widenColumns(sheet, columns, cells);
          appendHeader(sheet, columns, HEADER_HEIGHT_PT);
        }
        for (const cells of rows) {
          appendCells(sheet, columns, cells, styles);
          if (++rowCount % rowsPerTurn > 0) continue;
          await setImmediate();
          while (output.readableLength > 0) yield output.read();
        }
      }
      if (rowCount === 0) appendHeader(sheet, columns, HEADER_HEIGHT_PT);
      sheet.commit();
    },

    async *endWorkbook() {
      workbook.commit().catch(error => output.destroy(error));
      yield* output;
    },
  };
}
