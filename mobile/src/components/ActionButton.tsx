import type { ConfirmationText } from '@aftermark/domain';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { getErrorMessage } from '../store/appError';
import { Button, ConfirmDialog, useToast, type ButtonProps } from './ui';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Asks before running the action, which is destructive unless this says otherwise. */
  confirmation?: ConfirmationText & Partial<ComponentProps<typeof ConfirmDialog>>;
  runAction: () => Promise<{ error?: unknown }>;
  successMessage?: string;
  onSuccess?: () => void;
}

/** Runs one mutation and reports its outcome. */
export function ActionButton({
  confirmation,
  runAction,
  successMessage,
  onSuccess,
  ...buttonProps
}: ActionButtonProps): ReactNode {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRunning, setIsRunning] = useState(false);
  const [dialogError, setDialogError] = useState<string>();

  function closeDialog(): void {
    setIsConfirming(false);
    setDialogError(undefined);
  }

  async function startAction(): Promise<void> {
    setIsRunning(true);
    setDialogError(undefined);
    const { error } = await runAction();
    setIsRunning(false);
    if (error && confirmation) return setDialogError(getErrorMessage(error));
    if (error) return showToast(getErrorMessage(error), 'error');
    closeDialog();
    if (successMessage) showToast(successMessage);
    onSuccess?.();
  }

  if (!confirmation)
    return (
      <Button variant="secondary" {...buttonProps} isLoading={isRunning} onPress={startAction} />
    );
  return (
    <>
      <Button variant="dangerSecondary" {...buttonProps} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isDestructive
        confirmLabel={buttonProps.label}
        {...confirmation}
        isOpen={isConfirming}
        isLoading={isRunning}
        error={dialogError}
        onConfirm={startAction}
        onClose={closeDialog}
      />
    </>
  );
}
