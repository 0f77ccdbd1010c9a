import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/support/server/testDatabase';
import { insertRows } from './insertRows';
import { createPool } from './pool';
import { runInTransaction } from './transaction';

const STATEMENT = { name: 'insert-items', tableName: 'items' };
/** Enough for several statements. */
const IDS = Array.from({ length: 12_000 }, (_, index) => index);

const database = await createTestDatabase();
const pool = createPool({ databaseUrl: database.url, size: 1 });
await pool.query(`
  CREATE TABLE items (id integer PRIMARY KEY, unused text, full_name text, tags text[], events json);
  ALTER TABLE items DROP COLUMN unused`);

beforeEach(() => pool.query('TRUNCATE items'));
afterAll(async () => {
  await pool.end();
  await database.drop();
});

function insertItems(createItem: (id: number) => object) {
  return runInTransaction(pool, transaction =>
    insertRows(transaction, STATEMENT, IDS, id => [{ id }, createItem(id)]),
  );
}

async function listItems() {
  const { rows } = await pool.query(
    'SELECT id, full_name AS "fullName", tags, events FROM items ORDER BY id',
  );
  return rows;
}

it('stores the syntax of row and array literals as text', async () => {
  const texts = [
    '',
    'a\tb\r\nc',
    'a\n',
    ')\n\n(',
    'NULL',
    'null',
    '{"a",b}',
    '),(""',
    'C:\\new\\',
    ' Peña 🏠 ',
  ];
  const createItem = (id: number) => {
    const text = texts[id % (texts.length + 1)] ?? null;
    const list = text === null ? [] : [text, text];
    return { id, fullName: text, tags: list, events: list };
  };

  await insertItems(createItem);

  expect(await listItems()).toEqual(IDS.map(createItem));
});

it('stores NULL for a null or absent value', async () => {
  await insertItems(() => ({ events: null }));

  expect(await listItems()).toEqual(
    IDS.map(id => ({ id, fullName: null, tags: null, events: null })),
  );
  expect((await pool.query('SELECT FROM items WHERE events IS NOT NULL')).rowCount).toBe(0);
});

it.each([0, IDS.length - 1])('rejects a constraint violation in row %i', async invalidId => {
  const insert = insertItems(id => (id === invalidId ? { id: null } : {}));

  await expect(insert).rejects.toMatchObject({ code: '23502' });
  expect(await listItems()).toEqual([]);
});

it('rejects when createRow throws while a statement runs', async () => {
  const insert = insertItems(id => {
    if (id === IDS.length - 1) throw new Error('Invalid item');
    return {};
  });

  await expect(insert).rejects.toThrow('Invalid item');
  expect(await listItems()).toEqual([]);
});
