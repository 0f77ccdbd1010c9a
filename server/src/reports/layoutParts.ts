// The parts that today's layout shares with that of release 1.0.0.
import {
  describeHazard,
  describePerilInsurance,
  formatCell,
  formatCount,
  HAZARD_TYPE_LABELS,
  type ReportTable,
  type StoredReportArea,
  type StoredReport,
  type TableRow,
} from '@aftermark/domain';
import { formatZonedTime } from '../exports/formatZonedTime';
import type { LayoutBlock, LayoutSection, ReportLayout } from './reportLayout';

const TITLE = 'Initial Damage Assessment';

export function buildPageTexts({ number, incident }: StoredReport): ReportLayout['pageTexts'] {
  return {
    title: `${TITLE} ${number}: ${incident.name}`,
    headerText: `${TITLE} · Report ${number}`,
    footerText: `Preliminary field estimates, rounded to the dollar · ${incident.name}`,
  };
}

export function buildHeaderBlocks(
  report: StoredReport,
  otherFacts?: Record<string, [value: string, detail?: string]>,
): LayoutBlock[] {
  const { incident, jurisdiction, municipalities } = report;
  const scope = formatCount(municipalities.length, 'municipality', 'municipalities');
  return [
    { kind: 'title', eyebrow: `Report ${report.number}`, title: TITLE },
    {
      kind: 'facts',
      valuesByLabel: {
        Jurisdiction: [jurisdiction.name, `${scope} in this report`],
        Incident: [incident.name, describeHazard(incident)],
        'Prepared by': [report.preparerName, report.organizationName],
        'As of': [formatZonedTime(report.issuedAt, report.timeZone)],
        ...otherFacts,
      },
    },
  ];
}

export function buildHeaderTable(report: StoredReport, otherRows: TableRow[] = []): ReportTable {
  const { incident, issuedAt } = report;
  return {
    title: TITLE,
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
      ...otherRows,
    ],
  };
}

export function toTableBlock(table: ReportTable): LayoutBlock {
  return { kind: 'table', table };
}

/** Prints a table of labeled values in one line. */
export function toFactBlocks({ title, note, rows }: ReportTable): LayoutBlock[] {
  const facts = rows.map(({ cells: [label, value = null], valueType = 'integer' }) => [
    label,
    [formatCell(value, { type: valueType })],
  ]);
  return [
    { kind: 'heading', title, note },
    { kind: 'facts', valuesByLabel: Object.fromEntries(facts) },
  ];
}

export function buildMunicipalitySection(
  { incident, jurisdiction }: StoredReport,
  { name, totals: { counted } }: StoredReportArea,
  blocks: LayoutBlock[],
): LayoutSection {
  const note = `${formatCount(counted, 'counted record')}, by street and house number. ${describePerilInsurance(incident.hazardType)}`;
  return {
    name,
    blocks: [{ kind: 'title', eyebrow: jurisdiction.name, title: name }, ...blocks],
    streetSheet: { title: 'Street sheet', note, rowCount: counted },
  };
}

/** One table for the jurisdiction and then for each municipality. */
export function buildAreaTables<Area extends StoredReportArea>(
  report: { jurisdiction: Area; municipalities: Area[] },
  buildTable: (area: Area) => ReportTable,
): ReportTable[] {
  return [report.jurisdiction, ...report.municipalities].map((area, index) => {
    const { title, note, ...table } = buildTable(area);
    return { ...table, title: `${title}: ${area.name}`, note: index === 0 ? note : undefined };
  });
}
