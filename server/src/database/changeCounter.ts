import type { PoolClient } from 'pg';
import type { ServerContext } from '../serverContext';
import type { Queryable } from './pool';
import { discardOutdatedPlans, TABLE_SIZES } from './preparedPlans';
import { runInTransaction } from './transaction';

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
  const { rows } = await transaction.query<{ lastSequence: number; tableSizes: number[] }>({
    name: 'reserve-change-sequences',
    text: `UPDATE change_counters SET last_sequence = last_sequence + $2 WHERE org_id = $1
           RETURNING last_sequence AS "lastSequence", ${TABLE_SIZES} AS "tableSizes",
             set_config('idle_in_transaction_session_timeout', $3, true),
             set_config('tcp_user_timeout', $3, true)`,
    values: [organizationId, count, LOCK_HOLDER_TIMEOUT],
  });
  if (!rows[0]) throw new Error(`Organization ${organizationId} does not exist.`);
  await discardOutdatedPlans(transaction, rows[0].tableSizes);
  return rows[0].lastSequence - count + 1;
}

/**
 * Runs `operation` in a transaction that holds the organization's change counter, then notifies
 * the organization's clients. The rows that it writes share `changeSequence`.
 */
export async function commitChange<Result>(
  context: ServerContext,
  organizationId: string,
  operation: (transaction: PoolClient, changeSequence: number) => Promise<Result>,
): Promise<Result> {
  const result = await runInTransaction(context.pool, async transaction =>
    operation(transaction, await reserveChangeSequences(transaction, organizationId)),
  );
  context.notifyChanges(organizationId);
  return result;
}

export interface SyncHead {
  epoch: string;
  /** Every change up to this sequence has been committed. */
  lastSequence: number;
}

export async function getSyncHead(database: Queryable, organizationId: string): Promise<SyncHead> {
  const { rows } = await database.query<SyncHead>({
    name: 'get-sync-head',
    text: `SELECT get_database_epoch() AS epoch, last_sequence AS "lastSequence"
           FROM change_counters WHERE org_id = $1`,
    values: [organizationId],
  });
  return rows[0]!;
}

/** A restored disk snapshot keeps the epoch, but its counter is behind a cursor's `sequence`. */
export function isRestoredSince(head: SyncHead, epoch: string, sequence: number): boolean {
  return epoch !== head.epoch || sequence > head.lastSequence;
}
