import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { toHttpError } from '../http/httpError';
import { copyRows } from './copyRows';
import { createPool } from './pool';
import { runInTransaction } from './transaction';

const TARGET = { tableName: 'items', columnNames: ['id', 'name', 'tags'] };
/** Far more bytes than the socket buffers hold, so that a failure arrives during the stream. */
const IDS = Array.from({ length: 20_000 }, (_, index) => index);
const LONG_NAME = 'x'.repeat(1_000);

const database = await createTestDatabase();
const pool = createPool({ databaseUrl: database.url, size: 1 });
await pool.query('CREATE TABLE items (id integer PRIMARY KEY, name text, tags text[])');

beforeEach(() => pool.query('TRUNCATE items'));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function copyItems<Item>(items: Item[], listValues: (item: Item) => unknown[]) {
  return runInTransaction(pool, transaction => copyRows(transaction, TARGET, items, listValues));
}

async function listItems() {
  return (await pool.query('SELECT * FROM items ORDER BY id')).rows;
}

it('stores the delimiters and markers of COPY and of arrays as text', async () => {
  const names = ['', 'a\tb\r\nc', '\\N', '\n\\.\n', 'NULL', '{"a",b}', 'C:\\new\\', ' Peña 🏠 '];
  const items = IDS.slice(0, 2_000).map(id => {
    const name = names[id % (names.length + 1)] ?? null;
    return { id, name, tags: name === null ? [] : [name, name] };
  });
  await copyItems(items, Object.values);
  expect(await listItems()).toEqual(items);
});

it.each([100, IDS.length - 1])('rejects a constraint violation in row %i', async invalidId => {
  await expect(
    copyItems(IDS, id => [id === invalidId ? null : id, LONG_NAME, null]),
  ).rejects.toMatchObject({ code: '23502' });
  expect(await listItems()).toEqual([]);
});

it.each([0, 100])('rejects when listValues throws for row %i', async invalidId => {
  const copy = copyItems(IDS, id => {
    if (id === invalidId) throw new Error('Invalid item');
    return [id, LONG_NAME, null];
  });
  await expect(copy).rejects.toThrow('Invalid item');
  expect(await listItems()).toEqual([]);
});

it.each([100, IDS.length - 1])('rejects when the connection ends at row %i', async lastId => {
  const copy = runInTransaction(pool, async transaction => {
    await transaction.query(
      `ALTER TABLE items ADD CHECK (id <> ${lastId} OR pg_terminate_backend(pg_backend_pid()))`,
    );
    await copyRows(transaction, TARGET, IDS, id => [id, LONG_NAME, null]);
  });
  await expect(copy).rejects.toSatisfy(error => toHttpError(error).code === 'unavailable');
  expect(await listItems()).toEqual([]);
});
