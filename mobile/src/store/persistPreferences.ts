import { readPreferences, writePreferences } from '../repositories/preferenceRepository';
import type { DeviceServices } from '../services/DeviceServices';
import type { Preferences } from '../types/preferences';
import type { AppStore } from './createStore';
import { updatePreferences } from './preferencesSlice';

/** Loads the stored preferences and writes each later change. A failed read keeps the defaults. */
export async function persistPreferences(
  store: AppStore,
  services: DeviceServices,
  onChange: (preferences: Preferences, previous: Preferences) => void,
): Promise<void> {
  const reportError = (error: unknown): void =>
    services.errorReporter.reportError(error, 'preferences');

  await readPreferences(services.preferences)
    .then(preferences => store.dispatch(updatePreferences(preferences)))
    .catch(reportError);

  let writtenPreferences = store.getState().preferences;
  store.subscribe(() => {
    const { preferences } = store.getState();
    if (preferences === writtenPreferences) return;
    const previous = writtenPreferences;
    writtenPreferences = preferences;
    onChange(preferences, previous);
    writePreferences(services.preferences, preferences).catch(reportError);
  });
}
