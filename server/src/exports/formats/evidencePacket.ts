// The binder for a joint visit with FEMA: a numbered list in street order, then each property from a
// new page. Pages leave as they are finished, so memory does not grow with the number of photos.
import {
  describeDisclosedSections,
  EMPTY_FIELDS,
  EXCLUSION_REASON_LABELS,
  formatAddress,
  formatCount,
  formatFieldValue,
  formatInteger,
  getObserverName,
  NOT_RECORDED_LABEL,
  STATUS_LABELS,
  type VisibleFieldName,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { writeFacts, writeHeading, writeTitle } from '../pdf/pdfBlocks';
import type { PdfWriter } from '../pdf/PdfWriter';
import {
  describeVisitTime,
  ROW_GAP,
  writeDesignationBadge,
  writeFields,
  writeOtherContacts,
} from '../pdf/recordBlocks';
import { ROW_HEIGHT } from '../pdf/tableRows';
import { writePhotoGrid } from '../pdf/writePhotoGrid';
import { STREET_COLUMNS, writeStreetSheet, type StreetColumn } from '../pdf/writeStreetSheet';
import type { RecordExport } from '../RecordExport';
import type { ExportRow, ExportRows } from '../recordQueries';
import { startSelectionPdf } from './startSelectionPdf';

type NumberedRow = ExportRow & { propertyNumber: number };

/** The top of a property's page shows these. */
const HEADER_FIELD_NAMES: VisibleFieldName[] = ['municipalityId', 'postalCode', 'lat'];

const LIST_COLUMNS: StreetColumn<NumberedRow>[] = [
  { header: 'No.', type: 'text', width: 26, getCell: row => formatInteger(row.propertyNumber) },
  STREET_COLUMNS.address,
  STREET_COLUMNS.type,
  STREET_COLUMNS.designation,
  { header: 'Damage', type: 'percent', width: 46, getCell: row => row.damagePercent },
  STREET_COLUMNS.waterDepth,
  STREET_COLUMNS.loss,
  { header: 'Photos', type: 'integer', width: 38, getCell: row => row.photos.length },
];

/** A property that is not counted has been found undamaged, so its designation no longer holds. */
async function* readNumberedRows(records: ExportRows): AsyncGenerator<NumberedRow[]> {
  let rowCount = 0;
  for await (const batch of records.readBatches()) {
    yield batch.map(row => ({
      ...row,
      designation: row.isCounted ? row.designation : null,
      propertyNumber: ++rowCount,
    }));
  }
}

function writePropertyFacts(writer: PdfWriter, row: ExportRow, context: RecordExport): void {
  const { disclosure, timeZone } = context;
  const statusNotes = [
    !row.isCounted && EXCLUSION_REASON_LABELS.no_damage,
    row.visitCount > 1 && formatCount(row.visitCount, 'visit'),
  ];
  if (row.designation) writeDesignationBadge(writer, row.designation);
  writeFacts(writer, {
    Location: [
      `${[row.municipalityName, row.state].filter(Boolean).join(', ')} ${row.postalCode ?? ''}`,
      formatFieldValue('lat', row) ?? undefined,
    ],
    Parcel: [row.parcelId ?? NOT_RECORDED_LABEL, row.county ?? undefined],
    'Assessed by': [getObserverName(row), describeVisitTime(row, timeZone)],
    Status: [STATUS_LABELS[row.status], statusNotes.filter(Boolean).join(' · ')],
  });
  const recordedFields = describeDisclosedSections(row, disclosure)
    .flatMap(section => section.fields)
    .filter(({ name, value }) => value !== null && !HEADER_FIELD_NAMES.includes(name));
  writeFields(writer, recordedFields);
  if (disclosure.personalData) writeOtherContacts(writer, row.otherContacts);
  writer.y += ROW_GAP;
}

export async function* renderEvidencePacket(
  context: RecordExport,
  records: ExportRows,
): FileContent {
  const writer = await startSelectionPdf({ title: 'Evidence packet' }, context, records);
  const note = 'By municipality, street and house number. Their pages follow in this order.';
  writeHeading(writer, { title: 'Properties', note }, 3 * ROW_HEIGHT);
  yield* writeStreetSheet(writer, LIST_COLUMNS, readNumberedRows(records));

  for await (const batch of readNumberedRows(records)) {
    for (const row of batch) {
      const address = formatAddress(row);
      writer.addPage();
      writer.sectionName = `${row.propertyNumber}. ${address}`;
      writer.document.outline.addItem(`${writer.sectionName}, ${row.municipalityLabel}`);
      yield* writer.flushPages();
      writeTitle(writer, `Property ${row.propertyNumber} of ${records.rowCount}`, address);
      writePropertyFacts(writer, { ...EMPTY_FIELDS, ...row }, context);
      if (row.photos.length === 0)
        writeHeading(writer, { title: 'Photos', note: 'None taken.' }, 0);
      // With three in a row, most properties fit on one page.
      yield* writePhotoGrid(writer, row.photos, context, row.photos.length > 2 ? 3 : 2);
    }
  }
  yield* writer.endDocument();
}
