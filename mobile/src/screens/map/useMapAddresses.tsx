import { getDistanceM, isStreetLevel, type Position } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { Button, Card, Column, IconButton, ListRow, Toolbar } from '../../components/ui';
import type { MapMarker } from '../../services/TileMapView';
import {
  useListBuildingAddressesQuery,
  useListMapBuildingsQuery,
} from '../../store/streetEndpoints';
import type { MapCluster, MapViewport } from '../../types/map';
import type { BuildingPoint, StreetAddress } from '../../types/streets';
import { AddressCard } from '../streets/AddressCard';
import { describeUnitProgress } from '../streets/addressText';
import type { AddressActions } from '../streets/useAddressActions';
import { createBuildingMarker } from './createBuildingMarker';

interface MapAddressOptions {
  actions: AddressActions;
  /** `null` while the map is not shown. */
  viewport: MapViewport | null;
  clusters: MapCluster[];
  ownPosition: Position | null;
}

interface MapAddresses {
  /** The status of each house, at street level. */
  markers: MapMarker[];
  /** Of the selected address. */
  card: ReactNode;
  selectAddress(address: BuildingPoint | null): void;
}

function BuildingCard(props: {
  incidentId: string;
  addresses: StreetAddress[];
  trailing: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const { point, streetId } = props.addresses[0]!;
  const params = {
    incidentId: props.incidentId,
    streetId,
    isAreaOnly: false,
    position: { lat: point.lat, lng: point.lng },
  };
  return (
    <Card role="group" aria-label={point.street}>
      <ListRow
        title={point.street}
        description={describeUnitProgress(props.addresses)}
        trailing={props.trailing}
      />
      <Button label="Open its street" onPress={() => navigation.navigate('Street', params)} />
    </Card>
  );
}

export function useMapAddresses({
  actions,
  viewport,
  clusters,
  ownPosition,
}: MapAddressOptions): MapAddresses {
  const [selected, selectAddress] = useState<BuildingPoint | null>(null);
  const bounds = viewport && isStreetLevel(viewport.metersPerPoint) ? viewport.bounds : null;
  const { incidentId } = actions;
  const { data: marks = [] } = useListMapBuildingsQuery(
    bounds ? { incidentId, bounds } : skipToken,
  );
  const { currentData: addresses = [] } = useListBuildingAddressesQuery(
    selected ? { incidentId, address: selected } : skipToken,
  );

  const pinnedIds = new Set(clusters.flatMap(({ records }) => records.map(({ id }) => id)));
  const markers = (bounds ? marks : [])
    .filter(mark => mark.state !== 'damaged' || !pinnedIds.has(mark.recordId!))
    .map(mark => {
      const isSelected = addresses.some(
        ({ point }) => point.addressPointId === mark.addressPointId,
      );
      return createBuildingMarker(mark, isSelected, () => selectAddress(mark));
    });

  const [address] = addresses;
  const closeButton = (
    <IconButton icon="close" label="Close" color="mutedText" onPress={() => selectAddress(null)} />
  );
  const card = address && (
    <Toolbar>
      <Column isFlexible>
        {addresses.length > 1 ? (
          <BuildingCard incidentId={incidentId} addresses={addresses} trailing={closeButton} />
        ) : (
          <AddressCard
            address={address}
            actions={actions}
            distanceM={ownPosition && getDistanceM(ownPosition, address.point)}
            trailing={closeButton}
          />
        )}
      </Column>
    </Toolbar>
  );
  return { markers, card, selectAddress };
}
