// An own outcome is its own push queue entry. Neither a pull nor a restore deletes or un-retracts
// one; only its author does, by dismissing a refusal.
import {
  decodeOutcomes,
  type AddressOutcome,
  type OutcomePage,
  type OutcomeResult,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';
import type { RefusedOutcome } from '../types/streets';

export interface StoredOutcome extends AddressOutcome {
  incidentId: string;
}

const SELECT_OUTCOMES = `SELECT json_object(
    'id', id, 'incidentId', incident_id, 'addressPointId', CAST(address_point_id AS TEXT),
    'outcome', outcome, 'recordedAt', recorded_at, 'note', note,
    'seenRequestIds', json(seen_request_ids), 'userId', user_id, 'userName', user_name,
    'isRetracted', json(iif(is_retracted, 'true', 'false'))
  ) AS record FROM address_outcomes`;

/** A stored row takes the server's time and incident. A retraction that the server lacks is queued. */
async function upsertOutcomes(
  transaction: Transaction,
  incidentId: string,
  outcomes: readonly (AddressOutcome & { address?: string })[],
  ownRows: { userId: string; syncState: 'pending' | 'synced' },
): Promise<void> {
  if (outcomes.length === 0) return;
  await transaction.execute(
    `INSERT INTO address_outcomes (id, incident_id, address_point_id, outcome, recorded_at, note,
      seen_request_ids, user_id, user_name, address, sync_state)
    SELECT value ->> 'id', ?, value ->> 'addressPointId', value ->> 'outcome',
      value ->> 'recordedAt', value ->> 'note', value -> 'seenRequestIds', value ->> 'userId',
      value ->> 'userName', value ->> 'address', iif(value ->> 'userId' = ?, ?, NULL)
    FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET recorded_at = excluded.recorded_at, user_name = excluded.user_name,
      incident_id = excluded.incident_id,
      sync_state = iif(is_retracted, 'pending', excluded.sync_state), is_unconfirmed = 0`,
    [incidentId, ownRows.userId, ownRows.syncState, JSON.stringify(outcomes)],
  );
  transaction.markChanged('Outcomes');
}

export function queueOutcomes(
  transaction: Transaction,
  incidentId: string,
  userId: string,
  outcomes: readonly (AddressOutcome & { address: string })[],
): Promise<void> {
  return upsertOutcomes(transaction, incidentId, outcomes, { userId, syncState: 'pending' });
}

export async function queueRetractions(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(
    `UPDATE address_outcomes SET is_retracted = 1, sync_state = 'pending'
    WHERE id IN ${JSON_VALUES} AND +sync_state IS NOT NULL AND NOT is_retracted`,
    [JSON.stringify(ids)],
  );
  transaction.markChanged('Outcomes');
}

/** The outcomes in effect at `addressPointIds`. */
export function listOutcomes(
  reader: SqlReader,
  incidentId: string,
  addressPointIds: readonly string[],
): Promise<StoredOutcome[]> {
  return queryRecords(
    reader,
    `${SELECT_OUTCOMES} WHERE address_point_id IN ${JSON_VALUES} AND incident_id = ?
      AND NOT is_retracted AND sync_state IS NOT 'refused'`,
    [JSON.stringify(addressPointIds.map(Number)), incidentId],
  );
}

/** The head of the push queue, in order of creation. */
export function listPendingOutcomes(reader: SqlReader, limit: number): Promise<StoredOutcome[]> {
  return queryRecords(
    reader,
    `${SELECT_OUTCOMES} WHERE sync_state = 'pending' ORDER BY rowid LIMIT ${limit}`,
  );
}

/** An outcome that was retracted while `sentOutcomes` were in flight stays queued. */
export async function applyOutcomeResults(
  transaction: Transaction,
  sentOutcomes: readonly AddressOutcome[],
  results: readonly OutcomeResult[],
): Promise<void> {
  const retractedIds = new Set(sentOutcomes.filter(sent => sent.isRetracted).map(({ id }) => id));
  const rows = results.map(({ id, error }) => {
    const isRetracted = retractedIds.has(id);
    // The refusal of an outcome that its author has undone loses nothing.
    return [id, isRetracted, isRetracted ? null : (error?.message ?? null)];
  });
  await transaction.execute(
    `UPDATE address_outcomes
    SET refusal_message = value ->> 2, sync_state = iif(value ->> 2 IS NULL, 'synced', 'refused')
    FROM json_each(?) WHERE address_outcomes.id = value ->> 0 AND is_retracted = value ->> 1`,
    [JSON.stringify(rows)],
  );
  transaction.markChanged('Outcomes');
}

export async function findOutcomeCursor(
  reader: SqlReader,
  incidentId: string,
): Promise<string | undefined> {
  const [row] = await reader.queryRows<{ cursor: string }>(
    'SELECT cursor FROM outcome_cursors WHERE incident_id = ?',
    [incidentId],
  );
  return row?.cursor;
}

/** After a restore of the server: sends every own outcome again, and pulls each incident anew. */
export async function restartOutcomeSync(transaction: Transaction): Promise<void> {
  await transaction.execute(
    `UPDATE address_outcomes
    SET is_unconfirmed = sync_state IS NULL, sync_state = iif(sync_state IS NULL, NULL, 'pending')`,
  );
  await transaction.execute('DELETE FROM outcome_cursors');
  transaction.markChanged('Outcomes');
}

/** The rows and the cursor commit together, so an interrupted pull skips nothing. */
export async function saveOutcomePage(
  transaction: Transaction,
  incidentId: string,
  userId: string,
  page: OutcomePage,
): Promise<void> {
  if (page.restartReason) await restartOutcomeSync(transaction);
  const ownRows = { userId, syncState: 'synced' } as const;
  await upsertOutcomes(transaction, incidentId, decodeOutcomes(page), ownRows);
  if (page.retractedIds.length > 0) {
    const parameters = [JSON.stringify(page.retractedIds)];
    await transaction.execute(
      `DELETE FROM address_outcomes WHERE id IN ${JSON_VALUES} AND sync_state IS NULL`,
      parameters,
    );
    await transaction.execute(
      `UPDATE address_outcomes SET is_retracted = 1, sync_state = 'synced' WHERE id IN ${JSON_VALUES}`,
      parameters,
    );
    transaction.markChanged('Outcomes');
  }
  if (!page.hasMore) {
    const deletedRows = await transaction.queryRows(
      'DELETE FROM address_outcomes WHERE is_unconfirmed AND incident_id = ? RETURNING id',
      [incidentId],
    );
    if (deletedRows.length > 0) transaction.markChanged('Outcomes');
  }
  await transaction.execute('INSERT OR REPLACE INTO outcome_cursors VALUES (?, ?)', [
    incidentId,
    page.cursor,
  ]);
}

export async function countUnsentOutcomes(
  reader: SqlReader,
): Promise<{ pendingCount: number; refusalCount: number }> {
  const [counts] = await reader.queryRows<{ pendingCount: number; refusalCount: number }>(
    `SELECT (SELECT count(*) FROM address_outcomes WHERE sync_state = 'pending') AS pendingCount,
      (SELECT count(*) FROM address_outcomes WHERE sync_state = 'refused') AS refusalCount`,
  );
  return counts!;
}

export function listRefusedOutcomes(reader: SqlReader): Promise<RefusedOutcome[]> {
  return reader.queryRows(
    `SELECT id, coalesce(address, 'An address') AS address, outcome, refusal_message AS message,
      incident_id AS incidentId
    FROM address_outcomes WHERE sync_state = 'refused' ORDER BY rowid`,
  );
}

export async function deleteRefusedOutcomes(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(
    `DELETE FROM address_outcomes WHERE sync_state = 'refused' AND id IN ${JSON_VALUES}`,
    [JSON.stringify(ids)],
  );
  transaction.markChanged('Outcomes');
}
