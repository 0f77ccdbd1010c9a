import { LIMITS } from '@aftermark/domain';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useIsLargeText } from '../../hooks/useTextScale';
import { createStylesHook, SIZES, SPACING, TYPOGRAPHY, useAppTheme } from '../../theme';
import { AppText } from './AppText';
import { Field, useInputFrameStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

interface InputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

interface FramedInputProps extends InputProps {
  leading: ReactNode;
  trailing: ReactNode;
  isInvalid?: boolean;
}

export interface TextFieldProps extends FieldProps, InputProps {
  /** A unit before the value, such as "$". */
  prefix?: string;
  /** A unit after the value, such as "%". */
  suffix?: string;
}

interface SearchFieldProps extends InputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

function FramedInput({
  leading,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: FramedInputProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const frameStyles = useInputFrameStyles();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        frameStyles.frame,
        isFocused && frameStyles.focused,
        isInvalid && frameStyles.invalid,
      ]}
    >
      {leading}
      <TextInput
        autoComplete="off"
        {...inputProps}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.mutedText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {trailing}
    </Row>
  );
}

function renderUnit(unit: string | undefined): ReactNode {
  return unit ? (
    <AppText variant="large" color="mutedText">
      {unit}
    </AppText>
  ) : null;
}

export function TextField({
  label,
  shortLabel,
  isRequired,
  hint,
  error,
  style,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <Field
      label={label}
      shortLabel={shortLabel}
      isRequired={isRequired}
      hint={hint}
      error={error}
      style={style}
    >
      <FramedInput
        aria-label={label}
        aria-required={isRequired}
        {...inputProps}
        leading={renderUnit(prefix)}
        trailing={renderUnit(suffix)}
        isInvalid={Boolean(error)}
      />
    </Field>
  );
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <FramedInput
      role="searchbox"
      aria-label={label}
      placeholder={isLargeText ? 'Search' : label}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={LIMITS.searchLength}
      {...inputProps}
      leading={!isLargeText && <Icon name="search" size="sm" />}
      trailing={
        inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="mutedText"
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
    fontSize: TYPOGRAPHY.large.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: SIZES.multilineInput, textAlignVertical: 'top' },
  clearButton: { marginRight: -SPACING.md },
}));
