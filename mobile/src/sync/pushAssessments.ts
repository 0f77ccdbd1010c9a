import { ApiError, NetworkError, UnreadableResponseError } from '@aftermark/api-client';
import {
  getRequiredFields,
  LIMITS,
  splitIntoChunks,
  STATUS_CODE_BY_ERROR_CODE,
  type ErrorDetail,
} from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  findAssessments,
  findQueuedDeletions,
  listPendingIds,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { listPhotos } from '../repositories/photoRepository';
import type { LocalAssessment } from '../types/assessments';
import { markResultsHeld } from './applyChanges';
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
import { recoverLostWithdrawal } from './restoreRules';
import { isServerOutdated, toNullIfNotFound } from './serverErrors';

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
    const reconciliations = assessments.map(local =>
      reconcileWriteResult(local, writesById.get(local.id)!, resultsById.get(local.id)!, user),
    );
    const heldResults = reconciliations.flatMap(reconciliation => {
      const result =
        reconciliation.action === 'replace' && resultsById.get(reconciliation.assessment.id);
      if (!result || !('statusCode' in result)) return [];
      const { assessment, changeSequence } = result;
      return assessment && changeSequence ? { assessment, changeSequence } : [];
    });
    await markResultsHeld(transaction, heldResults, user);
    await applyReconciliations(transaction, reconciliations);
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

async function requestDeletion(
  cycle: CycleContext,
  local: LocalAssessment,
): Promise<Reconciliation> {
  const { api, sendRequest } = cycle;
  const params = { id: local.id };
  try {
    await sendRequest(options => api.deleteAssessment({ params, ...options }));
  } catch (error) {
    if (!(error instanceof ApiError) || isTransientError(error)) throw error;
    if (error.code !== 'not_found') {
      const remote = await sendRequest(options => api.getAssessment({ params, ...options }));
      const recovery = recoverLostWithdrawal(cycle, local, remote);
      if (recovery?.action === 'keep' && recovery.assessment.isDeletionRefused) {
        // Only a reviewer can take it out of the totals now. A 1.0.0 server lacks the route.
        await sendRequest(options => api.reportLostDeletion({ params, ...options })).catch(
          toNullIfNotFound,
        );
      }
      // Without `recovery`, another phone has submitted the record, which is shown again.
      return recovery ?? acceptServerVersion(remote, cycle.getSession().user);
    }
  }
  return { action: 'delete', id: local.id };
}

/** Sends the deletions that are due among `ids`, and returns the errors of those that stay queued. */
async function pushDeletions(cycle: CycleContext, ids: readonly string[]): Promise<ApiError[]> {
  const { database } = cycle;
  const errors: ApiError[] = [];
  for (const local of (await findQueuedDeletions(database, ids)).filter(isReadyForDeleteRequest)) {
    try {
      const reconciliation = await requestDeletion(cycle, local);
      await database.runTransaction(transaction =>
        applyReconciliations(transaction, [reconciliation]),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      errors.push(error);
    }
  }
  return errors;
}

/** A refused deletion can queue a withdrawal, and an acknowledged write can make a deletion due. */
async function pushRecords(
  cycle: CycleContext,
  pendingIds: readonly string[],
): Promise<ApiError[]> {
  const errors: ApiError[] = [];
  for (const ids of splitIntoChunks(pendingIds, LIMITS.assessmentsPerBatch)) {
    errors.push(...(await pushDeletions(cycle, ids)));
    const writes = await cycle.database.runTransaction(transaction =>
      prepareWrites(cycle, transaction, ids),
    );
    if (writes.length === 0) continue;
    errors.push(...(await pushWrites(cycle, writes)));
    const writtenIds = writes.map(write => write.id);
    errors.push(...(await pushDeletions(cycle, writtenIds)));
  }
  return errors;
}

/**
 * Sends each queued record once. A record that gets a transient error stays queued and does not
 * affect the others. Returns the first such error.
 */
export async function pushAssessments(cycle: CycleContext): Promise<ApiError | undefined> {
  const pendingIds = new Set(await listPendingIds(cycle.database));
  if (pendingIds.size === 0) return undefined;
  const errors = await pushRecords(cycle, [...pendingIds]);
  // After a restore, a conflict can queue a correction or another revision.
  const newIds = (await findAssessments(cycle.database, await listPendingIds(cycle.database)))
    .filter(
      local => !pendingIds.has(local.id) || !(local.mutationId || isReadyForDeleteRequest(local)),
    )
    .map(local => local.id);
  errors.push(...(await pushRecords(cycle, newIds)));
  return errors[0];
}
