import {
  ASSESSMENT_FIELD_NAMES,
  assessmentFormSchema,
  toDraftContent,
  toFormValues,
  type AssessmentFields,
  type AssessmentFormValues,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { assessmentApi } from '../../store/assessmentEndpoints';
import { useAppDispatch } from '../../store/hooks';
import type { InitialForm } from '../../usecases/openAssessmentForm';
import { createAutosaver, type Autosaver } from './createAutosaver';

export type FormChanges = Partial<AssessmentFormValues>;

interface EditorActions {
  /** Copies the typed text into `fields`. */
  commitValues(): void;
  /** Applies and saves a choice of the user. */
  changeValues(changes: FormChanges): void;
  /** Applies values that the app found by itself. They do not turn an untouched form into a draft. */
  prefillValues(changes: FormChanges): void;
}

export interface FormEditor
  extends EditorActions, Pick<InitialForm, 'assessmentId' | 'storedAssessment'> {
  form: UseFormReturn<AssessmentFormValues, unknown, AssessmentFields>;
  /** The values at the last choice, blur or section change. A keystroke does not update them. */
  fields: AssessmentFields;
  autosaver: Autosaver;
}

export function useFormEditor(initialForm: InitialForm): FormEditor {
  const { assessmentId, storedAssessment, invalidInputs } = initialForm;
  const dispatch = useAppDispatch();
  const [fields, setFields] = useState(initialForm.fields);
  const [defaultValues] = useState(() => toFormValues(initialForm));
  const form = useForm<AssessmentFormValues, unknown, AssessmentFields>({
    defaultValues,
    resolver: zodResolver(assessmentFormSchema),
    mode: 'onTouched',
    shouldFocusError: false,
  });

  // The mutation hook would re-render the whole form on each save.
  const [autosaver] = useState(() =>
    createAutosaver(() => {
      const draft = {
        id: assessmentId,
        initialAssessment: storedAssessment,
        ...toDraftContent(form.getValues()),
      };
      return dispatch(assessmentApi.endpoints.saveDraft.initiate(draft, { track: false })).unwrap();
    }, storedAssessment !== null),
  );

  useEffect(() => {
    for (const name of ASSESSMENT_FIELD_NAMES) {
      const message = storedAssessment?.refusal?.fieldErrors[name];
      if (message) form.setError(name, { message });
    }
    const invalidNames = ASSESSMENT_FIELD_NAMES.filter(name => name in invalidInputs);
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }, [form, invalidInputs, storedAssessment]);

  const actions = useMemo<EditorActions>(() => {
    const commitValues = (): void => setFields(toDraftContent(form.getValues()).fields);
    const applyChanges = (changes: FormChanges): void => {
      form.setValues(changes);
      commitValues();
      const invalidNames = ASSESSMENT_FIELD_NAMES.filter(name => form.getFieldState(name).invalid);
      if (invalidNames.length > 0) void form.trigger(invalidNames);
    };
    return {
      commitValues,
      changeValues(changes) {
        applyChanges(changes);
        autosaver.requestSave();
      },
      prefillValues(changes) {
        applyChanges(changes);
        if (autosaver.hasDraft()) autosaver.requestSave();
      },
    };
  }, [form, autosaver]);

  return { assessmentId, storedAssessment, form, fields, autosaver, ...actions };
}
