export interface Throttle<Key> {
  requestCall(key: Key): void;
  /** Cancels the timers, so that no pending call is made. */
  cancelCalls(): void;
  /** Makes the pending calls now and cancels the timers. */
  flushCalls(): void;
}

interface ThrottleOptions<Key> {
  callback(key: Key): void;
  /** `callCount` counts the calls since the last interval without a request. */
  getIntervalMs(key: Key, callCount: number): number;
  /** Returns the function that cancels the timer. */
  startTimer(onExpiry: () => void, delayMs: number): () => void;
}

/**
 * Calls `callback` at once for the first request of a key. Further requests within the interval
 * are coalesced into one call at its end.
 */
export function createThrottle<Key = void>({
  callback,
  getIntervalMs,
  startTimer,
}: ThrottleOptions<Key>): Throttle<Key> {
  const cancelTimerByKey = new Map<Key, () => void>();
  const pendingKeys = new Set<Key>();

  function makeCall(key: Key, callCount: number): void {
    const endInterval = (): void => {
      cancelTimerByKey.delete(key);
      if (pendingKeys.delete(key)) makeCall(key, callCount + 1);
    };
    cancelTimerByKey.set(key, startTimer(endInterval, getIntervalMs(key, callCount)));
    callback(key);
  }

  function requestCall(key: Key): void {
    if (cancelTimerByKey.has(key)) pendingKeys.add(key);
    else makeCall(key, 1);
  }

  function cancelCalls(): void {
    for (const cancelTimer of cancelTimerByKey.values()) cancelTimer();
  }

  function flushCalls(): void {
    cancelCalls();
    for (const key of pendingKeys) callback(key);
    cancelTimerByKey.clear();
    pendingKeys.clear();
  }

  return { requestCall, cancelCalls, flushCalls };
}
