// A list of streets sums thousands of address statuses, and is read again after each tap. They are
// cached in a temporary table, which is in memory. A trigger deletes a row in the transaction that
// changes one of its inputs, so no writer has to know of the cache, and no read sees a stale row.
import { normalizeAddress } from '@aftermark/domain';
import type { Database, Transaction } from '../database/Database';
import { queryRecords } from '../database/queryRecords';
import { hashMatchKey } from '../database/teamSummaryRows';
import { findLastTeammateVisit } from '../rules/streetRules';
import type { SqlValue } from '../services/SqlDriver';
import { loadAddressStates } from './addressStateRepository';
import { listPointsById } from './streetRepository';

/** A set of address points in one incident, as one user sees them. */
export interface StatusScope {
  incidentId: string;
  userId: string;
  /** A FROM clause that includes `address_points` and has each point once. */
  sourceSql: string;
  parameters: SqlValue[];
}

/** Other queries and writes get their turn between two transactions. */
const POINTS_PER_TRANSACTION = 150;

const POINT_CONDITION = 'point_id = ROW.address_point_id';
/** For each table, the cached rows that a change to its `ROW` invalidates. */
const STALE_CONDITIONS = {
  assessments: 'record_id = ROW.id OR street_key = ROW.street_key',
  // `INSERT OR REPLACE` runs no trigger for the row that it replaces.
  team_summaries: `record_id = ROW.id OR street_hash = ROW.street_key
    OR street_hash = (SELECT street_key FROM team_summaries WHERE id = ROW.id)`,
  address_outcomes: POINT_CONDITION,
  visit_requests: POINT_CONDITION,
  municipalities: 'true',
  // Each page of address points or municipality mappings writes this entry.
  stored_state: "ROW.key = 'addressDownload'",
};
const ROWS_BY_EVENT = { INSERT: ['new'], UPDATE: ['old', 'new'], DELETE: ['old'] };

const CACHE_SCHEMA = [
  `CREATE TEMP TABLE address_statuses (
    point_id INTEGER,
    incident_id TEXT,
    -- This and the following columns are NULL for a point without a house number.
    street_id TEXT,
    street_key TEXT,
    street_hash INTEGER,
    record_id TEXT,
    designation TEXT,
    status TEXT,
    has_request INTEGER,
    has_resident_call INTEGER,
    -- JSON that sorts by its time.
    teammate_visit TEXT,
    PRIMARY KEY (point_id, incident_id)
  ) WITHOUT ROWID`,
  ...['street_key', 'street_hash', 'record_id'].map(
    column => `CREATE INDEX address_statuses_by_${column} ON address_statuses (${column})
      WHERE ${column} IS NOT NULL`,
  ),
  ...Object.entries(STALE_CONDITIONS).flatMap(([table, condition]) =>
    Object.entries(ROWS_BY_EVENT).map(([event, rows]) => {
      const deletions = rows.map(
        row => `DELETE FROM address_statuses WHERE ${condition.replaceAll('ROW', row)};`,
      );
      return `CREATE TEMP TRIGGER invalidate_on_${table}_${event} BEFORE ${event} ON main.${table}
        BEGIN ${deletions.join(' ')} END`;
    }),
  ),
];

async function createCache(transaction: Transaction): Promise<void> {
  const tables = await transaction.queryRows(
    "SELECT 1 FROM sqlite_temp_master WHERE name = 'address_statuses'",
  );
  if (tables.length === 0) for (const sql of CACHE_SCHEMA) await transaction.execute(sql);
}

/** Skips those of `candidateIds` that a concurrent query has cached. */
async function cacheStatuses(
  transaction: Transaction,
  { incidentId, userId }: StatusScope,
  candidateIds: number[],
): Promise<void> {
  const [pointIds = []] = await queryRecords<number[]>(
    transaction,
    `SELECT json_group_array(value) AS record FROM json_each(?)
    WHERE NOT EXISTS (SELECT 1 FROM address_statuses WHERE point_id = value AND incident_id = ?)`,
    [JSON.stringify(candidateIds), incidentId],
  );
  if (pointIds.length === 0) return;
  const points = await listPointsById(transaction, pointIds);
  const rowsById = new Map<number, unknown[]>(pointIds.map(id => [id, [id]]));
  for (const address of await loadAddressStates(transaction, incidentId, points)) {
    const { point, openRequests } = address;
    const { streetKey } = normalizeAddress(point.street, point.unit);
    rowsById.get(Number(point.addressPointId))!.push(
      address.streetId,
      streetKey,
      hashMatchKey(streetKey),
      address.records[0]?.id,
      address.records[0]?.designation,
      address.status,
      openRequests.length > 0,
      openRequests.some(request => request.reason === 'resident_call'),
      findLastTeammateVisit(address, userId),
    );
  }
  // Without MATERIALIZED, `json_each` would serialize a row again for each of its columns.
  await transaction.execute(
    `WITH items AS MATERIALIZED (SELECT value FROM json_each(?)) INSERT INTO address_statuses
    SELECT value ->> 0, ?, ${[1, 2, 3, 4, 5, 6, 7, 8, 9].map(index => `value ->> ${index}`).join()}
    FROM items`,
    [JSON.stringify([...rowsById.values()]), incidentId],
  );
}

/**
 * Runs the query that `buildSql` makes from a FROM clause, which joins each numbered point of
 * `scope` to its current row of `address_statuses`.
 */
export async function queryAddressStatuses<Row>(
  database: Database,
  scope: StatusScope,
  buildSql: (fromSql: string) => string,
): Promise<Row[]> {
  const parameters = [...scope.parameters, scope.incidentId];
  const joinSql = `JOIN address_statuses
    ON point_id = address_points.id AND address_statuses.incident_id = ?`;
  for (;;) {
    const result = await database.runTransaction(async transaction => {
      await createCache(transaction);
      const missingRows = await transaction.queryRows<{ id: number }>(
        `SELECT address_points.id FROM ${scope.sourceSql} LEFT ${joinSql} WHERE point_id IS NULL`,
        parameters,
      );
      const missingIds = missingRows.map(row => row.id);
      if (missingIds.length > POINTS_PER_TRANSACTION) return { missingIds };
      if (missingIds.length > 0) await cacheStatuses(transaction, scope, missingIds);
      const fromSql = `${scope.sourceSql} CROSS ${joinSql} AND street_id IS NOT NULL`;
      return { rows: await transaction.queryRows<Row>(buildSql(fromSql), parameters) };
    });
    if (result.rows) return result.rows;
    while (result.missingIds.length > 0) {
      const pointIds = result.missingIds.splice(-POINTS_PER_TRANSACTION);
      await database.runTransaction(transaction => cacheStatuses(transaction, scope, pointIds));
    }
  }
}
