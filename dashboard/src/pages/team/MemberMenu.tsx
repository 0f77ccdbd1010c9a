import {
  AUTHOR_ROLES,
  createEditSaver,
  describeDeactivation,
  describeSignOut,
  describeUnsentWork,
  findRoleQuestion,
  type Member,
} from '@aftermark/domain';
import { Menu, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  IoArrowUndoOutline,
  IoLogOutOutline,
  IoPersonAddOutline,
  IoPersonRemoveOutline,
  IoSwapHorizontalOutline,
} from 'react-icons/io5';
import { useApiMutation } from '../../api/useApiMutation';
import { ActionMenu } from '../../components/ActionMenu';
import { Dialog } from '../../components/Dialog';
import { ConfirmDialog } from '../../components/FormDialog';
import { Notice } from '../../components/Notice';
import { useSession } from '../../session/SessionContext';
import { ReturnedRecords } from './ReturnedRecords';
import { RoleField } from './RoleField';

interface MemberDialogProps {
  member: Member;
  onClose: () => void;
}

function RoleDialog({ member, onClose }: MemberDialogProps): ReactNode {
  const { displayName, devices, role: currentRole } = member;
  const [role, setRole] = useState(currentRole);
  const { mutateAsync } = useApiMutation('updateUser', {
    hasInlineError: true,
    getSuccessMessage: () => 'Role changed.',
  });
  const [saveValues] = useState(() => createEditSaver<Pick<Member, 'role'>>(member, mutateAsync));
  const { user } = useSession();
  const unsentWork = describeUnsentWork(devices);
  return (
    <ConfirmDialog
      title={`Change the role of ${displayName}`}
      submitLabel="Save"
      findQuestion={() => findRoleQuestion(member, role, user)}
      onSubmit={() => saveValues({ role }, member)}
      onClose={onClose}
    >
      <RoleField value={role} onChange={setRole} />
      {unsentWork && !AUTHOR_ROLES.includes(role) && (
        <Notice tone="warning">
          Their phone still has unsent work ({unsentWork}), which a reviewer can’t send.
        </Notice>
      )}
      {role !== currentRole && !AUTHOR_ROLES.includes(role) && <ReturnedRecords member={member} />}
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
      <ReturnedRecords member={member} />
    </ConfirmDialog>
  );
}

function ReturnedRecordsDialog({ member, onClose }: MemberDialogProps): ReactNode {
  return (
    <Dialog title={`Returned records of ${member.displayName}`} onClose={onClose}>
      <ReturnedRecords member={member} />
    </Dialog>
  );
}

const DIALOGS = {
  returnedRecords: ReturnedRecordsDialog,
  role: RoleDialog,
  signOut: SignOutDialog,
  deactivation: DeactivationDialog,
};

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
        <Menu.Item
          leftSection={<IoArrowUndoOutline />}
          onClick={() => setDialogName('returnedRecords')}
        >
          Returned records
        </Menu.Item>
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
