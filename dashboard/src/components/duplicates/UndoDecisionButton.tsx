import { DUPLICATE_RESULT_MESSAGES, type DuplicatePair } from '@aftermark/domain';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';

interface UndoDecisionButtonProps {
  pair: DuplicatePair;
  onUndone?: () => void;
  children: string;
}

export function UndoDecisionButton({
  pair: { earlier, later },
  onUndone,
  children,
}: UndoDecisionButtonProps): ReactNode {
  const { mutate, isPending } = useApiMutation('resolveDuplicate', {
    getSuccessMessage: () => DUPLICATE_RESULT_MESSAGES.unresolved,
    onSuccess: onUndone,
  });
  const body = {
    primaryAssessmentId: earlier.id,
    otherAssessmentId: later.id,
    resolution: 'unresolved',
  } as const;
  return (
    <Button
      variant="default"
      leftSection={<IoArrowUndoOutline />}
      loading={isPending}
      onClick={ignoreRepeatClicks(() => mutate({ body }))}
    >
      {children}
    </Button>
  );
}
