import type { ReactNode } from 'react';
import { IncidentRow } from '../../components/incidents/IncidentRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Button, Card, CardList, EmptyState } from '../../components/ui';
import { usePullToSync } from '../../hooks/useManualSync';
import { useListIncidentsQuery } from '../../store/referenceEndpoints';
import { useAppTheme } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';

export function IncidentsScreen({ navigation }: RootScreenProps<'Incidents'>): ReactNode {
  const { colors } = useAppTheme();
  const query = useListIncidentsQuery();
  const refreshProps = usePullToSync();
  return (
    <AdminScreenFrame
      title="Incidents"
      layout="list"
      footer={
        <Button
          label="New incident"
          icon="add-circle"
          onPress={() => navigation.navigate('IncidentForm')}
        />
      }
    >
      <CardList
        {...refreshProps}
        data={query.data}
        keyExtractor={incident => incident.id}
        renderItem={({ item: incident }) => (
          <Card
            stripeColor={incident.open ? colors.accent : colors.inputBorder}
            onPress={() => navigation.navigate('IncidentForm', { incidentId: incident.id })}
          >
            <IncidentRow incident={incident} />
          </Card>
        )}
        ListEmptyComponent={
          <QueryFallback query={query}>
            <EmptyState
              icon="thunderstorm-outline"
              title="No incidents yet"
              message="Every assessment belongs to an incident, such as one flood or storm. Open one to start."
            />
          </QueryFallback>
        }
      />
    </AdminScreenFrame>
  );
}
