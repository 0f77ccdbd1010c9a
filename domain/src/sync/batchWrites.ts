import { z } from 'zod';
import type { WriteResult } from '../assessments/assessmentRoutes';
import { assessmentWriteSchema } from '../assessments/assessmentSchemas';
import { STATUS_CODE_BY_ERROR_CODE } from '../errors';
import { getFieldErrors, idParamsSchema } from '../primitives';
import type { WriteRequest } from './decideWrite';
import { createRefusal, type ChangeDecision } from './storedAssessment';

const invalidItemSchema = z.object({ id: z.string() }).catch({ id: '' });

export function toWriteResult(id: string, decision: ChangeDecision): WriteResult {
  if (decision.outcome === 'refused') {
    const { response } = decision;
    return { id, statusCode: STATUS_CODE_BY_ERROR_CODE[response.error.code], ...response };
  }
  const { assessment, isDeleted, exclusiveSequence: changeSequence } = decision.record;
  return { id, statusCode: 200, assessment, isDeleted: isDeleted || undefined, changeSequence };
}

function refuseItem(item: unknown, error: z.ZodError): WriteResult {
  const refusal = createRefusal(
    'validation_failed',
    error.issues[0]!.message,
    getFieldErrors(error),
  );
  return toWriteResult(invalidItemSchema.parse(item).id, refusal);
}

/** Returns the request of a valid batch item, and the 422 result of an invalid one. */
export function parseBatchItem(item: unknown): WriteRequest | WriteResult {
  const params = idParamsSchema.safeParse(item);
  if (!params.success) return refuseItem(item, params.error);
  const write = assessmentWriteSchema.safeParse(item);
  return write.success ? { id: params.data.id, write: write.data } : refuseItem(item, write.error);
}
