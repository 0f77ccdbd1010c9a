import { groupItems, HOUR_MS, type Restore } from '@aftermark/domain';
import { setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { IDLE_TIMEOUTS } from '../auth/sessionQueries';
import { getSyncHead } from '../database/changeCounter';
import type { MediaStore } from '../photos/mediaStore';
import type { ServerContext } from '../serverContext';
import { startPeriodicTask } from '../startPeriodicTask';
import { relinkPhotos } from './relinkPhotos';
import { listRecentRestores, recordHeartbeat } from './restoreQueries';

/** The precision of a restore's `completeUntil`. */
const HEARTBEAT_INTERVAL_MS = 30_000;
/** Under sustained writes, the commits of this interval share one relink query. */
const RELINK_PAUSE_MS = 100;
/** A run over all records finds the files that were copied after the start. */
const FULL_RELINK_INTERVAL_MS = HOUR_MS;

export interface RestoreMonitor {
  /** Relinks the photos of the changed records. It costs no query without a recent restore. */
  requestRelink(organizationId: string): void;
  stop(): Promise<unknown>;
}

/**
 * Resolves when a restore before this start has been recorded. It then renews the heartbeat, and
 * relinks photos for as long as a phone that was offline can return with its session.
 */
export async function startRestoreMonitor(
  { pool, logger, notifyChanges }: Pick<ServerContext, 'pool' | 'logger' | 'notifyChanges'>,
  mediaStore: MediaStore,
): Promise<RestoreMonitor> {
  async function detectRestores(): Promise<Map<string, Restore[]>> {
    await recordHeartbeat(pool);
    return groupItems(await listRecentRestores(pool, IDLE_TIMEOUTS.phone), ({ orgId }) => orgId);
  }

  let restoresByOrganizationId = await detectRestores();
  let nextFullRelinkMs = 0;
  const pendingOrganizationIds = new Set<string>();
  const relinkedSequencesByOrganizationId = new Map<string, number>();

  async function relinkOrganization(organizationId: string): Promise<void> {
    const { lastSequence } = await getSyncHead(pool, organizationId);
    const linkedCount = await relinkPhotos(pool, mediaStore, {
      organizationId,
      restores: restoresByOrganizationId.get(organizationId) ?? [],
      afterSequence: relinkedSequencesByOrganizationId.get(organizationId) ?? 0,
    });
    relinkedSequencesByOrganizationId.set(organizationId, lastSequence);
    if (linkedCount > 0) notifyChanges(organizationId);
  }

  const logRelinkError = (error: unknown): void =>
    logger.warn({ err: error }, 'Relinking photos failed');
  const relinkTask = startPeriodicTask({
    intervalMs: FULL_RELINK_INTERVAL_MS,
    async run(signal) {
      for (const organizationId of [...pendingOrganizationIds]) {
        if (signal.aborted) return;
        pendingOrganizationIds.delete(organizationId);
        await relinkOrganization(organizationId).catch(logRelinkError);
      }
      if (restoresByOrganizationId.size > 0) await sleep(RELINK_PAUSE_MS);
    },
    onError: logRelinkError,
  });

  function requestRelink(organizationId: string): void {
    if (!restoresByOrganizationId.has(organizationId)) return;
    pendingOrganizationIds.add(organizationId);
    relinkTask.requestRun();
  }

  const heartbeatTask = startPeriodicTask({
    intervalMs: HEARTBEAT_INTERVAL_MS,
    async run() {
      const knownRestores = restoresByOrganizationId;
      restoresByOrganizationId = await detectRestores();
      const hasChanged = !isDeepStrictEqual(restoresByOrganizationId, knownRestores);
      if (hasChanged || performance.now() >= nextFullRelinkMs) {
        nextFullRelinkMs = performance.now() + FULL_RELINK_INTERVAL_MS;
        relinkedSequencesByOrganizationId.clear();
      }
      for (const organizationId of restoresByOrganizationId.keys()) {
        if (hasChanged) notifyChanges(organizationId);
        requestRelink(organizationId);
      }
    },
    onError: error => logger.warn({ err: error }, 'Recording the heartbeat failed'),
  });

  return { requestRelink, stop: () => Promise.all([heartbeatTask.stop(), relinkTask.stop()]) };
}
