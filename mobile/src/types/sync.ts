import type { AssessmentListItem } from './assessments';
import type { LicenseState } from './session';

/** Why the last sync cycle left records unsent or changes unpulled. */
export type SyncFailure =
  'offline' | 'server_error' | 'license_expired' | 'forbidden' | 'signed_out' | 'storage_error';

export interface SyncStatus {
  /** False without a connection, and after a cycle that got no answer from the server. */
  isOnline: boolean;
  isSyncing: boolean;
  lastSyncAt: string | null;
  failure: SyncFailure | null;
  licenseState: LicenseState;
}

export type UnsentReason =
  'conflict' | 'refusal' | 'draft' | 'submission' | 'withdrawal' | 'deletion';

export interface UnsentItem extends AssessmentListItem {
  reason: UnsentReason;
}

export interface UnsentCounts {
  /** Queued submissions, withdrawals and deletions. */
  pendingCount: number;
  /** Home's badge: records that are queued or have unsent photos. */
  waitingCount: number;
  conflictCount: number;
  refusalCount: number;
  /** Drafts and edited Returned records whose changes exist only on this phone, without refusals. */
  draftCount: number;
  unsentPhotoCount: number;
}
