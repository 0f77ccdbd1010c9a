import { Button, Skeleton, type ButtonProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/useApiQuery';
import { Dialog } from '../Dialog';
import { QueryState } from '../QueryState';
import { GroupComparison, type GroupComparisonProps } from './GroupComparison';

interface GroupDialogProps extends Omit<GroupComparisonProps, 'group'> {
  title: string;
  visitId: string;
  onClose: () => void;
}

/** The comparison keeps the version that it opens with, so it waits for a fresh read. */
export function GroupDialog({
  title,
  visitId,
  onClose,
  ...comparisonProps
}: GroupDialogProps): ReactNode {
  const groupQuery = useApiQuery('getProperty', { params: { id: visitId } }, { staleTime: 0 });
  return (
    <Dialog title={title} size={920} onClose={onClose}>
      {groupQuery.isFetchedAfterMount ? (
        <QueryState query={groupQuery}>
          {group => <GroupComparison group={group} {...comparisonProps} />}
        </QueryState>
      ) : (
        <Skeleton height={480} role="progressbar" aria-label="Loading" />
      )}
    </Dialog>
  );
}

export function CompareVisitsButton({
  visitId,
  ...buttonProps
}: ButtonProps & { visitId: string }): ReactNode {
  const [isOpen, { open, close }] = useDisclosure();
  return (
    <>
      <Button variant="default" onClick={open} {...buttonProps}>
        Compare visits
      </Button>
      {isOpen && (
        <GroupDialog title="Compare visits" visitId={visitId} onDecided={close} onClose={close} />
      )}
    </>
  );
}
