import type { Position } from '@aftermark/domain';
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { DURATIONS_MS } from '../../theme';
import type { MapMarker, MapRegion, TileMapViewProps } from '../TileMapView';

const ANCHOR_POINTS = { center: { x: 0.5, y: 0.5 }, bottom: { x: 0.5, y: 1 } };

/** A marker is a bitmap, which the map redraws on every frame while it tracks view changes. */
const VIEW_TRACKING_DURATION_MS = 500;

function toLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

function toPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

function toNativeRegion(region: MapRegion): Region {
  return { ...toLatLng(region), latitudeDelta: region.latDelta, longitudeDelta: region.lngDelta };
}

function toMapRegion(region: Region): MapRegion {
  return { ...toPosition(region), latDelta: region.latitudeDelta, lngDelta: region.longitudeDelta };
}

function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  const { position, anchor, accessibilityLabel, content, onPress, onDragEnd } = marker;
  const [isTracking, setIsTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), VIEW_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(position)}
      anchor={ANCHOR_POINTS[anchor]}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTracking}
      draggable={onDragEnd !== undefined}
      onPress={() => onPress?.()}
      onDragEnd={event => onDragEnd?.(toPosition(event.nativeEvent.coordinate))}
    >
      {/* The bitmap takes the size of the first native child, so this view must not be flattened. */}
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}

export function GoogleMapView({
  ref,
  initialRegion,
  markers,
  accuracyCircle,
  isInteractive,
  isDark,
  onRegionChange,
  onPress,
  onTilesLoaded,
}: TileMapViewProps): ReactNode {
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    showRegion: region =>
      mapRef.current?.animateToRegion(toNativeRegion(region), DURATIONS_MS.transition),
  }));

  // A marker's press event bubbles to the map.
  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press') onPress?.(toPosition(coordinate));
  }

  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <MapView
      // Android reads `userInterfaceStyle` only when it creates the view.
      key={colorScheme}
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle={colorScheme}
      initialRegion={toNativeRegion(initialRegion)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onRegionChangeComplete={region => onRegionChange(toMapRegion(region))}
      onPress={handlePress}
      onMapLoaded={onTilesLoaded}
      style={StyleSheet.absoluteFill}
    >
      {accuracyCircle && (
        <Circle
          center={toLatLng(accuracyCircle.center)}
          radius={accuracyCircle.radiusM}
          fillColor={accuracyCircle.fillColor}
          strokeColor={accuracyCircle.strokeColor}
        />
      )}
      {markers.map(marker => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
