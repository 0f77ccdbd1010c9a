import {
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_REASON_LABELS,
  DUPLICATE_RESOLUTION_LABELS,
  formatDistance,
  needsDuplicateDecision,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AssessmentCard } from '../../components/assessments';
import { Badge, Column, Notice, SectionTitle } from '../../components/ui';
import { useMatches, type RecordMatch } from './useMatches';

function MatchCard({ match, onPress }: { match: RecordMatch; onPress: () => void }): ReactNode {
  const { other, reason, distanceM, resolution } = match;
  const photo = other.photos.find(({ remoteKey }) => remoteKey !== null);
  return (
    <AssessmentCard
      assessment={other}
      details={[
        DUPLICATE_REASON_LABELS[reason],
        distanceM === null ? null : `${formatDistance(distanceM)} away`,
      ]}
      coverPhoto={photo ? { id: photo.id, relativePath: null } : null}
      onPress={onPress}
    >
      {needsDuplicateDecision(match) && (
        <Badge label={DUPLICATE_LEVEL_LABELS.likely} tone="warning" icon="copy-outline" />
      )}
      {resolution !== 'unresolved' && (
        <Badge label={DUPLICATE_RESOLUTION_LABELS[resolution]} tone="success" icon="checkmark" />
      )}
    </AssessmentCard>
  );
}

export function MatchErrorNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Notice
      tone="error"
      message="The duplicate check could not be loaded."
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}

export function MatchList({ assessmentId }: { assessmentId: string }): ReactNode {
  const navigation = useNavigation();
  const { matches = [], isError, refetch } = useMatches(assessmentId);
  if (isError) return <MatchErrorNotice onRetry={refetch} />;
  if (matches.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Matching records">
      <SectionTitle>Matching records</SectionTitle>
      {matches.map(match => (
        <MatchCard
          key={match.other.id}
          match={match}
          onPress={() =>
            navigation.navigate('CompareDuplicates', {
              assessmentId,
              otherAssessmentId: match.other.id,
            })
          }
        />
      ))}
    </Column>
  );
}
