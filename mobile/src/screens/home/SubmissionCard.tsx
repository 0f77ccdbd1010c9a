import { formatAddress } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ButtonRow, Card, IconButton, ListRow } from '../../components/ui';
import { useAssessmentQuery } from '../../store/assessmentEndpoints';
import { createStylesHook, SPACING } from '../../theme';

interface SubmissionCardProps {
  assessmentId: string;
  incidentId: string;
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
  onDismiss,
}: SubmissionCardProps): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  const { data: assessment } = useAssessmentQuery(assessmentId);
  if (
    assessment?.status !== 'submitted' ||
    assessment.syncState === 'conflict' ||
    assessment.incidentId !== incidentId
  )
    return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title="Assessment submitted"
        description={formatAddress(assessment)}
        trailing={<IconButton icon="close" label="Dismiss" color="mutedText" onPress={onDismiss} />}
      />
      <ButtonRow
        buttons={NEXT_ACTIONS.map(({ kind, label }) => ({
          label,
          variant: 'secondary',
          isCompact: true,
          onPress: () =>
            navigation.navigate('AssessmentForm', { template: { assessmentId, kind } }),
        }))}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ tones }) => ({
  card: {
    paddingTop: SPACING.sm,
    borderColor: tones.success.border,
    backgroundColor: tones.success.background,
  },
}));
