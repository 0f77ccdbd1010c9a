import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useAppTheme, type ColorName } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

/** The largest font scale of the enclosed text. The default is no limit. */
export const MaxFontScaleContext = createContext<number | undefined>(undefined);

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useAppTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        styles.text,
        styles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

export function Caption(props: Omit<AppTextProps, 'variant' | 'color'>): ReactNode {
  return <AppText variant="caption" color="mutedText" {...props} />;
}

export function SectionTitle({ children }: { children: ReactNode }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="mutedText">
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
