import { formatPosition, type Position } from '@aftermark/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { useIsOnline } from '../../store/hooks';
import { BORDER_WIDTHS, createStylesHook, RADII, SPACING, useAppTheme } from '../../theme';
import { zoomCamera } from '../../utils/mapProjection';
import { AppText, Column, DoubleTapGuard, IconButton, Toolbar } from '../ui';
import { GridMap } from './GridMap';
import type { MapLayerProps } from './mapLayerProps';
import { TileMap } from './TileMap';
import type { MapController } from './useMapController';

const ZOOM_STEP = 2;

interface MapCanvasProps extends Pick<MapLayerProps, 'markers' | 'isInteractive' | 'onPress'> {
  controller: MapController;
  accuracy?: { center: Position; radiusM: number };
  /** Shows only the coordinates, without the reason for the grid. */
  isCompact?: boolean;
  /** Buttons above the zoom buttons. */
  controls?: ReactNode;
  /** Content along the bottom edge. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
}

/** Google's tiles when the build has a key and they load; otherwise a grid with coordinates. */
export function MapCanvas({
  controller,
  accuracy,
  isCompact,
  controls,
  children,
  style,
  ...sharedProps
}: MapCanvasProps): ReactNode {
  const { projection, setCamera, handleLayout } = controller;
  const { TileMapView } = useServices();
  const { colors, tones } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleTimeout = useCallback(() => setHasTimedOut(true), []);
  // The next connection gets a new attempt.
  if (hasTimedOut && !isOnline) setHasTimedOut(false);

  if (!projection) return <View onLayout={handleLayout} style={[styles.canvas, style]} />;

  const hasTiles = TileMapView !== null && isOnline && !hasTimedOut;
  const gridReason = isOnline ? 'No map tiles' : 'No map tiles offline';
  const coordinates = formatPosition(projection.center, 4);
  const layerProps: MapLayerProps = {
    ...sharedProps,
    projection,
    onCameraChange: setCamera,
    accuracyCircle: accuracy && {
      ...accuracy,
      fillColor: colors.translucentAccent,
      strokeColor: tones.accent.border,
    },
  };
  return (
    <View onLayout={handleLayout} style={[styles.canvas, style]}>
      {hasTiles ? (
        <TileMap {...layerProps} TileMapView={TileMapView} onTimeout={handleTimeout} />
      ) : (
        <GridMap {...layerProps} />
      )}
      <Toolbar style={[styles.overlay, styles.topOverlay]}>
        {!hasTiles && (
          <View style={[styles.coordinates, isCompact && styles.compactCoordinates]}>
            <AppText variant="small">
              {isCompact ? coordinates : `${gridReason} · ${coordinates}`}
            </AppText>
          </View>
        )}
        {sharedProps.isInteractive && (
          <Column gap="sm" style={styles.controls}>
            {controls}
            <IconButton
              icon="add"
              label="Zoom in"
              variant="outlined"
              onPress={() => setCamera(zoomCamera(projection, ZOOM_STEP))}
            />
            <IconButton
              icon="remove"
              label="Zoom out"
              variant="outlined"
              onPress={() => setCamera(zoomCamera(projection, 1 / ZOOM_STEP))}
            />
          </Column>
        )}
      </Toolbar>
      <Column
        gap="sm"
        style={[styles.overlay, hasTiles ? styles.aboveAttribution : styles.bottomOverlay]}
      >
        {children}
      </Column>
      {sharedProps.onPress && <DoubleTapGuard />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  canvas: { overflow: 'hidden', backgroundColor: isDark ? colors.card : colors.inset },
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  topOverlay: { top: SPACING.sm },
  bottomOverlay: { bottom: SPACING.sm },
  // Google's terms require its logo to stay visible.
  aboveAttribution: { bottom: SPACING.xxl },
  coordinates: {
    flexShrink: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  compactCoordinates: { paddingHorizontal: SPACING.sm, paddingVertical: BORDER_WIDTHS.thick },
  controls: { marginLeft: 'auto', pointerEvents: 'box-none' },
}));
