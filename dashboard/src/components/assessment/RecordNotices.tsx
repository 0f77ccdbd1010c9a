import { EXCLUSION_REASON_LABELS, type Assessment } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline, IoRemoveCircleOutline, IoWarningOutline } from 'react-icons/io5';
import { useRecordContext } from '../../hooks/useRecordContext';
import { Notice } from '../Notice';

export function RecordNotices({ assessment }: { assessment: Assessment }): ReactNode {
  const { warnings } = useRecordContext(assessment);
  const { status, reviewComment, exclusionReason } = assessment;
  return (
    <>
      {status === 'returned' && reviewComment && (
        <Notice tone="warning" icon={IoArrowUndoOutline} title="Reviewer's comment:">
          {reviewComment}
        </Notice>
      )}
      {exclusionReason && (
        <Notice tone="mutedText" icon={IoRemoveCircleOutline} title="Left out of the totals:">
          {EXCLUSION_REASON_LABELS[exclusionReason]}
        </Notice>
      )}
      {warnings.length > 0 && (
        <Notice tone="warning" icon={IoWarningOutline}>
          {warnings.map(warning => warning.message).join('\n')}
        </Notice>
      )}
    </>
  );
}
