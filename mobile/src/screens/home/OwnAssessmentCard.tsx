import { formatContactNames, formatPhotoDelivery, formatElapsedTime } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
  AssessmentCard,
  CountingBadge,
  StatusBadge,
  SYNC_STATE_BADGES,
  SyncStateBadge,
} from '../../components/assessments';
import { Badge } from '../../components/ui';
import { useListBlockedAssessmentIdsQuery } from '../../store/syncEndpoints';
import type { AssessmentListItem } from '../../types/assessments';

interface OwnAssessmentCardProps {
  assessment: AssessmentListItem;
  nowMs: number;
  isSearchResult?: boolean;
}

/** How much of the record the server has. A review implies that it has the record. */
function describeDelivery(assessment: AssessmentListItem): string | null {
  const { status, syncState, photoCount, receivedPhotoCount } = assessment;
  if (syncState === 'pending') return SYNC_STATE_BADGES.pending.label;
  if (syncState !== 'synced') return null;
  if (receivedPhotoCount < photoCount) return formatPhotoDelivery(assessment);
  return status === 'submitted' ? SYNC_STATE_BADGES.synced.label : null;
}

export function OwnAssessmentCard({
  assessment,
  nowMs,
  isSearchResult,
}: OwnAssessmentCardProps): ReactNode {
  const navigation = useNavigation();
  const { id: assessmentId, status, syncState, refusal } = assessment;
  const isEditableDraft = status === 'draft' && syncState !== 'conflict';
  const hasUnsentEdits = status === 'returned' && syncState === 'local';
  const { hasBlockedPhoto } = useListBlockedAssessmentIdsQuery(undefined, {
    selectFromResult: ({ data }) => ({ hasBlockedPhoto: data?.includes(assessmentId) === true }),
  });
  return (
    <AssessmentCard
      assessment={assessment}
      contactNames={isSearchResult ? formatContactNames(assessment) : null}
      details={[
        assessment.municipalityName,
        formatElapsedTime(assessment.editedAt, nowMs),
        describeDelivery(assessment),
      ]}
      coverPhoto={assessment.coverPhoto}
      onPress={() =>
        navigation.navigate(isEditableDraft ? 'AssessmentForm' : 'AssessmentDetail', {
          assessmentId,
        })
      }
    >
      <StatusBadge status={status} isPending={syncState === 'pending'} />
      {syncState === 'conflict' && <SyncStateBadge syncState={syncState} />}
      <CountingBadge assessment={assessment} />
      {refusal && <Badge label="Not accepted" tone="error" icon="alert-circle-outline" />}
      {hasBlockedPhoto && <Badge label="Photo not sent" tone="error" icon="alert-circle-outline" />}
      {hasUnsentEdits && !refusal && <Badge label="Not resubmitted" icon="create-outline" />}
      {assessment.addressStatus === 'to_verify' && <Badge label="Address to verify" />}
    </AssessmentCard>
  );
}
