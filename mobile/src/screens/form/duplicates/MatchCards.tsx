import {
  DUPLICATE_LEVEL_TONES,
  DUPLICATE_REASON_LABELS,
  formatCount,
  getPropertyId,
  groupItems,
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
  const groups = groupItems(matches, ({ record }) => getPropertyId(record));
  return [...groups.values()].map(visits => ({ ...visits[0]!, visitCount: visits.length }));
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
