import {
  describeExcluder,
  describeExclusionEffect,
  EXCLUSION_REASON_LABELS,
  getLastReturnComment,
  listRecordWarnings,
  type CheckedAssessment,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline, IoRemoveCircleOutline, IoWarningOutline } from 'react-icons/io5';
import { useRecordIncident } from '../../incident/IncidentContext';
import { Notice } from '../Notice';

interface RecordNoticesProps {
  assessment: CheckedAssessment;
}

export function ReturnNotice({ assessment }: RecordNoticesProps): ReactNode {
  const comment = getLastReturnComment(assessment);
  if (!comment || assessment.status === 'approved') return null;
  const isReturned = assessment.status === 'returned';
  return (
    <Notice
      tone={isReturned ? 'warning' : 'info'}
      icon={IoArrowUndoOutline}
      title={isReturned ? 'Reviewer’s comment:' : 'Resubmitted after this comment:'}
    >
      {comment}
    </Notice>
  );
}

export function ExclusionNotice({ assessment }: RecordNoticesProps): ReactNode {
  const { exclusionReason } = assessment;
  if (!exclusionReason) return null;
  return (
    <Notice tone="mutedText" icon={IoRemoveCircleOutline} title="Left out of the totals:">
      {EXCLUSION_REASON_LABELS[exclusionReason]}.
      {exclusionReason === 'no_damage' &&
        ` ${describeExclusionEffect(assessment, exclusionReason)}`}{' '}
      {describeExcluder(assessment)}
    </Notice>
  );
}

export function RecordNotices({ assessment }: RecordNoticesProps): ReactNode {
  const warnings = listRecordWarnings(assessment, useRecordIncident(assessment)?.startDate ?? null);
  return (
    <>
      <ReturnNotice assessment={assessment} />
      <ExclusionNotice assessment={assessment} />
      {warnings.length > 0 && (
        <Notice tone="warning" icon={IoWarningOutline}>
          {warnings.map(warning => warning.message).join('\n')}
        </Notice>
      )}
    </>
  );
}
