import { getPropertyId, type Designation } from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Caption,
  Column,
  Divider,
  type ButtonProps,
} from '../../../components/ui';
import { useNowMs } from '../../../hooks/useNowMs';
import type { DuplicateMatch } from '../../../types/addresses';
import { MatchCards } from './MatchCards';
import { describeMatch, describeSamePropertyResult } from './matchText';
import { UnitLabelSheet } from './UnitLabelSheet';

/** More cards would push the answers off a small screen. */
const INITIAL_CARD_COUNT = 2;

export interface DuplicateSheetProps {
  bestMatch: DuplicateMatch;
  /** Further matches of the same level. "Separate" applies to all of them. */
  otherMatches: DuplicateMatch[];
  /** Of the record being submitted. */
  designation: Designation | null;
  onConfirmSame: (assessmentId: string) => void;
  onConfirmSeparate: (unit?: string) => void;
  onClose: () => void;
}

function AnswerButton({ result, ...buttonProps }: ButtonProps & { result: string }): ReactNode {
  return (
    <Column gap="xs">
      <Button {...buttonProps} />
      <Caption isCentered>{result}</Caption>
    </Column>
  );
}

/** Whether naming any one of `matches` groups the record with all of them. */
function isOneProperty(matches: DuplicateMatch[]): boolean {
  return (
    matches.every(({ reason }) => reason === 'same_address' || reason === 'similar_address') ||
    new Set(matches.map(({ record }) => getPropertyId(record))).size === 1
  );
}

export function DuplicateSheet({
  bestMatch,
  otherMatches,
  designation,
  onConfirmSame,
  onConfirmSeparate,
  onClose,
}: DuplicateSheetProps): ReactNode {
  const navigation = useNavigation();
  const nowMs = useNowMs();
  const [step, setStep] = useState<'question' | 'unit' | 'record'>('question');
  const matches = [bestMatch, ...otherMatches];
  const isLikely = bestMatch.level === 'likely';
  const needsUnitLabel = bestMatch.reason === 'same_address';

  function openRecord(assessmentId: string): void {
    onClose();
    navigation.navigate('AssessmentDetail', { assessmentId });
  }

  if (step === 'unit') {
    return (
      <UnitLabelSheet
        existingUnit={bestMatch.record.unit}
        onSubmit={onConfirmSeparate}
        onClose={() => setStep('question')}
      />
    );
  }
  if (step === 'record') {
    return (
      <BottomSheet
        key={step}
        isOpen
        title="Same as which one?"
        message="Your visit is submitted and added to the record that you tap."
        onClose={() => setStep('question')}
      >
        <MatchCards matches={matches} initialCount={matches.length} onPress={onConfirmSame} />
      </BottomSheet>
    );
  }

  const sameAnswer = {
    label: 'Same property',
    result: describeSamePropertyResult(designation, matches),
    onPress: () =>
      isOneProperty(matches) ? onConfirmSame(bestMatch.record.id) : setStep('record'),
  };
  const separateAnswer = needsUnitLabel
    ? {
        label: 'This is a separate unit',
        result: 'You label it, and it counts on its own.',
        onPress: () => setStep('unit'),
      }
    : {
        label: 'Separate property',
        result: 'Yours is submitted, and counts on its own.',
        onPress: () => onConfirmSeparate(),
      };
  return (
    <BottomSheet
      key={step}
      isOpen
      title={isLikely ? 'Already assessed?' : 'A separate property?'}
      icon={isLikely ? 'copy' : 'home'}
      tone={isLikely ? 'warning' : 'accent'}
      message={describeMatch(bestMatch, nowMs)}
      onClose={onClose}
    >
      <MatchCards matches={matches} initialCount={INITIAL_CARD_COUNT} onPress={openRecord} />
      <AnswerButton {...(isLikely ? sameAnswer : separateAnswer)} />
      <AnswerButton {...(isLikely ? separateAnswer : sameAnswer)} variant="secondary" />
      <Column gap="xs">
        <Divider />
        <ButtonRow
          buttons={[
            {
              label: 'Open existing record',
              variant: 'text',
              isCompact: true,
              onPress: () => openRecord(bestMatch.record.id),
            },
            { label: 'Keep editing', variant: 'text', isCompact: true, onPress: onClose },
          ]}
        />
      </Column>
    </BottomSheet>
  );
}
