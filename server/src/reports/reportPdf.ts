import {
  buildHomesTable,
  buildMunicipalityTable,
  buildPerCapitaTable,
  buildPublicDamageTable,
  buildQualityTable,
  buildSbaTable,
  buildSummaryTable,
  buildTotalsTable,
  describeHazard,
  describePerilInsurance,
  formatCell,
  formatCount,
  formatInteger,
  type Report,
  type ReportArea,
  type ReportTable,
} from '@aftermark/domain';
import type { FileContent } from '../exports/downloadSender';
import { formatZonedTime } from '../exports/formatZonedTime';
import { writeFacts, writeHeading, writeTitle, writeTotalTiles } from '../exports/pdf/pdfBlocks';
import { createPdfWriter, type PdfWriter } from '../exports/pdf/PdfWriter';
import { writeReportTable } from '../exports/pdf/writeReportTable';
import { writeStreetSheet } from '../exports/pdf/writeStreetSheet';
import type { RowSpool } from '../exports/rowSpool';
import type { ReportRow } from './reportQueries';
import { STREET_SHEET_COLUMNS } from './streetSheetColumns';

const TITLE = 'Initial Damage Assessment';
/** Heights in points that must fit on a page: below a heading, and for the side-by-side tables. */
const LEADING_CONTENT_HEIGHT = 80;
const QUALITY_TABLE_HEIGHT = 165;

/** Names the current and the following pages in the footer and in the document's outline. */
function startSection(writer: PdfWriter, name: string): void {
  writer.sectionName = name;
  writer.document.outline.addItem(name);
}

function writeTableAsFacts(writer: PdfWriter, table: ReportTable): void {
  const facts = table.rows.map(({ cells: [label, value = null], valueType = 'integer' }) => [
    label,
    [formatCell(value, { type: valueType })],
  ]);
  writeHeading(writer, table, LEADING_CONTENT_HEIGHT);
  writeFacts(writer, Object.fromEntries(facts));
}

function writeArea(writer: PdfWriter, report: Report, area: ReportArea): void {
  const { totals, changes } = area;
  const { hazardType } = report.incident;
  const isJurisdiction = area === report.jurisdiction;
  writeTotalTiles(writer, 'Properties', totals, {
    counted: `${formatInteger(totals.duplicates + totals.excluded)} left out`,
    estimatedLoss: `${formatCount(totals.withoutValue, 'record')} without a value`,
  });
  writeReportTable(writer, buildSummaryTable(area));
  if (isJurisdiction) writeReportTable(writer, buildMunicipalityTable(report));
  writeReportTable(writer, buildHomesTable(area, hazardType, 'primary'));
  writeReportTable(writer, buildHomesTable(area, hazardType, 'non_primary'));
  writeReportTable(writer, buildPublicDamageTable(report, area));
  if (isJurisdiction) writeTableAsFacts(writer, buildPerCapitaTable(report));
  writer.ensureSpace(QUALITY_TABLE_HEIGHT);
  writer.writeSideBySide([
    () => writeReportTable(writer, buildSbaTable(area)),
    () => writeReportTable(writer, buildQualityTable(area)),
  ]);
  if (changes) writeReportTable(writer, buildTotalsTable(area));
}

/** Returns a function that reads the next `rowCount` rows of `spool`. */
function createRowReader(
  spool: RowSpool<ReportRow>,
): (rowCount: number) => AsyncIterable<ReportRow[]> {
  const batches = spool.readBatches();
  let bufferedRows: ReportRow[] = [];
  return async function* readRows(rowCount) {
    for (let remainingCount = rowCount; remainingCount > 0;) {
      if (bufferedRows.length === 0) bufferedRows = (await batches.next()).value;
      const batch = bufferedRows.splice(0, remainingCount);
      remainingCount -= batch.length;
      yield batch;
    }
  };
}

/** Depends only on the stored report, so each download has the same content. */
export async function* renderReportPdf(report: Report, rows: RowSpool<ReportRow>): FileContent {
  const { number, incident, jurisdiction, municipalities, issuedAt } = report;
  const writer = await createPdfWriter({
    title: `${TITLE} ${number}: ${incident.name}`,
    headerText: `${TITLE} · Report ${number}`,
    footerText: `Preliminary field estimates, rounded to the dollar · ${incident.name}`,
    createdAt: issuedAt,
  });

  startSection(writer, jurisdiction.name);
  writeTitle(writer, `Report ${number}`, TITLE);
  writeFacts(writer, {
    Jurisdiction: [
      jurisdiction.name,
      `${formatCount(municipalities.length, 'municipality', 'municipalities')} in this report`,
    ],
    Incident: [incident.name, describeHazard(incident)],
    'Prepared by': [report.preparerName, report.organizationName],
    'As of': [formatZonedTime(issuedAt, report.timeZone)],
  });
  writeArea(writer, report, jurisdiction);

  const readRows = createRowReader(rows);
  for (const municipality of municipalities) {
    const { counted } = municipality.totals;
    const note = `${formatCount(counted, 'counted record')}, by street and house number. ${describePerilInsurance(incident.hazardType)}`;
    writer.addPage();
    yield* writer.flushPages();
    startSection(writer, municipality.name);
    writeTitle(writer, jurisdiction.name, municipality.name);
    writeArea(writer, report, municipality);
    writeHeading(writer, { title: 'Street sheet', note }, LEADING_CONTENT_HEIGHT);
    yield* writeStreetSheet(writer, STREET_SHEET_COLUMNS, readRows(counted));
  }
  yield* writer.endDocument();
}
