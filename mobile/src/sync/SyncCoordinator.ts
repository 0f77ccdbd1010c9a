import { MINUTE_MS } from '@aftermark/domain';
import { setUploadingPhoto } from '../repositories/photoUploadRepository';
import { readState, writeState } from '../repositories/stateRepository';
import { getTimestamp } from '../services/Clock';
import { reportStorageError } from '../services/storageErrors';
import type { SyncFailure, SyncStatus } from '../types/sync';
import { createCycleContext } from './CycleContext';
import { createLicenseMonitor } from './LicenseMonitor';
import { getNextUploadDelayMs } from './photoUploader';
import type { SyncContext } from './SyncContext';
import { runCycle, toSyncFailure, type CycleMilestone } from './syncCycle';
import type { SyncStep } from './syncSteps';
import { isVersionFailure } from './syncSummary';

/** By the number of consecutive failed cycles. The last delay repeats. */
const RETRY_DELAYS_MS = [2_000, 5_000, 15_000, 30_000, 60_000];

/** Notifications run the throttled steps this many times in a burst, and then once an interval. */
const THROTTLE_BURST_COUNT = 10;
const THROTTLE_INTERVAL_MS = MINUTE_MS;

/** Runs one cycle at a time. Requests are merged. */
export interface SyncCoordinator {
  getStatus(): SyncStatus;
  /** Publishes a change of connection at once. The next cycle corrects it if necessary. */
  setOnline(isOnline: boolean): void;
  /** Starts a cycle. A running cycle yields before its next photo or page. */
  requestSync(): void;
  /** Like `requestSync`, but a running cycle first completes a round, so that no step starves. */
  requestPull(): void;
  /** Starts a cycle even if the system reports no connection, and resolves at `milestone`. */
  syncRecords(milestone?: CycleMilestone): Promise<SyncFailure | null>;
  /** Resolves when no cycle is running or requested. */
  waitUntilIdle(): Promise<void>;
  /** Aborts the running cycle. The coordinator cannot be restarted. */
  stop(): Promise<void>;
}

/** A caller of `syncRecords`. */
interface CycleListener {
  milestone: CycleMilestone;
  resolve(failure: SyncFailure | null): void;
}

interface CycleRequest {
  isUrgent: boolean;
  listeners: Set<CycleListener>;
}

function getFirstFailure(errors: readonly unknown[]): SyncFailure | null {
  return errors.length > 0 ? toSyncFailure(errors[0]) : null;
}

