import { InvalidArgumentError } from 'commander';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { assertDatabaseMigrated, assertDatabaseReachable } from '../database/databaseChecks';
import { createPool } from '../database/pool';
import { parseSetting } from '../settings';

/** Runs `operation` with a pool for `DATABASE_URL`, whatever the state of its schema. */
export async function runWithPool<Result>(
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  const pool = createPool({ databaseUrl: parseSetting('DATABASE_URL', process.env), size: 2 });
  try {
    await assertDatabaseReachable(pool);
    return await operation(pool);
  } finally {
    await pool.end();
  }
}

/** Runs `operation` with a pool for `DATABASE_URL`, which must have no pending migrations. */
export function runWithDatabase<Result>(
  operation: (pool: Pool) => Promise<Result>,
): Promise<Result> {
  return runWithPool(async pool => {
    await assertDatabaseMigrated(pool);
    return operation(pool);
  });
}

export function createOptionParser<Output>(schema: z.ZodType<Output>): (value: string) => Output {
  return value => {
    const result = schema.safeParse(value);
    if (!result.success) throw new InvalidArgumentError(result.error.issues[0]!.message);
    return result.data;
  };
}
