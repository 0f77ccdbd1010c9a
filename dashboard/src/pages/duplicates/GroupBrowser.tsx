import {
  createGroupDraft,
  describeGroup,
  describeGroupDecider,
  formatAddress,
  formatPropertyCount,
  isDraftDecided,
  type PropertyGroup,
} from '@aftermark/domain';
import { Badge, Button, Text } from '@mantine/core';
import { useIsMutating } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { IoPeopleOutline } from 'react-icons/io5';
import { useApiQuery } from '../../api/useApiQuery';
import { Caption } from '../../components/Caption';
import { GroupComparison } from '../../components/duplicates/GroupComparison';
import { EmptyState } from '../../components/EmptyState';
import { MasterDetail, MasterItem } from '../../components/MasterDetail';
import { Pager } from '../../components/Pager';
import { Panel } from '../../components/Panel';

interface GroupBrowserProps {
  groups: PropertyGroup[];
  nextCursor: string | null;
  emptyState: ReactNode;
  onDecided: (group: PropertyGroup) => void;
}

interface GroupSelection {
  /** Any visit of the group, whose own id changes with its primary. */
  visitId: string;
  index: number;
  /** Whether the user's own decision or undo has succeeded since the group was opened. */
  hasOwnChange: boolean;
}

function GroupSummary({ group }: { group: PropertyGroup }): ReactNode {
  const draft = createGroupDraft(group);
  return (
    <>
      <Text fw={600}>{formatAddress(group)}</Text>
      <Caption>{describeGroup(draft)}</Caption>
      {group.needsDecision && group.hasDisagreement && (
        <Badge color="warning" mt="xxs">
          Visits disagree
        </Badge>
      )}
      {isDraftDecided(draft) && (
        <Badge color="success" mt="xxs">
          Confirmed as {formatPropertyCount(draft.partition.length)}
        </Badge>
      )}
    </>
  );
}

function RemovedGroupNotice({
  visitId,
  action,
}: {
  visitId: string;
  action: ReactNode;
}): ReactNode {
  const group = useApiQuery('getProperty', { params: { id: visitId } }, { staleTime: 0 }).data;
  return (
    <Panel>
      <EmptyState
        icon={IoPeopleOutline}
        title="This group has left the list"
        description={
          (group && describeGroupDecider(group)) ?? 'Someone changed it while it was open.'
        }
        action={action}
      />
    </Panel>
  );
}

/**
 * Only the user's own decision opens the next group. A live update therefore never replaces the
 * group just before a click.
 */
export function GroupBrowser({
  groups,
  nextCursor,
  emptyState,
  onDecided,
}: GroupBrowserProps): ReactNode {
  const [selection, setSelection] = useState<GroupSelection | null>(null);
  const isMutating = useIsMutating() > 0;
  const currentGroup = groups.find(({ visits }) =>
    visits.some(({ id }) => id === selection?.visitId),
  );
  const pager = <Pager nextCursor={nextCursor} />;

  function openGroup(index: number): void {
    const group = groups[index] ?? groups.at(-1);
    setSelection(group ? { visitId: group.id, index, hasOwnChange: false } : null);
  }

  function markOwnChange(): void {
    setSelection(current =>
      current && current === selection ? { ...current, hasOwnChange: true } : current,
    );
  }

  if (!selection) {
    if (groups.length > 0) openGroup(0);
    return (
      <>
        <Panel>{emptyState}</Panel>
        {pager}
      </>
    );
  }
  if (!currentGroup && selection.hasOwnChange) openGroup(selection.index);

  const detail = currentGroup ? (
    <GroupComparison
      key={selection.visitId}
      group={currentGroup}
      onDecided={group => {
        markOwnChange();
        onDecided(group);
      }}
      onUndone={markOwnChange}
    />
  ) : (
    !isMutating && (
      <RemovedGroupNotice
        visitId={selection.visitId}
        action={
          <Button onClick={() => openGroup(selection.index)}>
            {groups.length > 0 ? 'Next group' : 'Done'}
          </Button>
        }
      />
    )
  );
  if (groups.length === 0) return detail;

  const items = groups.map((group, index) => (
    <MasterItem key={group.id} isCurrent={group === currentGroup} onOpen={() => openGroup(index)}>
      <GroupSummary group={group} />
    </MasterItem>
  ));
  return (
    <MasterDetail listLabel="Groups" items={items} listFooter={pager}>
      {detail}
    </MasterDetail>
  );
}
