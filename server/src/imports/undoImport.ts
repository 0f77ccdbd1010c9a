// An undo takes the write path in transactions as small as an import's. Each of them also releases
// its rows, so a repeated request completes an interrupted one.
import { decideExclusion, splitIntoChunks, type Actor } from '@aftermark/domain';
import { createChangeContext } from '../assessments/decisions';
import { HttpError } from '../http/httpError';
import { changeAssessments, type WriteContext } from '../writes/changeAssessments';
import {
  addCorrectionIds,
  deleteImportedRows,
  listImportedIds,
  listRemovedIds,
  listRevisions,
  markRowsRestored,
} from './importedRowQueries';
import { findDependentVersion, readImportHistory } from './importHistory';
import { findImportIncidentId, markImportUndone } from './importQueries';
import { IMPORT_EXCLUSION, ROWS_PER_TRANSACTION } from './runImport';

async function excludeRows(
  context: WriteContext,
  actor: Actor,
  importedIds: string[],
): Promise<void> {
  const ids = await addCorrectionIds(context.pool, importedIds);
  await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
    await deleteImportedRows(transaction, ids);
    const changeContext = createChangeContext(actor);
    return ids.map(id => decideExclusion(IMPORT_EXCLUSION, recordsById.get(id), changeContext));
  });
}

/** Leaves a record alone whose exclusion someone has changed since the import. */
async function restoreRows(
  context: WriteContext,
  actor: Actor,
  importId: string,
  removedIds: string[],
): Promise<void> {
  const ids = (await listRevisions(context.pool, removedIds)).map(({ id }) => id);
  await changeAssessments(context, actor.orgId, ids, async (recordsById, transaction) => {
    await markRowsRestored(transaction, importId, removedIds);
    const changeContext = createChangeContext(actor);
    return [...recordsById.values()]
      .filter(({ assessment }) => assessment.exclusionEvents.at(-1)?.id === importId)
      .map(record => decideExclusion({ reason: null }, record, changeContext));
  });
}

export async function undoImport(
  context: WriteContext,
  actor: Actor,
  importId: string,
): Promise<void> {
  const { pool } = context;
  const incidentId = await findImportIncidentId(pool, actor.orgId, importId);
  if (!incidentId) throw new HttpError('not_found');
  const laterVersion = findDependentVersion(await readImportHistory(pool, incidentId), importId);
  if (laterVersion) {
    const suffix = laterVersion.fileName ? `, ${laterVersion.fileName}` : '';
    throw new HttpError('version_conflict', `First undo the later version of this list${suffix}.`);
  }
  await markImportUndone(pool, importId);
  // The last rows come first, because a duplicate flag names an earlier record.
  for (const ids of splitIntoChunks(await listImportedIds(pool, importId), ROWS_PER_TRANSACTION))
    await excludeRows(context, actor, ids);
  for (const ids of splitIntoChunks(await listRemovedIds(pool, importId), ROWS_PER_TRANSACTION))
    await restoreRows(context, actor, importId, ids);
}
