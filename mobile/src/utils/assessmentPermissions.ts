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

/** A record in conflict allows no action until the conflict is resolved. */
export function getAssessmentPermissions(
  assessment: LocalAssessment,
  user: User,
): AssessmentPermissions {
  const hasConflict = assessment.syncState === 'conflict';
  return {
    canEdit: !hasConflict && canEditAssessment(assessment, user),
    canWithdraw: !hasConflict && canWithdrawAssessment(assessment, user),
    canDelete: !hasConflict && canDeleteAssessment(assessment, user),
  };
}

/** False when keeping this phone's version of a conflict would undo a review. */
export function canKeepLocalVersion({ status, serverAssessment }: LocalAssessment): boolean {
  if (!serverAssessment) return false;
  return (
    isEditableStatus(serverAssessment.status) || isAuthorTransitionAllowed(serverAssessment, status)
  );
}
