import {
  buildExclusion,
  describeExclusionEffect,
  EXCLUSION_REASON_LABELS,
  EXCLUSION_REASONS,
  type Assessment,
  type Exclusion,
  type ExclusionReason,
} from '@aftermark/domain';
import { Menu } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoAddCircleOutline, IoRemoveCircleOutline } from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ActionMenu } from '../ActionMenu';
import { Caption } from '../Caption';

interface ExclusionMenuProps {
  assessment: Assessment;
  onExcluded?: () => void;
}

/** Mounts when the menu opens, and keeps that version: a live update swaps no item under the pointer. */
function ExclusionItems(props: {
  assessment: Assessment;
  onSelect: (exclusion: Exclusion) => void;
}): ReactNode {
  const [assessment] = useState(props.assessment);
  const setReason = (reason: ExclusionReason | null): void =>
    props.onSelect(buildExclusion(assessment, reason));

  return assessment.exclusionReason ? (
    <Menu.Item leftSection={<IoAddCircleOutline />} onClick={() => setReason(null)}>
      Include in totals again
    </Menu.Item>
  ) : (
    <>
      <Menu.Label>Exclude from totals</Menu.Label>
      {EXCLUSION_REASONS.map(reason => (
        <Menu.Item
          key={reason}
          leftSection={<IoRemoveCircleOutline />}
          aria-label={`Exclude: ${EXCLUSION_REASON_LABELS[reason]}. ${describeExclusionEffect(assessment, reason)}`}
          onClick={() => setReason(reason)}
        >
          {EXCLUSION_REASON_LABELS[reason]}
          <Caption maw="15rem">{describeExclusionEffect(assessment, reason)}</Caption>
        </Menu.Item>
      ))}
    </>
  );
}

export function ExclusionMenu({ assessment, onExcluded }: ExclusionMenuProps): ReactNode {
  const { mutate } = useApiMutation('setExclusion', {
    isIdempotent: true,
    getSuccessMessage: ({ exclusionReason }) =>
      exclusionReason
        ? `Excluded. ${describeExclusionEffect(assessment, exclusionReason)}`
        : 'No longer excluded.',
    onSuccess: ({ exclusionReason }) => exclusionReason && onExcluded?.(),
  });
  return (
    <ActionMenu label="More actions">
      <ExclusionItems
        assessment={assessment}
        onSelect={body => mutate({ params: { id: assessment.id }, body })}
      />
    </ActionMenu>
  );
}
