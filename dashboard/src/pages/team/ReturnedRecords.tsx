import {
  createReturnedRecordsQuery,
  describeReturnedCount,
  formatAddress,
  getLastReturnComment,
  LIMITS,
  toSiteQuery,
  type Assessment,
  type Member,
} from '@aftermark/domain';
import { Badge, Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { IoArrowUndoOutline, IoFlagOutline } from 'react-icons/io5';
import { v4 as createUuid } from 'uuid';
import { useApiMutation } from '../../api/useApiMutation';
import { useApiQuery } from '../../api/useApiQuery';
import { CorrectionButton } from '../../components/assessment/CorrectionButton';
import { DesignationBadge } from '../../components/assessment/DesignationBadge';
import { Caption } from '../../components/Caption';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { QueryState } from '../../components/QueryState';
import { useListedAddress } from '../../hooks/useListedAddress';
import { useMunicipalityName } from '../../hooks/useMunicipalityNames';
import { useRecordIncident } from '../../incident/IncidentContext';

/** The reviewer's comment becomes the request's note. */
function VisitRequestButton({ record }: { record: Assessment }): ReactNode {
  const [id, setId] = useState(() => createUuid());
  const siteQuery = useApiQuery('lookUpSite', { body: toSiteQuery(record) });
  const { address } = useListedAddress(record.incidentId, siteQuery.data?.linkedPointId);
  const { mutate, isPending } = useApiMutation('createVisitRequest', {
    isIdempotent: true,
    getSuccessMessage: () => `Requested a visit to ${formatAddress(record)}.`,
  });
  if (address?.openRequests.some(request => request.id === id)) setId(createUuid());
  if (address?.hasOpenRequest) return <Badge color="warning">Visit requested</Badge>;

  const note = getLastReturnComment(record)?.slice(0, LIMITS.visitRequestNoteLength);
  const params = { id: record.incidentId };
  return (
    <QueryState query={siteQuery} skeletonHeight={44}>
      {({ linkedPointId: addressPointId }) =>
        addressPointId === null ? (
          <Caption flex={1}>A visit request needs an address in the county’s list.</Caption>
        ) : (
          <Button
            variant="default"
            leftSection={<IoFlagOutline />}
            loading={isPending}
            onClick={() =>
              mutate({ params, body: { id, addressPointId, reason: 'second_look', note } })
            }
          >
            Request a visit
          </Button>
        )
      }
    </QueryState>
  );
}

function ReturnedRecord({ record }: { record: Assessment }): ReactNode {
  return (
    <Panel
      title={formatAddress(record)}
      actions={<DesignationBadge designation={record.designation} />}
    >
      <Caption mt={-10}>
        {useMunicipalityName(record.municipalityId)} · {useRecordIncident(record)?.name}
      </Caption>
      <Text lineClamp={3}>{getLastReturnComment(record)}</Text>
      <Group gap="xs" mt="sm">
        <CorrectionButton assessment={record} />
        <VisitRequestButton record={record} />
      </Group>
    </Panel>
  );
}

/** The records that `member` cannot resubmit once they are deactivated or a reviewer. */
export function ReturnedRecords({ member }: { member: Member }): ReactNode {
  const listQuery = useApiQuery(
    'listAssessments',
    { query: createReturnedRecordsQuery(member.id) },
    { staleTime: 0 },
  );
  return (
    <QueryState query={listQuery} skeletonHeight={22}>
      {({ assessments, cursor }) =>
        assessments.length === 0 ? (
          <Text c="dimmed">They have no returned records to fix.</Text>
        ) : (
          <Stack gap="xs">
            <Notice
              tone="warning"
              icon={IoArrowUndoOutline}
              title={`${describeReturnedCount({ assessments, cursor })}.`}
            >
              A reviewer or a deactivated member can’t resubmit. Correct each record, or send
              someone to look again. This list stays in their menu on the Team page.
            </Notice>
            {assessments.map(record => (
              <ReturnedRecord key={record.id} record={record} />
            ))}
          </Stack>
        )
      }
    </QueryState>
  );
}
