import type { AssessmentFields } from './assessmentFields';

export type LossInputs = Pick<
  AssessmentFields,
  'damagePercent' | 'structureValue' | 'contentsValue' | 'designation'
>;
export type Loss = Pick<AssessmentFields, 'estimatedLoss' | 'lossSource'>;

/** Terms in cents. A term is `null` when its value is unknown or does not apply. */
export interface LossTerms {
  structureLoss: number | null;
  contentsLoss: number | null;
  totalLoss: number;
}

/** Returns `null` when `damagePercent` is unknown or neither term has a value. */
export function computeLossTerms({
  damagePercent,
  structureValue,
  contentsValue,
  designation,
}: LossInputs): LossTerms | null {
  if (damagePercent === null) return null;
  const applyDamagePercent = (value: number | null): number | null =>
    value === null ? null : Math.round((value * damagePercent) / 100);
  const structureLoss = applyDamagePercent(structureValue);
  const contentsLoss =
    designation === 'major' || designation === 'destroyed'
      ? applyDamagePercent(contentsValue)
      : null;
  if (structureLoss === null && contentsLoss === null) return null;
  return { structureLoss, contentsLoss, totalLoss: (structureLoss ?? 0) + (contentsLoss ?? 0) };
}

/** Keeps an entered loss, 0 included. A blank or computed loss follows its inputs. */
export function resolveLoss(fields: LossInputs & Loss): Loss {
  if (fields.estimatedLoss !== null && fields.lossSource !== 'computed') {
    return { estimatedLoss: fields.estimatedLoss, lossSource: 'entered' };
  }
  const terms = computeLossTerms(fields);
  return terms
    ? { estimatedLoss: terms.totalLoss, lossSource: 'computed' }
    : { estimatedLoss: null, lossSource: null };
}
