import { formatCount, toggleItem, type Place } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import {
  Badge,
  Button,
  Caption,
  CardList,
  CheckboxRow,
  Column,
  EmptyState,
  Notice,
  Row,
  SearchField,
  SectionTitle,
  useToast,
} from '../../components/ui';
import { useImportPlacesMutation, useSearchPlacesQuery } from '../../store/adminEndpoints';
import { getErrorMessage } from '../../store/appError';
import { useSession } from '../../store/hooks';
import type { RootScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';

/** The places of one county start selected; namesakes from several counties do not. */
function isSingleCounty(places: readonly Place[]): boolean {
  return new Set(places.map(({ county, state }) => `${county}, ${state}`)).size === 1;
}

export function PlaceImportScreen({ navigation }: RootScreenProps<'PlaceImport'>): ReactNode {
  const showToast = useToast();
  const { jurisdictionName } = useSession().organization;
  const [searchInput, setSearchInput] = useState(jurisdictionName);
  const [submittedSearch, setSubmittedSearch] = useState(jurisdictionName);
  const [chosenPlaces, setChosenPlaces] = useState<Place[] | null>(null);
  const query = useSearchPlacesQuery(submittedSearch);
  const [importPlaces, { isLoading, error }] = useImportPlacesMutation();

  const places = query.currentData?.places ?? [];
  const newPlaces: Place[] = places.filter(place => !place.isListed);
  const selectedPlaces = chosenPlaces ?? (isSingleCounty(places) ? newPlaces : []);
  const isAllSelected = selectedPlaces.length === newPlaces.length;
  const manualAction = {
    label: 'Add by hand',
    onPress: () => navigation.replace('MunicipalityForm'),
  };

  function submitSearch(): void {
    const search = searchInput.trim();
    if (search === '') return;
    if (search === submittedSearch) void query.refetch();
    setSubmittedSearch(search);
    setChosenPlaces(null);
  }

  async function importSelection(): Promise<void> {
    const { data: addedCount } = await importPlaces(selectedPlaces);
    if (addedCount === undefined) return;
    showToast(`${formatCount(addedCount, 'municipality was', 'municipalities were')} added.`);
    navigation.goBack();
  }

  if (query.data?.isImported === false) {
    return (
      <AdminScreenFrame title="Import municipalities">
        <EmptyState
          icon="server-outline"
          tone="neutral"
          title="The place list is not loaded"
          message="Ask your server’s operator to import the Census places. Until then, add municipalities by hand."
          action={manualAction}
        />
      </AdminScreenFrame>
    );
  }

  return (
    <AdminScreenFrame
      title="Import municipalities"
      layout="list"
      footer={
        selectedPlaces.length > 0 && (
          <>
            {error && <Notice tone="error" title="Not imported" message={getErrorMessage(error)} />}
            <Button
              label={`Import ${formatCount(selectedPlaces.length, 'municipality', 'municipalities')}`}
              isLoading={isLoading}
              onPress={importSelection}
            />
          </>
        )
      }
    >
      <CardList
        header={
          <>
            <Row>
              <Column isFlexible>
                <SearchField
                  label="County or place"
                  value={searchInput}
                  onChangeText={setSearchInput}
                  onSubmitEditing={submitSearch}
                />
              </Column>
              <Button label="Find" variant="secondary" isCompact onPress={submitSearch} />
            </Row>
            <Caption>
              A county with its state, like Washington County, VT, lists all its municipalities.
            </Caption>
            {places.length > 0 && (
              <Row isWrapping style={styles.summary}>
                <SectionTitle>{`${formatCount(places.length, 'place')} · ${newPlaces.length} new`}</SectionTitle>
                {newPlaces.length > 0 && (
                  <Button
                    label={isAllSelected ? 'Select none' : 'Select all'}
                    variant="text"
                    isCompact
                    onPress={() => setChosenPlaces(isAllSelected ? [] : newPlaces)}
                  />
                )}
              </Row>
            )}
          </>
        }
        data={places}
        keyExtractor={place => `${place.externalPlaceId} ${place.county}`}
        renderItem={({ item: place }) => {
          const isListed = !newPlaces.includes(place);
          return (
            <CheckboxRow
              label={place.name}
              description={`${place.county}, ${place.state}`}
              isChecked={isListed || selectedPlaces.includes(place)}
              isDisabled={isListed}
              trailing={isListed && <Badge label="Already listed" />}
              onPress={() => setChosenPlaces(toggleItem(selectedPlaces, place))}
            />
          );
        }}
        ListEmptyComponent={
          <QueryFallback query={{ ...query, isLoading: query.isFetching }}>
            <EmptyState
              icon="search-outline"
              tone="neutral"
              title={`Nothing found for “${submittedSearch}”`}
              message="Check the spelling, or try the county with its state."
              action={manualAction}
            />
          </QueryFallback>
        }
      />
    </AdminScreenFrame>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'space-between' } });
