// `imported_rows` ties each record to the row that it came from. A row is current until a later
// version of its list replaces or removes it.
import type { AssessmentFields, FormerImportRow, MatchRecord } from '@aftermark/domain';
import { CORRECTION_IDS, WITH_REVISIONS } from '../assessments/assessmentQueries';
import { selectProperties } from '../database/columnNames';
import type { Queryable } from '../database/pool';

export interface ImportedRow {
  /** The id of its record. */
  id: string;
  importId: string;
  /** The text of the file's own ID column. */
  rowId: string | null;
  cellHash: string;
  valueHash: string;
  isCurrent: boolean;
}

/** The fields by which a changed row is told from the others at its address. */
export const COMPARED_FIELD_NAMES = [
  'street',
  'unit',
  'lat',
  'lng',
  'structureType',
  'dwellingType',
  'designation',
  'estimatedLoss',
  'structureValue',
  'damageDescription',
  'contactName',
] as const;

export type FormerRow = FormerImportRow &
  MatchRecord &
  Pick<ImportedRow, 'importId' | 'rowId'> &
  Pick<AssessmentFields, (typeof COMPARED_FIELD_NAMES)[number]> & {
    /** Whether a `confirmedSameId` joins visits of its property. */
    hasConfirmedVisit: boolean;
  };

/** A record of the same visit as the imported record `importedId`: itself, an original or a correction. */
export interface Revision {
  id: string;
  importedId: string;
  /** Neither superseded, nor excluded as practice or a wrong incident. */
  isStanding: boolean;
}

const IS_CURRENT = `(removed_by_id IS NULL AND NOT EXISTS (
  SELECT FROM imported_rows AS later WHERE later.former_id = imported_rows.assessment_id))`;

export async function listImportedRows(
  database: Queryable,
  importIds: string[],
): Promise<ImportedRow[]> {
  const { rows } = await database.query<ImportedRow>(
    `SELECT assessment_id AS id, ${IS_CURRENT} AS "isCurrent",
       ${selectProperties('imported_rows', ['importId', 'rowId', 'cellHash', 'valueHash'])}
     FROM imported_rows WHERE import_id = ANY ($1)`,
    [importIds],
  );
  return rows;
}

/** Those of the rows `ids` that are in one of `importIds` or of `municipalityIds`, oldest first. */
export async function listFormerRows(
  database: Queryable,
  ids: string[],
  { importIds, municipalityIds }: { importIds: string[]; municipalityIds: string[] },
): Promise<FormerRow[]> {
  const names = ['id', 'municipalityId', 'locationSource', 'addressPointId'];
  const { rows } = await database.query<FormerRow>(
    `SELECT ${selectProperties('assessments', [...names, ...COMPARED_FIELD_NAMES])},
       ${selectProperties('imported_rows', ['importId', 'rowId', 'rowNumber'])},
       source ->> 'fileName' AS "fileName",
       CASE
         WHEN exclusion_reason IS NOT NULL THEN 'excluded'
         WHEN superseded_by_id IS NOT NULL THEN 'corrected'
         WHEN status = 'approved' THEN 'approved'
       END AS state,
       is_merged AND true = ANY (ARRAY(
         SELECT confirmed_same_id IS NOT NULL FROM assessments AS visits
         WHERE visits.is_merged AND visits.property_id = assessments.property_id
       )) AS "hasConfirmedVisit"
     FROM imported_rows JOIN assessments ON id = assessment_id
     WHERE id = ANY ($1) AND (import_id = ANY ($2) OR municipality_id = ANY ($3))
     ORDER BY arrival_order`,
    [ids, importIds, municipalityIds],
  );
  return rows;
}

export async function countCurrentRows(transaction: Queryable, ids: string[]): Promise<number> {
  if (ids.length === 0) return 0;
  const { rows } = await transaction.query(
    `SELECT FROM imported_rows WHERE assessment_id = ANY ($1) AND ${IS_CURRENT}`,
    [ids],
  );
  return rows.length;
}

/** The ids of the records that no undo has reached, the last row's first. */
export async function listImportedIds(database: Queryable, importId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT assessment_id AS id FROM imported_rows WHERE import_id = $1 ORDER BY row_number DESC',
    [importId],
  );
  return rows.map(({ id }) => id);
}

/** The ids of the earlier records that the import has removed, and no undo has restored. */
export async function listRemovedIds(database: Queryable, importId: string): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    'SELECT assessment_id AS id FROM imported_rows WHERE removed_by_id = $1 ORDER BY row_number',
    [importId],
  );
  return rows.map(({ id }) => id);
}

/** Returns `ids` and the ids of their corrections. */
export async function addCorrectionIds(database: Queryable, ids: string[]): Promise<string[]> {
  const { rows } = await database.query<{ id: string }>(
    `WITH RECURSIVE records (id) AS (
       SELECT unnest($1::uuid[]) UNION SELECT unnest(${CORRECTION_IDS}) FROM records
     )
     SELECT id FROM records`,
    [ids],
  );
  return rows.map(({ id }) => id);
}

/** Newest first. */
export async function listRevisions(
  database: Queryable,
  importedIds: string[],
): Promise<Revision[]> {
  if (importedIds.length === 0) return [];
  const { rows } = await database.query<Revision>(
    `${WITH_REVISIONS}
     SELECT id, start_id AS "importedId",
       property_id IS NOT NULL AND superseded_by_id IS NULL AS "isStanding"
     FROM records JOIN assessments USING (id)
     WHERE assessments.id = ANY (ARRAY(SELECT id FROM records)) ORDER BY arrival_order DESC`,
    [importedIds],
  );
  return rows;
}

/** Returns those of `ids` that were current. */
export async function markRowsRemoved(
  transaction: Queryable,
  importId: string,
  ids: string[],
): Promise<string[]> {
  const { rows } = await transaction.query<{ id: string }>(
    `UPDATE imported_rows SET removed_by_id = $1
     WHERE assessment_id = ANY ($2) AND ${IS_CURRENT} RETURNING assessment_id AS id`,
    [importId, ids],
  );
  return rows.map(({ id }) => id);
}

export async function markRowsRestored(
  transaction: Queryable,
  importId: string,
  ids: string[],
): Promise<void> {
  await transaction.query(
    'UPDATE imported_rows SET removed_by_id = NULL WHERE removed_by_id = $1 AND assessment_id = ANY ($2)',
    [importId, ids],
  );
}

export async function deleteImportedRows(transaction: Queryable, ids: string[]): Promise<void> {
  await transaction.query('DELETE FROM imported_rows WHERE assessment_id = ANY ($1)', [ids]);
}
