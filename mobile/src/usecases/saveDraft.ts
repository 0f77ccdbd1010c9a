import type { FormDraft } from '@aftermark/domain';
import { autosaveAssessment } from '../repositories/assessmentRepository';
import { getTimestamp } from '../services/Clock';
import { reviseAssessment } from '../sync/revisions';
import { findOrBuildDraft, requireEditable, type EditInput } from './editAssessment';
import type { UserContext } from './UserContext';

type DraftInput = EditInput & FormDraft;

/** Creates or updates a draft, or the edits of a Returned record. Calls commit in their order. */
export function saveDraft(context: UserContext, input: DraftInput): Promise<void> {
  const { fields, invalidInputs, formSources } = input;
  return context.database.runTransaction(async transaction => {
    const assessment = requireEditable(
      context,
      await findOrBuildDraft(context, transaction, input),
    );
    const timestamp = getTimestamp(context.services.clock);
    const saveCount = (input.saveCount ?? assessment.saveCount ?? 0) + 1;
    await autosaveAssessment(
      transaction,
      reviseAssessment(assessment, { ...fields, invalidInputs, formSources, saveCount }, timestamp),
    );
  });
}
