import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { Size } from '../../utils/geometry';
import type { MapCamera, MapProjection } from '../../utils/mapProjection';

export interface MapController {
  /** `null` until the map has been measured. */
  projection: MapProjection | null;
  setCamera: (camera: MapCamera) => void;
  handleLayout: (event: LayoutChangeEvent) => void;
}

/** Holds the camera of a `MapCanvas`, so that it survives a switch between tiles and the grid. */
export function useMapController(getInitialCamera: (size: Size) => MapCamera): MapController {
  const [size, handleLayout] = useLayoutSize();
  const [camera, setCamera] = useState<MapCamera | null>(null);
  if (size && !camera) setCamera(getInitialCamera(size));
  const projection = useMemo(() => camera && size && { ...camera, ...size }, [camera, size]);
  return { projection, setCamera, handleLayout };
}
