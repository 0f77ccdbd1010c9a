import type { sessionRoutes } from '@aftermark/domain';
import { HttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { consumeOneTimeToken } from './oneTimeTokenQueries';
import { clearSessionCookie } from './sessionCookie';
import { createSession, deleteSession } from './sessionQueries';
import { hashToken } from './tokens';

export function createSessionHandlers({
  pool,
  settings,
}: ServerContext): HandlersFor<typeof sessionRoutes> {
  return {
    async getHealth() {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    },

    async exchangeCode({ body }) {
      const claims = await consumeOneTimeToken(pool, 'authorization_code', body.code);
      if (claims?.codeChallenge !== hashToken(body.codeVerifier).toString('base64url')) {
        throw new HttpError('unauthenticated', 'The sign-in has expired. Sign in again.');
      }
      return { token: await createSession(pool, claims.userId, 'phone') };
    },

    async getSession({ session: { user, organization } }) {
      return { user, organization };
    },

    async endSession({ session, request, response }) {
      await deleteSession(pool, session.tokenHash);
      if (!request.headers.authorization) clearSessionCookie(response, settings.publicUrl);
      return {};
    },

    async getLicense({ session }) {
      const { licenseStatus, licenseExpiresAt } = session.organization;
      return { licenseStatus, licenseExpiresAt };
    },
  };
}
