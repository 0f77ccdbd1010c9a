import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { DeleteDraftButton } from '../../components/assessments';
import { Button, Column, Select, useToast } from '../../components/ui';
import { useActiveIncident } from '../../hooks/useActiveIncident';
import { useIncident } from '../../hooks/useReferenceData';
import { getErrorMessage } from '../../store/appError';
import { useListIncidentsQuery } from '../../store/referenceEndpoints';
import { NearbyRecordsNotice } from './duplicates/NearbyRecordsNotice';
import { useAssessmentForm, useEditorContext } from './FormContext';
import type { Submission } from './useSubmission';

/** Appears when there is another open incident to file the record under. A correction cannot move. */
function IncidentSelect(): ReactNode {
  const { storedAssessment, fields, changeValues } = useEditorContext();
  const { data: incidents = [] } = useListIncidentsQuery();
  const options = incidents
    .filter(({ id, open }) => open || id === fields.incidentId)
    .map(({ id, name }) => ({ value: id, label: name }));
  if (storedAssessment?.supersedesId) return null;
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

interface FormActionsProps {
  isReturned: boolean;
  submission: Submission;
  /** The submit button, unless the footer has it. */
  children: ReactNode;
}

export function FormActions({ isReturned, submission, children }: FormActionsProps): ReactNode {
  const { assessmentId, fields, autosaver, setAnchor } = useAssessmentForm();
  const incident = useIncident(fields.incidentId);
  const isListedOnHome = useActiveIncident().incident?.id === fields.incidentId;
  const navigation = useNavigation();
  const showToast = useToast();
  const { status } = useSyncExternalStore(autosaver.subscribe, autosaver.getState);

  async function saveAndClose(): Promise<void> {
    try {
      await autosaver.saveDraft();
      const destination = incident && !isListedOnHome ? `under ${incident.name}` : 'on this phone';
      showToast(`${isReturned ? 'Changes' : 'Draft'} saved ${destination}`);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <View ref={view => setAnchor('actions', view)} collapsable={false}>
      <Column gap="md">
        <IncidentSelect />
        <NearbyRecordsNotice
          matches={submission.nearbyMatches}
          onSameProperty={submission.promptForNearbyMatches}
        />
        {children}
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
      </Column>
    </View>
  );
}
