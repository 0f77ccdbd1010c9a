import type { ReactNode } from 'react';
import { TextField, useEqualWidthStyle, type TextFieldProps } from '../../../components/ui';
import { SIZES } from '../../../theme';
import { FormField, type FieldNameOf } from './FormField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'label' | 'value' | 'error' | 'onBlur'> {
  name: FieldNameOf<string | null>;
  isInRow?: boolean;
  /** The width in a row, relative to that of an ordinary field. */
  widthRatio?: number;
  onBlur?: () => void;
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
  widthRatio = 1,
  onBlur,
  onChangeText,
  ...inputProps
}: FormTextFieldProps): ReactNode {
  const widthStyle = useEqualWidthStyle(SIZES.minFieldWidth * widthRatio);
  return (
    <FormField name={name} style={isInRow && widthStyle}>
      {({ value, ...fieldProps }, handlers) => (
        <TextField
          {...NO_AUTOFILL}
          autoCorrect={Boolean(inputProps.multiline)}
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          {...inputProps}
          {...fieldProps}
          value={value ?? ''}
          onChangeText={text => {
            onChangeText?.(text);
            handlers.onType(text);
          }}
          onBlur={() => {
            onBlur?.();
            handlers.onBlur();
          }}
        />
      )}
    </FormField>
  );
}

export function FormMoneyField(props: FormTextFieldProps): ReactNode {
  return <FormTextField prefix="$" inputMode="decimal" placeholder="Unknown" {...props} />;
}
