import type { Queryable } from '../database/pool';

/** Keeps expired invitations, which the member list shows so that an admin can resend them. */
export async function deleteExpiredCredentials(database: Queryable): Promise<void> {
  await database.query(`
    DELETE FROM sessions WHERE last_used_at + idle_timeout <= now();
    DELETE FROM one_time_tokens WHERE expires_at <= now() AND purpose <> 'invitation';
    DELETE FROM rate_limits WHERE expire <= extract(epoch FROM now()) * 1000;
  `);
}
