import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from './ui';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  message: string;
}

/** Asks before the screen is left with unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges, message }: DiscardGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
