import { getLicenseRenewalNotice } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useNowMs } from '../../hooks/useNowMs';
import { useSession } from '../../store/hooks';
import { Card, Notice } from '../ui';
import { LicenseNotice } from './LicenseNotice';
import { LicenseRow } from './LicenseRow';

/** The user's organization and its license, followed by any notice about that license. */
export function OrganizationCard(): ReactNode {
  const { organization } = useSession();
  const renewalNotice = getLicenseRenewalNotice(organization, useNowMs());
  return (
    <>
      <Card>
        <LicenseRow organization={organization} />
      </Card>
      {renewalNotice !== null && (
        <Notice tone="warning" title="Renew soon" message={renewalNotice} />
      )}
      <LicenseNotice />
    </>
  );
}
