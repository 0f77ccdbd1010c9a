import { DUPLICATE_REASON_LABELS, formatDistance, type DuplicatePair } from '@aftermark/domain';

/** Labels of the earlier and the later record. */
export const PAIR_LABELS = ['A', 'B'] as const;

export function getPairKey({ earlier, later }: DuplicatePair): string {
  return `${earlier.id}_${later.id}`;
}

/** "Same address · 6 m apart". */
export function describeMatch({ reason, distanceM }: DuplicatePair): string {
  const reasonLabel = DUPLICATE_REASON_LABELS[reason];
  return distanceM === null ? reasonLabel : `${reasonLabel} · ${formatDistance(distanceM)} apart`;
}
