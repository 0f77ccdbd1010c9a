import type { Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ClosedIncidentCard } from '../../components/incidents/ClosedIncidentCard';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { UpdateNotice } from '../../components/sync/UpdateNotice';
import { Button, Notice } from '../../components/ui';
import { useIsVeryShortScreen } from '../../hooks/useTextScale';
import { useLicenseState } from '../../store/hooks';
import { SubmissionCard } from './SubmissionCard';

export interface CaptureActionsProps {
  incident: Incident;
  submittedAssessmentId: string | undefined;
  onDismissSubmission: () => void;
}

export function CaptureActions({
  incident,
  submittedAssessmentId,
  onDismissSubmission,
}: CaptureActionsProps): ReactNode {
  const navigation = useNavigation();
  const isVeryShort = useIsVeryShortScreen();
  const canCapture = useLicenseState() !== 'expired' && incident.open;
  return (
    <>
      <SyncSummaryCard
        isDescriptionHidden={isVeryShort}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <LicenseNotice />
      <UpdateNotice />
      {!incident.open && (
        <Notice
          tone="warning"
          title="Incident closed"
          message="It takes no new assessments. You can still finish and send the ones you started."
          action={{
            label: 'Choose incident',
            onPress: () => navigation.navigate('IncidentPicker'),
          }}
        />
      )}
      {submittedAssessmentId !== undefined && (
        <SubmissionCard
          assessmentId={submittedAssessmentId}
          incidentId={incident.id}
          canCapture={canCapture}
          onDismiss={onDismissSubmission}
        />
      )}
      <Button
        label="New assessment"
        icon="add-circle"
        isDisabled={!canCapture}
        onPress={() => navigation.navigate('AssessmentForm')}
      />
      <ClosedIncidentCard kind="finish" />
    </>
  );
}
