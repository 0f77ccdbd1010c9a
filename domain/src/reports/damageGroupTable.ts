import { DESIGNATIONS, type Designation } from '../enumValues';
import {
  DAMAGE_GROUP_LABELS,
  DAMAGE_GROUPS,
  sumDesignations,
  type DamageGroupCounts,
} from '../overview/damageGroups';
import { DESIGNATION_LABELS } from '../presentation/labels';
import { createColumns, type ReportTable } from './table';

export const DESIGNATION_COLUMNS = createColumns(
  'integer',
  ...DESIGNATIONS.map(designation => DESIGNATION_LABELS[designation]),
  'Total',
);

export function getDesignationCells(counts: Record<Designation, number>): number[] {
  return [...DESIGNATIONS.map(designation => counts[designation]), sumDesignations(counts)];
}

/** Has no total row, because its rows are in different units. */
export function buildDamageGroupTable(countsByGroup: DamageGroupCounts): ReportTable {
  return {
    title: 'Homes, businesses and public sites',
    note: 'Homes are in dwelling units, so a building with eight apartments is eight homes.',
    columns: [...createColumns('text', 'Damage to'), ...DESIGNATION_COLUMNS],
    rows: DAMAGE_GROUPS.filter(group => sumDesignations(countsByGroup[group]) > 0).map(group => ({
      cells: [DAMAGE_GROUP_LABELS[group], ...getDesignationCells(countsByGroup[group])],
    })),
  };
}
