import type { Assessment, ImportEntry, NormalizedAddress } from '@aftermark/domain';
import type { Queryable } from '../database/pool';

interface ImportedRow {
  /** The id of its record. */
  id: string;
  cellHash: string;
  valueHash: string;
}

export interface ImportHistory {
  /** Without those that were undone. */
  importedRows: ImportedRow[];
  /** Oldest first. */
  imports: { id: string; contentHash: string; isUndone: boolean }[];
  undoneCount: number;
}

type AddressKeys = Pick<NormalizedAddress, 'streetKey' | 'unitKey'>;

type MissingRow = Pick<Assessment, 'id' | 'municipalityId' | 'structureType'> &
  Pick<AddressKeys, 'streetKey'>;

interface NewImport {
  incidentId: string;
  userId: string;
  fileName: string | null;
  contentHash: string;
  pendingCount: number;
}

/** A running import commits several times a second. */
const PROGRESS_TIMEOUT = "interval '20 seconds'";

export async function readImportHistory(
  database: Queryable,
  incidentId: string,
): Promise<ImportHistory> {
  const { rows: imports } = await database.query<ImportHistory['imports'][number]>(
    `SELECT id, content_hash AS "contentHash", is_undone AS "isUndone"
     FROM imports WHERE incident_id = $1 ORDER BY created_at, id`,
    [incidentId],
  );
  const { rows: importedRows } = await database.query<ImportedRow>(
    `SELECT assessment_id AS id, cell_hash AS "cellHash", value_hash AS "valueHash"
     FROM imported_rows WHERE import_id = ANY ($1)`,
    [imports.map(({ id }) => id)],
  );
  return {
    importedRows,
    imports,
    undoneCount: imports.filter(({ isUndone }) => isUndone).length,
  };
}

/**
 * The primary visit of each property that has a row without a unit or position in an import of the
 * records `storedIds`, and none of those records. Ordered by row number.
 */
export async function listMissingRows(
  database: Queryable,
  storedIds: string[],
): Promise<MissingRow[]> {
  const { rows } = await database.query<MissingRow>(
    `SELECT id, municipality_id AS "municipalityId", structure_type AS "structureType",
       street_key AS "streetKey"
     FROM assessments JOIN (
       SELECT property_id AS id, min(row_number) AS row_number
       FROM imported_rows JOIN assessments ON id = assessment_id
       WHERE import_id IN (SELECT import_id FROM imported_rows WHERE assessment_id = ANY ($1))
         AND unit_key = '' AND location_source = 'municipality_center'
         AND property_id NOT IN (
           SELECT property_id FROM assessments WHERE id = ANY ($1) AND property_id IS NOT NULL)
       GROUP BY property_id
     ) AS missing_rows USING (id)
     ORDER BY row_number, id`,
    [storedIds],
  );
  return rows;
}

/** The addresses of those of `ids` that are visits to a property of the incident, by id. */
export async function findVisitAddresses(
  database: Queryable,
  incidentId: string,
  ids: string[],
): Promise<Map<string, AddressKeys>> {
  const { rows } = await database.query<AddressKeys & { id: string }>(
    `SELECT id, street_key AS "streetKey", unit_key AS "unitKey" FROM assessments
     WHERE id = ANY ($2) AND incident_id = $1 AND property_id IS NOT NULL`,
    [incidentId, ids],
  );
  return new Map(rows.map(row => [row.id, row]));
}

/** The ids of all visits of the incident; `null` when it has more than `maxCount`. */
export async function listAllVisitIds(
  database: Queryable,
  incidentId: string,
  maxCount: number,
): Promise<string[] | null> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM assessments WHERE incident_id = $1 AND property_id IS NOT NULL LIMIT $2',
    [incidentId, maxCount + 1],
  );
  return rows.length > maxCount ? null : rows.map(({ id }) => id);
}

