// A record is submitted only with no open question about its address, and after its assessor has
// seen its duplicate warning. Both checks run at each attempt, because the notices lag behind typing.
import {
  findAddressQuestion,
  type AddressQuestion,
  type AssessmentFieldName,
  type AssessmentFields,
} from '@aftermark/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLazyFindDuplicateWarningQuery } from '../../store/addressEndpoints';
import { getErrorMessage } from '../../store/appError';
import { useSubmitAssessmentMutation } from '../../store/assessmentEndpoints';
import { useListMunicipalitiesQuery } from '../../store/referenceEndpoints';
import type { DuplicateMatch } from '../../types/addresses';
import { EMPTY_WARNING, type DuplicateWarning } from '../../usecases/findDuplicateWarning';
import type { DuplicateSheetProps } from './duplicates/DuplicateSheet';
import { getDuplicateCheckInput, useDuplicateWarning } from './duplicates/useDuplicateWarning';
import { selectData, useEditorContext } from './FormContext';
import type { AddressQuestionSheetProps } from './location/AddressQuestions';

export interface Submission {
  isSubmitting: boolean;
  errorMessage: string | null;
  /** The matches to show above the submit button, which confirms that they are separate. */
  nearbyMatches: DuplicateMatch[];
  /** Set while the submission waits for the assessor's answer about the address. */
  addressPrompt: AddressQuestionSheetProps | null;
  /** Set while the submission waits for the assessor's answer to a duplicate warning. */
  duplicatePrompt: DuplicateSheetProps | null;
  checkAndSubmit(): void;
  /** Opens `duplicatePrompt` for `nearbyMatches`. */
  promptForNearbyMatches(): void;
}

interface SubmissionHandlers {
  /** Shows the first of the fields that need the assessor's attention. */
  onInvalid(errors: Partial<Record<AssessmentFieldName, unknown>>): void;
  onSubmitted(): void;
}

const FIELD_NAME_BY_QUESTION = {
  intended_address: 'street',
  municipality: 'municipalityId',
  position: 'lat',
} as const;

export function useSubmission({ onInvalid, onSubmitted }: SubmissionHandlers): Submission {
  const {
    assessmentId,
    form,
    fields: { designation },
    autosaver,
    getState,
    getEditInput,
    applyAction,
    commitValues,
    changeValues,
    lookUpSite,
  } = useEditorContext();
  const { data: municipalities = [] } = useListMunicipalitiesQuery();
  const [question, setQuestion] = useState<AddressQuestion | null>(null);
  const liveWarning = useDuplicateWarning();
  // The sheet of a blocking match is the warning, and its answer also covers the neighbors.
  const nearbyMatches = liveWarning.blockingMatches.length > 0 ? [] : liveWarning.nearbyMatches;
  const [findWarning] = useLazyFindDuplicateWarningQuery({ selectFromResult: selectData });
  const [submitAssessment, { isLoading, error }] = useSubmitAssessmentMutation();
  const [promptMatches, setPromptMatches] = useState<DuplicateMatch[]>([]);

  /** Calls `onValid` unless a field is invalid or a question is open. */
  function checkForm(
    onValid: (fields: AssessmentFields, warning: DuplicateWarning) => void | Promise<void>,
  ): void {
    Keyboard.dismiss();
    commitValues();
    setPromptMatches([]);
    setQuestion(null);
    const validateForm = form.handleSubmit(async fields => {
      const openQuestion = findAddressQuestion(getState(), municipalities);
      setQuestion(openQuestion);
      if (openQuestion) return;
      // The server repeats the check, so a failed lookup does not block the submission.
      const { data } = await findWarning(getDuplicateCheckInput(assessmentId, fields));
      await onValid(fields, data ?? EMPTY_WARNING);
    }, onInvalid);
    void lookUpSite().then(() => validateForm());
  }

  async function submitFields(fields: AssessmentFields): Promise<void> {
    autosaver.stop();
    const result = await submitAssessment(getEditInput(fields));
    if (result.error) autosaver.resume();
    else onSubmitted();
  }

  /** Omits other units and kinds of structure: their ids would hide a match after a change of type. */
  function listSeparateIds(matches: DuplicateMatch[]): string[] {
    const ids = matches.filter(match => match.canBeSameProperty).map(({ record }) => record.id);
    return [...form.getValues('confirmedSeparateIds'), ...ids];
  }

  function checkAndSubmit(): void {
    checkForm(async (fields, warning) => {
      const level = warning.blockingMatches[0]?.level;
      if (level) {
        setPromptMatches(warning.blockingMatches.filter(match => match.level === level));
        return;
      }
      const closestId = warning.nearbyMatches[0]?.record.id;
      const isNoticeStale = closestId !== undefined && closestId !== nearbyMatches[0]?.record.id;
      if (isNoticeStale) return;
      await submitFields({
        ...fields,
        confirmedSeparateIds: listSeparateIds(warning.nearbyMatches),
      });
    });
  }

  function confirmSame(confirmedSameId: string): void {
    changeValues({ confirmedSameId });
    checkForm(submitFields);
  }

  function confirmSeparate(unit?: string): void {
    const confirmedSeparateIds = listSeparateIds(promptMatches);
    // A change of unit clears the answers, so it comes first.
    if (unit) changeValues({ unit });
    changeValues({ confirmedSeparateIds });
    checkForm(async (fields, { blockingMatches }) => {
      // The new unit label can be that of yet another record.
      const likelyMatches = blockingMatches.filter(({ level }) => level === 'likely');
      if (likelyMatches.length > 0) setPromptMatches(likelyMatches);
      else await submitFields(fields);
    });
  }

  const [bestMatch, ...otherMatches] = promptMatches;
  return {
    isSubmitting: isLoading,
    errorMessage: error ? getErrorMessage(error) : null,
    nearbyMatches,
    checkAndSubmit,
    promptForNearbyMatches: () =>
      checkForm(() => setPromptMatches(nearbyMatches.filter(match => match.canBeSameProperty))),
    addressPrompt: question && {
      question,
      onAnswer(action) {
        applyAction(action);
        checkAndSubmit();
      },
      onEdit() {
        setQuestion(null);
        onInvalid({ [FIELD_NAME_BY_QUESTION[question.kind]]: true });
      },
      onClose: () => setQuestion(null),
    },
    duplicatePrompt: bestMatch
      ? {
          bestMatch,
          otherMatches,
          designation,
          onConfirmSame: confirmSame,
          onConfirmSeparate: confirmSeparate,
          onClose: () => setPromptMatches([]),
        }
      : null,
  };
}
