import { clampValue } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { PhotoImage, type PlaceholderReason } from '../../components/photos/PhotoImage';
import { EmptyState } from '../../components/ui';
import { HAS_NATIVE_ANIMATION_DRIVER } from '../../components/ui/SlideIn';
import {
  composeTransforms,
  createScaleTransform,
  IDENTITY_TRANSFORM,
  toTransformStyle,
  type Size,
  type Transform,
} from '../../geometry/transforms';
import type { AnnotatedPhoto } from '../../hooks/useAssessmentPhotos';
import { useIsMotionReduced } from '../../hooks/useIsMotionReduced';
import { usePanZoomGesture } from '../../hooks/usePanZoomGesture';
import { DURATIONS_MS, SPACING } from '../../theme';

export const ZOOMED_SCALE = 2.5;
const MAX_SCALE = 6;
const SWIPE_DISTANCE_POINTS = 60;

interface PhotoPagerProps {
  photos: AnnotatedPhoto[];
  index: number;
  size: Size;
  zoom: Transform;
  onIndexChange: (index: number) => void;
  onZoomChange: (zoom: Transform) => void;
}

function renderPlaceholder(reason: PlaceholderReason, retryDownload: () => void): ReactNode {
  if (reason === 'loading') return <ActivityIndicator aria-label="Loading the photo" />;
  return reason === 'failed' ? (
    <EmptyState
      icon="cloud-offline-outline"
      title="This photo could not be loaded"
      message="It is not stored on this phone. Check your connection."
      action={{ label: 'Retry', icon: 'refresh', onPress: retryDownload }}
    />
  ) : (
    <EmptyState
      icon="hourglass-outline"
      title="Not received yet"
      message="The assessor’s phone has not uploaded this photo."
    />
  );
}

/** Limits the scale, and keeps the edges of the zoomed photo from moving inside the view. */
function clampZoom(zoom: Transform, { widthPx, heightPx }: AnnotatedPhoto, size: Size): Transform {
  const scale = clampValue(zoom.scale, 1, MAX_SCALE);
  const pointsPerPixel = scale * Math.min(size.width / widthPx, size.height / heightPx);
  const maxX = Math.max(0, widthPx * pointsPerPixel - size.width) / 2;
  const maxY = Math.max(0, heightPx * pointsPerPixel - size.height) / 2;
  return { scale, x: clampValue(zoom.x, -maxX, maxX), y: clampValue(zoom.y, -maxY, maxY) };
}

/** A drag pans a zoomed photo, and otherwise swipes to the next one. */
export function PhotoPager({
  photos,
  index,
  size,
  zoom,
  onIndexChange,
  onZoomChange,
}: PhotoPagerProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const [settleOffset] = useState(() => new Animated.Value(0));
  const pageWidth = size.width + SPACING.lg;
  const isSwipe = (change: Transform): boolean => zoom.scale === 1 && change.scale === 1;
  const applyZoom = (change: Transform): Transform =>
    clampZoom(composeTransforms(zoom, change), photos[index]!, size);

  function finishSwipe(offset: number): void {
    const step = Math.abs(offset) < SWIPE_DISTANCE_POINTS ? 0 : -Math.sign(offset);
    const nextIndex = clampValue(index + step, 0, photos.length - 1);
    onIndexChange(nextIndex);
    if (isMotionReduced) return;
    settleOffset.setValue(offset + (nextIndex - index) * pageWidth);
    Animated.timing(settleOffset, {
      toValue: 0,
      duration: DURATIONS_MS.transition,
      useNativeDriver: HAS_NATIVE_ANIMATION_DRIVER,
    }).start();
  }

  const { gesture, transform } = usePanZoomGesture(size, change =>
    isSwipe(change) ? finishSwipe(change.x) : onZoomChange(applyZoom(change)),
  );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .onStart(point =>
      onZoomChange(
        zoom.scale > 1
          ? IDENTITY_TRANSFORM
          : applyZoom(createScaleTransform(ZOOMED_SCALE, point, size)),
      ),
    );

  function renderPage(photo: AnnotatedPhoto, photoIndex: number): ReactNode {
    const isCurrent = photoIndex === index;
    if (Math.abs(photoIndex - index) > 1) return null;
    const x = (photoIndex - index) * pageWidth + (isSwipe(transform) ? transform.x : 0);
    const pageTransform =
      isCurrent && !isSwipe(transform) ? applyZoom(transform) : { ...IDENTITY_TRANSFORM, x };
    return (
      <View
        key={photo.id}
        aria-hidden={!isCurrent}
        style={[StyleSheet.absoluteFill, toTransformStyle(pageTransform)]}
      >
        <PhotoImage
          photo={photo}
          contentFit="contain"
          accessibilityLabel={photo.caption ?? photo.label}
          renderPlaceholder={isCurrent ? renderPlaceholder : undefined}
        />
      </View>
    );
  }

  return (
    <GestureDetector gesture={Gesture.Race(gesture, doubleTap)}>
      <View style={StyleSheet.absoluteFill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { transform: [{ translateX: settleOffset }] }]}
        >
          {photos.map(renderPage)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
