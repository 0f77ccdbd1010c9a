import { formatCount, formatInteger, formatElapsedTime } from '@aftermark/domain';
import type { SyncFailure, SyncStatus, UnsentCounts, VersionFailure } from '../types/sync';

export interface SyncSummary {
  state: 'attention' | 'waiting' | 'paused' | 'synced';
  title: string;
  description: string;
}

export const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'No connection to the server. Sync resumes by itself when the signal returns.',
  server_error: 'The server had a problem. Sync will try again by itself.',
  license_expired: 'The license is not active. Sync resumes after it is renewed.',
  forbidden: 'Your role no longer allows sending assessments. Ask your administrator.',
  signed_out: 'Sign in again to send your work.',
  storage_error: 'This phone could not save the changes. Free up space and try again.',
  update_required:
    'Install the latest version to receive reviews and your team’s work. Your own assessments and photos are still sent.',
  server_outdated:
    'Ask your administrator to update the server. Until then you receive no reviews or team work, and work that it can’t store yet waits safely on this phone.',
};

export function isVersionFailure(failure: SyncFailure | null): failure is VersionFailure {
  return failure === 'update_required' || failure === 'server_outdated';
}

export function summarizeSync(
  { failure, lastSyncAt }: SyncStatus,
  { attentionCount, waitingCount }: UnsentCounts,
  nowMs: number,
): SyncSummary {
  const description = lastSyncAt
    ? `Last synced ${formatElapsedTime(lastSyncAt, nowMs)}`
    : 'Not synced yet';
  const waitingTitle = `${formatInteger(waitingCount)} waiting to sync`;
  if (attentionCount > 0) {
    return {
      state: 'attention',
      title: `${formatCount(attentionCount, 'needs', 'need')} your attention`,
      description: waitingCount > 0 ? `${waitingTitle} · ${description}` : description,
    };
  }
  if (waitingCount > 0) return { state: 'waiting', title: waitingTitle, description };
  return failure !== null || lastSyncAt === null
    ? { state: 'paused', title: 'Nothing to send', description }
    : { state: 'synced', title: 'All synced', description };
}

/** Why queued records have not been sent; `null` when nothing blocks them. */
export function getBlockingFailure({
  isOnline,
  licenseState,
  failure,
}: SyncStatus): SyncFailure | null {
  if (licenseState === 'expired') return 'license_expired';
  return isOnline ? failure : 'offline';
}

/** Returns `null` when the server has all of the user's work. */
export function getSignOutWarning({
  waitingCount,
  attentionCount,
  draftCount,
  attentionDraftCount,
}: UnsentCounts): string | null {
  const itemCount = waitingCount + attentionCount + draftCount - attentionDraftCount;
  if (itemCount === 0) return null;
  const drafts = draftCount > 0 ? `, including ${formatCount(draftCount, 'draft')}` : '';
  return `You have ${formatCount(itemCount, 'unsynced item')}${drafts}. That work stays on this phone, but no one else sees it until you sign in here again and send it.`;
}
