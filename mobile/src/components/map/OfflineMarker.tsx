import { memo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { projectPosition, unprojectPoint, type MapProjection } from '../../geometry/mapProjection';
import { findNearest, type Point } from '../../geometry/transforms';
import type { MapMarker } from '../../services/TileMapView';
import { SIZES } from '../../theme';
import { Touchable } from '../ui';

const NO_OFFSET = { x: 0, y: 0 };
const MAX_TAP_DISTANCE_POINTS = 16;

interface OfflineMarkerProps {
  marker: MapMarker;
  /** All markers of the map. Where targets overlap, a press goes to the nearest. */
  markers: readonly MapMarker[];
  projection: MapProjection;
}

export const OfflineMarker = memo(function OfflineMarker({
  marker,
  markers,
  projection,
}: OfflineMarkerProps): ReactNode {
  const { content, accessibilityLabel, onPress, onDragEnd } = marker;
  const [dragOffset, setDragOffset] = useState(NO_OFFSET);
  const pressOrigin = useRef<{ pagePoint: Point; mapPoint: Point } | null>(null);
  const { x, y } = projectPosition(projection, marker.position);
  const left = x - SIZES.touchTarget / 2;
  const top = y - SIZES.touchTarget / (marker.anchor === 'bottom' ? 1 : 2);
  const style = [styles.marker, { left: left + dragOffset.x, top: top + dragOffset.y }];

  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    pressOrigin.current = {
      pagePoint: { x: nativeEvent.pageX, y: nativeEvent.pageY },
      mapPoint: { x: left + nativeEvent.locationX, y: top + nativeEvent.locationY },
    };
  }

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const origin = pressOrigin.current;
    pressOrigin.current = null;
    if (!origin) return onPress?.();
    // During a pan the marker stays under the finger, so lifting it also counts as a press.
    const { pagePoint, mapPoint } = origin;
    if (Math.hypot(pageX - pagePoint.x, pageY - pagePoint.y) > MAX_TAP_DISTANCE_POINTS) return;
    const targets = [marker, ...markers]
      .filter(other => other.onPress)
      .map(other => ({ ...projectPosition(projection, other.position), onPress: other.onPress }));
    (findNearest(targets, mapPoint, SIZES.touchTarget) ?? marker).onPress?.();
  }

  if (onPress) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPressIn={handlePressIn}
        onPress={handlePress}
        style={style}
      >
        {/* A touch's location is relative to the view that it hits. */}
        <View style={styles.inert}>{content}</View>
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
