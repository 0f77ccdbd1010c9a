import type { Organization, User } from '@aftermark/domain';

/** `check_overdue`: the last successful check is more than 7 days old, so sync waits for another. */
export type LicenseState = 'active' | 'check_overdue' | 'expired';

export type SessionState =
  | { phase: 'starting' }
  /** The keychain or the database failed to open. Nothing was deleted, so a retry may succeed. */
  | { phase: 'storage_error' }
  /** `wasRevoked`: the server returned 401. */
  | { phase: 'signed_out'; wasRevoked: boolean }
  | { phase: 'signed_in'; user: User; organization: Organization };

export interface LicenseCache {
  isExpired: boolean;
  /** Time between the last check and `observedAtMs`. It only increases until the next check. */
  ageMs: number;
  /** Wall-clock time at which `ageMs` was last updated. */
  observedAtMs: number;
}
