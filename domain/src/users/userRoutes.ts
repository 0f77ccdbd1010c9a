import { z } from 'zod';
import { ADMIN_ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  accountEmailSchema,
  createEditSchema,
  emptyResponseSchema,
  idParamsSchema,
} from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import {
  invitationInputSchema,
  invitationResultSchema,
  memberSchema,
  userSchema,
} from './userSchemas';

export const userRoutes = {
  listUsers: {
    method: 'get',
    path: '/users',
    summary: 'List members and open invitations',
    access: ADMIN_ROLES,
    response: z.object({ users: z.array(memberSchema) }),
  },
  getUser: {
    method: 'get',
    path: '/users/:id',
    summary: 'Read a member',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
  },
  inviteUser: {
    method: 'post',
    path: '/users',
    summary: 'Invite a member by e-mail',
    access: ADMIN_ROLES,
    body: invitationInputSchema,
    response: memberSchema,
  },
  inviteUsers: {
    method: 'post',
    path: '/invitations',
    summary: 'Invite each address that has neither a membership nor a working invitation',
    access: ADMIN_ROLES,
    body: invitationInputSchema
      .pick({ role: true })
      .extend({ emails: z.array(accountEmailSchema).max(LIMITS.invitationsPerRequest) }),
    response: z.object({ results: z.array(invitationResultSchema) }),
  },
  updateUser: {
    method: 'patch',
    path: '/users/:id',
    summary: 'Change the role of a member, or deactivate or reactivate them',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: createEditSchema(userSchema.pick({ role: true, active: true }).partial()),
    response: memberSchema,
  },
  resendInvitation: {
    method: 'post',
    path: '/users/:id/invitation',
    summary: 'Send a new invitation link',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
  },
  revokeInvitation: {
    method: 'delete',
    path: '/users/:id/invitation',
    summary: 'Revoke an open invitation',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
  revokeSessions: {
    method: 'delete',
    path: '/users/:id/sessions',
    summary: 'Sign a member out everywhere',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    response: emptyResponseSchema,
  },
} as const satisfies RouteCatalog;
