import { z } from 'zod';
import { ROLES } from '../enumValues';
import { LIMITS } from '../limits';
import { emptyResponseSchema, idSchema } from '../primitives';
import type { RouteCatalog } from '../routeDefinition';
import { licenseSchema, sessionSchema } from './sessionSchemas';

export const PHONE_REDIRECT_URI = 'aftermark://auth/callback';

const secretSchema = z.string().min(1).max(LIMITS.nameLength);

export const sessionRoutes = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: 'Check that the database responds',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  exchangeCode: {
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange an authorization code for a session token',
    access: 'public',
    body: z.object({
      code: secretSchema,
      codeVerifier: secretSchema,
      /** A repeat of the request with the same id returns the same token. */
      requestId: idSchema.optional(),
    }),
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
