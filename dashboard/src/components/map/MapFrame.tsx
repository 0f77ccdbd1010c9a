import 'leaflet/dist/leaflet.css';
import { DARK_PALETTE, getMapColors, type Bounds, type MapColors } from '@aftermark/domain';
import { createSafeContext, rem } from '@mantine/core';
import { clamp, useReducedMotion } from '@mantine/hooks';
import { Map as LeafletMap, type Layer } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { usePalette } from '../../theme/mantineTheme';
import classes from './MapFrame.module.css';

export const MAX_ZOOM = 19;
const MIN_ZOOM = 3;
const MAX_FIT_ZOOM = 18;
const FIT_PADDING_PX = 40;
/** Loads data slightly beyond the visible area, so that a short pan shows no blank edge. */
const VIEWPORT_BUFFER_RATIO = 0.1;

interface MapState {
  map: LeafletMap;
  viewport: Bounds;
}

const [MapContext, useMapState] = createSafeContext<MapState>('useMapState requires a MapFrame');
export { useMapState };

/** Keeps `layer`, which must be memoized, on the enclosing map. */
export function useMapLayer(layer: Layer): void {
  const { map } = useMapState();
  useEffect(() => {
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
}

export function useMapColors(): MapColors {
  return getMapColors(usePalette() === DARK_PALETTE);
}

function getViewport(map: LeafletMap): Bounds {
  const bounds = map.getBounds().pad(VIEWPORT_BUFFER_RATIO);
  return {
    south: clamp(bounds.getSouth(), -90, 89),
    west: clamp(bounds.getWest(), -180, 179),
    north: clamp(bounds.getNorth(), -89, 90),
    east: clamp(bounds.getEast(), -179, 180),
  };
}

export function fitBounds(map: LeafletMap, { south, west, north, east }: Bounds): void {
  map.fitBounds(
    [
      [south, west],
      [north, east],
    ],
    { padding: [FIT_PADDING_PX, FIT_PADDING_PX], maxZoom: MAX_FIT_ZOOM },
  );
}

interface MapFrameProps {
  label: string;
  /** Read on mount only, so that a live update does not move the map. */
  initialBounds: Bounds;
  minHeight: number | string;
  /** Layers and overlays, which can call `useMapState`. */
  children: ReactNode;
}

export function MapFrame({ label, initialBounds, minHeight, children }: MapFrameProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [mapState, setMapState] = useState<MapState | null>(null);
  const { land } = useMapColors();
  const isAnimated = !useReducedMotion(false, { getInitialValueInEffect: false });

  const createMap = useEffectEvent((container: HTMLElement) => {
    const map = new LeafletMap(container, {
      attributionControl: false,
      preferCanvas: true,
      scrollWheelZoom: false,
      fadeAnimation: false,
      zoomAnimation: false,
      inertia: isAnimated,
      zoomSnap: 0.25,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
    });
    fitBounds(map, initialBounds);
    return map;
  });

  useEffect(() => {
    const map = createMap(containerRef.current!);
    const publishViewport = (): void => setMapState({ map, viewport: getViewport(map) });
    // The wheel scrolls the page until the map has the focus.
    map.on('focus', () => map.scrollWheelZoom.enable());
    map.on('blur', () => map.scrollWheelZoom.disable());
    map.on('moveend', publishViewport);
    publishViewport();

    const resizeObserver = new ResizeObserver(([entry]) => {
      if (entry?.contentRect.width) map.invalidateSize({ debounceMoveend: true });
    });
    resizeObserver.observe(map.getContainer());
    return () => {
      resizeObserver.disconnect();
      map.off('moveend', publishViewport).remove();
    };
  }, []);

  return (
    <div className={classes.frame} style={{ minHeight: rem(minHeight), background: land }}>
      <div ref={containerRef} className={classes.map} role="application" aria-label={label} />
      {mapState && <MapContext value={mapState}>{children}</MapContext>}
    </div>
  );
}
