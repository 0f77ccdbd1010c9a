import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '../../../components/ui';
import { useNowMs } from '../../../hooks/useNowMs';
import type { DuplicateMatch } from '../../../types/addresses';
import { MatchCards } from './MatchCards';
import { describeMatch } from './matchText';

interface NearbyRecordsNoticeProps {
  matches: DuplicateMatch[];
  onSameProperty: () => void;
}

/** The warning for records that are close but distinct. The submit button below it confirms them. */
export function NearbyRecordsNotice({
  matches,
  onSameProperty,
}: NearbyRecordsNoticeProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  if (!matches[0]) return null;
  const sameAction = { label: 'Is it the same property?', onPress: onSameProperty };
  return (
    <Notice
      tone="accent"
      icon="home"
      title="Assessed nearby"
      message={`${describeMatch(matches[0], nowMs)} Check that yours is not a duplicate.`}
      secondaryAction={matches.some(match => match.canBeSameProperty) ? sameAction : undefined}
    >
      <MatchCards
        matches={matches}
        initialCount={1}
        onPress={assessmentId => navigation.navigate('AssessmentDetail', { assessmentId })}
      />
    </Notice>
  );
}
