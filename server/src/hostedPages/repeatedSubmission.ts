// A double click or a reload submits a form again after its link was used. The repeat changes
// nothing, and gets the page of the first submission only if it names the password that was set.
import type { Request } from 'express';
import { findAccountById, type Account } from '../auth/accountQueries';
import { verifyPassword } from '../auth/passwords';
import { readTextField, type PageContext } from './pageContext';

/** Returns the account if the form has its password. A mismatch counts as a failed sign-in. */
export async function verifyRepeatedPassword(
  { pool, signInLimit }: PageContext,
  request: Request,
  accountId: string,
): Promise<Account | undefined> {
  const account = await findAccountById(pool, accountId);
  if (!account) return undefined;
  const attempt = { email: account.email, address: request.ip };
  const password = readTextField(request.body, 'password');
  const { isValid } = await signInLimit.limitFailures(attempt, () =>
    verifyPassword(password, account.passwordHash),
  );
  return isValid ? account : undefined;
}
