// Unlike a total, a follow-up list ignores `is_counted`: a household's need stays listed when its
// structure has no damage. The list and the overview use the same expressions.
import {
  createKeyedRecord,
  FOLLOW_UP_LISTS,
  FOLLOW_UP_PAGE_SIZE,
  FOLLOW_UP_STATUS_FILTERS,
  FOLLOW_UP_STATUSES,
  followUpEntrySchema,
  followUpPropertySchema,
  HAZARDOUS_MATERIAL_ISSUES,
  listFieldNames,
  listNeedKeys,
  listPropertyContacts,
  POWER_DEPENDENT_CATEGORIES,
  sumNumbers,
  type FollowUpCounts,
  type FollowUpEntry,
  type FollowUpEntryPage,
  type FollowUpList,
  type FollowUpQuery,
  type FollowUpStatus,
  type FollowUpStatusFilter,
  type PropertyContact,
} from '@aftermark/domain';
import { createHash } from 'node:crypto';
import { addParameter, FLAG_CONDITIONS, RELATIONS } from '../assessments/assessmentFilterSql';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import { loadFollowUpStates, type StatesByPropertyId } from './followUpUpdateQueries';

const UPDATES_PER_ENTRY = 20;

export const IS_WITHOUT_POWER = `'electric' = ANY (utilities)`;
const IS_POWER_DEPENDENT = `special_needs_categories && '{${POWER_DEPENDENT_CATEGORIES.join()}}'`;

/** Priority 0 is urgent. */
const PRIORITY_EXPRESSIONS: Record<FollowUpList, string> = {
  special_needs: `CASE WHEN ${IS_POWER_DEPENDENT} AND ${IS_WITHOUT_POWER} THEN 0
    WHEN ${IS_POWER_DEPENDENT} THEN 1 WHEN ${IS_WITHOUT_POWER} THEN 2 ELSE 3 END`,
  environmental_issue: `CASE WHEN environmental_issues && '{${HAZARDOUS_MATERIAL_ISSUES.join()}}' THEN 0 ELSE 1 END`,
};

const ENTRY_COLUMNS = selectProperties('assessments', [
  ...new Set([
    ...followUpPropertySchema.keyof().options,
    ...listFieldNames(({ merge }) => merge === 'contact'),
    'otherContacts',
  ]),
]);

type EntryRow = Omit<FollowUpEntry, 'contacts' | 'hasNewNeed' | 'updates' | 'version'> & {
  otherContacts: PropertyContact[];
};

interface ListStates {
  list: FollowUpList;
  states: StatesByPropertyId;
}

function buildStatusExpression(states: StatesByPropertyId, values: unknown[]): string {
  const statusesById = Object.fromEntries([...states].map(([id, { status }]) => [id, status]));
  return `coalesce(${addParameter(values, statusesById)}::jsonb ->> id::text, 'open')`;
}

function listStatuses(filter: FollowUpStatusFilter): readonly FollowUpStatus[] {
  if (filter === 'all') return FOLLOW_UP_STATUSES;
  return filter === 'unresolved' ? ['open', 'contacted'] : [filter];
}

/** The version changes with the status, the needs and the updates, and not with the primary visit. */
function toEntry(row: EntryRow, { list, states }: ListStates): FollowUpEntry {
  const { hasNewNeed = false, updates = [] } = states.get(row.id) ?? {};
  const sequences = updates.map(update => update.changeSequence);
  const versionText = JSON.stringify([row.status, listNeedKeys(list, row).sort(), sequences]);
  const digest = createHash('sha256').update(versionText).digest('hex').slice(0, 16);
  return followUpEntrySchema.parse({
    ...row,
    contacts: listPropertyContacts(row),
    hasNewNeed,
    updates: updates.slice(0, UPDATES_PER_ENTRY),
    version: `${Math.max(0, ...sequences)}-${digest}`,
  });
}

/** The change sequence of the latest update of the entry that had `version`. */
export function getSeenSequence(version: string): number {
  return parseInt(version, 10);
}

