import { ApiError, type AftermarkClient } from '@aftermark/api-client';
import type { Assessment } from '@aftermark/domain';

/** Returns `false` when the server refuses because the record's group awaits a decision. */
export async function approveUnlessDuplicate(
  client: AftermarkClient,
  { id, version }: Assessment,
): Promise<boolean> {
  try {
    await client.reviewAssessment({
      params: { id },
      body: { action: 'approve', comment: null, version, requiresDecision: true },
    });
    return true;
  } catch (error) {
    const current = error instanceof ApiError ? error.currentAssessment : undefined;
    if (current?.needsDecision && current.version === version) return false;
    throw error;
  }
}
