import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { DURATIONS_MS, SPACING } from '../../theme';

export const HAS_NATIVE_ANIMATION_DRIVER = Platform.OS !== 'web';

/** Slides its content up on mount, unless the system asks for reduced motion. */
export function SlideIn({ style, ...viewProps }: ViewProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : SPACING.xxl));
  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: DURATIONS_MS.transition,
      useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);
  return <Animated.View {...viewProps} style={[style, { transform: [{ translateY }] }]} />;
}
