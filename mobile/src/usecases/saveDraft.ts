import type { DraftContent } from '@aftermark/domain';
import { autosaveAssessment } from '../repositories/assessmentRepository';
import { reviseAssessment } from '../sync/revisions';
import { getTimestamp } from '../utils/getTimestamp';
import { findOrBuildDraft, requireEditable } from './editAssessment';
import type { UserContext } from './UserContext';

export interface DraftInput extends DraftContent {
  id: string;
}

/** Creates or updates a draft, or the edits of a Returned record. Calls commit in their order. */
export function saveDraft(
  context: UserContext,
  { id, fields, invalidInputs }: DraftInput,
): Promise<void> {
  return context.database.runTransaction(async transaction => {
    const assessment = requireEditable(
      context,
      await findOrBuildDraft(context, transaction, id, fields),
    );
    const timestamp = getTimestamp(context.services.clock);
    await autosaveAssessment(
      transaction,
      reviseAssessment(assessment, { ...fields, invalidInputs }, timestamp),
    );
  });
}
