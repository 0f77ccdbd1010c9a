import type { ImportEntry, NormalizedAddress } from '@aftermark/domain';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';
import type { ImportedRow } from './importedRowQueries';

export interface StoredImport {
  id: string;
  fileName: string | null;
  /** Of the file's readable rows, stored or not. */
  contentHash: string;
  /** The imports whose list it continues. */
  earlierIds: string[];
  /** Whether it replaces or removes rows of those. */
  isRevision: boolean;
  isUndone: boolean;
  isFinished: boolean;
  /** False when it had nothing to store or remove. */
  hasRows: boolean;
}

export type NewImport = Omit<StoredImport, 'isUndone' | 'isFinished' | 'hasRows'>;

export interface Progress {
  createdRows?: (Omit<ImportedRow, 'importId' | 'isCurrent'> & {
    row: { rowNumber: number };
    formerId: string | null;
  })[];
  removedCount?: number;
  pendingCount: number;
}

type AddressKeys = Pick<NormalizedAddress, 'streetKey' | 'unitKey'>;

const HAS_ROWS = 'created_count + removed_count + pending_count > 0';
/** A running import commits several times a second. */
const PROGRESS_TIMEOUT = "interval '20 seconds'";

/** Oldest first. */
export async function listStoredImports(
  database: Queryable,
  incidentId: string,
): Promise<StoredImport[]> {
  const names = ['id', 'fileName', 'contentHash', 'earlierIds', 'isRevision', 'isUndone'];
  const { rows } = await database.query<StoredImport>(
    `SELECT ${selectProperties('imports', names)}, ${HAS_ROWS} AS "hasRows",
       pending_count = 0 AS "isFinished"
     FROM imports WHERE incident_id = $1 ORDER BY created_at, id`,
    [incidentId],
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

/** Stores a new import, or resumes the one that has its id. */
export async function startImport(
  database: Queryable,
  { id, fileName, contentHash, earlierIds, isRevision }: NewImport,
  {
    incidentId,
    userId,
    pendingCount,
  }: { incidentId: string; userId: string; pendingCount: number },
): Promise<void> {
  await database.query(
    `INSERT INTO imports
       (id, incident_id, user_id, file_name, content_hash, earlier_ids, is_revision, pending_count)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (id) DO UPDATE SET earlier_ids = ARRAY(SELECT DISTINCT unnest(imports.earlier_ids || $6)),
       is_revision = imports.is_revision OR $7, pending_count = $8, updated_at = now()`,
    [id, incidentId, userId, fileName, contentHash, earlierIds, isRevision, pendingCount],
  );
}

/** Returns false, and stores nothing, when the import has been undone. */
export async function saveProgress(
  transaction: Queryable,
  importId: string,
  { createdRows = [], removedCount = 0, pendingCount }: Progress,
): Promise<boolean> {
  const { rowCount } = await transaction.query(
    `WITH import AS (
       UPDATE imports SET created_count = created_count + cardinality($4::uuid[]),
         removed_count = removed_count + $3, pending_count = least(pending_count, $2), updated_at = now()
       WHERE id = $1 AND NOT is_undone RETURNING id
     ), inserted AS (
       INSERT INTO imported_rows
         (import_id, assessment_id, row_number, cell_hash, value_hash, row_id, former_id)
       SELECT * FROM import,
         unnest($4::uuid[], $5::int[], $6::text[], $7::text[], $8::text[], $9::uuid[])
     )
     SELECT FROM import`,
    [
      importId,
      pendingCount,
      removedCount,
      createdRows.map(({ id }) => id),
      createdRows.map(({ row }) => row.rowNumber),
      createdRows.map(({ cellHash }) => cellHash),
      createdRows.map(({ valueHash }) => valueHash),
      createdRows.map(({ rowId }) => rowId),
      createdRows.map(({ formerId }) => formerId),
    ],
  );
  return rowCount === 1;
}

export async function listImports(database: Queryable, incidentId: string): Promise<ImportEntry[]> {
  const { rows } = await database.query<ImportEntry>(
    `SELECT imports.id, file_name AS "fileName", display_name AS "userName",
       imports.created_at AS "createdAt", created_count AS "createdCount",
       removed_count AS "removedCount", pending_count AS "pendingCount",
       CASE
         WHEN is_undone AND EXISTS (
           SELECT FROM imported_rows WHERE import_id = imports.id
           UNION ALL SELECT FROM imported_rows WHERE removed_by_id = imports.id)
           THEN 'partly_undone'
         WHEN is_undone THEN 'undone'
         WHEN pending_count = 0 THEN 'finished'
         WHEN imports.updated_at > now() - ${PROGRESS_TIMEOUT} THEN 'running'
         ELSE 'interrupted'
       END AS state
     FROM imports JOIN users ON users.id = user_id
     WHERE incident_id = $1 AND ${HAS_ROWS}
     ORDER BY imports.created_at DESC`,
    [incidentId],
  );
  return rows;
}

/** Returns `undefined` when the organization has no import `importId`. */
export async function findImportIncidentId(
  database: Queryable,
  organizationId: string,
  importId: string,
): Promise<string | undefined> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT id FROM incidents WHERE org_id = $1 AND id = (SELECT incident_id FROM imports WHERE id = $2)',
    [organizationId, importId],
  );
  return rows[0]?.id;
}

/** Also stops a running import. */
export async function markImportUndone(database: Queryable, importId: string): Promise<void> {
  await database.query('UPDATE imports SET is_undone = true WHERE id = $1', [importId]);
}
