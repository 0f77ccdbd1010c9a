import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createRefetchScheduler } from './createRefetchScheduler';

const RESPONSE_DELAY_MS = 100;
const SETTLE_TIME_MS = 10_000;

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Observes a query that returns the value that `server.revision` had when its request started. */
function observeRevision() {
  const server = { revision: 0, requestCount: 0 };
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, {
    queryKey: ['revision'],
    queryFn: () => {
      server.requestCount += 1;
      return new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS, server.revision));
    },
  });
  onTestFinished(observer.subscribe(() => {}));
  return { server, observer, scheduleRefetch: createRefetchScheduler(queryClient) };
}

it('coalesces a burst of notifications and ends with the newest data', async () => {
  const { server, observer, scheduleRefetch } = observeRevision();
  await vi.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  while (server.revision < 50) {
    server.revision += 1;
    scheduleRefetch();
    await vi.advanceTimersByTimeAsync(10);
  }
  await vi.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  expect(observer.getCurrentResult().data).toBe(50);
  expect(server.requestCount).toBe(3);
});

it('refetches when a change arrives during the first request', async () => {
  const { server, observer, scheduleRefetch } = observeRevision();

  server.revision = 1;
  scheduleRefetch();
  await vi.advanceTimersByTimeAsync(SETTLE_TIME_MS);

  expect(observer.getCurrentResult().data).toBe(1);
});
