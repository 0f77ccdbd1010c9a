import {
  DESIGNATION_ABBREVIATIONS,
  DESIGNATION_COLORS,
  DESIGNATIONS,
  type Designation,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  BORDER_WIDTHS,
  createCircleStyle,
  createStylesHook,
  SIZES,
  SPACING,
  useAppTheme,
} from '../../theme';
import type { MapCluster } from '../../types/map';
import { AppText, Icon } from '../ui';

const CLUSTER_CENTER = SIZES.mapCluster / 2;
const RING_RADIUS = CLUSTER_CENTER - BORDER_WIDTHS.stripe;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** A record's marker. A draft without a designation shows a pencil. */
export function DesignationPin({ designation }: { designation: Designation | null }): ReactNode {
  const styles = useStyles();
  if (!designation) {
    return (
      <View style={styles.pin}>
        <Icon name="pencil" size="xs" color="white" />
      </View>
    );
  }
  const { background, text } = DESIGNATION_COLORS[designation];
  return (
    <View style={[styles.pin, { backgroundColor: background }]}>
      <AppText aria-hidden variant="smallStrong" allowFontScaling={false} style={{ color: text }}>
        {DESIGNATION_ABBREVIATIONS[designation]}
      </AppText>
    </View>
  );
}

/** The record count, in a ring that shows the proportion of each designation. */
export function ClusterPin({
  cluster: { recordCount, countByDesignation },
}: {
  cluster: MapCluster;
}): ReactNode {
  const { colors } = useAppTheme();
  const styles = useStyles();
  const ring = {
    cx: CLUSTER_CENTER,
    cy: CLUSTER_CENTER,
    r: RING_RADIUS,
    fill: 'none',
    strokeWidth: BORDER_WIDTHS.stripe,
  };
  const arcLengths = DESIGNATIONS.map(
    designation => (countByDesignation[designation] / recordCount) * RING_LENGTH,
  );
  return (
    <View style={styles.cluster}>
      <Svg width={SIZES.mapCluster} height={SIZES.mapCluster} style={StyleSheet.absoluteFill}>
        <Circle cx={CLUSTER_CENTER} cy={CLUSTER_CENTER} r={CLUSTER_CENTER} fill={colors.page} />
        <Circle {...ring} stroke={colors.inputBorder} />
        {DESIGNATIONS.map((designation, index) => (
          <Circle
            {...ring}
            key={designation}
            stroke={DESIGNATION_COLORS[designation].background}
            strokeDasharray={[arcLengths[index]!, RING_LENGTH - arcLengths[index]!]}
            strokeDashoffset={arcLengths
              .slice(0, index)
              .reduce((offset, length) => offset - length, RING_LENGTH)}
          />
        ))}
      </Svg>
      <AppText aria-hidden variant="smallStrong" allowFontScaling={false}>
        {recordCount < 1_000 ? recordCount : `${Math.round(recordCount / 1_000)}k`}
      </AppText>
    </View>
  );
}

/** The tip is at the middle of the bottom edge. */
export function LocationPin(): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Svg width={SIZES.touchTarget} height={SIZES.touchTarget} viewBox="0 0 44 44">
      <Path
        d="M22 43C17 36 9 28 9 20a13 13 0 0 1 26 0c0 8-8 16-13 23z"
        fill={colors.accent}
        stroke={colors.page}
      />
      <Circle cx={22} cy={20} r={5} fill={colors.onAccent} />
    </Svg>
  );
}

/** A county's house number over Google's tiles. */
export function HouseNumberPin({ number }: { number: string }): ReactNode {
  return (
    <AppText aria-hidden variant="small" allowFontScaling={false} style={useStyles().houseNumber}>
      {number}
    </AppText>
  );
}

export function SelectedAddressRing(): ReactNode {
  return <View style={useStyles().ring} />;
}

export function OwnPositionDot(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cluster, styles.halo]}>
      <View style={[styles.pin, styles.dot]} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pin: {
    ...createCircleStyle(SIZES.mapPin),
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.white,
    backgroundColor: colors.banner,
  },
  cluster: createCircleStyle(SIZES.mapCluster),
  houseNumber: { padding: SPACING.xs },
  ring: {
    ...createCircleStyle(SIZES.positionDot),
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.accent,
  },
  halo: { backgroundColor: colors.translucentAccent },
  dot: { width: SIZES.positionDot, height: SIZES.positionDot, backgroundColor: colors.accent },
}));
