import {
  createEditSaver,
  describeUnsentWork,
  findRoleQuestion,
  formatElapsedTime,
  type Member,
} from '@aftermark/domain';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { QueryFallback } from '../../components/QueryFallback';
import { Card, EmptyState, ListRow, Notice } from '../../components/ui';
import { useNowMs } from '../../hooks/useNowMs';
import { useUpdateUserMutation } from '../../store/adminEndpoints';
import { useSession } from '../../store/hooks';
import type { RootScreenProps } from '../../types/navigation';
import { AdminForm } from './AdminForm';
import { AdminScreenFrame } from './AdminScreenFrame';
import { InvitationActions, MemberActions } from './MemberActions';
import { MemberCard } from './MemberCard';
import { ReturnedRecords } from './ReturnedRecords';
import { RoleField } from './RoleField';
import { useMembers } from './useMembers';

export function MemberDetailScreen({ route }: RootScreenProps<'MemberDetail'>): ReactNode {
  const query = useMembers();
  const member = query.data?.find(({ id }) => id === route.params.userId);
  if (member) return <MemberForm member={member} />;
  return (
    <AdminScreenFrame title="User">
      <QueryFallback query={query}>
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title="No longer listed"
          message="This invitation has been revoked."
        />
      </QueryFallback>
    </AdminScreenFrame>
  );
}

function MemberForm({ member }: { member: Member }): ReactNode {
  const nowMs = useNowMs();
  const [updateUser] = useUpdateUserMutation();
  const { user } = useSession();
  const [saveValues] = useState(() =>
    createEditSaver<Pick<Member, 'role'>>(member, input => updateUser(input).unwrap()),
  );
  const form = useForm({ defaultValues: { role: member.role } });
  const role = useWatch({ control: form.control, name: 'role' });
  const unsentWork = describeUnsentWork(member.devices);
  return (
    <AdminForm
      title="User"
      form={form}
      submitLabel="Save role"
      findQuestion={values => findRoleQuestion(member, values.role, user)}
      saveValues={async values => {
        await saveValues(values, member);
        return 'The role was saved.';
      }}
      secondaryAction={
        member.invitationExpiresAt === null ? (
          <MemberActions member={member} />
        ) : (
          <InvitationActions member={member} />
        )
      }
    >
      <MemberCard member={member} nowMs={nowMs} />
      {member.devices.length > 0 && (
        <Card title="Phones">
          {member.devices.map(device => (
            <ListRow
              key={device.id}
              icon="phone-portrait-outline"
              tone="neutral"
              title={device.model}
              description={`Version ${device.appVersion} · Synced ${formatElapsedTime(device.lastSyncAt, nowMs)}\nUnsent: ${describeUnsentWork([device]) ?? 'nothing'}`}
            />
          ))}
        </Card>
      )}
      <RoleField />
      {role === 'reviewer' && unsentWork !== null && (
        <Notice
          tone="warning"
          title="Unsent work"
          message={`Reviewers can’t send assessments, so the work on their phone (${unsentWork}) would wait there.`}
        />
      )}
      {member.invitationExpiresAt === null && <ReturnedRecords member={member} />}
    </AdminForm>
  );
}
