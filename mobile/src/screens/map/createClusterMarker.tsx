import { DESIGNATION_LABELS, DESIGNATIONS, formatAddress, formatCount } from '@aftermark/domain';
import { ClusterPin, DesignationPin } from '../../components/map/MapPins';
import type { MapMarker } from '../../services/TileMapView';
import { SIZES } from '../../theme';
import type { MapCluster } from '../../types/map';

export function createClusterMarker(cluster: MapCluster, onPress: () => void): MapMarker {
  const { lat, lng, recordCount, countByDesignation, records } = cluster;
  const marker = { position: { lat, lng }, anchor: 'center', onPress } as const;
  if (recordCount === 1 && records[0]) {
    const { id, designation } = records[0];
    return {
      ...marker,
      key: `${id} ${designation}`,
      content: <DesignationPin designation={designation} />,
      accessibilityLabel: `${formatAddress(records[0])}, ${designation ? DESIGNATION_LABELS[designation] : 'Draft'}`,
    };
  }
  const breakdown = DESIGNATIONS.filter(designation => countByDesignation[designation] > 0).map(
    designation => `${countByDesignation[designation]} ${DESIGNATION_LABELS[designation]}`,
  );
  const accessibilityLabel = [formatCount(recordCount, 'assessment'), ...breakdown].join(', ');
  return {
    ...marker,
    key: `${lat} ${lng} ${accessibilityLabel}`,
    content: <ClusterPin cluster={cluster} />,
    size: SIZES.mapCluster,
    accessibilityLabel,
  };
}
