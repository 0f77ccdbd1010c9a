import {
  createRequiredTextSchema,
  getFieldErrors,
  LIMITS,
  OVERSIGHT_ROLES,
} from '@aftermark/domain';
import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { findAccountById, listMemberships, type Membership } from '../auth/accountQueries';
import { findOneTimeToken } from '../auth/oneTimeTokenQueries';
import { newPasswordSchema } from '../auth/passwords';
import { resendAssignedAreas } from '../coverage/areaQueries';
import { commitChange } from '../database/changeCounter';
import { acceptInvitation, findInvitationByToken } from '../users/invitations';
import { readTextField, type PageContext } from './pageContext';
import { renderPage } from './renderPage';
import { verifyRepeatedPassword } from './repeatedSubmission';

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

export function createInvitationPages(context: PageContext): Router {
  const { pool } = context;
  const router = Router();

  function renderWelcome(
    response: Response,
    email: string,
    { organizationName, role }: Membership,
  ): void {
    renderPage(response, 'accountReady', {
      title: 'Welcome to Aftermark',
      confirmation: `You have joined ${organizationName}.`,
      email,
      canUseDashboard: OVERSIGHT_ROLES.includes(role),
      appDownloadUrl: context.settings.appDownloadUrl,
    });
  }

  async function handleUsedLink(request: Request, response: Response): Promise<void> {
    const token = readTextField(request.body, 'token');
    const receipt = await findOneTimeToken(pool, 'invitation_receipt', token);
    if (!receipt) return renderExpiredLink(response);
    // The form of an existing account has no password field.
    const account = await ('password' in request.body
      ? verifyRepeatedPassword(context, request, receipt.accountId)
      : findAccountById(pool, receipt.accountId));
    const memberships = await listMemberships(pool, receipt.accountId);
    const membership = memberships.find(({ userId }) => userId === receipt.userId);
    if (!account || !membership) return renderExpiredLink(response);
    renderWelcome(response, account.email, membership);
  }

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
    if (!invitation) return handleUsedLink(request, response);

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

    if (!(await acceptInvitation(pool, token, profile))) return handleUsedLink(request, response);
    await commitChange(context, invitation.organizationId, (transaction, changeSequence) =>
      resendAssignedAreas(transaction, invitation.userId, changeSequence),
    );
    renderWelcome(response, invitation.email, invitation);
  });

  return router;
}
