export interface PeriodicTask {
  /** Runs the task now, or once more after the run in progress. */
  requestRun(): void;
  /** Aborts the task's signal and waits for the run in progress. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  intervalMs: number;
  run(signal: AbortSignal): Promise<void>;
  onError(error: unknown): void;
}

/** Calls `run` now and then every `intervalMs`, never concurrently. */
export function startPeriodicTask({ intervalMs, run, onError }: PeriodicTaskOptions): PeriodicTask {
  const controller = new AbortController();
  let lastRun = Promise.resolve();
  let isQueued = false;

  function requestRun(): void {
    if (isQueued) return;
    isQueued = true;
    lastRun = lastRun.then(async () => {
      isQueued = false;
      if (!controller.signal.aborted) await run(controller.signal).catch(onError);
    });
  }

  const timer = setInterval(requestRun, intervalMs);
  requestRun();
  return {
    requestRun,
    stop() {
      clearInterval(timer);
      controller.abort();
      return lastRun;
    },
  };
}
