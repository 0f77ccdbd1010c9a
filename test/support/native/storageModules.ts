import { jest } from '@jest/globals';
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqlValue } from '../../../mobile/src/services/SqlDriver';
import { createNodeSqlDriver } from '../phone/nodeSqlDriver';

/** The space makes a path that is used as a URI, or the reverse, fail. */
export const APP_DIRECTORY = fs.mkdtempSync(path.join(tmpdir(), 'aftermark app-'));
const CACHE_DIRECTORY = path.join(APP_DIRECTORY, 'cache');
fs.mkdirSync(CACHE_DIRECTORY);

export function writeTemporaryFile(content: string): string {
  const filePath = path.join(CACHE_DIRECTORY, `${randomUUID()}.jpg`);
  fs.writeFileSync(filePath, content);
  return filePath;
}

/** The JSI object of op-sqlite, on better-sqlite3. */
export const sqliteProxy = {
  isSQLCipher: jest.fn(() => true),
  open: jest.fn((options: { name: string; location: string; encryptionKey: string }) => {
    fs.mkdirSync(options.location, { recursive: true });
    const driver = createNodeSqlDriver(options.location);
    const connection = driver.openDatabase(options.name, options.encryptionKey);
    return {
      execute: async (sql: string, parameters?: SqlValue[]) => ({
        rows: await (await connection).execute(sql, parameters),
      }),
      close: async () => (await connection).close(),
    };
  }),
};

interface KeychainOptions {
  service: string;
}

const passwordsByService = new Map<string, string>();

export const storageModules = {
  OPSQLite: { install: () => Object.assign(globalThis, { __OPSQLiteProxy: sqliteProxy }) },
  RNKeychainManager: {
    getGenericPasswordForOptions: jest.fn(
      async ({ service }: KeychainOptions) =>
        passwordsByService.has(service) && { password: passwordsByService.get(service) },
    ),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }: KeychainOptions, _username: string, password: string) =>
        Boolean(passwordsByService.set(service, password)),
    ),
    resetGenericPasswordForOptions: async ({ service }: KeychainOptions) =>
      passwordsByService.delete(service),
  },
  ReactNativeFs: {
    getConstants: () => ({
      DocumentDirectoryPath: path.join(APP_DIRECTORY, 'documents'),
      CachesDirectoryPath: CACHE_DIRECTORY,
    }),
    getFSInfo: jest.fn(async () => ({ freeSpace: 8e9 })),
    exists: async (filePath: string) => fs.existsSync(filePath),
    stat: (filePath: string) => fs.promises.stat(filePath),
    mkdir: (directoryPath: string) => fs.promises.mkdir(directoryPath, { recursive: true }),
    readDir: (directoryPath: string) => fs.promises.readdir(directoryPath, { withFileTypes: true }),
    readFile: (filePath: string) => fs.promises.readFile(filePath, 'base64'),
    read: async (filePath: string, length: number, offset: number) =>
      fs.readFileSync(filePath).toString('base64', offset, offset + length),
    writeFile: (filePath: string, base64: string) =>
      fs.promises.writeFile(filePath, base64, 'base64'),
    moveFile: (sourcePath: string, destinationPath: string) =>
      fs.promises.rename(sourcePath, destinationPath),
    unlink: (filePath: string) => fs.promises.unlink(filePath),
    hash: async (filePath: string, algorithm: string) =>
      createHash(algorithm).update(fs.readFileSync(filePath)).digest('hex'),
  },
};
