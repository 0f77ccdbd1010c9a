const COMPACT_MONEY_FORMAT = new Intl.NumberFormat('en-US', {
  style: 'currency',
  currency: 'USD',
  notation: 'compact',
  minimumFractionDigits: 0,
  maximumFractionDigits: 1,
});

/** "$38.4M". */
export function formatCompactMoney(cents: number): string {
  return COMPACT_MONEY_FORMAT.format(Math.round(cents / 100));
}
