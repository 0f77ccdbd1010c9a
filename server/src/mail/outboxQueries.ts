import { hashToken } from '../auth/tokens';
import type { Queryable } from '../database/pool';

export interface MailMessage {
  recipient: string;
  subject: string;
  /** Plain text. */
  body: string;
}

/** If the instance that claimed a message crashes, another sends it after this interval. */
const CLAIM_DURATION = '2 minutes';

export interface QueuedMessage extends MailMessage {
  id: number;
  attemptCount: number;
  failureReason: string | null;
  /** The inviting organization; `null` for a reset link. */
  organizationId: string | null;
}

/** Stores `message` until it is delivered or `linkToken`, the token in its link, is deleted. */
export async function enqueueMessage(
  transaction: Queryable,
  { recipient, subject, body }: MailMessage,
  linkToken: string,
): Promise<void> {
  await transaction.query(
    'INSERT INTO mail_outbox (token_hash, recipient, subject, body) VALUES ($1, $2, $3, $4)',
    [hashToken(linkToken), recipient, subject, body],
  );
}

/** Reserves the next due message whose link has not expired. */
export async function claimNextMessage(database: Queryable): Promise<QueuedMessage | undefined> {
  const { rows } = await database.query<QueuedMessage>(
    `UPDATE mail_outbox SET attempt_count = attempt_count + 1, next_attempt_at = now() + $1::interval
     WHERE id = (
       SELECT id FROM mail_outbox JOIN one_time_tokens USING (token_hash)
       WHERE next_attempt_at <= now() AND expires_at > now()
       ORDER BY next_attempt_at LIMIT 1 FOR UPDATE OF mail_outbox SKIP LOCKED
     )
     RETURNING id, recipient, subject, body, attempt_count AS "attemptCount",
       failure_reason AS "failureReason",
       (SELECT org_id FROM one_time_tokens JOIN users ON users.id = user_id
        WHERE token_hash = mail_outbox.token_hash) AS "organizationId"`,
    [CLAIM_DURATION],
  );
  return rows[0];
}

export async function rescheduleMessage(
  database: Queryable,
  messageId: number,
  delaySeconds: number,
  failureReason: string,
): Promise<void> {
  await database.query(
    `UPDATE mail_outbox SET next_attempt_at = now() + make_interval(secs => $2), failure_reason = $3
     WHERE id = $1`,
    [messageId, delaySeconds, failureReason],
  );
}

export async function deleteMessage(database: Queryable, messageId: number): Promise<void> {
  await database.query('DELETE FROM mail_outbox WHERE id = $1', [messageId]);
}
