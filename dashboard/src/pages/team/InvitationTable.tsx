import {
  describeInvitationRevocation,
  formatDate,
  getMemberStatus,
  MEMBER_STATUS_LABELS,
  MEMBER_STATUS_TONES,
  ROLE_LABELS,
  type Member,
} from '@aftermark/domain';
import { Badge, Box, Menu, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCloseCircleOutline, IoMailOutline } from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ActionMenu } from '../../components/ActionMenu';
import { Caption } from '../../components/Caption';
import { ACTIONS_COLUMN, DataTable, type Column } from '../../components/DataTable';
import { ConfirmDialog } from '../../components/FormDialog';
import { Panel } from '../../components/Panel';

function InvitationMenu({ invitee }: { invitee: Member }): ReactNode {
  const { id, email } = invitee;
  const { title, message } = describeInvitationRevocation(invitee);
  const [isRevoking, revocationDialog] = useDisclosure();
  const resendMutation = useApiMutation('resendInvitation', {
    getSuccessMessage: () => `A new link is on its way to ${email}.`,
  });
  const revokeMutation = useApiMutation('revokeInvitation', {
    hasInlineError: true,
    getSuccessMessage: () => `Invitation to ${email} revoked.`,
  });
  return (
    <>
      <ActionMenu label={`Actions for ${email}`} variant="subtle">
        <Menu.Item
          leftSection={<IoMailOutline />}
          onClick={() => resendMutation.mutate({ params: { id } })}
        >
          Resend invitation
        </Menu.Item>
        <Menu.Item
          color="error"
          leftSection={<IoCloseCircleOutline />}
          onClick={revocationDialog.open}
        >
          Revoke invitation
        </Menu.Item>
      </ActionMenu>
      {isRevoking && (
        <ConfirmDialog
          title={title}
          submitLabel="Revoke"
          tone="error"
          onSubmit={() => revokeMutation.mutateAsync({ params: { id } })}
          onClose={revocationDialog.close}
        >
          <Text>{message}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}

export function InvitationTable({
  invitees,
  nowMs,
}: {
  invitees: Member[];
  nowMs: number;
}): ReactNode {
  if (invitees.length === 0) return null;
  const columns: Column<Member>[] = [
    {
      header: 'E-mail',
      width: '30%',
      renderCell: ({ email, invitationFailure }) => (
        <Box miw="min(12rem, 55vw)" style={{ overflowWrap: 'anywhere' }}>
          <Text fw={600}>{email}</Text>
          {invitationFailure && <Caption>{invitationFailure}</Caption>}
        </Box>
      ),
    },
    {
      header: 'Role',
      width: '16%',
      visibleFrom: 'xs',
      renderCell: ({ role }) => ROLE_LABELS[role],
    },
    {
      header: 'Status',
      renderCell: invitee => {
        const status = getMemberStatus(invitee, nowMs);
        return status === 'invited' && invitee.invitationExpiresAt ? (
          `Link works until ${formatDate(invitee.invitationExpiresAt)}`
        ) : (
          <Badge color={MEMBER_STATUS_TONES[status]}>{MEMBER_STATUS_LABELS[status]}</Badge>
        );
      },
    },
    { ...ACTIONS_COLUMN, renderCell: invitee => <InvitationMenu invitee={invitee} /> },
  ];
  return (
    <Panel title="Open invitations" isFlush>
      <DataTable label="Invitations" columns={columns} rows={invitees} />
    </Panel>
  );
}
