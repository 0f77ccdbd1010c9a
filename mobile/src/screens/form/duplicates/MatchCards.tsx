import {
  DUPLICATE_LEVEL_TONES,
  DUPLICATE_REASON_LABELS,
  formatCount,
  getPropertyId,
} from '@aftermark/domain';
import type { ReactNode } from 'react';
import { AssessmentCard } from '../../../components/assessments';
import { Badge, ExpandableList } from '../../../components/ui';
import type { DuplicateMatch } from '../../../types/addresses';

interface MatchCardsProps {
  matches: DuplicateMatch[];
  /** The number of cards before the assessor asks for the rest. */
  initialCount: number;
  onPress: (assessmentId: string) => void;
}

/** The first match of each property, with the number of its visits in `matches`. */
function listProperties(matches: DuplicateMatch[]): (DuplicateMatch & { visitCount: number })[] {
  return matches.flatMap(match => {
    const visits = matches.filter(
      ({ record }) => getPropertyId(record) === getPropertyId(match.record),
    );
    return visits[0] === match ? { ...match, visitCount: visits.length } : [];
  });
}

export function MatchCards({ matches, initialCount, onPress }: MatchCardsProps): ReactNode {
  return (
    <ExpandableList initialCount={initialCount} noun="record">
      {listProperties(matches).map(({ record, level, reason, visitCount }) => (
        <AssessmentCard
          key={record.id}
          assessment={record}
          details={[
            record.municipalityName,
            visitCount > 1 ? formatCount(visitCount, 'visit') : null,
            record.photoCount > 0 ? formatCount(record.photoCount, 'photo') : null,
          ]}
          coverPhoto={record.coverPhoto}
          onPress={() => onPress(record.id)}
        >
          <Badge label={DUPLICATE_REASON_LABELS[reason]} tone={DUPLICATE_LEVEL_TONES[level]} />
        </AssessmentCard>
      ))}
    </ExpandableList>
  );
}
