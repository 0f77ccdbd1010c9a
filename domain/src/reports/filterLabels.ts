import {
  listFilterDesignations,
  type AssessmentFilters,
  type AssessmentFlag,
} from '../assessments/assessmentFilters';
import {
  DESIGNATION_LABELS,
  STATUS_LABELS,
  STRUCTURE_TYPE_SHORT_LABELS,
} from '../presentation/labels';

export const FLAG_LABELS: Record<AssessmentFlag, string> = {
  likely_duplicate: 'Likely duplicate',
  excluded: 'Excluded',
  special_needs: 'Special needs',
  environmental_issue: 'Environmental issue',
  photos_outstanding: 'Photos uploading',
  photo_needed: 'Major or Destroyed, no photo',
  address_to_verify: 'Address to verify',
  no_value: 'No value',
};

/** The names behind the ids of a filter, where known. */
export type FilterNames = Partial<Record<'municipality' | 'area' | 'assessor', string | null>>;

/** Names each filter except `counted`. A filter without a label does not compile. */
export function listFilterLabels(filters: AssessmentFilters, names: FilterNames = {}): string[] {
  const { designation, designations, minDamagePercent, structureType } = filters;
  const { status, flag, reviewable, search } = filters;
  const labels: Record<Exclude<keyof AssessmentFilters, 'counted'>, string | false | undefined> = {
    municipalityId: filters.municipalityId && (names.municipality ?? 'One municipality'),
    areaId: filters.areaId && (names.area ? `Area: ${names.area}` : 'One area'),
    designation: designation && DESIGNATION_LABELS[designation],
    designations:
      designations &&
      listFilterDesignations({ designations })
        .map(name => DESIGNATION_LABELS[name])
        .join(' or '),
    minDamagePercent: minDamagePercent !== undefined && `Damage of ${minDamagePercent}% or more`,
    structureType: structureType && STRUCTURE_TYPE_SHORT_LABELS[structureType],
    status: status && STATUS_LABELS[status],
    flag: flag && FLAG_LABELS[flag],
    reviewable:
      reviewable !== undefined &&
      (reviewable ? 'Neither excluded nor corrected' : 'Excluded or corrected'),
    assessorId:
      filters.assessorId && (names.assessor ? `Assessed by ${names.assessor}` : 'One assessor'),
    search: search && `“${search}”`,
  };
  return Object.values(labels).filter((label): label is string => Boolean(label));
}
