import {
  DUPLICATE_REASON_DESCRIPTIONS,
  formatDateTime,
  formatDistance,
  getStatusEventLabel,
  type Assessment,
  type DuplicatePair,
} from '@aftermark/domain';
import type { LocalAssessment } from '../../types/assessments';
import { insertNoBreakSpaces } from '../../utils/insertNoBreakSpaces';

export const REVIEW_OFFLINE_MESSAGE = 'Offline. Review decisions need a connection.';

/** "Approved by Dana Reyes on Jul 12, 2026, 11:20 AM." */
export function describeLastEvent({ statusEvents }: Pick<Assessment, 'statusEvents'>): string {
  const event = statusEvents[statusEvents.length - 1];
  if (!event) return '';
  return `${getStatusEventLabel(event)} by ${event.userName} on ${formatDateTime(event.at)}.`;
}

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
