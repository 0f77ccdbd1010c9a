import {
  formatDistance,
  formatPosition,
  MAX_RELIABLE_ACCURACY_M,
  type Designation,
  type Position,
} from '@aftermark/domain';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { getVisibleBounds } from '../../geometry/mapProjection';
import type { MapMarker } from '../../services/TileMapView';
import { BORDER_WIDTHS, createStylesHook, RADII, SIZES } from '../../theme';
import type { MapAddressPoint } from '../../types/map';
import { Badge, Button, Toolbar } from '../ui';
import { MapCanvas } from './MapCanvas';
import { DesignationPin, LocationPin, SelectedAddressRing } from './MapPins';
import { useMapController } from './useMapController';

const INITIAL_METERS_PER_POINT = 0.75;

interface MiniMapProps {
  position: Position;
  accuracyM?: number | null;
  designation?: Designation | null;
  /** Makes the map interactive: the user drags the pin, or taps its new position. */
  onPinMove?: (position: Position) => void;
  /** The county's position for the chosen address, which gets a ring. */
  addressPosition?: Position | null;
  onAddressPress?: (address: MapAddressPoint) => void;
}

export function MiniMap({
  position,
  accuracyM,
  designation,
  onPinMove,
  addressPosition,
  onAddressPress,
}: MiniMapProps): ReactNode {
  const styles = useStyles();
  const controller = useMapController(() => ({
    center: position,
    metersPerPoint: INITIAL_METERS_PER_POINT,
  }));
  const { lat, lng } = position;

  const { projection, setCamera } = controller;

  function isPinVisible(marginPoints: number): boolean {
    if (!projection) return true;
    const { south, west, north, east } = getVisibleBounds(projection, -marginPoints);
    return lat >= south && lat <= north && lng >= west && lng <= east;
  }

  function centerPin(): void {
    if (projection) setCamera({ center: position, metersPerPoint: projection.metersPerPoint });
  }

  const revealPin = useEffectEvent(() => {
    if (!isPinVisible(SIZES.touchTarget)) centerPin();
  });
  useEffect(() => revealPin(), [lat, lng]);

  const hasDesignationPin = designation && !onPinMove;
  const marker: MapMarker = {
    key: hasDesignationPin ? designation : 'location',
    position,
    content: hasDesignationPin ? <DesignationPin designation={designation} /> : <LocationPin />,
    anchor: hasDesignationPin ? 'center' : 'bottom',
    accessibilityLabel: `Pin at ${formatPosition(position)}`,
    onDragEnd: onPinMove,
  };
  const markers = [marker];
  if (addressPosition) {
    markers.unshift({
      key: 'address',
      position: addressPosition,
      content: <SelectedAddressRing />,
      anchor: 'center',
      size: SIZES.positionDot,
      accessibilityLabel: 'The chosen house',
    });
  }
  const accuracyBadge = accuracyM ? (
    <Badge
      icon="locate-outline"
      tone={accuracyM > MAX_RELIABLE_ACCURACY_M ? 'warning' : 'success'}
      label={`GPS within ${formatDistance(accuracyM)}`}
    />
  ) : null;
  return (
    <MapCanvas
      controller={controller}
      markers={markers}
      accuracy={accuracyM ? { center: position, radiusM: accuracyM } : undefined}
      isCompact
      isInteractive={onPinMove !== undefined}
      onPress={onPinMove}
      onAddressPress={onAddressPress}
      style={styles.map}
    >
      <Toolbar>
        {isPinVisible(0) ? (
          accuracyBadge
        ) : (
          <Button label="Show pin" icon="location" isCompact onPress={centerPin} />
        )}
      </Toolbar>
    </MapCanvas>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  map: {
    height: SIZES.miniMapHeight,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    borderRadius: RADII.card,
  },
}));
