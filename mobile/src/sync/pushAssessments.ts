import { ApiError, NetworkError } from '@aftermark/api-client';
import { LIMITS, STATUS_CODE_BY_ERROR_CODE, type ErrorDetail } from '@aftermark/domain';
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

function toApiError(error: ErrorDetail): ApiError {
  return new ApiError(STATUS_CODE_BY_ERROR_CODE[error.code], { error });
}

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
  if (error) throw toApiError(error);
}

/**
 * Returns the errors of the writes that stay queued. A batch that fails while the server is
 * reachable is bisected: it is too large for the link or a proxy, or a proxy rejects one record.
 */
async function pushWrites(cycle: CycleContext, writes: QueuedWrite[]): Promise<ApiError[]> {
  const isSingleWrite = writes.length === 1;
  if (isSingleWrite || JSON.stringify(writes).length <= MAX_BATCH_CHARACTERS) {
    try {
      await pushBatch(cycle, writes);
      return [];
    } catch (error) {
      if (error instanceof ApiError) return [error];
      if (!(error instanceof NetworkError)) throw error;
      const isLinkUnusable = isSingleWrite && error.reason !== 'invalid_response';
      if (isLinkUnusable || !(await cycle.isServerReachable())) throw error;
      if (isSingleWrite) return [toApiError({ code: 'unavailable', message: error.message })];
    }
  }
  const middleIndex = Math.ceil(writes.length / 2);
  return [
    ...(await pushWrites(cycle, writes.slice(0, middleIndex))),
    ...(await pushWrites(cycle, writes.slice(middleIndex))),
  ];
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
 * Sends each queued record once. A record that gets a transient error stays queued and does not
 * affect the others. Returns the first such error.
 */
export async function pushAssessments(cycle: CycleContext): Promise<ApiError | undefined> {
  const { database } = cycle;
  const errors: ApiError[] = [];
  const pendingIds = await listPendingIds(database);
  while (pendingIds.length > 0) {
    const ids = pendingIds.splice(0, LIMITS.assessmentsPerBatch);
    const writes = await database.runTransaction(transaction =>
      prepareWrites(cycle, transaction, ids),
    );
    if (writes.length > 0) errors.push(...(await pushWrites(cycle, writes)));
    for (const { id } of (await findAssessments(database, ids)).filter(isReadyForDeleteRequest)) {
      await pushDeletion(cycle, id).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        errors.push(error);
      });
    }
  }
  return errors[0];
}
