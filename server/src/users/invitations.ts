import { ROLE_LABELS } from '@aftermark/domain';
import type { Pool } from 'pg';
import { findAccountById, updatePasswordHash } from '../auth/accountQueries';
import {
  consumeOneTimeToken,
  createOneTimeToken,
  findOneTimeToken,
  TOKEN_LIFETIMES,
} from '../auth/oneTimeTokenQueries';
import { hashPassword } from '../auth/passwords';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import { HttpError } from '../http/httpError';
import { enqueueMessage, type MailMessage } from '../mail/outboxQueries';
import { deleteInvitationTokens, findInvitation, type Invitation } from './invitationQueries';
import { markUserJoined } from './userQueries';

function composeInvitationMessage(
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

/** Replaces the member's invitation link and returns the new URL. */
export async function issueInvitation(
  transaction: Queryable,
  userId: string,
  { publicUrl, sendsMail }: { publicUrl: string; sendsMail: boolean },
): Promise<string> {
  const invitation = await findInvitation(transaction, userId);
  if (!invitation)
    throw new HttpError('validation_failed', 'This member has already joined or is deactivated.');
  await deleteInvitationTokens(transaction, userId);
  const token = await createOneTimeToken(transaction, 'invitation', invitation);
  const url = new URL(`/auth/invitation?token=${token}`, publicUrl).href;
  if (sendsMail)
    await enqueueMessage(transaction, composeInvitationMessage(invitation, url), token);
  return url;
}

export async function findInvitationByToken(
  database: Queryable,
  token: string,
): Promise<Invitation | undefined> {
  const claims = await findOneTimeToken(database, 'invitation', token);
  return claims && findInvitation(database, claims.userId);
}

/** Returns false for an invalid `token`. An invitation never replaces an existing password. */
export async function acceptInvitation(
  pool: Pool,
  token: string,
  { name, password }: { name: string; password?: string },
): Promise<boolean> {
  const passwordHash = password && (await hashPassword(password));
  return runInTransaction(pool, async transaction => {
    const claims = await consumeOneTimeToken(transaction, 'invitation', token);
    if (!claims) return false;
    if (passwordHash && !(await findAccountById(transaction, claims.accountId))) {
      await updatePasswordHash(transaction, claims.accountId, passwordHash);
    }
    await markUserJoined(transaction, claims.userId, name);
    await createOneTimeToken(transaction, 'invitation_receipt', claims, token);
    return true;
  });
}
