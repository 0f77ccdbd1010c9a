import { z } from 'zod';
import { STATUS_CODE_BY_ERROR_CODE } from '../api/errors';
import type { WriteResult } from '../assessments/assessmentRoutes';
import { assessmentWriteSchema } from '../assessments/assessmentSchemas';
import { getFieldErrors, idSchema } from '../primitives';
import type { WriteRequest } from './decideWrite';
import { createRefusal, type ChangeDecision } from './storedAssessment';

const batchItemSchema = assessmentWriteSchema.safeExtend({ id: idSchema });
const invalidItemSchema = z.object({ id: z.string() }).catch({ id: '' });

export function toWriteResult(id: string, decision: ChangeDecision): WriteResult {
  if (decision.outcome === 'refused') {
    const { response } = decision;
    return { id, statusCode: STATUS_CODE_BY_ERROR_CODE[response.error.code], ...response };
  }
  const { assessment, isDeleted } = decision.record;
  return { id, statusCode: 200, assessment, isDeleted: isDeleted || undefined };
}

/** Returns the request of a valid batch item, and the 422 result of an invalid one. */
export function parseBatchItem(item: unknown): WriteRequest | WriteResult {
  const result = batchItemSchema.safeParse(item);
  if (result.success) return { id: result.data.id, write: result.data };
  const fieldErrors = getFieldErrors(result.error);
  const [message = ''] = Object.values(fieldErrors);
  const refusal = createRefusal('validation_failed', message, fieldErrors);
  return toWriteResult(invalidItemSchema.parse(item).id, refusal);
}
