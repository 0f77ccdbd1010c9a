import { findAssessment } from '../repositories/assessmentRepository';
import { markRecordOpened, trimRecordCache } from '../repositories/recordCacheRepository';
import { downloadRecord } from '../sync/recordCache';
import type { LocalAssessment } from '../types/assessments';
import type { UserContext } from './UserContext';

/** Downloads and caches another user's whole record. Returns `null` for one that was withdrawn. */
export async function fetchAssessment(
  context: UserContext,
  id: string,
): Promise<LocalAssessment | null> {
  await downloadRecord(context, id);
  return context.database.runTransaction(async transaction => {
    const assessment = await findAssessment(transaction, id);
    await markRecordOpened(transaction, id);
    await trimRecordCache(transaction);
    return assessment;
  });
}
