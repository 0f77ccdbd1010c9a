// The parts of a page about one record, for the property sheet and the evidence packet.
import {
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  formatContactLine,
  LIGHT_PALETTE,
  listFieldsOfKind,
  NOT_RECORDED_LABEL,
  RECORD_SOURCE_LABELS,
  splitIntoChunks,
  type Assessment,
  type Designation,
  type FieldDescription,
  type PropertyContact,
  type VisibleFieldName,
} from '@aftermark/domain';
import { formatZonedTime } from '../formatZonedTime';
import { writeHeading } from './pdfBlocks';
import { getLineHeight, TEXT_STYLES } from './pdfStyles';
import type { PdfWriter } from './PdfWriter';

const FIELDS_PER_ROW = 4;
const FIELD_GAP = 12;
export const ROW_GAP = 6;
const FIRST_ROW_HEIGHT = 40;
const BADGE = { width: 72, height: 17, radius: 4 };
/** These can run to several pages, so they get the full width. */
const NOTE_FIELD_NAMES: readonly string[] = listFieldsOfKind('note');
/** The title shows these. */
const TITLE_FIELD_NAMES: VisibleFieldName[] = ['street', 'unit', 'designation'];

export function writeDesignationBadge(writer: PdfWriter, designation: Designation): void {
  const { background, text: color } = DESIGNATION_COLORS[designation];
  const y = writer.y - 4;
  writer.document
    .roundedRect(writer.left, y, BADGE.width, BADGE.height, BADGE.radius)
    .fill(background);
  writer.drawText(
    DESIGNATION_LABELS[designation],
    { ...TEXT_STYLES.fact, color },
    { x: writer.left, y: y + 3, width: BADGE.width, align: 'center' },
  );
  writer.y = y + BADGE.height + FIELD_GAP;
}

export function writeSectionHeading(writer: PdfWriter, title: string): void {
  writeHeading(writer, { title }, FIRST_ROW_HEIGHT);
  writer.drawRule(LIGHT_PALETTE.border, writer.y - 2);
  writer.y += ROW_GAP / 2;
}

function writeFieldRow(writer: PdfWriter, fields: FieldDescription[]): void {
  const { note, body, muted } = TEXT_STYLES;
  const pitch = (writer.width + FIELD_GAP) / FIELDS_PER_ROW;
  const valueLines = fields.map(({ value }, index) => {
    const columnSpan = index === fields.length - 1 ? FIELDS_PER_ROW - index : 1;
    return writer.wrapText(value ?? NOT_RECORDED_LABEL, body, columnSpan * pitch - FIELD_GAP);
  });
  const height =
    getLineHeight(note) + getLineHeight(body) * Math.max(...valueLines.map(lines => lines.length));
  writer.ensureSpace(height);
  fields.forEach(({ label, value }, index) => {
    const x = writer.left + index * pitch;
    const labelHeight = writer.drawLines([label], note, x, writer.y);
    writer.drawLines(valueLines[index]!, value === null ? muted : body, x, writer.y + labelHeight);
  });
  writer.y += height + ROW_GAP;
}

export function writeNote(writer: PdfWriter, label: string, text: string): void {
  writer.ensureSpace(getLineHeight(TEXT_STYLES.note) + getLineHeight(TEXT_STYLES.body));
  writer.writeParagraphs(label, TEXT_STYLES.note);
  writer.writeParagraphs(text, TEXT_STYLES.body);
  writer.y += ROW_GAP;
}

/** Writes the short fields in rows, then each note that has text. */
export function writeFields(writer: PdfWriter, fields: FieldDescription[]): void {
  const shortFields = fields.filter(
    ({ name }) => ![...NOTE_FIELD_NAMES, ...TITLE_FIELD_NAMES].includes(name),
  );
  for (const row of splitIntoChunks(shortFields, FIELDS_PER_ROW)) writeFieldRow(writer, row);
  for (const { name, label, value } of fields) {
    if (value !== null && NOTE_FIELD_NAMES.includes(name)) writeNote(writer, label, value);
  }
}

export function writeOtherContacts(writer: PdfWriter, contacts: PropertyContact[]): void {
  for (const contact of contacts) writeNote(writer, 'Other contact', formatContactLine(contact));
}

export function describeVisitTime(
  { visitedAt, createdAt, source }: Pick<Assessment, 'visitedAt' | 'createdAt' | 'source'>,
  timeZone: string,
): string {
  const time = visitedAt ?? createdAt;
  if (!source) return formatZonedTime(time, timeZone);
  const date = new Date(time).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone });
  return `${date} · ${RECORD_SOURCE_LABELS[source.kind]}`;
}
