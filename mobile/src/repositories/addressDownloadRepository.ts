import { getNameKey, getPositionKey, normalizeAddress, type AddressPage } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { AddressAvailability } from '../types/addresses';
import { readState, writeState } from './stateRepository';

async function savePoints(
  transaction: Transaction,
  { points, details }: AddressPage,
): Promise<void> {
  const rows = points.map((point, index) => {
    const [, street, , , , lat, lng] = point;
    const address = normalizeAddress(street);
    const keys = [getPositionKey({ lat, lng }), address.houseNumber, getNameKey(address)];
    return [...point, ...keys, ...(details[index] ?? [null, null, null])];
  });
  if (!rows[0]) return;
  await transaction.execute(
    `INSERT OR REPLACE INTO address_points (id, street, unit, postal_code, municipality_name, lat, lng,
      structure_value, position_key, house_number, name_key, site_type, unit_count, parcel_id)
    SELECT ${rows[0].map((_value, index) => `value ->> ${index}`).join()} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

/** Stores a page together with its cursor, so that an interrupted download resumes after it. */
export async function saveAddressPage(transaction: Transaction, page: AddressPage): Promise<void> {
  const previous = page.isFirstPage ? null : await readState(transaction, 'addressDownload');
  if (page.isFirstPage) await transaction.execute('DELETE FROM address_points');
  await savePoints(transaction, page);
  await transaction.execute(`DELETE FROM address_points WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(page.deletedIds),
  ]);

  const receivedCount = (previous?.downloadedCount ?? 0) + page.points.length;
  const wasUsable = previous !== null && previous.isComplete && previous.totalCount > 0;
  await writeState(transaction, 'addressDownload', {
    cursor: page.cursor,
    isComplete: wasUsable || !page.hasMore,
    downloadedCount: page.hasMore ? Math.min(receivedCount, page.totalCount) : page.totalCount,
    totalCount: page.totalCount,
    mappings: page.mappings ?? previous?.mappings ?? [],
  });
  transaction.markChanged('Addresses');
}

export async function getAddressAvailability(reader: SqlReader): Promise<AddressAvailability> {
  const download = await readState(reader, 'addressDownload');
  if (!download) return { state: 'unknown', downloadedCount: 0, totalCount: 0 };
  const { isComplete, downloadedCount, totalCount } = download;
  const completeState = totalCount > 0 ? 'ready' : 'none';
  return { state: isComplete ? completeState : 'downloading', downloadedCount, totalCount };
}
