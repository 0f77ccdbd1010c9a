import {
  describeDisagreement,
  describeDraft,
  describeGroup,
  describeGroupDecider,
  describeOpenMatches,
  DUPLICATE_RESOLUTION_LABELS,
  formatPropertyCount,
  isDraftDecided,
  joinAllVisits,
  separateAllVisits,
  toDecisionRequest,
  type GroupDraft,
  type PropertyGroup,
} from '@aftermark/domain';
import { Button, Group, SegmentedControl, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoGitCompareOutline } from 'react-icons/io5';
import { ignoreRepeatClicks } from '../ignoreRepeatClicks';
import { Notice } from '../Notice';
import { Panel } from '../Panel';
import { UndoDecisionButton } from './UndoDecisionButton';
import { useDecisionMutation } from './useDecisionMutation';

const RESOLUTION_OPTIONS = (['duplicate', 'separate'] as const).map(value => ({
  value,
  label: DUPLICATE_RESOLUTION_LABELS[value],
}));

interface GroupDecisionProps {
  draft: GroupDraft;
  isStale: boolean;
  onChange: (draft: GroupDraft) => void;
  onDecided?: (group: PropertyGroup) => void;
  onUndone?: () => void;
}

function getResolution({ partition, visits }: GroupDraft): string {
  if (partition.length === 1) return 'duplicate';
  return partition.length === visits.length ? 'separate' : '';
}

export function GroupDecision({
  draft,
  isStale,
  onChange,
  onDecided,
  onUndone,
}: GroupDecisionProps): ReactNode {
  const { mutate, isPending, isSuccess } = useDecisionMutation(onDecided);
  const isDecided = isDraftDecided(draft);
  const disagreement = describeDisagreement(draft.visits);

  return (
    <Panel>
      <Stack gap="sm">
        <div>
          <Title order={2} fz="xl">
            {describeGroup(draft)}
          </Title>
          <Text c="dimmed">
            {[describeOpenMatches(draft), describeGroupDecider(draft.group)]
              .filter(Boolean)
              .join(' ')}
          </Text>
        </div>
        {disagreement && draft.group.needsDecision && (
          <Notice
            tone="warning"
            icon={IoGitCompareOutline}
            title="The visits disagree on the designation."
          >
            {disagreement}
          </Notice>
        )}
        <Group gap="xs" justify="space-between">
          <SegmentedControl
            aria-label="Decision"
            data={RESOLUTION_OPTIONS}
            value={getResolution(draft)}
            onChange={value =>
              onChange((value === 'duplicate' ? joinAllVisits : separateAllVisits)(draft))
            }
          />
          {isDecided ? (
            <UndoDecisionButton group={draft.group} disabled={isStale} onUndone={onUndone}>
              Undo decision
            </UndoDecisionButton>
          ) : (
            <Button
              flex={{ base: 'auto', xs: 'none' }}
              loading={isPending}
              disabled={isStale || isSuccess || draft.visits.length < 2}
              onClick={ignoreRepeatClicks(() => mutate(toDecisionRequest(draft)))}
            >
              Confirm {formatPropertyCount(draft.partition.length)}
            </Button>
          )}
        </Group>
        <Text role="status" aria-label="Result">
          {describeDraft(draft)}
        </Text>
      </Stack>
    </Panel>
  );
}
