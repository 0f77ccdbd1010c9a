import {
  describeDecider,
  DUPLICATE_REASON_DESCRIPTIONS,
  DUPLICATE_RESOLUTION_LABELS,
  DUPLICATE_RESULT_MESSAGES,
  getOtherAssessment,
  type DuplicatePair,
} from '@aftermark/domain';
import { Button, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/useApiMutation';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';
import { Panel } from '../Panel';
import { describeMatch, PAIR_LABELS } from './describePair';
import { PairBadge } from './PairBadge';
import { UndoDecisionButton } from './UndoDecisionButton';

interface PairDecisionProps {
  pair: DuplicatePair;
  onResolved?: () => void;
}

function describeDecision(pair: DuplicatePair): string {
  const attribution = describeDecider(pair);
  if (pair.resolution !== 'duplicate') return attribution ?? 'Are they one property?';
  const primaryLabel = PAIR_LABELS[pair.primaryAssessmentId === pair.earlier.id ? 0 : 1];
  return `Record ${primaryLabel} was chosen to count. ${attribution}`;
}

export function PairDecision({ pair, onResolved }: PairDecisionProps): ReactNode {
  const { mutate, isPending, isSuccess } = useApiMutation('resolveDuplicate', {
    getSuccessMessage: (_response, { body }) => DUPLICATE_RESULT_MESSAGES[body.resolution],
    onSuccess: onResolved,
  });

  function renderChoice(resolution: 'duplicate' | 'separate', primaryIndex: 0 | 1): ReactNode {
    const isDuplicate = resolution === 'duplicate';
    const primaryAssessmentId = (primaryIndex === 0 ? pair.earlier : pair.later).id;
    const otherAssessmentId = getOtherAssessment(pair, primaryAssessmentId).id;
    return (
      <Button
        flex={{ base: 'auto', lg: 'none' }}
        // The emphasized choice is the one that the totals already assume.
        variant={isDuplicate === (pair.level === 'likely') ? 'filled' : 'default'}
        disabled={isPending || isSuccess}
        onClick={ignoreRepeatClicks(() =>
          mutate({ body: { primaryAssessmentId, otherAssessmentId, resolution } }),
        )}
      >
        {DUPLICATE_RESOLUTION_LABELS[resolution]}
        {isDuplicate && `, count ${PAIR_LABELS[primaryIndex]}`}
      </Button>
    );
  }

  return (
    <Panel>
      <Group gap="xs">
        <Title order={2} fz="xl">
          {describeMatch(pair)}
        </Title>
        <PairBadge pair={pair} />
      </Group>
      <Text c="dimmed" mt="xxs">
        {DUPLICATE_REASON_DESCRIPTIONS[pair.reason]} {describeDecision(pair)}
      </Text>
      <Group gap="xs" mt="sm">
        {pair.resolution === 'unresolved' ? (
          <>
            {renderChoice('duplicate', 0)}
            {renderChoice('duplicate', 1)}
            {renderChoice('separate', 0)}
          </>
        ) : (
          <UndoDecisionButton pair={pair}>Undo decision</UndoDecisionButton>
        )}
      </Group>
    </Panel>
  );
}
