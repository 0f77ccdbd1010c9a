import type { Position } from '@aftermark/domain';
import type { ReactElement, Ref } from 'react';

export interface MapRegion extends Position {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker {
  /** Changes whenever `content` looks different, because the native map caches its bitmap. */
  key: string;
  position: Position;
  content: ReactElement;
  anchor: 'center' | 'bottom';
  /** The width of `content`, which labels avoid. The default is that of a pin. */
  size?: number;
  accessibilityLabel: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (position: Position) => void;
}

export interface MapHandle {
  showRegion(region: MapRegion): void;
}

/** The map fills its parent. */
export interface TileMapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: readonly MapMarker[];
  accuracyCircle?: { center: Position; radiusM: number; fillColor: string; strokeColor: string };
  isInteractive: boolean;
  isDark: boolean;
  onRegionChange: (region: MapRegion) => void;
  onPress?: (position: Position) => void;
  onTilesLoaded?: () => void;
}
