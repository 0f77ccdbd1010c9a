import {
  STATUS_LABELS,
  STRUCTURE_TYPE_SHORT_LABELS,
  type AssessmentFilters,
} from '@aftermark/domain';
import { SimpleGrid } from '@mantine/core';
import type { ReactNode } from 'react';
import { FilterSelect } from '../../components/FilterSelect';
import { DesignationFilter, FLAG_LABELS, MunicipalityFilter } from '../../components/recordFilters';

const COUNTED_LABELS = { true: 'Counted', false: 'Left out' };
const { draft, ...SUBMITTED_STATUS_LABELS } = STATUS_LABELS;

interface AssessmentFilterBarProps {
  filters: AssessmentFilters;
  onChange: (changes: AssessmentFilters) => void;
}

export function AssessmentFilterBar({ filters, onChange }: AssessmentFilterBarProps): ReactNode {
  return (
    <SimpleGrid cols={{ base: 2, xs: 3, lg: 6 }} spacing="xs" role="group" aria-label="Filters">
      <MunicipalityFilter filters={filters} onChange={onChange} />
      <DesignationFilter filters={filters} onChange={onChange} />
      <FilterSelect
        label="Structure type"
        anyLabel="Any type"
        labelsByValue={STRUCTURE_TYPE_SHORT_LABELS}
        value={filters.structureType}
        onChange={structureType => onChange({ structureType })}
      />
      <FilterSelect
        label="Status"
        anyLabel="Any status"
        labelsByValue={SUBMITTED_STATUS_LABELS}
        value={filters.status}
        onChange={status => onChange({ status })}
      />
      <FilterSelect
        label="Flag"
        anyLabel="Any flag"
        labelsByValue={FLAG_LABELS}
        value={filters.flag}
        onChange={flag => onChange({ flag })}
      />
      <FilterSelect
        label="In the totals"
        anyLabel="All records"
        labelsByValue={COUNTED_LABELS}
        value={filters.counted?.toString()}
        onChange={value => onChange({ counted: value && value === 'true' })}
      />
    </SimpleGrid>
  );
}
