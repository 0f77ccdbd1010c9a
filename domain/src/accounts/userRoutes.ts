import { z } from 'zod';
import { ADMIN_ROLES, type RouteCatalog } from '../api/routeDefinition';
import { ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import {
  accountEmailSchema,
  createTextSchema,
  emptyResponseSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from '../primitives';

const roleSchema = z.enum(ROLES, 'Choose a role.');
const countSchema = z.int32().min(0);

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  orgId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
});
export type User = z.output<typeof userSchema>;

export const deviceReportSchema = z.object({
  model: createTextSchema(LIMITS.nameLength),
  appVersion: createTextSchema(LIMITS.nameLength),
  draftCount: countSchema,
  unsentAssessmentCount: countSchema,
  unsentPhotoCount: countSchema,
});
export type DeviceReport = z.output<typeof deviceReportSchema>;

export const deviceSchema = deviceReportSchema.extend({
  id: idSchema,
  lastSyncAt: timestampSchema,
});
export type Device = z.output<typeof deviceSchema>;

export const memberSchema = userSchema.extend({
  /** Set while the invitation has not been accepted. */
  invitationExpiresAt: timestampSchema.nullable(),
  /** Most recently synced first. */
  devices: z.array(deviceSchema),
});
export type Member = z.output<typeof memberSchema>;

export const invitationInputSchema = z.object({ email: accountEmailSchema, role: roleSchema });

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
  updateUser: {
    method: 'patch',
    path: '/users/:id',
    summary: 'Change the role of a member, or deactivate or reactivate them',
    access: ADMIN_ROLES,
    params: idParamsSchema,
    body: userSchema.pick({ role: true, active: true }).partial(),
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
