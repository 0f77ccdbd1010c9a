import {
  buildHomesTable,
  buildMunicipalityTable,
  buildPerCapitaTable,
  buildPublicDamageTable,
  buildQualityTable,
  buildSbaTable,
  buildSummaryTable,
  buildTotalsTable,
  HAZARD_TYPE_LABELS,
  type Report,
  type ReportArea,
  type ReportTable,
} from '@aftermark/domain';
import type { FileContent } from '../exports/downloadSender';
import { formatZonedTime } from '../exports/formatZonedTime';
import type { RowSpool } from '../exports/rowSpool';
import { createWorkbookWriter } from '../exports/workbookWriter';
import type { ReportRow } from './reportQueries';
import { STREET_SHEET_COLUMNS } from './streetSheetColumns';

function buildHeaderTable(report: Report): ReportTable {
  const { incident, issuedAt } = report;
  return {
    title: 'Initial Damage Assessment',
    note: `Preliminary field estimates as of ${formatZonedTime(issuedAt, report.timeZone)}.`,
    columns: [
      { header: 'Item', type: 'text' },
      { header: 'Value', type: 'text' },
    ],
    rows: [
      { cells: ['Report number', report.number], valueType: 'integer' },
      { cells: ['Jurisdiction', report.jurisdiction.name] },
      { cells: ['Incident', incident.name] },
      { cells: ['Hazard', HAZARD_TYPE_LABELS[incident.hazardType]] },
      { cells: ['Start date', incident.startDate], valueType: 'date' },
      { cells: ['As of (UTC)', issuedAt], valueType: 'timestamp' },
      { cells: ['Prepared by', report.preparerName] },
      { cells: ['Organization', report.organizationName] },
    ],
  };
}

/** One part for the jurisdiction and then for each municipality. */
function buildAreaTables(
  report: Report,
  buildTable: (area: ReportArea) => ReportTable,
): ReportTable[] {
  return [report.jurisdiction, ...report.municipalities].map((area, index) => {
    const { title, note, ...table } = buildTable(area);
    return { ...table, title: `${title}: ${area.name}`, note: index === 0 ? note : undefined };
  });
}

export async function* renderReportWorkbook(
  report: Report,
  rows: RowSpool<ReportRow>,
): FileContent {
  const { hazardType } = report.incident;
  const tablesBySheet = {
    Report: [buildHeaderTable(report), buildMunicipalityTable(report)],
    Summary: buildAreaTables(report, buildSummaryTable),
    Homes: buildAreaTables(report, area => buildHomesTable(area, hazardType, 'primary')),
    'Non-primary homes': buildAreaTables(report, area =>
      buildHomesTable(area, hazardType, 'non_primary'),
    ),
    'Public damage': [
      buildPublicDamageTable(report, report.jurisdiction),
      buildPerCapitaTable(report),
    ],
    SBA: buildAreaTables(report, buildSbaTable),
    'Data quality': buildAreaTables(report, buildQualityTable),
    Totals: buildAreaTables(report, buildTotalsTable),
  };

  const writer = await createWorkbookWriter(report.issuedAt);
  for (const [name, tables] of Object.entries(tablesBySheet)) writer.addTableSheet(name, tables);
  yield* writer.addRecordSheet<ReportRow>(
    'Street sheet',
    [
      { header: 'Municipality', type: 'text', getCell: row => row.municipalityName },
      ...STREET_SHEET_COLUMNS,
    ],
    rows.readBatches(),
  );
  yield* writer.endWorkbook();
}
