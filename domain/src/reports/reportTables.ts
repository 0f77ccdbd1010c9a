import { sumNumbers } from '../arithmetic';
import {
  INSURANCE_ANSWERS,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPES,
  type HazardType,
  type InsuranceAnswer,
} from '../enumValues';
import type { LossSum } from '../overview/lossSum';
import { formatDate } from '../presentation/format';
import {
  DWELLING_TYPE_LABELS,
  HAZARD_TYPE_LABELS,
  STRUCTURE_TYPE_LABELS,
  formatPublicAssistanceCategory,
} from '../presentation/labels';
import {
  getDisplacedCell,
  getLossCell,
  getLossCoverageCell,
  getStructureLoss,
} from './areaFigures';
import { buildCoverageTables } from './coverageTables';
import {
  buildDamageGroupTable,
  DESIGNATION_COLUMNS,
  getDesignationCells,
} from './damageGroupTable';
import {
  PUBLIC_DAMAGE_CATEGORIES,
  type HomeType,
  type Occupancy,
  type ReportArea,
  type ReportContent,
} from './reportSchemas';
import { getPerilInsuranceField, getTotalLoss, sumRecordGroups } from './sumRecordGroups';
import {
  createColumns,
  hasFigures,
  type CellValue,
  type ReportTable,
  type TableColumn,
  type TableRow,
} from './table';

export const COVERAGE_LABELS: Record<InsuranceAnswer, string> = {
  yes: 'Insured',
  no: 'Uninsured',
  unknown: 'Unknown',
};

const HOME_TYPE_LABELS: Record<HomeType, string> = {
  ...DWELLING_TYPE_LABELS,
  unknown: 'Unknown type',
};

const OCCUPANCY_LABELS: Record<Occupancy, string> = {
  owner: 'Owner-occupied',
  non_owner: 'Not owner-occupied',
  unknown: 'Unknown',
};

const LOSS_COVERAGE_HEADER = 'With a value';
const SUMMARY_COLUMNS: TableColumn[] = [
  ...DESIGNATION_COLUMNS,
  { header: 'Estimated loss', type: 'money' },
  { header: LOSS_COVERAGE_HEADER, type: 'integer' },
  { header: 'Approved', type: 'integer' },
];
const HOME_COUNT_COLUMNS = [
  ...DESIGNATION_COLUMNS,
  ...createColumns('integer', ...INSURANCE_ANSWERS.map(answer => COVERAGE_LABELS[answer])),
];

function getLossCells(sum: LossSum): CellValue[] {
  return [getLossCell(sum), getLossCoverageCell(sum)];
}

function buildSummaryRow(label: string, { totals }: Pick<ReportArea, 'totals'>): TableRow {
  const lossCells = getLossCells(getTotalLoss(totals));
  return { cells: [label, ...getDesignationCells(totals), ...lossCells, totals.approved] };
}

/** "Flood, began Jul 10, 2024". */
export function describeHazard({ hazardType, startDate }: ReportContent['incident']): string {
  return `${HAZARD_TYPE_LABELS[hazardType]}, began ${formatDate(startDate)}`;
}

export function describePerilInsurance(hazardType: HazardType): string {
  return getPerilInsuranceField(hazardType) === 'floodInsured'
    ? 'Insured means that the property has a flood policy.'
    : 'Insured means that the property has property insurance.';
}

export function buildSummaryTable(area: ReportArea): ReportTable {
  const rows = STRUCTURE_TYPES.map(type => {
    const { countByDesignation, approvedCount } = area.structures[type];
    const counts = getDesignationCells(countByDesignation);
    const lossCells = getLossCells(getStructureLoss(area, type));
    return { cells: [STRUCTURE_TYPE_LABELS[type], ...counts, ...lossCells, approvedCount] };
  });
  return {
    title: 'Summary',
    note: 'Each property counts once, whether or not a reviewer has approved its record. A loss covers only the properties with a value.',
    columns: [...createColumns('text', 'Structure type'), ...SUMMARY_COLUMNS],
    rows: [...rows, { ...buildSummaryRow('Total', area), isTotal: true }],
  };
}

/** A municipality without a record has a row too: of zeros if it was visited, else without figures. */
export function buildMunicipalityTable({
  jurisdiction,
  municipalities,
  coverage,
}: ReportContent): ReportTable {
  const rowsById = new Map(municipalities.map(area => [area.id, buildSummaryRow(area.name, area)]));
  const damagedIds = new Set(municipalities.flatMap(area => (area.totals.counted ? area.id : [])));
  for (const { id, name, isVisited } of coverage.municipalities) {
    if (id === null || damagedIds.has(id)) continue;
    const unvisitedRow = { cells: [`${name} (not visited)`, ...SUMMARY_COLUMNS.map(() => null)] };
    rowsById.set(id, isVisited ? buildSummaryRow(name, sumRecordGroups([])) : unvisitedRow);
  }
  return {
    title: 'By municipality',
    note: 'Properties of every structure type.',
    columns: [...createColumns('text', 'Municipality'), ...SUMMARY_COLUMNS],
    rows: [...rowsById.values(), { ...buildSummaryRow('Total', jurisdiction), isTotal: true }],
  };
}

