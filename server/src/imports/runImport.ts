// An import and its undo take the write path of phones, in transactions as small as a phone's batch,
// so that phones' writes alternate with them. Each transaction also records its rows, so a repeated
// request completes an interrupted one.
import {
  decideExclusion,
  decideWrite,
  LIMITS,
  splitIntoChunks,
  type Actor,
  type ImportResult,
  type WriteRequest,
} from '@aftermark/domain';
import { findWriteReferences } from '../assessments/assessmentQueries';
import { assertAccepted, createChangeContext } from '../assessments/decisions';
import { HttpError } from '../http/httpError';
import { changeAssessments, type WriteContext } from '../writes/changeAssessments';
import {
  addCorrectionIds,
  deleteImportedRows,
  listImportedIds,
  markImportUndone,
  saveProgress,
  startImport,
} from './importQueries';
import type { ImportPlan, PlannedRow } from './planImport';
import { groupSkippedRows, markImported, markUnreadable, type SkippedRow } from './skippedRows';

const ROWS_PER_TRANSACTION = LIMITS.assessmentsPerBatch;

function createWriteRequest(
  { id, fields, visitedAt, observerName, row }: PlannedRow,
  fileName: string | undefined,
): WriteRequest {
  return {
    id,
    write: {
      mutationId: id,
      ...fields,
      previousMutationIds: [],
      version: 0,
      status: 'submitted',
      visitedAt,
      supersedesId: null,
      source: { kind: 'spreadsheet', observerName, fileName, rowNumber: row.rowNumber },
      hasCurrentAnswers: null,
      createdAt: null,
      updatedAt: null,
      photos: [],
      unavailablePhotoIds: [],
      statusEvents: [],
    },
  };
}

export async function runImport(
  context: WriteContext,
  actor: Actor,
  { incident, refusal, contentHash, newRows, skippedRows }: ImportPlan,
  fileName: string | undefined,
): Promise<ImportResult> {
  if (refusal) throw refusal;
  const importId = await startImport(context.pool, {
    incidentId: incident.id,
    userId: actor.id,
    fileName: fileName ?? null,
    contentHash,
    pendingCount: newRows.length,
  });

  /** Returns those of `rows` that a concurrent request has stored. */
  async function commitRows(rows: PlannedRow[], pendingCount: number): Promise<PlannedRow[]> {
    let storedRows: PlannedRow[] = [];
    const ids = rows.map(({ id }) => id);
    await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
      storedRows = rows.filter(({ id }) => recordsById.has(id));
      const unstoredRows = rows.filter(({ id }) => !recordsById.has(id));
      if (!(await saveProgress(transaction, importId, unstoredRows, pendingCount)))
        throw new HttpError('version_conflict', 'This import was undone before it finished.');
      const requests = unstoredRows.map(row => createWriteRequest(row, fileName));
      const writes = requests.map(({ write }) => write);
      const references = {
        ...(await findWriteReferences(transaction, actor.orgId, writes)),
        recordsById,
      };
      const changeContext = createChangeContext(actor);
      return requests.map(request => {
        const decision = decideWrite(request, undefined, references, changeContext);
        assertAccepted(decision);
        return decision;
      });
    });
    return storedRows;
  }

  /** Returns the rows that it did not store. A row that the write path refuses fails no other. */
  async function saveRows(rows: PlannedRow[], pendingCount: number): Promise<SkippedRow[]> {
    try {
      return (await commitRows(rows, pendingCount)).map(({ row }) => markImported(row));
    } catch (error) {
      if (!(error instanceof HttpError && error.code === 'validation_failed')) throw error;
      if (rows.length === 1) return [markUnreadable(rows[0]!.row, error.message)];
      const results: SkippedRow[] = [];
      for (const row of rows) results.push(...(await saveRows([row], pendingCount + rows.length)));
      await saveProgress(context.pool, importId, [], pendingCount);
      return results;
    }
  }

  const unsavedRows: SkippedRow[] = [];
  const pendingRows = [...newRows];
  while (pendingRows.length > 0) {
    const rows = pendingRows.splice(0, ROWS_PER_TRANSACTION);
    unsavedRows.push(...(await saveRows(rows, pendingRows.length)));
  }
  return {
    id: importId,
    createdCount: newRows.length - unsavedRows.length,
    skippedRows: groupSkippedRows(skippedRows.concat(unsavedRows)),
  };
}

/** Excludes the last rows first, because a duplicate flag names an earlier record. */
export async function undoImport(
  context: WriteContext,
  actor: Actor,
  importId: string,
): Promise<void> {
  if (!(await markImportUndone(context.pool, actor.orgId, importId)))
    throw new HttpError('not_found');
  const importedIds = await listImportedIds(context.pool, importId);
  for (const chunk of splitIntoChunks(importedIds, ROWS_PER_TRANSACTION)) {
    const ids = await addCorrectionIds(context.pool, chunk);
    await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
      await deleteImportedRows(transaction, ids);
      const changeContext = createChangeContext(actor);
      // Release 1.0.0 phones refuse a reason that they do not know, so an undo has none of its own.
      return ids.map(id =>
        decideExclusion({ reason: 'wrong_incident' }, recordsById.get(id), changeContext),
      );
    });
  }
}
