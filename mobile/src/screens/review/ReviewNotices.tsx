import { describeLastEvent, getLastReturnComment, listRecordWarnings } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui';
import { useIncident } from '../../hooks/useReferenceData';
import { usePhotosQuery } from '../../store/photoEndpoints';
import type { LocalAssessment } from '../../types/assessments';

interface NoticeProps {
  assessment: LocalAssessment;
}

/** Who decided on a reviewed record, or what the assessor was asked to fix in a resubmitted one. */
export function PreviousReviewNotice({ assessment }: NoticeProps): ReactNode {
  if (assessment.status === 'draft') return null;
  if (assessment.status !== 'submitted') {
    return <Notice tone="info" title="Latest decision" message={describeLastEvent(assessment)} />;
  }
  const comment = getLastReturnComment(assessment);
  return comment ? (
    <Notice tone="info" title="Resubmitted after this comment" message={comment} />
  ) : null;
}

export function RecordWarnings({ assessment }: NoticeProps): ReactNode {
  const { data: photos = [] } = usePhotosQuery(assessment.id);
  const incident = useIncident(assessment.incidentId);
  const warnings = listRecordWarnings({ ...assessment, photos }, incident?.startDate ?? null);
  if (warnings.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="warning"
      title="Worth a check"
      message={warnings.map(({ message }) => message).join('\n')}
    />
  );
}
