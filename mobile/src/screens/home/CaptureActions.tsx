import type { Incident } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { LicenseNotice } from '../../components/license/LicenseNotice';
import { SyncSummaryCard } from '../../components/sync/SyncSummaryCard';
import { Button, Notice, Row } from '../../components/ui';
import { useLicenseState } from '../../store/hooks';
import { SPACING } from '../../theme';
import { AddressAvailability } from './AddressAvailability';
import { SubmissionCard } from './SubmissionCard';

interface CaptureActionsProps {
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
      {canCapture && submittedAssessmentId !== undefined && (
        <SubmissionCard
          assessmentId={submittedAssessmentId}
          incidentId={incident.id}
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
        <AddressAvailability />
        <Button
          label="Match photos"
          icon="images-outline"
          variant="text"
          onPress={() => navigation.navigate('MatchPhotos')}
          style={styles.matchButton}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  secondaryRow: { justifyContent: 'flex-end', rowGap: 0, marginVertical: -SPACING.sm },
  matchButton: { paddingHorizontal: 0 },
});
