import {
  describeEmailList,
  invitationFormSchema,
  type InvitationBatch,
  type Role,
} from '@aftermark/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useInviteUsersMutation } from '../../store/adminEndpoints';
import { AdminForm, AdminTextField } from './AdminForm';
import { InvitationResults } from './InvitationResults';
import { RoleField } from './RoleField';

function EmailListField(): ReactNode {
  return (
    <AdminTextField
      name="emailList"
      label="E-mail addresses"
      isRequired
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      hint={describeEmailList(useWatch({ name: 'emailList' }))}
    />
  );
}

export function InvitationFormScreen(): ReactNode {
  const [inviteUsers] = useInviteUsersMutation();
  const form = useForm({
    resolver: zodResolver(invitationFormSchema),
    defaultValues: { emailList: '', role: 'assessor' as Role },
  });
  const [batch, setBatch] = useState<InvitationBatch | null>(null);

  if (batch) {
    return (
      <InvitationResults
        batch={batch}
        onCorrect={() => {
          form.reset({ ...form.getValues(), emailList: batch.invalidEntries.join('\n') });
          setBatch(null);
        }}
      />
    );
  }
  return (
    <AdminForm
      title="Invite users"
      form={form}
      submitLabel="Send invitations"
      saveValues={async ({ emailList: { emails, invalidEntries }, role }) => {
        const { results } = await inviteUsers({ body: { emails, role } }).unwrap();
        setBatch({ results, invalidEntries });
        return null;
      }}
    >
      <EmailListField />
      <RoleField />
    </AdminForm>
  );
}
