import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../store/appError';
import { useDeleteDraftMutation } from '../../store/assessmentEndpoints';
import { Button, ConfirmDialog, useToast } from '../ui';

export const DRAFT_DELETION_PROMPT = {
  title: 'Delete this draft?',
  message: 'Its answers and photos are deleted. This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep draft',
  isDestructive: true,
};

interface DeleteDraftButtonProps {
  assessmentId: string;
  onStart?: () => void;
  onFailure?: () => void;
}

/** Asks for confirmation, deletes the draft and returns to the tabs. */
export function DeleteDraftButton({
  assessmentId,
  onStart,
  onFailure,
}: DeleteDraftButtonProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteDraft, { isLoading, error }] = useDeleteDraftMutation();

  async function confirmDeletion(): Promise<void> {
    onStart?.();
    const result = await deleteDraft(assessmentId);
    if (result.error) {
      onFailure?.();
      return;
    }
    setIsConfirming(false);
    showToast('Draft deleted');
    navigation.dispatch(StackActions.popToTop());
  }

  return (
    <>
      <Button
        label="Delete draft"
        icon="trash-outline"
        variant="dangerSecondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...DRAFT_DELETION_PROMPT}
        isOpen={isConfirming}
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
