import { formatAddress } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { describeRefusal } from '../../components/assessments';
import { Button, Card, ConfirmDialog, ListRow, type IconName } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useDetachCorrectionMutation } from '../../store/syncEndpoints';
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

const MISSING_ORIGINAL_MESSAGE =
  'This correction waits for its original, which the server lost in a restore. It is sent by itself once the original’s phone has synced.';

function describeItem({
  reason,
  refusal,
  isOriginalMissing,
  isDeletionRefused,
}: UnsentItem): string {
  if (isDeletionRefused) return 'You deleted this assessment, but the server still has it.';
  if (isOriginalMissing) return MISSING_ORIGINAL_MESSAGE;
  const { description } = REASON_ROWS[reason];
  return refusal ? `${description} ${describeRefusal(refusal)}` : description;
}

function DetachCorrectionButton({ assessmentId }: { assessmentId: string }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const [detachCorrection, { isLoading, error }] = useDetachCorrectionMutation();
  return (
    <>
      <Button
        label="Send without the original"
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title="Send without the original?"
        message="It becomes a visit of its own, without the original’s photos. Do this if no phone has the original."
        confirmLabel="Send"
        isLoading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={() => detachCorrection(assessmentId)}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function UnsentItemCard({ item }: { item: UnsentItem }): ReactNode {
  const navigation = useNavigation();
  const { tones } = useAppTheme();
  const { id: assessmentId, reason } = item;
  const { icon, tone } = REASON_ROWS[reason];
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
        description={describeItem(item)}
        hasChevron={opensDetail}
      />
      {item.isOriginalMissing && <DetachCorrectionButton assessmentId={assessmentId} />}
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
