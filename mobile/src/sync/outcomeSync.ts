// The server stores an outcome once whatever the order and number of its writes, so the phone
// resends whenever it is unsure: after a lost response, and after a restore.
import type { OutcomeResult } from '@aftermark/domain';
import {
  applyOutcomeResults,
  findOutcomeCursor,
  listPendingOutcomes,
  saveOutcomePage,
  type StoredOutcome,
} from '../repositories/outcomeRepository';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import { isMissingOnServer, isNotFound } from './serverErrors';

/** About 100 KB. */
const OUTCOMES_PER_PUSH = 500;
const MISSING_INCIDENT_MESSAGE = 'The server no longer has this incident.';

/**
 * The first outcome of each address of one incident. From a clock that is ahead, two in one batch
 * would both get the time of receipt, and lose their order.
 */
function selectBatch(outcomes: readonly StoredOutcome[]): StoredOutcome[] {
  const outcomesByPointId = new Map<string, StoredOutcome>();
  for (const outcome of outcomes) {
    const { incidentId, addressPointId } = outcome;
    if (incidentId === outcomes[0]!.incidentId && !outcomesByPointId.has(addressPointId))
      outcomesByPointId.set(addressPointId, outcome);
  }
  return [...outcomesByPointId.values()];
}

async function sendBatch(cycle: CycleContext, batch: StoredOutcome[]): Promise<OutcomeResult[]> {
  const params = { id: batch[0]!.incidentId };
  const body = { outcomes: batch.map(({ incidentId, userId, userName, ...write }) => write) };
  try {
    const { results } = await cycle.sendRequest(
      options => cycle.api.saveAddressOutcomes({ params, body, ...options }),
      TRANSFER_TIMEOUT_MS,
    );
    return results;
  } catch (error) {
    if (!isMissingOnServer(error)) throw error;
    return batch.map(({ id }) => ({
      id,
      error: { code: 'not_found', message: MISSING_INCIDENT_MESSAGE },
    }));
  }
}

/** Sends one batch of queued outcomes and retractions. Returns true when more may remain. */
export async function pushNextOutcomeBatch(cycle: CycleContext): Promise<boolean> {
  const pendingOutcomes = await listPendingOutcomes(cycle.database, OUTCOMES_PER_PUSH + 1);
  const batch = selectBatch(pendingOutcomes.slice(0, OUTCOMES_PER_PUSH));
  if (batch.length === 0) return false;
  const results = await sendBatch(cycle, batch);
  await cycle.database.runTransaction(transaction =>
    applyOutcomeResults(transaction, batch, results),
  );
  return pendingOutcomes.length > batch.length;
}

/** Stores one page of the active incident's outcomes. Returns true when more remain. */
export async function pullNextOutcomePage(
  cycle: CycleContext & { requestSync(): void },
): Promise<boolean> {
  const { api, database } = cycle;
  const incidentId = await cycle.findActiveIncidentId();
  if (incidentId === null) return false;
  const since = await findOutcomeCursor(database, incidentId);
  const input = { params: { id: incidentId }, query: { since } };
  try {
    const page = await cycle.sendRequest(
      options => api.pullAddressOutcomes({ ...input, ...options }),
      TRANSFER_TIMEOUT_MS,
    );
    if (page.cursor === since) return false;
    await database.runTransaction(transaction =>
      saveOutcomePage(transaction, incidentId, cycle.getSession().user.id, page),
    );
    if (page.restartReason) cycle.requestSync();
    return page.hasMore;
  } catch (error) {
    // A server of release 1.0.0 has no outcomes.
    if (isNotFound(error)) return false;
    throw error;
  }
}
