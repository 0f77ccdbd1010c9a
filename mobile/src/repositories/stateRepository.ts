import type { SqlReader, Transaction } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import type { AddressDownloadState } from '../types/addresses';
import type { LicenseCache } from '../types/session';

interface StoredState {
  addressDownload: AddressDownloadState;
  deviceId: string;
  lastSyncAt: string;
  licenseCache: LicenseCache;
  pullCursor: string;
}

export async function readState<Key extends keyof StoredState>(
  reader: SqlReader,
  key: Key,
): Promise<StoredState[Key] | null> {
  const [value] = await queryRecords<StoredState[Key]>(
    reader,
    'SELECT value AS record FROM stored_state WHERE key = ?',
    [key],
  );
  return value ?? null;
}

export function writeState<Key extends keyof StoredState>(
  transaction: Transaction,
  key: Key,
  value: StoredState[Key],
): Promise<void> {
  return transaction.execute(
    'INSERT INTO stored_state VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    [key, JSON.stringify(value)],
  );
}

export async function getDatabaseSizeBytes(reader: SqlReader): Promise<number> {
  const [pageCount] = await reader.queryRows<object>('PRAGMA page_count');
  // SQLCipher answers this pragma as text, in a column named `cipher_page_size`.
  const [pageSize] = await reader.queryRows<object>('PRAGMA page_size');
  return Number(Object.values(pageCount!)[0]) * Number(Object.values(pageSize!)[0]);
}
