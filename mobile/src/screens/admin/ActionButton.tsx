import { useState, type ReactNode } from 'react';
import { Button, ConfirmDialog, useToast, type IconName } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';

interface ActionButtonProps {
  label: string;
  icon: IconName;
  /** Marks the action as destructive, and asks before running it. */
  confirmation?: { title: string; message: string };
  runAction: () => { unwrap(): Promise<unknown> };
  successMessage: string;
  onSuccess?: () => void;
}

/** Runs one server mutation and reports its outcome. */
export function ActionButton({
  label,
  icon,
  confirmation,
  runAction,
  successMessage,
  onSuccess,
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
    try {
      await runAction().unwrap();
      closeDialog();
      showToast(successMessage);
      onSuccess?.();
    } catch (error) {
      if (confirmation) setDialogError(getErrorMessage(error));
      else showToast(getErrorMessage(error), 'error');
    } finally {
      setIsRunning(false);
    }
  }

  if (!confirmation) {
    return (
      <Button
        label={label}
        icon={icon}
        variant="secondary"
        isLoading={isRunning}
        onPress={startAction}
      />
    );
  }
  return (
    <>
      <Button
        label={label}
        icon={icon}
        variant="dangerSecondary"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        {...confirmation}
        isOpen={isConfirming}
        isDestructive
        confirmLabel={label}
        isLoading={isRunning}
        error={dialogError}
        onConfirm={startAction}
        onClose={closeDialog}
      />
    </>
  );
}
