import type { Device, Member, Role, User } from '@aftermark/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import { USER_COLUMNS } from '../auth/accountQueries';
import { formatTimestamp } from '../database/columnNames';
import type { Queryable } from '../database/pool';

const SELECT_MEMBERS = `SELECT ${USER_COLUMNS},
    invitation.*,
    (SELECT coalesce(json_agg(device ORDER BY "lastSyncAt" DESC), '[]') FROM (
       SELECT id, model, app_version AS "appVersion", draft_count AS "draftCount",
         unsent_assessment_count AS "unsentAssessmentCount", unsent_photo_count AS "unsentPhotoCount",
         unsent_outcome_count AS "unsentOutcomeCount",
         ${formatTimestamp('last_sync_at')} AS "lastSyncAt"
       FROM devices WHERE user_id = users.id
     ) AS device) AS devices
  FROM users JOIN accounts ON accounts.id = users.account_id,
    LATERAL (
      SELECT max(expires_at) AS "invitationExpiresAt", count(mail_outbox.id) > 0 AS "isInvitationQueued",
        max(failure_reason) AS "invitationFailure"
      FROM one_time_tokens LEFT JOIN mail_outbox USING (token_hash)
      WHERE user_id = users.id AND purpose = 'invitation'
    ) AS invitation
  WHERE users.org_id = $1`;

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
  // A phone stores its data under the user id, which must not change when a member whom a restored
  // backup lacks is invited again.
  const userId = createNameBasedUuid(email, orgId);
  const { rows } = await database.query<User>(
    `WITH accounts AS (
       INSERT INTO accounts (email) VALUES ($2)
       ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id, email
     ), users AS (
       INSERT INTO users (id, org_id, account_id, display_name, role)
       SELECT $4, $1, id, email, $3 FROM accounts
       ON CONFLICT DO NOTHING RETURNING *
     )
     SELECT ${USER_COLUMNS} FROM users, accounts`,
    [orgId, email, role, userId],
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

export async function listMembers(database: Queryable, organizationId: string): Promise<Member[]> {
  const { rows } = await database.query<Member>(
    `${SELECT_MEMBERS} ORDER BY lower(display_name), email`,
    [organizationId],
  );
  return rows;
}

export async function findMember(
  database: Queryable,
  organizationId: string,
  userId: string,
): Promise<Member | undefined> {
  const { rows } = await database.query<Member>(`${SELECT_MEMBERS} AND users.id = $2`, [
    organizationId,
    userId,
  ]);
  return rows[0];
}

export async function updateUser(database: Queryable, { id, role, active }: User): Promise<void> {
  await database.query('UPDATE users SET role = $2, active = $3 WHERE id = $1', [id, role, active]);
}

/** An admin who has not accepted the invitation does not count. */
export async function hasActiveAdmin(
  database: Queryable,
  organizationId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    "SELECT FROM users WHERE org_id = $1 AND role = 'admin' AND active AND joined_at IS NOT NULL LIMIT 1",
    [organizationId],
  );
  return rowCount === 1;
}

export async function upsertDevice(
  database: Queryable,
  userId: string,
  device: Omit<Device, 'lastSyncAt'>,
): Promise<Pick<Device, 'lastSyncAt'>> {
  const { id, model, appVersion, draftCount, unsentAssessmentCount, unsentPhotoCount } = device;
  const { rows } = await database.query<Pick<Device, 'lastSyncAt'>>(
    `INSERT INTO devices (user_id, id, model, app_version, draft_count, unsent_assessment_count,
       unsent_photo_count, unsent_outcome_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (user_id, id) DO UPDATE SET model = $3, app_version = $4, draft_count = $5,
       unsent_assessment_count = $6, unsent_photo_count = $7, unsent_outcome_count = $8, last_sync_at = now()
     RETURNING last_sync_at AS "lastSyncAt"`,
    [
      userId,
      id,
      model,
      appVersion,
      draftCount,
      unsentAssessmentCount,
      unsentPhotoCount,
      device.unsentOutcomeCount,
    ],
  );
  return rows[0]!;
}
