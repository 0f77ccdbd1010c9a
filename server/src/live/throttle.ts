export interface KeyedThrottle {
  requestCall(key: string): void;
  /** Makes the pending calls now and cancels the timers. */
  flushCalls(): void;
}

/**
 * Calls `callback` at once for the first request of a key. Further requests within the interval
 * are coalesced into one call at its end.
 */
export function createKeyedThrottle(
  callback: (key: string) => void,
  getIntervalMs: (key: string) => number,
): KeyedThrottle {
  const timersByKey = new Map<string, NodeJS.Timeout | number>();
  const pendingKeys = new Set<string>();

  function endInterval(key: string): void {
    timersByKey.delete(key);
    if (pendingKeys.delete(key)) requestCall(key);
  }

  function requestCall(key: string): void {
    if (timersByKey.has(key)) {
      pendingKeys.add(key);
      return;
    }
    timersByKey.set(
      key,
      setTimeout(() => endInterval(key), getIntervalMs(key)),
    );
    callback(key);
  }

  function flushCalls(): void {
    for (const timer of timersByKey.values()) clearTimeout(timer);
    for (const key of pendingKeys) callback(key);
    timersByKey.clear();
    pendingKeys.clear();
  }

  return { requestCall, flushCalls };
}
