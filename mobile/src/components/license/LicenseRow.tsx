import { describeLicense, isLicenseActive, type Organization } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useNowMs } from '../../hooks/useNowMs';
import { ListRow } from '../ui';

export function LicenseRow({ organization }: { organization: Organization | null }): ReactNode {
  const nowMs = useNowMs();
  if (!organization) {
    return (
      <ListRow
        icon="shield-outline"
        tone="neutral"
        title="Your organization"
        description="Its license is checked when you sign in"
      />
    );
  }
  const isActive = isLicenseActive(organization, nowMs);
  return (
    <ListRow
      icon={isActive ? 'shield-checkmark' : 'alert-circle'}
      tone={isActive ? 'success' : 'error'}
      title={organization.name}
      description={describeLicense(organization, nowMs)}
    />
  );
}
