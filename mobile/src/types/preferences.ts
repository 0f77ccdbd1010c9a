import type { Organization } from '@aftermark/domain';

export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  photoUpload: 'any_network' | 'wifi_only';
  activeIncidentId: string | null;
  lastMunicipalityId: string | null;
  /** Shown on the sign-in screen. */
  lastOrganization: Organization | null;
}
