import type { Pool } from 'pg';
import {
  findAccountByEmail,
  findAccountById,
  revokeAccountAccess,
  updatePasswordHash,
  type Account,
} from '../auth/accountQueries';
import {
  consumeOneTimeToken,
  createOneTimeToken,
  findOneTimeToken,
  TOKEN_LIFETIMES,
} from '../auth/oneTimeTokenQueries';
import { hashPassword } from '../auth/passwords';
import { runInTransaction } from '../database/transaction';
import { enqueueMessage, type MailMessage } from '../mail/outboxQueries';
import type { ServerContext } from '../serverContext';

function composePasswordResetMessage(email: string, url: string): MailMessage {
  return {
    recipient: email,
    subject: 'Reset your Aftermark password',
    body: [
      `Open this link to choose a new password:\n${url}`,
      `The link works once, for ${TOKEN_LIFETIMES.password_reset}. If you did not ask for it, ignore this message; your password stays the same.`,
    ].join('\n\n'),
  };
}

/** Mails a reset link, or does nothing when `email` has no account. */
export async function requestPasswordReset(
  { pool, settings, sendQueuedMail }: ServerContext,
  email: string,
): Promise<void> {
  const account = await findAccountByEmail(pool, email);
  if (!account) return;
  await runInTransaction(pool, async transaction => {
    const token = await createOneTimeToken(transaction, 'password_reset', {
      accountId: account.id,
    });
    const url = `${settings.publicUrl}/auth/reset-password?token=${token}`;
    await enqueueMessage(transaction, composePasswordResetMessage(email, url), token);
  });
  sendQueuedMail();
}

export async function findAccountByResetToken(
  pool: Pool,
  token: string,
): Promise<Account | undefined> {
  const claims = await findOneTimeToken(pool, 'password_reset', token);
  return claims && findAccountById(pool, claims.accountId);
}

/** Sets the password and ends every session of the account. Returns false for an invalid `token`. */
export async function resetPassword(pool: Pool, token: string, password: string): Promise<boolean> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(pool, async transaction => {
    const claims = await consumeOneTimeToken(transaction, 'password_reset', token);
    if (!claims) return false;
    await updatePasswordHash(transaction, claims.accountId, passwordHash);
    await revokeAccountAccess(transaction, claims.accountId);
    await createOneTimeToken(transaction, 'password_reset_receipt', claims, token);
    return true;
  });
}
