import { LIMITS } from '@aftermark/domain';
import express, { Router, type Response } from 'express';
import path from 'node:path';
import { createPasswordResetLimit, createSignInLimit } from '../auth/rateLimits';
import { assertSameOrigin } from '../http/assertSameOrigin';
import { handleErrors } from '../http/handleErrors';
import type { HttpError } from '../http/httpError';
import { VIEWS_DIRECTORY } from '../paths';
import type { ServerContext } from '../serverContext';
import { createInvitationPages } from './invitationPages';
import type { PageContext } from './pageContext';
import { createPasswordResetPages } from './passwordResetPages';
import { renderPage } from './renderPage';
import { createSignInPages } from './signInPages';

function renderError(response: Response, { statusCode, message }: HttpError): void {
  renderPage(response.status(statusCode), 'notice', { title: 'That did not work', message });
}

/** The HTML forms under /auth/. They work without JavaScript. */
export function createHostedPages(context: ServerContext, redirectUris: readonly string[]): Router {
  const pageContext: PageContext = {
    ...context,
    redirectUris,
    signInLimit: createSignInLimit(context.pool),
    passwordResetLimit: createPasswordResetLimit(context.pool),
  };
  const router = Router();
  router.use('/assets', express.static(path.join(VIEWS_DIRECTORY, 'assets')));
  router.use((request, _response, next) => {
    if (request.method === 'POST') assertSameOrigin(request.headers, context.settings.publicUrl);
    next();
  });
  router.use(
    express.urlencoded({ limit: LIMITS.anonymousBodyBytes }),
    createSignInPages(pageContext),
    createInvitationPages(pageContext),
    createPasswordResetPages(pageContext),
    handleErrors(context.logger, renderError),
  );
  return router;
}
