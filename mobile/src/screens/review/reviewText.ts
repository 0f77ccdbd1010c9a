import {
  DUPLICATE_REASON_DESCRIPTIONS,
  formatDateTime,
  formatDistance,
  type DuplicatePair,
} from '@aftermark/domain';
import type { LocalAssessment } from '../../types/assessments';
import { insertNoBreakSpaces } from '../../utils/insertNoBreakSpaces';

export const REVIEW_OFFLINE_MESSAGE = 'Offline. Review decisions need a connection.';

export function describePair({ reason, distanceM }: DuplicatePair): string {
  const description = DUPLICATE_REASON_DESCRIPTIONS[reason];
  return distanceM === null
    ? description
    : `${description} They are ${insertNoBreakSpaces(formatDistance(distanceM))} apart.`;
}

/** "Dana Reyes · Jul 12, 2026, 10:42 AM" */
export function describeSubmission(record: LocalAssessment): string {
  return `${record.assessorName} · ${formatDateTime(record.submittedAt ?? record.updatedAt)}`;
}
