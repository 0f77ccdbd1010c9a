import {
  FOLLOW_UP_STATUS_FILTERS,
  FOLLOW_UP_STATUS_LABELS,
  formatInteger,
  type FollowUpEntryPage,
  type FollowUpQuery,
  type FollowUpStatusFilter,
} from '@aftermark/domain';
import { Button, Checkbox, Group } from '@mantine/core';
import type { ReactNode } from 'react';

export const STATUS_FILTER_LABELS: Record<FollowUpStatusFilter, string> = {
  unresolved: 'Not resolved',
  ...FOLLOW_UP_STATUS_LABELS,
  all: 'Any status',
};

interface FollowUpFiltersProps {
  filters: FollowUpQuery;
  countByStatus: FollowUpEntryPage['countByStatus'] | undefined;
  onChange: (changes: Partial<FollowUpQuery>) => void;
}

export function FollowUpFilters({
  filters,
  countByStatus,
  onChange,
}: FollowUpFiltersProps): ReactNode {
  return (
    <Group justify="space-between" gap="sm">
      <Group role="group" aria-label="Status" gap="xs">
        {FOLLOW_UP_STATUS_FILTERS.map(status => (
          <Button
            key={status}
            radius="xl"
            px="md"
            variant={status === filters.status ? 'filled' : 'default'}
            aria-pressed={status === filters.status}
            onClick={() => onChange({ status })}
          >
            {STATUS_FILTER_LABELS[status]} {countByStatus && formatInteger(countByStatus[status])}
          </Button>
        ))}
      </Group>
      <Checkbox
        size="md"
        label="Urgent only"
        checked={filters.urgent === true}
        onChange={event => onChange({ urgent: event.currentTarget.checked || undefined })}
      />
    </Group>
  );
}
