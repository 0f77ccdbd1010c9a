import type { PoolClient } from 'pg';
import type { ServerContext } from '../serverContext';
import { reserveChangeSequences } from './changeCounter';
import { runInTransaction } from './transaction';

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
