import { hasUserDatabase } from '../database/openUserDatabase';
import {
  readDevicePreferences,
  readUserPreferences,
  writePreferences,
} from '../repositories/preferenceRepository';
import type { DeviceServices } from '../services/DeviceServices';
import type { Preferences } from '../types/preferences';
import type { AppStore } from './createStore';
import { replaceUserPreferences, updatePreferences } from './preferencesSlice';

export interface PreferenceLoader {
  /** Also starts to write each later change. A failed read keeps the defaults. */
  loadDevicePreferences(): Promise<void>;
  /** Call it before the user's database is created. Later changes are written for `userId`. */
  loadUserPreferences(userId: string): Promise<void>;
}

export function createPreferenceLoader(
  store: AppStore,
  services: DeviceServices,
  onChange: (preferences: Preferences, previous: Preferences) => void,
): PreferenceLoader {
  let ownerId: string | null = null;
  let deviceLoad: Promise<void> | undefined;
  const reportError = (error: unknown): void =>
    services.errorReporter.reportError(error, 'preferences');

  function subscribeToChanges(): void {
    let writtenPreferences = store.getState().preferences;
    store.subscribe(() => {
      const { preferences } = store.getState();
      if (preferences === writtenPreferences) return;
      const previous = writtenPreferences;
      writtenPreferences = preferences;
      onChange(preferences, previous);
      writePreferences(services.preferences, ownerId, preferences).catch(reportError);
    });
  }

  return {
    loadDevicePreferences: () =>
      (deviceLoad ??= readDevicePreferences(services.preferences)
        .then(preferences => void store.dispatch(updatePreferences(preferences)), reportError)
        .then(subscribeToChanges)),
    async loadUserPreferences(userId) {
      const isReturningUser = await hasUserDatabase(services, userId);
      const preferences = await readUserPreferences(
        services.preferences,
        userId,
        isReturningUser,
      ).catch(reportError);
      // After a failed read nothing is written, so that the defaults do not replace stored values.
      ownerId = preferences ? userId : null;
      store.dispatch(replaceUserPreferences(preferences ?? {}));
    },
  };
}
