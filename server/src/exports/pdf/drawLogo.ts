import { LIGHT_PALETTE } from '@aftermark/domain';

/** The geometry of views/assets/logo.svg. */
const VIEW_BOX_SIZE = 64;
const HOUSE_PATH = 'M32 10 50 25V42H40L32 54 24 42H14V25Z';
const CHECK_PATH = 'M24 30l6 6 11-12';

export function drawLogo(document: PDFKit.PDFDocument, x: number, y: number, size: number): void {
  const { accent, onAccent } = LIGHT_PALETTE;
  document
    .save()
    .translate(x, y)
    .scale(size / VIEW_BOX_SIZE)
    .lineJoin('round')
    .lineCap('round');
  document.roundedRect(0, 0, VIEW_BOX_SIZE, VIEW_BOX_SIZE, 15).fill(accent);
  document.lineWidth(2).path(HOUSE_PATH).fillAndStroke(onAccent, onAccent);
  document.lineWidth(4.5).path(CHECK_PATH).stroke(accent);
  document.restore();
}
