import { formatInteger, type Incident } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { ActiveIncidentGate } from '../../components/incidents/ActiveIncidentGate';
import { QueryFallback } from '../../components/QueryFallback';
import { EmptyState, PageTitle, Screen } from '../../components/ui';
import { useManualSync } from '../../hooks/useManualSync';
import { useGetAddressAvailabilityQuery } from '../../store/addressEndpoints';
import { useSession } from '../../store/hooks';
import type { AddressAvailability } from '../../types/addresses';
import { StreetLists } from './StreetLists';

function NoAddressesState({ state, downloadedCount, totalCount }: AddressAvailability): ReactNode {
  const isAdmin = useSession().user.role === 'admin';
  const { isSyncing, startSync } = useManualSync();
  const action = { label: 'Sync now', isLoading: isSyncing, onPress: startSync };
  if (state === 'none') {
    return (
      <EmptyState
        icon="walk-outline"
        title="No county address list"
        message={`${isAdmin ? 'Import' : 'Ask your administrator to import'} the county’s 911 address points on the dashboard’s Setup page. Until then, start each assessment on Home.`}
        action={action}
      />
    );
  }
  const progress = `${formatInteger(downloadedCount)} of ${formatInteger(totalCount)} are on this phone. `;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title="Waiting for the county’s addresses"
      message={`${state === 'downloading' ? progress : ''}They download once, with a connection. After that, Streets works without a signal.`}
      action={action}
    />
  );
}

function IncidentStreets({ incident }: { incident: Incident }): ReactNode {
  const query = useGetAddressAvailabilityQuery();
  // Part of a list would show streets with houses missing, and call them done.
  if (query.data?.state === 'ready') return <StreetLists incident={incident} />;
  return (
    <Screen>
      <PageTitle overline={incident.name} title="Streets" />
      <QueryFallback query={query}>
        {query.data && <NoAddressesState {...query.data} />}
      </QueryFallback>
    </Screen>
  );
}

export function StreetsScreen(): ReactNode {
  return (
    <ActiveIncidentGate title="Streets">
      {incident => <IncidentStreets incident={incident} />}
    </ActiveIncidentGate>
  );
}
