import {
  getCorrectionBase,
  getFieldErrors,
  hasFieldChanges,
  normalizeFields,
  submissionFieldsSchema,
  type AssessmentFields,
} from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { saveAssessments } from '../repositories/assessmentRepository';
import { changeStatus, queueAssessment } from '../sync/revisions';
import { ActionError } from '../types/errors';
import { findOrBuildDraft, requireEditable, type EditInput } from './editAssessment';
import type { UserContext } from './UserContext';

function validateFields(fields: AssessmentFields): AssessmentFields {
  const result = submissionFieldsSchema.safeParse(fields);
  if (result.success) return normalizeFields(result.data);
  throw new ActionError(
    'validation_failed',
    'Some fields need attention.',
    getFieldErrors(result.error),
  );
}

/** Writes the fields, the status event and the pending mark as one row. A repeat does nothing. */
export async function storeSubmission(
  context: UserContext,
  transaction: Transaction,
  input: EditInput,
): Promise<void> {
  const fields = validateFields(input.fields);
  const assessment = await findOrBuildDraft(context, transaction, input);
  if (assessment.status === 'submitted' && !hasFieldChanges(fields, assessment)) return;
  const shownRevision = input.initialAssessment?.refusal?.latestRevision;
  const editedRecord = {
    ...requireEditable(context, assessment),
    ...(shownRevision && getCorrectionBase(shownRevision)),
    ...fields,
    invalidInputs: {},
  };
  await saveAssessments(transaction, [
    queueAssessment(changeStatus(context, editedRecord, 'submitted')),
  ]);
}

export async function submitAssessment(context: UserContext, input: EditInput): Promise<void> {
  await context.database.runTransaction(transaction =>
    storeSubmission(context, transaction, input),
  );
  context.sync.requestSync();
}
