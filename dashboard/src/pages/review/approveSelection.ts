import { ApiError, type AftermarkClient } from '@aftermark/api-client';
import type { Assessment } from '@aftermark/domain';
import { approveUnlessDuplicate } from '../../components/review/approveUnlessDuplicate';

/** Statuses that concern one record: it was withdrawn, changed or already reviewed. */
const RECORD_STATUS_CODES = [404, 409, 422];

export interface SelectionResult {
  approved: Assessment[];
  /** The failure that stopped the remaining approvals. */
  error?: unknown;
}

/** Approves each record, except those that have changed or have an unresolved likely match. */
export async function approveSelection(
  client: AftermarkClient,
  assessments: Assessment[],
): Promise<SelectionResult> {
  const approved: Assessment[] = [];
  for (const assessment of assessments) {
    try {
      if ((await approveUnlessDuplicate(client, assessment)) === null) approved.push(assessment);
    } catch (error) {
      if (!(error instanceof ApiError && RECORD_STATUS_CODES.includes(error.statusCode)))
        return { approved, error };
    }
  }
  return { approved };
}
