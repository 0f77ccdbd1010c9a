import { getDistanceM } from '@aftermark/domain';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { MapCamera, MapProjection } from '../../geometry/mapProjection';
import type { Size } from '../../geometry/transforms';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { SIZES } from '../../theme';

export interface MapController {
  /** `null` until the map has been measured. */
  projection: MapProjection | null;
  setCamera: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** The native map reports its camera once at the start, slightly changed. */
function hasMoved(initialCamera: MapCamera, { center, metersPerPoint }: MapCamera): boolean {
  return (
    getDistanceM(initialCamera.center, center) / metersPerPoint > SIZES.touchTarget ||
    Math.abs(Math.log2(metersPerPoint / initialCamera.metersPerPoint)) > 0.25
  );
}

/**
 * Holds the camera of a `MapCanvas`, so that it survives a switch between tiles and the base map.
 * When `isProvisional` turns false, a map that the user has not moved takes its initial camera again.
 */
export function useMapController(
  getInitialCamera: (size: Size) => MapCamera,
  isProvisional = false,
): MapController {
  const [size, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  const [provisionalCamera, setProvisionalCamera] = useState<MapCamera | null>(null);
  if (size && !camera) {
    const initialCamera = getInitialCamera(size);
    setCamera(initialCamera);
    if (isProvisional) setProvisionalCamera(initialCamera);
  } else if (size && camera && provisionalCamera && !isProvisional) {
    setProvisionalCamera(null);
    if (!hasMoved(provisionalCamera, camera)) setCamera(getInitialCamera(size));
  }
  const projection = useMemo(() => camera && size && { ...camera, ...size }, [camera, size]);
  return { projection, setCamera, handleLayout };
}
