import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText, useIsNarrowScreen } from '../../hooks/useTextScale';
import {
  BORDER_WIDTHS,
  createStylesHook,
  RADII,
  SIZES,
  SPACING,
  useAppTheme,
  type ColorName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row, useEqualWidthStyle } from './Layout';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'accent',
  text: 'accent',
  danger: 'onAccent',
  dangerSecondary: 'error',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  /** The minimum touch target instead of the full button height. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size="sm" color={labelColor} />
      )}
      <AppText
        variant={isCompact || variant === 'text' ? 'bodyStrong' : 'largeStrong'}
        color={labelColor}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Buttons side by side. On a narrow screen they drop their icons, and stack if they must. */
export function ButtonRow({ buttons }: { buttons: readonly ButtonProps[] }): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const widthStyle = useEqualWidthStyle(SIZES.minHalfWidth);
  return (
    <Row isWrapping>
      {buttons.map(button => (
        <Button
          key={button.label}
          {...button}
          icon={isNarrow ? undefined : button.icon}
          style={isNarrow ? styles.narrowRowItem : [widthStyle, styles.rowItem]}
        />
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => {
  const outlined = { borderWidth: BORDER_WIDTHS.thin, backgroundColor: colors.page };
  return {
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      minHeight: SIZES.button,
      maxWidth: '100%',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.card,
    },
    compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md },
    rowItem: { minWidth: 'auto' },
    narrowRowItem: { flexGrow: 1, minWidth: SIZES.minHalfWidth, paddingHorizontal: SPACING.sm },
    primary: { backgroundColor: colors.accent },
    secondary: { ...outlined, borderColor: colors.accent },
    text: { minHeight: SIZES.touchTarget },
    danger: { backgroundColor: colors.error },
    dangerSecondary: { ...outlined, borderColor: colors.error },
  };
});
