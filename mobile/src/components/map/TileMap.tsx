import { useEffect, useRef, useState, type ComponentType, type ReactNode } from 'react';
import type { MapHandle, MapRegion, TileMapViewProps } from '../../services/TileMapView';
import { useAppTheme } from '../../theme';
import { fitRegion, getVisibleBounds, toRegion, type MapCamera } from '../../utils/mapProjection';
import type { MapLayerProps } from './mapLayerProps';

const TILE_LOAD_TIMEOUT_MS = 15_000;

interface TileMapProps extends MapLayerProps {
  TileMapView: ComponentType<TileMapViewProps>;
  onTimeout: () => void;
}

/** Keeps the native map, which has its own camera, synchronized with `projection`. */
export function TileMap({
  TileMapView,
  projection,
  onCameraChange,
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

  return (
    <TileMapView
      {...viewProps}
      ref={mapRef}
      initialRegion={toRegion(getVisibleBounds(projection))}
      isDark={isDark}
      onRegionChange={handleRegionChange}
      onTilesLoaded={() => setHasTiles(true)}
    />
  );
}
