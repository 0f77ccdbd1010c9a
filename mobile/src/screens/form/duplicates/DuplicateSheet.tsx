import { DUPLICATE_LEVEL_TONES, DUPLICATE_REASON_LABELS, formatCount } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { AssessmentCard } from '../../../components/assessments';
import { AppText, Badge, BottomSheet, Button, Column } from '../../../components/ui';
import { useNowMs } from '../../../hooks/useNowMs';
import type { DuplicateMatch } from '../../../types/addresses';
import { describeMatch } from './describeMatch';
import { UnitLabelSheet } from './UnitLabelSheet';

/** More cards would push the actions off a small screen. */
const MAX_CARD_COUNT = 2;

export interface DuplicateSheetProps {
  bestMatch: DuplicateMatch;
  /** Further matches of the same level. The assessor's answer applies to all of them. */
  otherMatches: DuplicateMatch[];
  onConfirmSeparate: (unit?: string) => void;
  onConfirmSecondVisit: () => void;
  onClose: () => void;
}

function MatchCard({ match, onPress }: { match: DuplicateMatch; onPress: () => void }): ReactNode {
  const { record, level, reason } = match;
  const photoCount = record.photoCount > 0 ? formatCount(record.photoCount, 'photo') : null;
  return (
    <AssessmentCard
      assessment={record}
      details={[record.municipalityName, photoCount]}
      coverPhoto={record.coverPhoto}
      onPress={onPress}
    >
      <Badge label={DUPLICATE_REASON_LABELS[reason]} tone={DUPLICATE_LEVEL_TONES[level]} />
    </AssessmentCard>
  );
}

export function DuplicateSheet({
  bestMatch,
  otherMatches,
  onConfirmSeparate,
  onConfirmSecondVisit,
  onClose,
}: DuplicateSheetProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const matches = [bestMatch, ...otherMatches];
  const hiddenCount = matches.length - MAX_CARD_COUNT;
  const isLikely = bestMatch.level === 'likely';
  const isSameSite = bestMatch.reason === 'other_unit' || bestMatch.reason === 'other_structure';
  const separateKind = isSameSite ? 'unit' : 'property';

  function openRecord({ record }: DuplicateMatch): void {
    onClose();
    navigation.navigate('AssessmentDetail', { assessmentId: record.id });
  }

  function confirmSeparate(): void {
    if (bestMatch.reason === 'same_address') setIsUnitSheetOpen(true);
    else onConfirmSeparate();
  }

  if (isUnitSheetOpen) {
    return (
      <UnitLabelSheet
        existingUnit={bestMatch.record.unit}
        onSubmit={onConfirmSeparate}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    );
  }

  const openButton = (
    <Button
      label="Open existing record"
      icon="open-outline"
      variant={isLikely ? 'primary' : 'secondary'}
      onPress={() => openRecord(bestMatch)}
    />
  );
  return (
    <BottomSheet
      isOpen
      title={isLikely ? 'Already assessed?' : `A separate ${separateKind}?`}
      icon={isLikely ? 'copy' : 'home'}
      tone={isLikely ? 'warning' : 'accent'}
      message={describeMatch(bestMatch, nowMs)}
      onClose={onClose}
    >
      {matches.slice(0, MAX_CARD_COUNT).map(match => (
        <MatchCard key={match.record.id} match={match} onPress={() => openRecord(match)} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="mutedText" isCentered>
          And {formatCount(hiddenCount, 'more record')}
        </AppText>
      )}
      <Column gap="sm">
        {isLikely ? (
          <>
            {openButton}
            <Button label="This is a separate unit" variant="secondary" onPress={confirmSeparate} />
            <Button
              label="Submit as a second visit"
              variant="secondary"
              onPress={onConfirmSecondVisit}
            />
          </>
        ) : (
          <>
            <Button label={`Submit as a separate ${separateKind}`} onPress={confirmSeparate} />
            {openButton}
          </>
        )}
        <Button label="Keep editing" variant="text" onPress={onClose} />
      </Column>
    </BottomSheet>
  );
}
