import { getLocationFields, type AssessmentFields } from '@aftermark/domain';
import type { DuplicateCheckInput } from '../../../types/addresses';

/** Leaves out the fields that the matcher ignores, so that editing them starts no query. */
export function getDuplicateCheckInput(id: string, fields: AssessmentFields): DuplicateCheckInput {
  const { incidentId, structureType, dwellingType, confirmedSameId, confirmedSeparateIds } = fields;
  return {
    id,
    incidentId,
    structureType,
    dwellingType,
    confirmedSameId,
    confirmedSeparateIds,
    ...getLocationFields(fields),
  };
}
