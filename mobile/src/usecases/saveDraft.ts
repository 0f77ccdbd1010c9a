import type { DraftContent } from '@aftermark/domain';
import { autosaveAssessment } from '../repositories/assessmentRepository';
import { reviseAssessment } from '../sync/revisions';
import { getTimestamp } from '../utils/getTimestamp';
import { findOrBuildDraft, requireEditable, type EditInput } from './editAssessment';
import type { UserContext } from './UserContext';

export type DraftInput = EditInput & DraftContent;

/** Creates or updates a draft, or the edits of a Returned record. Calls commit in their order. */
export function saveDraft(context: UserContext, input: DraftInput): Promise<void> {
  const { fields, invalidInputs } = input;
  return context.database.runTransaction(async transaction => {
    const assessment = requireEditable(
      context,
      await findOrBuildDraft(context, transaction, input),
    );
    const timestamp = getTimestamp(context.services.clock);
    await autosaveAssessment(
      transaction,
      reviseAssessment(assessment, { ...fields, invalidInputs }, timestamp),
    );
  });
}
