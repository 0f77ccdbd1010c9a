import type { AftermarkClient } from '@aftermark/api-client';
import { needsDuplicateDecision, type Assessment, type DuplicatePair } from '@aftermark/domain';

/**
 * Approves the record and returns `null`, or returns the unresolved likely pair that blocks it.
 * The matches are fetched because only the later record of a pair carries the duplicate flag.
 */
export async function approveUnlessDuplicate(
  client: AftermarkClient,
  { id, version }: Assessment,
): Promise<DuplicatePair | null> {
  const { pairs } = await client.listAssessmentMatches({ params: { id } });
  const blockingPair = pairs.find(needsDuplicateDecision);
  if (blockingPair) return blockingPair;
  await client.reviewAssessment({
    params: { id },
    body: { action: 'approve', comment: null, version },
  });
  return null;
}
