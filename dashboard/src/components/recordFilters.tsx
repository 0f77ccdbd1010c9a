import {
  DESIGNATION_LABELS,
  DESIGNATIONS,
  listFilterDesignations,
  listFilterLabels,
  type AssessmentFilters,
} from '@aftermark/domain';
import { Combobox, Input, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiQuery } from '../api/useApiQuery';
import { useMunicipalityNames } from '../hooks/useMunicipalityNames';
import { useIncident } from '../incident/IncidentContext';
import { FilterSelect } from './FilterSelect';
import classes from './FilterSelect.module.css';

/** 50 is the federal threshold of substantial damage; some communities set a lower one. */
const MIN_DAMAGE_PERCENTS = [10, 25, 30, 40, 50, 75];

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

export function MultipleDesignationFilter({
  filters,
  onChange,
}: FilterProps<'designation' | 'designations'>): ReactNode {
  const isActive = Boolean(filters.designation ?? filters.designations);
  const selectedNames = isActive ? listFilterDesignations(filters) : [];
  const summary =
    selectedNames.map(name => DESIGNATION_LABELS[name]).join(', ') || 'Any designation';
  return (
    <Menu position="bottom-start" returnFocus>
      <Menu.Target>
        <Input
          component="button"
          type="button"
          pointer
          aria-label={`Designation: ${summary}`}
          data-active={isActive || undefined}
          classNames={{ input: classes.input }}
          rightSection={<Combobox.Chevron size="md" />}
          rightSectionPointerEvents="none"
        >
          {summary}
        </Input>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.CheckboxGroup
          value={selectedNames}
          onChange={names =>
            onChange({ designation: undefined, designations: names.join() || undefined })
          }
        >
          {DESIGNATIONS.map(name => (
            <Menu.CheckboxItem key={name} value={name}>
              {DESIGNATION_LABELS[name]}
            </Menu.CheckboxItem>
          ))}
        </Menu.CheckboxGroup>
      </Menu.Dropdown>
    </Menu>
  );
}

export function DamagePercentFilter({
  filters: { minDamagePercent },
  onChange,
}: FilterProps<'minDamagePercent'>): ReactNode {
  const percents = MIN_DAMAGE_PERCENTS.concat(minDamagePercent ?? []);
  return (
    <FilterSelect
      label="Damage percent"
      anyLabel="Any damage percent"
      labelsByValue={Object.fromEntries(percents.map(percent => [percent, `${percent}% or more`]))}
      value={minDamagePercent?.toString()}
      onChange={percent => onChange({ minDamagePercent: percent ? Number(percent) : undefined })}
    />
  );
}

export function useAreaNames(): Record<string, string> {
  const { data } = useApiQuery('listAreas', { params: { id: useIncident().id } });
  return Object.fromEntries(data?.areas.map(area => [area.id, area.name]) ?? []);
}

/** Hidden in an incident without areas. */
export function AreaFilter({ filters, onChange }: FilterProps<'areaId'>): ReactNode {
  const areaNames = useAreaNames();
  if (Object.keys(areaNames).length === 0) return null;
  return (
    <FilterSelect
      label="Area"
      anyLabel="All areas"
      labelsByValue={areaNames}
      value={filters.areaId}
      onChange={areaId => onChange({ areaId })}
    />
  );
}

/** Returns a function that names each filter except `counted`. */
export function useFilterLabels(): (filters: AssessmentFilters) => string[] {
  const municipalityNames = useMunicipalityNames();
  const areaNames = useAreaNames();
  return filters =>
    listFilterLabels(filters, {
      municipality: municipalityNames[filters.municipalityId ?? ''],
      area: areaNames[filters.areaId ?? ''],
    });
}
