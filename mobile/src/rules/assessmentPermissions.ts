import {
  canDeleteAssessment,
  canEditAssessment,
  canWithdrawAssessment,
  isAuthorTransitionAllowed,
  isEditableStatus,
  type User,
} from '@aftermark/domain';
import type { LocalAssessment } from '../types/assessments';

interface AssessmentPermissions {
  canEdit: boolean;
  canWithdraw: boolean;
  canDelete: boolean;
}

/**
 * A record in conflict allows no action until the conflict is resolved. Nor does a cached copy, such
 * as an admin's imported record, because an eviction would delete the change.
 */
export function getAssessmentPermissions(
  assessment: LocalAssessment,
  user: User,
): AssessmentPermissions {
  const isChangeable = assessment.isOwn && assessment.syncState !== 'conflict';
  return {
    canEdit: isChangeable && canEditAssessment(assessment, user),
    canWithdraw: isChangeable && canWithdrawAssessment(assessment, user),
    canDelete: isChangeable && canDeleteAssessment(assessment, user),
  };
}

/** False when keeping this phone's version of a conflict would undo a review or ignore a correction. */
export function canKeepLocalVersion({ status, serverAssessment }: LocalAssessment): boolean {
  if (!serverAssessment || serverAssessment.supersededById) return false;
  return (
    isEditableStatus(serverAssessment.status) || isAuthorTransitionAllowed(serverAssessment, status)
  );
}
