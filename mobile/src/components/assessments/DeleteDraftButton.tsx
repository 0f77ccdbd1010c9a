import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useDeleteDraftMutation } from '../../store/assessmentEndpoints';
import { ActionButton } from '../ActionButton';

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
  const [deleteDraft] = useDeleteDraftMutation();

  async function runDeletion(): Promise<{ error?: unknown }> {
    onStart?.();
    const result = await deleteDraft(assessmentId);
    if (result.error) onFailure?.();
    return result;
  }

  return (
    <ActionButton
      label="Delete draft"
      icon="trash-outline"
      isCompact
      confirmation={DRAFT_DELETION_PROMPT}
      runAction={runDeletion}
      successMessage="Draft deleted"
      onSuccess={() => navigation.dispatch(StackActions.popToTop())}
    />
  );
}
