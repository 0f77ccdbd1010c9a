import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import {
  fitRegion,
  getVisibleBounds,
  toRegion,
  unprojectPoint,
  type MapCamera,
} from '../../geometry/mapProjection';
import type { MapHandle, MapMarker, MapRegion, TileMapViewProps } from '../../services/TileMapView';
import { useAppTheme } from '../../theme';
import type { MapLayerProps } from './mapLayerProps';
import { HouseNumberPin } from './MapPins';

const TILE_LOAD_TIMEOUT_MS = 15_000;

interface TileMapProps extends MapLayerProps {
  TileMapView: ComponentType<TileMapViewProps>;
  onTimeout: () => void;
}

/** Keeps the native map, which has its own camera, synchronized with `projection`. */
export function TileMap({
  TileMapView,
  projection,
  scene,
  markers,
  onCameraChange,
  onAddressPress,
  onTimeout,
  ...viewProps
}: TileMapProps): ReactNode {
  const { isDark } = useAppTheme();
  const mapRef = useRef<MapHandle>(null);
  const nativeCamera = useRef<MapCamera>(projection);
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    const { center, metersPerPoint } = nativeCamera.current;
    if (projection.center === center && projection.metersPerPoint === metersPerPoint) return;
    mapRef.current?.showRegion(toRegion(getVisibleBounds(projection)));
  }, [projection]);

  useEffect(() => {
    if (hasTiles) return;
    const timer = setTimeout(onTimeout, TILE_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [hasTiles, onTimeout]);

  function handleRegionChange(region: MapRegion): void {
    nativeCamera.current = fitRegion(region, projection);
    onCameraChange(nativeCamera.current);
  }

  const numberMarkers = scene.labels.flatMap((label): MapMarker[] => {
    const address = scene.addresses[label.addressIndex ?? -1];
    if (!address) return [];
    return [
      {
        key: `number ${address.addressPointId} ${label.text}`,
        position: unprojectPoint(projection, label),
        content: <HouseNumberPin number={label.text} />,
        anchor: 'center',
        accessibilityLabel: address.street,
        onPress: onAddressPress && (() => onAddressPress(address)),
      },
    ];
  });

  return (
    <TileMapView
      {...viewProps}
      markers={[...numberMarkers, ...markers]}
      ref={mapRef}
      initialRegion={toRegion(getVisibleBounds(projection))}
      isDark={isDark}
      onRegionChange={handleRegionChange}
      onTilesLoaded={() => setHasTiles(true)}
    />
  );
}
