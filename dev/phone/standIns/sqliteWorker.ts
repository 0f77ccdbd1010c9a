import sqlite3InitModule, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../../mobile/src/services/SqlDriver';

/** Pool slots for one more database, its journal and its temporary files. */
const SLOTS_PER_DATABASE = 6;
/** This VFS supports WAL only with an exclusive lock. Large pages need fewer of its slow writes. */
const STORAGE_PRAGMAS = 'PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768';

let pool: SAHPoolUtil;
const databases: Database[] = [];

const sqliteWorker = {
  async openPool(poolName: string): Promise<void> {
    const sqlite = await sqlite3InitModule();
    pool = await sqlite.installOpfsSAHPoolVfs({ name: poolName });
  },
  hasDatabase(fileName: string): boolean {
    return pool.getFileNames().includes(`/${fileName}`);
  },
  async openDatabase(fileName: string): Promise<number> {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SLOTS_PER_DATABASE);
    const database = new pool.OpfsSAHPoolDb(`/${fileName}`).exec(STORAGE_PRAGMAS);
    return databases.push(database) - 1;
  },
  executeStatement(databaseIndex: number, sql: string, parameters: readonly SqlValue[]): SqlRow[] {
    const bind = parameters.length > 0 ? parameters : undefined;
    return databases[databaseIndex]!.selectObjects(sql, bind) as SqlRow[];
  },
  closeDatabase(databaseIndex: number): void {
    databases[databaseIndex]!.close();
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
