import { getLicenseRenewalNotice } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useSession } from '../../session/SessionContext';

export function LicenseNotice(): ReactNode {
  const notice = getLicenseRenewalNotice(useSession().organization, Date.now());
  return notice && <Notice tone="warning">{notice}</Notice>;
}
