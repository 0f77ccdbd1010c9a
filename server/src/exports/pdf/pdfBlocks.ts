import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatCell,
  getTotalType,
  LIGHT_PALETTE,
  type Designation,
} from '@aftermark/domain';
import { CORNER_RADIUS, getLineHeight, RULE_WIDTH, SECTION_GAP, TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';

const FACT_PADDING = 9;
const FACT_GAP = 12;
const TILE = { height: 58, gap: 6, padding: 8, stripeHeight: 2.5 };
const TILE_WEIGHTS = {
  counted: 1.2,
  affected: 1,
  minor: 1,
  major: 1,
  destroyed: 1,
  estimatedLoss: 1.75,
};

export type TileName = 'counted' | Designation | 'estimatedLoss';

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

/** Writes the dashboard's row of totals: the record count, each designation and the loss. */
export function writeTotalTiles(
  writer: PdfWriter,
  countLabel: string,
  totals: Record<TileName, number>,
  captions: Partial<Record<TileName, string>>,
): void {
  const { document } = writer;
  const { accent, card, border } = LIGHT_PALETTE;
  const tiles = [
    { name: 'counted' as const, label: countLabel, color: accent, defaultCaption: '' },
    ...DESIGNATIONS.map(name => ({
      name,
      label: DESIGNATION_LABELS[name],
      color: DESIGNATION_COLORS[name].background,
      defaultCaption: `${((100 * totals[name]) / (totals.counted || 1)).toFixed(1)}% of total`,
    })),
    { name: 'estimatedLoss' as const, label: 'Estimated loss', color: accent, defaultCaption: '' },
  ];
  const weightSum = Object.values(TILE_WEIGHTS).reduce((sum, weight) => sum + weight);
  const unitWidth = (writer.width - TILE.gap * (tiles.length - 1)) / weightSum;

  writer.ensureSpace(TILE.height);
  const { y } = writer;
  let x = writer.left;
  for (const { name, label, color, defaultCaption } of tiles) {
    const width = unitWidth * TILE_WEIGHTS[name];
    document
      .lineWidth(RULE_WIDTH)
      .roundedRect(x, y, width, TILE.height, CORNER_RADIUS)
      .fillAndStroke(card, border);
    document.save().roundedRect(x, y, width, TILE.height, CORNER_RADIUS).clip();
    document.rect(x, y, width, TILE.stripeHeight).fill(color).restore();

    const box = { x: x + TILE.padding, width: width - 2 * TILE.padding };
    writer.drawText(label.toUpperCase(), TEXT_STYLES.label, { ...box, y: y + 10 });
    writer.drawText(formatCell(totals[name], { type: getTotalType(name) }), TEXT_STYLES.figure, {
      ...box,
      y: y + 20,
    });
    writer.drawText(captions[name] ?? defaultCaption, TEXT_STYLES.note, { ...box, y: y + 42 });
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
