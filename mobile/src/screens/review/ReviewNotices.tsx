import {
  describeLastEvent,
  getLastReturnComment,
  isMergedRecord,
  listRecordWarnings,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../components/ui';
import { useIncident } from '../../hooks/useReferenceData';
import { useListPhotosQuery } from '../../store/photoEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import { usePropertyGroup } from './usePropertyGroup';

export const REVIEW_OFFLINE_MESSAGE = 'Offline. Review decisions need a connection.';

interface ReviewNoticeProps {
  assessment: LocalAssessment;
}

/** Who decided on a reviewed record, or what the assessor was asked to fix in a resubmitted one. */
export function PreviousReviewNotice({ assessment }: ReviewNoticeProps): ReactNode {
  if (assessment.status === 'draft') return null;
  if (assessment.status !== 'submitted') {
    return <Notice tone="info" title="Latest decision" message={describeLastEvent(assessment)} />;
  }
  const comment = getLastReturnComment(assessment);
  return comment ? (
    <Notice tone="info" title="Resubmitted after this comment" message={comment} />
  ) : null;
}

export function RecordWarnings({ assessment }: ReviewNoticeProps): ReactNode {
  const { data: photos } = useListPhotosQuery(assessment.id);
  const incident = useIncident(assessment.incidentId);
  const { group, error } = usePropertyGroup(assessment.id);
  if (!photos) return null;
  // Only the server knows the photos of other visits. When the request fails, the warning shows.
  const isAwaitingGroup = !group && !error && isMergedRecord(assessment);
  const hasOtherVisitPhoto =
    isAwaitingGroup || group?.visits.find(({ id }) => id === assessment.id)?.hasOtherVisitPhoto;
  const warnings = listRecordWarnings(
    { ...assessment, photos, hasOtherVisitPhoto },
    incident?.startDate ?? null,
  );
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
