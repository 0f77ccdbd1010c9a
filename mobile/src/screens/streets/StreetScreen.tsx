import {
  formatInteger,
  joinDetails,
  toggleItem,
  type Incident,
  type Option,
  type StreetSide,
} from '@aftermark/domain';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PreciseLocationButton } from '../../components/PreciseLocation';
import { QueryFallback } from '../../components/QueryFallback';
import {
  AppBar,
  Button,
  Chip,
  ChipRow,
  Column,
  Divider,
  EmptyState,
  IconButton,
  Screen,
  Toolbar,
} from '../../components/ui';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useIncident } from '../../hooks/useReferenceData';
import { useIsLargeText } from '../../hooks/useTextScale';
import { useGetStreetQuery } from '../../store/streetEndpoints';
import { SPACING } from '../../theme';
import type { RootScreenProps, RootStackParamList } from '../../types/navigation';
import type { Street, StreetAddress } from '../../types/streets';
import { AddressSheets } from './sheets/AddressSheets';
import { StreetFooter } from './StreetFooter';
import { StreetRowItem } from './StreetRowItem';
import {
  filterBuildings,
  findNearestBuilding,
  groupBuildings,
  listStreetRows,
  type StreetFilter,
} from './streetRows';
import { useAddressActions } from './useAddressActions';

type AddressListProps = RootStackParamList['Street'] & { incident: Incident; street: Street };

const SIDE_OPTIONS: Option<StreetSide | null>[] = [
  { value: null, label: 'Both sides' },
  { value: 'even', label: 'Even' },
  { value: 'odd', label: 'Odd' },
];
const INITIAL_FILTER: StreetFilter = { side: null, isUnvisitedOnly: false, isDescending: false };
const ROWS_ABOVE_NEAREST = 3;

function FilterChips({
  filter,
  onChange,
}: {
  filter: StreetFilter;
  onChange: (filter: StreetFilter) => void;
}): ReactNode {
  return (
    <>
      <Toolbar style={styles.toolbar}>
        <Column isFlexible>
          <ChipRow label="Addresses to list">
            {SIDE_OPTIONS.map(({ value: side, label }) => (
              <Chip
                key={label}
                role="radio"
                label={label}
                isSelected={side === filter.side}
                onPress={() => onChange({ ...filter, side })}
              />
            ))}
            <Chip
              role="checkbox"
              label="Not visited"
              isSelected={filter.isUnvisitedOnly}
              onPress={() => onChange({ ...filter, isUnvisitedOnly: !filter.isUnvisitedOnly })}
            />
          </ChipRow>
        </Column>
      </Toolbar>
      <Divider />
    </>
  );
}

