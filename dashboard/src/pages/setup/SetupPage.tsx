import type { ReactNode } from 'react';
import { z } from 'zod';
import { PageTabs } from '../../components/PageTabs';
import { useUrlState } from '../../hooks/useUrlState';
import { Page } from '../../shell/Page';
import { AddressImportPanel } from './addresses/AddressImportPanel';
import { IncidentsPanel } from './incidents/IncidentsPanel';
import { LicenseNotice } from './LicenseNotice';
import { LicensePanel } from './LicensePanel';
import { MunicipalitiesPanel } from './municipalities/MunicipalitiesPanel';
import { SetupChecklist } from './SetupChecklist';

const TAB_LABELS = {
  incidents: 'Incidents',
  municipalities: 'Municipalities',
  addresses: 'Addresses',
  license: 'License',
};
const TAB_PANELS = {
  incidents: IncidentsPanel,
  municipalities: MunicipalitiesPanel,
  addresses: AddressImportPanel,
  license: LicensePanel,
};

const urlStateSchema = z.object({
  tab: z.enum(['incidents', 'municipalities', 'addresses', 'license']).default('incidents'),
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
