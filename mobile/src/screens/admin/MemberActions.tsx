import {
  describeDeactivation,
  describeInvitationRevocation,
  describeSignOut,
  type Member,
} from '@aftermark/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ActionButton';
import {
  useResendInvitationMutation,
  useRevokeInvitationMutation,
  useRevokeSessionsMutation,
  useUpdateUserMutation,
} from '../../store/adminEndpoints';

export function InvitationActions({ member }: { member: Member }): ReactNode {
  const { id, email } = member;
  const navigation = useNavigation();
  const [resendInvitation] = useResendInvitationMutation();
  const [revokeInvitation] = useRevokeInvitationMutation();
  return (
    <>
      <ActionButton
        label="Resend invitation"
        icon="mail-outline"
        runAction={() => resendInvitation(id)}
        successMessage={`A new link is on its way to ${email}.`}
      />
      <ActionButton
        label="Revoke invitation"
        icon="close-circle-outline"
        confirmation={describeInvitationRevocation(member)}
        runAction={() => revokeInvitation(id)}
        successMessage="The invitation was revoked."
        onSuccess={() => navigation.goBack()}
      />
    </>
  );
}

export function MemberActions({ member }: { member: Member }): ReactNode {
  const { id, displayName, active } = member;
  const [updateUser] = useUpdateUserMutation();
  const [revokeSessions] = useRevokeSessionsMutation();
  const toggleActive = (): ReturnType<typeof updateUser> =>
    updateUser({ params: { id }, body: { active: !active } });
  if (!active) {
    return (
      <ActionButton
        key="reactivate"
        label="Reactivate"
        icon="refresh"
        runAction={toggleActive}
        successMessage={`${displayName} was reactivated.`}
      />
    );
  }
  return (
    <>
      <ActionButton
        label="Sign out everywhere"
        icon="log-out-outline"
        confirmation={describeSignOut(member)}
        runAction={() => revokeSessions(id)}
        successMessage={`${displayName} was signed out.`}
      />
      <ActionButton
        label="Deactivate"
        icon="remove-circle-outline"
        confirmation={{
          title: `Deactivate ${displayName}?`,
          message: describeDeactivation(member),
        }}
        runAction={toggleActive}
        successMessage={`${displayName} was deactivated.`}
      />
    </>
  );
}
