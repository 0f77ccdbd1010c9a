import { existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { computeSha256 } from '../test/support/data/computeSha256';
import { getDatabaseUrl, queryDatabaseServer } from '../test/support/server/testDatabase';
import type { DemoSources } from './demo/seedDemo';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../.dev-data');

export interface DevStorage {
  databaseUrl: string;
  directory: string;
  isSeeded: boolean;
  markSeeded(): Promise<void>;
}

/**
 * Opens the database and directory of this checkout and these `sources`.
 * Both are recreated unless an earlier run finished seeding them.
 */
export async function openDevStorage(sources: DemoSources): Promise<DevStorage> {
  const key = computeSha256(JSON.stringify([DATA_DIRECTORY, sources]));
  const name = `aftermark_dev_${key.slice(0, 8)}`;
  const directory = path.join(DATA_DIRECTORY, name);
  const markerPath = path.join(directory, 'seeded');

  const { rowCount } = await queryDatabaseServer('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  const isSeeded = rowCount === 1 && existsSync(markerPath);
  if (!isSeeded) {
    await rm(directory, { recursive: true, force: true });
    await mkdir(directory, { recursive: true });
    await queryDatabaseServer(`DROP DATABASE IF EXISTS ${name}`);
    await queryDatabaseServer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  }
  return {
    databaseUrl: getDatabaseUrl(name),
    directory,
    isSeeded,
    markSeeded: () => writeFile(markerPath, ''),
  };
}
