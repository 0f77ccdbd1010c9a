import { formatCell, LIGHT_PALETTE, type KeyFigure } from '@aftermark/domain';
import { writeFacts, writeHeading, writeTiles, writeTitle } from '../exports/pdf/pdfBlocks';
import { CORNER_RADIUS, getLineHeight, TEXT_STYLES } from '../exports/pdf/pdfStyles';
import type { PdfWriter } from '../exports/pdf/PdfWriter';
import { writeReportTable } from '../exports/pdf/writeReportTable';
import type { LayoutBlock } from './reportLayout';
import { writeMap } from './writeMap';

/** The height in points that must fit below a heading. */
export const LEADING_CONTENT_HEIGHT = 80;
const FIGURE_VALUE_STYLE = { ...TEXT_STYLES.figure, size: 13 };
const FIGURE = { minHeight: 44, detailOffset: 16, padding: 6 };
const NOTICE = { padding: 8, stripeWidth: 2.5, opacity: 0.08, gap: 12 };

/** Writes each label and value on one line, above their detail. */
function writeFigures(writer: PdfWriter, figures: KeyFigure[]): void {
  const { fact, note } = TEXT_STYLES;
  figures.forEach(({ label, value, type, detail }, index) => {
    const { left: x, y, width } = writer;
    if (index > 0) writer.drawRule(LIGHT_PALETTE.border, y - FIGURE.padding);
    writer.drawLines([label], fact, x, y + 1);
    writer.drawText(formatCell(value, { type }), FIGURE_VALUE_STYLE, {
      x: x + 0.55 * width,
      y: y - 2,
      width: 0.45 * width,
      align: 'right',
    });
    const lines = writer.wrapText(detail, note, width);
    const height = FIGURE.detailOffset + writer.drawLines(lines, note, x, y + FIGURE.detailOffset);
    writer.y += Math.max(FIGURE.minHeight, height + 2 * FIGURE.padding);
  });
}

function writeNotice(writer: PdfWriter, title: string, text: string): void {
  const { strong, body } = TEXT_STYLES;
  const inset = NOTICE.stripeWidth + NOTICE.padding;
  const lines = writer.wrapText(text, body, writer.width - 2 * inset);
  const height = (lines.length + 1) * getLineHeight(body) + 2 * NOTICE.padding;
  writer.ensureSpace(height);
  const { document, left, y, width } = writer;
  document.save().roundedRect(left, y, width, height, CORNER_RADIUS).clip();
  document.rect(left, y, NOTICE.stripeWidth, height).fill(LIGHT_PALETTE.warning);
  document.fillOpacity(NOTICE.opacity).rect(left, y, width, height).fill().restore();
  const titleHeight = writer.drawLines([title], strong, left + inset, y + NOTICE.padding);
  writer.drawLines(lines, body, left + inset, y + NOTICE.padding + titleHeight);
  writer.y += height + NOTICE.gap;
}

export function writeBlock(writer: PdfWriter, block: LayoutBlock): void {
  switch (block.kind) {
    case 'title':
      return writeTitle(writer, block.eyebrow, block.title);
    case 'heading':
      return writeHeading(writer, block, LEADING_CONTENT_HEIGHT);
    case 'facts':
      return writeFacts(writer, block.valuesByLabel);
    case 'tiles':
      return writeTiles(writer, block.tiles);
    case 'table':
      return writeReportTable(writer, block.table);
    case 'figures':
      return writeFigures(writer, block.figures);
    case 'map':
      return writeMap(writer, block.map);
    case 'notice':
      return writeNotice(writer, block.title, block.text);
    case 'paragraphs':
      writeHeading(writer, block, getLineHeight(TEXT_STYLES.body));
      return writer.writeParagraphs(block.text, TEXT_STYLES.body);
    case 'columns':
      writer.ensureSpace(block.height);
      return writer.writeSideBySide(block.blocks.map(column => () => writeBlock(writer, column)));
    case 'endOfFirstPage':
      if (writer.pageNumber === 1) writer.addPage();
  }
}
