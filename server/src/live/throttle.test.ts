import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createKeyedThrottle } from './throttle';

const INTERVAL_MS = 500;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('makes the first call of each key at once, and one more for a burst', () => {
  const calledKeys: string[] = [];
  const { requestCall } = createKeyedThrottle(
    key => calledKeys.push(key),
    () => INTERVAL_MS,
  );

  for (const key of ['a', 'a', 'b', 'a']) requestCall(key);
  expect(calledKeys).toEqual(['a', 'b']);

  vi.advanceTimersByTime(2 * INTERVAL_MS);
  expect(calledKeys).toEqual(['a', 'b', 'a']);

  requestCall('a');
  expect(calledKeys).toHaveLength(4);
});

it('makes a pending call when flushed', () => {
  const callback = vi.fn();
  const { requestCall, flushCalls } = createKeyedThrottle(callback, () => INTERVAL_MS);
  requestCall('a');
  requestCall('a');

  flushCalls();

  expect(callback).toHaveBeenCalledTimes(2);
  expect(vi.getTimerCount()).toBe(0);
});
