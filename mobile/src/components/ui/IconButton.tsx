import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import {
  BORDER_WIDTHS,
  createCircleStyle,
  createStylesHook,
  SIZES,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on a photo or the camera preview. */
  variant?: 'plain' | 'outlined' | 'overlay';
  color?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'white' : 'accent',
  isDisabled,
  isRepeatable,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, variant !== 'plain' && styles[variant], style]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: createCircleStyle(SIZES.touchTarget),
  outlined: {
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  overlay: { backgroundColor: colors.scrim },
}));
