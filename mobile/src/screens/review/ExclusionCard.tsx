import {
  DUPLICATE_NOT_COUNTED_MESSAGE,
  EXCLUSION_REASON_LABELS,
  EXCLUSION_REASONS,
  type ExclusionReason,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { AppText, BottomSheet, Button, Card, FieldError } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useIsOnline } from '../../store/hooks';
import { useSetExclusionMutation } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';

function describeCounting({ exclusionReason, isCounted, syncState }: LocalAssessment): string {
  if (exclusionReason)
    return `Excluded from the totals: ${EXCLUSION_REASON_LABELS[exclusionReason]}.`;
  if (isCounted) return 'Counted in the incident’s totals.';
  return syncState === 'synced'
    ? DUPLICATE_NOT_COUNTED_MESSAGE
    : 'Not counted until it reaches the server.';
}

export function ExclusionCard({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const [setExclusion, { isLoading, error }] = useSetExclusionMutation();
  const isExcluded = assessment.exclusionReason !== null;

  function saveReason(reason: ExclusionReason | null): void {
    setIsChoosing(false);
    void setExclusion({ id: assessment.id, reason });
  }

  return (
    <Card title="Totals">
      <AppText>{describeCounting(assessment)}</AppText>
      <Button
        label={isExcluded ? 'Include in totals' : 'Exclude from totals'}
        icon={isExcluded ? 'add-circle-outline' : 'remove-circle-outline'}
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        isLoading={isLoading}
        onPress={() => (isExcluded ? saveReason(null) : setIsChoosing(true))}
      />
      {error && <FieldError message={getErrorMessage(error)} />}
      <BottomSheet
        isOpen={isChoosing}
        title="Why exclude it?"
        message="The record is kept, and you can include it again."
        onClose={() => setIsChoosing(false)}
      >
        {EXCLUSION_REASONS.map(reason => (
          <Button
            key={reason}
            label={EXCLUSION_REASON_LABELS[reason]}
            variant="secondary"
            onPress={() => saveReason(reason)}
          />
        ))}
      </BottomSheet>
    </Card>
  );
}
