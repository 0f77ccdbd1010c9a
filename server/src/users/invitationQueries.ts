import type { Role } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

export interface Invitation {
  accountId: string;
  userId: string;
  organizationId: string;
  organizationName: string;
  email: string;
  role: Role;
  /** True when the account has already joined another organization. */
  hasPassword: boolean;
  /** The name that the account uses in another organization. */
  displayName: string | null;
}

/** Finds the invitation of an active member who has not joined yet. */
export async function findInvitation(
  database: Queryable,
  userId: string,
): Promise<Invitation | undefined> {
  const { rows } = await database.query<Invitation>(
    `SELECT accounts.id AS "accountId", users.id AS "userId", organizations.id AS "organizationId",
       organizations.name AS "organizationName", email, role, password_hash IS NOT NULL AS "hasPassword",
       (SELECT display_name FROM users AS joined
        WHERE joined.account_id = accounts.id AND joined.joined_at IS NOT NULL
        ORDER BY joined.joined_at DESC LIMIT 1) AS "displayName"
     FROM users
     JOIN accounts ON accounts.id = users.account_id
     JOIN organizations ON organizations.id = users.org_id
     WHERE users.id = $1 AND users.active AND users.joined_at IS NULL`,
    [userId],
  );
  return rows[0];
}

export async function deleteInvitationTokens(database: Queryable, userId: string): Promise<void> {
  await database.query(
    "DELETE FROM one_time_tokens WHERE user_id = $1 AND purpose = 'invitation'",
    [userId],
  );
}

/** Returns false when the member has already joined. */
export async function deleteInvitedUser(
  database: Queryable,
  organizationId: string,
  email: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `DELETE FROM users USING accounts
     WHERE accounts.id = account_id AND org_id = $1 AND email = $2 AND joined_at IS NULL`,
    [organizationId, email],
  );
  return rowCount === 1;
}
