import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';

const MIGRATIONS_TABLE = 'schema_migrations';

/** Applies the pending migrations in one transaction and returns their names. */
export async function applyMigrations(pool: Pool): Promise<string[]> {
  // Imported on demand: the server process only lists migrations.
  const { runner } = await import('node-pg-migrate');
  const client = await pool.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      migrationsTable: MIGRATIONS_TABLE,
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return migrations.map(migration => migration.name);
  } finally {
    client.release();
  }
}

async function listAppliedMigrations(pool: Pool): Promise<string[]> {
  const table = await pool.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATIONS_TABLE]);
  if (table.rowCount === 0) return [];
  const { rows } = await pool.query<{ name: string }>(`SELECT name FROM ${MIGRATIONS_TABLE}`);
  return rows.map(row => row.name);
}

export async function listPendingMigrations(pool: Pool): Promise<string[]> {
  const appliedNames = await listAppliedMigrations(pool);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  return fileNames
    .filter(fileName => fileName.endsWith('.sql'))
    .map(fileName => path.basename(fileName, '.sql'))
    .filter(name => !appliedNames.includes(name));
}
