import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createThrottle } from './createThrottle';

const INTERVAL_MS = 500;

function createTestThrottle(callback: (key: string) => void) {
  return createThrottle({
    callback,
    getIntervalMs: () => INTERVAL_MS,
    startTimer(onExpiry, delayMs) {
      const timer = setTimeout(onExpiry, delayMs);
      return () => clearTimeout(timer);
    },
  });
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('makes the first call of each key at once, and one more for a burst', () => {
  const calledKeys: string[] = [];
  const { requestCall } = createTestThrottle(key => calledKeys.push(key));

  for (const key of ['a', 'a', 'b', 'a']) requestCall(key);
  expect(calledKeys).toEqual(['a', 'b']);

  vi.advanceTimersByTime(2 * INTERVAL_MS);
  expect(calledKeys).toEqual(['a', 'b', 'a']);

  requestCall('a');
  expect(calledKeys).toHaveLength(4);
});

it('makes a pending call when flushed', () => {
  const callback = vi.fn();
  const { requestCall, flushCalls } = createTestThrottle(callback);
  requestCall('a');
  requestCall('a');

  flushCalls();

  expect(callback).toHaveBeenCalledTimes(2);
  expect(vi.getTimerCount()).toBe(0);
});

it('drops a pending call when canceled', () => {
  const callback = vi.fn();
  const { requestCall, cancelCalls } = createTestThrottle(callback);
  requestCall('a');
  requestCall('a');

  cancelCalls();
  vi.advanceTimersByTime(2 * INTERVAL_MS);

  expect(callback).toHaveBeenCalledOnce();
});
