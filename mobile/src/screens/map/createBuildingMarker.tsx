import { COVERAGE_STATUS_LABELS, DESIGNATION_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DesignationPin } from '../../components/map/MapPins';
import { Icon, type IconName } from '../../components/ui';
import type { MapMarker } from '../../services/TileMapView';
import {
  BORDER_WIDTHS,
  createCircleStyle,
  createStylesHook,
  SIZES,
  useAppTheme,
  type ColorName,
} from '../../theme';
import type { BuildingMark } from '../../types/streets';

const SYMBOLS_BY_STATE = {
  no_damage: { icon: 'checkmark', color: 'noDamage' },
  inaccessible: { icon: 'close', color: 'inaccessible' },
  requested: { icon: 'alert', color: 'warning' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function StatusDot({ state, designation }: BuildingMark): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  if (state === 'damaged') return <DesignationPin designation={designation} />;
  if (state === 'unvisited') return <View style={[styles.dot, styles.ring]} />;
  const { icon, color } = SYMBOLS_BY_STATE[state];
  return (
    <View style={[styles.dot, { backgroundColor: colors[color] }]}>
      <Icon name={icon} size="xs" color="onAccent" />
    </View>
  );
}

function SelectionRing({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, styles.ring, styles.selection]}>{children}</View>;
}

function getStateLabel({ state, designation }: BuildingMark): string {
  if (state === 'damaged' && designation) return DESIGNATION_LABELS[designation];
  return state === 'requested' ? 'Needs a visit' : COVERAGE_STATUS_LABELS[state];
}

export function createBuildingMarker(
  mark: BuildingMark,
  isSelected: boolean,
  onPress: () => void,
): MapMarker {
  const accessibilityLabel = `${mark.street}, ${getStateLabel(mark)}`;
  const dot = <StatusDot {...mark} />;
  const dotSize = mark.state === 'damaged' ? SIZES.mapPin : SIZES.positionDot;
  return {
    key: `${mark.addressPointId} ${accessibilityLabel} ${isSelected}`,
    position: { lat: mark.lat, lng: mark.lng },
    content: isSelected ? <SelectionRing>{dot}</SelectionRing> : dot,
    size: isSelected ? SIZES.mapCluster : dotSize,
    anchor: 'center',
    accessibilityLabel,
    onPress,
  };
}

const useStyles = createStylesHook(({ colors }) => ({
  dot: createCircleStyle(SIZES.positionDot),
  ring: {
    borderWidth: BORDER_WIDTHS.thick,
    borderColor: colors.accent,
    backgroundColor: colors.page,
  },
  selection: { width: SIZES.mapCluster, height: SIZES.mapCluster },
}));
