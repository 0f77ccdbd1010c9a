import {
  DECISION_UNDONE_MESSAGE,
  describeGroupDecider,
  type PropertyGroup,
} from '@aftermark/domain';
import { Button, Text, type ButtonProps } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoArrowUndoOutline } from 'react-icons/io5';
import { hasErrorCode } from '../../api/feedback';
import { useApiMutation } from '../../api/useApiMutation';
import { useSession } from '../../session/SessionContext';
import { ConfirmDialog } from '../FormDialog';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';

interface UndoDecisionButtonProps extends ButtonProps {
  group: PropertyGroup;
  onUndone?: () => void;
  /** Runs when the server refuses because `group` is no longer current. */
  onConflict?: () => void;
}

/** Asks first when the decision is another user's, which a live update may just have delivered. */
export function UndoDecisionButton({
  group,
  onUndone,
  onConflict,
  ...buttonProps
}: UndoDecisionButtonProps): ReactNode {
  const { user } = useSession();
  const [groupToConfirm, setGroupToConfirm] = useState<PropertyGroup | null>(null);
  const { mutate, mutateAsync, isPending } = useApiMutation('undoPropertyDecision', {
    isIdempotent: true,
    hasInlineError: groupToConfirm !== null,
    getSuccessMessage: () => DECISION_UNDONE_MESSAGE,
    onSuccess: onUndone,
  });
  const { id, groupVersion } = groupToConfirm ?? group;
  const request = { params: { id }, body: { groupVersion } };

  function startUndo(): void {
    if (group.decision?.decidedById !== user.id) setGroupToConfirm(group);
    else
      mutate(request, {
        onError: error => hasErrorCode(error, 'version_conflict') && onConflict?.(),
      });
  }

  return (
    <>
      <Button
        variant="default"
        leftSection={<IoArrowUndoOutline />}
        loading={isPending}
        onClick={ignoreRepeatClicks(startUndo)}
        {...buttonProps}
      />
      {groupToConfirm && (
        <ConfirmDialog
          title="Undo a colleague’s decision?"
          submitLabel="Undo it"
          onSubmit={() => mutateAsync(request)}
          onClose={() => setGroupToConfirm(null)}
        >
          <Text>{describeGroupDecider(groupToConfirm)} The totals may change.</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