export function buildHomesTable(
  area: Pick<ReportArea, 'homes'>,
  hazardType: HazardType,
  residence: 'primary' | 'non_primary',
): ReportTable {
  const isPrimary = residence === 'primary';
  const homes = area.homes
    .filter(home => home.isPrimary === isPrimary)
    .map(home => ({
      labels: [HOME_TYPE_LABELS[home.homeType], OCCUPANCY_LABELS[home.occupancy]],
      counts: [
        ...getDesignationCells(home.countByDesignation),
        ...INSURANCE_ANSWERS.map(answer => home.countByInsurance[answer]),
      ],
    }));
  const totals = HOME_COUNT_COLUMNS.map((_, index) =>
    sumNumbers(homes.map(({ counts }) => counts[index]!)),
  );
  const scope = isPrimary
    ? 'In dwelling units, without outbuildings and non-primary homes.'
    : 'In dwelling units: homes recorded as not being a primary residence.';
  return {
    title: isPrimary ? 'Homes' : 'Non-primary homes',
    note: `${scope} ${describePerilInsurance(hazardType)}`,
    columns: [...createColumns('text', 'Dwelling type', 'Occupancy'), ...HOME_COUNT_COLUMNS],
    rows: [
      ...homes.map(({ labels, counts }) => ({ cells: [...labels, ...counts] })),
      { cells: ['Total', '', ...totals], isTotal: true },
    ],
  };
}

export function buildMunicipalityHomesTable(report: ReportContent): ReportTable {
  const buildRow = (label: string, { breakdown }: ReportArea): TableRow => ({
    cells: [
      label,
      ...getDesignationCells(breakdown.countsByGroup.homes),
      getDisplacedCell(breakdown),
    ],
  });
  const areas = report.municipalities.filter(area => area.homes.some(home => home.isPrimary));
  return {
    title: 'Homes in each municipality',
    columns: [
      ...createColumns('text', 'Municipality'),
      ...DESIGNATION_COLUMNS,
      ...createColumns('integer', 'Known displaced'),
    ],
    rows: [
      ...areas.map(area => buildRow(area.name, area)),
      { ...buildRow('Total', report.jurisdiction), isTotal: true },
    ],
  };
}

export const PUBLIC_DAMAGE_HEADING: Omit<ReportTable, 'rows'> = {
  title: 'Public damage',
  note: `Estimated loss by Public Assistance category. ${PUBLIC_ASSISTANCE_CATEGORIES.map(formatPublicAssistanceCategory).join('. ')}.`,
  columns: [
    ...createColumns('text', 'Municipality'),
    ...createColumns('money', ...PUBLIC_ASSISTANCE_CATEGORIES, 'Uncategorized', 'Total'),
  ],
};

/** The sums of each category, then their total. */
function listPublicLosses(area: ReportArea): LossSum[] {
  return [
    ...PUBLIC_DAMAGE_CATEGORIES.map(category => ({
      estimatedLoss: area.publicDamage[category],
      ...area.breakdown.publicSitesByCategory[category],
    })),
    getStructureLoss(area, 'public_infrastructure'),
  ];
}

/** A row whose sums lack a value is followed by the number of sites that each covers. */
function buildPublicDamageRows(area: ReportArea, isTotal = false): TableRow[] {
  if (area.totals.public_infrastructure === 0) return [];
  const losses = listPublicLosses(area);
  const row = { cells: [isTotal ? 'Total' : area.name, ...losses.map(getLossCell)], isTotal };
  if (losses.every(loss => loss.noValueCount === 0)) return [row];
  return [row, { cells: [LOSS_COVERAGE_HEADER, ...losses.map(getLossCoverageCell)], isNote: true }];
}

/** For the jurisdiction, each municipality with a public site precedes the total. */
export function buildPublicDamageTable(report: ReportContent, area: ReportArea): ReportTable {
  const isJurisdiction = area === report.jurisdiction;
  const parts = isJurisdiction ? report.municipalities : [];
  return {
    ...PUBLIC_DAMAGE_HEADING,
    rows: [
      ...parts.flatMap(part => buildPublicDamageRows(part)),
      ...buildPublicDamageRows(area, isJurisdiction),
    ],
  };
}

/** The tables of `area` that have figures, in the order of the PDF and the dashboard. */
export function listDamageTables(report: ReportContent, area: ReportArea): ReportTable[] {
  const { hazardType } = report.incident;
  const isJurisdiction = area === report.jurisdiction;
  return [
    buildDamageGroupTable(area.breakdown.countsByGroup),
    buildHomesTable(area, hazardType, 'primary'),
    ...(isJurisdiction ? [buildMunicipalityHomesTable(report)] : []),
    buildHomesTable(area, hazardType, 'non_primary'),
    buildSummaryTable(area),
    ...(isJurisdiction ? [buildMunicipalityTable(report), ...buildCoverageTables(report)] : []),
    buildPublicDamageTable(report, area),
  ].filter(hasFigures);
}
