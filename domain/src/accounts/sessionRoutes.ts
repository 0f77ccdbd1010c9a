import { z } from 'zod';
import type { RouteCatalog } from '../api/routeDefinition';
import { LICENSE_STATUSES, ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { emptyResponseSchema, idSchema, timestampSchema } from '../primitives';
import { userSchema } from './userRoutes';

export const PHONE_REDIRECT_URI = 'aftermark://auth/callback';

export const licenseSchema = z.object({
  licenseStatus: z.enum(LICENSE_STATUSES),
  licenseExpiresAt: timestampSchema,
});
export type License = z.output<typeof licenseSchema>;

export const organizationSchema = licenseSchema.extend({
  id: idSchema,
  name: z.string(),
  jurisdictionName: z.string(),
});
export type Organization = z.output<typeof organizationSchema>;

export const sessionSchema = z.object({ user: userSchema, organization: organizationSchema });
export type Session = z.output<typeof sessionSchema>;

const secretSchema = z.string().min(1).max(LIMITS.nameLength);

export const sessionRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the database answers',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  exchangeCode: {
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange an authorization code for a session token',
    access: 'public',
    body: z.object({ code: secretSchema, codeVerifier: secretSchema }),
    response: z.object({ token: z.string() }),
  },
  getSession: {
    method: 'post',
    path: '/auth/session',
    summary: 'Read the user and organization of the session',
    access: 'session',
    response: sessionSchema,
  },
  endSession: {
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    access: 'session',
    response: emptyResponseSchema,
  },
  getLicense: {
    method: 'get',
    path: '/license',
    summary: 'Check the license',
    access: ROLES,
    response: licenseSchema,
  },
} as const satisfies RouteCatalog;
