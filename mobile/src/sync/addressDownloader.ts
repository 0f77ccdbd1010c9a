import { saveAddressPage } from '../repositories/addressDownloadRepository';
import { isGeodataComplete, markGeodataComplete } from '../repositories/geodataRepository';
import { readState } from '../repositories/stateRepository';
import { fillUnverifiedAddresses } from './addressLookup';
import { TRANSFER_TIMEOUT_MS } from './CycleContext';
import type { SyncContext } from './SyncContext';

async function pullAddressPage(
  { api, database }: SyncContext,
  signal: AbortSignal,
): Promise<boolean> {
  if (await isGeodataComplete(database, 'addresses')) return false;
  const since = (await readState(database, 'addressDownload'))?.cursor;
  const page = await api.pullAddresses({
    query: { since },
    signal,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  await database.runTransaction(async transaction => {
    if (page.cursor !== since) await saveAddressPage(transaction, page);
    if (!page.hasMore) await markGeodataComplete(transaction, 'addresses');
  });
  return page.hasMore;
}

/** Downloads and stores one page of address changes. Returns true when more pages remain. */
export async function downloadNextAddressPage(
  context: SyncContext,
  signal: AbortSignal,
): Promise<boolean> {
  const hasMore = await pullAddressPage(context, signal);
  await fillUnverifiedAddresses(context);
  return hasMore;
}
