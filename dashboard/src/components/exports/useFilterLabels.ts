import {
  DESIGNATION_LABELS,
  STATUS_LABELS,
  STRUCTURE_TYPE_SHORT_LABELS,
  type AssessmentFilters,
} from '@aftermark/domain';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { FLAG_LABELS } from '../recordFilters';

/** Returns a function that names each filter except `counted`. */
export function useFilterLabels(): (filters: AssessmentFilters) => string[] {
  const municipalityNames = useMunicipalityNames();
  return ({ municipalityId, designation, structureType, status, flag, assessorId, search }) =>
    [
      municipalityId && municipalityNames[municipalityId],
      designation && DESIGNATION_LABELS[designation],
      structureType && STRUCTURE_TYPE_SHORT_LABELS[structureType],
      status && STATUS_LABELS[status],
      flag && FLAG_LABELS[flag],
      assessorId && 'One assessor',
      search && `“${search}”`,
    ].filter((label): label is string => Boolean(label));
}
