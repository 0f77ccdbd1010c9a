import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITIES } from '../../theme';
import { useAcceptPress } from './DoubleTapGuard';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** Each tap of a quick series counts, as for zooming. By default a double tap is one press. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` with the pressed and disabled states that all controls share. */
export function Touchable({
  role = 'button',
  disabled,
  isRepeatable,
  onPress,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const acceptPress = useAcceptPress();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      disabled={disabled}
      onPress={event => {
        if (isRepeatable || acceptPress(event)) onPress?.(event);
      }}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
