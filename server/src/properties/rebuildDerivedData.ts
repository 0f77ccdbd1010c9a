// Lookup keys, groups and merged properties are derived by domain code. A migration therefore changes
// only the schema, and this module recomputes the rest with the code of the release that is running.
import {
  buildNameSearchText,
  buildSearchText,
  createMatchProfile,
  groupDuplicates,
  splitIntoChunks,
  type SearchableFields,
} from '@aftermark/domain';
import { isDeepStrictEqual } from 'node:util';
import type { Pool } from 'pg';
import { loadPointLinker, rebuildPointKeys } from '../addresses/countyLinkQueries';
import { updateAssessmentColumns } from '../assessments/assessmentQueries';
import {
  applyMigrations,
  isDerivedDataCurrent,
  markDerivedDataCurrent,
} from '../database/migrations';
import type { Queryable } from '../database/pool';
import { runInTransaction } from '../database/transaction';
import {
  CANDIDATE_COLUMNS,
  hasOutcome,
  updateOutcomes,
  type CandidateRow,
} from '../duplicates/candidate';
import { listDecisions } from '../duplicates/decisionQueries';
import { getLookupKeys, LOOKUP_KEY_NAMES, type LookupKeys } from '../duplicates/lookupKeys';
import { selectProperties } from '../database/columnNames';
import { createPropertiesView, saveMergedProperties } from './mergedProperties';

const ROWS_PER_STATEMENT = 2_000;

const KEY_NAMES = [...LOOKUP_KEY_NAMES, 'searchText'] as const;

type RecordRow = CandidateRow &
  LookupKeys &
  SearchableFields & { orgId: string; searchText: string };

const RECORD_COLUMNS = `${CANDIDATE_COLUMNS}, ${selectProperties('assessments', [
  ...KEY_NAMES,
  ...['orgId', 'postalCode'],
  ...['contactName', 'contactPhone', 'secondContactName', 'secondContactPhone'],
])}`;

async function rebuildMunicipalitySearchTexts(transaction: Queryable): Promise<void> {
  const { rows } = await transaction.query<{ id: string; name: string }>(
    'SELECT id, name FROM municipalities',
  );
  await transaction.query(
    `UPDATE municipalities SET search_text = texts.search_text
     FROM unnest($1::uuid[], $2::text[]) AS texts (id, search_text) WHERE municipalities.id = texts.id`,
    [rows.map(row => row.id), rows.map(row => buildNameSearchText(row.name))],
  );
}

/** Recomputes an incident that has no merged rows. A regrouped record gets `changeSequence`. */
export async function rebuildIncident(
  transaction: Queryable,
  incidentId: string,
  changeSequence: number,
): Promise<void> {
  const { rows } = await transaction.query<RecordRow>(
    `SELECT ${RECORD_COLUMNS} FROM assessments WHERE incident_id = $1 ORDER BY arrival_order`,
    [incidentId],
  );
  if (!rows[0]) return;
  const candidates = rows.map(row =>
    createMatchProfile({ ...row, searchText: buildSearchText(row) }),
  );
  const findLinkedPointId = await loadPointLinker(transaction, rows[0].orgId, candidates);
  for (const candidate of candidates) candidate.record.linkedPointId = findLinkedPointId(candidate);
  const decisions = await listDecisions(
    transaction,
    rows.map(row => row.id),
  );
  const outcomes = groupDuplicates(
    candidates,
    decisions.filter(decision => !decision.undone),
  );

  const keyChanges = candidates.flatMap((candidate, index) => {
    const row = rows[index]!;
    const keys = { searchText: candidate.record.searchText, ...getLookupKeys(candidate) };
    const isCurrent = KEY_NAMES.every(name => isDeepStrictEqual(row[name], keys[name]));
    return isCurrent ? [] : { id: row.id, ...keys };
  });
  const outcomeChanges = rows
    .filter(row => !hasOutcome(row, outcomes.get(row.id)!))
    .map(({ id }) => [id, outcomes.get(id)!] as const);
  const mergedIds = [...outcomes]
    .filter(([id, { isMerged, propertyId }]) => isMerged && propertyId === id)
    .map(([id]) => id);

  for (const chunk of splitIntoChunks(keyChanges, ROWS_PER_STATEMENT))
    await updateAssessmentColumns(transaction, chunk, KEY_NAMES);
  for (const chunk of splitIntoChunks(outcomeChanges, ROWS_PER_STATEMENT))
    await updateOutcomes(transaction, chunk, changeSequence);
  for (const chunk of splitIntoChunks(mergedIds, ROWS_PER_STATEMENT))
    await saveMergedProperties(transaction, chunk);
}

/** Recomputes every organization's derived data. Phones pull the records whose outcome changes. */
export async function rebuildDerivedData(transaction: Queryable): Promise<void> {
  const { rows: incidents } = await transaction.query<{ id: string; changeSequence: number }>(
    `WITH counters AS (UPDATE change_counters SET last_sequence = last_sequence + 1 RETURNING *)
     SELECT id, last_sequence AS "changeSequence" FROM incidents JOIN counters USING (org_id)`,
  );
  await createPropertiesView(transaction);
  await rebuildPointKeys(transaction);
  await rebuildMunicipalitySearchTexts(transaction);
  for (const { id, changeSequence } of incidents)
    await rebuildIncident(transaction, id, changeSequence);
  // New columns have no statistics yet. An empty table is better left without any.
  if (incidents.length > 0) await transaction.query('ANALYZE assessments, merged_properties');
  await markDerivedDataCurrent(transaction);
}

/** Applies the pending migrations and returns their names. It also completes an interrupted run. */
export async function migrateDatabase(pool: Pool): Promise<string[]> {
  const names = await applyMigrations(pool);
  await runInTransaction(pool, async transaction => {
    await transaction.query(`SELECT pg_advisory_xact_lock(hashtext('derived data'))`);
    if (!(await isDerivedDataCurrent(transaction))) await rebuildDerivedData(transaction);
  });
  return names;
}
