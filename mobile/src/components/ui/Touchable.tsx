import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITIES } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the pressed and disabled states that all controls share. */
export function Touchable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
