// A live update can deliver a colleague's decision just before a click. Deciding therefore stays
// disabled until the user has acknowledged each change that they did not make.
import { describeGroupDecider, type PropertyGroup, type RouteName } from '@aftermark/domain';
import { Button } from '@mantine/core';
import { useIsMutating, useMutationState } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { Notice } from '../Notice';

const GROUP_ROUTE_NAMES: RouteName[] = ['decideProperty', 'undoPropertyDecision', 'setExclusion'];

interface SeenGroup {
  seenVersion: string;
  isStale: boolean;
  /** Says who acted, and takes the acknowledgment. */
  changeNotice: ReactNode;
}

/** When the user last sent a change to a group, among the requests with `status` or among all. */
function useRequestTimeMs(status?: 'success'): number {
  const submissionTimesMs = useMutationState({
    filters: {
      status,
      predicate: ({ options }) => GROUP_ROUTE_NAMES.some(name => name === options.mutationKey?.[0]),
    },
    select: ({ state }) => state.submittedAt,
  });
  return Math.max(0, ...submissionTimesMs);
}

function describeChange(seenGroup: PropertyGroup, group: PropertyGroup): string | null {
  const seenTime = seenGroup.decision?.decidedAt ?? '';
  const currentTime = group.decision?.decidedAt ?? '';
  if (currentTime === seenTime) return 'A visit was added, changed or excluded.';
  return currentTime > seenTime
    ? describeGroupDecider(group)
    : 'Its last decision no longer stands.';
}

export function useSeenGroup(group: PropertyGroup): SeenGroup {
  const isMutating = useIsMutating() > 0;
  const requestTimeMs = useRequestTimeMs();
  const ownChangeTimeMs = useRequestTimeMs('success');
  const [seen, setSeen] = useState({ group, requestTimeMs });
  const acknowledgeChange = (): void => setSeen({ group, requestTimeMs });
  const isStale = group.groupVersion !== seen.group.groupVersion;
  if (isStale && ownChangeTimeMs > seen.requestTimeMs) acknowledgeChange();

  const changeNotice = isStale && !isMutating && (
    <Notice
      tone="error"
      icon={IoPeopleOutline}
      title="This property changed while it was open."
      action={
        <Button variant="default" onClick={acknowledgeChange}>
          Continue
        </Button>
      }
    >
      {describeChange(seen.group, group)}
    </Notice>
  );
  return { seenVersion: seen.group.groupVersion, isStale, changeNotice };
}
