import {
  describeSections,
  DESIGNATION_COLORS,
  DESIGNATION_LABELS,
  formatAddress,
  getStatusEventLabel,
  LIGHT_PALETTE,
  listWithheldSections,
  NOT_RECORDED_LABEL,
  STATUS_LABELS,
  describeHazard,
  type Assessment,
  type Designation,
  type DisplayableFields,
  type FieldDescription,
  type SectionDescription,
  type VisibleFieldName,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { formatZonedTime } from '../formatZonedTime';
import { writeFacts, writeHeading, writeTitle } from '../pdf/pdfBlocks';
import { getLineHeight, TEXT_STYLES } from '../pdf/pdfStyles';
import { createPdfWriter, type PdfWriter } from '../pdf/PdfWriter';
import { writePhotoGrid } from '../pdf/writePhotoGrid';
import type { ExportContext } from '../RecordExport';
import { describeDisclosure } from './describeDisclosure';

const FIELDS_PER_ROW = 4;
const FIELD_GAP = 12;
const ROW_GAP = 6;
const FIRST_ROW_HEIGHT = 40;
const BADGE = { width: 72, height: 17, radius: 4 };
/** These can run to several pages, so they get the full width. */
const NOTE_FIELD_NAMES: VisibleFieldName[] = [
  'damageDescription',
  'environmentalNote',
  'specialNeedsNote',
];
/** The title shows these. */
const TITLE_FIELD_NAMES: VisibleFieldName[] = ['street', 'unit', 'designation'];

function writeDesignationBadge(writer: PdfWriter, designation: Designation): void {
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

function writeSectionHeading(writer: PdfWriter, title: string): void {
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

function writeNote(writer: PdfWriter, label: string, text: string): void {
  writer.ensureSpace(getLineHeight(TEXT_STYLES.note) + getLineHeight(TEXT_STYLES.body));
  writer.writeParagraphs(label, TEXT_STYLES.note);
  writer.writeParagraphs(text, TEXT_STYLES.body);
  writer.y += ROW_GAP;
}

function writeSection(writer: PdfWriter, { title, fields }: SectionDescription): void {
  const shortFields = fields.filter(
    ({ name }) => ![...NOTE_FIELD_NAMES, ...TITLE_FIELD_NAMES].includes(name),
  );
  writeSectionHeading(writer, title);
  for (let index = 0; index < shortFields.length; index += FIELDS_PER_ROW) {
    writeFieldRow(writer, shortFields.slice(index, index + FIELDS_PER_ROW));
  }
  for (const { name, label, value } of fields) {
    if (value !== null && NOTE_FIELD_NAMES.includes(name)) writeNote(writer, label, value);
  }
  writer.y += ROW_GAP;
}

export async function* renderPropertySheet(
  record: Assessment & DisplayableFields,
  context: ExportContext,
): FileContent {
  const { session, incident, disclosure, exportedAt, timeZone } = context;
  const address = formatAddress(record);
  const writer = await createPdfWriter({
    title: `Property sheet: ${address}`,
    headerText: describeDisclosure(disclosure),
    footerText: `Record ${record.id} · Version ${record.version}`,
    createdAt: exportedAt,
  });

  writeTitle(writer, `Property sheet · ${session.organization.jurisdictionName}`, address);
  if (record.designation) writeDesignationBadge(writer, record.designation);
  writeFacts(writer, {
    Incident: [incident.name, describeHazard(incident)],
    Status: [
      STATUS_LABELS[record.status],
      record.isCounted ? 'Counted in the totals' : 'Left out of the totals',
    ],
    'Assessed by': [
      record.assessorName,
      formatZonedTime(record.submittedAt ?? record.createdAt, timeZone),
    ],
    'Exported by': [session.user.displayName, formatZonedTime(exportedAt, timeZone)],
  });

  const withheldSections = listWithheldSections(disclosure);
  for (const section of describeSections(record)) {
    if (!withheldSections.includes(section.id)) writeSection(writer, section);
    yield* writer.flushPages();
  }

  if (record.statusEvents.length > 0) writeSectionHeading(writer, 'History');
  for (const event of record.statusEvents) {
    const summary = `${getStatusEventLabel(event)} by ${event.userName}`;
    writeNote(
      writer,
      formatZonedTime(event.at, timeZone),
      event.comment ? `${summary}: ${event.comment}` : summary,
    );
    yield* writer.flushPages();
  }
  writer.y += ROW_GAP;

  yield* writePhotoGrid(writer, record.photos, context);
  yield* writer.endDocument();
}
