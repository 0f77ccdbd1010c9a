import { LIGHT_PALETTE } from '@aftermark/domain';
import type { Font } from 'fontkit';
import { setImmediate } from 'node:timers/promises';
import type { FileContent } from '../downloadSender';
import { loadFonts, MISSING_CHARACTER_MARK, toPrintableText, type FontName } from './fonts';
import {
  getLineHeight,
  PAGE_MARGIN,
  RULE_WIDTH,
  SECTION_GAP,
  TEXT_STYLES,
  type TextStyle,
} from './pdfStyles';

const HEADER_TOP = 30;
const LOGO_SIZE = 18;
const CONTENT_TOP = 68;
const FOOTER_HEIGHT = 52;
const MISSING_CHARACTER_NOTE = `${MISSING_CHARACTER_MARK} marks a character that this document cannot print. The Excel file has the full text.`;

/** The geometry of views/assets/logo.svg. */
const LOGO_VIEW_BOX_SIZE = 64;
const LOGO_HOUSE_PATH = 'M32 10 50 25V42H40L32 54 24 42H14V25Z';
const LOGO_CHECK_PATH = 'M24 30l6 6 11-12';

export interface PdfOptions {
  title: string;
  /** Printed opposite the logo on each page. */
  headerText: string;
  footerText: string;
  createdAt: string;
  layout?: 'portrait' | 'landscape';
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

export interface TextBlock {
  lines: string[];
  style: TextStyle;
  x: number;
  y: number;
}

const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

function drawLogo(document: PDFKit.PDFDocument, x: number, y: number, size: number): void {
  const { accent, onAccent } = LIGHT_PALETTE;
  document
    .save()
    .translate(x, y)
    .scale(size / LOGO_VIEW_BOX_SIZE)
    .lineJoin('round')
    .lineCap('round');
  document.roundedRect(0, 0, LOGO_VIEW_BOX_SIZE, LOGO_VIEW_BOX_SIZE, 15).fill(accent);
  document.lineWidth(2).path(LOGO_HOUSE_PATH).fillAndStroke(onAccent, onAccent);
  document.lineWidth(4.5).path(LOGO_CHECK_PATH).stroke(accent);
  document.restore();
}

/** A Letter-size document with a running header and footer, written from top to bottom. */
export class PdfWriter {
  readonly document: PDFKit.PDFDocument;
  left = PAGE_MARGIN;
  width = 0;
  /** The top of the page's unused space. */
  y = CONTENT_TOP;
  /** Printed before the page number. */
  sectionName = '';
  pageNumber = 0;
  private readonly options: PdfOptions;
  private readonly fonts: Record<FontName, Font>;
  private hasMissingCharacter = false;

  constructor(document: PDFKit.PDFDocument, fonts: Record<FontName, Font>, options: PdfOptions) {
    this.document = document;
    this.fonts = fonts;
    this.options = options;
  }

  addPage(): void {
    if (this.pageNumber > 0) this.drawFooter();
    this.document.addPage();
    this.width = this.document.page.width - 2 * PAGE_MARGIN;
    this.pageNumber++;
    this.hasMissingCharacter = false;
    this.y = CONTENT_TOP;
    const box = { x: this.left, y: HEADER_TOP + 4, width: this.width };
    drawLogo(this.document, this.left, HEADER_TOP, LOGO_SIZE);
    this.drawText('Aftermark', TEXT_STYLES.heading, {
      ...box,
      x: box.x + LOGO_SIZE + 6,
      y: box.y - 2,
    });
    this.drawText(this.options.headerText, TEXT_STYLES.muted, { ...box, align: 'right' });
  }

  /** Starts a new page unless `height` fits on this one. Returns whether it did. */
  ensureSpace(height: number): boolean {
    const isFull = this.y + height > this.document.page.height - FOOTER_HEIGHT;
    if (isFull) this.addPage();
    return isFull;
  }

  /** Runs each function in its own column. Their content must fit on the current page. */
  writeSideBySide(columnWriters: (() => void)[]): void {
    const { left, width, y } = this;
    const pitch = (width + SECTION_GAP) / columnWriters.length;
    const bottoms = columnWriters.map((writeColumn, index) => {
      Object.assign(this, { left: left + index * pitch, width: pitch - SECTION_GAP, y });
      writeColumn();
      return this.y;
    });
    Object.assign(this, { left, width, y: Math.max(...bottoms) });
  }

  measureText(text: string, style: TextStyle): number {
    const font = this.fonts[style.font];
    const { advanceWidth, glyphs } = font.layout(toPrintableText(text, font));
    const spacing = (style.letterSpacing ?? 0) * Math.max(0, glyphs.length - 1);
    return (advanceWidth * style.size) / font.unitsPerEm + spacing;
  }

