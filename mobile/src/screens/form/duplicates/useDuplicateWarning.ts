import { getLocationFields, type AssessmentFields } from '@aftermark/domain';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useFindDuplicateWarningQuery } from '../../../store/addressEndpoints';
import { DURATIONS_MS } from '../../../theme';
import type { DuplicateCheckInput } from '../../../types/addresses';
import { EMPTY_WARNING, type DuplicateWarning } from '../../../usecases/findDuplicateWarning';
import { selectData, useEditorContext } from '../FormContext';
import { useLiveFields } from '../useLiveFields';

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

/**
 * The warning for the form's address, position and structure. The previous one stays until typing
 * pauses, so that it never combines an earlier address with later answers.
 */
export function useDuplicateWarning(): DuplicateWarning {
  const { assessmentId } = useEditorContext();
  const fields = useLiveFields(['street', 'unit']);
  const street = useDebouncedValue(fields.street, DURATIONS_MS.typingPause);
  const unit = useDebouncedValue(fields.unit, DURATIONS_MS.typingPause);
  const isTyping = street !== fields.street || unit !== fields.unit;
  const hasStreet = street !== null;
  const { data } = useFindDuplicateWarningQuery(getDuplicateCheckInput(assessmentId, fields), {
    skip: isTyping || !hasStreet,
    selectFromResult: selectData,
  });
  return hasStreet && data ? data : EMPTY_WARNING;
}
