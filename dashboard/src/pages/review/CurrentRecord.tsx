import {
  canReviewAssessment,
  describeLastEvent,
  describeReviewRestriction,
  formatAddress,
  type Assessment,
} from '@aftermark/domain';
import { Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoInformationCircleOutline } from 'react-icons/io5';
import { hasErrorCode } from '../../api/feedback';
import { useApiQuery } from '../../api/useApiQuery';
import { RecordDetail } from '../../components/assessment/RecordDetail';
import { HotkeyButton } from '../../components/HotkeyButton';
import { Notice } from '../../components/Notice';
import { QueryState } from '../../components/QueryState';
import { ReviewActions } from '../../components/review/ReviewActions';
import { useSession } from '../../session/SessionContext';
import classes from './CurrentRecord.module.css';
import type { ReviewQueue } from './useReviewQueue';

const HOTKEYS = { approve: 'A', return: 'R', next: 'N', previous: 'P' };

interface CurrentRecordProps {
  assessmentId: string;
  queue: ReviewQueue;
}

function ReviewabilityNotice({ assessment }: { assessment: Assessment }): ReactNode {
  const { user } = useSession();
  if (canReviewAssessment(assessment, user, 'approve')) return null;
  return (
    <Notice tone="info" icon={IoInformationCircleOutline}>
      {assessment.status === 'submitted'
        ? describeReviewRestriction(user.role)
        : describeLastEvent(assessment)}
    </Notice>
  );
}

export function CurrentRecord({ assessmentId, queue }: CurrentRecordProps): ReactNode {
  const { assessments, previousId, openNextRecord, openRecord, removeReviewed } = queue;
  const listedRecord = assessments.find(({ id }) => id === assessmentId);
  const recordQuery = useApiQuery(
    'getAssessment',
    { params: { id: assessmentId } },
    { placeholderData: listedRecord },
  );
  const isWithdrawn = hasErrorCode(recordQuery.error, 'not_found');
  const record = isWithdrawn ? undefined : recordQuery.data;

  return (
    <>
      <Group justify="space-between" gap="xs" className={classes.toolbar}>
        <Title order={2}>{record ? formatAddress(record) : 'Assessment'}</Title>
        <Group gap="xs">
          <HotkeyButton
            hotkey={HOTKEYS.previous}
            variant="subtle"
            color="mutedText"
            disabled={!previousId}
            onClick={() => openRecord(previousId)}
          >
            Previous
          </HotkeyButton>
          <HotkeyButton
            hotkey={HOTKEYS.next}
            variant="subtle"
            color="mutedText"
            disabled={!openNextRecord}
            onClick={() => openNextRecord?.()}
          >
            Next
          </HotkeyButton>
          {record && (
            <Group gap="xs">
              <ReviewActions
                assessment={record}
                hotkeys={HOTKEYS}
                onReviewed={() => removeReviewed([record])}
              />
            </Group>
          )}
        </Group>
      </Group>
      {isWithdrawn ? (
        <Notice tone="info" icon={IoInformationCircleOutline}>
          This assessment was withdrawn or is no longer available.
        </Notice>
      ) : (
        <QueryState query={recordQuery}>
          {assessment => (
            <>
              <ReviewabilityNotice assessment={assessment} />
              <RecordDetail assessment={assessment} />
            </>
          )}
        </QueryState>
      )}
    </>
  );
}
