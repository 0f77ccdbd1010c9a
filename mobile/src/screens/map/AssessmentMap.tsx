import { getDistanceM, type Bounds, type Position } from '@aftermark/domain';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapCanvas } from '../../components/map/MapCanvas';
import { OwnPositionDot } from '../../components/map/MapPins';
import { useMapController } from '../../components/map/useMapController';
import { PreciseLocationButton } from '../../components/PreciseLocation';
import { Card, Column, Divider, IconButton, Notice, SwitchRow, Toolbar } from '../../components/ui';
import {
  fitRegion,
  getVisibleBounds,
  MIN_METERS_PER_POINT,
  toRegion,
  zoomCamera,
  type MapCamera,
} from '../../geometry/mapProjection';
import type { Size } from '../../geometry/transforms';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useSession } from '../../store/hooks';
import { useListMapClustersQuery } from '../../store/mapEndpoints';
import { SIZES } from '../../theme';
import type { MapCluster, MapRecord, MapScope } from '../../types/map';
import { UndoBar } from '../streets/UndoBar';
import type { AddressActions } from '../streets/useAddressActions';
import { ClusterSheet } from './ClusterSheet';
import { createClusterMarker } from './createClusterMarker';
import { MapLegend } from './MapLegend';
import { useMapAddresses } from './useMapAddresses';

const STREET_METERS_PER_POINT = 0.7;
const CLUSTER_ZOOM_STEP = 4;
/** The fraction of the view that the controls and the legend leave uncovered. */
const UNCOVERED_FRACTION = 0.7;
/** Markers this close overlap even at the closest zoom. */
const INSEPARABLE_DISTANCE_M = SIZES.touchTarget * MIN_METERS_PER_POINT;

interface AssessmentMapProps {
  actions: AddressActions;
  scope: MapScope;
  /** The area of the scope's records. */
  extent: Bounds;
  /** The map opens at street level here; without it, on `extent`. */
  focus?: Position | null;
  isEmpty: boolean;
  /** Absent for a reviewer, who has no records of their own. */
  onTeamChange?: (includesTeam: boolean) => void;
}

function fitExtent(extent: Bounds, size: Size): MapCamera {
  const { center, metersPerPoint } = fitRegion(toRegion(extent), size);
  return {
    center,
    metersPerPoint: Math.max(metersPerPoint / UNCOVERED_FRACTION, STREET_METERS_PER_POINT),
  };
}

export function AssessmentMap({
  actions,
  scope,
  extent,
  focus,
  isEmpty,
  onTeamChange,
}: AssessmentMapProps): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { role } = useSession().user;
  const { fix, isApproximate, requestFix } = useOwnPosition();
  const [listedRecords, setListedRecords] = useState<MapRecord[] | null>(null);
  const start = isEmpty ? fix : focus;
  const controller = useMapController(
    size =>
      start ? { center: start, metersPerPoint: STREET_METERS_PER_POINT } : fitExtent(extent, size),
    isEmpty && !fix,
  );
  const { projection, setCamera } = controller;
  const viewport = projection && {
    bounds: getVisibleBounds(projection),
    metersPerPoint: projection.metersPerPoint,
  };
  const {
    data: clusters = [],
    isError,
    refetch,
  } = useListMapClustersQuery(viewport && isFocused ? { scope, viewport } : skipToken);
  const addresses = useMapAddresses({
    actions,
    viewport: isFocused ? viewport : null,
    clusters,
    ownPosition: fix,
  });

  function openRecord({ id }: MapRecord): void {
    setListedRecords(null);
    navigation.navigate(role === 'reviewer' ? 'ReviewDetail' : 'AssessmentDetail', {
      assessmentId: id,
    });
  }

  function handleClusterPress({ lat, lng, records }: MapCluster): void {
    const center = { lat, lng };
    const isInseparable = records.every(
      record => getDistanceM(record, center) <= INSEPARABLE_DISTANCE_M,
    );
    if (records.length === 1) openRecord(records[0]!);
    else if (records.length > 1 && isInseparable) setListedRecords(records);
    else if (projection) setCamera(zoomCamera({ ...projection, center }, CLUSTER_ZOOM_STEP));
  }

  async function showOwnPosition(): Promise<void> {
    const center = await requestFix();
    if (center) setCamera({ center, metersPerPoint: STREET_METERS_PER_POINT });
  }

  const markers = clusters.map(cluster =>
    createClusterMarker(cluster, () => handleClusterPress(cluster)),
  );
  if (fix) {
    markers.unshift({
      key: 'own-position',
      position: fix,
      content: <OwnPositionDot />,
      anchor: 'center',
      accessibilityLabel: 'Your position',
    });
  }

  return (
    <MapCanvas
      controller={controller}
      markers={[...addresses.markers, ...markers]}
      isInteractive
      onPress={() => addresses.selectAddress(null)}
      onAddressPress={addresses.selectAddress}
      controls={
        <>
          <IconButton
            icon="locate"
            label="Show my position"
            variant="outlined"
            onPress={() => void showOwnPosition()}
          />
          <IconButton
            icon="scan"
            label="Show all assessments"
            variant="outlined"
            onPress={() => projection && setCamera(fitExtent(extent, projection))}
          />
        </>
      }
      style={styles.map}
    >
      <Column gap="sm" style={styles.panel}>
        {isError && (
          <Notice
            tone="error"
            message="The assessments could not be loaded."
            action={{ label: 'Retry', onPress: refetch }}
          />
        )}
        {isEmpty && !isApproximate && addresses.markers.length === 0 && (
          <Notice
            icon="location-outline"
            message="No assessments on the map yet. Each appears here once it has a position."
          />
        )}
        {isApproximate && <PreciseLocationButton />}
        <UndoBar actions={actions} />
        {addresses.card ?? (
          <Toolbar>
            <Card style={styles.legend}>
              {onTeamChange && (
                <>
                  <SwitchRow
                    label="Show the team’s assessments"
                    value={scope.includesTeam}
                    onChange={onTeamChange}
                  />
                  <Divider />
                </>
              )}
              <MapLegend />
            </Card>
          </Toolbar>
        )}
      </Column>
      {listedRecords && (
        <ClusterSheet
          records={listedRecords}
          onSelect={openRecord}
          onClose={() => setListedRecords(null)}
        />
      )}
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  panel: { alignSelf: 'center', width: '100%', maxWidth: SIZES.maxDialogWidth },
  legend: { flex: 1, gap: 0, paddingVertical: 0 },
});
