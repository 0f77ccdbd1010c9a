import {
  DUPLICATE_REASON_DESCRIPTIONS,
  DUPLICATE_RESOLUTION_LABELS,
  formatDateTime,
  type DuplicatePair,
} from '@aftermark/domain';
import { Button, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/useApiMutation';
import { Panel } from '../Panel';
import { describeMatch, PAIR_LABELS } from './describePair';
import { PairBadge } from './PairBadge';
import { UndoDecisionButton } from './UndoDecisionButton';

interface PairDecisionProps {
  pair: DuplicatePair;
  onResolved?: () => void;
}

function describeDecision({
  earlier,
  resolution,
  primaryAssessmentId,
  resolvedByName,
  resolvedAt,
}: DuplicatePair): string {
  if (resolvedAt === null) return 'Are they one property?';
  const attribution = `Decided by ${resolvedByName} on ${formatDateTime(resolvedAt)}.`;
  const primaryLabel = PAIR_LABELS[primaryAssessmentId === earlier.id ? 0 : 1];
  return resolution === 'duplicate'
    ? `Record ${primaryLabel} was chosen to count. ${attribution}`
    : attribution;
}

export function PairDecision({ pair, onResolved }: PairDecisionProps): ReactNode {
  const { earlier, later } = pair;
  const { mutate, isPending, isSuccess } = useApiMutation('resolveDuplicate', {
    getSuccessMessage: (_response, { body }) =>
      `Saved: ${DUPLICATE_RESOLUTION_LABELS[body.resolution].toLowerCase()}.`,
    onSuccess: onResolved,
  });
  const choices = [
    {
      label: `${DUPLICATE_RESOLUTION_LABELS.duplicate}, count ${PAIR_LABELS[0]}`,
      resolution: 'duplicate',
      primary: earlier,
      other: later,
    },
    {
      label: `${DUPLICATE_RESOLUTION_LABELS.duplicate}, count ${PAIR_LABELS[1]}`,
      resolution: 'duplicate',
      primary: later,
      other: earlier,
    },
    {
      label: DUPLICATE_RESOLUTION_LABELS.separate,
      resolution: 'separate',
      primary: earlier,
      other: later,
    },
  ] as const;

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
          choices.map(({ label, resolution, primary, other }) => (
            <Button
              key={label}
              flex={{ base: 'auto', lg: 'none' }}
              variant={resolution === 'duplicate' ? 'filled' : 'default'}
              disabled={isPending || isSuccess}
              onClick={() =>
                mutate({
                  body: {
                    primaryAssessmentId: primary.id,
                    otherAssessmentId: other.id,
                    resolution,
                  },
                })
              }
            >
              {label}
            </Button>
          ))
        ) : (
          <UndoDecisionButton pair={pair}>Undo decision</UndoDecisionButton>
        )}
      </Group>
    </Panel>
  );
}
