import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { createNodeSqlDriver } from '../../../test/support/phone/nodeSqlDriver';
import type { ChangeTag } from './changeTags';
import { createDatabase, type Database } from './Database';
import { getSchemaVersion, migrateDatabase } from './migrateDatabase';

const FIRST_MIGRATION = ['CREATE TABLE items (value INTEGER)'];

let database: Database;
let changedTags: ChangeTag[];

beforeEach(async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'aftermark-database-'));
  const connection = await createNodeSqlDriver(directory).openDatabase('test.db', 'key');
  changedTags = [];
  database = createDatabase(connection, tags => changedTags.push(...tags));
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return async () => {
    await database.close();
    rmSync(directory, { recursive: true });
  };
});

test('a concurrent read never sees the rows of a transaction that rolls back', async () => {
  let concurrentRead: Promise<unknown> | undefined;
  const failingTransaction = database.runTransaction(async transaction => {
    await transaction.execute('INSERT INTO items VALUES (1)');
    transaction.markChanged('Assessments');
    concurrentRead = database.queryRows('SELECT value FROM items');
    await transaction.execute('INSERT INTO missing_table VALUES (1)');
  });

  await expect(failingTransaction).rejects.toThrow('missing_table');
  expect(await concurrentRead).toEqual([]);
  expect(changedTags).toEqual([]);
});

test('concurrent transactions commit in call order, and each publishes its tags', async () => {
  const insertValue = (value: number) =>
    database.runTransaction(async transaction => {
      await transaction.execute('INSERT INTO items VALUES (?)', [value]);
      transaction.markChanged('Photos', 'Photos');
    });

  await Promise.all([1, 2].map(insertValue));

  expect(await database.queryRows('SELECT value FROM items')).toEqual([{ value: 1 }, { value: 2 }]);
  expect(changedTags).toEqual(['Photos', 'Photos']);
});

test('a failed migration changes nothing, and a later run applies only the outstanding ones', async () => {
  const insertion = 'INSERT INTO items VALUES (1)';
  await expect(
    migrateDatabase(database, [FIRST_MIGRATION, [insertion, 'INVALID']]),
  ).rejects.toThrow();
  expect(await getSchemaVersion(database)).toBe(1);

  await migrateDatabase(database, [FIRST_MIGRATION, [insertion]]);

  expect(await getSchemaVersion(database)).toBe(2);
  expect(await database.queryRows('SELECT value FROM items')).toEqual([{ value: 1 }]);
});

test('a database of a newer app version is refused', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('Schema version 1 is newer');
});
