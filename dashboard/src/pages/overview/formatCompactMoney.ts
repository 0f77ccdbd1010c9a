import { formatMoney } from '@aftermark/domain';

const MIN_COMPACT_CENTS = 1_000 * 100;
const COMPACT_MONEY_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  minimumFractionDigits: 1,
  maximumFractionDigits: 1,
});

/** "$38.4M". */
export function formatCompactMoney(cents: number): string {
  return cents < MIN_COMPACT_CENTS ? formatMoney(cents) : COMPACT_MONEY_FORMAT.format(cents / 100);
}
