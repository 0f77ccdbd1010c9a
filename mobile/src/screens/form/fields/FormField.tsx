import {
  ASSESSMENT_FIELDS,
  isBlankInput,
  isFieldApplicable,
  type AssessmentFormValues,
  type VisibleFieldName,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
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
  const { form, fields, enterText, changeValues, commitValues, setAnchor } = useAssessmentForm();
  const { field, fieldState } = useController({ control: form.control, name });
  // Whatever is validated and stored is shown, and a field does not vanish when its text is deleted.
  const hasContent = !isBlankInput(field.value as AssessmentFormValues[Name]) || fieldState.invalid;
  const [hadContent, setHadContent] = useState(hasContent);
  if (hasContent && !hadContent) setHadContent(true);
  const isAsked = ASSESSMENT_FIELDS[name].isAskedFor?.(fields) ?? true;
  if (!isFieldApplicable(name, fields) || !(isAsked || hadContent)) return null;
  return (
    <View ref={view => setAnchor(`field:${name}`, view)} collapsable={false} style={style}>
      {renderControl(
        {
          label: ASSESSMENT_FIELDS[name].label,
          value: field.value as AssessmentFormValues[Name],
          error: fieldState.error?.message,
        },
        {
          onChoose: value => changeValues({ [name]: value }),
          onType(text) {
            void field.onChange(text);
            enterText(name, text);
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
