import { DESIGNATIONS, STRUCTURE_TYPES } from '../enumValues';
import { createKeyedRecord } from '../groupItems';
import { describeLossCoverage } from '../overview/lossSum';
import { DESIGNATION_LABELS, STRUCTURE_TYPE_LABELS } from '../presentation/labels';
import { getDisplacedCell, getLossCell, getPerCapitaCells, getStructureLoss } from './areaFigures';
import {
  QUALITY_TOTAL_NAMES,
  REPORT_TOTAL_NAMES,
  SBA_TOTAL_NAMES,
  type ReportArea,
  type ReportBreakdown,
  type ReportContent,
  type ReportTotalName,
  type StoredReportArea,
} from './reportSchemas';
import { getTotalLoss, SBA_LOSS_PERCENT, SBA_THRESHOLD_COUNT } from './sumRecordGroups';
import type { CellType, CellValue, ReportTable, TableColumn } from './table';

export const REPORT_TOTAL_LABELS: Record<ReportTotalName, string> = {
  counted: 'Properties counted',
  ...DESIGNATION_LABELS,
  ...STRUCTURE_TYPE_LABELS,
  dwellingUnits: 'Dwelling units in all homes',
  approved: 'Approved records',
  estimatedLoss: 'Estimated loss',
  publicDamage: 'Public damage',
  sbaUninsured: `${SBA_LOSS_PERCENT}% or more, uninsured`,
  sbaInsuranceUnknown: `${SBA_LOSS_PERCENT}% or more, insurance unknown`,
  unreviewed: 'Not yet reviewed',
  duplicates: 'Duplicates left out',
  excluded: 'Records excluded',
  addressesToVerify: 'Addresses to verify',
  withoutValue: 'Records without a value',
  outstandingPhotos: 'Photos outstanding',
};

const MEASURE_COLUMNS: TableColumn[] = [
  { header: 'Measure', type: 'text' },
  { header: 'This report', type: 'integer' },
];
const CHANGE_COLUMNS: TableColumn[] = [
  { header: 'Last report', type: 'integer' },
  { header: 'Change', type: 'integer', isChange: true },
];

function getTotalType(name: ReportTotalName): CellType {
  return name === 'estimatedLoss' || name === 'publicDamage' ? 'money' : 'integer';
}

interface Measure {
  label: string;
  type?: CellType;
  /** `breakdown` is `null` for a report that release 1.0.0 issued. */
  getCell(totals: ReportArea['totals'], breakdown: ReportBreakdown | null): CellValue;
}

export function createTotalMeasure(name: ReportTotalName): Measure {
  return {
    label: REPORT_TOTAL_LABELS[name],
    type: getTotalType(name),
    getCell: totals => totals[name],
  };
}

/** From the second report on, each row also has the previous report's figure and the change. */
export function tabulateMeasures(
  { totals, changes, breakdown, previousBreakdown }: StoredReportArea,
  measures: Measure[],
): Pick<ReportTable, 'columns' | 'rows'> {
  const previousTotals =
    changes && createKeyedRecord(REPORT_TOTAL_NAMES, name => totals[name] - changes[name]);
  return {
    columns: changes ? [...MEASURE_COLUMNS, ...CHANGE_COLUMNS] : MEASURE_COLUMNS,
    rows: measures.map(({ label, type: valueType = 'integer', getCell }) => {
      const value = getCell(totals, breakdown ?? null);
      if (!previousTotals) return { valueType, cells: [label, value] };
      const previous = getCell(previousTotals, previousBreakdown ?? null);
      const isComparable = typeof value === 'number' && typeof previous === 'number';
      return { valueType, cells: [label, value, previous, isComparable ? value - previous : null] };
    }),
  };
}

