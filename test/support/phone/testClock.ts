import type { Clock } from '../../../mobile/src/services/Clock';

/** A clock that advances only when a test calls it. */
export interface TestClock extends Clock {
  /** Advances both clocks, and runs the timers that become due. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock only, as a user does in the system settings. */
  shiftWallClock(offsetMs: number): void;
}

export function createTestClock(): TestClock {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let monotonicMs = 0;
  let wallOffsetMs = Date.now();

  return {
    getTimeMs: () => monotonicMs + wallOffsetMs,
    getMonotonicTimeMs: () => monotonicMs,
    startTimer(callback, delayMs) {
      const timer = { dueMs: monotonicMs + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      monotonicMs += durationMs;
      for (const timer of [...timers].sort((left, right) => left.dueMs - right.dueMs)) {
        if (timer.dueMs <= monotonicMs && timers.delete(timer)) timer.callback();
      }
    },
    shiftWallClock(offsetMs) {
      wallOffsetMs += offsetMs;
    },
  };
}
