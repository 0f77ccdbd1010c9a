import { DocumentDirectoryPath, exists } from '@dr.pogodin/react-native-fs';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import type { SqlDriver, SqlRow } from '../SqlDriver';

export function createSqlDriver(): SqlDriver {
  const directoryPath = `${DocumentDirectoryPath}/databases`;
  return {
    hasDatabase: fileName => exists(`${directoryPath}/${fileName}`),
    async openDatabase(fileName, encryptionKey) {
      // The plain SQLite build ignores `encryptionKey` and writes an unencrypted file.
      if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
      const database = open({
        name: fileName,
        location: directoryPath,
        // SQLCipher's raw key syntax skips PBKDF2, which a random 256-bit key does not need.
        encryptionKey: `x'${encryptionKey}'`,
      });
      return {
        execute: async (sql, parameters = []) =>
          (await database.execute(sql, [...parameters])).rows as SqlRow[],
        close: () => database.closeAsync(),
      };
    },
  };
}
