import type { MapScene } from '@aftermark/domain';
import type { MapCamera, MapProjection } from '../../geometry/mapProjection';
import type { TileMapViewProps } from '../../services/TileMapView';
import type { MapAddressPoint } from '../../types/map';

/** Content is loaded this far beyond each edge, so that a pan does not begin with a blank strip. */
export const OVERSCAN_POINTS = 120;

export interface PhoneScene extends MapScene {
  /** The addresses that can be tapped, to which a label's `addressIndex` refers. */
  addresses: MapAddressPoint[];
}

/** The props that the tile map and the offline map share. */
export interface MapLayerProps extends Pick<
  TileMapViewProps,
  'markers' | 'accuracyCircle' | 'isInteractive' | 'onPress'
> {
  projection: MapProjection;
  scene: PhoneScene;
  onCameraChange: (camera: MapCamera) => void;
  /** Replaces `onPress` for a tap on a house or its number. */
  onAddressPress?: (address: MapAddressPoint) => void;
}
