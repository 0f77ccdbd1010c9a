import { COVERAGE_STATUSES } from '../coverage/addressState';
import {
  COUNT_NAME_BY_STATUS,
  COVERAGE_STATUS_LABELS,
  formatVisitedPercent,
  getVisitedCount,
  type CoverageCounts,
} from '../coverage/coverageCounts';
import { formatCount } from '../presentation/format';
import type { ReportContent } from './reportSchemas';
import type { ReportTable, TableColumn, TableRow } from './table';

const COUNT_COLUMNS: TableColumn[] = [
  { header: 'Addresses', type: 'integer' },
  ...COVERAGE_STATUSES.map(status => ({
    header: COVERAGE_STATUS_LABELS[status],
    type: 'integer' as const,
  })),
  { header: 'Visited', type: 'wholePercent' },
];

/** Without a visit, the damage is unknown and not 0. */
function buildRow(name: string, counts: CoverageCounts & { isVisited?: boolean }): TableRow {
  const { addressCount, isVisited = getVisitedCount(counts) > 0 } = counts;
  const statusCounts = COVERAGE_STATUSES.map(status =>
    isVisited || status === 'unvisited' ? counts[COUNT_NAME_BY_STATUS[status]] : null,
  );
  const percent = Math.floor((100 * getVisitedCount(counts)) / addressCount);
  const percentCell = percent < 1 ? formatVisitedPercent(counts) : percent;
  return {
    cells: [
      name,
      addressCount,
      ...statusCounts,
      isVisited ? percentCell : COVERAGE_STATUS_LABELS.unvisited,
    ],
  };
}

function buildRows(
  parts: (CoverageCounts & { name: string })[],
  total: CoverageCounts,
): TableRow[] {
  return [
    ...parts.filter(part => part.addressCount > 0).map(part => buildRow(part.name, part)),
    { ...buildRow('Total', total), isTotal: true },
  ];
}

/** By municipality and by area. Empty for a county without an address list. */
export function buildCoverageTables({ coverage }: Pick<ReportContent, 'coverage'>): ReportTable[] {
  if (!coverage.addressCount) return [];
  const { municipalities, areas, areaTotals, unlistedPropertyCount } = coverage;
  const unlistedNote = `The damage totals include ${formatCount(unlistedPropertyCount, 'property', 'properties')} at no county address.`;
  const municipalityTable: ReportTable = {
    title: 'Coverage',
    note: `The county's addresses that have a house number. One address can have several properties. ${unlistedNote}`,
    columns: [{ header: 'Municipality', type: 'text' }, ...COUNT_COLUMNS],
    rows: buildRows(municipalities, coverage),
  };
  const areaTable: ReportTable = {
    title: 'Coverage by area',
    columns: [{ header: 'Area', type: 'text' }, ...COUNT_COLUMNS],
    rows: buildRows(areas, areaTotals),
  };
  return areaTotals.addressCount > 0 ? [municipalityTable, areaTable] : [municipalityTable];
}
