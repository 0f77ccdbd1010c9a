import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { usePanZoomGesture } from '../../hooks/usePanZoomGesture';
import { toTransformStyle } from '../../utils/geometry';
import { transformCamera, unprojectPoint } from '../../utils/mapProjection';
import { GridBackground } from './GridBackground';
import { GridMarker } from './GridMarker';
import type { MapLayerProps } from './mapLayerProps';

/** The map without tiles. A gesture only transforms the drawn layer; it is redrawn at the end. */
export function GridMap({
  projection,
  markers,
  accuracyCircle,
  isInteractive,
  onCameraChange,
  onPress,
}: MapLayerProps): ReactNode {
  const { gesture, transform } = usePanZoomGesture(projection, totalTransform =>
    onCameraChange(transformCamera(projection, totalTransform)),
  );
  const content = (
    <View style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, toTransformStyle(transform)]}>
        <GridBackground projection={projection} accuracyCircle={accuracyCircle} />
        {markers.map(marker => (
          <GridMarker key={marker.key} marker={marker} projection={projection} />
        ))}
      </View>
    </View>
  );
  if (!isInteractive) return content;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(onPress !== undefined)
    .onStart(point => onPress?.(unprojectPoint(projection, point)));
  return <GestureDetector gesture={Gesture.Race(gesture, tap)}>{content}</GestureDetector>;
}