/** The entries of those `propertyIds` that are on the list, in the same order. */
export async function findFollowUpEntries(
  database: Queryable,
  { list, states }: ListStates,
  propertyIds: string[],
): Promise<FollowUpEntry[]> {
  const values = [propertyIds];
  const { rows } = await database.query<EntryRow>(
    `SELECT ${ENTRY_COLUMNS}, ${PRIORITY_EXPRESSIONS[list]} = 0 AS "isUrgent",
       ${buildStatusExpression(states, values)} AS status
     FROM ${RELATIONS.properties} WHERE id = ANY ($1) AND ${FLAG_CONDITIONS[list]}`,
    values,
  );
  const entriesById = new Map(rows.map(row => [row.id, toEntry(row, { list, states })]));
  return propertyIds.flatMap(id => entriesById.get(id) ?? []);
}

/** One scan of the incident gives the counts and the page's ids. `cursor` is the page's offset. */
export async function listFollowUpEntries(
  snapshot: Queryable,
  incidentId: string,
  { list, municipalityId, urgent, status, cursor, limit = FOLLOW_UP_PAGE_SIZE }: FollowUpQuery,
): Promise<FollowUpEntryPage> {
  const asOf = new Date().toISOString();
  const states = await loadFollowUpStates(snapshot, incidentId, list);
  const offset = Number(cursor ?? 0);
  const priority = PRIORITY_EXPRESSIONS[list];
  const values = [incidentId, municipalityId, urgent, listStatuses(status), limit, offset];
  const { rows } = await snapshot.query<{
    ids: string[];
    counts: Partial<Record<FollowUpStatus, number>> | null;
  }>(
    `WITH entries AS (
       SELECT id, address_sort_key, ${priority} AS priority,
         ${buildStatusExpression(states, values)} AS status
       FROM ${RELATIONS.properties}
       WHERE incident_id = $1 AND ${FLAG_CONDITIONS[list]}
         AND ($2::uuid IS NULL OR municipality_id = $2)
         AND ($3::boolean IS NULL OR (${priority} = 0) = $3))
     SELECT ARRAY(
         SELECT id FROM entries WHERE status = ANY ($4)
         ORDER BY status = 'resolved', priority, address_sort_key, id LIMIT $5 OFFSET $6) AS ids,
       json_object_agg(status, count) AS counts
     FROM (SELECT status, count(*) FROM entries GROUP BY status) AS groups`,
    values,
  );
  const { ids, counts } = rows[0]!;
  const countByStatus = createKeyedRecord(FOLLOW_UP_STATUS_FILTERS, filter =>
    sumNumbers(listStatuses(filter).map(name => counts?.[name] ?? 0)),
  );
  return {
    entries: await findFollowUpEntries(snapshot, { list, states }, ids),
    cursor: offset + limit < countByStatus[status] ? String(offset + limit) : null,
    countByStatus,
    asOf,
  };
}

export async function countUnresolvedEntries(
  database: Queryable,
  incidentId: string,
): Promise<FollowUpCounts> {
  const values = [incidentId];
  const columns: string[] = [];
  for (const list of FOLLOW_UP_LISTS) {
    const status = buildStatusExpression(
      await loadFollowUpStates(database, incidentId, list),
      values,
    );
    const isUnresolved = `${FLAG_CONDITIONS[list]} AND ${status} <> 'resolved'`;
    columns.push(`json_build_object(
      'unresolvedCount', count(*) FILTER (WHERE ${isUnresolved}),
      'urgentCount', count(*) FILTER (WHERE ${isUnresolved} AND ${PRIORITY_EXPRESSIONS[list]} = 0)
    ) AS ${list}`);
  }
  const { rows } = await database.query<FollowUpCounts>(
    `SELECT ${columns.join()} FROM ${RELATIONS.properties} WHERE incident_id = $1
       AND (${FOLLOW_UP_LISTS.map(list => FLAG_CONDITIONS[list]).join(' OR ')})`,
    values,
  );
  return rows[0]!;
}
