import {
  formatCell,
  getRowColumns,
  LIGHT_PALETTE,
  type ReportTable,
  type TableColumn,
  type TableRow,
} from '@aftermark/domain';
import { writeHeading } from './pdfBlocks';
import { SECTION_GAP, TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';
import {
  CELL_PADDING_X,
  drawHeaderRow,
  fitColumns,
  layOutRow,
  ROW_HEIGHT,
  type Cell,
  type SizedColumn,
} from './tableRows';

/** A table of up to this many rows is not split between pages. */
const UNSPLIT_ROW_COUNT = 14;
const MIN_ROWS_BEFORE_SPLIT = 4;
const MIN_CONTENT_WIDTH = 26;
const MAX_TEXT_WIDTH = 96;
/** Remaining width goes to the columns after the first, up to this much each; the first gets the rest. */
const MAX_EXTRA_WIDTH = 18;

function toCells(columns: TableColumn[], row: TableRow): Cell[] {
  return getRowColumns(columns, row).map((column, index) => {
    const value = row.cells[index] ?? null;
    const style = value && !row.isNote ? TEXT_STYLES.body : TEXT_STYLES.muted;
    return { text: formatCell(value, column), style: row.isTotal ? TEXT_STYLES.strong : style };
  });
}

function sizeColumns(writer: PdfWriter, columns: TableColumn[], rows: Cell[][]): SizedColumn[] {
  const widths = columns.map(({ header, type }, index) => {
    const contentWidth = rows.reduce(
      (width, cells) =>
        Math.max(width, writer.measureText(cells[index]!.text, cells[index]!.style)),
      Math.max(MIN_CONTENT_WIDTH, writer.measureText(header, TEXT_STYLES.columnHeader)),
    );
    return (
      Math.ceil(type === 'text' ? Math.min(contentWidth, MAX_TEXT_WIDTH) : contentWidth) +
      2 * CELL_PADDING_X
    );
  });
  const remainingWidth = Math.max(
    0,
    widths.reduce((rest, width) => rest - width, writer.width),
  );
  const extraWidth = Math.min(MAX_EXTRA_WIDTH, remainingWidth / columns.length);
  const firstExtraWidth = remainingWidth - extraWidth * (columns.length - 1);
  return fitColumns(
    writer,
    columns.map((column, index) => ({
      ...column,
      width: widths[index]! + (index === 0 ? firstExtraWidth : extraWidth),
    })),
  );
}

export function writeReportTable(writer: PdfWriter, table: ReportTable): void {
  const cellRows = table.rows.map(row => toCells(table.columns, row));
  const columns = sizeColumns(writer, table.columns, cellRows);
  const layouts = cellRows.map(cells => layOutRow(writer, columns, cells));
  const leadingRows =
    layouts.length <= UNSPLIT_ROW_COUNT ? layouts : layouts.slice(0, MIN_ROWS_BEFORE_SPLIT);

  writeHeading(
    writer,
    table,
    leadingRows.reduce((sum, { height }) => sum + height, ROW_HEIGHT),
  );
  drawHeaderRow(writer, columns);
  layouts.forEach(({ height, drawRow }, index) => {
    if (writer.ensureSpace(height)) {
      writeHeading(writer, { title: `${table.title}, continued` }, 0);
      drawHeaderRow(writer, columns);
    }
    drawRow(table.rows[index]!.isTotal ? LIGHT_PALETTE.inset : undefined);
  });
  writer.y += SECTION_GAP;
}
