import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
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

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
