import { saveAssessments } from '../repositories/assessmentRepository';
import { reviseAssessment } from '../sync/revisions';
import { requireAssessment } from './editAssessment';
import type { UserContext } from './UserContext';

/** Sends a correction whose original a restore has lost for good as a visit of its own. */
export async function detachCorrection({ database, sync }: UserContext, id: string): Promise<void> {
  await database.runTransaction(async transaction => {
    const correction = await requireAssessment(transaction, id);
    if (!correction.isOriginalMissing) return;
    await saveAssessments(transaction, [
      reviseAssessment(correction, { supersedesId: null }, correction.updatedAt),
    ]);
  });
  sync.requestSync();
}
