import { REQUEST_TIMEOUT_MS } from '@aftermark/api-client';
import { afterEach, expect, it, vi } from 'vitest';
import { submitAssessment } from '../support/api/assessmentWrites';
import { pullAllChanges } from '../support/api/pullChanges';
import { createFakeApi } from './createFakeApi';

afterEach(() => void vi.useRealTimers());

it('is unreachable and stores nothing during an outage', async () => {
  const api = createFakeApi();
  api.setOutage(true);

  await expect(submitAssessment(api.organization)).rejects.toMatchObject({ reason: 'unreachable' });
  expect(api.state.records.size).toBe(0);
});

it('applies a request whose response is delayed past the timeout', async () => {
  vi.useFakeTimers();
  const api = createFakeApi();
  api.setDelayMs(REQUEST_TIMEOUT_MS + 1);

  const failure = submitAssessment(api.organization).catch((error: unknown) => error);
  await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ reason: 'timeout' });
  expect(api.state.records.size).toBe(1);
});

it('restores a backup under a new epoch', async () => {
  const { organization, createBackup } = createFakeApi();
  const backedUpRecord = await submitAssessment(organization);
  const restoreBackup = createBackup();
  await submitAssessment(organization);
  const { cursor } = await pullAllChanges(organization.assessor);

  restoreBackup();

  expect(await pullAllChanges(organization.assessor, cursor)).toMatchObject({
    restartReason: 'epoch',
    assessments: [backedUpRecord],
  });
});
