import SqliteDatabase from 'better-sqlite3';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { SqlDriver, SqlRow } from '../../../mobile/src/services/SqlDriver';

/** Unencrypted files in `directory`. Like SQLCipher, it refuses a key that differs from the first. */
export function createNodeSqlDriver(directory: string): SqlDriver {
  const keysByFileName = new Map<string, string>();
  return {
    hasDatabase: async fileName => existsSync(path.join(directory, fileName)),
    async openDatabase(fileName, encryptionKey) {
      if ((keysByFileName.get(fileName) ?? encryptionKey) !== encryptionKey) {
        throw new Error(`Wrong encryption key for ${fileName}`);
      }
      keysByFileName.set(fileName, encryptionKey);
      const database = new SqliteDatabase(path.join(directory, fileName));
      return {
        async execute(sql, parameters = []) {
          const statement = database.prepare(sql);
          if (statement.reader) return statement.all(parameters) as SqlRow[];
          statement.run(parameters);
          return [];
        },
        close: async () => void database.close(),
      };
    },
  };
}
