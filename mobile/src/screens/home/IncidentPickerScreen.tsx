import type { ReactNode } from 'react';
import { IncidentRow } from '../../components/incidents/IncidentRow';
import { NoIncidentState } from '../../components/incidents/NoIncidentState';
import { QueryFallback } from '../../components/QueryFallback';
import { Card, CardList, Screen, AppBar } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { usePullToSync } from '../../hooks/useManualSync';
import { useUnfinishedWork } from '../../hooks/useUnfinishedWork';
import { useSession, useUpdatePreferences } from '../../store/hooks';
import { useAppTheme } from '../../theme';
import type { RootScreenProps } from '../../types/navigation';

export function IncidentPickerScreen({ navigation }: RootScreenProps<'IncidentPicker'>): ReactNode {
  const { colors } = useAppTheme();
  const { organization } = useSession();
  const {
    incident: activeIncident,
    openIncidents,
    closedIncidents,
    ...query
  } = useActiveIncident();
  const describeOwnWork = useUnfinishedWork('finish');
  const describeReviews = useUnfinishedWork('review');
  const updatePreferences = useUpdatePreferences();
  const refreshProps = usePullToSync();

  function selectIncident(activeIncidentId: string): void {
    updatePreferences({ activeIncidentId });
    navigation.goBack();
  }

  return (
    <Screen
      layout="list"
      header={<AppBar title="Choose incident" subtitle={organization.jurisdictionName} />}
    >
      <CardList
        {...refreshProps}
        data={[...openIncidents, ...closedIncidents]}
        keyExtractor={incident => incident.id}
        renderItem={({ item: incident }) => {
          const isActive = incident.id === activeIncident?.id;
          return (
            <Card
              stripeColor={isActive ? colors.accent : colors.border}
              onPress={() => selectIncident(incident.id)}
            >
              <IncidentRow
                incident={incident}
                isActive={isActive}
                workLabels={[describeOwnWork(incident.id), describeReviews(incident.id)]}
              />
            </Card>
          );
        }}
        header={
          openIncidents.length === 0 && (
            <QueryFallback query={query}>
              <NoIncidentState />
            </QueryFallback>
          )
        }
      />
    </Screen>
  );
}
