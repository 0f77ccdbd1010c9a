import { ROLES, type RouteDefinition } from '@aftermark/domain';
import DataLoader from 'dataloader';
import type { IncomingHttpHeaders, IncomingMessage } from 'node:http';
import { assertSameOrigin } from '../http/assertSameOrigin';
import { HttpError } from '../http/httpError';
import type { AuthenticatedSession } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { readSessionCookie } from './sessionCookie';
import { findSessions } from './sessionQueries';

const BEARER_HEADER = /^Bearer +(\S+)$/i;
const TOKENS_PER_QUERY = 100;

type Access = Exclude<RouteDefinition['access'], 'public'>;

export interface Authenticator {
  /** Checks a request's bearer token, or else its session cookie, against `access`. */
  authenticateRequest(request: IncomingMessage, access: Access): Promise<AuthenticatedSession>;
  /** Checks the token of a Socket.IO handshake, or else its session cookie, and the license. */
  authenticateHandshake(handshake: {
    auth: { token?: unknown };
    headers: IncomingHttpHeaders;
  }): Promise<AuthenticatedSession>;
}

export function createAuthenticator({
  pool,
  settings,
}: Pick<ServerContext, 'pool' | 'settings'>): Authenticator {
  // The requests of one turn of the event loop share a query. Without a cache, a change of role or
  // license applies to the next request.
  const sessionLoader = new DataLoader((tokens: readonly string[]) => findSessions(pool, tokens), {
    cache: false,
    maxBatchSize: TOKENS_PER_QUERY,
    batchScheduleFn: setImmediate,
  });

  async function authorizeToken(token: unknown, access: Access): Promise<AuthenticatedSession> {
    const session = typeof token === 'string' && (await sessionLoader.load(token));
    if (!session) throw new HttpError('unauthenticated');
    if (access === 'session') return session;
    if (session.organization.licenseStatus !== 'active') throw new HttpError('license_expired');
    if (!access.includes(session.user.role)) throw new HttpError('forbidden');
    return session;
  }

  return {
    async authenticateRequest({ method, headers }, access) {
      const bearerToken = headers.authorization?.match(BEARER_HEADER)?.[1];
      if (!bearerToken && method !== 'GET') assertSameOrigin(headers, settings.publicUrl);
      return authorizeToken(bearerToken ?? readSessionCookie(headers), access);
    },
    async authenticateHandshake({ auth, headers }) {
      if (!auth.token) assertSameOrigin(headers, settings.publicUrl);
      return authorizeToken(auth.token || readSessionCookie(headers), ROLES);
    },
  };
}
