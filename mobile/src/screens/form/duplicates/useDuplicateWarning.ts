import { useFindDuplicateWarningQuery } from '../../../store/addressEndpoints';
import { EMPTY_WARNING, type DuplicateWarning } from '../../../usecases/findDuplicateWarning';
import { selectData, useEditorContext } from '../FormContext';
import { useDebouncedAddress } from '../useLiveFields';
import { getDuplicateCheckInput } from './duplicateCheckInput';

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
