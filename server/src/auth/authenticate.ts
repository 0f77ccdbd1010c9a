import { ROLES, type RouteDefinition } from '@aftermark/domain';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import type { Queryable } from '../database/pool';
import { assertSameOrigin } from '../http/assertSameOrigin';
import { HttpError } from '../http/httpError';
import type { ServerContext } from '../serverContext';
import { readSessionCookie } from './sessionCookie';
import { findSession, type AuthenticatedSession } from './sessionQueries';

const BEARER_HEADER = /^Bearer +(\S+)$/i;

type AuthenticationContext = Pick<ServerContext, 'pool' | 'settings'>;
type Access = Exclude<RouteDefinition['access'], 'public'>;

async function authorizeToken(
  database: Queryable,
  token: unknown,
  access: Access,
): Promise<AuthenticatedSession> {
  const session = typeof token === 'string' && (await findSession(database, token));
  if (!session) throw new HttpError('unauthenticated');
  if (access === 'session') return session;
  if (session.organization.licenseStatus !== 'active') throw new HttpError('license_expired');
  if (!access.includes(session.user.role)) throw new HttpError('forbidden');
  return session;
}

/** Checks a request's bearer token, or else its session cookie, against `access`. */
export async function authenticateRequest(
  { pool, settings }: AuthenticationContext,
  { method, headers }: IncomingMessage,
  access: Access,
): Promise<AuthenticatedSession> {
  const bearerToken = headers.authorization?.match(BEARER_HEADER)?.[1];
  if (!bearerToken && method !== 'GET') assertSameOrigin(headers, settings.publicUrl);
  return authorizeToken(pool, bearerToken ?? readSessionCookie(headers), access);
}

/** Checks the token of a Socket.IO handshake, or else its session cookie, and the license. */
export async function authenticateHandshake(
  { pool, settings }: AuthenticationContext,
  { auth, headers }: { auth: { token?: unknown }; headers: IncomingHttpHeaders },
): Promise<AuthenticatedSession> {
  if (!auth.token) assertSameOrigin(headers, settings.publicUrl);
  return authorizeToken(pool, auth.token || readSessionCookie(headers), ROLES);
}
