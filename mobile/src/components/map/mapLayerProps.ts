import type { TileMapViewProps } from '../../services/TileMapView';
import type { MapCamera, MapProjection } from '../../utils/mapProjection';

/** Content is loaded this far beyond each edge, so that a pan does not begin with a blank strip. */
export const OVERSCAN_POINTS = 120;

/** The props that the tile map and the grid map share. */
export interface MapLayerProps extends Pick<
  TileMapViewProps,
  'markers' | 'accuracyCircle' | 'isInteractive' | 'onPress'
> {
  projection: MapProjection;
  onCameraChange: (camera: MapCamera) => void;
}
