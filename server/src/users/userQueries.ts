import type { Role, User } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

/** Selects a `User` from `users` joined with `accounts`. */
export const USER_COLUMNS = `users.id, users.account_id AS "authSubject", users.org_id AS "orgId",
  accounts.email, users.display_name AS "displayName", users.role, users.active`;

export interface NewUser {
  orgId: string;
  email: string;
  role: Role;
}

/** Adds an invited member, and the account if it is new. Returns nothing for an existing member. */
export async function insertUser(
  database: Queryable,
  { orgId, email, role }: NewUser,
): Promise<User | undefined> {
  const { rows } = await database.query<User>(
    `WITH accounts AS (
       INSERT INTO accounts (email) VALUES ($2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, email
     ), users AS (
       INSERT INTO users (org_id, account_id, display_name, role) SELECT $1, id, email, $3 FROM accounts
       ON CONFLICT DO NOTHING RETURNING *
     )
     SELECT ${USER_COLUMNS} FROM users, accounts`,
    [orgId, email, role],
  );
  return rows[0];
}

export async function markUserJoined(
  database: Queryable,
  userId: string,
  displayName: string,
): Promise<void> {
  await database.query('UPDATE users SET display_name = $2, joined_at = now() WHERE id = $1', [
    userId,
    displayName,
  ]);
}
