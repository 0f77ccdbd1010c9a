import { formatInteger } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { OrganizationCard } from '../../components/license/OrganizationCard';
import { Card, LinkCard, ListRow, PageTitle, ScreenSection } from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../store/hooks';
import { useListIncidentsQuery, useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { TabScreenProps } from '../../types/navigation';
import { AdminScreenFrame } from './AdminScreenFrame';

export function AdminScreen({ navigation }: TabScreenProps<'Admin'>): ReactNode {
  const { organization } = useSession();
  const { serverUrl } = useRuntime().config;
  const activeCount = useListMunicipalitiesQuery().data?.filter(({ active }) => active).length;
  const openCount = useListIncidentsQuery().data?.filter(({ open }) => open).length;
  return (
    <AdminScreenFrame>
      <PageTitle overline={organization.jurisdictionName} title="Administration" />
      <OrganizationCard />
      <ScreenSection title="Manage">
        <LinkCard
          onPress={() => navigation.navigate('Municipalities')}
          icon="business"
          title="Municipalities"
          description={
            activeCount ? `${formatInteger(activeCount)} active` : 'Add the towns that you assess'
          }
        />
        <LinkCard
          onPress={() => navigation.navigate('Incidents')}
          icon="thunderstorm"
          title="Incidents"
          description={
            openCount ? `${formatInteger(openCount)} open` : 'Open one to start assessing'
          }
        />
        <LinkCard
          onPress={() => navigation.navigate('Areas')}
          icon="flag"
          title="Areas"
          description="Who covers which streets"
        />
        <LinkCard
          onPress={() => navigation.navigate('Users')}
          icon="people"
          title="Users"
          description="Invitations, roles and unsent work"
        />
      </ScreenSection>
      <ScreenSection title="On a computer">
        <Card>
          <ListRow
            icon="desktop-outline"
            tone="neutral"
            title="Dashboard"
            description={`Totals, reports and the address import are at ${serverUrl}/dashboard/`}
          />
        </Card>
      </ScreenSection>
    </AdminScreenFrame>
  );
}
