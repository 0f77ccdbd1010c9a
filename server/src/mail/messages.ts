import { ROLE_LABELS } from '@aftermark/domain';
import { TOKEN_LIFETIMES } from '../auth/oneTimeTokenQueries';
import type { Invitation } from '../users/invitationQueries';

export interface MailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

export function composeInvitationMessage(
  { email, organizationName, role }: Invitation,
  url: string,
): MailMessage {
  return {
    recipient: email,
    subject: `Join ${organizationName} on Aftermark`,
    body: [
      `${organizationName} has invited you to Aftermark, its damage assessment app.`,
      `Your role: ${ROLE_LABELS[role]}`,
      `Open this link to join:\n${url}`,
      `The link works once, for ${TOKEN_LIFETIMES.invitation}. If you did not expect this invitation, ignore it.`,
    ].join('\n\n'),
  };
}

export function composePasswordResetMessage(email: string, url: string): MailMessage {
  return {
    recipient: email,
    subject: 'Reset your Aftermark password',
    body: [
      `Open this link to choose a new password:\n${url}`,
      `The link works once, for ${TOKEN_LIFETIMES.password_reset}. If you did not ask for it, ignore this message; your password stays the same.`,
    ].join('\n\n'),
  };
}
