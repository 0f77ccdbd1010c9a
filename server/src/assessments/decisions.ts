import {
  decideRead,
  type Actor,
  type Assessment,
  type ChangeContext,
  type ChangeDecision,
  type GroupChange,
  type Refusal,
  type StoredAssessment,
} from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/httpError';

export function createChangeContext(actor: Actor, now = new Date().toISOString()): ChangeContext {
  return { actor, now, createId: randomUUID };
}

/** Throws the response of a refusal. */
export function assertAccepted<
  Decision extends ChangeDecision | GroupChange | { outcome: 'accepted' },
>(decision: Decision): asserts decision is Exclude<Decision, Refusal> {
  if (decision.outcome !== 'refused') return;
  const { error, ...records } = decision.response;
  throw new HttpError(error.code, error.message, { fieldErrors: error.fieldErrors, ...records });
}

/** Returns the record of `decision`, or throws its refusal. */
export function requireRecord(decision: ChangeDecision): StoredAssessment {
  assertAccepted(decision);
  return decision.record;
}

/** Those of `ids` that `reader` may read in full. */
export function listReadableAssessments(
  ids: string[],
  recordsById: ReadonlyMap<string, StoredAssessment>,
  reader: Actor,
): Assessment[] {
  return ids.flatMap(id => {
    const access = decideRead(recordsById.get(id), reader);
    return access.outcome === 'refused' ? [] : access.record.assessment;
  });
}
