import type { User } from '../accounts/userRoutes';
import { AUTHOR_ROLES, OVERSIGHT_ROLES } from '../api/routeDefinition';
import type { AssessmentStatus, ReviewAction, Role } from '../enumValues';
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

export function canReviewAssessment(
  record: Pick<Assessment, 'status'>,
  user: Pick<User, 'role'>,
  action: ReviewAction,
): boolean {
  const { role, fromStatus } = REVIEW_RULES[action];
  return user.role === role && record.status === fromStatus;
}

/** How much of a record of their own organization `user` may read. */
export function getVisibility(record: Ownership, user: UserIdentity): 'full' | 'summary' | 'none' {
  if (record.assessorId === user.id) return 'full';
  if (record.status === 'draft') return 'none';
  return OVERSIGHT_ROLES.includes(user.role) ? 'full' : 'summary';
}
