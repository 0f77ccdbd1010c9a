import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type { Pool } from 'pg';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Queryable } from './pool';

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

/** The comment of the view `properties` says for which schema the derived data was computed. */
const SELECT_SCHEMA_STAMP = `SELECT 'Derived after ' || count(*) || ' migrations' FROM ${MIGRATIONS_TABLE}`;

export async function isDerivedDataCurrent(database: Queryable): Promise<boolean> {
  const { rowCount } = await database.query(
    `SELECT WHERE obj_description(to_regclass('properties'), 'pg_class') = (${SELECT_SCHEMA_STAMP})`,
  );
  return rowCount === 1;
}

export async function markDerivedDataCurrent(transaction: Queryable): Promise<void> {
  await transaction.query(
    `DO $$ BEGIN EXECUTE format('COMMENT ON VIEW properties IS %L', (${SELECT_SCHEMA_STAMP})); END $$`,
  );
}
