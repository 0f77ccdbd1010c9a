import {
  FLAG_LABELS,
  STATUS_LABELS,
  STRUCTURE_TYPE_SHORT_LABELS,
  type AssessmentFilters,
} from '@aftermark/domain';
import { Button, SimpleGrid } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoChevronDown, IoChevronUp } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { FilterSelect } from '../../components/FilterSelect';
import {
  AreaFilter,
  DamagePercentFilter,
  MultipleDesignationFilter,
  MunicipalityFilter,
} from '../../components/recordFilters';
import { useIncident } from '../../incident/IncidentContext';

const SCOPE_LABELS = {
  counted: 'Counted properties',
  reviewable: 'Individual visits',
  uncounted: 'Repeat or excluded visits',
};
const SCOPE_FILTERS: Record<keyof typeof SCOPE_LABELS, AssessmentFilters> = {
  counted: { counted: true },
  reviewable: { reviewable: true },
  uncounted: { counted: false },
};
const { draft, ...SUBMITTED_STATUS_LABELS } = STATUS_LABELS;

interface PropertyFilterBarProps {
  filters: AssessmentFilters;
  onChange: (changes: AssessmentFilters) => void;
}

function getScope({
  counted,
  reviewable,
}: AssessmentFilters): keyof typeof SCOPE_LABELS | undefined {
  if (counted !== undefined) return counted ? 'counted' : 'uncounted';
  return reviewable ? 'reviewable' : undefined;
}

export function PropertyFilterBar({ filters, onChange }: PropertyFilterBarProps): ReactNode {
  const params = { id: useIncident().id };
  const assessors = useApiQuery('listAssessors', { params }).data?.assessors ?? [];
  const activeCount = Object.entries(filters).filter(
    ([name, value]) => name !== 'search' && value !== undefined,
  ).length;
  // In one column, the filters would push the list off the first screen.
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Button
        variant="default"
        hiddenFrom="xs"
        rightSection={isExpanded ? <IoChevronUp /> : <IoChevronDown />}
        aria-expanded={isExpanded}
        onClick={() => setIsExpanded(!isExpanded)}
      >
        Filters{activeCount > 0 && ` (${activeCount})`}
      </Button>
      <SimpleGrid
        visibleFrom={isExpanded ? undefined : 'xs'}
        minColWidth="min(100%, 11rem)"
        spacing="xs"
        role="group"
        aria-label="Filters"
      >
        <MunicipalityFilter filters={filters} onChange={onChange} />
        <AreaFilter filters={filters} onChange={onChange} />
        <MultipleDesignationFilter filters={filters} onChange={onChange} />
        <DamagePercentFilter filters={filters} onChange={onChange} />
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
          label="Assessor"
          anyLabel="Any assessor"
          labelsByValue={Object.fromEntries(assessors.map(user => [user.id, user.displayName]))}
          value={filters.assessorId}
          onChange={assessorId => onChange({ assessorId })}
        />
        <FilterSelect
          label="Flag"
          anyLabel="Any flag"
          labelsByValue={FLAG_LABELS}
          value={filters.flag}
          onChange={flag => onChange({ flag })}
        />
        <FilterSelect
          label="Show"
          anyLabel="All properties"
          labelsByValue={SCOPE_LABELS}
          value={getScope(filters)}
          onChange={scope =>
            onChange({
              counted: undefined,
              reviewable: undefined,
              ...(scope && SCOPE_FILTERS[scope]),
            })
          }
        />
      </SimpleGrid>
    </>
  );
}
