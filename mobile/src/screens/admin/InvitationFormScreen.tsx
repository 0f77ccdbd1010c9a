import { invitationInputSchema, type Role } from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useInviteUserMutation } from '../../store/adminEndpoints';
import { AdminForm, AdminTextField } from './AdminForm';
import { RoleField } from './RoleField';

export function InvitationFormScreen(): ReactNode {
  const [inviteUser] = useInviteUserMutation();
  const form = useForm({
    resolver: zodResolver(invitationInputSchema),
    defaultValues: { email: '', role: 'assessor' as Role },
  });
  return (
    <AdminForm
      title="Invite a user"
      form={form}
      submitLabel="Send invitation"
      saveValues={async body => {
        await inviteUser({ body }).unwrap();
        return `An invitation is on its way to ${body.email}.`;
      }}
    >
      <AdminTextField
        name="email"
        label="E-mail address"
        isRequired
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        hint="They get a link to set their name and password."
      />
      <RoleField />
    </AdminForm>
  );
}
