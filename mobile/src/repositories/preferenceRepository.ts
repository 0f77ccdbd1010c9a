import type { KeyValueStore } from '../services/DeviceServices';
import type { DevicePreferences, Preferences, UserPreferences } from '../types/preferences';

const DEVICE_KEY = 'preferences.device';
/** Release 1.0.0 kept one entry for all users. It is only read. */
const SHARED_KEY = 'preferences';

function getUserKey(userId: string): string {
  return `preferences.${userId}`;
}

async function readEntry(store: KeyValueStore, key: string): Promise<Partial<Preferences> | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null') as Partial<Preferences> | null;
}

function omitDevicePreferences({
  theme,
  lastOrganization,
  ...userPreferences
}: Partial<Preferences>): Partial<UserPreferences> {
  return userPreferences;
}

export async function readDevicePreferences(store: KeyValueStore): Promise<DevicePreferences> {
  const { theme = 'system', lastOrganization = null } =
    (await readEntry(store, DEVICE_KEY)) ?? (await readEntry(store, SHARED_KEY)) ?? {};
  return { theme, lastOrganization };
}

/** A returning user without an entry last used release 1.0.0, and keeps its shared values. */
export async function readUserPreferences(
  store: KeyValueStore,
  userId: string,
  isReturningUser: boolean,
): Promise<Partial<UserPreferences>> {
  const entry = await readEntry(store, getUserKey(userId));
  if (entry || !isReturningUser) return entry ?? {};
  return omitDevicePreferences((await readEntry(store, SHARED_KEY)) ?? {});
}

/** Without `userId`, only the device's preferences are written. */
export async function writePreferences(
  store: KeyValueStore,
  userId: string | null,
  preferences: Preferences,
): Promise<void> {
  const { theme, lastOrganization } = preferences;
  await Promise.all([
    store.setItem(DEVICE_KEY, JSON.stringify({ theme, lastOrganization })),
    userId && store.setItem(getUserKey(userId), JSON.stringify(omitDevicePreferences(preferences))),
  ]);
}
