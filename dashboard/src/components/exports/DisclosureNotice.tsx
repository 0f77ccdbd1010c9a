import type { Disclosure } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Notice } from '../Notice';

export function DisclosureNotice({ personalData, specialNeeds }: Disclosure): ReactNode {
  if (!personalData) {
    return (
      <Notice
        tone="mutedText"
        icon={IoShieldCheckmarkOutline}
        title="Personal details are left out."
      >
        Addresses and assessors’ remarks remain.
      </Notice>
    );
  }
  return (
    <Notice
      tone="warning"
      icon={IoLockClosedOutline}
      title={`This file holds personal ${specialNeeds ? 'and health ' : ''}data.`}
    >
      Send it only to people who need it. The download is logged.
    </Notice>
  );
}
