export const CORE_SCHEMA: readonly string[] = [
  'CREATE TABLE stored_state (key TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE incidents (
    id TEXT PRIMARY KEY,
    name TEXT AS (record ->> 'name') STORED,
    start_date TEXT AS (record ->> 'startDate') STORED,
    record TEXT NOT NULL
  )`,
  `CREATE TABLE municipalities (
    id TEXT PRIMARY KEY,
    name TEXT AS (record ->> 'name') STORED,
    record TEXT NOT NULL
  )`,
  // Rows of any table that a complete pull after a change of database epoch has yet to deliver.
  'CREATE TABLE unconfirmed_rows (id TEXT PRIMARY KEY) WITHOUT ROWID',
];
