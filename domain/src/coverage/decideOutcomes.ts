// An outcome is written once and retracted at most once, and a retraction carries the whole outcome.
// So any order and any repetition of the same writes stores the same rows.
import type { ErrorDetail } from '../errors';
import type { User } from '../users/userSchemas';
import type { AddressOutcome, OutcomeResult, OutcomeWrite } from './outcomeSchemas';

export const REMOVED_POINT_MESSAGE = "This address is no longer in the county's list.";

interface OutcomeContext {
  author: Pick<User, 'id' | 'displayName'>;
  receivedAtMs: number;
  findStoredOutcome(id: string): AddressOutcome | undefined;
  hasPoint(addressPointId: string): boolean;
}

/** The result of each of `writes`, and the outcomes to store. A refusal affects no other write. */
export function decideOutcomes(
  writes: readonly OutcomeWrite[],
  { author, receivedAtMs, findStoredOutcome, hasPoint }: OutcomeContext,
): { results: OutcomeResult[]; changedOutcomes: AddressOutcome[] } {
  const changesById = new Map<string, AddressOutcome>();

  function applyWrite(write: OutcomeWrite): ErrorDetail | undefined {
    const stored = changesById.get(write.id) ?? findStoredOutcome(write.id);
    if (!stored) {
      if (!hasPoint(write.addressPointId)) {
        return { code: 'not_found', message: REMOVED_POINT_MESSAGE };
      }
      changesById.set(write.id, {
        ...write,
        recordedAt: new Date(Math.min(Date.parse(write.recordedAt), receivedAtMs)).toISOString(),
        userId: author.id,
        userName: author.displayName,
      });
    } else if (stored.userId !== author.id) {
      return { code: 'forbidden', message: `Only ${stored.userName} can undo this.` };
    } else if (write.isRetracted && !stored.isRetracted) {
      changesById.set(write.id, { ...stored, isRetracted: true });
    }
    return undefined;
  }

  const results = writes.map(write => ({ id: write.id, error: applyWrite(write) }));
  return { results, changedOutcomes: [...changesById.values()] };
}
