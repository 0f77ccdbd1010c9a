import {
  AUTHOR_ROLES,
  describeDeactivation,
  describeSignOut,
  describeUnsentWork,
  type Member,
} from '@aftermark/domain';
import { Menu, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  IoLogOutOutline,
  IoPersonAddOutline,
  IoPersonRemoveOutline,
  IoSwapHorizontalOutline,
} from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ActionMenu } from '../../components/ActionMenu';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Notice } from '../../components/Notice';
import { RoleField } from './RoleField';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

function RoleDialog({
  member: { id, displayName, devices, role: currentRole },
  onClose,
}: MemberDialogProps): ReactNode {
  const [role, setRole] = useState(currentRole);
  const { mutateAsync } = useApiMutation('updateUser', {
    hasInlineError: true,
    getSuccessMessage: () => 'Role changed.',
  });
  const unsentWork = describeUnsentWork(devices);
  return (
    <ConfirmDialog
      title={`Change the role of ${displayName}`}
      submitLabel="Save"
      onSubmit={() => mutateAsync({ params: { id }, body: { role } })}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
      {unsentWork && !AUTHOR_ROLES.includes(role) && (
        <Notice tone="warning">
          Their phone still has unsent work ({unsentWork}), which a reviewer can't send.
        </Notice>
      )}
    </ConfirmDialog>
  );
}

function SignOutDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const { id, displayName } = member;
  const { title, message } = describeSignOut(member);
  const { mutateAsync } = useApiMutation('revokeSessions', {
    hasInlineError: true,
    getSuccessMessage: () => `${displayName} is signed out.`,
  });
  return (
    <ConfirmDialog
      title={title}
      submitLabel="Sign out"
      onSubmit={() => mutateAsync({ params: { id } })}
      onClose={onClose}
    >
      <Text>{message} </Text>
    </ConfirmDialog>
  );
}

function DeactivationDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const { id, displayName } = member;
  const { mutateAsync } = useApiMutation('updateUser', {
    hasInlineError: true,
    getSuccessMessage: () => `${displayName} is deactivated.`,
  });
  return (
    <ConfirmDialog
      title={`Deactivate ${displayName}?`}
      submitLabel="Deactivate"
      tone="error"
      onSubmit={() => mutateAsync({ params: { id }, body: { active: false } })}
      onClose={onClose}
    >
      <Text>{describeDeactivation(member)}</Text>
    </ConfirmDialog>
  );
}

const DIALOGS = { role: RoleDialog, signOut: SignOutDialog, deactivation: DeactivationDialog };

export function MemberMenu({ member }: { member: Member }): ReactNode {
  const { id, displayName, active } = member;
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(null);
  const reactivateMutation = useApiMutation('updateUser', {
    getSuccessMessage: () => `${displayName} is active again.`,
  });
  const OpenDialog = dialogName && DIALOGS[dialogName];
  return (
    <>
      <ActionMenu label={`Actions for ${displayName}`} variant="subtle">
        {active ? (
          <>
            <Menu.Item
              leftSection={<IoSwapHorizontalOutline />}
              onClick={() => setDialogName('role')}
            >
              Change role
            </Menu.Item>
            <Menu.Item leftSection={<IoLogOutOutline />} onClick={() => setDialogName('signOut')}>
              Sign out everywhere
            </Menu.Item>
            <Menu.Item
              color="error"
              leftSection={<IoPersonRemoveOutline />}
              onClick={() => setDialogName('deactivation')}
            >
              Deactivate
            </Menu.Item>
          </>
        ) : (
          <Menu.Item
            leftSection={<IoPersonAddOutline />}
            onClick={() => reactivateMutation.mutate({ params: { id }, body: { active: true } })}
          >
            Reactivate
          </Menu.Item>
        )}
      </ActionMenu>
      {OpenDialog && <OpenDialog member={member} onClose={() => setDialogName(null)} />}
    </>
  );
}
