import { listRecordWarnings, type Assessment, type RecordWarning } from '@aftermark/domain';
import { useApiQuery } from '../api/useApiQuery';
import { useMunicipalityNames } from './useMunicipalityNames';

export interface RecordContext {
  municipalityName: string | null;
  incidentName: string | null;
  warnings: RecordWarning[];
}

/** The values of a record that depend on its municipality and incident. */
export function useRecordContext(assessment: Assessment): RecordContext {
  const municipalityNames = useMunicipalityNames();
  const incident = useApiQuery('listIncidents', {}).data?.incidents.find(
    ({ id }) => id === assessment.incidentId,
  );
  return {
    municipalityName: municipalityNames[assessment.municipalityId ?? ''] ?? null,
    incidentName: incident?.name ?? null,
    warnings: listRecordWarnings(assessment, incident?.startDate ?? null),
  };
}
