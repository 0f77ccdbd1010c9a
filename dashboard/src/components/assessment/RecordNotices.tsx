import {
  DUPLICATE_NOT_COUNTED_MESSAGE,
  EXCLUSION_REASON_LABELS,
  getLastReturnComment,
  listRecordWarnings,
  type CheckedAssessment,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import {
  IoArrowUndoOutline,
  IoCopyOutline,
  IoRemoveCircleOutline,
  IoWarningOutline,
} from 'react-icons/io5';
import { useRecordIncident } from '../../hooks/useRecordIncident';
import { Notice } from '../Notice';

interface RecordNoticesProps {
  assessment: CheckedAssessment;
}

function ReturnNotice({ assessment }: RecordNoticesProps): ReactNode {
  const comment = getLastReturnComment(assessment);
  if (!comment || assessment.status === 'approved') return null;
  const isReturned = assessment.status === 'returned';
  return (
    <Notice
      tone={isReturned ? 'warning' : 'info'}
      icon={IoArrowUndoOutline}
      title={isReturned ? "Reviewer's comment:" : 'Resubmitted after this comment:'}
    >
      {comment}
    </Notice>
  );
}

function CountingNotice({ assessment }: RecordNoticesProps): ReactNode {
  const { status, isCounted, exclusionReason } = assessment;
  if (isCounted || status === 'draft') return null;
  return exclusionReason ? (
    <Notice tone="mutedText" icon={IoRemoveCircleOutline} title="Left out of the totals:">
      {EXCLUSION_REASON_LABELS[exclusionReason]}
    </Notice>
  ) : (
    <Notice tone="mutedText" icon={IoCopyOutline}>
      {DUPLICATE_NOT_COUNTED_MESSAGE}
    </Notice>
  );
}

export function RecordNotices({ assessment }: RecordNoticesProps): ReactNode {
  const warnings = listRecordWarnings(assessment, useRecordIncident(assessment)?.startDate ?? null);
  return (
    <>
      <ReturnNotice assessment={assessment} />
      <CountingNotice assessment={assessment} />
      {warnings.length > 0 && (
        <Notice tone="warning" icon={IoWarningOutline}>
          {warnings.map(warning => warning.message).join('\n')}
        </Notice>
      )}
    </>
  );
}
