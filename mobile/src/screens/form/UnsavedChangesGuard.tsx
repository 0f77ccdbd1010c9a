import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ui';
import { useAssessmentForm } from './FormContext';

/** Asks before the form closes after a failed autosave. */
export function UnsavedChangesGuard(): ReactNode {
  const { autosaver } = useAssessmentForm();
  const navigation = useNavigation();
  const { status } = useSyncExternalStore(autosaver.subscribe, autosaver.getState);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(status === 'failed', ({ data: { action } }) => {
    if (autosaver.isStopped()) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isOpen
      title="Leave without saving?"
      message="Your last changes could not be saved on this phone."
      confirmLabel="Leave and lose them"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
