import { getBuildingLocation, type AssessmentFields } from '@aftermark/domain';
import type { DuplicateCheckInput } from '../../../types/addresses';

/** Leaves out the fields that the matcher ignores, so that editing them starts no query. */
export function getDuplicateCheckInput(id: string, fields: AssessmentFields): DuplicateCheckInput {
  const { incidentId, unit, structureType, dwellingType, confirmedSeparateIds } = fields;
  const location = { ...getBuildingLocation(fields), unit };
  return { id, incidentId, structureType, dwellingType, confirmedSeparateIds, ...location };
}
