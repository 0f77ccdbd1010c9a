import { ApiError } from '@aftermark/api-client';
import { LIMITS, STATUS_CODE_BY_ERROR_CODE } from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  findAssessments,
  listPendingIds,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { listPhotoEntries } from '../repositories/photoRepository';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import {
  isReadyForDeleteRequest,
  isTransientError,
  reconcileWriteResult,
  toQueuedWrite,
  type QueuedWrite,
} from './pushRules';
import { acceptServerVersion, applyReconciliations, type Reconciliation } from './reconciliation';

/** At 3 bytes per character, below the 1 MB that reverse proxies commonly allow for a body. */
const MAX_BATCH_CHARACTERS = 320_000;

/** Mutation ids are committed before the request, so that a retry after process death is a replay. */
async function prepareWrites(
  { services }: CycleContext,
  transaction: Transaction,
  ids: readonly string[],
): Promise<QueuedWrite[]> {
  const assessments = (await findAssessments(transaction, ids))
    .filter(
      assessment => assessment.syncState === 'pending' && !isReadyForDeleteRequest(assessment),
    )
    .map(assessment => ({
      ...assessment,
      mutationId: assessment.mutationId ?? services.ids.createUuid(),
    }));
  await saveAssessments(transaction, assessments);
  const writes: QueuedWrite[] = [];
  for (const assessment of assessments) {
    writes.push(toQueuedWrite(assessment, await listPhotoEntries(transaction, assessment.id)));
  }
  return writes;
}

function splitIntoBatches(writes: readonly QueuedWrite[]): QueuedWrite[][] {
  const batches: QueuedWrite[][] = [];
  let characterCount = Infinity;
  for (const write of writes) {
    const { length } = JSON.stringify(write);
    if (characterCount + length > MAX_BATCH_CHARACTERS) {
      batches.push([]);
      characterCount = 0;
    }
    batches.at(-1)!.push(write);
    characterCount += length;
  }
  return batches;
}

/** Stores every result, and then throws if a write stays queued. */
async function pushBatch(cycle: CycleContext, writes: QueuedWrite[]): Promise<void> {
  const { results } = await cycle.sendRequest(
    options => cycle.api.saveAssessments({ body: { assessments: writes }, ...options }),
    TRANSFER_TIMEOUT_MS,
  );
  const writesById = new Map(writes.map(write => [write.id, write]));
  const resultsById = new Map(results.map(result => [result.id, result]));
  const { user } = cycle.getSession();
  await cycle.database.runTransaction(async transaction => {
    const assessments = await findAssessments(transaction, [...resultsById.keys()]);
    await applyReconciliations(
      transaction,
      assessments.map(local =>
        reconcileWriteResult(local, writesById.get(local.id)!, resultsById.get(local.id)!, user),
      ),
    );
  });
  const error = results.flatMap(result => result.error ?? []).find(isTransientError);
  if (error) throw new ApiError(STATUS_CODE_BY_ERROR_CODE[error.code], { error });
}

async function requestDeletion(cycle: CycleContext, id: string): Promise<Reconciliation> {
  const { api, sendRequest } = cycle;
  const params = { id };
  try {
    await sendRequest(options => api.deleteAssessment({ params, ...options }));
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    if (error.code !== 'not_found') {
      // Another phone submitted the draft in the meantime, so the record is shown again.
      const remote = await sendRequest(options => api.getAssessment({ params, ...options }));
      return acceptServerVersion(remote, cycle.getSession().user);
    }
  }
  return { action: 'delete', id };
}

async function pushDeletion(cycle: CycleContext, id: string): Promise<void> {
  const reconciliation = await requestDeletion(cycle, id);
  await cycle.database.runTransaction(transaction =>
    applyReconciliations(transaction, [reconciliation]),
  );
}

/**
 * Sends each queued record once. A record for which the server answers with a transient error stays
 * queued and does not affect the others. Returns the first such error.
 */
export async function pushAssessments(cycle: CycleContext): Promise<ApiError | null> {
  const { database } = cycle;
  let firstError: ApiError | null = null;
  function collectError(error: unknown): void {
    if (!(error instanceof ApiError)) throw error;
    firstError ??= error;
  }

  const pendingIds = await listPendingIds(database);
  while (pendingIds.length > 0) {
    const ids = pendingIds.splice(0, LIMITS.assessmentsPerBatch);
    const writes = await database.runTransaction(transaction =>
      prepareWrites(cycle, transaction, ids),
    );
    for (const batch of splitIntoBatches(writes)) await pushBatch(cycle, batch).catch(collectError);
    for (const { id } of (await findAssessments(database, ids)).filter(isReadyForDeleteRequest)) {
      await pushDeletion(cycle, id).catch(collectError);
    }
  }
  return firstError;
}
