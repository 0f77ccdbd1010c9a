import {
  canReviewAssessment,
  findCoverPhoto,
  formatAddress,
  formatCount,
  getDuplicateBadgeLevel,
  listRecordWarnings,
  REVIEW_RULES,
  toggleItem,
  type CheckedAssessment,
} from '@aftermark/domain';
import { Badge, Box, Center, Checkbox, Flex, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { DuplicateBadge } from '../../components/assessment/StatusBadges';
import { MasterDetail, MasterItem } from '../../components/MasterDetail';
import { PhotoImage } from '../../components/photos/PhotoImage';
import { useIncident } from '../../incident/IncidentContext';
import { useSession } from '../../session/SessionContext';
import { BulkApproveButton } from './BulkApproveButton';
import { CurrentRecord } from './CurrentRecord';
import { getRevisionKey, type ReviewQueue } from './useReviewQueue';

interface ReviewWorkspaceProps {
  queue: ReviewQueue;
  pager: ReactNode;
}

export function ReviewWorkspace({ queue, pager }: ReviewWorkspaceProps): ReactNode {
  const { startDate } = useIncident();
  const { user } = useSession();
  const canApprove = user.role === REVIEW_RULES.approve.role;
  // The keys include the version, so a record that changes leaves the selection.
  const [selectedKeys, setSelectedKeys] = useState<string[]>([]);

  function countWarnings(assessment: CheckedAssessment): number {
    return listRecordWarnings(assessment, startDate).length;
  }

  const selectable = queue.assessments.filter(
    assessment =>
      canReviewAssessment(assessment, user, 'approve') &&
      countWarnings(assessment) === 0 &&
      !assessment.supersedesId &&
      !getDuplicateBadgeLevel(assessment),
  );
  const selection = selectable.filter(record => selectedKeys.includes(getRevisionKey(record)));

  const selectionBar = (
    <Flex direction="row-reverse" justify="space-between" align="center" mih={44} pr="sm">
      <Checkbox
        label={selection.length > 0 ? 'Clear' : 'Select all without warnings'}
        labelPosition="left"
        disabled={selectable.length === 0}
        checked={selection.length > 0}
        indeterminate={selection.length > 0 && selection.length < selectable.length}
        onChange={() => setSelectedKeys(selection.length > 0 ? [] : selectable.map(getRevisionKey))}
      />
      <BulkApproveButton
        selection={selection}
        onApproved={approved => {
          setSelectedKeys([]);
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
          checked={selection.includes(assessment)}
          onChange={() => setSelectedKeys(keys => toggleItem(keys, getRevisionKey(assessment)))}
        />
      </Center>
    );
    return (
      <MasterItem
        key={id}
        isCurrent={id === queue.currentId}
        onOpen={() => queue.openRecord(id)}
        control={canApprove && selectable.includes(assessment) && checkbox}
      >
        <Group gap="sm" wrap="nowrap">
          <PhotoImage
            photo={findCoverPhoto(assessment) ?? photos[0]}
            size="icon"
            w={48}
            h={48}
            flex="none"
            bdrs="sm"
          />
          <Box miw={0}>
            <Text fw={600} mb="xxs">
              {address}
            </Text>
            <Group gap="xxs">
              <DesignationBadge designation={designation} />
              <DuplicateBadge assessment={assessment} />
              {assessment.supersedesId && <Badge color="info">Correction</Badge>}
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