/** Returns the id of a new import, or of the one with the same content, which then resumes. */
export async function startImport(
  database: Queryable,
  { incidentId, userId, fileName, contentHash, pendingCount }: NewImport,
): Promise<string> {
  const { rows } = await database.query<{ id: string }>(
    `INSERT INTO imports (incident_id, user_id, file_name, content_hash, pending_count)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (incident_id, content_hash) WHERE NOT is_undone
       DO UPDATE SET pending_count = $5, updated_at = now()
     RETURNING id`,
    [incidentId, userId, fileName, contentHash, pendingCount],
  );
  return rows[0]!.id;
}

/** Returns false, and stores nothing, when the import has been undone. */
export async function saveProgress(
  transaction: Queryable,
  importId: string,
  rows: (ImportedRow & { row: { rowNumber: number } })[],
  pendingCount: number,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `WITH import AS (
       UPDATE imports SET created_count = created_count + cardinality($3::uuid[]),
         pending_count = least(pending_count, $2), updated_at = now()
       WHERE id = $1 AND NOT is_undone RETURNING id
     ), inserted AS (
       INSERT INTO imported_rows (import_id, assessment_id, row_number, cell_hash, value_hash)
       SELECT * FROM import, unnest($3::uuid[], $4::int[], $5::text[], $6::text[])
     )
     SELECT FROM import`,
    [
      importId,
      pendingCount,
      rows.map(({ id }) => id),
      rows.map(({ row }) => row.rowNumber),
      rows.map(({ cellHash }) => cellHash),
      rows.map(({ valueHash }) => valueHash),
    ],
  );
  return rowCount === 1;
}

export async function listImports(database: Queryable, incidentId: string): Promise<ImportEntry[]> {
  const { rows } = await database.query<ImportEntry>(
    `SELECT imports.id, file_name AS "fileName", display_name AS "userName",
       imports.created_at AS "createdAt", created_count AS "createdCount", pending_count AS "pendingCount",
       CASE
         WHEN is_undone AND EXISTS (SELECT FROM imported_rows WHERE import_id = imports.id)
           THEN 'partly_undone'
         WHEN is_undone THEN 'undone'
         WHEN pending_count = 0 THEN 'finished'
         WHEN imports.updated_at > now() - ${PROGRESS_TIMEOUT} THEN 'running'
         ELSE 'interrupted'
       END AS state
     FROM imports JOIN users ON users.id = user_id
     WHERE incident_id = $1 AND created_count + pending_count > 0
     ORDER BY imports.created_at DESC`,
    [incidentId],
  );
  return rows;
}

/** Also stops a running import. Returns false when the organization has no import `importId`. */
export async function markImportUndone(
  database: Queryable,
  organizationId: string,
  importId: string,
): Promise<boolean> {
  const { rowCount } = await database.query(
    `UPDATE imports SET is_undone = true
     WHERE id = $2 AND incident_id IN (SELECT id FROM incidents WHERE org_id = $1)`,
    [organizationId, importId],
  );
  return rowCount === 1;
}

/** The ids of the records that no undo has reached, the last row's first. */
export async function listImportedIds(database: Queryable, importId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT assessment_id AS id FROM imported_rows WHERE import_id = $1 ORDER BY row_number DESC',
    [importId],
  );
  return rows.map(({ id }) => id);
}

/** Returns `ids` and the ids of their corrections. */
export async function addCorrectionIds(database: Queryable, ids: string[]): Promise<string[]> {
  // With a join in the recursive term, the planner scans the whole table for each call.
  const { rows } = await database.query<{ id: string }>(
    `WITH RECURSIVE records (id) AS (
       SELECT unnest($1::uuid[])
       UNION SELECT unnest(ARRAY(SELECT id FROM assessments WHERE supersedes_id = records.id)) FROM records
     )
     SELECT id FROM records`,
    [ids],
  );
  return rows.map(({ id }) => id);
}

export async function deleteImportedRows(transaction: Queryable, ids: string[]): Promise<void> {
  await transaction.query('DELETE FROM imported_rows WHERE assessment_id = ANY ($1)', [ids]);
}
