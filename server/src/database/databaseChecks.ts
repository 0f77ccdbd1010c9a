import type { Pool } from 'pg';
import { isDerivedDataCurrent, listPendingMigrations } from './migrations';

export async function assertDatabaseReachable(pool: Pool): Promise<void> {
  await pool.query('SELECT 1').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to DATABASE_URL: ${cause.message || cause.code}`, { cause });
  });
}

export async function assertDatabaseMigrated(pool: Pool): Promise<void> {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw new Error(
      `The database at DATABASE_URL has pending migrations (${pendingNames.join(', ')}). Run: npm run cli -- migrate`,
    );
  }
  if (!(await isDerivedDataCurrent(pool))) {
    throw new Error(
      'The last migration of the database at DATABASE_URL did not finish. Run: npm run cli -- migrate',
    );
  }
}
