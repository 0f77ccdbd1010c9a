import { invitationInputSchema, type Role } from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useApiMutation } from '../../api/useApiMutation';
import { FormDialog, getFieldProps } from '../../components/FormDialog';
import { RoleField } from './RoleField';

export function InvitationDialog({ onClose }: { onClose: () => void }): ReactNode {
  const form = useForm({
    resolver: zodResolver(invitationInputSchema),
    defaultValues: { email: '', role: 'assessor' as Role },
  });
  const { mutateAsync } = useApiMutation('inviteUser', {
    hasInlineError: true,
    getSuccessMessage: ({ email }) => `Invitation sent to ${email}.`,
  });
  return (
    <FormDialog
      title="Invite a member"
      submitLabel="Send invitation"
      form={form}
      onSubmit={body => mutateAsync({ body })}
      onClose={onClose}
    >
      <TextInput
        data-autofocus
        type="email"
        autoComplete="off"
        label="E-mail"
        {...getFieldProps(form, 'email')}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </FormDialog>
  );
}
