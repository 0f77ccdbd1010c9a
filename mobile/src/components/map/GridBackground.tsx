import type { Position } from '@aftermark/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAddressPositionsQuery } from '../../store/addressEndpoints';
import { BORDER_WIDTHS, OPACITIES, SIZES, useAppTheme } from '../../theme';
import { getVisibleBounds, projectPosition, type MapProjection } from '../../utils/mapProjection';
import { OVERSCAN_POINTS, type MapLayerProps } from './mapLayerProps';

const MIN_GRID_SPACING_POINTS = 40;
/** Beyond this scale, address points are drawn at half size so that streets stay distinct. */
const STREET_LEVEL_METERS_PER_POINT = 6;

function buildGridPath(projection: MapProjection): string {
  const { center, metersPerPoint, width, height } = projection;
  const spacing =
    2 ** Math.ceil(Math.log2(MIN_GRID_SPACING_POINTS * metersPerPoint)) / metersPerPoint;
  // Lines pass through a whole degree, so that they move with the map.
  const origin = projectPosition(projection, {
    lat: Math.round(center.lat),
    lng: Math.round(center.lng),
  });

  function listOffsets(originOffset: number, length: number): number[] {
    const firstOffset =
      originOffset - Math.floor((originOffset + OVERSCAN_POINTS) / spacing) * spacing;
    const lineCount = Math.ceil((length + 2 * OVERSCAN_POINTS) / spacing);
    return Array.from({ length: lineCount }, (_, index) => firstOffset + index * spacing);
  }

  return [
    ...listOffsets(origin.x, width).map(
      x => `M${x} ${-OVERSCAN_POINTS}V${height + OVERSCAN_POINTS}`,
    ),
    ...listOffsets(origin.y, height).map(
      y => `M${-OVERSCAN_POINTS} ${y}H${width + OVERSCAN_POINTS}`,
    ),
  ].join('');
}

function buildAddressPath(projection: MapProjection, positions: readonly Position[]): string {
  const isStreetLevel = projection.metersPerPoint <= STREET_LEVEL_METERS_PER_POINT;
  const side = isStreetLevel ? SIZES.addressPoint : SIZES.addressPoint / 2;
  return positions
    .map(position => {
      const { x, y } = projectPosition(projection, position);
      return `M${Math.round(x - side / 2)} ${Math.round(y - side / 2)}h${side}v${side}h${-side}z`;
    })
    .join('');
}

/** The grid, the county's address points and the accuracy circle. Each is one SVG element. */
export const GridBackground = memo(function GridBackground({
  projection,
  accuracyCircle,
}: Pick<MapLayerProps, 'projection' | 'accuracyCircle'>): ReactNode {
  const { colors } = useAppTheme();
  const { data: addressPositions = [] } = useAddressPositionsQuery(
    getVisibleBounds(projection, OVERSCAN_POINTS),
  );
  const width = projection.width + 2 * OVERSCAN_POINTS;
  const height = projection.height + 2 * OVERSCAN_POINTS;
  const circleCenter = accuracyCircle && projectPosition(projection, accuracyCircle.center);
  return (
    <View aria-hidden style={styles.background}>
      <Svg
        width={width}
        height={height}
        viewBox={`${-OVERSCAN_POINTS} ${-OVERSCAN_POINTS} ${width} ${height}`}
      >
        <Path
          d={buildGridPath(projection)}
          stroke={colors.border}
          strokeWidth={BORDER_WIDTHS.thin}
        />
        <Path
          d={buildAddressPath(projection, addressPositions)}
          fill={colors.inputBorder}
          fillOpacity={OPACITIES.pressed}
        />
        {circleCenter && (
          <Circle
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={accuracyCircle.radiusM / projection.metersPerPoint}
            fill={accuracyCircle.fillColor}
            stroke={accuracyCircle.strokeColor}
          />
        )}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: {
    position: 'absolute',
    top: -OVERSCAN_POINTS,
    left: -OVERSCAN_POINTS,
    pointerEvents: 'none',
  },
});
