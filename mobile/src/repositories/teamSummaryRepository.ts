import type { Transaction } from '../database/Database';
import { JSON_VALUES } from '../database/queryRecords';
import { INTERNED_KEY, writeSummaryRows, type SummaryInput } from '../database/teamSummaryRows';
import { IS_EVICTABLE } from './recordCacheRepository';
import { readState, writeState } from './stateRepository';

async function getGeneration(transaction: Transaction): Promise<number> {
  return (await readState(transaction, 'summaryGeneration')) ?? 0;
}

export async function saveTeamSummaries(
  transaction: Transaction,
  summaries: readonly SummaryInput[],
): Promise<void> {
  if (summaries.length === 0) return;
  await writeSummaryRows(transaction, summaries, await getGeneration(transaction));
  transaction.markChanged('Assessments');
}

/** Replaces only summaries of an earlier version, because a pull may have overtaken `summaries`. */
export async function advanceTeamSummaries(
  transaction: Transaction,
  summaries: readonly SummaryInput[],
): Promise<void> {
  const rows = await transaction.queryRows<{ key: number }>(
    `SELECT key FROM json_each(?) AS item
    CROSS JOIN team_summaries ON team_summaries.id = value ->> 0 AND version < value ->> 1`,
    [JSON.stringify(summaries.map(({ id, version }) => [id, version]))],
  );
  await saveTeamSummaries(
    transaction,
    rows.map(row => summaries[row.key]!),
  );
}

/** Another user's record is deleted only from `incidentId`, because it may have moved to another. */
export async function deleteTeamSummaries(
  transaction: Transaction,
  ids: readonly string[],
  incidentId: string | null,
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.execute(
    `DELETE FROM team_summaries WHERE id IN ${JSON_VALUES} AND (is_own OR incident_key = ${INTERNED_KEY})`,
    [JSON.stringify(ids), incidentId],
  );
  transaction.markChanged('Assessments');
}

/** Restarts each incident's pull. Its summaries stay readable until `deleteOutdatedSummaries`. */
export async function restartIncidentPulls(transaction: Transaction): Promise<void> {
  await writeState(transaction, 'summaryGeneration', (await getGeneration(transaction)) + 1);
  await writeState(transaction, 'incidentPulls', {});
  transaction.markChanged('IncidentPulls');
}

/** Deletes what a complete pull of `incidentId` did not contain, and the rows of missing incidents. */
export async function deleteOutdatedSummaries(
  transaction: Transaction,
  incidentId: string,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM team_summaries WHERE generation < ? AND incident_key NOT IN (
      SELECT key FROM incidents JOIN interned_values ON value = incidents.id WHERE incidents.id <> ?
    )`,
    [await getGeneration(transaction), incidentId],
  );
  await transaction.execute(
    `DELETE FROM assessments WHERE ${IS_EVICTABLE} AND id NOT IN (SELECT id FROM team_summaries)`,
  );
  transaction.markChanged('Assessments', 'Photos');
}

/** Deletes everything of other users' records that an assessor may not read. */
export async function deleteReviewData(transaction: Transaction): Promise<void> {
  await transaction.execute(`DELETE FROM assessments WHERE ${IS_EVICTABLE}`);
  await writeState(transaction, 'urgentLists', null);
  // `rtrim` removes what follows the last "=", and so leaves the address.
  await transaction.execute(
    `UPDATE team_summaries SET search_text = rtrim(search_text, replace(search_text, '=', '')) || ' ',
      contact_names = NULL, version = NULL, received_at_ms = NULL,
      received_photo_count = NULL, special_needs = NULL, needs_decision = NULL,
      exclusion_reason = NULL, duplicate_level = NULL, duplicate_reason = NULL,
      duplicate_resolution = NULL
    WHERE version IS NOT NULL`,
  );
  transaction.markChanged('Assessments', 'Photos');
}
