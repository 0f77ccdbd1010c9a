import type { RequestOptions } from '@aftermark/api-client';
import { listReviewQueue } from '../repositories/assessmentListRepository';
import { deleteAssessments, findAssessment } from '../repositories/assessmentRepository';
import { findIncidentPull } from '../repositories/stateRepository';
import { applyServerRecords } from './applyChanges';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import { toNullIfNotFound } from './serverErrors';
import type { SyncContext } from './SyncContext';

/** About one screen of the queue. */
export const QUEUE_HEAD_SIZE = 6;

/** Replaces the copy of another user's whole record, or deletes it if the record was withdrawn. */
export async function downloadRecord(
  { api, database, getSession }: SyncContext,
  id: string,
  options?: RequestOptions,
): Promise<void> {
  const remote = await api.getAssessment({ params: { id }, ...options }).catch(toNullIfNotFound);
  await database.runTransaction(async transaction => {
    const local = await findAssessment(transaction, id);
    // This response reveals no restore, so it must not replace an own record.
    if (local?.isOwn) return;
    if (remote) await applyServerRecords(transaction, [remote], getSession().user);
    else if (local) await deleteAssessments(transaction, [id]);
  });
}

/** Downloads the newest submitted records whole, so that they open without a wait. */
export async function downloadQueueHead(cycle: CycleContext): Promise<void> {
  const { database } = cycle;
  const incidentId = await cycle.findActiveIncidentId();
  if (!incidentId || !(await findIncidentPull(database, incidentId))?.hasCompleted) return;
  const { items } = await listReviewQueue(database, { incidentId }, null);
  await Promise.all(
    items.slice(0, QUEUE_HEAD_SIZE).map(async ({ id, version }) => {
      const local = await findAssessment(database, id);
      if (local?.isOwn || local?.version === version) return;
      await cycle.sendRequest(options => downloadRecord(cycle, id, options), TRANSFER_TIMEOUT_MS);
    }),
  );
}
