import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  getMapColors,
  LABEL_STYLES,
  LIGHT_PALETTE,
  type Designation,
  type MapLabel,
  type MapShape,
} from '@aftermark/domain';
import { CORNER_RADIUS, RULE_WIDTH, TEXT_STYLES, type TextStyle } from '../exports/pdf/pdfStyles';
import type { PdfWriter } from '../exports/pdf/PdfWriter';
import type { ReportMap } from './reportLayout';

const COLORS = getMapColors(false);
/** The size also gives the designation, for a copy without color. */
const DOT_RADII_PX: Record<Designation, number> = {
  affected: 2.8,
  minor: 3.3,
  major: 3.9,
  destroyed: 4.7,
};
const DOT_OUTLINE_PX = 0.8;
const LABEL_BACKGROUND = { paddingPx: 2, opacity: 0.7 };
const LEGEND = { offset: 7, height: 13, dotWidth: 8, itemGap: 12, bottomGap: 12 };
const SCALE_BAR_INSET = 8;

function drawShape({ document }: PdfWriter, shape: MapShape): void {
  const color = COLORS[shape.color];
  document.save().lineWidth(shape.strokeWidth).fillColor(color).strokeColor(color);
  if (shape.dashes) document.dash(shape.dashes[0]!, { space: shape.dashes[1] });
  document.path(shape.path);
  if (!shape.isFilled) document.stroke();
  else if (shape.strokeWidth > 0) document.fillAndStroke();
  else document.fill();
  document.restore();
}

function drawLabel(writer: PdfWriter, { kind, text, x, y, angleDegrees }: MapLabel): void {
  const { fontSize: size, fontWeight, color, hasHalo } = LABEL_STYLES[kind];
  const style: TextStyle = {
    font: fontWeight === '700' ? 'bold' : 'regular',
    size,
    color: COLORS[color],
  };
  const [width, height] = [writer.measureText(text, style), 1.2 * size];
  const { paddingPx, opacity } = LABEL_BACKGROUND;
  const document = writer.document.save().translate(x, y).rotate(angleDegrees);
  if (hasHalo) {
    document.save().fillColor(COLORS.halo, opacity);
    document.roundedRect(
      -width / 2 - paddingPx,
      -height / 2,
      width + 2 * paddingPx,
      height,
      paddingPx,
    );
    document.fill().restore();
  }
  writer.drawLines([text], style, -width / 2, -height / 2);
  document.restore();
}

function drawScene(writer: PdfWriter, map: ReportMap): void {
  const { document } = writer;
  document.fillColor(COLORS.land).rect(0, 0, map.width, map.height).fill();
  document.lineCap('round').lineJoin('round');
  for (const shape of map.shapes) drawShape(writer, shape);
  document.lineWidth(DOT_OUTLINE_PX).strokeColor(COLORS.halo);
  for (const designation of DESIGNATIONS) {
    document.fillColor(DESIGNATION_COLORS[designation].background);
    for (const [x, y] of map.dotsByDesignation[designation])
      document.circle(x, y, DOT_RADII_PX[designation]).fillAndStroke();
  }
  for (const label of map.labels) drawLabel(writer, label);
}

function writeLegend(writer: PdfWriter, scale: number): void {
  const style = { ...TEXT_STYLES.note, color: LIGHT_PALETTE.text };
  let x = writer.left;
  for (const designation of DESIGNATIONS) {
    const label = DESIGNATION_LABELS[designation];
    writer.document
      .fillColor(DESIGNATION_COLORS[designation].background)
      .circle(
        x + LEGEND.dotWidth / 3,
        writer.y + 0.6 * style.size,
        scale * DOT_RADII_PX[designation],
      )
      .fill();
    writer.drawLines([label], style, x + LEGEND.dotWidth, writer.y);
    x += LEGEND.dotWidth + writer.measureText(label, style) + LEGEND.itemGap;
  }
  writer.y += LEGEND.height;
}

/** Fills the writer's width. */
export function writeMap(writer: PdfWriter, map: ReportMap): void {
  const { document, left, y, width } = writer;
  const scale = width / map.width;
  const height = scale * map.height;
  document.save().roundedRect(left, y, width, height, CORNER_RADIUS).clip();
  document.translate(left, y).scale(scale);
  drawScene(writer, map);
  document.restore().lineWidth(RULE_WIDTH).strokeColor(LIGHT_PALETTE.border);
  document.roundedRect(left, y, width, height, CORNER_RADIUS).stroke();

  const bar = { x: left + SCALE_BAR_INSET, y: y + height - SCALE_BAR_INSET };
  document
    .fillColor(COLORS.mutedText)
    .rect(bar.x, bar.y, scale * map.scaleBar.widthPx, 1)
    .fill();
  writer.drawLines([map.scaleBar.label], TEXT_STYLES.note, bar.x, bar.y - 11);

  writer.y += height + LEGEND.offset;
  writeLegend(writer, scale);
  writer.writeParagraphs(map.caption, TEXT_STYLES.note);
  writer.y += LEGEND.bottomGap;
}
