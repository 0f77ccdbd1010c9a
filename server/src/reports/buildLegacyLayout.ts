// Release 1.0.0 stored no layout. This one prints what that release printed, "$0" for an unknown
// loss included, because the state holds the same document. legacyReports.test.ts compares them.
import {
  buildHomesTable,
  buildQualityTable,
  createColumns,
  createTotalMeasure,
  DAMAGE_TOTAL_NAMES,
  DESIGNATION_COLUMNS,
  formatCount,
  formatInteger,
  getDesignationCells,
  PUBLIC_DAMAGE_CATEGORIES,
  PUBLIC_DAMAGE_HEADING,
  SBA_TOTAL_NAMES,
  STRUCTURE_TYPE_LABELS,
  STRUCTURE_TYPES,
  tabulateMeasures,
  tabulatePerCapita,
  type ReportTable,
  type StoredReportArea,
  type StoredReport,
  type TableColumn,
  type TableRow,
} from '@aftermark/domain';
import { buildTotalTiles } from '../exports/pdf/pdfBlocks';
import {
  buildAreaTables,
  buildHeaderBlocks,
  buildHeaderTable,
  buildMunicipalitySection,
  buildPageTexts,
  toFactBlocks,
  toTableBlock,
} from './layoutParts';
import type { LayoutBlock, ReportLayout } from './reportLayout';

const QUALITY_TABLE_HEIGHT = 165;

function createSummaryColumns(firstHeader: string): TableColumn[] {
  return [
    ...createColumns('text', firstHeader),
    ...DESIGNATION_COLUMNS,
    ...createColumns('money', 'Estimated loss'),
    ...createColumns('integer', 'Approved'),
  ];
}

function buildSummaryRow({ name, totals }: StoredReportArea, isTotal = false): TableRow {
  const figures = [...getDesignationCells(totals), totals.estimatedLoss, totals.approved];
  return { cells: [isTotal ? 'Total' : name, ...figures], isTotal };
}

function buildSummaryTable(area: StoredReportArea): ReportTable {
  const rows = STRUCTURE_TYPES.map(type => {
    const { countByDesignation, estimatedLoss, approvedCount } = area.structures[type];
    const counts = getDesignationCells(countByDesignation);
    return { cells: [STRUCTURE_TYPE_LABELS[type], ...counts, estimatedLoss, approvedCount] };
  });
  return {
    title: 'Summary',
    note: 'Each property counts once, whether or not a reviewer has approved its record.',
    columns: createSummaryColumns('Structure type'),
    rows: [...rows, buildSummaryRow(area, true)],
  };
}

function buildMunicipalityTable({ jurisdiction, municipalities }: StoredReport): ReportTable {
  return {
    title: 'By municipality',
    columns: createSummaryColumns('Municipality'),
    rows: [
      ...municipalities.map(area => buildSummaryRow(area)),
      buildSummaryRow(jurisdiction, true),
    ],
  };
}

function buildPublicDamageTable(report: StoredReport, area: StoredReportArea): ReportTable {
  const parts = area === report.jurisdiction ? [...report.municipalities, area] : [area];
  const rows = parts.map(part => {
    const isTotal = part === report.jurisdiction;
    const losses = PUBLIC_DAMAGE_CATEGORIES.map(category => part.publicDamage[category]);
    return { cells: [isTotal ? 'Total' : part.name, ...losses, part.totals.publicDamage], isTotal };
  });
  return { ...PUBLIC_DAMAGE_HEADING, rows };
}

function buildPerCapitaTable(report: StoredReport, format: 'pdf' | 'xlsx'): ReportTable {
  const { population, perCapitaIndicator } = report.incident;
  const { publicDamage } = report.jurisdiction.totals;
  const percent =
    population && perCapitaIndicator && (100 * publicDamage) / (population * perCapitaIndicator);
  return tabulatePerCapita(report.incident, {
    publicDamage,
    centsPerResident: population && publicDamage / population,
    percent:
      format === 'pdf' && percent !== null ? `${formatInteger(Math.floor(percent))}%` : percent,
  });
}

function buildSbaTable(area: StoredReportArea): ReportTable {
  return {
    title: 'SBA estimate',
    note: 'The threshold is 25 homes or businesses in a county, each with an uninsured loss of 40% or more (13 CFR 123.3). These are estimates.',
    ...tabulateMeasures(area, SBA_TOTAL_NAMES.map(createTotalMeasure)),
  };
}

function buildTotalsTable(area: StoredReportArea): ReportTable {
  return {
    title: area.changes ? 'Changes since the last report' : 'Totals',
    ...tabulateMeasures(area, DAMAGE_TOTAL_NAMES.map(createTotalMeasure)),
  };
}

function buildAreaBlocks(report: StoredReport, area: StoredReportArea): LayoutBlock[] {
  const { totals } = area;
  const { hazardType } = report.incident;
  const isJurisdiction = area === report.jurisdiction;
  const captions = {
    counted: `${formatInteger(totals.duplicates + totals.excluded)} left out`,
    estimatedLoss: `${formatCount(totals.withoutValue, 'record')} without a value`,
  };
  const tables = [
    buildSummaryTable(area),
    ...(isJurisdiction ? [buildMunicipalityTable(report)] : []),
    buildHomesTable(area, hazardType, 'primary'),
    buildHomesTable(area, hazardType, 'non_primary'),
    buildPublicDamageTable(report, area),
  ];
  const narrowTables = [buildSbaTable(area), buildQualityTable(area)];
  return [
    {
      kind: 'tiles',
      tiles: buildTotalTiles('Properties', { ...totals, withoutValue: 0 }, captions),
    },
    ...tables.map(toTableBlock),
    ...(isJurisdiction ? toFactBlocks(buildPerCapitaTable(report, 'pdf')) : []),
    { kind: 'columns', blocks: narrowTables.map(toTableBlock), height: QUALITY_TABLE_HEIGHT },
    ...(area.changes ? [toTableBlock(buildTotalsTable(area))] : []),
  ];
}

export function buildLegacyLayout(report: StoredReport): ReportLayout {
  const { incident, jurisdiction, municipalities } = report;
  const buildHomesTables = (residence: 'primary' | 'non_primary'): ReportTable[] =>
    buildAreaTables(report, area => buildHomesTable(area, incident.hazardType, residence));
  return {
    pageTexts: buildPageTexts(report),
    sections: [
      {
        name: jurisdiction.name,
        blocks: [...buildHeaderBlocks(report), ...buildAreaBlocks(report, jurisdiction)],
      },
      ...municipalities.map(area =>
        buildMunicipalitySection(report, area, buildAreaBlocks(report, area)),
      ),
    ],
    tablesBySheet: {
      Report: [buildHeaderTable(report), buildMunicipalityTable(report)],
      Summary: buildAreaTables(report, buildSummaryTable),
      Homes: buildHomesTables('primary'),
      'Non-primary homes': buildHomesTables('non_primary'),
      'Public damage': [
        buildPublicDamageTable(report, jurisdiction),
        buildPerCapitaTable(report, 'xlsx'),
      ],
      SBA: buildAreaTables(report, buildSbaTable),
      'Data quality': buildAreaTables(report, buildQualityTable),
      Totals: buildAreaTables(report, buildTotalsTable),
    },
  };
}
