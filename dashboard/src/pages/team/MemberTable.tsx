import {
  describeUnsentWork,
  isSyncOverdue,
  formatDateTime,
  formatElapsedTime,
  MEMBER_STATUS_LABELS,
  ROLE_LABELS,
  type Device,
  type Member,
} from '@aftermark/domain';
import { Avatar, Badge, Box, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudDoneOutline, IoCloudUploadOutline } from 'react-icons/io5';
import { Caption, CaptionedText } from '../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { Panel } from '../../components/Panel';
import { MemberMenu } from './MemberMenu';

function UnsentWorkBadge({ device }: { device: Device }): ReactNode {
  const unsentWork = describeUnsentWork([device]);
  return unsentWork ? (
    <Badge color="info" leftSection={<IoCloudUploadOutline size={14} />}>
      Unsent: {unsentWork}
    </Badge>
  ) : (
    <Badge color="success" leftSection={<IoCloudDoneOutline size={14} />}>
      All sent
    </Badge>
  );
}

function PhoneList({ member, nowMs }: { member: Member; nowMs: number }): ReactNode {
  if (member.devices.length === 0) return <Text c="dimmed">No phone has synced</Text>;
  return (
    <Stack gap="xs">
      {member.devices.map((device, index) => (
        <Group key={device.id} gap="xxs">
          <Box w="11rem">
            <Text title={formatDateTime(device.lastSyncAt)}>
              Synced {formatElapsedTime(device.lastSyncAt, nowMs)}
            </Text>
            <Caption>
              {device.model} · {device.appVersion}
            </Caption>
          </Box>
          <UnsentWorkBadge device={device} />
          {index === 0 && isSyncOverdue(member, nowMs) && (
            <Badge color="warning">Not heard from</Badge>
          )}
        </Group>
      ))}
    </Stack>
  );
}

function MemberRole({ member: { active, role } }: { member: Member }): ReactNode {
  return active ? (
    ROLE_LABELS[role]
  ) : (
    <Badge color="mutedText">{MEMBER_STATUS_LABELS.deactivated}</Badge>
  );
}

export function MemberTable({ members, nowMs }: { members: Member[]; nowMs: number }): ReactNode {
  const columns: Column<Member>[] = [
    {
      header: 'Member',
      width: '30%',
      renderCell: member => (
        <Group gap="sm" wrap="nowrap">
          <Avatar
            name={member.displayName}
            color={member.active ? 'accent' : 'mutedText'}
            visibleFrom="xs"
            aria-hidden
          />
          <Box style={{ overflowWrap: 'anywhere' }}>
            <CaptionedText caption={member.email}>{member.displayName}</CaptionedText>
            <Stack hiddenFrom="md" gap="xxs" mt="xxs">
              <MemberRole member={member} />
              <PhoneList member={member} nowMs={nowMs} />
            </Stack>
          </Box>
        </Group>
      ),
    },
    {
      header: 'Role',
      width: '16%',
      visibleFrom: 'md',
      renderCell: member => <MemberRole member={member} />,
    },
    {
      header: 'Phones',
      visibleFrom: 'md',
      renderCell: member => <PhoneList member={member} nowMs={nowMs} />,
    },
    { ...ACTIONS_COLUMN, renderCell: member => <MemberMenu member={member} /> },
  ];
  return (
    <Panel title="Members" isFlush>
      <DataTable label="Members" columns={columns} rows={members} />
    </Panel>
  );
}
