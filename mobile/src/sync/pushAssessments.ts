import { ApiError, NetworkError, UnreadableResponseError } from '@aftermark/api-client';
import {
  getRequiredFields,
  LIMITS,
  STATUS_CODE_BY_ERROR_CODE,
  type ErrorDetail,
} from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  findAssessments,
  listPendingIds,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { listPhotos } from '../repositories/photoRepository';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import {
  isReadyForDeleteRequest,
  isTransientError,
  partialResultsSchema,
  reconcileWriteResult,
  toQueuedWrite,
  type PartialResult,
  type QueuedWrite,
} from './pushRules';
import { acceptServerVersion, applyReconciliations, type Reconciliation } from './reconciliation';
import { isServerOutdated } from './serverErrors';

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
    writes.push(toQueuedWrite(assessment, await listPhotos(transaction, assessment.id)));
  }
  return writes;
}

async function saveResults(
  cycle: CycleContext,
  writes: QueuedWrite[],
  results: PartialResult[],
): Promise<void> {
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
}

/** Stores every result, and then throws if a write stays queued or its result is unreadable. */
async function pushBatch(cycle: CycleContext, writes: QueuedWrite[]): Promise<void> {
  const query = { requiredFields: getRequiredFields(writes) };
  const body = { assessments: writes };
  const { results } = await cycle
    .sendRequest(
      options => cycle.api.saveAssessments({ query, body, ...options }),
      TRANSFER_TIMEOUT_MS,
    )
    .catch(async (error: unknown) => {
      if (error instanceof UnreadableResponseError) {
        const { data } = partialResultsSchema.safeParse(error.getBody());
        await saveResults(cycle, writes, data?.results ?? []);
      }
      throw error;
    });
  await saveResults(cycle, writes, results);
  const error = results.flatMap(result => result.error ?? []).find(isTransientError);
  if (error) throw toApiError(error);
}

function groupByRequiredFields(writes: QueuedWrite[]): QueuedWrite[][] {
  const keys = writes.map(write => getRequiredFields([write]));
  return [...new Set(keys)].map(key => writes.filter((_, index) => keys[index] === key));
}

/**
 * Returns the errors of the writes that stay queued. A batch that fails while the server is
 * reachable is split: it is too large for the link or a proxy, a proxy rejects one record, or some
 * records use a field that the server lacks.
 */
async function pushWrites(cycle: CycleContext, writes: QueuedWrite[]): Promise<ApiError[]> {
  const isSingleWrite = writes.length === 1;
  const middleIndex = Math.ceil(writes.length / 2);
  let parts = [writes.slice(0, middleIndex), writes.slice(middleIndex)];
  if (isSingleWrite || JSON.stringify(writes).length <= MAX_BATCH_CHARACTERS) {
    try {
      await pushBatch(cycle, writes);
      return [];
    } catch (error) {
      if (error instanceof ApiError) {
        parts = isServerOutdated(error) ? groupByRequiredFields(writes) : [writes];
        if (parts.length === 1) return [error];
      } else {
        if (!(error instanceof NetworkError)) throw error;
        const isLinkUnusable = isSingleWrite && error.reason !== 'invalid_response';
        if (isLinkUnusable || !(await cycle.isServerReachable())) throw error;
        if (isSingleWrite) return [toApiError({ code: 'unavailable', message: error.message })];
      }
    }
  }
  const errors: ApiError[] = [];
  for (const part of parts) errors.push(...(await pushWrites(cycle, part)));
  return errors;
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
