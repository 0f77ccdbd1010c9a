import type { SqlReader } from '../database/Database';
import { INTERNED_KEY } from '../database/teamSummaryRows';
import type { SqlValue } from '../services/SqlDriver';
import type {
  AssessmentListItem,
  AssessmentPage,
  LocalAssessment,
  OwnAssessmentFilter,
  PageCursor,
  QueueItem,
  ReviewQueueQuery,
} from '../types/assessments';
import type { UnsentItem, UnsentReason } from '../types/sync';
import { parseAssessment, queryAssessments } from './assessmentRepository';
import { selectPhotoSummary, toPhotoSummary } from './photoRepository';
import { listSearchConditions, type Condition } from './searchConditions';
import { selectMunicipalityName } from './referenceRepository';

const PAGE_SIZE = 30;

type ListRow = Parameters<typeof toPhotoSummary>[0] & {
  id: string;
  record: string;
  municipality_name: string | null;
  updated_at: string;
  unsent_reason: UnsentReason;
};

const SELECT_LIST_ROWS = `
  SELECT a.id, a.record, a.updated_at, a.unsent_reason,
    ${selectMunicipalityName('a.municipality_id')} AS municipality_name, ${selectPhotoSummary('a.id')}
  FROM assessments a`;

function toListItem(row: ListRow): AssessmentListItem {
  return Object.assign(parseAssessment<LocalAssessment>(row.record), toPhotoSummary(row), {
    municipalityName: row.municipality_name,
    editedAt: row.updated_at,
  });
}

async function queryQueueItems(
  reader: SqlReader,
  clauses: string,
  parameters: SqlValue[],
): Promise<QueueItem[]> {
  const rows = await reader.queryRows<{ record: string; details: string; name: string | null }>(
    `SELECT record, review_details AS details,
      ${selectMunicipalityName('municipality_id')} AS name
    FROM team_assessments ${clauses}`,
    parameters,
  );
  return rows.map(({ record, details, name }) =>
    Object.assign(parseAssessment(record), JSON.parse(details), { municipalityName: name }),
  );
}

function matchColumns(valuesByColumn: Record<string, string | undefined>): Condition[] {
  return Object.entries(valuesByColumn).flatMap(([column, value]) =>
    value === undefined ? [] : [[`a.${column} = ?`, value] as const],
  );
}

/** An excluded or superseded record needs no review and no fix, so a list of tasks omits it. */
function matchTasks(isTaskList: boolean): Condition[] {
  return isTaskList ? [['NOT a.is_excluded']] : [];
}

function joinConditions(conditions: readonly Condition[]): [sql: string, parameters: SqlValue[]] {
  return [
    conditions.map(([sql]) => sql).join(' AND '),
    conditions.flatMap(([, ...parameters]) => parameters),
  ];
}

function toPage<Item extends { id: string }>(
  items: Item[],
  getTimestamp: (item: Item) => string,
): AssessmentPage<Item> {
  const lastItem = items[PAGE_SIZE - 1];
  return {
    items,
    nextCursor: lastItem ? { timestamp: getTimestamp(lastItem), id: lastItem.id } : null,
  };
}

/** Last edited first. */
export async function listOwnAssessments(
  reader: SqlReader,
  { incidentId, status, search }: OwnAssessmentFilter,
  cursor: PageCursor | null,
): Promise<AssessmentPage> {
  const conditions: Condition[] = [
    ['a.is_own'],
    ...matchColumns({ incident_id: incidentId, status }),
    ...matchTasks(status === 'returned'),
    ...(await listSearchConditions(reader, search, 'municipality_id')),
  ];
  if (cursor) conditions.push(['(a.updated_at, a.id) < (?, ?)', cursor.timestamp, cursor.id]);
  const [condition, parameters] = joinConditions(conditions);
  const rows = await reader.queryRows<ListRow>(
    `${SELECT_LIST_ROWS} WHERE ${condition} ORDER BY a.updated_at DESC, a.id DESC LIMIT ${PAGE_SIZE}`,
    parameters,
  );
  return toPage(rows.map(toListItem), item => item.editedAt);
}

/** Ordered by the server's time of receipt. A search also finds excluded records, to include them again. */
export async function listReviewQueue(
  reader: SqlReader,
  {
    incidentId,
    status = 'submitted',
    municipalityId,
    designation,
    search,
    isOldestFirst,
  }: ReviewQueueQuery,
  cursor: PageCursor | null,
): Promise<AssessmentPage<QueueItem>> {
  const [operator, direction] = isOldestFirst ? ['>', 'ASC'] : ['<', 'DESC'];
  const conditions: Condition[] = [
    [`a.version IS NOT NULL AND a.incident_key = ${INTERNED_KEY}`, incidentId],
    ...matchColumns({ status, designation }),
    ...matchTasks(status === 'submitted' && !search),
    ...(await listSearchConditions(reader, search, 'municipality_key')),
  ];
  if (municipalityId) conditions.push([`a.municipality_key = ${INTERNED_KEY}`, municipalityId]);
  if (cursor)
    conditions.push([
      `(a.received_at_ms, a.id) ${operator} (?, ?)`,
      Date.parse(cursor.timestamp),
      cursor.id,
    ]);
  const [condition, parameters] = joinConditions(conditions);
  const order = `ORDER BY a.received_at_ms ${direction}, a.id ${direction}`;
  const items = await queryQueueItems(
    reader,
    `a WHERE row_id IN (
      SELECT a.rowid FROM team_summaries a INDEXED BY team_summaries_queue
      WHERE ${condition} ${order} LIMIT ${PAGE_SIZE}
    ) ${order}`,
    parameters,
  );
  return toPage(items, item => item.receivedAt);
}

export async function findQueueItem(reader: SqlReader, id: string): Promise<QueueItem | null> {
  const [item] = await queryQueueItems(reader, 'WHERE id = ? AND version IS NOT NULL', [id]);
  return item ?? null;
}

/**
 * The records that wait for the user, then the push queue in its order. A draft is listed only when
 * its incident is closed or missing, because Home may then be unable to show it.
 */
export async function listUnsentItems(reader: SqlReader): Promise<UnsentItem[]> {
  const rows = await reader.queryRows<ListRow>(
    `${SELECT_LIST_ROWS} WHERE a.unsent_reason IS NOT NULL
      AND (a.unsent_reason <> 'draft'
        OR a.incident_id NOT IN (SELECT id FROM incidents WHERE record ->> 'open'))
    ORDER BY a.sync_state = 'pending', a.rowid`,
  );
  return rows.map(row => ({ ...toListItem(row), reason: row.unsent_reason }));
}

/** The own records for which `isRecoveredCorrection` holds, while they await their review. */
export function listRecoveredCorrections(reader: SqlReader): Promise<LocalAssessment[]> {
  return queryAssessments(
    reader,
    `SELECT record FROM assessments WHERE is_own AND status = 'submitted'
      AND record ->> '$.statusEvents[0].id' = id AND NOT is_excluded ORDER BY updated_at`,
    [],
  );
}
