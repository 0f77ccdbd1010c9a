import {
  AUTHOR_ROLES,
  buildNameSearchText,
  filterBySearch,
  formatAddressCount,
  type AreaCoverage,
} from '@aftermark/domain';
import { MultiSelect } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { getErrorMessage } from '../../api/feedback';
import { Notice } from '../../components/Notice';
import { useMembersQuery } from '../../hooks/useMembersQuery';

interface AssigneeFieldProps {
  value: string[];
  onChange: (assigneeIds: string[]) => void;
}

export function AssigneeField({ value, onChange }: AssigneeFieldProps): ReactNode {
  const { data, error } = useMembersQuery();
  const [isOpen, setIsOpen] = useState(false);
  const members = data?.users.filter(
    ({ id, role, active }) => value.includes(id) || (active && AUTHOR_ROLES.includes(role)),
  );
  return (
    <MultiSelect
      label="Assigned to"
      placeholder={value.length === 0 ? 'Nobody yet' : undefined}
      size="md"
      searchable
      filter={({ options, search }) =>
        filterBySearch(options, search, option =>
          buildNameSearchText('label' in option ? option.label : ''),
        )
      }
      hidePickedOptions
      nothingFoundMessage="No other assessor"
      disabled={!members}
      error={!members && error && getErrorMessage(error)}
      data={members?.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      value={members ? value : []}
      // An open list would cover the form's buttons.
      dropdownOpened={isOpen}
      onDropdownOpen={() => setIsOpen(true)}
      onDropdownClose={() => setIsOpen(false)}
      onOptionSubmit={() => setIsOpen(false)}
      onChange={onChange}
    />
  );
}

interface AreaChangeNoticeProps {
  area: AreaCoverage;
  seenVersion: number;
}

export function AreaChangeNotice({ area, seenVersion }: AreaChangeNoticeProps): ReactNode {
  if (area.version === seenVersion) return null;
  return (
    <Notice tone="warning" title="This area has just changed.">
      {area.name} now has {formatAddressCount(area.addressCount)}, assigned to{' '}
      {area.assigneeNames.join(', ') || 'nobody'}.
    </Notice>
  );
}
