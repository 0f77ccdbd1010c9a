import type { Organization, User } from '@aftermark/domain';
import type { Queryable } from '../database/pool';
import { toAnyOperand } from '../database/preparedPlans';
import type { AuthenticatedSession } from '../http/routeHandlers';
import { USER_COLUMNS } from './accountQueries';
import { generateToken, hashToken } from './tokens';

/** A session ends after this long without a request. Phones stay offline for weeks. */
export const IDLE_TIMEOUTS = { phone: '90 days', dashboard: '24 hours' };

export type SessionKind = keyof typeof IDLE_TIMEOUTS;

type SessionRow = User & Omit<Organization, 'id'> & { tokenHash: Buffer; isRenewalDue: boolean };

function toSession(row: SessionRow): AuthenticatedSession {
  const { tokenHash, isRenewalDue, ...columns } = row;
  const { name, jurisdictionName, licenseStatus, licenseExpiresAt, ...user } = columns;
  const organization = { id: user.orgId, name, jurisdictionName, licenseStatus, licenseExpiresAt };
  return { tokenHash, user, organization };
}

/** Returns the session's token. */
export async function createSession(
  database: Queryable,
  userId: string,
  kind: SessionKind,
  token = generateToken(),
): Promise<string> {
  await database.query(
    'INSERT INTO sessions (token_hash, user_id, idle_timeout) VALUES ($1, $2, $3)',
    [hashToken(token), userId, IDLE_TIMEOUTS[kind]],
  );
  return token;
}

/** For each of `tokens`, the unexpired session of an active member. Renews it at most once an hour. */
export async function findSessions(
  database: Queryable,
  tokens: readonly string[],
): Promise<(AuthenticatedSession | undefined)[]> {
  const tokenHashes = tokens.map(hashToken);
  const { rows } = await database.query<SessionRow>({
    name: 'find-sessions',
    text: `SELECT token_hash AS "tokenHash", ${USER_COLUMNS}, organizations.name,
             jurisdiction_name AS "jurisdictionName",
             CASE WHEN license_status = 'active' AND license_expires_at <= now() THEN 'expired'
                  ELSE license_status END AS "licenseStatus",
             license_expires_at AS "licenseExpiresAt",
             last_used_at < now() - interval '1 hour' AS "isRenewalDue"
           FROM sessions
           JOIN users ON users.id = sessions.user_id
           JOIN accounts ON accounts.id = users.account_id
           JOIN organizations ON organizations.id = users.org_id
           WHERE token_hash = ${toAnyOperand('$1::bytea[]')}
             AND last_used_at + idle_timeout > now() AND users.active`,
    values: [tokenHashes],
  });
  const dueHashes = rows.filter(row => row.isRenewalDue).map(row => row.tokenHash);
  if (dueHashes.length > 0) {
    await database.query('UPDATE sessions SET last_used_at = now() WHERE token_hash = ANY ($1)', [
      dueHashes,
    ]);
  }
  const sessions = rows.map(toSession);
  return tokenHashes.map(hash => sessions.find(({ tokenHash }) => tokenHash.equals(hash)));
}

export async function deleteSession(database: Queryable, tokenHash: Buffer): Promise<void> {
  await database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
}

/** Also deletes the member's authorization codes, each of which would become a session. */
export async function deleteUserSessions(database: Queryable, userId: string): Promise<void> {
  await database.query(
    `WITH codes AS (DELETE FROM one_time_tokens WHERE user_id = $1 AND purpose = 'authorization_code')
     DELETE FROM sessions WHERE user_id = $1`,
    [userId],
  );
}
