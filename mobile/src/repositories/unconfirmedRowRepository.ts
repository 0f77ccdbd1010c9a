import { REFERENCE_ENTITIES } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';

/** Marks each row that the server once held, and that a restore from backup may have removed. */
export function markRowsUnconfirmed(transaction: Transaction): Promise<void> {
  const tableNames = Object.values(REFERENCE_ENTITIES).map(entity => entity.tableName);
  const queries = ['assessments WHERE is_own', ...tableNames].map(rows => `SELECT id FROM ${rows}`);
  queries.push('SELECT assessment_id FROM deleted_status_events');
  return transaction.execute(`INSERT OR IGNORE INTO unconfirmed_rows ${queries.join(' UNION ')}`);
}

/** Removes the mark from `ids`, and returns those that had it. */
export async function confirmRows(
  transaction: Transaction,
  ids: readonly string[],
): Promise<Set<string>> {
  const rows = await transaction.queryRows<{ id: string }>(
    `DELETE FROM unconfirmed_rows WHERE id IN ${JSON_VALUES} RETURNING id`,
    [JSON.stringify(ids)],
  );
  return new Set(rows.map(row => row.id));
}

/** Removes every mark, and returns the ids that had one. */
export async function clearUnconfirmedRows(transaction: Transaction): Promise<string[]> {
  const rows = await transaction.queryRows<{ id: string }>(
    'DELETE FROM unconfirmed_rows RETURNING id',
  );
  return rows.map(row => row.id);
}
