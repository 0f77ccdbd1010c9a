import { listFilterLabels, type AssessmentFilters } from '@aftermark/domain';
import { useMunicipalityNames } from '../../hooks/useMunicipalityNames';
import { useAreaNames } from '../recordFilters';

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
