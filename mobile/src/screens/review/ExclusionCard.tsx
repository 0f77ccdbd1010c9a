import {
  buildExclusion,
  describeExclusionEffect,
  EXCLUSION_REASON_LABELS,
  EXCLUSION_REASONS,
  type ExclusionReason,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { AppText, BottomSheet, Button, Card, FieldError, LinkCard } from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useIsOnline } from '../../store/hooks';
import { useSetExclusionMutation } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';

function describeCounting({
  exclusionReason,
  supersededById,
  isCounted,
  syncState,
}: LocalAssessment): string {
  if (exclusionReason)
    return `Excluded from the totals: ${EXCLUSION_REASON_LABELS[exclusionReason]}.`;
  if (supersededById) return 'Replaced by a correction, which counts in its place.';
  if (isCounted) return 'Counted in the incident’s totals.';
  return syncState === 'synced'
    ? 'Another visit is primary. This one adds its contacts, needs and photos to the property.'
    : 'Not counted until it reaches the server.';
}

export function ExclusionCard({ assessment }: { assessment: LocalAssessment }): ReactNode {
  const isOnline = useIsOnline();
  // The record as it was when the sheet of reasons opened; `null` while that is closed.
  const [seenAssessment, setSeenAssessment] = useState<LocalAssessment | null>(null);
  const [setExclusion, { isLoading, error }] = useSetExclusionMutation();
  const isExcluded = assessment.exclusionReason !== null;

  function saveReason(reason: ExclusionReason | null): void {
    setSeenAssessment(null);
    void setExclusion({
      id: assessment.id,
      ...buildExclusion(seenAssessment ?? assessment, reason),
    });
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
        onPress={() => (isExcluded ? saveReason(null) : setSeenAssessment(assessment))}
      />
      {error && <FieldError message={getErrorMessage(error)} />}
      <BottomSheet
        isOpen={seenAssessment !== null}
        title="Why exclude it?"
        message="The record is kept, and you can include it again."
        onClose={() => setSeenAssessment(null)}
      >
        {EXCLUSION_REASONS.map(reason => (
          <LinkCard
            key={reason}
            onPress={() => saveReason(reason)}
            title={EXCLUSION_REASON_LABELS[reason]}
            description={describeExclusionEffect(assessment, reason)}
          />
        ))}
      </BottomSheet>
    </Card>
  );
}
