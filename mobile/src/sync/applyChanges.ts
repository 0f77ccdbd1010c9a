import {
  isOwnRecord,
  OVERSIGHT_ROLES,
  REFERENCE_NAMES,
  toReviewSummary,
  type Assessment,
  type SyncPage,
  type User,
  type WriteResult,
} from '@aftermark/domain';
import type { SqlReader, Transaction } from '../database/Database';
import type { SummaryInput } from '../database/teamSummaryRows';
import { findAssessments, findDeletedEventIds } from '../repositories/assessmentRepository';
import { noteRecordChanges } from '../repositories/attachmentSyncRepository';
import { saveLostNames } from '../repositories/lostReferenceRepository';
import { moveRecordsToCache, trimRecordCache } from '../repositories/recordCacheRepository';
import { deleteReferenceRows, saveReferenceChanges } from '../repositories/referenceRepository';
import { addHeldSequences } from '../repositories/stateRepository';
import {
  advanceTeamSummaries,
  deleteTeamSummaries,
  saveTeamSummaries,
} from '../repositories/teamSummaryRepository';
import { clearUnconfirmedRows, confirmRows } from '../repositories/unconfirmedRowRepository';
import type { LocalAssessment } from '../types/assessments';
import {
  reconcileRestoredRecord,
  reconcileServerDeletion,
  reconcileServerRecord,
} from './pullRules';
import { acceptServerVersion, applyReconciliations } from './reconciliation';
import { recoverLostDeletion } from './restoreRules';

interface RecordChanges {
  assessments: readonly Assessment[];
  summaries?: readonly SummaryInput[];
  deletedAssessmentIds?: readonly string[];
}

async function findAssessmentsById(
  reader: SqlReader,
  ids: readonly string[],
): Promise<Map<string, LocalAssessment>> {
  return new Map((await findAssessments(reader, ids)).map(local => [local.id, local]));
}

/** The review queue reads only summaries, so a record that arrives whole gets one too. */
function toQueueSummaries(assessments: readonly Assessment[], user: User): SummaryInput[] {
  return assessments
    .filter(({ status }) => status !== 'draft' && OVERSIGHT_ROLES.includes(user.role))
    .map(record => ({ ...toReviewSummary(record), isOwn: isOwnRecord(record, user) }));
}

/** Stores the records of a response that is not a pull, such as that of a review. */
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
  await advanceTeamSummaries(transaction, toQueueSummaries(assessments, user));
  await trimRecordCache(transaction);
}

/** Queues the own records that a complete pull did not contain, and drops the other such rows. */
export async function reconcileUnconfirmedRows(
  transaction: Transaction,
  user: User,
): Promise<void> {
  const ids = await clearUnconfirmedRows(transaction);
  if (ids.length === 0) return;
  const assessments = await findAssessments(transaction, ids);
  await applyReconciliations(
    transaction,
    assessments.map(local => reconcileRestoredRecord(local, null, user)),
  );
  await saveLostNames(transaction, ids);
  await deleteReferenceRows(transaction, ids);
}

/** Updates the team summaries and the attachment queue. Call it before the records are stored. */
async function updateDerivedRows(
  transaction: Transaction,
  { assessments, summaries = [], deletedAssessmentIds = [] }: RecordChanges,
  user: User,
  incidentId: string | null,
): Promise<void> {
  await noteRecordChanges(transaction, [
    ...summaries,
    ...assessments.map(record => ({
      id: record.id,
      incidentId: record.incidentId,
      attachmentCount: record.status === 'draft' ? null : record.attachments.length,
    })),
    ...deletedAssessmentIds.map(id => ({ id, incidentId, attachmentCount: null })),
  ]);
  await saveTeamSummaries(transaction, [...summaries, ...toQueueSummaries(assessments, user)]);
  const draftIds = assessments.filter(({ status }) => status === 'draft').map(({ id }) => id);
  await deleteTeamSummaries(transaction, [...deletedAssessmentIds, ...draftIds], incidentId);
}

/**
 * Does what a pull of the records in `results` would do besides storing them, so that pulls can
 * omit them. Call it before they replace the local ones.
 */
export async function markResultsHeld(
  transaction: Transaction,
  results: readonly Required<Pick<WriteResult, 'assessment' | 'changeSequence'>>[],
  user: User,
): Promise<void> {
  if (results.length === 0) return;
  const assessments = results.map(result => result.assessment);
  await confirmRows(
    transaction,
    assessments.map(({ id }) => id),
  );
  await updateDerivedRows(transaction, { assessments }, user, null);
  await addHeldSequences(
    transaction,
    results.map(({ changeSequence }) => [changeSequence, changeSequence]),
  );
}

/** `incidentId` is that of the request for `page`. */
export async function applyPage(
  transaction: Transaction,
  page: SyncPage,
  user: User,
  incidentId: string | null,
): Promise<void> {
  const assessmentIds = [...page.assessments.map(({ id }) => id), ...page.deletedAssessmentIds];
  const referenceIds = REFERENCE_NAMES.flatMap(name => page[name].map(({ id }) => id));
  const restoredIds = await confirmRows(transaction, [...assessmentIds, ...referenceIds]);
  const localsById = await findAssessmentsById(transaction, assessmentIds);
  const deletedEventIds = await findDeletedEventIds(
    transaction,
    page.assessments.map(({ id }) => id).filter(id => !localsById.has(id)),
  );
  const summaries = [...page.teamAssessments, ...page.reviewSummaries];

  await saveReferenceChanges(transaction, page);
  await updateDerivedRows(transaction, { ...page, summaries }, user, incidentId);
  // The user's imported records arrive only as summaries. Release 1.0.0 stored them as own.
  const importedIds = summaries
    .filter(({ assessorId }) => assessorId === user.id)
    .map(({ id }) => id);
  await moveRecordsToCache(transaction, importedIds);
  if (page.heldSequences) await addHeldSequences(transaction, [page.heldSequences]);
  await applyReconciliations(transaction, [
    ...page.assessments.map(remote => {
      const local = localsById.get(remote.id);
      const isRestored = restoredIds.has(remote.id);
      if (!local) {
        const recovery = recoverLostDeletion(remote, { deletedEventIds, isRestored }, user);
        return recovery ?? acceptServerVersion(remote, user);
      }
      return isRestored
        ? reconcileRestoredRecord(local, remote, user)
        : reconcileServerRecord(local, remote, user);
    }),
    ...page.deletedAssessmentIds.map(id =>
      reconcileServerDeletion(localsById.get(id), id, restoredIds.has(id)),
    ),
  ]);
}
