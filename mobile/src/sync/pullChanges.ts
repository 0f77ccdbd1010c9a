import type { Assessment, SyncPage, User } from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import {
  deleteOtherUsersAssessments,
  findAssessments,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { deleteReferenceRows, saveReferenceRows } from '../repositories/referenceRepository';
import { readState, writeState } from '../repositories/stateRepository';
import {
  clearUnconfirmedRows,
  confirmRows,
  markRowsUnconfirmed,
} from '../repositories/unconfirmedRowRepository';
import type { LocalAssessment } from '../types/assessments';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import {
  reconcileRestoredRecord,
  reconcileServerDeletion,
  reconcileServerRecord,
} from './pullRules';
import { applyReconciliations } from './reconciliation';

async function findAssessmentsById(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Map<string, LocalAssessment>> {
  return new Map((await findAssessments(reader, ids)).map(local => [local.id, local]));
}

/** Stores the records of a response outside the sync cycle, such as that of a review. */
export async function applyServerRecords(
  transaction: Transaction,
  assessments: readonly Assessment[],
  user: User,
): Promise<void> {
  const localsById = await findAssessmentsById(
    transaction,
    assessments.map(remote => remote.id),
  );
  await applyReconciliations(
    transaction,
    assessments.map(remote => reconcileServerRecord(localsById.get(remote.id), remote, user)),
  );
}

/** Queues the own records that a complete pull did not contain, and drops the other such rows. */
async function reconcileUnconfirmedRows(transaction: Transaction, user: User): Promise<void> {
  const ids = await clearUnconfirmedRows(transaction);
  if (ids.length === 0) return;
  const assessments = await findAssessments(transaction, ids);
  await applyReconciliations(
    transaction,
    assessments.map(local => reconcileRestoredRecord(local, null, user)),
  );
  await deleteReferenceRows(transaction, ids);
}

/** The rows and the cursor commit together, so an interrupted pull skips nothing. */
export async function applyPage(
  transaction: Transaction,
  page: SyncPage,
  user: User,
): Promise<void> {
  // Without a cursor the server cannot tell that a restore followed this phone's earlier pushes.
  const isEpochUnknown = (await readState(transaction, 'pullCursor')) === null;
  if (page.restartReason === 'epoch' || isEpochUnknown) await markRowsUnconfirmed(transaction);
  if (page.restartReason) await deleteOtherUsersAssessments(transaction);

  const assessmentIds = [...page.assessments.map(({ id }) => id), ...page.deletedAssessmentIds];
  const referenceIds = [...page.incidents, ...page.municipalities].map(({ id }) => id);
  const restoredIds = await confirmRows(transaction, [...assessmentIds, ...referenceIds]);
  const localsById = await findAssessmentsById(transaction, assessmentIds);

  await saveReferenceRows(transaction, page);
  await saveAssessments(transaction, page.teamAssessments);
  await applyReconciliations(transaction, [
    ...page.assessments.map(remote => {
      const local = localsById.get(remote.id);
      return local && restoredIds.has(local.id)
        ? reconcileRestoredRecord(local, remote, user)
        : reconcileServerRecord(local, remote, user);
    }),
    ...page.deletedAssessmentIds.map(id => reconcileServerDeletion(localsById.get(id), id)),
  ]);
  if (!page.hasMore) await reconcileUnconfirmedRows(transaction, user);
  await writeState(transaction, 'pullCursor', page.cursor);
}

export async function pullChanges(cycle: CycleContext): Promise<void> {
  const { api, database } = cycle;
  let page: SyncPage;
  do {
    const since = (await readState(database, 'pullCursor')) ?? undefined;
    page = await cycle.sendRequest(
      options => api.pullChanges({ query: { since }, ...options }),
      TRANSFER_TIMEOUT_MS,
    );
    // The role is stored before the cursor, because only the first page can reveal a change.
    if (page.restartReason || since === undefined) await cycle.sendRequest(cycle.refreshSession);
    await database.runTransaction(transaction =>
      applyPage(transaction, page, cycle.getSession().user),
    );
  } while (page.hasMore);
}
