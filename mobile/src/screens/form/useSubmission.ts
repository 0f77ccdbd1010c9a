import type { AssessmentFields } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useLazyDuplicateMatchesQuery } from '../../store/addressEndpoints';
import { getErrorMessage } from '../../store/appError';
import { useSubmitAssessmentMutation } from '../../store/assessmentEndpoints';
import type { DuplicateMatch } from '../../types/addresses';
import type { RootScreenProps } from '../../types/navigation';
import { getDuplicateCheckInput } from './duplicates/duplicateCheckInput';
import type { DuplicateSheetProps } from './duplicates/DuplicateSheet';
import { selectData, useAssessmentForm } from './FormContext';

interface Submission {
  isSubmitting: boolean;
  errorMessage: string | null;
  /** Set while the submission waits for the assessor's answer to a duplicate warning. */
  duplicatePrompt: DuplicateSheetProps | null;
  checkAndSubmit(): void;
}

export function useSubmission(): Submission {
  const {
    assessmentId,
    storedAssessment,
    form,
    autosaver,
    commitValues,
    changeValues,
    showFirstError,
  } = useAssessmentForm();
  const navigation = useNavigation<RootScreenProps<'AssessmentForm'>['navigation']>();
  const [checkDuplicates] = useLazyDuplicateMatchesQuery({ selectFromResult: selectData });
  const [submitAssessment, { isLoading, error }] = useSubmitAssessmentMutation();
  const [matches, setMatches] = useState<DuplicateMatch[]>([]);

  /** The server repeats the check, so a failed lookup does not block the submission. */
  async function findUnconfirmedMatches(fields: AssessmentFields): Promise<DuplicateMatch[]> {
    const { data = [] } = await checkDuplicates(getDuplicateCheckInput(assessmentId, fields));
    return data.filter(({ record }) => !fields.confirmedSeparateIds.includes(record.id));
  }

  /** Submits unless the form is invalid or `shouldWarn` accepts a match. */
  function submitUnlessMatched(shouldWarn: (match: DuplicateMatch) => boolean): void {
    Keyboard.dismiss();
    commitValues();
    setMatches([]);
    void form.handleSubmit(async fields => {
      const warnings = (await findUnconfirmedMatches(fields)).filter(shouldWarn);
      if (warnings.length > 0) {
        setMatches(warnings.filter(({ level }) => level === warnings[0]?.level));
        return;
      }
      autosaver.stop();
      const result = await submitAssessment({
        id: assessmentId,
        initialAssessment: storedAssessment,
        fields,
      });
      if (result.error) autosaver.resume();
      if (result.error || !navigation.isFocused()) return;
      navigation.popTo('Tabs', { screen: 'Home', params: { submittedAssessmentId: assessmentId } });
    }, showFirstError)();
  }

  function confirmSeparate(unit?: string): void {
    const matchIds = matches.map(({ record }) => record.id);
    const confirmedSeparateIds = [...form.getValues('confirmedSeparateIds'), ...matchIds];
    changeValues({ confirmedSeparateIds, ...(unit && { unit }) });
    // The new unit label can be that of yet another record.
    submitUnlessMatched(({ level }) => level === 'likely');
  }

  const [bestMatch, ...otherMatches] = matches;
  return {
    isSubmitting: isLoading,
    errorMessage: error ? getErrorMessage(error) : null,
    checkAndSubmit: () => submitUnlessMatched(() => true),
    duplicatePrompt: bestMatch
      ? {
          bestMatch,
          otherMatches,
          onConfirmSeparate: confirmSeparate,
          onConfirmSecondVisit: () => submitUnlessMatched(() => false),
          onClose: () => setMatches([]),
        }
      : null,
  };
}
