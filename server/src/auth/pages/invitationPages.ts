import {
  createRequiredTextSchema,
  getFieldErrors,
  LIMITS,
  OVERSIGHT_ROLES,
} from '@aftermark/domain';
import { Router, type Response } from 'express';
import { z } from 'zod';
import { acceptInvitation, findInvitationByToken } from '../../users/invitations';
import { newPasswordSchema } from '../passwords';
import { readTextField } from './formFields';
import type { PageContext } from './pageContext';
import { renderPage } from './renderPage';

const existingAccountSchema = z.object({
  name: createRequiredTextSchema(LIMITS.nameLength, 'Enter your name.'),
});
const newAccountSchema = existingAccountSchema.extend({ password: newPasswordSchema });

function renderExpiredLink(response: Response): void {
  renderPage(response.status(410), 'notice', {
    title: 'This link has expired',
    message:
      'The invitation has expired, was replaced or was already used. If you have joined, open Aftermark and sign in. Otherwise, ask your administrator to send a new invitation.',
  });
}

export function createInvitationPages({ pool, notifyChanges }: PageContext): Router {
  const router = Router();

  // GET must not consume the token, because mail scanners open links.
  router.get('/invitation', async (request, response) => {
    const token = readTextField(request.query, 'token');
    const invitation = await findInvitationByToken(pool, token);
    if (!invitation) return renderExpiredLink(response);
    renderPage(response, 'invitation', { ...invitation, hiddenFields: { token } });
  });

  router.post('/invitation', async (request, response) => {
    const token = readTextField(request.body, 'token');
    const invitation = await findInvitationByToken(pool, token);
    if (!invitation) return renderExpiredLink(response);

    const schema = invitation.hasPassword ? existingAccountSchema : newAccountSchema;
    const { data: profile, error } = schema.safeParse(request.body);
    if (error) {
      return renderPage(response.status(422), 'invitation', {
        ...invitation,
        displayName: readTextField(request.body, 'name'),
        hiddenFields: { token },
        fieldErrors: getFieldErrors(error),
      });
    }

    if (!(await acceptInvitation(pool, token, profile))) return renderExpiredLink(response);
    notifyChanges(invitation.organizationId);
    renderPage(response, 'accountReady', {
      title: 'Welcome to Aftermark',
      confirmation: `You have joined ${invitation.organizationName}.`,
      email: invitation.email,
      canUseDashboard: OVERSIGHT_ROLES.includes(invitation.role),
    });
  });

  return router;
}
