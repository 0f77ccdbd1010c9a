import type { Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { Fragment, type ReactNode } from 'react';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useSession } from '../../store/hooks';
import { LicenseNotice } from '../license/LicenseNotice';
import { QueryFallback } from '../QueryFallback';
import { LostReferenceNotice } from '../sync/LostReferenceNotice';
import { Button, EmptyState, PageTitle, Screen } from '../ui';
import { ClosedIncidentCard } from './ClosedIncidentCard';
import { NoIncidentState } from './NoIncidentState';

interface ActiveIncidentGateProps {
  /** The title of the screen while there is no active incident. */
  title: string;
  /** Renders the whole screen. Its state is reset when the incident changes. */
  children: (incident: Incident) => ReactNode;
}

export function ActiveIncidentGate({ title, children }: ActiveIncidentGateProps): ReactNode {
  const navigation = useNavigation();
  const { organization } = useSession();
  const { incident, openIncidents, closedIncidents, ...query } = useActiveIncident();
  if (incident) return <Fragment key={incident.id}>{children(incident)}</Fragment>;
  return (
    <Screen>
      <PageTitle overline={organization.jurisdictionName} title={title} />
      <LicenseNotice />
      <LostReferenceNotice />
      <ClosedIncidentCard kind="finish" />
      <ClosedIncidentCard kind="review" />
      <QueryFallback query={query}>
        {openIncidents.length === 0 ? (
          <>
            <NoIncidentState />
            {closedIncidents.length > 0 && (
              <Button
                label="Closed incidents"
                variant="text"
                onPress={() => navigation.navigate('IncidentPicker')}
              />
            )}
          </>
        ) : (
          <EmptyState
            icon="thunderstorm-outline"
            title="Which incident are you working on?"
            message={`${openIncidents.length} incidents are open. You can switch at any time.`}
            action={{
              label: 'Choose incident',
              variant: 'primary',
              isCompact: false,
              onPress: () => navigation.navigate('IncidentPicker'),
            }}
          />
        )}
      </QueryFallback>
    </Screen>
  );
}
