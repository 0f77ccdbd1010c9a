import { formatInteger, type Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { AssessmentSearchBar, SearchButton } from '../../components/assessments';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { PreciseLocationNotice } from '../../components/PreciseLocation';
import { QueryFallback } from '../../components/QueryFallback';
import {
  CardList,
  Chip,
  ChipRow,
  Disclosure,
  EmptyState,
  PageTitle,
  Screen,
} from '../../components/ui';
import { usePullToSync } from '../../hooks/useManualSync';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useIsVeryShortScreen } from '../../hooks/useTextScale';
import { useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import {
  useListAreaStreetsQuery,
  useListNearbyStreetsQuery,
  useListRequestedAddressesQuery,
  useSearchStreetsQuery,
} from '../../store/streetEndpoints';
import type { RequestedAddress, StreetProgress } from '../../types/streets';
import { AddressCard } from './AddressCard';
import { AreaCard, StreetCard } from './ProgressCards';
import { AddressSheets } from './sheets/AddressSheets';
import { UndoBar } from './UndoBar';
import { useAddressActions } from './useAddressActions';

type ListName = 'area' | 'nearby' | 'requests' | 'search';

const EMPTY_STATES: Record<ListName, ComponentProps<typeof EmptyState>> = {
  area: {
    icon: 'flag-outline',
    title: 'No area is assigned to you',
    message: 'Your administrator assigns areas. You can work on any street under Near me.',
  },
  nearby: {
    icon: 'navigate-outline',
    title: 'No listed street within 3 miles',
    message: 'Search for a street by its name.',
  },
  requests: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nobody is waiting for a visit',
    message: 'An address appears here when a resident calls, or a reviewer asks for another look.',
  },
  search: {
    icon: 'search-outline',
    tone: 'neutral',
    title: 'No street matches',
    message: 'Try the first letters of its name.',
  },
};

export function StreetLists({ incident }: { incident: Incident }): ReactNode {
  const navigation = useNavigation();
  const refreshProps = usePullToSync();
  const isVeryShortScreen = useIsVeryShortScreen();
  const actions = useAddressActions(incident);
  const { fix, isApproximate, requestFix } = useOwnPosition();
  const { data: municipalities } = useListMunicipalitiesQuery();
  const [chosenList, setChosenList] = useState<ListName>();
  const [search, setSearch] = useState<string>();

  const position = fix && { lat: fix.lat, lng: fix.lng };
  const scope = { incidentId: incident.id, position };
  const areaQuery = useListAreaStreetsQuery(scope);
  const requestsQuery = useListRequestedAddressesQuery(scope);
  const defaultList = areaQuery.data?.streets.length === 0 ? 'nearby' : 'area';
  const listName = search?.trim() ? 'search' : (chosenList ?? defaultList);
  const nearbyQuery = useListNearbyStreetsQuery(
    listName === 'nearby' && position ? { ...scope, position } : skipToken,
  );
  const searchQuery = useSearchStreetsQuery(search ? { ...scope, text: search } : skipToken);
  const { query, streets = [] } = {
    area: { query: areaQuery, streets: areaQuery.data?.streets },
    nearby: { query: nearbyQuery, streets: nearbyQuery.data },
    search: { query: searchQuery, streets: searchQuery.data },
    requests: { query: requestsQuery, streets: [] },
  }[listName];
  const items = listName === 'requests' ? requestsQuery.data?.addresses : streets;
  const nearestDistanceM = Math.min(...streets.map(street => street.distanceM ?? Infinity));
  const showsTown = listName === 'search' || new Set(streets.map(item => item.townName)).size > 1;
  const requestCount = requestsQuery.data?.totalCount;
  const labelsByList = {
    area: 'My area',
    nearby: 'Near me',
    requests: requestCount ? `Needs a visit (${formatInteger(requestCount)})` : 'Needs a visit',
  };

  function renderItem({ item }: { item: StreetProgress | RequestedAddress }): ReactElement {
    if ('point' in item) {
      const town = municipalities?.find(({ id }) => id === item.point.municipalityId);
      const { distanceM } = item;
      return <AddressCard address={item} {...{ actions, distanceM }} townName={town?.name} />;
    }
    const params = { ...scope, streetId: item.streetId, isAreaOnly: listName === 'area' };
    return (
      <StreetCard
        street={item}
        viewer={actions.viewer}
        isNearest={item.distanceM === nearestDistanceM}
        showsTown={showsTown}
        onPress={() => navigation.navigate('Street', params)}
      />
    );
  }

  function renderEmptyState(): ReactNode {
    if (listName !== 'nearby' || position) return <EmptyState {...EMPTY_STATES[listName]} />;
    const alternative = 'You can also search for a street.';
    if (isApproximate) return <PreciseLocationNotice alternative={alternative} />;
    return (
      <EmptyState
        icon="navigate-outline"
        title="Where are you?"
        message={`With your location, the nearest streets are listed here. ${alternative}`}
        action={{ label: 'Use my location', icon: 'locate', onPress: requestFix }}
      />
    );
  }

  const overview = (
    <>
      <PageTitle
        overline={incident.name}
        title="Streets"
        trailing={<SearchButton onPress={() => setSearch('')} />}
      />
      <LicenseNotice />
      {defaultList === 'area' && areaQuery.data && (
        <Disclosure
          expandLabel="Show progress"
          collapseLabel="Hide progress"
          isCollapsible={isVeryShortScreen}
        >
          <AreaCard {...areaQuery.data} userId={actions.viewer.userId} />
        </Disclosure>
      )}
      <ChipRow role="radiogroup" label="Streets to list">
        {(['area', 'nearby', 'requests'] as const).map(name => (
          <Chip
            key={name}
            role="radio"
            label={labelsByList[name]}
            isSelected={name === listName}
            onPress={() => setChosenList(name)}
          />
        ))}
      </ChipRow>
    </>
  );

  return (
    <Screen layout="list" footer={actions.lastMarking && <UndoBar actions={actions} />}>
      <CardList<StreetProgress | RequestedAddress>
        {...refreshProps}
        header={
          search === undefined ? (
            overview
          ) : (
            <AssessmentSearchBar label="Street name" value={search} onChange={setSearch} />
          )
        }
        data={query.isError ? [] : items}
        keyExtractor={item => ('point' in item ? item.point.addressPointId : item.streetId)}
        getItemType={item => ('point' in item ? 'address' : 'street')}
        renderItem={renderItem}
        ListEmptyComponent={<QueryFallback query={query}>{renderEmptyState()}</QueryFallback>}
      />
      <AddressSheets actions={actions} />
    </Screen>
  );
}
