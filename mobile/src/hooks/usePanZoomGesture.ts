import { useRef, useState } from 'react';
import { Gesture, type SimultaneousGesture } from 'react-native-gesture-handler';
import {
  composeTransforms,
  createScaleTransform,
  IDENTITY_TRANSFORM,
  type Size,
  type Transform,
} from '../geometry/transforms';

interface PanZoomGesture {
  /** Attach it to a view of the given size that the transform does not move. */
  gesture: SimultaneousGesture;
  /** The effect of the gesture in progress. */
  transform: Transform;
}

/** Calls `onEnd` with the total transform when the last finger lifts, and resets `transform`. */
export function usePanZoomGesture(
  size: Size,
  onEnd: (transform: Transform) => void,
): PanZoomGesture {
  const [transform, setTransform] = useState(IDENTITY_TRANSFORM);
  // Several events can arrive between two renders.
  const progress = useRef({ transform, activeGestureCount: 0 });

  function beginGesture(): void {
    progress.current.activeGestureCount++;
  }

  function applyChange(change: Transform): void {
    progress.current.transform = composeTransforms(progress.current.transform, change);
    setTransform(progress.current.transform);
  }

  function endGesture(): void {
    if (--progress.current.activeGestureCount > 0) return;
    onEnd(progress.current.transform);
    progress.current.transform = IDENTITY_TRANSFORM;
    setTransform(IDENTITY_TRANSFORM);
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onStart(beginGesture)
    .onChange(({ changeX, changeY }) => applyChange({ x: changeX, y: changeY, scale: 1 }))
    .onEnd(endGesture);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onStart(beginGesture)
    .onChange(({ scaleChange, focalX, focalY }) =>
      applyChange(createScaleTransform(scaleChange, { x: focalX, y: focalY }, size)),
    )
    .onEnd(endGesture);
  return { gesture: Gesture.Simultaneous(pan, pinch), transform };
}
