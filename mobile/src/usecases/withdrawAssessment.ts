import { saveAssessments } from '../repositories/assessmentRepository';
import { changeStatus, queueAssessment, wasEverSent } from '../sync/revisions';
import { requireAssessment, requireWithdrawable } from './editAssessment';
import type { UserContext } from './UserContext';

/** Works offline. A review that reaches the server first turns the withdrawal into a conflict. */
export async function withdrawAssessment(context: UserContext, id: string): Promise<void> {
  await context.database.runTransaction(async transaction => {
    const assessment = requireWithdrawable(context, await requireAssessment(transaction, id));
    const withdrawn = changeStatus(context, assessment, 'draft');
    await saveAssessments(transaction, [
      wasEverSent(withdrawn) ? queueAssessment(withdrawn) : { ...withdrawn, syncState: 'local' },
    ]);
  });
  context.sync.requestSync();
}
