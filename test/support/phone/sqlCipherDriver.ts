import { existsSync, readFileSync, renameSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { SqlDriver, SqlRow, SqlValue } from '../../../mobile/src/services/SqlDriver';

/** The exports of test/release/sqlcipher/addon.cpp. An empty key opens a plain file. */
interface SqlCipherAddon {
  openDatabase(fileName: string, directory: string, encryptionKey: string): object;
  executeSql(handle: object, sql: string, parameters: readonly SqlValue[]): SqlRow[];
  closeDatabase(handle: object): void;
}

function isPlainDatabase(filePath: string): boolean {
  return existsSync(filePath) && readFileSync(filePath, 'latin1').startsWith('SQLite format 3');
}

/** Encrypted files in `directory`, through op-sqlite's own bridge and SQLCipher source. */
export function createSqlCipherDriver(directory: string, addonPath: string): SqlDriver {
  const addon: SqlCipherAddon = createRequire(addonPath)(addonPath);

  function encryptDatabase(fileName: string, rawKey: string): void {
    const encryptedPath = path.join(directory, `${fileName}.encrypted`);
    const handle = addon.openDatabase(fileName, directory, '');
    const [row] = addon.executeSql(handle, 'PRAGMA user_version', []);
    addon.executeSql(handle, 'ATTACH ? AS encrypted KEY ?', [encryptedPath, rawKey]);
    addon.executeSql(handle, "SELECT sqlcipher_export('encrypted')", []);
    addon.executeSql(handle, `PRAGMA encrypted.user_version = ${row!.user_version}`, []);
    addon.closeDatabase(handle);
    renameSync(encryptedPath, path.join(directory, fileName));
  }

  return {
    hasDatabase: async fileName => existsSync(path.join(directory, fileName)),
    async openDatabase(fileName, encryptionKey) {
      const rawKey = `x'${encryptionKey}'`;
      // A release's fixture is stored as plain SQLite.
      if (isPlainDatabase(path.join(directory, fileName))) encryptDatabase(fileName, rawKey);
      let handle: object | null = addon.openDatabase(fileName, directory, rawKey);
      return {
        async execute(sql, parameters = []) {
          if (!handle) throw new Error(`The connection to ${fileName} is closed`);
          return addon.executeSql(handle, sql, parameters);
        },
        async close() {
          if (handle) addon.closeDatabase(handle);
          handle = null;
        },
      };
    },
  };
}
