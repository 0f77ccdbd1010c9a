import {
  getMapColors,
  LABEL_HALO_WIDTH_PX,
  LABEL_STYLES,
  type MapColors,
  type MapLabel,
  type MapScene,
} from '@aftermark/domain';
import { memo, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text } from 'react-native-svg';
import { projectPosition } from '../../geometry/mapProjection';
import { useAppTheme } from '../../theme';
import { OVERSCAN_POINTS, type MapLayerProps } from './mapLayerProps';

/** From the middle of a capital letter to the baseline, in ems. */
const BASELINE_OFFSET = 0.35;
const FONT_FAMILY = Platform.select({
  ios: 'System',
  android: 'sans-serif',
  default: 'Roboto, system-ui',
});

/** SVG paints a stroke over its fill, so the halo is a separate text. */
function LabelText({ label, colors }: { label: MapLabel; colors: MapColors }): ReactNode {
  const { kind, text, x, y, angleDegrees } = label;
  const { color, hasHalo, ...font } = LABEL_STYLES[kind];
  const textProps = {
    ...font,
    fontFamily: FONT_FAMILY,
    x,
    y: y + BASELINE_OFFSET * font.fontSize,
    textAnchor: 'middle',
    transform: `rotate(${angleDegrees.toFixed(1)} ${x.toFixed(1)} ${y.toFixed(1)})`,
  } as const;
  return (
    <>
      {hasHalo && (
        <Text
          {...textProps}
          fill="none"
          stroke={colors.halo}
          strokeWidth={LABEL_HALO_WIDTH_PX}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}

/** The base map and the accuracy circle. */
export const SceneView = memo(function SceneView({
  scene: { shapes, labels },
  projection,
  accuracyCircle,
}: Pick<MapLayerProps, 'projection' | 'accuracyCircle'> & { scene: MapScene }): ReactNode {
  const colors = getMapColors(useAppTheme().isDark);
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
        {shapes.map(({ key, path, color, isFilled, strokeWidth, dashes }) => (
          <Path
            key={key}
            d={path}
            fill={isFilled ? colors[color] : 'none'}
            stroke={strokeWidth > 0 ? colors[color] : 'none'}
            strokeWidth={strokeWidth}
            strokeDasharray={dashes}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
        {circleCenter && (
          <Circle
            cx={circleCenter.x}
            cy={circleCenter.y}
            r={accuracyCircle.radiusM / projection.metersPerPoint}
            fill={accuracyCircle.fillColor}
            stroke={accuracyCircle.strokeColor}
          />
        )}
        {labels.map((label, index) => (
          <LabelText key={index} label={label} colors={colors} />
        ))}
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
