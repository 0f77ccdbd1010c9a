// An unknown loss is never shown as $0, and a partial sum states how many properties it covers.
import { formatCount, formatInteger, formatMoney } from '../presentation/format';

export const NOT_ESTIMATED_LABEL = 'Not estimated';

export interface LossSum {
  /** In cents. Covers `propertyCount` minus `noValueCount` properties. */
  estimatedLoss: number;
  propertyCount: number;
  noValueCount: number;
}

export function isLossUnknown({ propertyCount, noValueCount }: LossSum): boolean {
  return propertyCount > 0 && noValueCount === propertyCount;
}

export function formatLoss(sum: LossSum, formatCents = formatMoney): string {
  return isLossUnknown(sum) ? NOT_ESTIMATED_LABEL : formatCents(sum.estimatedLoss);
}

/** "Covers 7 of 20 properties"; `null` when every property has a value. */
export function describeLossCoverage({ propertyCount, noValueCount }: LossSum): string | null {
  if (noValueCount === 0) return null;
  if (noValueCount === propertyCount)
    return `${formatCount(propertyCount, 'property has', 'properties have')} no value`;
  return `Covers ${formatInteger(propertyCount - noValueCount)} of ${formatInteger(propertyCount)} properties`;
}
