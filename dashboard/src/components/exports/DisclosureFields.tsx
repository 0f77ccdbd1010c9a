import type { AssessmentFlag, Disclosure } from '@aftermark/domain';
import { Checkbox, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosedOutline, IoShieldCheckmarkOutline } from 'react-icons/io5';
import { Notice } from '../Notice';

export const DEFAULT_DISCLOSURE: Disclosure = { personalData: true, specialNeeds: false };

interface DisclosureFieldsProps {
  value: Disclosure;
  /** The flag filter of the exported records. */
  flag?: AssessmentFlag;
  hasSpecialNeedsFields?: boolean;
  onChange: (disclosure: Disclosure) => void;
  /** Further checkboxes. */
  children?: ReactNode;
}

function DisclosureNotice({
  personalData,
  specialNeeds,
  flag,
}: Disclosure & Pick<DisclosureFieldsProps, 'flag'>): ReactNode {
  const listsSpecialNeeds = flag === 'special_needs';
  if (!personalData && !listsSpecialNeeds) {
    return (
      <Notice
        tone="mutedText"
        icon={IoShieldCheckmarkOutline}
        title="Personal details are left out."
      >
        So are remarks and captions. Addresses and photos remain.
      </Notice>
    );
  }
  const title = listsSpecialNeeds
    ? 'This file shows which households have special needs.'
    : `This file holds personal ${specialNeeds ? 'and health ' : ''}data.`;
  return (
    <Notice tone="warning" icon={IoLockClosedOutline} title={title}>
      {personalData && !specialNeeds && 'Remarks can mention health too. '}
      Send it only to people who need it. The download is logged.
    </Notice>
  );
}

export function DisclosureFields({
  value,
  flag,
  hasSpecialNeedsFields = true,
  onChange,
  children,
}: DisclosureFieldsProps): ReactNode {
  const { personalData } = value;
  const specialNeeds = value.specialNeeds && hasSpecialNeedsFields;
  return (
    <>
      <Stack gap="sm">
        <Checkbox
          label="Include contact and insurance details, and remarks"
          checked={personalData}
          onChange={event =>
            onChange({ personalData: event.currentTarget.checked, specialNeeds: false })
          }
        />
        <Checkbox
          label="Include special needs"
          disabled={!personalData || !hasSpecialNeedsFields}
          checked={specialNeeds}
          onChange={event => onChange({ personalData, specialNeeds: event.currentTarget.checked })}
        />
        {children}
      </Stack>
      <DisclosureNotice personalData={personalData} specialNeeds={specialNeeds} flag={flag} />
    </>
  );
}
