import { DESIGNATION_LABELS, type AssessmentFilters, type AssessmentFlag } from '@aftermark/domain';
import type { ReactNode } from 'react';
import { useMunicipalityNames } from '../hooks/useMunicipalityNames';
import { FilterSelect } from './FilterSelect';

export const FLAG_LABELS: Record<AssessmentFlag, string> = {
  likely_duplicate: 'Likely duplicate',
  excluded: 'Excluded',
  special_needs: 'Special needs',
  environmental_issue: 'Environmental issue',
  photos_outstanding: 'Photos uploading',
  address_to_verify: 'Address to verify',
  no_value: 'No value',
};

interface FilterProps<Name extends keyof AssessmentFilters> {
  filters: Pick<AssessmentFilters, Name>;
  onChange: (changes: Pick<AssessmentFilters, Name>) => void;
}

export function MunicipalityFilter({
  filters,
  onChange,
}: FilterProps<'municipalityId'>): ReactNode {
  return (
    <FilterSelect
      label="Municipality"
      anyLabel="All municipalities"
      labelsByValue={useMunicipalityNames()}
      value={filters.municipalityId}
      onChange={municipalityId => onChange({ municipalityId })}
    />
  );
}

export function DesignationFilter({ filters, onChange }: FilterProps<'designation'>): ReactNode {
  return (
    <FilterSelect
      label="Designation"
      anyLabel="Any designation"
      labelsByValue={DESIGNATION_LABELS}
      value={filters.designation}
      onChange={designation => onChange({ designation })}
    />
  );
}
