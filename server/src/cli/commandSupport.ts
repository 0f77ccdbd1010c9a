import type { Organization } from '@aftermark/domain';
import { InvalidArgumentError } from 'commander';
import type { Pool } from 'pg';
import type { z } from 'zod';
import { assertDatabaseMigrated, assertDatabaseReachable } from '../database/databaseChecks';
import { createPool, type Queryable } from '../database/pool';
import { findOrganization } from '../organizations/organizationQueries';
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

export async function requireOrganization(
  database: Queryable,
  organizationId: string,
): Promise<Organization> {
  const organization = await findOrganization(database, organizationId);
  if (!organization)
    throw new Error(
      `No organization has the id ${organizationId}. Run list-organizations to see the ids.`,
    );
  return organization;
}
