import type { Clock } from '../../../mobile/src/services/Clock';
import type { PhoneControlStore } from '../phoneControls';

/**
 * Raising `clockOffsetMs` lets time pass: the monotonic clock follows and due timers fire.
 * Lowering it sets only the wall clock back, as a user can.
 */
export function createClock({ getControls, subscribeToControls }: PhoneControlStore): Clock {
  let previousOffsetMs = getControls().clockOffsetMs;
  let skippedMs = 0;
  subscribeToControls(() => {
    skippedMs += Math.max(0, getControls().clockOffsetMs - previousOffsetMs);
    previousOffsetMs = getControls().clockOffsetMs;
  });

  const getMonotonicTimeMs = (): number => performance.now() + skippedMs;

  function startTimer(callback: () => void, delayMs: number): () => void {
    const dueTimeMs = getMonotonicTimeMs() + delayMs;
    const timeout = setTimeout(fireTimer, delayMs);
    const unsubscribe = subscribeToControls(() => getMonotonicTimeMs() >= dueTimeMs && fireTimer());
    function cancelTimer(): void {
      clearTimeout(timeout);
      unsubscribe();
    }
    function fireTimer(): void {
      cancelTimer();
      callback();
    }
    return cancelTimer;
  }

  return {
    getTimeMs: () => Date.now() + getControls().clockOffsetMs,
    getMonotonicTimeMs,
    startTimer,
  };
}
