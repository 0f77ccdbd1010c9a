import type { RequestInput } from '@aftermark/api-client';
import { runOnlineAction } from './runOnlineAction';
import type { UserContext } from './UserContext';

type ReviewInput = RequestInput<'reviewAssessment'>['body'] & { id: string };

/**
 * Approves, returns or reopens. Rejects with `version_conflict` when someone else acted first, and
 * for the approval of a record whose property awaits a decision.
 */
export async function reviewAssessment(
  context: UserContext,
  { id, ...review }: ReviewInput,
): Promise<void> {
  const body = { ...review, requiresDecision: true };
  await runOnlineAction(context, async () => ({
    assessments: [await context.api.reviewAssessment({ params: { id }, body })],
  }));
}
