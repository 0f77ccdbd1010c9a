import {
  ASSESSMENT_FIELD_NAMES,
  assessmentFormSchema,
  toDraftContent,
  type AssessmentFields,
  type FormState,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppDispatch } from '../../store/hooks';
import type { InitialForm } from '../../usecases/openAssessmentForm';
import { createFormController, type FormController, type HookForm } from './createFormController';

export interface FormEditor
  extends FormController, Pick<InitialForm, 'assessmentId' | 'storedAssessment'> {
  form: HookForm;
  /** The state at the last choice, blur or section change. A keystroke does not update it. */
  state: FormState;
  /** The values of `state`, as they are stored. */
  fields: AssessmentFields;
}

/** When the session ends, keeps its database open until unmounting and then `waitUntilSaved`. */
function useSessionHold(waitUntilSaved: () => Promise<void>): void {
  const { sessions } = useRuntime();
  useEffect(() => {
    const releaseSession = sessions.holdSession();
    return () => void waitUntilSaved().finally(releaseSession);
  }, [sessions, waitUntilSaved]);
}

/** Opens `initialForm` with validation and autosave. Provide the result as `FormEditorContext`. */
export function useFormEditor(initialForm: InitialForm): FormEditor {
  const { assessmentId, storedAssessment } = initialForm;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [state, setState] = useState(initialForm.state);
  const fields = useMemo(() => toDraftContent(state.values).fields, [state]);
  const form: HookForm = useForm({
    defaultValues: initialForm.state.values,
    resolver: zodResolver(assessmentFormSchema),
    mode: 'onTouched',
    shouldFocusError: false,
  });
  const [controller] = useState(() =>
    createFormController({
      initialForm,
      form,
      dispatch,
      isFocused: () => navigation.isFocused(),
      onCommit: setState,
    }),
  );
  useSessionHold(controller.autosaver.waitUntilIdle);

  useEffect(() => {
    if (!storedAssessment) return;
    const { refusal, invalidInputs } = storedAssessment;
    for (const name of ASSESSMENT_FIELD_NAMES) {
      const message = refusal?.fieldErrors[name];
      if (message) form.setError(name, { message });
    }
    const invalidNames = ASSESSMENT_FIELD_NAMES.filter(name => name in invalidInputs);
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  }, [form, storedAssessment]);

  useEffect(() => {
    void controller.lookUpSite();
    return navigation.addListener('focus', () => void controller.handleFocus());
  }, [controller, navigation]);

  return { ...controller, assessmentId, storedAssessment, form, state, fields };
}
