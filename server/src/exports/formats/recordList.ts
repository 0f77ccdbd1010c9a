import {
  COVERAGE_LABELS,
  formatPhoneNumber,
  getPerilInsuranceField,
  listPropertyContacts,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { STREET_COLUMNS, writeStreetSheet, type StreetColumn } from '../pdf/writeStreetSheet';
import { listRecordColumns, type RecordExport } from '../RecordExport';
import type { ExportRow, ExportRows } from '../recordQueries';
import { startSelectionPdf } from './startSelectionPdf';

/** A continuation holds a further contact of the record above it. */
type PrintedRow = ExportRow & { isContinuation?: boolean };

const CONTACT_FIELDS: unknown[] = ['contactName', 'contactPhone'] satisfies (keyof ExportRow)[];

async function* readListRows(
  { disclosure }: RecordExport,
  records: ExportRows,
): AsyncGenerator<PrintedRow[]> {
  const addContinuations = (record: ExportRow): PrintedRow[] => {
    // An export of visits does not select `otherContacts`.
    const contacts = listPropertyContacts({ ...record, otherContacts: record.otherContacts ?? [] });
    return contacts.length === 0
      ? [record]
      : contacts.map((contact, index) => ({ isContinuation: index > 0, ...record, ...contact }));
  };
  for await (const batch of records.readBatches())
    yield disclosure.personalData ? batch.flatMap(addContinuations) : batch;
}

function clearInContinuations(
  column: StreetColumn<ExportRow> & { field?: string },
): StreetColumn<PrintedRow> {
  if (CONTACT_FIELDS.includes(column.field)) return column;
  return {
    ...column,
    getCell: row => (row.isContinuation ? '' : column.getCell(row)),
    getMarkerColor: row => (row.isContinuation ? undefined : column.getMarkerColor?.(row)),
  };
}

function listColumns(recordExport: RecordExport): StreetColumn<ExportRow>[] {
  const { disclosure, incident, filters } = recordExport;
  const columns = listRecordColumns(recordExport);
  const { address, postalCode, type, designation, waterDepth, loss } = STREET_COLUMNS;
  /** Empty when the export withholds `field`. */
  const selectColumn = (
    field: keyof ExportRow,
    width: number,
    overrides?: Partial<StreetColumn<ExportRow>>,
  ): StreetColumn<ExportRow>[] =>
    columns
      .filter(column => column.field === field)
      .map(column => ({ ...column, width, ...overrides }));
  const insuranceField = getPerilInsuranceField(incident.hazardType);
  return [
    { ...address, width: 140 },
    ...(disclosure.specialNeeds ? [] : [postalCode]),
    type,
    designation,
    ...(filters.counted ? selectColumn('status', 54) : selectColumn('isCounted', 54)),
    ...selectColumn(insuranceField, 54, {
      header: 'Insurance',
      getCell: record => COVERAGE_LABELS[record[insuranceField]],
    }),
    ...selectColumn('contactName', 90),
    ...selectColumn('contactPhone', 80, {
      getCell: ({ contactPhone, contactPhoneExtension }) =>
        contactPhone && formatPhoneNumber(contactPhone, contactPhoneExtension),
    }),
    ...selectColumn('specialNeedsCategories', 64, { header: 'Special needs' }),
    waterDepth,
    loss,
  ];
}

export async function* renderRecordList(
  recordExport: RecordExport,
  records: ExportRows,
): FileContent {
  const options = { title: 'Assessments', layout: 'landscape' } as const;
  const writer = await startSelectionPdf(options, recordExport, records);
  yield* writeStreetSheet(
    writer,
    listColumns(recordExport).map(clearInContinuations),
    readListRows(recordExport, records),
  );
  yield* writer.endDocument();
}
