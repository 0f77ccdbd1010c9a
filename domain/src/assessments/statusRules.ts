import {
  AUTHOR_ROLES,
  OVERSIGHT_ROLES,
  type AssessmentStatus,
  type ReviewAction,
  type Role,
} from '../enumValues';
import type { User } from '../users/userSchemas';
import type { Assessment } from './assessmentSchemas';

type UserIdentity = Pick<User, 'id' | 'role'>;
type Ownership = Pick<Assessment, 'assessorId' | 'status'>;
/** `reviewerId` is `null` until the first review, and is never cleared. */
type ReviewState = Pick<Assessment, 'status' | 'reviewerId'>;

interface ReviewRule {
  role: Role;
  fromStatus: AssessmentStatus;
  toStatus: AssessmentStatus;
}

export const REVIEW_RULES: Record<ReviewAction, ReviewRule> = {
  approve: { role: 'reviewer', fromStatus: 'submitted', toStatus: 'approved' },
  return: { role: 'reviewer', fromStatus: 'submitted', toStatus: 'returned' },
  reopen: { role: 'admin', fromStatus: 'approved', toStatus: 'returned' },
};

export function isEditableStatus(status: AssessmentStatus): boolean {
  return status === 'draft' || status === 'returned';
}

/**
 * Whether the creator may add a status event that leads to `toStatus`. Submitted to Submitted
 * resolves a conflict: it replaces the submission that the creator made on another phone.
 */
export function isAuthorTransitionAllowed(
  { status, reviewerId }: ReviewState,
  toStatus: AssessmentStatus,
): boolean {
  if (toStatus === 'draft') return status === 'submitted' && reviewerId === null;
  return toStatus === 'submitted' && status !== 'approved';
}

function isAuthor(record: Ownership, user: UserIdentity): boolean {
  return record.assessorId === user.id && AUTHOR_ROLES.includes(user.role);
}

export function canEditAssessment(record: Ownership, user: UserIdentity): boolean {
  return isAuthor(record, user) && isEditableStatus(record.status);
}

export function canWithdrawAssessment(
  record: Ownership & ReviewState,
  user: UserIdentity,
): boolean {
  return isAuthor(record, user) && isAuthorTransitionAllowed(record, 'draft');
}

export function canDeleteAssessment(record: Ownership, user: UserIdentity): boolean {
  return isAuthor(record, user) && record.status === 'draft';
}

/** A reviewer who was an assessor never reviews their own record. An admin may reopen theirs. */
export function isSelfReview(record: Ownership, user: UserIdentity, action: ReviewAction): boolean {
  return action !== 'reopen' && record.assessorId === user.id;
}

export function canReviewAssessment(
  record: Ownership,
  user: UserIdentity,
  action: ReviewAction,
): boolean {
  const { role, fromStatus } = REVIEW_RULES[action];
  return user.role === role && record.status === fromStatus && !isSelfReview(record, user, action);
}

/** Whether the record belongs in the review queue. */
export function isAwaitingReview(
  record: Pick<Assessment, 'status' | 'exclusionReason' | 'supersededById'>,
): boolean {
  return record.status === 'submitted' && !record.exclusionReason && !record.supersededById;
}

/** How much of a record of their own organization `user` may read. */
export function getVisibility(record: Ownership, user: UserIdentity): 'full' | 'summary' | 'none' {
  if (record.assessorId === user.id) return 'full';
  if (record.status === 'draft') return 'none';
  return OVERSIGHT_ROLES.includes(user.role) ? 'full' : 'summary';
}

/** Whether `record` is the result of this very review, whose response may have been lost. */
export function isReviewApplied(
  record: Pick<Assessment, 'version' | 'statusEvents'>,
  { action, version, comment }: { action: ReviewAction; version: number; comment?: string | null },
  userId: string,
): boolean {
  const event = record.statusEvents.at(-1);
  return (
    record.version === version + 1 &&
    event?.userId === userId &&
    event.toStatus === REVIEW_RULES[action].toStatus &&
    event.comment === comment
  );
}
