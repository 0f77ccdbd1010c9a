import { describe, expect, test } from '@jest/globals';
import { sqliteProxy, storageModules } from '../../../../test/support/native/storageModules';
import { createFileService } from './fileService';
import { createKeychainStore } from './keychainStore';
import { createSqlDriver } from './sqlDriver';

describe('files', () => {
  const files = createFileService();
  const bytes = new Uint8Array([0x61, 0x62, 0x63]);

  test('writes, moves and reads a file whose name needs percent-encoding', async () => {
    const sourceUri = files.getCacheUri('exports/Peña #2, 50%.csv');
    const destinationUri = files.getDocumentUri('photos/user/Peña #2, 50%.csv');
    expect(sourceUri).toMatch(/^file:\/\/\/.*\/Pe%C3%B1a%20%232%2C%2050%25\.csv$/);
    await files.writeBytes(sourceUri, bytes);
    await files.moveFile(sourceUri, destinationUri);

    expect(await files.hasFile(sourceUri)).toBe(false);
    expect(await files.readBytes(destinationUri)).toEqual(bytes);
    expect(await files.readBytes(destinationUri, 2)).toEqual(bytes.slice(0, 2));
    expect(await files.getSizeBytes(destinationUri)).toBe(3);
    expect(await files.computeSha256(destinationUri)).toMatch(/^ba7816bf[0-9a-f]{56}$/);
    expect(await files.listFileNames(files.getDocumentUri('photos/user'))).toEqual([
      'Peña #2, 50%.csv',
    ]);
  });

  test('accepts a missing file or directory, and reports any other failure to delete', async () => {
    await expect(files.deleteFile(files.getCacheUri('missing'))).resolves.toBeUndefined();
    expect(await files.listFileNames(files.getCacheUri('missing'))).toEqual([]);
    await expect(files.deleteFile(files.getCacheUri(''))).rejects.toMatchObject({
      syscall: 'unlink',
    });
  });
});

describe('keychain', () => {
  const keychain = createKeychainStore();
  const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
    storageModules.RNKeychainManager;

  test('stores each key separately, readable on a locked phone and on this device only', async () => {
    await keychain.setItem('first', 'one');
    await keychain.setItem('second', 'two');
    await keychain.removeItem('first');
    expect([await keychain.getItem('first'), await keychain.getItem('second')]).toEqual([
      null,
      'two',
    ]);
    expect(setGenericPasswordForOptions.mock.lastCall![0]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });

  test('rejects a failed read or write, and does not report the key as absent', async () => {
    getGenericPasswordForOptions.mockRejectedValueOnce(new Error('Keystore is unavailable'));
    setGenericPasswordForOptions.mockResolvedValueOnce(false);
    await expect(keychain.getItem('key')).rejects.toThrow('Keystore is unavailable');
    await expect(keychain.setItem('key', 'value')).rejects.toThrow('did not store key');
  });
});

describe('SQL driver', () => {
  const sql = createSqlDriver();
  const encryptionKey = 'ab'.repeat(32);

  test('opens the file that hasDatabase checks, with a raw key', async () => {
    expect(await sql.hasDatabase('user.db')).toBe(false);
    const connection = await sql.openDatabase('user.db', encryptionKey);
    expect(await connection.execute('SELECT ? AS name', ['Peña'])).toEqual([{ name: 'Peña' }]);
    await connection.close();
    expect(await sql.hasDatabase('user.db')).toBe(true);
    expect(sqliteProxy.open.mock.lastCall![0].encryptionKey).toBe(`x'${encryptionKey}'`);
  });

  test('creates no file in a build without SQLCipher', async () => {
    sqliteProxy.isSQLCipher.mockReturnValueOnce(false);
    await expect(sql.openDatabase('plain.db', encryptionKey)).rejects.toThrow('without SQLCipher');
    expect(await sql.hasDatabase('plain.db')).toBe(false);
  });
});
