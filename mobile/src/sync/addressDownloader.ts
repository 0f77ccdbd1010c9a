import { saveAddressPage } from '../repositories/addressDownloadRepository';
import { readState } from '../repositories/stateRepository';
import { fillUnverifiedAddresses } from './addressLookup';
import { TRANSFER_TIMEOUT_MS } from './CycleContext';
import type { SyncContext } from './SyncContext';

/** Downloads and stores one page of address changes. Returns true when more pages remain. */
export async function downloadNextAddressPage(
  context: SyncContext,
  signal: AbortSignal,
): Promise<boolean> {
  const { api, database } = context;
  const since = (await readState(database, 'addressDownload'))?.cursor;
  const page = await api.pullAddresses({
    query: { since },
    signal,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  if (page.cursor !== since)
    await database.runTransaction(transaction => saveAddressPage(transaction, page));
  await fillUnverifiedAddresses(context);
  return page.hasMore;
}
