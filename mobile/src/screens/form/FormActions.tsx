import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { DeleteDraftButton } from '../../components/assessments';
import { Button, Column, Notice, Select, useToast } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useIncidentsQuery } from '../../store/referenceEndpoints';
import { DuplicateSheet } from './duplicates/DuplicateSheet';
import { useAssessmentForm } from './FormContext';
import { useSubmission } from './useSubmission';

/** Appears when there is another open incident to file the record under. */
function IncidentSelect(): ReactNode {
  const { fields, changeValues } = useAssessmentForm();
  const { data: incidents = [] } = useIncidentsQuery();
  const options = incidents
    .filter(({ id, open }) => open || id === fields.incidentId)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (options.every(({ value }) => value === fields.incidentId)) return null;
  return (
    <Select
      label="Incident"
      options={options}
      value={fields.incidentId}
      onChange={incidentId => changeValues({ incidentId })}
    />
  );
}

export function FormActions({ isReturned }: { isReturned: boolean }): ReactNode {
  const { assessmentId, autosaver } = useAssessmentForm();
  const navigation = useNavigation();
  const showToast = useToast();
  const submission = useSubmission();
  const { status } = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  async function saveAndClose(): Promise<void> {
    try {
      await autosaver.saveDraft();
      showToast(isReturned ? 'Changes saved on this phone' : 'Draft saved on this phone');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Column gap="md">
      <IncidentSelect />
      {submission.errorMessage && (
        <Notice tone="error" title="Not submitted" message={submission.errorMessage} />
      )}
      <Button
        label={isReturned ? 'Resubmit' : 'Submit'}
        icon="paper-plane"
        isLoading={submission.isSubmitting}
        onPress={submission.checkAndSubmit}
      />
      <Button
        label={isReturned ? 'Save for later' : 'Save draft'}
        variant="secondary"
        onPress={saveAndClose}
      />
      {!isReturned && status === 'saved' && (
        <DeleteDraftButton
          assessmentId={assessmentId}
          onStart={autosaver.stop}
          onFailure={autosaver.resume}
        />
      )}
      {submission.duplicatePrompt && <DuplicateSheet {...submission.duplicatePrompt} />}
    </Column>
  );
}
