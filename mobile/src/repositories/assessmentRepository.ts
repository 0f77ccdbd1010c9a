import {
  createMatchProfile,
  formatAddress,
  getMatchKeys,
  type TeamAssessment,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import { JSON_VALUES, queryRecords } from '../database/queryRecords';
import type { LocalAssessment } from '../types/assessments';
import { normalizeSearchText } from '../utils/normalizeSearchText';

function getSearchText(assessment: LocalAssessment): string {
  const { postalCode, contactName } = assessment;
  return normalizeSearchText([formatAddress(assessment), postalCode, contactName].join(' '));
}

/** An upsert, because `INSERT OR REPLACE` would delete the record's photos by cascade. */
function writeRows(
  transaction: Transaction,
  records: readonly (LocalAssessment | TeamAssessment)[],
): Promise<void> {
  const rows = records.map(record => ({
    isSummary: !('syncState' in record),
    searchText: 'syncState' in record ? getSearchText(record) : null,
    ...getMatchKeys(createMatchProfile(record)),
    record,
  }));
  return transaction.execute(
    `INSERT INTO assessments (id, is_summary, search_text, street_key, cell_key, number_key, record)
    SELECT value ->> '$.record.id', value ->> 'isSummary', value ->> 'searchText',
      value ->> 'streetKey', value ->> 'cellKey', value ->> 'numberKey', value -> 'record'
    FROM json_each(?) WHERE true
    ON CONFLICT DO UPDATE SET
      is_summary = excluded.is_summary, search_text = excluded.search_text,
      street_key = excluded.street_key, cell_key = excluded.cell_key,
      number_key = excluded.number_key, record = excluded.record`,
    [JSON.stringify(rows)],
  );
}

export async function saveAssessments(
  transaction: Transaction,
  records: readonly (LocalAssessment | TeamAssessment)[],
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
  return queryRecords(
    reader,
    `SELECT record FROM json_each(?) AS ids CROSS JOIN assessments ON assessments.id = ids.value
    WHERE NOT is_summary`,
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

export async function findTeamAssessment(
  reader: SqlReader,
  id: string,
): Promise<TeamAssessment | null> {
  const [summary] = await queryRecords<TeamAssessment>(
    reader,
    'SELECT record FROM assessments WHERE id = ? AND is_summary',
    [id],
  );
  return summary ?? null;
}

/** The push queue, in order of creation. `rowid` does not depend on the phone's clock. */
export async function listPendingIds(reader: SqlReader): Promise<string[]> {
  const rows = await reader.queryRows<{ id: string }>(
    `SELECT id FROM assessments INDEXED BY assessments_unsent
    WHERE unsent_reason IS NOT NULL AND sync_state = 'pending' ORDER BY rowid`,
  );
  return rows.map(row => row.id);
}

export async function deleteAssessments(
  transaction: Transaction,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.execute(`DELETE FROM assessments WHERE id IN ${JSON_VALUES}`, [
    JSON.stringify(ids),
  ]);
  transaction.markChanged('Assessments', 'Photos');
}

export async function deleteOtherUsersAssessments(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM assessments WHERE NOT is_own');
  transaction.markChanged('Assessments', 'Photos');
}
