import type { Disclosure } from '@aftermark/domain';
import { Checkbox, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Notice } from '../Notice';

export const DEFAULT_DISCLOSURE: Disclosure = { personalData: true, specialNeeds: false };

interface DisclosureFieldsProps {
  value: Disclosure;
  onChange: (disclosure: Disclosure) => void;
}

function DisclosureNotice({ personalData, specialNeeds }: Disclosure): ReactNode {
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

export function DisclosureFields({ value, onChange }: DisclosureFieldsProps): ReactNode {
  return (
    <>
      <Stack gap="sm">
        <Checkbox
          label="Include contact and insurance details"
          checked={value.personalData}
          onChange={event =>
            onChange({ personalData: event.currentTarget.checked, specialNeeds: false })
          }
        />
        <Checkbox
          label="Include special needs"
          disabled={!value.personalData}
          checked={value.specialNeeds}
          onChange={event => onChange({ ...value, specialNeeds: event.currentTarget.checked })}
        />
      </Stack>
      <DisclosureNotice {...value} />
    </>
  );
}
