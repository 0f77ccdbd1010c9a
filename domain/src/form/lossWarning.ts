import type { AssessmentFields } from '../assessments/assessmentFields';
import { formatMoney } from '../presentation/format';
import { DESIGNATION_LABELS } from '../presentation/labels';

/** Rebuilding can cost more than the market value, but rarely twice as much. */
const MAX_LOSS_TO_VALUE_RATIO = 2;
/** Below this, "200" was probably typed for $200,000. */
const MIN_DESTROYED_LOSS_RATIO = 0.1;
const MAX_DWELLING_LOSS_CENTS = 5_000_000 * 100;

/** Says why the loss that `fields` add to the totals is implausible; else `null`. Never blocks. */
export function findLossWarning(fields: AssessmentFields): string | null {
  const { designation, estimatedLoss, structureValue, contentsValue } = fields;
  const isEntered = fields.lossSource === 'entered';
  const isSevere = designation === 'major' || designation === 'destroyed';
  if (isSevere && !isEntered && structureValue === null && contentsValue !== null) {
    return `${DESIGNATION_LABELS[designation]}, but only the contents have a value, so the loss leaves out the structure.`;
  }
  if (estimatedLoss === null) return null;

  const loss = `The loss of ${formatMoney(estimatedLoss)}`;
  if (isEntered && structureValue) {
    const totalValue = structureValue + (contentsValue ?? 0);
    if (estimatedLoss > totalValue * MAX_LOSS_TO_VALUE_RATIO) {
      return `${loss} is far above the property’s value of ${formatMoney(totalValue)}.`;
    }
    if (designation === 'destroyed' && estimatedLoss < structureValue * MIN_DESTROYED_LOSS_RATIO) {
      return `${loss} is very low for a destroyed structure worth ${formatMoney(structureValue)}.`;
    }
  }
  const isUnusualForHome =
    fields.structureType === 'residential' &&
    estimatedLoss > MAX_DWELLING_LOSS_CENTS * (fields.dwellingUnitCount ?? 1);
  return isUnusualForHome ? `${loss} is unusually high for a home.` : null;
}
