import { toDraftContent, type AssessmentFields, type VisibleFieldName } from '@aftermark/domain';
import { useWatch } from 'react-hook-form';
import { useAssessmentForm } from './FormContext';

/** The form's current values. The caller re-renders on each keystroke in one of `names`. */
export function useLiveFields(names: readonly VisibleFieldName[]): AssessmentFields {
  const { form } = useAssessmentForm();
  useWatch({ control: form.control, name: names, exact: true });
  return toDraftContent(form.getValues()).fields;
}
