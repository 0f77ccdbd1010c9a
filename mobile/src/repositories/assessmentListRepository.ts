import type { SqlReader } from '../database/Database';
import type { SqlValue } from '../services/SqlDriver';
import type {
  AssessmentListItem,
  AssessmentPage,
  LocalAssessment,
  OwnAssessmentFilter,
  PageCursor,
  ReviewQueueQuery,
} from '../types/assessments';
import type { UnsentItem, UnsentReason } from '../types/sync';
import { normalizeSearchText } from '../utils/normalizeSearchText';
import { selectPhotoSummary, toPhotoSummary } from './photoRepository';

const PAGE_SIZE = 30;

type ListRow = Parameters<typeof toPhotoSummary>[0] & {
  id: string;
  record: string;
  municipality_name: string | null;
  updated_at: string;
  received_at: string;
  unsent_reason: UnsentReason;
};

type Condition = readonly [sql: string, ...parameters: SqlValue[]];

const SELECT_LIST_ROWS = `
  SELECT a.id, a.record, a.updated_at, a.received_at, a.unsent_reason,
    m.name AS municipality_name, ${selectPhotoSummary('a.id')}
  FROM assessments a LEFT JOIN municipalities m ON m.id = a.municipality_id`;

function toListItem(row: ListRow): AssessmentListItem {
  return Object.assign(JSON.parse(row.record) as LocalAssessment, toPhotoSummary(row), {
    municipalityName: row.municipality_name,
    editedAt: row.updated_at,
  });
}

function matchColumns(valuesByColumn: Record<string, string | undefined>): Condition[] {
  return Object.entries(valuesByColumn).flatMap(([column, value]) =>
    value === undefined ? [] : [[`a.${column} = ?`, value] as const],
  );
}

/** Each word of `search` must occur in the address, contact or municipality. */
function matchSearch(search = ''): Condition[] {
  return normalizeSearchText(search)
    .split(' ')
    .filter(Boolean)
    .map(word => ['(instr(a.search_text, ?) OR instr(lower(m.name), ?))', word, word]);
}

/** Keyset pagination on (`sortColumn`, id). */
async function queryPage(
  reader: SqlReader,
  filterConditions: readonly Condition[],
  [sortColumn, direction]: ['updated_at' | 'received_at', 'ASC' | 'DESC'],
  cursor: PageCursor | null,
): Promise<AssessmentPage> {
  const conditions = [...filterConditions];
  if (cursor) {
    const operator = direction === 'ASC' ? '>' : '<';
    conditions.push([`(a.${sortColumn}, a.id) ${operator} (?, ?)`, cursor.timestamp, cursor.id]);
  }
  const rows = await reader.queryRows<ListRow>(
    `${SELECT_LIST_ROWS} WHERE ${conditions.map(([sql]) => sql).join(' AND ')}
    ORDER BY a.${sortColumn} ${direction}, a.id ${direction} LIMIT ${PAGE_SIZE}`,
    conditions.flatMap(([, ...parameters]) => parameters),
  );
  const lastRow = rows[PAGE_SIZE - 1];
  return {
    items: rows.map(toListItem),
    nextCursor: lastRow ? { timestamp: lastRow[sortColumn], id: lastRow.id } : null,
  };
}

/** Last edited first. */
export function listOwnAssessments(
  reader: SqlReader,
  { incidentId, status, search }: OwnAssessmentFilter,
  cursor: PageCursor | null,
): Promise<AssessmentPage> {
  return queryPage(
    reader,
    [['a.is_own'], ...matchColumns({ incident_id: incidentId, status }), ...matchSearch(search)],
    ['updated_at', 'DESC'],
    cursor,
  );
}

/** Ordered by the server's time of receipt. */
export function listReviewQueue(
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
): Promise<AssessmentPage> {
  const columns = { incident_id: incidentId, status, municipality_id: municipalityId, designation };
  return queryPage(
    reader,
    [['NOT a.is_summary'], ...matchColumns(columns), ...matchSearch(search)],
    ['received_at', isOldestFirst ? 'ASC' : 'DESC'],
    cursor,
  );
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
