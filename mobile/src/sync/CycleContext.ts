import { NetworkError, REQUEST_TIMEOUT_MS } from '@aftermark/api-client';
import { listIncidents } from '../repositories/referenceRepository';
import { selectActiveIncident } from '../rules/activeIncident';
import type { ConnectionState } from '../services/DeviceNetwork';
import type { SyncContext } from './SyncContext';

/** For a batch or a page of records: about 500 KB at 33 kbit/s. */
export const TRANSFER_TIMEOUT_MS = 120_000;
const CONNECTION_CHECK_TIMEOUT_MS = 5_000;

/** Every step of a cycle has a timeout, so that a call which never settles cannot block sync. */
export interface CycleContext extends SyncContext {
  /** Aborts `signal` and rejects with `NetworkError` after `timeoutMs`, or when the coordinator stops. */
  runStep<Result>(
    step: (signal: AbortSignal) => Promise<Result>,
    timeoutMs: number,
  ): Promise<Result>;
  /** Runs an idempotent request as a step, and repeats it once when the connection drops. */
  sendRequest<Result>(
    request: (options: { signal: AbortSignal; timeoutMs: number }) => Promise<Result>,
    timeoutMs?: number,
  ): Promise<Result>;
  getConnectionState(): Promise<ConnectionState>;
  /** The incident whose records this phone downloads. */
  findActiveIncidentId(): Promise<string | null>;
  /** Whether a small request succeeds, which tells a failure of one transfer from an outage. */
  isServerReachable(): Promise<boolean>;
}

export function createCycleContext(context: SyncContext, stopSignal: AbortSignal): CycleContext {
  const runStep: CycleContext['runStep'] = async (step, timeoutMs) => {
    if (stopSignal.aborted) throw new NetworkError('aborted', 'sync');
    const controller = new AbortController();
    let rejectStep: (error: NetworkError) => void;
    const interruption = new Promise<never>((_resolve, reject) => (rejectStep = reject));
    const interruptStep = (): void => {
      rejectStep(new NetworkError(stopSignal.aborted ? 'aborted' : 'timeout', 'sync'));
      controller.abort();
    };
    const cancelTimer = context.services.clock.startTimer(interruptStep, timeoutMs);
    stopSignal.addEventListener('abort', interruptStep);
    try {
      return await Promise.race([interruption, step(controller.signal)]);
    } finally {
      cancelTimer();
      stopSignal.removeEventListener('abort', interruptStep);
    }
  };

  const sendRequest: CycleContext['sendRequest'] = (request, timeoutMs = REQUEST_TIMEOUT_MS) =>
    runStep(
      signal =>
        request({ signal, timeoutMs }).catch((error: unknown) => {
          const wasDropped = error instanceof NetworkError && error.reason === 'unreachable';
          if (!wasDropped) throw error;
          return request({ signal, timeoutMs });
        }),
      timeoutMs,
    );

  return {
    ...context,
    runStep,
    sendRequest,
    getConnectionState: () =>
      runStep(() => context.services.network.getConnectionState(), CONNECTION_CHECK_TIMEOUT_MS),
    async findActiveIncidentId() {
      const incidents = await listIncidents(context.database);
      return selectActiveIncident(incidents, context.getPreferences().activeIncidentId)?.id ?? null;
    },
    isServerReachable: () =>
      sendRequest(context.api.getLicense).then(
        () => true,
        () => false,
      ),
  };
}
