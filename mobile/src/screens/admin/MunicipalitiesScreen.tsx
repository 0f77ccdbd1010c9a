import { buildNameSearchText, filterBySearch } from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Badge, ButtonRow, CardList, EmptyState, LinkCard, SearchField } from '../../components/ui';
import { usePullToSync } from '../../hooks/useManualSync';
import { useListStoredMunicipalitiesQuery } from '../../store/referenceEndpoints';
import { useAppTheme } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';

export function MunicipalitiesScreen({ navigation }: RootScreenProps<'Municipalities'>): ReactNode {
  const { colors } = useAppTheme();
  const query = useListStoredMunicipalitiesQuery();
  const refreshProps = usePullToSync();
  const [search, setSearch] = useState('');
  const hasMunicipalities = Boolean(query.data?.length);
  return (
    <AdminScreenFrame
      title="Municipalities"
      layout="list"
      footer={
        <ButtonRow
          buttons={[
            {
              label: 'Import',
              icon: 'download-outline',
              variant: 'secondary',
              onPress: () => navigation.navigate('PlaceImport'),
            },
            {
              label: 'Add',
              icon: 'add-circle',
              onPress: () => navigation.navigate('MunicipalityForm'),
            },
          ]}
        />
      }
    >
      <CardList
        {...refreshProps}
        header={
          hasMunicipalities && (
            <SearchField label="Search municipalities" value={search} onChangeText={setSearch} />
          )
        }
        data={
          query.data && filterBySearch(query.data, search, ({ name }) => buildNameSearchText(name))
        }
        keyExtractor={municipality => municipality.id}
        renderItem={({ item: { id, name, county, active } }) => (
          <LinkCard
            stripeColor={active ? colors.accent : colors.inputBorder}
            onPress={() => navigation.navigate('MunicipalityForm', { municipalityId: id })}
            title={name}
            description={county}
          >
            {!active && <Badge label="Deactivated" />}
          </LinkCard>
        )}
        ListEmptyComponent={
          <QueryFallback query={query}>
            {hasMunicipalities ? (
              <EmptyState
                icon="search-outline"
                tone="neutral"
                title="No municipality matches"
                message="Check the spelling, or add it."
              />
            ) : (
              <EmptyState
                icon="business-outline"
                title="No municipalities yet"
                message="Assessors choose one for each property. Import your whole county, or add them one by one."
              />
            )}
          </QueryFallback>
        }
      />
    </AdminScreenFrame>
  );
}