  /** Breaks `text` at spaces, and inside a word only when the word exceeds `width`. */
  wrapText(text: string, style: TextStyle, width: number): string[] {
    const isFitting = (line: string): boolean => this.measureText(line, style) <= width;
    if (isFitting(text)) return [text];
    const lines: string[] = [];
    let line = '';
    for (const word of text.trim().split(/\s+/)) {
      const [firstPart, ...otherParts] = isFitting(word) ? [word] : [...word.normalize()];
      for (const part of [line ? ` ${firstPart}` : firstPart!, ...otherParts]) {
        if (isFitting(line + part)) {
          line += part;
        } else {
          lines.push(line);
          line = part.trimStart();
        }
      }
    }
    return [...lines, line];
  }

  /** Positions one line, in a smaller size when it exceeds the box. */
  fitText(text: string, style: TextStyle, { x, y, width, align = 'left' }: TextBox): TextBlock {
    const textWidth = this.measureText(text, style);
    const size = style.size * Math.min(1, width / textWidth);
    const offset = Math.max(0, width - textWidth) * ALIGNMENT_FRACTIONS[align];
    return { lines: [text], style: { ...style, size }, x: x + offset, y: y + style.size - size };
  }

  drawText(text: string, style: TextStyle, box: TextBox): void {
    this.drawBlocks([this.fitText(text, style, box)]);
  }

  /** Returns the height of the lines. */
  drawLines(lines: string[], style: TextStyle, x: number, y: number): number {
    this.drawBlocks([{ lines, style, x, y }]);
    return lines.length * getLineHeight(style);
  }

  /** Sets the color only when it changes, because PDFKit writes each call to the page. */
  drawBlocks(blocks: TextBlock[]): void {
    blocks.forEach(({ lines, style, x, y }, blockIndex) => {
      this.document.font(style.font, style.size);
      if (style.color !== blocks[blockIndex - 1]?.style.color) this.document.fillColor(style.color);
      lines.forEach((line, lineIndex) => {
        const text = toPrintableText(line, this.fonts[style.font]);
        this.hasMissingCharacter ||= text.includes(MISSING_CHARACTER_MARK);
        this.document.text(text, x, y + lineIndex * getLineHeight(style), {
          lineBreak: false,
          // With a feature list, PDFKit lays out the line as one run instead of word by word.
          features: [],
          characterSpacing: style.letterSpacing,
        });
      });
    });
  }

  /** Writes text of any length at `y`, keeping its line breaks and continuing on further pages. */
  writeParagraphs(text: string, style: TextStyle): void {
    for (const paragraph of text.split(/[\r\n]+/)) {
      for (const line of this.wrapText(paragraph, style, this.width)) {
        this.ensureSpace(getLineHeight(style));
        this.y += this.drawLines([line], style, this.left, this.y);
      }
    }
  }

  drawRule(color = LIGHT_PALETTE.border, y = this.y): void {
    this.document.rect(this.left, y - RULE_WIDTH, this.width, RULE_WIDTH).fill(color);
  }

  /** Yields the finished pages, and lets other requests run. */
  async *flushPages(): FileContent {
    while (this.document.readableLength > 0) yield this.document.read();
    await setImmediate();
  }

  async *endDocument(): FileContent {
    this.drawFooter();
    this.document.end();
    yield* this.document;
  }

  private drawFooter(): void {
    const { note } = TEXT_STYLES;
    const box = {
      x: this.left,
      y: this.document.page.height - FOOTER_HEIGHT + 16,
      width: this.width,
    };
    const truncateText = (text: string, width: number): string => {
      const [firstLine = '', ...otherLines] = this.wrapText(text, note, width);
      return otherLines.length > 0 ? `${firstLine}…` : firstLine;
    };
    const location = [truncateText(this.sectionName, this.width / 5), `Page ${this.pageNumber}`];
    this.drawRule(LIGHT_PALETTE.border, box.y - 6);
    this.drawText(truncateText(this.options.footerText, (this.width * 2) / 3), note, box);
    this.drawText(location.filter(Boolean).join(' · '), note, { ...box, align: 'right' });
    if (this.hasMissingCharacter)
      this.drawText(MISSING_CHARACTER_NOTE, note, { ...box, y: box.y + getLineHeight(note) });
  }
}

export async function createPdfWriter(options: PdfOptions): Promise<PdfWriter> {
  const [{ default: PdfDocument }, fonts] = await Promise.all([import('pdfkit'), loadFonts()]);
  const document = new PdfDocument({
    size: 'LETTER',
    layout: options.layout,
    margin: 0,
    autoFirstPage: false,
    fontLayoutCache: false,
    pdfVersion: '1.7',
    lang: 'en-US',
    displayTitle: true,
    info: { Title: options.title, Creator: 'Aftermark', CreationDate: new Date(options.createdAt) },
  });
  // PDFKit accepts a fontkit font, which its type declarations omit.
  for (const [name, font] of Object.entries(fonts))
    document.registerFont(name, font as unknown as Buffer);
  const writer = new PdfWriter(document, fonts, options);
  writer.addPage();
  return writer;
}
