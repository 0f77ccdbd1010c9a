import {
  getMemberStatus,
  type InvitationResult,
  type Member,
  type MemberStatus,
  type userRoutes,
} from '@aftermark/domain';
import { deleteUserSessions } from '../auth/sessionQueries';
import { commitChange } from '../database/changeCounter';
import type { Queryable } from '../database/pool';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor, RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { applyEdit } from './applyEdit';
import { deleteInvitedUser } from './invitationQueries';
import { issueInvitation } from './invitations';
import {
  findMember,
  hasActiveAdmin,
  insertUser,
  listMembers,
  updateUser,
  upsertDevice,
} from './userQueries';

const ALREADY_INVITED_MESSAGE =
  'This e-mail address is already in the list. Resend its invitation or reactivate the member there.';
const LAST_ADMIN_MESSAGE =
  'This is the last administrator. Make another member an administrator first.';

const OUTCOME_BY_STATUS: Record<MemberStatus, InvitationResult['outcome']> = {
  active: 'already_member',
  invited: 'already_invited',
  invitation_queued: 'already_invited',
  invitation_failed: 'invited',
  invitation_expired: 'invited',
  deactivated: 'deactivated',
};

type UserHandlers = HandlersFor<typeof userRoutes> & Pick<RouteHandlers, 'reportDevice'>;

export function createUserHandlers(context: ServerContext): UserHandlers {
  const linkOptions = { publicUrl: context.settings.publicUrl, sendsMail: true };

  /** Mails a new link to the member whose id `getUserId` returns. The admin never sees the link. */
  async function sendInvitation(
    organizationId: string,
    getUserId: (transaction: Queryable) => Promise<string>,
  ): Promise<Member> {
    const member = await commitChange(context, organizationId, async transaction => {
      const userId = await getUserId(transaction);
      await issueInvitation(transaction, userId, linkOptions);
      return requireFound(await findMember(transaction, organizationId, userId));
    });
    context.sendQueuedMail();
    return member;
  }

  /** The change counter's lock keeps two admins from removing each other at once. */
  function changeMember<Result>(
    organizationId: string,
    userId: string,
    operation: (transaction: Queryable, member: Member) => Promise<Result>,
  ): Promise<Result> {
    return commitChange(context, organizationId, async transaction =>
      operation(transaction, requireFound(await findMember(transaction, organizationId, userId))),
    );
  }

  return {
    async listUsers({ session }) {
      return { users: await listMembers(context.pool, session.user.orgId) };
    },

    async getUser({ session, params }) {
      return requireFound(await findMember(context.pool, session.user.orgId, params.id));
    },

    inviteUser({ session, body }) {
      const organizationId = session.user.orgId;
      return sendInvitation(organizationId, async transaction => {
        const user = await insertUser(transaction, { orgId: organizationId, ...body });
        if (!user) throw createFieldError('email', ALREADY_INVITED_MESSAGE);
        return user.id;
      });
    },

    async inviteUsers({ session, body: { emails, role } }) {
      const { orgId } = session.user;
      const results: InvitationResult[] = [];
      await commitChange(context, orgId, async transaction => {
        const members = await listMembers(transaction, orgId);
        for (const email of new Set(emails)) {
          const member = members.find(other => other.email === email);
          const outcome = member
            ? OUTCOME_BY_STATUS[getMemberStatus(member, Date.now())]
            : 'invited';
          results.push({ email, outcome });
          if (outcome !== 'invited') continue;
          if (member) await updateUser(transaction, { ...member, role });
          const user = member ?? (await insertUser(transaction, { orgId, email, role }));
          await issueInvitation(transaction, requireFound(user).id, linkOptions);
        }
      });
      context.sendQueuedMail();
      return { results };
    },

    resendInvitation({ session, params }) {
      const organizationId = session.user.orgId;
      return sendInvitation(
        organizationId,
        async transaction =>
          requireFound(await findMember(transaction, organizationId, params.id)).id,
      );
    },

    revokeInvitation({ session, params }) {
      return changeMember(session.user.orgId, params.id, async (transaction, member) => {
        if (await deleteInvitedUser(transaction, member.orgId, member.email)) return {};
        throw new HttpError(
          'validation_failed',
          'This member has already joined. Deactivate them instead.',
        );
      });
    },

    updateUser({ session, params, body }) {
      return changeMember(session.user.orgId, params.id, async (transaction, stored) => {
        const member = await applyEdit(transaction, session.user, stored, body);
        await updateUser(transaction, member);
        if (!(await hasActiveAdmin(transaction, member.orgId))) {
          throw createFieldError(member.active ? 'role' : 'active', LAST_ADMIN_MESSAGE);
        }
        if (!member.active) await deleteUserSessions(transaction, member.id);
        return member;
      });
    },

    revokeSessions({ session, params }) {
      return changeMember(session.user.orgId, params.id, async (transaction, member) => {
        await deleteUserSessions(transaction, member.id);
        return {};
      });
    },

    reportDevice({ session, params, body }) {
      return upsertDevice(context.pool, session.user.id, { id: params.id, ...body });
    },
  };
}
