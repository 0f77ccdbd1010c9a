import {
  toDraftContent,
  type AssessmentFields,
  type FormState,
  type VisibleFieldName,
} from '@aftermark/domain';
import { useSyncExternalStore } from 'react';
import { useWatch } from 'react-hook-form';
import { useEditorContext } from './FormContext';

/** The form's current state. The caller re-renders on each keystroke. */
export function useLiveState(): FormState {
  const { subscribe, getState } = useEditorContext();
  return useSyncExternalStore(subscribe, getState);
}

/** The form's current values. The caller re-renders on each keystroke in one of `names`. */
export function useLiveFields(names: readonly VisibleFieldName[]): AssessmentFields {
  const { form } = useEditorContext();
  useWatch({ control: form.control, name: names, exact: true });
  return toDraftContent(form.getValues()).fields;
}
