import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapMarker } from '../../services/TileMapView';
import { SIZES } from '../../theme';
import type { Point } from '../../utils/geometry';
import { projectPosition, unprojectPoint, type MapProjection } from '../../utils/mapProjection';
import { Touchable } from '../ui';

const NO_OFFSET = { x: 0, y: 0 };
const MAX_TAP_DISTANCE_POINTS = 16;

interface GridMarkerProps {
  marker: MapMarker;
  projection: MapProjection;
}

export const GridMarker = memo(function GridMarker({
  marker,
  projection,
}: GridMarkerProps): ReactNode {
  const { content, accessibilityLabel, onPress, onDragEnd } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const pressOrigin = useRef<Point | null>(null);
  const { x, y } = projectPosition(projection, marker.position);
  const style = [
    styles.marker,
    {
      left: x + dragOffset.x - SIZES.touchTarget / 2,
      top: y + dragOffset.y - SIZES.touchTarget / (marker.anchor === 'bottom' ? 1 : 2),
    },
  ];

  function handlePressIn({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    pressOrigin.current = { x: pageX, y: pageY };
  }

  // During a pan the marker stays under the finger, so lifting it also counts as a press.
  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = pressOrigin.current;
    pressOrigin.current = null;
    if (origin && Math.hypot(pageX - origin.x, pageY - origin.y) > MAX_TAP_DISTANCE_POINTS) return;
    onPress?.();
  }

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPressIn={handlePressIn}
        onPress={handlePress}
        style={style}
      >
        {content}
      </Touchable>
    );
  }
  const image = (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      style={[style, !onDragEnd && styles.inert]}
    >
      {content}
    </View>
  );
  if (!onDragEnd) return image;

  // The short distance lets the drag start before the map's pan or the form's scroll can.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onUpdate(({ translationX, translationY }) =>
      setDragOffset({ x: translationX, y: translationY }),
    )
    .onEnd(({ translationX, translationY }, isCompleted) => {
      if (isCompleted)
        onDragEnd(unprojectPoint(projection, { x: x + translationX, y: y + translationY }));
      setDragOffset(NO_OFFSET);
    });
  // The pin consumes a tap, which would otherwise reach the map and move the pin under the finger.
  return <GestureDetector gesture={Gesture.Race(drag, Gesture.Tap())}>{image}</GestureDetector>;
});

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
