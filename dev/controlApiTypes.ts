import type { LicenseStatus } from '@aftermark/domain';

export interface InboxEntry {
  to: string;
  subject: string;
  link: string | null;
}

/** The response of `GET /dev/api/state`. */
export interface DevState {
  licenseStatus: LicenseStatus;
  /** Newest first. */
  inbox: InboxEntry[];
}
