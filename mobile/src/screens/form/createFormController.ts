// Holds the state of one open form. `reduceForm` makes every change; this module mirrors the result
// into react-hook-form, saves it, and looks up what the reducer needs to know about the address.
import {
  ASSESSMENT_FIELD_NAMES,
  getSiteQuery,
  needsSiteLookup,
  reduceForm,
  restoreFormState,
  toDraftContent,
  toFormDraft,
  type AssessmentFieldName,
  type AssessmentFields,
  type AssessmentFormValues,
  type FormAction,
  type FormChanges,
  type FormState,
} from '@aftermark/domain';
import type { UseFormReturn } from 'react-hook-form';
import type { PrepareDraft } from '../../hooks/useOpenCamera';
import { addressApi } from '../../store/addressEndpoints';
import { assessmentApi } from '../../store/assessmentEndpoints';
import type { AppStore } from '../../store/createStore';
import { DURATIONS_MS } from '../../theme';
import type { EditInput } from '../../usecases/editAssessment';
import type { InitialForm } from '../../usecases/openAssessmentForm';
import { createAutosaver, type Autosaver } from './createAutosaver';

export type HookForm = UseFormReturn<AssessmentFormValues, unknown, AssessmentFields>;

export interface FormController {
  autosaver: Autosaver;
  getState(): FormState;
  /** Notifies of each change, keystrokes included. */
  subscribe(listener: () => void): () => void;
  /** A `receive` action does not turn an untouched form into a draft. */
  applyAction(action: FormAction): void;
  /** Applies a choice of the user. */
  changeValues(changes: FormChanges): void;
  /** Applies a keystroke, without re-rendering the whole form. */
  enterText(name: AssessmentFieldName, text: string): void;
  /** Re-renders the whole form with the typed text. */
  commitValues(): void;
  /** Resolves once `sources.site` describes the current address, or the lookup has failed. */
  lookUpSite(): Promise<void>;
  /** Loads what another form has saved meanwhile, else saves what this one has received meanwhile. */
  handleFocus(): Promise<void>;
  getEditInput(fields: AssessmentFields): EditInput;
  prepareDraft: PrepareDraft;
}

interface ControllerOptions {
  initialForm: InitialForm;
  form: HookForm;
  dispatch: AppStore['dispatch'];
  isFocused(): boolean;
  onCommit(state: FormState): void;
}

/** A keystroke in the street can change these, and nothing outside their own fields shows them. */
const STREET_DEPENDENT_NAMES: AssessmentFieldName[] = [
  'addressPointId',
  'addressStatus',
  'postalCode',
];
const UNTRACKED = { track: false };

export function createFormController({
  initialForm: { assessmentId, storedAssessment, state: initialState },
  form,
  dispatch,
  isFocused,
  onCommit,
}: ControllerOptions): FormController {
  const { getAssessment, saveDraft } = assessmentApi.endpoints;
  const listeners = new Set<() => void>();
  const autosaver = createAutosaver(writeDraft, storedAssessment !== null);
  let state = initialState;
  let saveCount = storedAssessment?.saveCount ?? 0;
  let hasEdits = false;
  let hasDeferredSave = false;
  let lookupTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the names of the values that changed. */
  function setState(nextState: FormState): AssessmentFieldName[] {
    const changedNames = ASSESSMENT_FIELD_NAMES.filter(
      name => JSON.stringify(nextState.values[name]) !== JSON.stringify(state.values[name]),
    );
    state = nextState;
    for (const name of changedNames) form.setValue(name, state.values[name]);
    listeners.forEach(listener => listener());
    return changedNames;
  }

  function commitValues(): void {
    onCommit(state);
    const invalidNames = ASSESSMENT_FIELD_NAMES.filter(name => form.getFieldState(name).invalid);
    if (hasEdits && invalidNames.length > 0) void form.trigger(invalidNames);
  }

  function getEditInput(fields: AssessmentFields): EditInput {
    return { id: assessmentId, initialAssessment: storedAssessment, saveCount, fields };
  }

  /** Resolves to whether another form had saved the record. */
  async function loadNewerDraft(): Promise<boolean> {
    const query = dispatch(getAssessment.initiate(assessmentId, { forceRefetch: true }));
    const { data: stored } = await query;
    query.unsubscribe();
    if (!stored?.saveCount || stored.saveCount <= saveCount) return false;
    saveCount = stored.saveCount;
    setState(restoreFormState(stored, undefined));
    commitValues();
    return true;
  }

  async function writeDraft(): Promise<void> {
    const draft = toFormDraft(state);
    const input = { ...getEditInput(draft.fields), ...draft };
    saveCount += 1;
    try {
      await dispatch(saveDraft.initiate(input, UNTRACKED)).unwrap();
    } catch (error) {
      saveCount -= 1;
      if (!(await loadNewerDraft())) throw error;
    }
  }

  async function lookUpSite(): Promise<void> {
    clearTimeout(lookupTimer);
    if (!needsSiteLookup(state)) return;
    const input = { assessmentId, query: getSiteQuery(state) };
    const { data: site } = await dispatch(
      addressApi.endpoints.findSiteFacts.initiate(input, UNTRACKED),
    );
    if (!site) return;
    receiveAction({ type: 'receiveSite', site });
    // The address may have changed during the lookup.
    await lookUpSite();
  }

  function receiveAction(action: FormAction): void {
    if (setState(reduceForm(state, action)).length === 0) return;
    commitValues();
    const isUntouched = storedAssessment ? !hasEdits : !autosaver.hasDraft();
    if (isUntouched) return;
    // A form under another screen must not outdate a second form of the same record.
    hasDeferredSave = !isFocused();
    if (!hasDeferredSave) autosaver.requestSave();
  }

  function applyEdit(action: FormAction): AssessmentFieldName[] {
    hasEdits = true;
    autosaver.requestSave();
    return setState(reduceForm(state, action));
  }

  function applyAction(action: FormAction): void {
    if (action.type.startsWith('receive')) {
      receiveAction(action);
    } else {
      applyEdit(action);
      commitValues();
    }
    void lookUpSite();
  }

  return {
    autosaver,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    applyAction,
    changeValues: changes => applyAction({ type: 'enterValues', changes }),
    enterText(name, text) {
      const changedNames = applyEdit({ type: 'enterValues', changes: { [name]: text } });
      if (changedNames.some(other => other !== name && !STREET_DEPENDENT_NAMES.includes(other))) {
        onCommit(state);
      }
      clearTimeout(lookupTimer);
      lookupTimer = setTimeout(() => void lookUpSite(), DURATIONS_MS.typingPause);
    },
    commitValues,
    lookUpSite,
    async handleFocus() {
      if (!(await loadNewerDraft()) && hasDeferredSave) autosaver.requestSave();
      hasDeferredSave = false;
    },
    getEditInput,
    async prepareDraft() {
      if (!autosaver.hasDraft()) return toDraftContent(state.values).fields;
      await autosaver.saveDraft();
      return undefined;
    },
  };
}
