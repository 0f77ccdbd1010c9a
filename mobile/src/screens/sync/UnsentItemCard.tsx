import { formatAddress } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { describeRefusal } from '../../components/assessments';
import { Button, Card, ListRow, type IconName } from '../../components/ui';
import { useAppTheme, type Tone } from '../../theme';
import type { UnsentItem, UnsentReason } from '../../types/sync';

const REASON_ROWS: Record<UnsentReason, { icon: IconName; tone: Tone; description: string }> = {
  conflict: {
    icon: 'git-compare-outline',
    tone: 'error',
    description: 'Changed on this phone and on the server. Choose the version to keep.',
  },
  refusal: {
    icon: 'alert-circle-outline',
    tone: 'error',
    description: 'Not accepted by the server.',
  },
  draft: {
    icon: 'create-outline',
    tone: 'neutral',
    description: 'Not submitted, and its incident is no longer open. You can still submit it.',
  },
  submission: {
    icon: 'cloud-upload-outline',
    tone: 'warning',
    description: 'Submitted on this phone, not sent yet.',
  },
  withdrawal: {
    icon: 'arrow-undo-outline',
    tone: 'warning',
    description: 'Withdrawn on this phone, not sent yet.',
  },
  deletion: {
    icon: 'trash-outline',
    tone: 'warning',
    description: 'Deleted on this phone, not sent yet.',
  },
};

export function UnsentItemCard({ item }: { item: UnsentItem }): ReactNode {
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const { id: assessmentId, reason, refusal } = item;
  const { icon, tone, description } = REASON_ROWS[reason];
  const opensDetail = reason !== 'conflict' && reason !== 'deletion';
  return (
    <Card
      stripeColor={tones[tone].solid}
      onPress={
        opensDetail ? () => navigation.navigate('AssessmentDetail', { assessmentId }) : undefined
      }
    >
      <ListRow
        icon={icon}
        tone={tone}
        title={formatAddress(item)}
        description={refusal ? `${description} ${describeRefusal(refusal)}` : description}
        hasChevron={opensDetail}
      />
      {reason === 'conflict' && (
        <Button
          label="Compare versions"
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Conflict', { assessmentId })}
        />
      )}
    </Card>
  );
}
