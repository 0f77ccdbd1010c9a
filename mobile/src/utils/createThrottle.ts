import type { Clock } from '../services/Clock';

interface Throttle {
  requestCall(): void;
  cancelCall(): void;
}

/** Calls `callback` at once, and merges the requests of the following interval into one call. */
export function createThrottle(clock: Clock, intervalMs: number, callback: () => void): Throttle {
  let cancelTimer: (() => void) | null = null;
  let isCallPending = false;

  function requestCall(): void {
    isCallPending = cancelTimer !== null;
    if (isCallPending) return;
    cancelTimer = clock.startTimer(() => {
      cancelTimer = null;
      if (isCallPending) requestCall();
    }, intervalMs);
    callback();
  }

  return { requestCall, cancelCall: () => cancelTimer?.() };
}
