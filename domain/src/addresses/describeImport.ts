import { formatCount, formatInteger } from '../presentation/format';
import {
  SKIP_REASON_LABELS,
  type AddressImportReport,
  type SkippedRows,
} from './addressImportSchemas';

export function describeImportChanges(report: AddressImportReport): string {
  const changes = ['added', 'updated', 'unchanged', 'removed'] as const;
  return `${changes.map(change => `${formatInteger(report[`${change}Count`])} ${change}`).join(', ')}.`;
}

function describeSkippedRows({ reason, count, rowNumbers }: SkippedRows): string {
  const examples = rowNumbers.join(', ') + (count > rowNumbers.length ? ', …' : '');
  return `Skipped ${formatCount(count, 'row')}: ${SKIP_REASON_LABELS[reason]} (${count === 1 ? 'row' : 'rows'} ${examples}).`;
}

/** One sentence for each kind of input that the import left out. */
export function listImportWarnings({
  skippedRows,
  ignoredValueCount,
}: AddressImportReport): string[] {
  const warnings = skippedRows.map(describeSkippedRows);
  if (ignoredValueCount > 0) {
    warnings.push(
      `Ignored ${formatCount(ignoredValueCount, 'structure value')}: not dollars like 200,000.50, or above the limit.`,
    );
  }
  return warnings;
}
