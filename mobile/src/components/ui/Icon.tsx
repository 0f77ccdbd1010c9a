import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { ICON_SIZES, useAppTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZES;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the enclosing control provides the accessible name. */
export function Icon({ name, size = 'md', color = 'mutedText', style }: IconProps): ReactNode {
  const { colors } = useAppTheme();
  const fontSize = ICON_SIZES[size];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { fontSize, lineHeight: fontSize, color: colors[color] }, style]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: 'Ionicons', fontWeight: 'normal', userSelect: 'none' },
});