function AddressList({ incident, street, ...params }: AddressListProps): ReactNode {
  const actions = useAddressActions(incident);
  const { reliableFix, isApproximate } = useOwnPosition();
  const [isAreaOnly, setIsAreaOnly] = useState(params.isAreaOnly);
  const [filter, setFilter] = useState(INITIAL_FILTER);
  const [expandedIds, setExpandedIds] = useState<string[]>([]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const addresses = useMemo(() => {
    const areaAddresses = street.addresses.filter(address => address.isInOwnArea);
    return isAreaOnly && areaAddresses.length > 0 ? areaAddresses : street.addresses;
  }, [street, isAreaOnly]);
  const allBuildings = useMemo(() => groupBuildings(addresses), [addresses]);
  const buildings = useMemo(() => filterBuildings(allBuildings, filter), [allBuildings, filter]);
  const rows = useMemo(
    () => listStreetRows(buildings, expandedIds, filter),
    [buildings, expandedIds, filter],
  );
  const nearest = findNearestBuilding(buildings, reliableFix);
  const initialId = (nearest ?? findNearestBuilding(buildings, params.position))?.id;
  const leadingRowCount = useIsLargeText() ? 0 : ROWS_ABOVE_NEAREST;
  const initialIndex = rows.findIndex(row => row.building.id === initialId) - leadingRowCount;
  const outsideCount = street.addresses.length - addresses.length;
  const unvisitedCount = addresses.filter(({ status }) => status === 'unvisited').length;
  const progress = `${formatInteger(unvisitedCount)} of ${formatInteger(addresses.length)} left`;

  function selectAddresses(targets: StreetAddress[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { point } of targets) nextIds[isSelected ? 'add' : 'delete'](point.addressPointId);
    setSelectedIds(nextIds);
  }

  const headerButtons = (
    <>
      <IconButton
        icon="swap-vertical"
        label={filter.isDescending ? 'Lowest number first' : 'Highest number first'}
        onPress={() => setFilter({ ...filter, isDescending: !filter.isDescending })}
      />
      {actions.canCapture && (
        <Button
          label={selectedIds ? 'Cancel' : 'Select'}
          variant="text"
          isCompact
          onPress={() => setSelectedIds(selectedIds ? null : new Set())}
          style={styles.selectButton}
        />
      )}
    </>
  );

  return (
    <Screen
      layout="list"
      header={
        <AppBar
          title={street.name}
          subtitle={joinDetails([street.townName, progress])}
          trailing={headerButtons}
        />
      }
      footer={
        <StreetFooter
          actions={actions}
          addresses={buildings.flatMap(building => building.addresses)}
          scopeText={`${filter.side ? `the ${filter.side} side of ` : ''}${street.name}${outsideCount > 0 ? ' in your area' : ''}`}
          selection={
            selectedIds && addresses.filter(({ point }) => selectedIds.has(point.addressPointId))
          }
          onSelectionDone={() => setSelectedIds(null)}
        />
      }
    >
      <FilterChips filter={filter} onChange={setFilter} />
      {isApproximate && (
        <Column style={styles.toolbar}>
          <PreciseLocationButton />
        </Column>
      )}
      <FlashList
        // Another side or direction starts at the nearest address again.
        key={JSON.stringify(filter)}
        tabIndex={0}
        initialScrollIndex={initialIndex >= leadingRowCount ? initialIndex : undefined}
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({ item: row }) => (
          <StreetRowItem
            row={row}
            actions={actions}
            distanceM={
              row.kind !== 'unit' && row.building.id === nearest?.id ? nearest.distanceM : null
            }
            isExpanded={expandedIds.includes(row.building.id)}
            selectedIds={selectedIds}
            onToggleExpansion={() => setExpandedIds(ids => toggleItem(ids, row.building.id))}
            onSelect={selectAddresses}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="checkmark-done"
            tone={filter.isUnvisitedOnly ? 'success' : 'neutral'}
            title={filter.isUnvisitedOnly ? 'Nothing is left here' : 'No addresses on this side'}
            action={{ label: 'Show all', onPress: () => setFilter(INITIAL_FILTER) }}
          />
        }
        ListFooterComponent={
          outsideCount > 0 ? (
            <Button
              label={`Show ${formatInteger(outsideCount)} more outside your area`}
              variant="text"
              onPress={() => setIsAreaOnly(false)}
            />
          ) : null
        }
      />
      <AddressSheets actions={actions} />
    </Screen>
  );
}

export function StreetScreen({ route: { params } }: RootScreenProps<'Street'>): ReactNode {
  const { incidentId, streetId } = params;
  const incident = useIncident(incidentId);
  const query = useGetStreetQuery({ incidentId, streetId });
  if (incident && query.data && !query.isError)
    return <AddressList {...params} incident={incident} street={query.data} />;
  return (
    <Screen header={<AppBar title="Street" />}>
      <QueryFallback query={query}>
        <EmptyState
          icon="walk-outline"
          tone="neutral"
          title="This street is no longer listed"
          message="The county’s address list has changed. Go back and choose a street."
        />
      </QueryFallback>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  selectButton: { paddingHorizontal: SPACING.xs },
});
