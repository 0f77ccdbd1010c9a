import type { Actor, ChangeContext, ChangeDecision, StoredAssessment } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { HttpError } from '../http/httpError';

export function createChangeContext(actor: Actor, now = new Date().toISOString()): ChangeContext {
  return { actor, now, createId: randomUUID };
}

/** Returns the record of `decision`, or throws its refusal. */
export function requireRecord(decision: ChangeDecision): StoredAssessment {
  if (decision.outcome !== 'refused') return decision.record;
  const { error, currentAssessment } = decision.response;
  throw new HttpError(error.code, error.message, {
    fieldErrors: error.fieldErrors,
    currentAssessment,
  });
}
