import type { Queryable } from './pool';

/**
 * PostgreSQL ends the transaction of an instance that holds the lock and neither sends a statement
 * nor reads a result for this long, so that a hung process does not block the organization's writes.
 */
export const LOCK_HOLDER_TIMEOUT = '20s';

/**
 * Reserves `count` consecutive change sequence numbers and returns the first. The counter's row
 * stays locked until the transaction ends, so an organization's sequence order is its commit order.
 */
export async function reserveChangeSequences(
  transaction: Queryable,
  organizationId: string,
  count = 1,
): Promise<number> {
  const { rows } = await transaction.query<{ lastSequence: number }>({
    name: 'reserve-change-sequences',
    text: `UPDATE change_counters SET last_sequence = last_sequence + $2 WHERE org_id = $1
           RETURNING last_sequence AS "lastSequence",
             set_config('idle_in_transaction_session_timeout', $3, true),
             set_config('tcp_user_timeout', $3, true)`,
    values: [organizationId, count, LOCK_HOLDER_TIMEOUT],
  });
  if (!rows[0]) throw new Error(`Organization ${organizationId} does not exist.`);
  return rows[0].lastSequence - count + 1;
}
