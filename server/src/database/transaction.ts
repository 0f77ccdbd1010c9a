import type { Pool, PoolClient } from 'pg';

/** Resolves with the result of `operation` after the commit; rolls back when it rejects. */
export async function runInTransaction<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isConnectionBroken = true));
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Runs several reads on one state of the database. */
export function readInSnapshot<Result>(
  pool: Pool,
  operation: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(pool, async client => {
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return operation(client);
  });
}
