import type { StatusEvent } from '../assessments/assessmentSchemas';
import type { AssessmentStatus } from '../enums';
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