export async function createSyncCoordinator(
  context: SyncContext,
  onStatusChange: (status: SyncStatus) => void,
): Promise<SyncCoordinator> {
  const { database, services } = context;
  // Clears the mark that a killed process left. A full disk must not prevent the start-up.
  await database
    .runTransaction(transaction => setUploadingPhoto(transaction, null))
    .catch((error: unknown) => reportStorageError(services.errorReporter, error, 'sync.start'));
  const stopController = new AbortController();
  const cycle = createCycleContext(context, stopController.signal);
  let status: SyncStatus = {
    isOnline: true,
    isSyncing: false,
    isStorageLow: false,
    lastSyncAt: await readState(database, 'lastSyncAt'),
    failure: null,
    licenseState: 'active',
  };
  let nextRequest: CycleRequest | null = null;
  let runningLoop: Promise<void> | null = null;
  let failedCycleCount = 0;
  let throttledUntilMs = -Infinity;
  const finishedSteps = new Set<SyncStep>();
  let cancelRetry: (() => void) | undefined;
  const license = await createLicenseMonitor(cycle, licenseState => updateStatus({ licenseState }));

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    if (!stopController.signal.aborted) onStatusChange(status);
  }

  function scheduleRetry(delaysMs: (number | null)[]): void {
    const delayMs = Math.min(...delaysMs.map(value => value ?? Infinity));
    if (delayMs === Infinity || stopController.signal.aborted) return;
    cancelRetry = services.clock.startTimer(() => requestCycle(false), delayMs);
  }

  async function storeSyncTime(): Promise<void> {
    const lastSyncAt = getTimestamp(services.clock);
    await database.runTransaction(transaction => writeState(transaction, 'lastSyncAt', lastSyncAt));
    updateStatus({ lastSyncAt });
  }

  /** A token bucket. Returns the time until the throttled steps are due, or `null` if they are. */
  function applyThrottle({ isUrgent }: CycleRequest): number | null {
    const nowMs = services.clock.getMonotonicTimeMs();
    if (!isUrgent) {
      if (throttledUntilMs > nowMs) return throttledUntilMs - nowMs;
      const earliestMs = nowMs - THROTTLE_BURST_COUNT * THROTTLE_INTERVAL_MS;
      throttledUntilMs = Math.max(throttledUntilMs, earliestMs) + THROTTLE_INTERVAL_MS;
    }
    finishedSteps.clear();
    return null;
  }

  async function publishMilestone(
    { listeners }: CycleRequest,
    milestone: CycleMilestone,
    failure: SyncFailure | null,
  ): Promise<void> {
    if (milestone === 'incident' && !failure) await storeSyncTime();
    if (milestone === 'records' || failure) updateStatus({ isOnline: true, failure });
    for (const listener of listeners) {
      if (listener.milestone === milestone && listeners.delete(listener)) listener.resolve(failure);
    }
  }

  /** Reports `errors`, and returns the delay of the retry that they need. */
  function handleErrors(errors: readonly unknown[]): number | null {
    for (const error of errors) {
      if (toSyncFailure(error) === 'storage_error')
        reportStorageError(services.errorReporter, error, 'sync');
    }
    // A version failure lasts until an update, so it gets no early retry.
    if (errors.some(error => !isVersionFailure(toSyncFailure(error))))
      return RETRY_DELAYS_MS[failedCycleCount++] ?? RETRY_DELAYS_MS.at(-1)!;
    failedCycleCount = 0;
    return null;
  }

  async function runRequest(request: CycleRequest): Promise<SyncFailure | null> {
    await license.updateCacheAge();
    const { isConnected } = await cycle.getConnectionState();
    if (!isConnected && request.listeners.size === 0) return 'offline';

    updateStatus({ isSyncing: true });
    const throttleDelayMs = applyThrottle(request);
    const { errors, hasYielded } = await runCycle(
      { ...cycle, license, requestSync: () => requestCycle(true) },
      {
        finishedSteps,
        getNextRequest: () => nextRequest,
        onMilestone: (milestone, stepErrors) =>
          publishMilestone(request, milestone, getFirstFailure(stepErrors)),
        onFreeSpaceCheck: isStorageLow => updateStatus({ isStorageLow }),
      },
    );
    if (hasYielded) {
      for (const listener of request.listeners) nextRequest!.listeners.add(listener);
      request.listeners.clear();
    }
    scheduleRetry([await getNextUploadDelayMs(cycle), handleErrors(errors), throttleDelayMs]);
    return getFirstFailure(errors);
  }

  function handleCommonError(error: unknown): SyncFailure {
    finishedSteps.clear();
    scheduleRetry([handleErrors([error])]);
    return toSyncFailure(error);
  }

  async function runRequestedCycles(): Promise<void> {
    while (nextRequest) {
      const request = nextRequest;
      nextRequest = null;
      cancelRetry?.();
      const failure = stopController.signal.aborted
        ? 'signed_out'
        : await runRequest(request).catch(handleCommonError);
      updateStatus({ failure, isOnline: failure !== 'offline', isSyncing: false });
      for (const listener of request.listeners) listener.resolve(failure);
    }
    runningLoop = null;
  }

  function requestCycle(isUrgent: boolean, listener?: CycleListener): void {
    nextRequest ??= { isUrgent, listeners: new Set() };
    nextRequest.isUrgent ||= isUrgent;
    if (listener) nextRequest.listeners.add(listener);
    runningLoop ??= Promise.resolve().then(runRequestedCycles);
  }

  async function waitUntilIdle(): Promise<void> {
    await runningLoop;
  }

  return {
    getStatus: () => status,
    setOnline: isOnline => updateStatus({ isOnline, failure: isOnline ? null : 'offline' }),
    requestSync: () => requestCycle(true),
    requestPull: () => requestCycle(false),
    syncRecords: (milestone = 'records') =>
      new Promise(resolve => requestCycle(true, { milestone, resolve })),
    waitUntilIdle,
    stop() {
      stopController.abort();
      cancelRetry?.();
      return waitUntilIdle();
    },
  };
}
