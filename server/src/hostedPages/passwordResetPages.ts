import { accountEmailSchema, getFieldErrors, OVERSIGHT_ROLES } from '@aftermark/domain';
import { Router, type Request, type Response } from 'express';
import { setTimeout } from 'node:timers/promises';
import { z } from 'zod';
import { listMemberships, type Account } from '../auth/accountQueries';
import { findOneTimeToken, TOKEN_LIFETIMES } from '../auth/oneTimeTokenQueries';
import { newPasswordSchema } from '../auth/passwords';
import { describeRateLimit } from '../auth/rateLimits';
import { readTextField, type PageContext } from './pageContext';
import { findAccountByResetToken, requestPasswordReset, resetPassword } from './passwordReset';
import { renderPage } from './renderPage';
import { verifyRepeatedPassword } from './repeatedSubmission';
import { getSignInUrl, parseSignInTarget } from './signInTarget';

/** Hides the time that storing a reset link takes, which would reveal who has an account. */
const MIN_RESPONSE_TIME_MS = 250;

const resetRequestSchema = z.object({ email: accountEmailSchema });
const passwordChangeSchema = z.object({ password: newPasswordSchema });

function renderExpiredLink(response: Response): void {
  renderPage(response.status(410), 'notice', {
    title: 'This link has expired',
    message: `A reset link works once, for ${TOKEN_LIFETIMES.password_reset}. Ask for a new one to continue.`,
    action: { label: 'Get a new link', url: '/auth/forgot-password' },
  });
}

export function createPasswordResetPages(context: PageContext): Router {
  const { pool, redirectUris, signInLimit, passwordResetLimit } = context;
  const router = Router();

  async function renderConfirmation(response: Response, { id, email }: Account): Promise<void> {
    const memberships = await listMemberships(pool, id);
    renderPage(response, 'accountReady', {
      title: 'Password changed',
      confirmation: 'Your new password is ready to use.',
      email,
      canUseDashboard: memberships.some(({ role }) => OVERSIGHT_ROLES.includes(role)),
    });
  }

  async function handleUsedLink(request: Request, response: Response): Promise<void> {
    const token = readTextField(request.body, 'token');
    const receipt = await findOneTimeToken(pool, 'password_reset_receipt', token);
    const account = receipt && (await verifyRepeatedPassword(context, request, receipt.accountId));
    return account ? renderConfirmation(response, account) : renderExpiredLink(response);
  }

  router.get('/forgot-password', (request, response) => {
    const target = parseSignInTarget(request.query, redirectUris);
    renderPage(response, 'forgotPassword', {
      hiddenFields: target,
      signInUrl: getSignInUrl(target),
    });
  });

  router.post('/forgot-password', async (request, response) => {
    const target = parseSignInTarget(request.body, redirectUris);
    const signInUrl = getSignInUrl(target);
    const form = { hiddenFields: target, signInUrl, email: readTextField(request.body, 'email') };
    const { data, error } = resetRequestSchema.safeParse(form);
    if (error)
      return renderPage(response.status(422), 'forgotPassword', {
        ...form,
        fieldErrors: getFieldErrors(error),
      });

    const retryAfterSeconds = await passwordResetLimit.countAttempt({
      email: data.email,
      address: request.ip,
    });
    if (retryAfterSeconds > 0) {
      response.status(429).setHeader('Retry-After', retryAfterSeconds);
      const fieldErrors = { email: describeRateLimit(retryAfterSeconds) };
      return renderPage(response, 'forgotPassword', { ...form, fieldErrors });
    }

    await Promise.all([
      requestPasswordReset(context, data.email),
      setTimeout(MIN_RESPONSE_TIME_MS),
    ]);
    renderPage(response, 'resetLinkSent', { lifetime: TOKEN_LIFETIMES.password_reset, signInUrl });
  });

  router.get('/reset-password', async (request, response) => {
    const token = readTextField(request.query, 'token');
    const account = await findAccountByResetToken(pool, token);
    if (!account) return renderExpiredLink(response);
    renderPage(response, 'resetPassword', { email: account.email, hiddenFields: { token } });
  });

  router.post('/reset-password', async (request, response) => {
    const token = readTextField(request.body, 'token');
    const account = await findAccountByResetToken(pool, token);
    if (!account) return handleUsedLink(request, response);

    const { email } = account;
    const { data, error } = passwordChangeSchema.safeParse(request.body);
    if (error) {
      const form = { email, hiddenFields: { token }, fieldErrors: getFieldErrors(error) };
      return renderPage(response.status(422), 'resetPassword', form);
    }

    if (!(await resetPassword(pool, token, data.password)))
      return handleUsedLink(request, response);
    await signInLimit.resetAccount({ email, address: request.ip });
    await renderConfirmation(response, account);
  });

  return router;
}