const TOTAL_MEASURES: Measure[] = [
  ...DESIGNATIONS.map((designation): Measure => ({
    label: `Homes: ${DESIGNATION_LABELS[designation]}`,
    getCell: (_totals, breakdown) => breakdown && breakdown.countsByGroup.homes[designation],
  })),
  {
    label: 'Displaced households',
    getCell: (_totals, breakdown) => breakdown && getDisplacedCell(breakdown),
  },
  createTotalMeasure('counted'),
  ...DESIGNATIONS.map(designation => ({
    ...createTotalMeasure(designation),
    label: `All properties: ${DESIGNATION_LABELS[designation]}`,
  })),
  ...[...STRUCTURE_TYPES, 'approved' as const].map(createTotalMeasure),
  {
    ...createTotalMeasure('estimatedLoss'),
    getCell: totals => getLossCell(getTotalLoss(totals)) ?? 0,
  },
  { label: 'Properties with a value', getCell: totals => totals.counted - totals.withoutValue },
  {
    ...createTotalMeasure('publicDamage'),
    getCell({ publicDamage: estimatedLoss, public_infrastructure: propertyCount }, breakdown) {
      const noValueCount = breakdown?.noValueCountByStructureType.public_infrastructure ?? 0;
      return getLossCell({ estimatedLoss, propertyCount, noValueCount }) ?? 0;
    },
  },
  {
    label: 'Public sites with a value',
    getCell: (totals, breakdown) =>
      breakdown &&
      totals.public_infrastructure - breakdown.noValueCountByStructureType.public_infrastructure,
  },
];

/** Release 1.0.0 counted by other rules, so its figures are not compared. */
const SBA_MEASURES: Measure[] = [
  ...SBA_TOTAL_NAMES.map((name): Measure => ({
    label: REPORT_TOTAL_LABELS[name],
    getCell: (totals, breakdown) => breakdown && totals[name],
  })),
  {
    label: 'Major with no percent',
    getCell: (_totals, breakdown) => breakdown && breakdown.sbaMajorWithoutPercent,
  },
];

export function buildTotalsTable(area: ReportArea): ReportTable {
  const { columns, rows } = tabulateMeasures(area, TOTAL_MEASURES);
  return {
    title: area.changes ? 'Changes since the last report' : 'Totals',
    columns,
    rows: rows.filter(({ cells: [, ...figures] }) => figures.some(Boolean)),
  };
}

export function buildSbaTable(area: ReportArea): ReportTable {
  return {
    title: 'SBA estimate',
    note: `Businesses and primary dwelling units, unless insured. Destroyed with no percent counts. County threshold: ${SBA_THRESHOLD_COUNT} (13 CFR 123.3).`,
    ...tabulateMeasures(area, SBA_MEASURES),
  };
}

export function buildQualityTable(area: StoredReportArea): ReportTable {
  return {
    title: 'Data quality',
    note: 'Duplicates and excluded records are in no total. A record without a value counts, and adds no loss.',
    ...tabulateMeasures(area, QUALITY_TOTAL_NAMES.map(createTotalMeasure)),
  };
}

export function tabulatePerCapita(
  { population, perCapitaIndicator }: ReportContent['incident'],
  cells: Record<'publicDamage' | 'centsPerResident' | 'percent', CellValue>,
): ReportTable {
  return {
    title: 'Per-capita indicator',
    note:
      cells.percent === null
        ? 'The percent needs the population and the indicator, which an administrator enters on the incident.'
        : 'Public damage divided by population. Private losses are not part of this sum.',
    columns: MEASURE_COLUMNS,
    rows: [
      { cells: [REPORT_TOTAL_LABELS.publicDamage, cells.publicDamage], valueType: 'money' },
      { cells: ['Population', population] },
      { cells: ['Damage per resident', cells.centsPerResident], valueType: 'moneyRate' },
      { cells: ['Indicator', perCapitaIndicator], valueType: 'moneyRate' },
      { cells: ['Percent of indicator', cells.percent], valueType: 'percent', isTotal: true },
    ],
  };
}

/** Empty without a public site. */
export function buildPerCapitaTable(report: ReportContent): ReportTable {
  const loss = getStructureLoss(report.jurisdiction, 'public_infrastructure');
  const table = tabulatePerCapita(report.incident, {
    publicDamage: getLossCell(loss),
    ...getPerCapitaCells(report),
  });
  const lossCoverage = describeLossCoverage(loss);
  return {
    ...table,
    note: lossCoverage ? `${table.note} ${lossCoverage}.` : table.note,
    rows: loss.propertyCount > 0 ? table.rows : [],
  };
}
