import { useSyncExternalStore, type ReactNode } from 'react';
import { DiscardGuard } from '../../components/DiscardGuard';
import { useAssessmentForm } from './FormContext';

export function UnsavedChangesGuard(): ReactNode {
  const { autosaver } = useAssessmentForm();
  return (
    <DiscardGuard
      hasUnsavedChanges={useSyncExternalStore(autosaver.subscribe, autosaver.hasUnsavedChanges)}
      message="Your last changes could not be saved on this phone."
    />
  );
}
