import { z } from 'zod';
import { formatCount, formatInteger } from '../presentation/format';
import { DESIGNATION_COLORS, type Palette } from '../presentation/palette';
import { countSchema } from '../primitives';
import type { CoverageStatus } from './addressState';

export const COVERAGE_STATUS_LABELS: Record<CoverageStatus, string> = {
  damaged: 'Damaged',
  no_damage: 'No damage',
  inaccessible: 'Inaccessible',
  unvisited: 'Not visited',
};

/** Address points with a house number. The last four sum to the first. */
export const coverageCountsSchema = z.object({
  addressCount: countSchema,
  damagedCount: countSchema,
  noDamageCount: countSchema,
  inaccessibleCount: countSchema,
  unvisitedCount: countSchema,
});
export type CoverageCounts = z.output<typeof coverageCountsSchema>;

export const COUNT_NAME_BY_STATUS = {
  damaged: 'damagedCount',
  no_damage: 'noDamageCount',
  inaccessible: 'inaccessibleCount',
  unvisited: 'unvisitedCount',
} as const satisfies Record<CoverageStatus, keyof CoverageCounts>;

/** A group without `addressCount` is one address. */
export function countCoverage(
  groups: Iterable<{ status: CoverageStatus; addressCount?: number }>,
): CoverageCounts {
  const counts = {
    addressCount: 0,
    damagedCount: 0,
    noDamageCount: 0,
    inaccessibleCount: 0,
    unvisitedCount: 0,
  };
  for (const { status, addressCount = 1 } of groups) {
    counts.addressCount += addressCount;
    counts[COUNT_NAME_BY_STATUS[status]] += addressCount;
  }
  return counts;
}

export function getVisitedCount({ addressCount, unvisitedCount }: CoverageCounts): number {
  return addressCount - unvisitedCount;
}

export function formatAddressCount(addressCount: number): string {
  return formatCount(addressCount, 'address', 'addresses');
}

/** "96 of 214 addresses". */
export function describeVisitedCount(counts: CoverageCounts): string {
  return `${formatInteger(getVisitedCount(counts))} of ${formatAddressCount(counts.addressCount)}`;
}

/** "0%" only before the first visit, and "100%" only after the last. */
export function formatVisitedPercent(counts: CoverageCounts): string {
  const percent = (100 * getVisitedCount(counts)) / Math.max(counts.addressCount, 1);
  return percent > 0 && percent < 1 ? '<1%' : `${Math.floor(percent)}%`;
}

/** The color of a status in a progress bar. */
export function getCoverageColor(status: CoverageStatus, palette: Palette): string {
  return {
    damaged: DESIGNATION_COLORS.major.background,
    no_damage: palette.noDamage,
    inaccessible: palette.inaccessible,
    unvisited: palette.border,
  }[status];
}
