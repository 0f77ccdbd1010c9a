import type { Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClosedIncidentCard } from '../../components/incidents/ClosedIncidentCard';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { UpdateNotice } from '../../components/sync/UpdateNotice';
import { Button, Notice, Row } from '../../components/ui';
import { useLicenseState } from '../../store/hooks';
import { SPACING } from '../../theme';
import { OfflineReadiness } from './OfflineReadiness';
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
  const canCapture = useLicenseState() !== 'expired' && incident.open;
  return (
    <>
      <SyncSummaryCard onPress={() => navigation.navigate('SyncStatus')} />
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
      <Row isWrapping style={styles.secondaryRow}>
        <OfflineReadiness incidentId={incident.id} />
        <Button
          label="Match photos"
          icon="images-outline"
          variant="text"
          onPress={() => navigation.navigate('MatchPhotos')}
          style={styles.matchButton}
        />
      </Row>
      <ClosedIncidentCard kind="finish" />
    </>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { rowGap: 0, marginVertical: -SPACING.sm },
  matchButton: { paddingHorizontal: 0 },
});
