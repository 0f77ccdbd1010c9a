import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createCircleStyle, SIZES, useAppTheme, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  icon: IconName;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconCircle({ icon, tone = 'accent', isLarge }: IconCircleProps): ReactNode {
  const { background, solid } = useAppTheme().tones[tone];
  const size = isLarge ? SIZES.illustration : SIZES.avatar;
  return (
    <View style={[createCircleStyle(size), { backgroundColor: background }]}>
      <Icon name={icon} size={isLarge ? 'xl' : 'md'} style={{ color: solid }} />
    </View>
  );
}
