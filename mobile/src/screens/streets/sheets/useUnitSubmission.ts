import { parseUnitList, reduceForm, toDraftContent, type AddressPoint } from '@aftermark/domain';
import { useServices } from '../../../hooks/useRuntime';
import { useEditorContext } from '../../form/FormContext';
import { useLiveState } from '../../form/useLiveFields';
import {
  createPointFields,
  useSelectionSubmission,
  type SelectionSubmission,
} from './useSelectionSubmission';

interface UnitSubmission extends SelectionSubmission {
  text: string;
  error?: string;
  /** Whether `text` is a list or a range. One plain unit is submitted by the form itself. */
  isList: boolean;
  units: string[];
}

/**
 * Submits the open form once for each unit that its unit field lists. The draft, with its photos and
 * any answers from the full form, becomes the first unit's record.
 */
export function useUnitSubmission(
  point: AddressPoint,
  onSubmitted: (submittedIds: string[]) => void,
): UnitSubmission {
  const { ids } = useServices();
  const { autosaver, getState, getEditInput } = useEditorContext();
  const text = useLiveState().values.unit ?? '';
  // A unit of the county's, such as "2-3", is one unit.
  const { units, error } = parseUnitList(point.unit === null ? text : '');
  const submission = useSelectionSubmission({
    recordCount: units.length,
    createRecords() {
      autosaver.stop();
      const changes = { unit: units[0], dwellingUnitCount: '' };
      const { fields } = toDraftContent(
        reduceForm(getState(), { type: 'enterValues', changes }).values,
      );
      const { incidentId, municipalityId, structureType, dwellingType, designation } = fields;
      const sharedValues = { municipalityId, structureType, dwellingType, designation };
      const otherRecords = units.slice(1).map(unit => ({
        id: ids.createUuid(),
        fields: createPointFields(incidentId, point, { ...sharedValues, unit }),
      }));
      return [getEditInput(fields), ...otherRecords];
    },
    onSubmitted,
    onInterrupted: autosaver.resume,
  });
  const isList = error !== undefined || (units.length > 0 && units[0] !== text.trim());
  return { ...submission, text, error, units, isList };
}
