import {
  describeEmailList,
  invitationFormSchema,
  type InvitationBatch,
  type Role,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { Textarea } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useApiMutation } from '../../api/useApiMutation';
import { useFocusRestoration } from '../../components/Dialog';
import { FormDialog, getFieldProps } from '../../components/FormDialog';
import { InvitationResults } from './InvitationResults';
import { RoleField } from './RoleField';

export function InvitationDialog({ onClose }: { onClose: () => void }): ReactNode {
  useFocusRestoration();
  const [batch, setBatch] = useState<InvitationBatch | null>(null);
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: { emailList: '', role: 'assessor' as Role },
  });
  const text = useWatch({ control: form.control, name: 'emailList' });
  const { mutateAsync } = useApiMutation('inviteUsers', { hasInlineError: true });

  function correctEntries(entries: string[]): void {
    form.reset({ ...form.getValues(), emailList: entries.join('\n') });
    setBatch(null);
  }

  if (batch)
    return <InvitationResults batch={batch} onCorrect={correctEntries} onClose={onClose} />;
  return (
    <FormDialog
      title="Invite members"
      submitLabel="Send invitations"
      form={form}
      staysOpen
      onSubmit={async ({ emailList: { emails, invalidEntries }, role }) =>
        setBatch({ ...(await mutateAsync({ body: { emails, role } })), invalidEntries })
      }
      onClose={onClose}
    >
      <Textarea
        data-autofocus
        autoComplete="off"
        spellCheck={false}
        rows={5}
        label="E-mail addresses"
        description={describeEmailList(text)}
        {...getFieldProps(form, 'emailList')}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
    </FormDialog>
  );
}
