import { isRecoveredCorrection, type AssessmentFields } from '@aftermark/domain';
import type { ReactNode } from 'react';
import type { LocalAssessment } from '../../types/assessments';
import { Notice } from '../ui';
import { LatestRevisionNotice } from './LatestRevisionNotice';

interface CorrectionNoticesProps {
  assessment: LocalAssessment;
  /** The values of its open form. */
  fields?: AssessmentFields;
}

export function describeRefusal({
  message,
  fieldErrors,
}: NonNullable<LocalAssessment['refusal']>): string {
  return [...new Set([message, ...Object.values(fieldErrors)])].join(' ');
}

/** What the reviewer or the server asked the assessor to correct, or why sync made a correction. */
export function CorrectionNotices({
  assessment,
  fields = assessment,
}: CorrectionNoticesProps): ReactNode {
  const { status, reviewComment, refusal } = assessment;
  return (
    <>
      {status === 'submitted' && isRecoveredCorrection(assessment) && (
        <Notice
          tone="info"
          title="Sent again after a restore"
          message="The server went back to an older, approved version, so this newer one became its correction."
        />
      )}
      {refusal?.latestRevision && (
        <LatestRevisionNotice
          message={refusal.message}
          latestRevision={refusal.latestRevision}
          correction={fields}
        />
      )}
      {refusal && !refusal.latestRevision && (
        <Notice
          tone="error"
          title="Not accepted by the server"
          message={describeRefusal(refusal)}
        />
      )}
      {status === 'returned' && reviewComment !== null && (
        <Notice tone="warning" title="Reviewer’s comment" message={reviewComment} />
      )}
    </>
  );
}
