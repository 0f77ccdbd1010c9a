import { bytesToHex } from '@noble/hashes/utils.js';
import type { DeviceServices } from '../services/DeviceServices';
import { createDatabase, type ChangeListener, type Database } from './Database';
import { migrateDatabase } from './migrateDatabase';
import { SCHEMA_MIGRATIONS } from './migrations';

const ENCRYPTION_KEY_BYTES = 32;

// `synchronous = FULL` makes a commit survive a power loss, which NORMAL does not in WAL mode.
// On iOS it also needs `fullfsync`, because fsync there does not flush the drive's cache.
const CONNECTION_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'foreign_keys = ON',
  // A temporary file would not be encrypted, and could not be written on a full disk.
  'temp_store = MEMORY',
];

type StorageServices = Pick<DeviceServices, 'sql' | 'keychain' | 'ids'>;

/** A key is created only for a database that does not exist, and is stored before the file is. */
async function getEncryptionKey(
  { sql, keychain, ids }: StorageServices,
  fileName: string,
): Promise<string> {
  const keychainKey = `key.${fileName}`;
  const storedKey = await keychain.getItem(keychainKey);
  if (storedKey !== null) return storedKey;
  if (await sql.hasDatabase(fileName)) {
    throw new Error(`The keychain has no encryption key for the existing database ${fileName}`);
  }
  const newKey = bytesToHex(ids.createRandomBytes(ENCRYPTION_KEY_BYTES));
  await keychain.setItem(keychainKey, newKey);
  return newKey;
}

function getFileName(userId: string): string {
  return `aftermark-${userId}.db`;
}

export function hasUserDatabase({ sql }: StorageServices, userId: string): Promise<boolean> {
  return sql.hasDatabase(getFileName(userId));
}

/** Opens and migrates the encrypted database of `userId`. A failure leaves key and file in place. */
export async function openUserDatabase(
  services: StorageServices,
  userId: string,
  onChange: ChangeListener,
): Promise<Database> {
  const fileName = getFileName(userId);
  const encryptionKey = await getEncryptionKey(services, fileName);
  const connection = await services.sql.openDatabase(fileName, encryptionKey);
  try {
    for (const pragma of CONNECTION_PRAGMAS) await connection.execute(`PRAGMA ${pragma}`);
    const database = createDatabase(connection, onChange);
    await migrateDatabase(database, SCHEMA_MIGRATIONS);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}
