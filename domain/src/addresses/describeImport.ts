import { formatCount, formatInteger } from '../presentation/format';
import {
  SKIP_REASON_LABELS,
  type AddressImportReport,
  type LostWork,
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

export function describeUnusedHeaders(unusedHeaders: readonly string[]): string {
  return unusedHeaders.length > 0
    ? `Columns not used: ${unusedHeaders.join(', ')}.`
    : 'Every column is used.';
}

/** `null` when no incident has anything at the removed points. */
export function describeLostWork(lostWork: LostWork | null): string | null {
  if (!lostWork) return null;
  const parts = (
    [
      [lostWork.outcomeCount, 'marked No damage or Inaccessible'],
      [lostWork.areaPointCount, 'in a survey area'],
      [lostWork.visitRequestCount, 'with a visit request'],
    ] as const
  ).flatMap(([count, text]) => (count > 0 ? `${formatInteger(count)} ${text}` : []));
  return parts.length > 0
    ? `Field work is lost with the removed addresses: ${parts.join(', ')}.`
    : null;
}
