import type { SqlConnection, SqlValue } from '../services/SqlDriver';
import { SessionClosedError } from '../types/errors';
import type { ChangeTag } from './changeTags';
import { createSerialQueue } from './createSerialQueue';

export interface SqlReader {
  queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Inside a transaction, use only this handle: a call on the `Database` would deadlock. */
export interface Transaction extends SqlReader {
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  /** The tags are published after the commit. */
  markChanged(...tags: ChangeTag[]): void;
}

/** Reads and transactions run one at a time in call order, so no read sees uncommitted rows. */
export interface Database extends SqlReader {
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for earlier calls. Later ones reject with `SessionClosedError`. */
  close(): Promise<void>;
}

export type ChangeListener = (tags: readonly ChangeTag[]) => void;

export function createDatabase(connection: SqlConnection, onChange: ChangeListener): Database {
  const enqueueTask = createSerialQueue();
  let isClosed = false;

  function enqueueWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new SessionClosedError()) : enqueueTask(task);
  }

  function queryRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return connection.execute(sql, parameters) as Promise<Row[]>;
  }

  async function runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const changedTags = new Set<ChangeTag>();
    let result: Result;
    await connection.execute('BEGIN IMMEDIATE');
    try {
      result = await work({
        queryRows,
        execute: async (sql, parameters) => void (await connection.execute(sql, parameters)),
        markChanged: (...tags) => tags.forEach(tag => changedTags.add(tag)),
      });
      await connection.execute('COMMIT');
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite may have rolled back already and ROLLBACK fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
    if (changedTags.size > 0) onChange([...changedTags]);
    return result;
  }

  return {
    queryRows: (sql, parameters) => enqueueWhileOpen(() => queryRows(sql, parameters)),
    runTransaction: work => enqueueWhileOpen(() => runTransaction(work)),
    close() {
      isClosed = true;
      return enqueueTask(() => connection.close());
    },
  };
}
