export interface Clock {
  /** Wall-clock time. The user can change it. */
  getTimeMs(): number;
  /** Never decreases while the process runs, and stops while the phone sleeps. Arbitrary origin. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once after `delayMs` and returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}

/** The wall-clock time in ISO 8601. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
