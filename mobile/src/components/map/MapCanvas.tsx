import { formatPosition, getMapColors, getScaleBar, type Position } from '@aftermark/domain';
import { useCallback, useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { zoomCamera } from '../../geometry/mapProjection';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useRuntime';
import { useIsOnline } from '../../store/hooks';
import { BORDER_WIDTHS, createStylesHook, RADII, SIZES, SPACING, useAppTheme } from '../../theme';
import { AppText, Column, IconButton, Row, Toolbar } from '../ui';
import type { MapLayerProps } from './mapLayerProps';
import { OfflineMap } from './OfflineMap';
import { TileMap } from './TileMap';
import type { MapController } from './useMapController';
import { useMapScene } from './useMapScene';

const ZOOM_STEP = 2;

interface MapCanvasProps extends Pick<
  MapLayerProps,
  'markers' | 'isInteractive' | 'onPress' | 'onAddressPress'
> {
  controller: MapController;
  accuracy?: { center: Position; radiusM: number };
  /** Shows only the coordinates, without the reason for a plain grid. */
  isCompact?: boolean;
  /** Buttons above the zoom buttons. */
  controls?: ReactNode;
  /** Content along the bottom edge. */
  children?: ReactNode;
  style: StyleProp<ViewStyle>;
}

type MapLayersProps = Omit<MapCanvasProps, 'controller' | 'style'> &
  Pick<MapLayerProps, 'projection' | 'onCameraChange'>;

function ScaleBar({
  metersPerPoint,
  maxWidth,
}: {
  metersPerPoint: number;
  maxWidth?: number;
}): ReactNode {
  const styles = useStyles();
  const { label, widthPx } = getScaleBar(metersPerPoint, maxWidth);
  return (
    <Row accessible role="img" aria-label={`Scale: ${label}`} gap="xs">
      <View style={[styles.scaleBar, { width: widthPx }]} />
      <AppText variant="small">{label}</AppText>
    </Row>
  );
}

function MapLayers({
  accuracy,
  isCompact,
  controls,
  children,
  ...sharedProps
}: MapLayersProps): ReactNode {
  const { projection, markers, isInteractive, onCameraChange } = sharedProps;
  const { TileMapView } = useServices();
  const { colors, tones } = useAppTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleTimeout = useCallback(() => setHasTimedOut(true), []);
  // The next connection gets a new attempt.
  if (hasTimedOut && !isOnline) setHasTimedOut(false);
  const hasTiles = TileMapView !== null && isOnline && !hasTimedOut;
  // Google's terms require its logo to stay visible.
  const footerOffset = hasTiles ? SPACING.xxl : SPACING.sm;

  const [captionSize, handleCaptionLayout] = useLayoutSize();
  const [buttonsSize, handleButtonsLayout] = useLayoutSize();
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const corner = { x: SPACING.sm, y: SPACING.sm };
  const controlBoxes = [
    captionSize && { ...corner, ...captionSize },
    buttonsSize && {
      ...corner,
      ...buttonsSize,
      x: projection.width - SPACING.sm - buttonsSize.width,
    },
    footerSize && {
      ...corner,
      ...footerSize,
      y: projection.height - footerOffset - footerSize.height,
    },
  ].filter(box => box !== null);
  const scene = useMapScene(projection, markers, controlBoxes, hasTiles);

  const coordinates = formatPosition(projection.center, 4);
  const gridReason = isOnline ? 'No map tiles' : 'No map tiles offline';
  const hasReason = !isCompact && scene.shapes[0]?.key === 'grid';
  const layerProps: MapLayerProps = {
    ...sharedProps,
    scene,
    accuracyCircle: accuracy && {
      ...accuracy,
      fillColor: colors.translucentAccent,
      strokeColor: tones.accent.border,
    },
  };
  return (
    <>
      {hasTiles ? (
        <TileMap {...layerProps} TileMapView={TileMapView} onTimeout={handleTimeout} />
      ) : (
        <OfflineMap {...layerProps} />
      )}
      <Toolbar style={[styles.overlay, styles.topOverlay]}>
        <View onLayout={handleCaptionLayout} style={styles.caption}>
          {!hasTiles && (
            <AppText variant="small">
              {hasReason ? `${gridReason} · ${coordinates}` : coordinates}
            </AppText>
          )}
          <ScaleBar
            metersPerPoint={projection.metersPerPoint}
            maxWidth={isCompact ? SIZES.compactScaleBar : undefined}
          />
        </View>
        {isInteractive && (
          <Column gap="sm" onLayout={handleButtonsLayout} style={styles.controls}>
            {controls}
            <IconButton
              icon="add"
              label="Zoom in"
              isRepeatable
              variant="outlined"
              onPress={() => onCameraChange(zoomCamera(projection, ZOOM_STEP))}
            />
            <IconButton
              icon="remove"
              label="Zoom out"
              isRepeatable
              variant="outlined"
              onPress={() => onCameraChange(zoomCamera(projection, 1 / ZOOM_STEP))}
            />
          </Column>
        )}
      </Toolbar>
      <Column
        gap="sm"
        onLayout={handleFooterLayout}
        style={[styles.overlay, { bottom: footerOffset }]}
      >
        {children}
      </Column>
    </>
  );
}

/** Google's tiles when the build has a key and they load; otherwise the base map, with coordinates. */
export function MapCanvas({ controller, style, ...layersProps }: MapCanvasProps): ReactNode {
  const { projection, setCamera, handleLayout } = controller;
  const styles = useStyles();
  return (
    <View onLayout={handleLayout} style={[styles.canvas, style]}>
      {projection && (
        <MapLayers {...layersProps} projection={projection} onCameraChange={setCamera} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  canvas: { overflow: 'hidden', backgroundColor: getMapColors(isDark).land },
  overlay: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  topOverlay: { top: SPACING.sm },
  caption: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
  controls: { marginLeft: 'auto', pointerEvents: 'box-none' },
  scaleBar: {
    height: SPACING.xs + BORDER_WIDTHS.thick,
    borderWidth: BORDER_WIDTHS.thin,
    borderTopWidth: 0,
    borderColor: colors.text,
  },
}));
