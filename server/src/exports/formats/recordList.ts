import {
  COVERAGE_LABELS,
  formatCount,
  describeHazard,
  getPerilInsuranceField,
  type ExportRecord,
} from '@aftermark/domain';
import type { FileContent } from '../downloadSender';
import { formatZonedTime } from '../formatZonedTime';
import { writeFacts, writeTitle, writeTotalTiles, type TileName } from '../pdf/pdfBlocks';
import { createPdfWriter } from '../pdf/PdfWriter';
import { STREET_COLUMNS, writeStreetSheet, type StreetColumn } from '../pdf/writeStreetSheet';
import type { RecordExport } from '../RecordExport';
import { describeDisclosure } from './describeDisclosure';

function listColumns({
  columns,
  disclosure,
  incident,
  filters,
}: RecordExport): StreetColumn<ExportRecord>[] {
  const { address, postalCode, type, designation, waterDepth, loss } = STREET_COLUMNS;
  /** Empty when the export withholds `field`. */
  const selectColumn = (
    field: keyof ExportRecord,
    width: number,
    overrides?: Partial<StreetColumn<ExportRecord>>,
  ): StreetColumn<ExportRecord>[] =>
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
    ...selectColumn('contactPhone', 80),
    ...selectColumn('specialNeedsCategories', 64, { header: 'Special needs' }),
    waterDepth,
    loss,
  ];
}

function describeScope({ filters: { counted, ...otherFilters } }: RecordExport): [string, string] {
  const detail = Object.values(otherFilters).some(Boolean)
    ? 'A filtered selection'
    : 'The whole incident';
  if (counted === undefined) return ['Counted and left-out records', detail];
  return [counted ? 'Counted records' : 'Records left out of the totals', detail];
}

async function sumRecords({
  records,
}: RecordExport): Promise<Record<TileName | 'withoutValue', number>> {
  const totals = {
    counted: records.rowCount,
    affected: 0,
    minor: 0,
    major: 0,
    destroyed: 0,
    estimatedLoss: 0,
    withoutValue: 0,
  };
  for await (const batch of records.readBatches()) {
    for (const { designation, estimatedLoss } of batch) {
      if (designation) totals[designation]++;
      if (estimatedLoss === null) totals.withoutValue++;
      else totals.estimatedLoss += estimatedLoss;
    }
  }
  return totals;
}

export async function* renderRecordList(recordExport: RecordExport): FileContent {
  const { session, incident, disclosure, exportedAt, timeZone, records } = recordExport;
  const { user, organization } = session;
  const totals = await sumRecords(recordExport);
  const writer = await createPdfWriter({
    title: `Assessments: ${incident.name}`,
    headerText: describeDisclosure(disclosure),
    footerText: `${incident.name} · ${organization.jurisdictionName}`,
    createdAt: exportedAt,
    layout: 'landscape',
  });
  writeTitle(writer, organization.jurisdictionName, 'Assessments');
  writeFacts(writer, {
    Incident: [incident.name, describeHazard(incident)],
    Records: describeScope(recordExport),
    'As of': [formatZonedTime(exportedAt, timeZone)],
    'Exported by': [user.displayName, organization.name],
  });
  writeTotalTiles(writer, 'Records', totals, {
    counted: 'In this list',
    estimatedLoss: `${formatCount(totals.withoutValue, 'record')} without a value`,
  });
  yield* writeStreetSheet(writer, listColumns(recordExport), records.readBatches());
  yield* writer.endDocument();
}
