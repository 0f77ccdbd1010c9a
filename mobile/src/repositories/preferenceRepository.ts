import type { KeyValueStore } from '../services/KeyValueStore';
import type { Preferences } from '../types/preferences';

const PREFERENCES_KEY = 'preferences';

export async function readPreferences(store: KeyValueStore): Promise<Partial<Preferences>> {
  return JSON.parse((await store.getItem(PREFERENCES_KEY)) ?? '{}') as Partial<Preferences>;
}

export function writePreferences(store: KeyValueStore, preferences: Preferences): Promise<void> {
  return store.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
