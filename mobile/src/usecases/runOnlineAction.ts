import { ApiError } from '@aftermark/api-client';
import type { Assessment } from '@aftermark/domain';
import { applyServerRecords } from '../sync/applyChanges';
import type { UserContext } from './UserContext';

/** Stores the records of the response, also those of a 409, and pulls the effects on others. */
export async function runOnlineAction<Result extends { assessments: Assessment[] }>(
  { database, sync, getSession }: UserContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  const storeRecords = (assessments: Assessment[]): Promise<void> =>
    database.runTransaction(transaction =>
      applyServerRecords(transaction, assessments, getSession().user),
    );
  try {
    const result = await sendRequest();
    await storeRecords(result.assessments);
    return result;
  } catch (error) {
    if (error instanceof ApiError && error.currentAssessment) {
      await storeRecords([error.currentAssessment]);
    }
    throw error;
  } finally {
    sync.requestPull();
  }
}
