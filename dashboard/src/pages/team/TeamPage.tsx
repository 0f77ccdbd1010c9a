import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoPersonAdd } from 'react-icons/io5';
import { QueryState } from '../../components/QueryState';
import { useMembersQuery } from '../../hooks/useMembersQuery';
import { Page } from '../../shell/Page';
import { InvitationDialog } from './InvitationDialog';
import { InvitationTable } from './InvitationTable';
import { MemberTable } from './MemberTable';

export function TeamPage(): ReactNode {
  const membersQuery = useMembersQuery();
  const [isInviting, invitationDialog] = useDisclosure();
  const nowMs = membersQuery.dataUpdatedAt;
  return (
    <Page
      title="Team"
      actions={
        <Button leftSection={<IoPersonAdd />} onClick={invitationDialog.open}>
          Invite members
        </Button>
      }
    >
      <QueryState query={membersQuery}>
        {({ users }) => (
          <>
            <InvitationTable
              invitees={users.filter(user => user.invitationExpiresAt !== null)}
              nowMs={nowMs}
            />
            <MemberTable
              members={users.filter(user => user.invitationExpiresAt === null)}
              nowMs={nowMs}
            />
          </>
        )}
      </QueryState>
      {isInviting && <InvitationDialog onClose={invitationDialog.close} />}
    </Page>
  );
}
