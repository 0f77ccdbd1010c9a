import type { Assessment, StatusEvent } from '../assessments/assessmentSchemas';
import { REVIEW_RULES } from '../assessments/statusRules';
import type { AssessmentStatus, ReviewAction, Role } from '../enumValues';
import { formatDateTime } from '../presentation/format';
import { STATUS_LABELS } from '../presentation/labels';

const TRANSITION_LABELS: Partial<Record<`${AssessmentStatus}:${AssessmentStatus}`, string>> = {
  'submitted:draft': 'Withdrawn',
  'submitted:submitted': 'Replaced',
  'returned:submitted': 'Resubmitted',
  'approved:returned': 'Reopened',
};

export function getStatusEventLabel({ fromStatus, toStatus }: StatusEvent): string {
  return TRANSITION_LABELS[`${fromStatus}:${toStatus}`] ?? STATUS_LABELS[toStatus];
}

export const REVIEWER_ONLY_MESSAGE = 'Only a reviewer can approve or return an assessment.';

/** Why a user with `role` cannot review a record that awaits review. */
export function describeReviewRestriction(role: Role): string {
  return role === 'reviewer'
    ? 'Another reviewer has to review your own assessment.'
    : REVIEWER_ONLY_MESSAGE;
}

/** "Approved by Dana Reyes on Jul 12, 2026, 11:20 AM." */
export function describeLastEvent({ statusEvents }: Pick<Assessment, 'statusEvents'>): string {
  const event = statusEvents.at(-1);
  if (!event) return '';
  return `${getStatusEventLabel(event)} by ${event.userName} on ${formatDateTime(event.at)}.`;
}

/** For a user who was about to take `action` on a record that has changed since. */
export function describeReviewChange(
  assessment: Pick<Assessment, 'status' | 'statusEvents'>,
  action: ReviewAction,
): string {
  const event = describeLastEvent(assessment);
  return assessment.status === REVIEW_RULES[action].fromStatus
    ? event
    : `${event} You can no longer ${action} it.`;
}

export function getLastReturnComment({
  statusEvents,
}: Pick<Assessment, 'statusEvents'>): string | null {
  return statusEvents.filter(event => event.toStatus === 'returned').pop()?.comment ?? null;
}
