import { formatAddress } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  AppText,
  Button,
  ButtonRow,
  Caption,
  Card,
  Column,
  Icon,
  IconButton,
  Row,
} from '../../components/ui';
import { useIncident } from '../../hooks/useReferenceData';
import { useGetAssessmentQuery } from '../../store/assessmentEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { createStylesHook, SPACING } from '../../theme';

interface SubmissionCardProps {
  assessmentId: string;
  /** The incident that Home shows. */
  incidentId: string;
  canCapture: boolean;
  onDismiss: () => void;
}

const NEXT_ACTIONS = [
  { kind: 'next_property', label: 'Next property' },
  { kind: 'another_unit', label: 'Another unit here' },
] as const;

/** Confirms the last submission and starts the next assessment from its location. */
export function SubmissionCard({
  assessmentId,
  incidentId,
  canCapture,
  onDismiss,
}: SubmissionCardProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { data: assessment } = useGetAssessmentQuery(assessmentId);
  const dispatch = useAppDispatch();
  const incident = useIncident(assessment?.incidentId ?? incidentId);
  if (assessment?.status !== 'submitted' || assessment.syncState === 'conflict') return null;
  const otherIncident = incident?.id === incidentId ? undefined : incident;
  const address = formatAddress(assessment);
  return (
    <Card style={styles.card}>
      <Row style={styles.heading}>
        <Icon name="checkmark-circle" color="success" />
        <Column isFlexible>
          <AppText variant="bodyStrong">Assessment submitted</AppText>
          <Caption>{otherIncident ? `${address}, under ${otherIncident.name}` : address}</Caption>
        </Column>
        <IconButton icon="close" label="Dismiss" color="mutedText" onPress={onDismiss} />
      </Row>
      {otherIncident && (
        <Button
          label={`Switch to ${otherIncident.name}`}
          variant="secondary"
          isCompact
          onPress={() => dispatch(updatePreferences({ activeIncidentId: otherIncident.id }))}
        />
      )}
      {canCapture && !otherIncident && (
        <ButtonRow
          buttons={NEXT_ACTIONS.map(({ kind, label }) => ({
            label,
            variant: 'secondary',
            isCompact: true,
            onPress: () =>
              navigation.navigate('AssessmentForm', { template: { assessmentId, kind } }),
          }))}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingTop: SPACING.xs,
    borderColor: tones.success.border,
    backgroundColor: tones.success.background,
  },
  heading: { marginLeft: SPACING.xs, marginRight: -SPACING.sm },
}));
