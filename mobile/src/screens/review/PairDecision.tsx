import {
  describeDecider,
  DUPLICATE_LEVEL_LABELS,
  DUPLICATE_LEVEL_TONES,
  DUPLICATE_RESOLUTION_LABELS,
  DUPLICATE_RESULT_MESSAGES,
  type DuplicateResolution,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessments';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Card,
  ListRow,
  Notice,
  useToast,
} from '../../components/ui';
import { getErrorMessage } from '../../store/appError';
import { useResolveDuplicateMutation } from '../../store/reviewEndpoints';
import type { LocalAssessment } from '../../types/assessments';
import { MatchErrorNotice } from './MatchList';
import { describePair, describeSubmission } from './reviewText';
import { useMatches } from './useMatches';

export const RECORD_TITLES = { left: 'This record', right: 'Other record' };

export interface RecordPair {
  left: LocalAssessment;
  right: LocalAssessment;
}

/** Why the records match, or who decided on them. */
export function PairNotice({ left, right }: RecordPair): ReactNode {
  const { matches, isError, refetch } = useMatches(left.id);
  const pair = matches?.find(({ other }) => other.id === right.id);
  if (isError) return <MatchErrorNotice onRetry={refetch} />;
  if (!pair) return null;
  const attribution = describeDecider(pair);
  if (pair.resolution !== 'unresolved' && attribution !== null) {
    return (
      <Notice
        tone="success"
        title={DUPLICATE_RESOLUTION_LABELS[pair.resolution]}
        message={attribution}
      />
    );
  }
  return (
    <Notice
      tone={DUPLICATE_LEVEL_TONES[pair.level]}
      title={DUPLICATE_LEVEL_LABELS[pair.level]}
      message={describePair(pair)}
    />
  );
}

export function PairDecision({ left, right }: RecordPair): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { matches } = useMatches(left.id);
  const [resolveDuplicate, { isLoading, error }] = useResolveDuplicateMutation();
  const [isChoosingPrimary, setIsChoosingPrimary] = useState(false);
  const isDisabled = !matches || isLoading;
  const isDecided = matches?.some(
    ({ other, resolution }) => other.id === right.id && resolution !== 'unresolved',
  );

  async function saveDecision(resolution: DuplicateResolution, primary = left): Promise<void> {
    setIsChoosingPrimary(false);
    const result = await resolveDuplicate({
      primaryAssessmentId: primary.id,
      otherAssessmentId: primary === left ? right.id : left.id,
      resolution,
    });
    if (result.error) return;
    showToast(DUPLICATE_RESULT_MESSAGES[resolution]);
    if (resolution !== 'unresolved' && navigation.isFocused()) navigation.goBack();
  }

  function renderPrimaryOption(title: string, record: LocalAssessment): ReactNode {
    return (
      <Card onPress={() => saveDecision('duplicate', record)}>
        <ListRow title={title} description={describeSubmission(record)} hasChevron>
          {record.designation && <DesignationBadge designation={record.designation} />}
        </ListRow>
      </Card>
    );
  }

  return (
    <>
      {error && (
        <Notice tone="error" title="Your decision was not saved" message={getErrorMessage(error)} />
      )}
      {isDecided ? (
        <Button
          label="Undo decision"
          icon="arrow-undo-outline"
          variant="secondary"
          isDisabled={isDisabled}
          onPress={() => saveDecision('unresolved')}
        />
      ) : (
        <ButtonRow
          buttons={[
            {
              label: 'Separate',
              variant: 'secondary',
              isDisabled,
              onPress: () => saveDecision('separate'),
            },
            { label: 'Same property', isDisabled, onPress: () => setIsChoosingPrimary(true) },
          ]}
        />
      )}
      <BottomSheet
        isOpen={isChoosingPrimary}
        title="Which record counts?"
        message="The other is kept, and left out of the totals."
        onClose={() => setIsChoosingPrimary(false)}
      >
        {renderPrimaryOption(RECORD_TITLES.left, left)}
        {renderPrimaryOption(RECORD_TITLES.right, right)}
      </BottomSheet>
    </>
  );
}
