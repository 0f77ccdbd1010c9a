import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../components/QueryFallback';
import { Badge, CardList, EmptyState, LinkCard, SectionTitle } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { usePullToSync } from '../../hooks/useManualSync';
import { useListAreasQuery } from '../../store/streetEndpoints';
import { useAppTheme } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';

export function AreasScreen({ navigation }: RootScreenProps<'Areas'>): ReactNode {
  const { colors } = useAppTheme();
  const { incident } = useActiveIncident();
  const query = useListAreasQuery(incident?.id ?? skipToken);
  return (
    <AdminScreenFrame title="Areas" layout="list">
      <CardList
        {...usePullToSync()}
        header={incident && <SectionTitle>{incident.name}</SectionTitle>}
        data={query.data}
        keyExtractor={area => area.id}
        renderItem={({ item: area }) => (
          <LinkCard
            stripeColor={area.assigneeIds.length > 0 ? colors.accent : colors.warning}
            onPress={() =>
              navigation.navigate('AreaAssignment', {
                incidentId: area.incidentId,
                areaId: area.id,
              })
            }
            title={area.name}
            description={area.assigneeNames.join(', ')}
          >
            {area.assigneeIds.length === 0 && <Badge label="Not assigned" tone="warning" />}
          </LinkCard>
        )}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <EmptyState
              icon="flag-outline"
              title={incident ? 'No areas yet' : 'No active incident'}
              message={
                incident
                  ? 'Draw areas on the dashboard’s Coverage page. You can then hand them to other people here.'
                  : 'Areas belong to an incident. Choose one on Home.'
              }
            />
          </QueryFallback>
        }
      />
    </AdminScreenFrame>
  );
}
