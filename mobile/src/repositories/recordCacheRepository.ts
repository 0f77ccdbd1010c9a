// The rows of `assessments` that are not the user's own are a bounded cache of the server's records.
import type { Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import { IS_UNSENT } from './photoRepository';

export const MAX_OPENED_RECORDS = 200;
/** The head of the queue, and the other visits in the response to a decision. */
export const MAX_UNOPENED_RECORDS = 50;

/** A record can join the cache before its photos are sent, and its deletion would cascade to them. */
export const IS_EVICTABLE = `NOT is_own
  AND NOT EXISTS (SELECT 1 FROM photos WHERE assessment_id = assessments.id AND ${IS_UNSENT})`;

export function markRecordOpened(transaction: Transaction, id: string): Promise<void> {
  return transaction.execute(
    `UPDATE assessments
    SET opened_order = (SELECT coalesce(max(opened_order), 0) + 1 FROM assessments WHERE NOT is_own)
    WHERE id = ?`,
    [id],
  );
}

export async function trimRecordCache(transaction: Transaction): Promise<void> {
  for (const [condition, maxCount] of [
    ['IS NOT NULL', MAX_OPENED_RECORDS],
    ['IS NULL', MAX_UNOPENED_RECORDS],
  ]) {
    await transaction.execute(
      `DELETE FROM assessments WHERE rowid IN (
        SELECT rowid FROM assessments WHERE ${IS_EVICTABLE} AND opened_order ${condition}
        ORDER BY opened_order DESC, rowid DESC LIMIT -1 OFFSET ${maxCount}
      )`,
    );
  }
}

/** Turns the own records among `ids` into cached copies, except those with unsent changes. */
export async function moveRecordsToCache(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.execute(
    `UPDATE assessments SET record = json_set(record, '$.isOwn', json('false'))
    WHERE id IN ${JSON_VALUES} AND is_own AND sync_state = 'synced'`,
    [JSON.stringify(ids)],
  );
  await trimRecordCache(transaction);
  transaction.markChanged('Assessments');
}

/** A restored server reuses versions. With version 0, any response replaces a copy, and no review names it. */
export function resetCachedVersions(transaction: Transaction): Promise<void> {
  transaction.markChanged('Assessments');
  return transaction.execute(
    `UPDATE assessments SET record = json_set(record, '$.version', 0) WHERE NOT is_own`,
  );
}
