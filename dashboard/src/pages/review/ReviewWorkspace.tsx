import {
  formatAddress,
  formatCount,
  getOpenDuplicateLevel,
  listRecordWarnings,
  REVIEW_RULES,
  type Assessment,
} from '@aftermark/domain';
import { Badge, Box, Center, Checkbox, Flex, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { MasterDetail, MasterItem } from '../../components/MasterDetail';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { useIncident } from '../../incident/IncidentContext';
import { useSession } from '../../session/SessionContext';
import { BulkApproveButton } from './BulkApproveButton';
import { CurrentRecord } from './CurrentRecord';
import type { ReviewQueue } from './useReviewQueue';

interface ReviewWorkspaceProps {
  queue: ReviewQueue;
  pager: ReactNode;
}

export function ReviewWorkspace({ queue, pager }: ReviewWorkspaceProps): ReactNode {
  const { startDate } = useIncident();
  const canApprove = useSession().user.role === REVIEW_RULES.approve.role;
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  function countWarnings(assessment: Assessment): number {
    const hasCountingWarning = !assessment.isCounted || getOpenDuplicateLevel(assessment) !== null;
    return listRecordWarnings(assessment, startDate).length + Number(hasCountingWarning);
  }

  function toggleSelection(assessmentId: string): void {
    setSelectedIds(ids =>
      ids.includes(assessmentId) ? ids.filter(id => id !== assessmentId) : [...ids, assessmentId],
    );
  }

  const selectable = queue.assessments.filter(assessment => countWarnings(assessment) === 0);
  const selection = selectable.filter(({ id }) => selectedIds.includes(id));

  const selectionBar = (
    <Flex direction="row-reverse" justify="space-between" align="center" mih={44} pr="sm">
      <Checkbox
        label={selection.length > 0 ? 'Clear' : 'Select all without warnings'}
        labelPosition="left"
        disabled={selectable.length === 0}
        checked={selection.length > 0}
        indeterminate={selection.length > 0 && selection.length < selectable.length}
        onChange={() => setSelectedIds(selection.length > 0 ? [] : selectable.map(({ id }) => id))}
      />
      <BulkApproveButton
        selection={selection}
        onApproved={approved => {
          setSelectedIds([]);
          queue.removeReviewed(approved);
        }}
      />
    </Flex>
  );

  const items = queue.assessments.map(assessment => {
    const { id, photos, designation } = assessment;
    const address = formatAddress(assessment);
    const warningCount = countWarnings(assessment);
    const checkbox = (
      <Center component="label" w={44} h={44}>
        <Checkbox
          aria-label={`Select ${address}`}
          checked={selectedIds.includes(id)}
          onChange={() => toggleSelection(id)}
        />
      </Center>
    );
    return (
      <MasterItem
        key={id}
        isCurrent={id === queue.currentId}
        onOpen={() => queue.openRecord(id)}
        control={canApprove && warningCount === 0 && checkbox}
      >
        <Group gap="sm" wrap="nowrap">
          <PhotoImage photo={photos[0]} size="icon" w={48} h={48} flex="none" bdrs="sm" />
          <Box miw={0}>
            <Text fw={600} mb="xxs">
              {address}
            </Text>
            <Group gap="xxs">
              <DesignationBadge designation={designation} />
              {warningCount > 0 && (
                <Badge color="warning">{formatCount(warningCount, 'warning')}</Badge>
              )}
            </Group>
          </Box>
        </Group>
      </MasterItem>
    );
  });

  return (
    <MasterDetail
      listLabel="Review queue"
      listHeader={canApprove && selectionBar}
      items={items}
      listFooter={pager}
    >
      {queue.currentId && (
        <CurrentRecord key={queue.currentId} assessmentId={queue.currentId} queue={queue} />
      )}
    </MasterDetail>
  );
}
