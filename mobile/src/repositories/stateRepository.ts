import {
  mergeSequenceRanges,
  type FollowUpEntryPage,
  type FollowUpList,
  type SequenceRange,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import type { AddressDownloadState } from '../types/addresses';
import type { UploadOutage } from '../types/photos';
import type { LicenseCache } from '../types/session';
import type { GeodataName, IncidentPull } from '../types/sync';

interface StoredState {
  addressDownload: AddressDownloadState;
  uploadOutage: UploadOutage | null;
  deviceId: string;
  /** The server's last `geodataVersion`, and the downloads that have ended since. */
  geodata: { version: string; completeNames: GeodataName[] };
  /** The change sequences whose own records have been applied since the last complete pull began. */
  heldSequences: SequenceRange[];
  incidentPulls: Record<string, IncidentPull>;
  lastSyncAt: string;
  licenseCache: LicenseCache;
  /** By id, the names of the incidents and municipalities that restores have removed. */
  lostReferenceNames: Record<string, string>;
  outdatedAttachmentIncidentIds: string[];
  pullCursor: string;
  /** The `PULL_FORMAT` with which the last complete pull began. */
  pullFormat: string;
  summaryGeneration: number;
  urgentLists: ({ incidentId: string } & Partial<Record<FollowUpList, FollowUpEntryPage>>) | null;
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

export async function findIncidentPull(
  reader: SqlReader,
  incidentId: string,
): Promise<IncidentPull | null> {
  return (await readState(reader, 'incidentPulls'))?.[incidentId] ?? null;
}

export async function saveIncidentPull(
  transaction: Transaction,
  incidentId: string,
  pull: IncidentPull,
): Promise<void> {
  const pulls = await readState(transaction, 'incidentPulls');
  await writeState(transaction, 'incidentPulls', { ...pulls, [incidentId]: pull });
  transaction.markChanged('IncidentPulls');
}

export async function listHeldSequences(reader: SqlReader): Promise<SequenceRange[]> {
  return (await readState(reader, 'heldSequences')) ?? [];
}

export async function addHeldSequences(
  transaction: Transaction,
  ranges: readonly SequenceRange[],
): Promise<void> {
  const heldRanges = await listHeldSequences(transaction);
  await writeState(transaction, 'heldSequences', mergeSequenceRanges([...heldRanges, ...ranges]));
}

export async function getDatabaseSizeBytes(reader: SqlReader): Promise<number> {
  const [pageCount] = await reader.queryRows<object>('PRAGMA page_count');
  // SQLCipher returns this pragma as text, in a column named `cipher_page_size`.
  const [pageSize] = await reader.queryRows<object>('PRAGMA page_size');
  return Number(Object.values(pageCount!)[0]) * Number(Object.values(pageSize!)[0]);
}
