import {
  describeDisagreement,
  describeGroupDecider,
  DUPLICATE_REASON_LABELS,
  DUPLICATE_RESOLUTION_LABELS,
  formatDistance,
  listCurrentVisits,
  numberVisits,
  type Assessment,
  type PropertyGroup,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AssessmentCard } from '../../components/assessments';
import { Badge, Column, ExpandableList, Notice, SectionTitle } from '../../components/ui';
import type { PhotoReference } from '../../types/photos';
import { usePropertyGroup } from './usePropertyGroup';

interface GroupProps {
  group: PropertyGroup;
  assessmentId: string;
}

function getCoverPhoto({ photos }: Assessment): PhotoReference | null {
  const photo = photos.find(({ remoteKey }) => remoteKey !== null);
  return photo ? { id: photo.id, relativePath: null } : null;
}

function VisitsNotice({ group, assessmentId }: GroupProps): ReactNode {
  const navigation = useNavigation();
  const visits = listCurrentVisits(numberVisits(group.visits));
  const getVisitNumber = (visitId: string): number | undefined =>
    visits.find(({ id }) => id === visitId)?.visitNumber;
  const visitNumber = getVisitNumber(assessmentId);
  if (visits.length < 2 || visitNumber === undefined) return null;
  const sentences = [
    group.id === assessmentId
      ? `This is visit ${visitNumber}, the primary.`
      : `This is visit ${visitNumber}, and visit ${getVisitNumber(group.id)} is the primary.`,
    group.needsDecision ? describeDisagreement(visits) : describeGroupDecider(group),
  ];
  return (
    <Notice
      tone={group.needsDecision ? 'warning' : 'accent'}
      icon="layers"
      title={`${visits.length} visits, ${group.isCounted ? 'counted once' : 'not counted'}`}
      message={sentences.filter(Boolean).join(' ')}
      action={{
        label: group.needsDecision ? 'Compare and decide' : 'Compare or change',
        icon: 'git-compare-outline',
        onPress: () => navigation.navigate('CompareVisits', { assessmentId }),
      }}
    />
  );
}

function RelatedVisits({ group, assessmentId }: GroupProps): ReactNode {
  const navigation = useNavigation();
  if (group.relatedVisits.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Matching records">
      <SectionTitle>Matching records</SectionTitle>
      <ExpandableList initialCount={3} noun="record">
        {group.relatedVisits.map(({ assessment, reason, distanceM, isSeparated }) => (
          <AssessmentCard
            key={assessment.id}
            assessment={assessment}
            details={[
              DUPLICATE_REASON_LABELS[reason],
              distanceM === null ? null : `${formatDistance(distanceM)} away`,
            ]}
            coverPhoto={getCoverPhoto(assessment)}
            onPress={() =>
              navigation.navigate('CompareVisits', {
                assessmentId,
                otherAssessmentId: assessment.id,
              })
            }
          >
            {isSeparated && (
              <Badge label={DUPLICATE_RESOLUTION_LABELS.separate} tone="success" icon="checkmark" />
            )}
          </AssessmentCard>
        ))}
      </ExpandableList>
    </Column>
  );
}

/** The other visits to a record's property, and the records of other properties that match it. */
export function MatchList({ assessmentId }: { assessmentId: string }): ReactNode {
  const { group, error, refetch } = usePropertyGroup(assessmentId);
  if (error) {
    return (
      <Notice
        tone="error"
        message="The duplicate check could not be loaded."
        action={{ label: 'Retry', icon: 'refresh', onPress: refetch }}
      />
    );
  }
  if (!group) return null;
  return (
    <>
      <VisitsNotice group={group} assessmentId={assessmentId} />
      <RelatedVisits group={group} assessmentId={assessmentId} />
    </>
  );
}
