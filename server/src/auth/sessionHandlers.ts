import type { sessionRoutes } from '@aftermark/domain';
import { runInTransaction } from '../database/transaction';
import { HttpError } from '../http/httpError';
import type { HandlersFor } from '../http/routeHandlers';
import type { ServerContext } from '../serverContext';
import { consumeOneTimeToken } from './oneTimeTokenQueries';
import { clearSessionCookie } from './sessionCookie';
import { createSession, deleteSession, findSessions } from './sessionQueries';
import { generateToken, hashToken } from './tokens';

export function createSessionHandlers({
  pool,
  settings,
}: ServerContext): HandlersFor<typeof sessionRoutes> {
  return {
    async getHealth() {
      await pool.query('SELECT 1');
      return { status: 'ok' };
    },

    async exchangeCode({ body: { code, codeVerifier, requestId } }) {
      // A token derived from the request's secrets lets a retry find the one session of its code.
      const token = requestId
        ? hashToken(JSON.stringify([code, codeVerifier, requestId])).toString('base64url')
        : generateToken();
      const isAccepted = await runInTransaction(pool, async transaction => {
        const claims = await consumeOneTimeToken(transaction, 'authorization_code', code);
        if (!claims) return (await findSessions(transaction, [token]))[0] !== undefined;
        if (claims.codeChallenge !== hashToken(codeVerifier).toString('base64url')) return false;
        await createSession(transaction, claims.userId, 'phone', token);
        return true;
      });
      if (!isAccepted)
        throw new HttpError('unauthenticated', 'The sign-in has expired. Sign in again.');
      return { token };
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
