import { describeLicense } from '@aftermark/domain';
import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoShieldCheckmark } from 'react-icons/io5';
import { z } from 'zod';
import { PageTabs } from '../../components/PageTabs';
import { Panel } from '../../components/Panel';
import { useUrlState } from '../../hooks/useUrlState';
import { useSession } from '../../session/SessionContext';
import { Page } from '../../shell/Page';
import { getCssColor } from '../../theme/mantineTheme';
import { AddressImportPanel } from './addresses/AddressImportPanel';
import { BaseMapPanel } from './baseMap/BaseMapPanel';
import { IncidentsPanel } from './incidents/IncidentsPanel';
import { LicenseNotice } from './LicenseNotice';
import { MunicipalitiesPanel } from './municipalities/MunicipalitiesPanel';
import { SetupChecklist } from './SetupChecklist';

const TAB_LABELS = {
  incidents: 'Incidents',
  municipalities: 'Municipalities',
  addresses: 'Addresses',
  'base-map': 'Base map',
  license: 'License',
};
const TAB_PANELS = {
  incidents: IncidentsPanel,
  municipalities: MunicipalitiesPanel,
  addresses: AddressImportPanel,
  'base-map': BaseMapPanel,
  license: LicensePanel,
};

const urlStateSchema = z.object({
  tab: z
    .enum(['incidents', 'municipalities', 'addresses', 'base-map', 'license'])
    .default('incidents'),
});

export function SetupPage(): ReactNode {
  const [{ tab }, updateUrlState] = useUrlState(urlStateSchema);
  const TabPanel = TAB_PANELS[tab];
  return (
    <Page title="Setup">
      <LicenseNotice />
      <SetupChecklist />
      <PageTabs
        labelsByValue={TAB_LABELS}
        value={tab}
        onChange={nextTab => updateUrlState({ tab: nextTab })}
      >
        <TabPanel />
      </PageTabs>
    </Page>
  );
}

function LicensePanel(): ReactNode {
  const { organization } = useSession();
  return (
    <Panel title="License">
      <Group gap="sm" wrap="nowrap">
        <IoShieldCheckmark size={36} color={getCssColor('success')} />
        <div>
          <Text fw={600}>{organization.name}</Text>
          <Text c="dimmed">{describeLicense(organization, Date.now())}</Text>
        </div>
      </Group>
      <Text c="dimmed" mt="md" maw="42rem">
        Whoever runs your Aftermark server renews the license. If it expires, this dashboard closes
        and phones can’t start new assessments. Nothing is deleted, and unsent work uploads after
        the renewal.
      </Text>
    </Panel>
  );
}
