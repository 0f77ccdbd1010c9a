import { DESIGNATION_LABELS, STRUCTURE_TYPE_LABELS } from '../presentation/labels';
import {
  DAMAGE_TOTAL_NAMES,
  QUALITY_TOTAL_NAMES,
  SBA_TOTAL_NAMES,
  type ReportArea,
  type ReportContent,
  type ReportTotalName,
} from './reportSchemas';
import { SBA_LOSS_PERCENT } from './sumReportGroups';
import type { CellType, ReportTable, TableColumn } from './table';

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

export function getTotalType(name: ReportTotalName): CellType {
  return name === 'estimatedLoss' || name === 'publicDamage' ? 'money' : 'integer';
}

function tabulateTotals(
  { totals, changes }: ReportArea,
  names: readonly ReportTotalName[],
): Pick<ReportTable, 'columns' | 'rows'> {
  return {
    columns: changes ? [...MEASURE_COLUMNS, ...CHANGE_COLUMNS] : MEASURE_COLUMNS,
    rows: names.map(name => ({
      valueType: getTotalType(name),
      cells: [
        REPORT_TOTAL_LABELS[name],
        totals[name],
        ...(changes ? [totals[name] - changes[name], changes[name]] : []),
      ],
    })),
  };
}

export function buildTotalsTable(area: ReportArea): ReportTable {
  return {
    title: area.changes ? 'Changes since the last report' : 'Totals',
    ...tabulateTotals(area, DAMAGE_TOTAL_NAMES),
  };
}

export function buildSbaTable(area: ReportArea): ReportTable {
  return {
    title: 'SBA estimate',
    note: `The threshold is 25 homes or businesses in a county, each with an uninsured loss of ${SBA_LOSS_PERCENT}% or more (13 CFR 123.3). These are estimates.`,
    ...tabulateTotals(area, SBA_TOTAL_NAMES),
  };
}

export function buildQualityTable(area: ReportArea): ReportTable {
  return {
    title: 'Data quality',
    note: 'Duplicates and excluded records are in no total. A record without a value counts, and adds no loss.',
    ...tabulateTotals(area, QUALITY_TOTAL_NAMES),
  };
}

/** Covers the jurisdiction only, because a municipality has no stored population. */
export function buildPerCapitaTable({ incident, jurisdiction }: ReportContent): ReportTable {
  const { population, perCapitaIndicator } = incident;
  const { publicDamage } = jurisdiction.totals;
  const percentOfIndicator =
    population && perCapitaIndicator && (100 * publicDamage) / (population * perCapitaIndicator);
  return {
    title: 'Per-capita indicator',
    note:
      percentOfIndicator === null
        ? 'The percent needs the population and the indicator, which an administrator enters on the incident.'
        : 'Public damage divided by population. Private losses are not part of this sum.',
    columns: MEASURE_COLUMNS,
    rows: [
      { cells: [REPORT_TOTAL_LABELS.publicDamage, publicDamage], valueType: 'money' },
      { cells: ['Population', population] },
      {
        cells: ['Damage per resident', population && publicDamage / population],
        valueType: 'moneyRate',
      },
      { cells: ['Indicator', perCapitaIndicator], valueType: 'moneyRate' },
      { cells: ['Percent of indicator', percentOfIndicator], valueType: 'percent', isTotal: true },
    ],
  };
}
