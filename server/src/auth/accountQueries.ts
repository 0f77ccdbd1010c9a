import type { Role } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

/** Selects a `User` from `users` joined with `accounts`. */
export const USER_COLUMNS = `users.id, users.account_id AS "authSubject", users.org_id AS "orgId",
  accounts.email, users.display_name AS "displayName", users.role, users.active`;

/** An account that can sign in: it has accepted an invitation, and so has a password. */
export interface Account {
  id: string;
  email: string;
  passwordHash: string;
}

export interface Membership {
  accountId: string;
  userId: string;
  organizationId: string;
  organizationName: string;
  role: Role;
}

const SELECT_ACCOUNT = `SELECT id, email, password_hash AS "passwordHash" FROM accounts
  WHERE password_hash IS NOT NULL`;

export async function findAccountByEmail(
  database: Queryable,
  email: string,
): Promise<Account | undefined> {
  return (await database.query<Account>(`${SELECT_ACCOUNT} AND email = $1`, [email])).rows[0];
}

export async function findAccountById(
  database: Queryable,
  accountId: string,
): Promise<Account | undefined> {
  return (await database.query<Account>(`${SELECT_ACCOUNT} AND id = $1`, [accountId])).rows[0];
}

/** Lists the organizations to which the account can sign in. */
export async function listMemberships(
  database: Queryable,
  accountId: string,
): Promise<Membership[]> {
  const { rows } = await database.query<Membership>(
    `SELECT account_id AS "accountId", users.id AS "userId", org_id AS "organizationId",
       organizations.name AS "organizationName", role
     FROM users JOIN organizations ON organizations.id = org_id
     WHERE account_id = $1 AND active AND joined_at IS NOT NULL
     ORDER BY organizations.name`,
    [accountId],
  );
  return rows;
}

export async function updatePasswordHash(
  database: Queryable,
  accountId: string,
  passwordHash: string,
): Promise<void> {
  await database.query('UPDATE accounts SET password_hash = $2 WHERE id = $1', [
    accountId,
    passwordHash,
  ]);
}

/** Deletes the account's sessions, unfinished sign-ins and reset links, in every organization. */
export async function revokeAccountAccess(database: Queryable, accountId: string): Promise<void> {
  await database.query(
    `WITH tokens AS (DELETE FROM one_time_tokens WHERE account_id = $1 AND purpose <> 'invitation')
     DELETE FROM sessions WHERE user_id IN (SELECT id FROM users WHERE account_id = $1)`,
    [accountId],
  );
}
