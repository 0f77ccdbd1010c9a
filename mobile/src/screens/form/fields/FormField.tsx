import {
  FIELD_LABELS,
  isFieldApplicable,
  type AssessmentFormValues,
  type VisibleFieldName,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAssessmentForm } from '../FormContext';

/** The names of the fields whose form value is assignable to `Value`. */
export type FieldNameOf<Value> = {
  [Name in VisibleFieldName]: AssessmentFormValues[Name] extends Value ? Name : never;
}[VisibleFieldName];

interface ControlProps<Value> {
  label: string;
  value: Value;
  error: string | undefined;
}

interface ControlHandlers<Value> {
  onChoose(value: Value): void;
  onType(text: string): void;
  onBlur(): void;
}

interface FormFieldProps<Name extends VisibleFieldName> {
  name: Name;
  style?: StyleProp<ViewStyle>;
  children(
    props: ControlProps<AssessmentFormValues[Name]>,
    handlers: ControlHandlers<AssessmentFormValues[Name]>,
  ): ReactNode;
}

/** Connects a control to the form: value, label, error, autosave and scroll anchor. */
export function FormField<Name extends VisibleFieldName>({
  name,
  style,
  children: renderControl,
}: FormFieldProps<Name>): ReactNode {
  const { form, fields, autosaver, changeValues, commitValues, setAnchor } = useAssessmentForm();
  const { field, fieldState } = useController({ control: form.control, name });
  if (!isFieldApplicable(name, fields)) return null;
  return (
    <View ref={view => setAnchor(`field:${name}`, view)} collapsable={false} style={style}>
      {renderControl(
        {
          label: FIELD_LABELS[name],
          value: field.value as AssessmentFormValues[Name],
          error: fieldState.error?.message,
        },
        {
          onChoose: value => changeValues({ [name]: value }),
          onType(text) {
            void field.onChange(text);
            autosaver.requestSave();
          },
          onBlur() {
            void field.onBlur();
            commitValues();
          },
        },
      )}
    </View>
  );
}
