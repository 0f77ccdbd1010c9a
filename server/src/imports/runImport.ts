// An import takes the write path of phones, in transactions as small as a phone's batch, so that
// phones' writes alternate with them. Each transaction also records its rows, so a repeated request
// completes an interrupted one.
import {
  decideExclusion,
  decideWrite,
  LIMITS,
  normalizeTimestamp,
  splitIntoChunks,
  type Actor,
  type ChangeContext,
  type ChangeDecision,
  type ImportResult,
  type WriteReferences,
  type WriteRequest,
} from '@aftermark/domain';
import { findWriteReferences } from '../assessments/assessmentQueries';
import { assertAccepted, createChangeContext } from '../assessments/decisions';
import type { Queryable } from '../database/pool';
import { HttpError } from '../http/httpError';
import { changeAssessments, type WriteContext } from '../writes/changeAssessments';
import { countCurrentRows, listRevisions, markRowsRemoved } from './importedRowQueries';
import { saveProgress, startImport, type Progress } from './importQueries';
import { createConflictError, type ImportPlan, type PlannedRow } from './planImport';
import { groupSkippedRows, markImported, markUnreadable, type SkippedRow } from './skippedRows';

export const ROWS_PER_TRANSACTION = LIMITS.assessmentsPerBatch;
/** Release 1.0.0 phones refuse a reason that they do not know, so imports have none of their own. */
export const IMPORT_EXCLUSION = { reason: 'wrong_incident' } as const;

function createWriteRequest(
  { id, fields, visitedAt, observerName, row }: PlannedRow,
  supersedesId: string | null,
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
      supersedesId,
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

/**
 * A changed row is a correction of the record `supersedesId`. Unlike a user's correction, it has its
 * own date and source, and keeps an exclusion of any reason.
 */
function decideRow(
  request: WriteRequest,
  references: WriteReferences,
  context: ChangeContext,
): ChangeDecision {
  const decision = decideWrite(request, undefined, references, context);
  assertAccepted(decision);
  const { supersedesId, visitedAt, source } = request.write;
  if (supersedesId) {
    Object.assign(decision.record.assessment, {
      visitedAt: normalizeTimestamp(visitedAt!, Date.parse(context.now)),
      source: { ...source, replacedId: supersedesId },
      exclusionReason: references.recordsById.get(supersedesId)!.assessment.exclusionReason,
    });
  }
  return decision;
}

export async function runImport(
  context: WriteContext,
  actor: Actor,
  { incident, refusal, entry, newRows, removedIds, skippedRows }: ImportPlan,
): Promise<ImportResult> {
  if (refusal) throw refusal;
  const { id: importId, fileName } = entry;
  let remainingCount = newRows.length + removedIds.length;
  await startImport(context.pool, entry, {
    incidentId: incident.id,
    userId: actor.id,
    pendingCount: remainingCount,
  });

  async function recordProgress(transaction: Queryable, progress: Progress): Promise<void> {
    if (!(await saveProgress(transaction, importId, progress)))
      throw new HttpError('version_conflict', 'This import was undone before it finished.');
  }

  /** Returns those of `rows` that a concurrent request has stored. */
  async function commitRows(rows: PlannedRow[], pendingCount: number): Promise<PlannedRow[]> {
    const revisions = await listRevisions(
      context.pool,
      rows.flatMap(row => row.formerId ?? []),
    );
    const findOriginalId = ({ formerId }: PlannedRow): string | null =>
      revisions.find(({ importedId, isStanding }) => importedId === formerId && isStanding)?.id ??
      formerId;
    let storedRows: PlannedRow[] = [];
    const ids = rows.map(({ id }) => id).concat(rows.flatMap(row => findOriginalId(row) ?? []));
    await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
      storedRows = rows.filter(({ id }) => recordsById.has(id));
      const createdRows = rows.filter(({ id }) => !recordsById.has(id));
      const formerIds = createdRows.flatMap(row => row.formerId ?? []);
      if ((await countCurrentRows(transaction, formerIds)) < formerIds.length)
        throw createConflictError();
      await recordProgress(transaction, { createdRows, pendingCount });
      const requests = createdRows.map(row =>
        createWriteRequest(row, findOriginalId(row), fileName ?? undefined),
      );
      const writes = requests.map(({ write }) => write);
      const references = {
        ...(await findWriteReferences(transaction, actor.orgId, writes)),
        recordsById,
      };
      const changeContext = createChangeContext(actor);
      return requests.map(request => decideRow(request, references, changeContext));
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
      await saveProgress(context.pool, importId, { pendingCount });
      return results;
    }
  }

  /** Excludes each row's former versions and corrections too. Returns the number of rows. */
  async function removeRows(importedIds: string[], pendingCount: number): Promise<number> {
    const revisions = await listRevisions(context.pool, importedIds);
    const ids = revisions.map(({ id }) => id);
    let markedIds: string[] = [];
    await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
      markedIds = await markRowsRemoved(transaction, importId, importedIds);
      await recordProgress(transaction, { removedCount: markedIds.length, pendingCount });
      // An undo recognizes these exclusions by the id of their event.
      const changeContext = { ...createChangeContext(actor), createId: () => importId };
      return revisions
        .flatMap(({ id, importedId }) =>
          markedIds.includes(importedId) ? recordsById.get(id)! : [],
        )
        .filter(({ assessment }) => assessment.exclusionReason === null)
        .map(record => decideExclusion(IMPORT_EXCLUSION, record, changeContext));
    });
    return markedIds.length;
  }

  const unsavedRows: SkippedRow[] = [];
  for (const rows of splitIntoChunks(newRows, ROWS_PER_TRANSACTION)) {
    remainingCount -= rows.length;
    unsavedRows.push(...(await saveRows(rows, remainingCount)));
  }
  let removedCount = 0;
  for (const ids of splitIntoChunks(removedIds, ROWS_PER_TRANSACTION)) {
    remainingCount -= ids.length;
    removedCount += await removeRows(ids, remainingCount);
  }
  return {
    id: importId,
    createdCount: newRows.length - unsavedRows.length,
    removedCount,
    skippedRows: groupSkippedRows(skippedRows.concat(unsavedRows)),
  };
}
