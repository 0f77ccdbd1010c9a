import { saveAssessments } from '../repositories/assessmentRepository';
import {
  listOrphanedAssessments,
  moveOutcomesAndAttachments,
} from '../repositories/lostReferenceRepository';
import { queueAssessment, startRevision } from '../sync/revisions';
import type { LocalAssessment } from '../types/assessments';
import type { ReferenceReplacement } from '../types/sync';
import type { UserContext } from './UserContext';

/** A submission keeps its event, and so its time. By that event, the user's other phones accept it. */
function undoRefusal({ refusedSubmission, ...record }: LocalAssessment): LocalAssessment {
  if (refusedSubmission) {
    return queueAssessment({
      ...record,
      status: 'submitted',
      statusEvents: [...record.statusEvents, refusedSubmission],
      unsentEventIds: [...record.unsentEventIds, refusedSubmission.id],
    });
  }
  const isWithdrawalRefused = record.refusal !== null && record.unsentEventIds.length > 0;
  return isWithdrawalRefused
    ? queueAssessment(record)
    : { ...startRevision(record), refusal: null };
}

/** Moves all work of lost incidents and municipalities in one transaction. Drafts stay drafts. */
export async function replaceLostReferences(
  { database, sync }: UserContext,
  replacements: readonly ReferenceReplacement[],
): Promise<void> {
  await database.runTransaction(async transaction => {
    for (const replacement of replacements) {
      const { id, fieldName, replacementId } = replacement;
      const records = (await listOrphanedAssessments(transaction))
        .filter(record => record[fieldName] === id)
        .map(record => undoRefusal({ ...record, [fieldName]: replacementId }));
      await saveAssessments(transaction, records);
      if (fieldName === 'incidentId') await moveOutcomesAndAttachments(transaction, replacement);
    }
  });
  sync.requestSync();
}
