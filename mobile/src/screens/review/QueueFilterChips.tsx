import { createOptions, DESIGNATION_LABELS, STATUS_LABELS } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { ChipRow, SelectChip } from '../../components/ui';
import { useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { ReviewQueueFilter } from '../../types/assessments';

const DESIGNATION_OPTIONS = createOptions(DESIGNATION_LABELS);
const REVIEWED_STATUS_OPTIONS = createOptions({
  returned: STATUS_LABELS.returned,
  approved: STATUS_LABELS.approved,
});

export type QueueFilters = Omit<ReviewQueueFilter, 'incidentId'>;

interface QueueFilterChipsProps {
  filters: QueueFilters;
  onChange: (filters: QueueFilters) => void;
  /** Chips after the filters. */
  children: ReactNode;
}

export function QueueFilterChips({
  filters,
  onChange,
  children,
}: QueueFilterChipsProps): ReactNode {
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  return (
    <ChipRow label="Filters">
      <SelectChip
        label="Municipality"
        placeholder="All municipalities"
        options={municipalities.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.municipalityId ?? null}
        onChange={value => onChange({ ...filters, municipalityId: value ?? undefined })}
      />
      <SelectChip
        label="Designation"
        placeholder="Any designation"
        options={DESIGNATION_OPTIONS}
        value={filters.designation ?? null}
        onChange={value => onChange({ ...filters, designation: value ?? undefined })}
      />
      <SelectChip
        label="Status"
        placeholder={STATUS_LABELS.submitted}
        options={REVIEWED_STATUS_OPTIONS}
        value={filters.status ?? null}
        onChange={value => onChange({ ...filters, status: value ?? undefined })}
      />
      {children}
    </ChipRow>
  );
}
