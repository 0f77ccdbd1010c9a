import type { Layer } from 'leaflet';
import { useEffect } from 'react';
import { useMapState } from './MapFrame';

/** Keeps `layer`, which must be memoized, on the enclosing map. */
export function useMapLayer(layer: Layer): void {
  const { map } = useMapState();
  useEffect(() => {
    map.addLayer(layer);
    return () => void map.removeLayer(layer);
  }, [map, layer]);
}
