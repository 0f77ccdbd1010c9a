import { ApiError, type RequestInput } from '@aftermark/api-client';
import type { Assessment } from '@aftermark/domain';
import { applyServerRecords } from '../sync/pullChanges';
import type { UserContext } from './UserContext';

export type ReviewInput = RequestInput<'reviewAssessment'>['body'] & { id: string };
export type ExclusionInput = RequestInput<'setExclusion'>['body'] & { id: string };
export type DuplicateDecisionInput = RequestInput<'resolveDuplicate'>['body'];

/** Stores the records of the response, also those of a 409, and pulls the effects on others. */
async function runOnlineAction(
  { database, sync, getSession }: UserContext,
  sendRequest: () => Promise<Assessment[]>,
): Promise<void> {
  const storeRecords = (assessments: Assessment[]): Promise<void> =>
    database.runTransaction(transaction =>
      applyServerRecords(transaction, assessments, getSession().user),
    );
  try {
    await storeRecords(await sendRequest());
  } catch (error) {
    if (error instanceof ApiError && error.currentAssessment) {
      await storeRecords([error.currentAssessment]);
    }
    throw error;
  } finally {
    sync.requestPull();
  }
}

/** Approves, returns or reopens. Rejects with `version_conflict` when someone else acted first. */
export function reviewAssessment(
  context: UserContext,
  { id, ...body }: ReviewInput,
): Promise<void> {
  return runOnlineAction(context, async () => [
    await context.api.reviewAssessment({ params: { id }, body }),
  ]);
}

export function setExclusion(context: UserContext, { id, ...body }: ExclusionInput): Promise<void> {
  return runOnlineAction(context, async () => [
    await context.api.setExclusion({ params: { id }, body }),
  ]);
}

export function resolveDuplicate(
  context: UserContext,
  body: DuplicateDecisionInput,
): Promise<void> {
  return runOnlineAction(
    context,
    async () => (await context.api.resolveDuplicate({ body })).assessments,
  );
}
