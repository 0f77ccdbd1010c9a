import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { projectPosition, transformCamera, unprojectPoint } from '../../geometry/mapProjection';
import { findNearest, toTransformStyle, type Point } from '../../geometry/transforms';
import { usePanZoomGesture } from '../../hooks/usePanZoomGesture';
import { SIZES } from '../../theme';
import type { MapLayerProps } from './mapLayerProps';
import { OfflineMarker } from './OfflineMarker';
import { SceneView } from './SceneView';

/** The map without tiles. A gesture only transforms the drawn layer; it is redrawn at the end. */
export function OfflineMap({
  projection,
  scene,
  markers,
  accuracyCircle,
  isInteractive,
  onCameraChange,
  onPress,
  onAddressPress,
}: MapLayerProps): ReactNode {
  const { gesture, transform } = usePanZoomGesture(projection, totalTransform =>
    onCameraChange(transformCamera(projection, totalTransform)),
  );

  // A house and its number are both targets.
  function handleTap(point: Point): void {
    const targets = [
      ...scene.labels.filter(label => label.addressIndex !== undefined),
      ...scene.addresses.map((address, addressIndex) => ({
        ...projectPosition(projection, address),
        addressIndex,
      })),
    ];
    const target = findNearest(targets, point, SIZES.touchTarget / 2);
    if (target && onAddressPress) onAddressPress(scene.addresses[target.addressIndex!]!);
    else onPress?.(unprojectPoint(projection, point));
  }

  const tap = Gesture.Tap().runOnJS(true).onStart(handleTap);
  const background = (
    <View style={StyleSheet.absoluteFill}>
      <SceneView scene={scene} projection={projection} accuracyCircle={accuracyCircle} />
    </View>
  );
  const content = (
    <View style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, toTransformStyle(transform)]}>
        {/* The markers are outside this detector, so that their taps do not reach it. */}
        {isInteractive ? <GestureDetector gesture={tap}>{background}</GestureDetector> : background}
        {markers.map(marker => (
          <OfflineMarker
            key={marker.key}
            marker={marker}
            markers={markers}
            projection={projection}
          />
        ))}
      </View>
    </View>
  );
  return isInteractive ? <GestureDetector gesture={gesture}>{content}</GestureDetector> : content;
}
