import { sumNumbers } from '../arithmetic';
import {
  DESIGNATIONS,
  INSURANCE_ANSWERS,
  PUBLIC_ASSISTANCE_CATEGORIES,
  STRUCTURE_TYPES,
  type Designation,
  type HazardType,
  type InsuranceAnswer,
} from '../enumValues';
import { formatPublicAssistanceCategory } from '../form/fieldDisplay';
import { formatDate } from '../presentation/format';
import {
  DESIGNATION_LABELS,
  DWELLING_TYPE_LABELS,
  HAZARD_TYPE_LABELS,
  STRUCTURE_TYPE_LABELS,
} from '../presentation/labels';
import {
  PUBLIC_DAMAGE_CATEGORIES,
  type HomeType,
  type Occupancy,
  type ReportArea,
  type ReportContent,
} from './reportSchemas';
import { getPerilInsuranceField } from './sumReportGroups';
import type { ReportTable, TableColumn, TableRow } from './table';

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

function createColumns(type: TableColumn['type'], ...headers: string[]): TableColumn[] {
  return headers.map(header => ({ header, type }));
}

const DESIGNATION_COLUMNS = createColumns(
  'integer',
  ...DESIGNATIONS.map(designation => DESIGNATION_LABELS[designation]),
  'Total',
);
const SUMMARY_COLUMNS: TableColumn[] = [
  ...DESIGNATION_COLUMNS,
  { header: 'Estimated loss', type: 'money' },
  { header: 'Approved', type: 'integer' },
];
const HOME_COUNT_COLUMNS = [
  ...DESIGNATION_COLUMNS,
  ...createColumns('integer', ...INSURANCE_ANSWERS.map(answer => COVERAGE_LABELS[answer])),
];

function getDesignationCells(counts: Record<Designation, number>): number[] {
  const cells = DESIGNATIONS.map(designation => counts[designation]);
  return [...cells, sumNumbers(cells)];
}

function buildSummaryRow(label: string, { totals }: ReportArea): TableRow {
  return { cells: [label, ...getDesignationCells(totals), totals.estimatedLoss, totals.approved] };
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
    const { countByDesignation, estimatedLoss, approvedCount } = area.structures[type];
    const counts = getDesignationCells(countByDesignation);
    return { cells: [STRUCTURE_TYPE_LABELS[type], ...counts, estimatedLoss, approvedCount] };
  });
  return {
    title: 'Summary',
    note: 'Each property counts once, whether or not a reviewer has approved its record.',
    columns: [...createColumns('text', 'Structure type'), ...SUMMARY_COLUMNS],
    rows: [...rows, { ...buildSummaryRow('Total', area), isTotal: true }],
  };
}

export function buildMunicipalityTable({
  jurisdiction,
  municipalities,
}: ReportContent): ReportTable {
  return {
    title: 'By municipality',
    columns: [...createColumns('text', 'Municipality'), ...SUMMARY_COLUMNS],
    rows: [
      ...municipalities.map(area => buildSummaryRow(area.name, area)),
      { ...buildSummaryRow('Total', jurisdiction), isTotal: true },
    ],
  };
}

export function buildHomesTable(
  area: ReportArea,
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

/** For the jurisdiction, a row for each municipality precedes the total. */
export function buildPublicDamageTable(report: ReportContent, area: ReportArea): ReportTable {
  const buildRow = (label: string, { publicDamage, totals }: ReportArea): TableRow => ({
    cells: [
      label,
      ...PUBLIC_DAMAGE_CATEGORIES.map(category => publicDamage[category]),
      totals.publicDamage,
    ],
  });
  return {
    title: 'Public damage',
    note: `Estimated loss by Public Assistance category. ${PUBLIC_ASSISTANCE_CATEGORIES.map(formatPublicAssistanceCategory).join('. ')}.`,
    columns: [
      ...createColumns('text', 'Municipality'),
      ...createColumns('money', ...PUBLIC_ASSISTANCE_CATEGORIES, 'Uncategorized', 'Total'),
    ],
    rows:
      area === report.jurisdiction
        ? [
            ...report.municipalities.map(municipality => buildRow(municipality.name, municipality)),
            { ...buildRow('Total', area), isTotal: true },
          ]
        : [buildRow(area.name, area)],
  };
}
