import type { Queryable } from '../database/pool';

/** Keeps an expired invitation, which an admin can resend, and deletes its undelivered mail. */
export async function deleteExpiredCredentials(database: Queryable): Promise<void> {
  await database.query(`
    DELETE FROM sessions WHERE last_used_at + idle_timeout <= now();
    DELETE FROM one_time_tokens WHERE expires_at <= now() AND purpose <> 'invitation';
    DELETE FROM mail_outbox
      WHERE token_hash IN (SELECT token_hash FROM one_time_tokens WHERE expires_at <= now());
    DELETE FROM rate_limits WHERE expire <= extract(epoch FROM now()) * 1000;
  `);
}
