import { wrap } from 'comlink';
import type { SqlDriver } from '../../../mobile/src/services/SqlDriver';
import type { PhoneControlStore } from '../phoneControls';
import type { SqliteWorker } from './sqliteWorker';

/** SQLite in WebAssembly on the origin-private file system. It does not encrypt. */
export function createSqlDriver(phoneId: string, { getControls }: PhoneControlStore): SqlDriver {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
  );
  const poolOpening = worker.openPool(`${phoneId}-sqlite`);

  return {
    hasDatabase: async fileName => {
      await poolOpening;
      return worker.hasDatabase(fileName);
    },
    openDatabase: async fileName => {
      await poolOpening;
      const databaseIndex = await worker.openDatabase(fileName);
      return {
        execute: async (sql, parameters = []) => {
          if (getControls().isStorageFull && /^\s*INSERT/.test(sql)) {
            throw new Error('database or disk is full');
          }
          return worker.executeStatement(databaseIndex, sql, parameters);
        },
        close: () => worker.closeDatabase(databaseIndex),
      };
    },
  };
}
