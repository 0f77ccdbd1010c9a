import type { Member, userRoutes } from '@aftermark/domain';
import { deleteUserSessions } from '../auth/sessionQueries';
import { commitChange } from '../database/commitChange';
import type { Queryable } from '../database/pool';
import { createFieldError, HttpError, requireFound } from '../http/httpError';
import type { HandlersFor, RouteHandlers } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { upsertDevice } from './deviceQueries';
import { deleteInvitedUser } from './invitationQueries';
import { issueInvitation } from './invitations';
import { findMember, hasActiveAdmin, insertUser, listMembers, updateUser } from './userQueries';

const ALREADY_INVITED_MESSAGE =
  'This e-mail address is already in the list. Resend its invitation or reactivate the member there.';
const LAST_ADMIN_MESSAGE =
  'This is the last administrator. Make another member an administrator first.';

type UserHandlers = HandlersFor<typeof userRoutes> & Pick<RouteHandlers, 'reportDevice'>;

export function createUserHandlers(context: ServerContext): UserHandlers {
  /** Mails a new link to the member whose id `getUserId` returns. The admin never sees the link. */
  async function sendInvitation(
    orgId: string,
    getUserId: (transaction: Queryable) => Promise<string>,
  ): Promise<Member> {
    const member = await commitChange(context, orgId, async transaction => {
      const userId = await getUserId(transaction);
      const { publicUrl } = context.settings;
      await issueInvitation(transaction, userId, { publicUrl, sendsMail: true });
      return requireFound(await findMember(transaction, orgId, userId));
    });
    context.sendQueuedMail();
    return member;
  }

  /** The change counter's lock keeps two admins from removing each other at once. */
  function changeMember<Result>(
    orgId: string,
    userId: string,
    operation: (transaction: Queryable, member: Member) => Promise<Result>,
  ): Promise<Result> {
    return commitChange(context, orgId, async transaction =>
      operation(transaction, requireFound(await findMember(transaction, orgId, userId))),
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
      const { orgId } = session.user;
      return sendInvitation(orgId, async transaction => {
        const user = await insertUser(transaction, { orgId, ...body });
        if (!user) throw createFieldError('email', ALREADY_INVITED_MESSAGE);
        return user.id;
      });
    },

    resendInvitation({ session, params }) {
      const { orgId } = session.user;
      return sendInvitation(
        orgId,
        async transaction => requireFound(await findMember(transaction, orgId, params.id)).id,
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
        const member = { ...stored, ...body };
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
