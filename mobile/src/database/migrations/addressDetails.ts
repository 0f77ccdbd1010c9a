import type { Transaction } from '../Database';
import type { MigrationStep } from '../migrateDatabase';

/**
 * Release 1.0.0 dropped the `details` of each page. Its cursor is `epoch.sequence.startSequence`;
 * sequence 0 makes the server send every point again, while the stored ones stay usable.
 */
export async function rewindAddressCursor(transaction: Transaction): Promise<void> {
  const [state] = await transaction.queryRows<{ cursor: string }>(
    `SELECT value ->> 'cursor' AS cursor FROM stored_state WHERE key = 'addressDownload'`,
  );
  if (!state) return;
  const [epoch, ...sequences] = state.cursor.split('.');
  await transaction.execute(
    `UPDATE stored_state SET value = json_set(value, '$.cursor', ?) WHERE key = 'addressDownload'`,
    [`${epoch}.0.${Math.max(...sequences.map(Number))}`],
  );
}

export const ADDRESS_DETAILS: readonly MigrationStep[] = [
  'ALTER TABLE address_points ADD COLUMN site_type TEXT',
  'ALTER TABLE address_points ADD COLUMN unit_count INTEGER',
  'ALTER TABLE address_points ADD COLUMN parcel_id TEXT',
  rewindAddressCursor,
];
