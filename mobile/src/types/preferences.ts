import type { Organization } from '@aftermark/domain';

/** These also apply while no user is signed in. */
export interface DevicePreferences {
  theme: 'system' | 'light' | 'dark';
  /** Shown on the sign-in screen. */
  lastOrganization: Organization | null;
}

export interface UserPreferences {
  photoUpload: 'any_network' | 'wifi_only';
  activeIncidentId: string | null;
  lastMunicipalityId: string | null;
}

export interface Preferences extends DevicePreferences, UserPreferences {}
