import { describe, expect, it } from 'vitest';
import type { SyncStatus, UnsentCounts } from '../types/sync';
import { getSignOutWarning, getBlockingFailure, summarizeSync } from './syncSummary';

const NOW_MS = Date.parse('2027-07-10T12:42:00Z');
const status: SyncStatus = {
  isOnline: true,
  isSyncing: false,
  lastSyncAt: '2027-07-10T12:00:00Z',
  failure: null,
  licenseState: 'active',
};
const counts: UnsentCounts = {
  pendingCount: 0,
  waitingCount: 0,
  conflictCount: 0,
  refusalCount: 0,
  attentionCount: 0,
  draftCount: 0,
  attentionDraftCount: 0,
  unsentPhotoCount: 0,
};

describe('summarizeSync', () => {
  it('counts assessments, not photos or drafts', () => {
    expect(
      summarizeSync(
        status,
        { ...counts, waitingCount: 2, unsentPhotoCount: 9, draftCount: 3 },
        NOW_MS,
      ),
    ).toEqual({
      state: 'waiting',
      title: '2 waiting to sync',
      description: 'Last synced 42 min ago',
    });
  });

  it('puts the records that need the user before the queue length', () => {
    expect(
      summarizeSync(status, { ...counts, waitingCount: 4, attentionCount: 2 }, NOW_MS),
    ).toMatchObject({
      title: '2 need your attention',
      description: '4 waiting to sync · Last synced 42 min ago',
    });
  });

  it('reports synced only after a successful cycle', () => {
    expect(summarizeSync(status, counts, NOW_MS).state).toBe('synced');
    expect(summarizeSync({ ...status, failure: 'server_error' }, counts, NOW_MS).state).toBe(
      'paused',
    );
    expect(summarizeSync({ ...status, lastSyncAt: null }, counts, NOW_MS).state).toBe('paused');
  });
});

it('names an expired license before a missing connection as the blocking failure', () => {
  expect(getBlockingFailure(status)).toBeNull();
  expect(getBlockingFailure({ ...status, isOnline: false })).toBe('offline');
  expect(getBlockingFailure({ ...status, isOnline: false, licenseState: 'expired' })).toBe(
    'license_expired',
  );
});

it('counts queued records, those that need the user, and drafts in the sign-out warning', () => {
  expect(getSignOutWarning(counts)).toBeNull();
  expect(
    getSignOutWarning({
      ...counts,
      waitingCount: 1,
      attentionCount: 6,
      draftCount: 8,
    }),
  ).toContain('15 unsynced items, including 8 drafts');
});
