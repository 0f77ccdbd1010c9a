import {
  deleteAssessments,
  findAssessment,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { getAssessmentPermissions } from '../rules/assessmentPermissions';
import { deleteUnreferencedFiles } from '../sync/photoFiles';
import { queueAssessment, wasEverSent } from '../sync/revisions';
import { ActionError } from '../types/errors';
import type { UserContext } from './UserContext';

/** A draft that the server may hold is hidden, and keeps its photos until the server confirms. */
export async function deleteDraft(context: UserContext, id: string): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const assessment = await findAssessment(transaction, id);
    if (!assessment) return;
    if (!getAssessmentPermissions(assessment, context.getSession().user).canDelete) {
      throw new ActionError('not_editable', 'Only your own drafts can be deleted.');
    }
    if (wasEverSent(assessment)) {
      await saveAssessments(transaction, [queueAssessment({ ...assessment, isDeleted: true })]);
    } else {
      await deleteAssessments(transaction, [id]);
    }
  });
  context.sync.requestSync();
  await deleteUnreferencedFiles(context);
}
