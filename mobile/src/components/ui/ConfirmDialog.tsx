import type { ReactNode } from 'react';
import { Button } from './Button';
import { Column } from './Layout';
import { Notice } from './Notice';
import { Dialog, type OverlayProps } from './Overlay';

interface ConfirmDialogProps extends Omit<OverlayProps, 'children' | 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
}

export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isDestructive,
  isLoading,
  error,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog {...dialogProps} tone={isDestructive ? 'error' : 'accent'}>
      {error ? <Notice tone="error" message={error} /> : null}
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={dialogProps.onClose} />
      </Column>
    </Dialog>
  );
}
