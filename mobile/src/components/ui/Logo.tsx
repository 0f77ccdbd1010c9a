import { LIGHT_PALETTE } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { SIZES } from '../../theme';

export function Logo(): ReactNode {
  const { accent, onAccent } = LIGHT_PALETTE;
  return (
    <View aria-hidden>
      <Svg width={SIZES.logo} height={SIZES.logo} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={accent} />
        <Path
          d="M32 10 50 25V42H40L32 54 24 42H14V25Z"
          fill={onAccent}
          stroke={onAccent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Path
          d="M24 30l6 6 11-12"
          fill="none"
          stroke={accent}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
