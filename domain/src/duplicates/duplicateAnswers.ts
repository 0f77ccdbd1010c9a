// An answer to the duplicate warning holds only for the address at which it was given. Carried to
// another address, "separate" would count a property twice and "same" would hide one.
import { normalizeAddress } from '../addresses/normalizeAddress';
import type { AssessmentFields } from '../assessments/assessmentFields';

export type DuplicateAnswers = Pick<AssessmentFields, 'confirmedSameId' | 'confirmedSeparateIds'>;
type AnsweredAddress = DuplicateAnswers & Pick<AssessmentFields, 'street' | 'unit'>;

function getAddressKey({ street, unit }: AnsweredAddress): string {
  const { streetKey, unitKey } = normalizeAddress(street, unit);
  return `${streetKey}\n${unitKey}`;
}

/**
 * The answers of `next`, without those that `previous` had at another street or unit. Another
 * spelling of the same address keeps them.
 */
export function clearStaleAnswers(
  previous: AnsweredAddress,
  next: AnsweredAddress,
): DuplicateAnswers {
  const { confirmedSameId, confirmedSeparateIds } = next;
  if (getAddressKey(previous) === getAddressKey(next)) {
    return { confirmedSameId, confirmedSeparateIds };
  }
  return {
    confirmedSameId: confirmedSameId === previous.confirmedSameId ? null : confirmedSameId,
    confirmedSeparateIds: confirmedSeparateIds.filter(
      id => !previous.confirmedSeparateIds.includes(id),
    ),
  };
}
