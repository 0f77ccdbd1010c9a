import {
  EXCLUSION_REASON_LABELS,
  EXCLUSION_REASONS,
  type Assessment,
  type ExclusionReason,
} from '@aftermark/domain';
import { Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAddCircleOutline, IoRemoveCircleOutline } from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ActionMenu } from '../ActionMenu';

export function ExclusionMenu({ assessment }: { assessment: Assessment }): ReactNode {
  const { mutate } = useApiMutation('setExclusion', {
    getSuccessMessage: ({ exclusionReason }) =>
      exclusionReason ? 'Excluded from the totals.' : 'No longer excluded.',
  });
  const setReason = (reason: ExclusionReason | null): void =>
    mutate({ params: { id: assessment.id }, body: { reason } });

  return (
    <ActionMenu label="More actions">
      {assessment.exclusionReason ? (
        <Menu.Item leftSection={<IoAddCircleOutline />} onClick={() => setReason(null)}>
          Include in totals again
        </Menu.Item>
      ) : (
        <>
          <Menu.Label>Exclude from totals</Menu.Label>
          {EXCLUSION_REASONS.map(reason => (
            <Menu.Item
              key={reason}
              leftSection={<IoRemoveCircleOutline />}
              aria-label={`Exclude: ${EXCLUSION_REASON_LABELS[reason]}`}
              onClick={() => setReason(reason)}
            >
              {EXCLUSION_REASON_LABELS[reason]}
            </Menu.Item>
          ))}
        </>
      )}
    </ActionMenu>
  );
}
