import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { BORDER_WIDTHS, createFrameStyle, createStylesHook, SIZES, SPACING } from '../../theme';
import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

export interface FieldProps {
  label: string;
  /** Shown instead of `label` where a heading gives the rest. `label` stays the accessible name. */
  shortLabel?: string;
  isRequired?: boolean;
  /** Shown under the control while there is no `error`. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around a control. `role` makes it a named group of controls. */
export function Field({
  label,
  shortLabel = label,
  isRequired,
  hint,
  error,
  role,
  style,
  children,
}: FieldProps & { role?: 'group' | 'radiogroup'; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" role={role} aria-label={role && label} style={style}>
      <AppText variant="overline" color="mutedText">
        {shortLabel}
        {isRequired && (
          <AppText variant="overline" color="error">
            {' *'}
          </AppText>
        )}
      </AppText>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name="alert-circle" size="sm" color="error" />
      <AppText role="alert" aria-live="polite" variant="caption" color="error">
        {message}
      </AppText>
    </Row>
  );
}

/** The frame that text fields and selects share. */
export const useInputFrameStyles = createStylesHook(({ colors }) => ({
  frame: {
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
    ...createFrameStyle(colors.inputBorder, colors.page),
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTHS.thin,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
