import { useEffect, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { createStylesHook, DURATIONS_MS, OPACITIES, RADII, SIZES, SPACING } from '../../theme';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { HAS_NATIVE_ANIMATION_DRIVER } from './SlideIn';

const LINE_WIDTHS = ['70%', '50%', '35%'] as const;

/** Placeholder cards for content that is loading. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [OPACITIES.disabled, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: DURATIONS_MS.pulse,
        useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER,
      }),
    );
    const animation = Animated.loop(Animated.sequence(steps));
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.thumbnail]} />
            <Column gap="sm" isFlexible>
              {LINE_WIDTHS.map(width => (
                <View key={width} style={[styles.block, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  list: { gap: SPACING.md },
  block: { height: SPACING.md, borderRadius: RADII.badge, backgroundColor: colors.border },
  thumbnail: { width: SIZES.thumbnail, height: SIZES.thumbnail },
}));
