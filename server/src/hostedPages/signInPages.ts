import { accountEmailSchema, getFieldErrors } from '@aftermark/domain';
import { Router, type Response } from 'express';
import { z } from 'zod';
import { findAccountByEmail, listMemberships, type Membership } from '../auth/accountQueries';
import { consumeOneTimeToken, createOneTimeToken } from '../auth/oneTimeTokenQueries';
import { verifyPassword } from '../auth/passwords';
import { describeRateLimit } from '../auth/rateLimits';
import { setSessionCookie } from '../auth/sessionCookie';
import { createSession } from '../auth/sessionQueries';
import { readTextField, type PageContext } from './pageContext';
import { renderPage } from './renderPage';
import { parseSignInTarget, type SignInTarget } from './signInTarget';

const credentialsSchema = z.object({
  email: accountEmailSchema,
  password: z.string('Enter your password.').min(1),
});

export function createSignInPages({
  pool,
  settings,
  redirectUris,
  signInLimit,
}: PageContext): Router {
  async function completeSignIn(
    response: Response,
    target: SignInTarget,
    { accountId, userId }: Membership,
  ): Promise<void> {
    if ('return_to' in target) {
      setSessionCookie(
        response,
        await createSession(pool, userId, 'dashboard'),
        settings.publicUrl,
      );
      return response.redirect(303, target.return_to);
    }
    const claims = { accountId, userId, codeChallenge: target.code_challenge };
    const code = await createOneTimeToken(pool, 'authorization_code', claims);
    response.redirect(
      303,
      `${target.redirect_uri}?${new URLSearchParams({ code, state: target.state })}`,
    );
  }

  const router = Router();

  router.get(['/sign-in', '/dashboard'], (request, response) => {
    renderPage(response, 'signIn', {
      hiddenFields: parseSignInTarget(request.query, redirectUris),
    });
  });

  router.post('/sign-in', async (request, response) => {
    const target = parseSignInTarget(request.body, redirectUris);
    const form = { hiddenFields: target, email: readTextField(request.body, 'email') };
    function refuseSignIn(statusCode: number, alert: string): void {
      renderPage(response.status(statusCode), 'signIn', { ...form, alert });
    }

    const { data: credentials, error } = credentialsSchema.safeParse(request.body ?? {});
    if (error)
      return renderPage(response.status(422), 'signIn', {
        ...form,
        fieldErrors: getFieldErrors(error),
      });

    const account = await findAccountByEmail(pool, credentials.email);
    const { isValid, retryAfterSeconds } = await signInLimit.limitFailures(
      { email: credentials.email, address: request.ip },
      () => verifyPassword(credentials.password, account?.passwordHash),
    );
    if (retryAfterSeconds > 0) {
      response.setHeader('Retry-After', retryAfterSeconds);
      return refuseSignIn(429, describeRateLimit(retryAfterSeconds));
    }
    if (!account || !isValid)
      return refuseSignIn(401, 'The e-mail address or password is incorrect.');

    const memberships = await listMemberships(pool, account.id);
    if (!memberships[0])
      return refuseSignIn(
        403,
        'Your account has been deactivated. Ask your administrator to reactivate it.',
      );
    if (memberships.length === 1) return completeSignIn(response, target, memberships[0]);
    const token = await createOneTimeToken(pool, 'organization_choice', { accountId: account.id });
    renderPage(response, 'chooseOrganization', { hiddenFields: { ...target, token }, memberships });
  });

  router.post('/organization', async (request, response) => {
    const target = parseSignInTarget(request.body, redirectUris);
    const claims = await consumeOneTimeToken(
      pool,
      'organization_choice',
      readTextField(request.body, 'token'),
    );
    const memberships = claims ? await listMemberships(pool, claims.accountId) : [];
    const chosenId = readTextField(request.body, 'organization_id');
    const membership = memberships.find(({ organizationId }) => organizationId === chosenId);
    if (membership) return completeSignIn(response, target, membership);
    renderPage(response.status(401), 'signIn', {
      hiddenFields: target,
      alert: 'The sign-in has expired. Sign in again.',
    });
  });

  return router;
}
