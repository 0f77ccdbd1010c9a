import type { ReactNode } from 'react';
import { TextField, useEqualWidthStyle, type TextFieldProps } from '../../../components/ui';
import { SIZES } from '../../../theme';
import { FormField, type FieldNameOf } from './FormField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'error' | 'onBlur'> {
  name: FieldNameOf<string | null>;
  isInRow?: boolean;
  /** Rewrites the text after each keystroke. */
  formatText?: (text: string) => string;
}

/** The values describe someone else's property, so the assessor's own details must not be offered. */
const NO_AUTOFILL = {
  autoComplete: 'off',
  textContentType: 'none',
  importantForAutofill: 'no',
} as const;

export function FormTextField({
  name,
  isInRow,
  formatText = text => text,
  onChangeText,
  ...inputProps
}: FormTextFieldProps): ReactNode {
  const widthStyle = useEqualWidthStyle(SIZES.minFieldWidth);
  return (
    <FormField name={name} style={isInRow && widthStyle}>
      {({ value, ...fieldProps }, { onType, onBlur }) => (
        <TextField
          {...NO_AUTOFILL}
          autoCorrect={Boolean(inputProps.multiline)}
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          {...fieldProps}
          value={value ?? ''}
          onChangeText={text => {
            onChangeText?.(text);
            onType(formatText(text));
          }}
          onBlur={onBlur}
        />
      )}
    </FormField>
  );
}

export function FormMoneyField(props: FormTextFieldProps): ReactNode {
  return <FormTextField prefix="$" inputMode="decimal" placeholder="Unknown" {...props} />;
}
