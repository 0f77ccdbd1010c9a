import type { SyncPage } from '@aftermark/domain';
import type { AssessmentListItem } from './assessments';
import type { LicenseState } from './session';

export type VersionFailure = 'update_required' | 'server_outdated';

/** Why the last sync cycle left records unsent or changes unpulled. */
export type SyncFailure =
  | 'offline'
  | 'server_error'
  | 'license_expired'
  | 'forbidden'
  | 'signed_out'
  | 'storage_error'
  | VersionFailure;

export interface SyncStatus {
  /** False without a connection, and after a cycle that got no response from the server. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Downloads are paused, to leave the free space to capture. */
  isStorageLow: boolean;
  lastSyncAt: string | null;
  failure: SyncFailure | null;
  licenseState: LicenseState;
}

export interface IncidentPull extends Pick<SyncPage, 'cursor' | 'progress'> {
  /** Whether the pull has reached its end at least once. */
  hasCompleted: boolean;
}

export type UnsentReason =
  'conflict' | 'refusal' | 'draft' | 'submission' | 'withdrawal' | 'deletion';

export interface UnsentItem extends AssessmentListItem {
  reason: UnsentReason;
}

export interface UnsentCounts {
  /** Queued submissions, withdrawals and deletions. */
  pendingCount: number;
  /** Records and outcomes that are queued or have unsent photos, and need nothing from the user. */
  waitingCount: number;
  conflictCount: number;
  refusalCount: number;
  /** Records that are in conflict, refused or orphaned, or have a blocked photo, and refused outcomes. */
  attentionCount: number;
  /** Drafts and edited Returned records whose changes exist only on this phone, without refusals. */
  draftCount: number;
  /** The part of `draftCount` that is also in `attentionCount`. */
  attentionDraftCount: number;
  unsentPhotoCount: number;
  /** Queued or refused outcomes, and queued retractions. */
  unsentOutcomeCount: number;
}

/** An incident or municipality that a restore removed, with the user's work that refers to it. */
export interface LostReference {
  id: string;
  fieldName: 'incidentId' | 'municipalityId';
  /** `null` when release 1.0.0 handled the restore. */
  name: string | null;
  submissionCount: number;
  draftCount: number;
  outcomeCount: number;
  attachmentCount: number;
}

export interface ReferenceReplacement extends Pick<LostReference, 'id' | 'fieldName'> {
  replacementId: string;
}

export type GeodataName = 'addresses' | 'baseMap';
