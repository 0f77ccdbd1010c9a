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
  formatCount,
  formatInteger,
  type Report,
  type ReportArea,
} from '@aftermark/domain';
import type { FileContent } from '../exports/downloadSender';
import { formatZonedTime } from '../exports/formatZonedTime';
import { writeFacts, writeTitle, writeTotalTiles } from '../exports/pdf/pdfBlocks';
import { SECTION_GAP, TEXT_STYLES } from '../exports/pdf/pdfStyles';
import { createPdfWriter, type PdfWriter } from '../exports/pdf/PdfWriter';
import { writeReportTable } from '../exports/pdf/writeReportTable';
import { writeStreetSheet } from '../exports/pdf/writeStreetSheet';
import type { RowSpool } from '../exports/rowSpool';
import type { ReportRow } from './reportQueries';
import { STREET_SHEET_COLUMNS } from './streetSheetColumns';

const TITLE = 'Initial Damage Assessment';

/** Names the current and the following pages in the footer and in the document's outline. */
function startSection(writer: PdfWriter, name: string): void {
  writer.sectionName = name;
  writer.document.outline.addItem(name);
}

function writeArea(writer: PdfWriter, report: Report, area: ReportArea): void {
  const { totals, changes } = area;
  const { hazardType } = report.incident;
  const isJurisdiction = area === report.jurisdiction;
  writeTotalTiles(writer, 'Properties', totals, {
    counted: `${formatInteger(totals.duplicates + totals.excluded)} left out`,
    estimatedLoss: `${formatCount(totals.withoutValue, 'record')} without a value`,
  });
  const tables = [
    buildSummaryTable(area),
    isJurisdiction && buildMunicipalityTable(report),
    buildHomesTable(area, hazardType, 'primary'),
    buildHomesTable(area, hazardType, 'non_primary'),
    buildPublicDamageTable(report, area),
    isJurisdiction && buildPerCapitaTable(report),
    buildSbaTable(area),
    buildQualityTable(area),
    changes && buildTotalsTable(area),
  ];
  for (const table of tables) if (table) writeReportTable(writer, table);
}

/** Depends only on the stored report, so each download has the same content. */
export async function* renderReportPdf(report: Report, rows: RowSpool<ReportRow>): FileContent {
  const { number, incident, jurisdiction, municipalities, issuedAt } = report;
  const writer = await createPdfWriter({
    title: `${TITLE} ${number}: ${incident.name}`,
    headerText: `${TITLE} · Report ${number}`,
    footerText: `${incident.name} · Preliminary field estimates, rounded to the dollar`,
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

  for (const municipality of municipalities) {
    writer.addPage();
    yield* writer.flushPages();
    startSection(writer, municipality.name);
    writeTitle(writer, 'Municipality', municipality.name);
    writeArea(writer, report, municipality);
  }

  writer.addPage();
  startSection(writer, 'Street sheet');
  writeTitle(writer, jurisdiction.name, 'Street sheet');
  writer.writeParagraphs(
    `${formatCount(rows.rowCount, 'counted record')}, by street and house number. ${describePerilInsurance(incident.hazardType)}`,
    TEXT_STYLES.muted,
  );
  writer.y += SECTION_GAP / 2;
  yield* writeStreetSheet(writer, STREET_SHEET_COLUMNS, rows.readBatches());
  yield* writer.endDocument();
}
