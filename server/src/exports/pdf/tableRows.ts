import { LIGHT_PALETTE, type TableColumn } from '@aftermark/domain';
import { getLineHeight, TEXT_STYLES, type TextStyle } from './pdfStyles';
import type { PdfWriter, TextBlock } from './PdfWriter';

export const CELL_PADDING_X = 4;
const CELL_PADDING_Y = 3;
const MARKER = { radius: 2.75, width: 10 };
export const ROW_HEIGHT = getLineHeight(TEXT_STYLES.body) + 2 * CELL_PADDING_Y - 1;

export interface SizedColumn extends TableColumn {
  width: number;
}

export interface Cell {
  text: string;
  style: TextStyle;
  /** The color of a dot before the text. */
  markerColor?: string;
}

export interface RowLayout {
  height: number;
  /** Draws the row at the writer's `y` and moves below it. */
  drawRow(backgroundColor?: string): void;
}

/** Scales the widths of `columns` so that they fill the page. */
export function fitColumns<Column extends SizedColumn>(
  writer: PdfWriter,
  columns: Column[],
): Column[] {
  const scale = writer.width / columns.reduce((sum, { width }) => sum + width, 0);
  return columns.map(column => ({ ...column, width: column.width * scale }));
}

/** Text wraps and is never truncated. Numbers stay on one line, aligned to the right. */
export function layOutRow(
  writer: PdfWriter,
  columns: SizedColumn[],
  cells: Cell[],
  minHeight = 0,
): RowLayout {
  let columnLeft = writer.left;
  const boxes = cells.map((cell, index) => {
    const column = columns[index]!;
    const indent = cell.markerColor ? MARKER.width : 0;
    const x = columnLeft + CELL_PADDING_X + indent;
    const width = column.width - 2 * CELL_PADDING_X - indent;
    columnLeft += column.width;
    return {
      cell,
      x,
      width,
      lines: column.type === 'text' ? writer.wrapText(cell.text, cell.style, width) : null,
    };
  });
  const lineCount = Math.max(...boxes.map(({ lines }) => lines?.length ?? 1));
  const textHeight = ROW_HEIGHT + (lineCount - 1) * getLineHeight(TEXT_STYLES.body);
  const height = Math.max(textHeight, minHeight);

  return {
    height,
    drawRow(backgroundColor) {
      const { document } = writer;
      const top = writer.y + (height - textHeight) / 2;
      if (backgroundColor)
        document.rect(writer.left, writer.y, writer.width, height).fill(backgroundColor);
      for (const { cell, x } of boxes) {
        if (!cell.markerColor) continue;
        document
          .circle(x - MARKER.width + MARKER.radius, top + ROW_HEIGHT / 2, MARKER.radius)
          .fill(cell.markerColor);
      }
      writer.drawBlocks(
        boxes.map(({ cell: { text, style }, x, width, lines }): TextBlock => {
          const y = top + CELL_PADDING_Y + (TEXT_STYLES.body.size - style.size) / 2;
          return lines
            ? { lines, style, x, y }
            : writer.fitText(text, style, { x, y, width, align: 'right' });
        }),
      );
      writer.y += height;
      writer.drawRule();
    },
  };
}

export function drawHeaderRow(writer: PdfWriter, columns: SizedColumn[]): void {
  const cells = columns.map(({ header }) => ({ text: header, style: TEXT_STYLES.columnHeader }));
  layOutRow(writer, columns, cells).drawRow();
  writer.drawRule(LIGHT_PALETTE.inputBorder);
}
