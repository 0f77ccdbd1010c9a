import { formatPhotoDelivery, formatRelativeTime } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AssessmentCard, StatusBadge, SyncStateBadge } from '../../components/assessments';
import { PhotoThumbnail } from '../../components/photos/PhotoThumbnail';
import { Badge } from '../../components/ui';
import { SIZES } from '../../theme';
import type { AssessmentListItem } from '../../types/assessments';

interface OwnAssessmentCardProps {
  assessment: AssessmentListItem;
  nowMs: number;
}

export function OwnAssessmentCard({ assessment, nowMs }: OwnAssessmentCardProps): ReactNode {
  const navigation = useNavigation();
  const { id: assessmentId, status, syncState, refusal } = assessment;
  const isEditableDraft = status === 'draft' && syncState !== 'conflict';
  const hasUnsentEdits = status === 'returned' && syncState === 'local';
  const hasUnsentPhotos =
    syncState === 'synced' && assessment.receivedPhotoCount < assessment.photoCount;
  return (
    <AssessmentCard
      assessment={assessment}
      details={[
        assessment.municipalityName,
        formatRelativeTime(assessment.editedAt, nowMs),
        hasUnsentPhotos ? formatPhotoDelivery(assessment) : null,
      ]}
      thumbnail={<PhotoThumbnail photo={assessment.coverPhoto} size={SIZES.thumbnail} />}
      onPress={() =>
        navigation.navigate(isEditableDraft ? 'AssessmentForm' : 'AssessmentDetail', {
          assessmentId,
        })
      }
    >
      <StatusBadge status={status} />
      {(syncState === 'pending' || syncState === 'conflict') && (
        <SyncStateBadge syncState={syncState} />
      )}
      {refusal && <Badge label="Not accepted" tone="error" icon="alert-circle-outline" />}
      {hasUnsentEdits && !refusal && <Badge label="Not resubmitted" icon="create-outline" />}
      {assessment.addressStatus === 'to_verify' && <Badge label="Address to verify" />}
    </AssessmentCard>
  );
}
