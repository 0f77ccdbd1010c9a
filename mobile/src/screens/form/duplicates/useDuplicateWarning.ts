import { getLocationFields, type AssessmentFields } from '@aftermark/domain';
import { useFindDuplicateWarningQuery } from '../../../store/addressEndpoints';
import type { DuplicateCheckInput } from '../../../types/addresses';
import { EMPTY_WARNING, type DuplicateWarning } from '../../../usecases/findDuplicateWarning';
import { selectData, useEditorContext } from '../FormContext';
import { useDebouncedAddress } from '../useLiveFields';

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

/** The warning for the form's current address, position and structure. */
export function useDuplicateWarning(): DuplicateWarning {
  const { assessmentId } = useEditorContext();
  const fields = useDebouncedAddress();
  const hasStreet = fields.street !== null;
  const { data } = useFindDuplicateWarningQuery(getDuplicateCheckInput(assessmentId, fields), {
    skip: !hasStreet,
    selectFromResult: selectData,
  });
  return hasStreet && data ? data : EMPTY_WARNING;
}
