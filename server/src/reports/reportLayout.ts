// A report's wording, tables and map are laid out once, when it is issued, and stored with it. The
// renderers only draw them, so a later release cannot change what an issued report says. These
// types are therefore a stored format: add to them, and change nothing.
import type {
  Designation,
  KeyFigure,
  MapScene,
  ReportTable,
  StoredReport,
} from '@aftermark/domain';
import type { Tile } from '../exports/pdf/pdfBlocks';
import type { PdfOptions } from '../exports/pdf/PdfWriter';

/** Lengths are in the pixels of the scene. */
export interface ReportMap extends MapScene {
  width: number;
  height: number;
  dotsByDesignation: Record<Designation, [x: number, y: number][]>;
  scaleBar: { label: string; widthPx: number };
  caption: string;
}

export type LayoutBlock =
  | { kind: 'title'; eyebrow: string; title: string }
  | { kind: 'heading'; title: string; note?: string }
  | { kind: 'facts'; valuesByLabel: Record<string, [value: string, detail?: string]> }
  | { kind: 'tiles'; tiles: Tile[] }
  | { kind: 'table'; table: ReportTable }
  | { kind: 'figures'; figures: KeyFigure[] }
  | { kind: 'map'; map: ReportMap }
  | { kind: 'notice' | 'paragraphs'; title: string; text: string }
  /** One block in each column. `height` is the space in points that they need on the page. */
  | { kind: 'columns'; blocks: LayoutBlock[]; height: number }
  | { kind: 'endOfFirstPage' };

/** Starts on a new page of the PDF. */
export interface LayoutSection {
  name: string;
  blocks: LayoutBlock[];
  /** Prints the next `rowCount` rows of `report_rows`. */
  streetSheet?: { title: string; note: string; rowCount: number };
}

export interface ReportLayout {
  pageTexts: Pick<PdfOptions, 'title' | 'headerText' | 'footerText'>;
  sections: LayoutSection[];
  /** The workbook's sheets, in order, before the street sheet. */
  tablesBySheet: Record<string, ReportTable[]>;
}

export interface IssuedReport extends StoredReport {
  layout: ReportLayout;
}
