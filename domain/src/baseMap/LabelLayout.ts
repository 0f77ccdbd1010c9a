// No two labels of a layout overlap, and none touches an obstacle or an edge of the view.
// Labels are accepted in the order in which they are offered, so offer the most important first.
import type { MapLabel, MapView, ScreenBox } from './mapScene';
import { LABEL_STYLES, type LabelKind } from './mapStyle';

const CELL_SIZE_PX = 2;
const PADDINGS_PX: Record<LabelKind, number> = { town: 5, street: 2, water: 2, houseNumber: -1 };

/** In ems. The phone cannot measure text, so these are upper estimates for the system fonts. */
function estimateCharacterWidth(character: string): number {
  if (" .,'-/Iijlftr".includes(character)) return 0.33;
  if ('MWmw'.includes(character)) return 0.92;
  return character >= 'A' && character <= 'Z' ? 0.7 : 0.59;
}

export function estimateLabelWidthPx(text: string, kind: LabelKind): number {
  let widthEm = 0;
  for (const character of text) widthEm += estimateCharacterWidth(character);
  return widthEm * LABEL_STYLES[kind].fontSize;
}

/** The direction of a line in degrees, turned so that text along it reads from left to right. */
export function getReadingAngle(deltaX: number, deltaY: number): number {
  const degrees = (Math.atan2(deltaY, deltaX) * 180) / Math.PI;
  // Nearly vertical text always reads upward.
  return ((degrees + 275) % 180) - 95;
}

export class LabelLayout {
  readonly labels: MapLabel[] = [];
  private readonly columnCount: number;
  private readonly rowCount: number;
  /** 1 for each occupied cell, by row. */
  private readonly cells: Uint8Array;

  constructor({ width, height }: MapView) {
    this.columnCount = Math.ceil(width / CELL_SIZE_PX);
    this.rowCount = Math.ceil(height / CELL_SIZE_PX);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  reserveBox({ x, y, width, height }: ScreenBox): void {
    const startColumn = Math.max(0, Math.floor(x / CELL_SIZE_PX));
    const endColumn = Math.min(this.columnCount, Math.ceil((x + width) / CELL_SIZE_PX));
    const endRow = Math.min(this.rowCount, Math.ceil((y + height) / CELL_SIZE_PX));
    if (endColumn <= startColumn) return;
    for (let row = Math.max(0, Math.floor(y / CELL_SIZE_PX)); row < endRow; row++)
      this.cells.fill(1, row * this.columnCount + startColumn, row * this.columnCount + endColumn);
  }

  isBoxFree({ x, y, width, height }: ScreenBox): boolean {
    const { cells, columnCount } = this;
    const startColumn = Math.floor(x / CELL_SIZE_PX);
    const endColumn = Math.ceil((x + width) / CELL_SIZE_PX);
    const endRow = Math.ceil((y + height) / CELL_SIZE_PX);
    if (x < 0 || y < 0 || endColumn > columnCount || endRow > this.rowCount) return false;
    for (let row = Math.floor(y / CELL_SIZE_PX); row < endRow; row++) {
      for (let column = startColumn; column < endColumn; column++)
        if (cells[row * columnCount + column]) return false;
    }
    return true;
  }

  /** Adds `label` and returns true, unless it collides. */
  placeLabel(label: MapLabel): boolean {
    const boxes = listCoveringBoxes(label);
    if (!boxes.every(box => this.isBoxFree(box))) return false;
    for (const box of boxes) this.reserveBox(box);
    this.labels.push(label);
    return true;
  }
}

/** One box for horizontal text; for rotated text, the bounding boxes of square pieces. */
function listCoveringBoxes({ kind, text, x, y, angleDegrees }: MapLabel): ScreenBox[] {
  const thickness = LABEL_STYLES[kind].fontSize + 2 * PADDINGS_PX[kind];
  const length = estimateLabelWidthPx(text, kind) + 2 * Math.max(1, PADDINGS_PX[kind]);
  const pieceCount = angleDegrees === 0 ? 1 : Math.ceil(length / thickness);
  const pieceLength = length / pieceCount;
  const cosine = Math.cos((angleDegrees * Math.PI) / 180);
  const sine = Math.sin((angleDegrees * Math.PI) / 180);
  const width = pieceLength * Math.abs(cosine) + thickness * Math.abs(sine);
  const height = pieceLength * Math.abs(sine) + thickness * Math.abs(cosine);
  const boxes: ScreenBox[] = [];
  for (let index = 0; index < pieceCount; index++) {
    const offset = (index + 0.5) * pieceLength - length / 2;
    boxes.push({
      x: x + offset * cosine - width / 2,
      y: y + offset * sine - height / 2,
      width,
      height,
    });
  }
  return boxes;
}
