export interface Clock {
  /** Wall-clock time. The user can change it. */
  getTimeMs(): number;
  /** Time that never decreases while the process lives. Its origin is arbitrary. */
  getMonotonicTimeMs(): number;
  /** Calls `callback` once after `delayMs` and returns the function that cancels the timer. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
