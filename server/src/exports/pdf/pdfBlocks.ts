import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatInteger,
  formatLoss,
  formatRoundedMoney,
  getTotalLoss,
  LIGHT_PALETTE,
  sumNumbers,
  type Designation,
} from '@aftermark/domain';
import { CORNER_RADIUS, getLineHeight, RULE_WIDTH, SECTION_GAP, TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';

const FACT_PADDING = 9;
const FACT_GAP = 12;
const TILE = { height: 58, gap: 6, padding: 8, stripeHeight: 2.5 };

export type TileName = 'counted' | Designation | 'estimatedLoss';

export interface Tile {
  label: string;
  value: string;
  caption: string;
  color: string;
  /** The width, relative to the other tiles. */
  weight: number;
}

export function writeTitle(writer: PdfWriter, eyebrow: string, title: string): void {
  writer.writeParagraphs(eyebrow.toUpperCase(), TEXT_STYLES.eyebrow);
  writer.writeParagraphs(title.replace(/\s+/g, ' '), TEXT_STYLES.title);
  writer.y += 8;
}

/** Writes labeled values side by side between two rules. */
export function writeFacts(
  writer: PdfWriter,
  valuesByLabel: Record<string, [value: string, detail?: string]>,
): void {
  const { label: labelStyle, fact, note } = TEXT_STYLES;
  const facts = Object.entries(valuesByLabel);
  const pitch = (writer.width + FACT_GAP) / facts.length;
  const cells = facts.map(([label, [value, detail]]) => ({
    label: label.toUpperCase(),
    valueLines: writer.wrapText(value, fact, pitch - FACT_GAP),
    detailLines: detail ? writer.wrapText(detail, note, pitch - FACT_GAP) : [],
  }));
  const valueOffset = FACT_PADDING + getLineHeight(labelStyle) + 2;
  const textHeights = cells.map(
    cell =>
      cell.valueLines.length * getLineHeight(fact) + cell.detailLines.length * getLineHeight(note),
  );
  const height = valueOffset + Math.max(...textHeights) + FACT_PADDING;

  writer.ensureSpace(height);
  writer.drawRule();
  cells.forEach(({ label, valueLines, detailLines }, index) => {
    const x = writer.left + index * pitch;
    writer.drawLines([label], labelStyle, x, writer.y + FACT_PADDING);
    const valueHeight = writer.drawLines(valueLines, fact, x, writer.y + valueOffset);
    writer.drawLines(detailLines, note, x, writer.y + valueOffset + valueHeight);
  });
  writer.y += height;
  writer.drawRule();
  writer.y += SECTION_GAP;
}

/** The record count, each designation and the loss. */
export function buildTotalTiles(
  countLabel: string,
  totals: Record<TileName | 'withoutValue', number>,
  captions: Record<'counted' | 'estimatedLoss', string>,
): Tile[] {
  const color = LIGHT_PALETTE.accent;
  const count = formatInteger(totals.counted);
  const loss = formatLoss(getTotalLoss(totals), formatRoundedMoney);
  return [
    { label: countLabel, value: count, caption: captions.counted, color, weight: 1.2 },
    ...DESIGNATIONS.map(name => ({
      label: DESIGNATION_LABELS[name],
      value: formatInteger(totals[name]),
      caption: `${((100 * totals[name]) / (totals.counted || 1)).toFixed(1)}% of total`,
      color: DESIGNATION_COLORS[name].background,
      weight: 1,
    })),
    { label: 'Estimated loss', value: loss, caption: captions.estimatedLoss, color, weight: 1.75 },
  ];
}

export function writeTiles(writer: PdfWriter, tiles: Tile[]): void {
  const { document } = writer;
  const { card, border } = LIGHT_PALETTE;
  const weightSum = sumNumbers(tiles.map(tile => tile.weight));
  const unitWidth = (writer.width - TILE.gap * (tiles.length - 1)) / weightSum;

  writer.ensureSpace(TILE.height);
  const { y } = writer;
  let x = writer.left;
  for (const { label, value, caption, color, weight } of tiles) {
    const width = unitWidth * weight;
    document
      .lineWidth(RULE_WIDTH)
      .roundedRect(x, y, width, TILE.height, CORNER_RADIUS)
      .fillAndStroke(card, border);
    document.save().roundedRect(x, y, width, TILE.height, CORNER_RADIUS).clip();
    document.rect(x, y, width, TILE.stripeHeight).fill(color).restore();

    const box = { x: x + TILE.padding, width: width - 2 * TILE.padding };
    writer.drawText(label.toUpperCase(), TEXT_STYLES.label, { ...box, y: y + 10 });
    writer.drawText(value, TEXT_STYLES.figure, { ...box, y: y + 20 });
    writer.drawText(caption, TEXT_STYLES.note, { ...box, y: y + 42 });
    x += width + TILE.gap;
  }
  writer.y += TILE.height + SECTION_GAP;
}

/** Writes a heading on a page that also has room for `contentHeight` below it. */
export function writeHeading(
  writer: PdfWriter,
  { title, note }: { title: string; note?: string },
  contentHeight: number,
): void {
  const noteLines = note ? writer.wrapText(note, TEXT_STYLES.note, writer.width) : [];
  const gap = 5;
  writer.ensureSpace(
    getLineHeight(TEXT_STYLES.heading) +
      noteLines.length * getLineHeight(TEXT_STYLES.note) +
      gap +
      contentHeight,
  );
  writer.y += writer.drawLines([title], TEXT_STYLES.heading, writer.left, writer.y);
  writer.y += writer.drawLines(noteLines, TEXT_STYLES.note, writer.left, writer.y) + gap;
}
