import { setUploadingPhoto } from '../repositories/photoUploadRepository';
import { readState, writeState } from '../repositories/stateRepository';
import type { SyncFailure, SyncStatus } from '../types/sync';
import { getTimestamp } from '../utils/getTimestamp';
import { reportStorageError } from '../utils/storageErrors';
import { createCycleContext } from './CycleContext';
import { createLicenseMonitor } from './LicenseMonitor';
import { getNextUploadDelayMs } from './photoUploader';
import type { SyncContext } from './SyncContext';
import { exchangeRecords, toSyncFailure, transferFiles } from './syncCycle';

/** By the number of consecutive failed cycles. The last delay repeats. */
const RETRY_DELAYS_MS = [2_000, 5_000, 15_000, 30_000, 60_000];

/** Runs one cycle at a time: license, push, pull, photos, addresses. Requests are merged. */
export interface SyncCoordinator {
  getStatus(): SyncStatus;
  /** Publishes a change of connection at once. The next cycle corrects it if necessary. */
  setOnline(isOnline: boolean): void;
  /** Starts a cycle. A running cycle yields before its next file transfer. */
  requestSync(): void;
  /** Like `requestSync`, but a running cycle first transfers a file, so that none starves. */
  requestPull(): void;
  /** Starts a cycle even if the system reports no connection, and resolves after its pull. */
  syncRecords(): Promise<SyncFailure | null>;
  /** Resolves when no cycle is running or requested. */
  waitUntilIdle(): Promise<void>;
  /** Aborts the running cycle. The coordinator cannot be restarted. */
  stop(): Promise<void>;
}

interface CycleRequest {
  isUrgent: boolean;
  /** The callers of `syncRecords`. */
  listeners: ((failure: SyncFailure | null) => void)[];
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
    lastSyncAt: await readState(database, 'lastSyncAt'),
    failure: null,
    licenseState: 'active',
  };
  let nextRequest: CycleRequest | null = null;
  let runningLoop: Promise<void> | null = null;
  let failedCycleCount = 0;
  let cancelRetry: (() => void) | undefined;
  const license = await createLicenseMonitor(cycle, licenseState => updateStatus({ licenseState }));

  function updateStatus(changes: Partial<SyncStatus>): void {
    status = { ...status, ...changes };
    if (!stopController.signal.aborted) onStatusChange(status);
  }

  function scheduleRetry(delayMs: number | null): void {
    if (delayMs === null || stopController.signal.aborted) return;
    cancelRetry = services.clock.startTimer(() => requestCycle(false), delayMs);
  }

  async function storeSyncTime(): Promise<void> {
    const lastSyncAt = getTimestamp(services.clock);
    await database.runTransaction(transaction => writeState(transaction, 'lastSyncAt', lastSyncAt));
    updateStatus({ lastSyncAt });
  }

  async function runCycleSteps({ listeners }: CycleRequest): Promise<SyncFailure | null> {
    await license.updateCacheAge();
    const { isConnected } = await cycle.getConnectionState();
    if (!isConnected && listeners.length === 0) return 'offline';

    updateStatus({ isSyncing: true });
    await license.checkLicense();
    const pushError = await exchangeRecords(cycle);
    const failure = pushError ? toSyncFailure(pushError) : null;
    if (!failure) await storeSyncTime();
    updateStatus({ isOnline: true, failure });
    for (const listener of listeners.splice(0)) listener(failure);

    await transferFiles(
      cycle,
      transferCount => nextRequest !== null && (nextRequest.isUrgent || transferCount > 0),
    );
    if (pushError) throw pushError;
    scheduleRetry(await getNextUploadDelayMs(cycle));
    failedCycleCount = 0;
    return null;
  }

  function handleCycleError(error: unknown): SyncFailure {
    const failure = toSyncFailure(error);
    if (failure === 'storage_error') reportStorageError(services.errorReporter, error, 'sync');
    scheduleRetry(RETRY_DELAYS_MS[failedCycleCount++] ?? RETRY_DELAYS_MS.at(-1)!);
    return failure;
  }

  async function runRequestedCycles(): Promise<void> {
    while (nextRequest) {
      const request = nextRequest;
      nextRequest = null;
      cancelRetry?.();
      const failure = stopController.signal.aborted
        ? 'signed_out'
        : await runCycleSteps(request).catch(handleCycleError);
      updateStatus({ failure, isOnline: failure !== 'offline', isSyncing: false });
      for (const listener of request.listeners) listener(failure);
    }
    runningLoop = null;
  }

  function requestCycle(isUrgent: boolean, listener?: CycleRequest['listeners'][number]): void {
    nextRequest ??= { isUrgent, listeners: [] };
    nextRequest.isUrgent ||= isUrgent;
    if (listener) nextRequest.listeners.push(listener);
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
    syncRecords: () => new Promise(resolve => requestCycle(true, resolve)),
    waitUntilIdle,
    stop() {
      stopController.abort();
      cancelRetry?.();
      return waitUntilIdle();
    },
  };
}
