import {
  applyRecordDefaults,
  buildSearchText,
  createMatchProfile,
  getMatchKeys,
  UNFINISHED_STATUSES,
  type TeamAssessment,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import type { SqlValue } from '../services/SqlDriver';
import type { LocalAssessment } from '../types/assessments';

/** Every read of `assessments.record` goes through here, because an older release may have written it. */
export function parseAssessment<Result extends LocalAssessment | TeamAssessment>(
  json: string,
): Result {
  const stored = JSON.parse(json);
  if (stored.isOwn && stored.confirmedSameId === undefined) stored.lacksNewerFields = true;
  const record = applyRecordDefaults(stored as Result);
  if ('serverAssessment' in record && record.serverAssessment)
    applyRecordDefaults(record.serverAssessment);
  return record;
}

/** Runs `sql`, which selects `assessments.record`. */
export async function queryAssessments<Result extends LocalAssessment | TeamAssessment>(
  reader: SqlReader,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<Result[]> {
  const rows = await reader.queryRows<{ record: string }>(sql, parameters);
  return rows.map(row => parseAssessment<Result>(row.record));
}

/** An upsert, because `INSERT OR REPLACE` would delete the record's photos by cascade. */
function writeRows(transaction: Transaction, records: readonly LocalAssessment[]): Promise<void> {
  const rows = records.map(record => ({
    searchText: buildSearchText(record),
    ...getMatchKeys(createMatchProfile(record)),
    record,
  }));
  return transaction.execute(
    `INSERT INTO assessments (id, search_text, street_key, cell_key, number_key,
      municipal_number_key, record)
    SELECT value ->> '$.record.id', value ->> 'searchText',
      value ->> 'streetKey', value ->> 'cellKey', value ->> 'numberKey',
      value ->> 'municipalNumberKey', value -> 'record'
    FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET
      search_text = excluded.search_text,
      street_key = excluded.street_key, cell_key = excluded.cell_key,
      number_key = excluded.number_key, municipal_number_key = excluded.municipal_number_key,
      record = excluded.record`,
    [JSON.stringify(rows)],
  );
}

export async function saveAssessments(
  transaction: Transaction,
  records: readonly LocalAssessment[],
): Promise<void> {
  if (records.length === 0) return;
  await writeRows(transaction, records);
  transaction.markChanged('Assessments');
}

/** Saves a form edit without making every list refetch at each keystroke. */
export async function autosaveAssessment(
  transaction: Transaction,
  assessment: LocalAssessment,
): Promise<void> {
  await writeRows(transaction, [assessment]);
  transaction.markChanged('DraftFields');
}

/** Includes records that await deletion. */
export function findAssessments(
  reader: SqlReader,
  ids: readonly string[],
): Promise<LocalAssessment[]> {
  return queryAssessments(
    reader,
    'SELECT record FROM json_each(?) AS ids CROSS JOIN assessments ON assessments.id = ids.value',
    [JSON.stringify(ids)],
  );
}

/** Returns `null` for a record that awaits deletion. */
export async function findAssessment(
  reader: SqlReader,
  id: string,
): Promise<LocalAssessment | null> {
  const [assessment] = await findAssessments(reader, [id]);
  return assessment && !assessment.isDeleted ? assessment : null;
}

/** The records among `ids` that await deletion. */
export function findQueuedDeletions(
  reader: SqlReader,
  ids: readonly string[],
): Promise<LocalAssessment[]> {
  return queryAssessments(
    reader,
    `SELECT record FROM assessments WHERE unsent_reason = 'deletion' AND id IN ${JSON_VALUES}
    ORDER BY rowid`,
    [JSON.stringify(ids)],
  );
}

/** The user's latest correction of `original` that is neither excluded nor superseded. */
export async function findOwnCorrection(
  reader: SqlReader,
  original: LocalAssessment,
): Promise<LocalAssessment | null> {
  const corrections = await queryAssessments<LocalAssessment>(
    reader,
    `SELECT record FROM assessments
    WHERE is_own AND incident_id = ? AND NOT is_excluded AND record ->> 'supersedesId' = ?
    ORDER BY updated_at DESC`,
    [original.incidentId, original.id],
  );
  return corrections.find(({ isDeleted }) => !isDeleted) ?? null;
}

export async function findTeamAssessment(
  reader: SqlReader,
  id: string,
): Promise<TeamAssessment | null> {
  const [summary] = await queryAssessments<TeamAssessment>(
    reader,
    'SELECT record FROM team_assessments WHERE id = ? AND NOT is_own',
    [id],
  );
  return summary ?? null;
}

/** The push queue in order of creation, corrections last. `rowid` does not depend on the clock. */
export async function listPendingIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT id FROM assessments INDEXED BY assessments_unsent
    WHERE unsent_reason IS NOT NULL AND sync_state = 'pending'
    ORDER BY record ->> 'supersedesId' IS NOT NULL, rowid`,
  );
  return rows.map(row => row.id);
}

/** Keeps the ids of an own record's status events, for `findDeletedEventIds`. */
export async function deleteAssessments(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const parameters = [JSON.stringify(ids)];
  await transaction.execute(
    `INSERT OR IGNORE INTO deleted_status_events
    SELECT a.id, event.value ->> 'id' FROM assessments a, json_each(a.record, '$.statusEvents') event
    WHERE a.id IN ${JSON_VALUES} AND +a.is_own`,
    parameters,
  );
  await transaction.execute(`DELETE FROM assessments WHERE id IN ${JSON_VALUES}`, parameters);
  transaction.markChanged('Assessments', 'Photos');
}

/** The ids of the status events that the own records among `ids` had when they were deleted. */
export async function findDeletedEventIds(
  reader: SqlReader,
  ids: readonly string[],
): Promise<string[]> {
  if (ids.length === 0) return [];
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT event_id AS id FROM deleted_status_events WHERE assessment_id IN ${JSON_VALUES}`,
    [JSON.stringify(ids)],
  );
  return rows.map(row => row.id);
}

export async function hasOwnAssessments(reader: SqlReader): Promise<boolean> {
  return (await reader.queryRows('SELECT 1 FROM assessments WHERE is_own LIMIT 1')).length > 0;
}

/** The drafts and the records to fix, by incident id. */
export async function countOwnUnfinished(reader: SqlReader): Promise<Record<string, number>> {
  const rows = await reader.queryRows<{ id: string; rowCount: number }>(
    `SELECT incident_id AS id, count(*) AS rowCount FROM assessments INDEXED BY assessments_own_counts
    WHERE is_own AND incident_id IN (SELECT id FROM incidents) AND status IN ${JSON_VALUES}
      AND is_excluded = 0 GROUP BY incident_id`,
    [JSON.stringify(UNFINISHED_STATUSES)],
  );
  return Object.fromEntries(rows.map(row => [row.id, row.rowCount]));
}
