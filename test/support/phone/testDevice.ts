import { randomBytes, randomUUID } from 'node:crypto';
import { PHONE_REDIRECT_URI } from '@aftermark/domain';
import type {
  DeviceServices,
  KeyValueStore,
  LifecycleService,
} from '../../../mobile/src/services/DeviceServices';
import { createNodeFileService } from './nodeFileService';
import { createNodeSqlDriver } from './nodeSqlDriver';
import { createSharpResizer } from './sharpResizer';
import { createSqlCipherDriver } from './sqlCipherDriver';

export interface TestLifecycle extends LifecycleService {
  backgroundTask: { intervalMinutes: number; runTask: () => Promise<void> } | null;
  setForeground(isForeground: boolean): void;
}

export function createTestLifecycle(): TestLifecycle {
  const listeners = new Set<(isForeground: boolean) => void>();
  const lifecycle: TestLifecycle = {
    backgroundTask: null,
    setForeground: isForeground => listeners.forEach(listener => listener(isForeground)),
    subscribeToForeground(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async scheduleBackgroundTask(intervalMinutes, runTask) {
      lifecycle.backgroundTask = { intervalMinutes, runTask };
    },
  };
  return lifecycle;
}

function createMemoryStore(): KeyValueStore {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async key => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async key => void valuesByKey.delete(key),
  };
}

/** Storage in `directory`, on a device whose user denies each permission and closes each sheet. */
export function createDefaultServices(
  directory: string,
): Omit<DeviceServices, 'clock' | 'network' | 'lifecycle' | 'errorReporter'> {
  const files = createNodeFileService(directory);
  const addonPath = process.env.SQLCIPHER_ADDON_PATH;
  const denyPermission = async (): Promise<'denied'> => 'denied';
  const permissions = { getPermission: denyPermission, requestPermission: denyPermission };
  const ignoreCall = async (): Promise<void> => undefined;
  return {
    sql: addonPath ? createSqlCipherDriver(directory, addonPath) : createNodeSqlDriver(directory),
    keychain: createMemoryStore(),
    preferences: createMemoryStore(),
    files,
    imageResizer: createSharpResizer(files),
    location: { ...permissions, getCurrentLocation: async () => ({ status: 'denied' }) },
    camera: { ...permissions, CameraView: () => null },
    photoPicker: { pickPhotos: async () => [] },
    ImageView: () => null,
    TileMapView: null,
    signInBrowser: { redirectUri: PHONE_REDIRECT_URI, openSignInPage: async () => null },
    sharing: { shareFile: ignoreCall, openUrl: ignoreCall, openAppSettings: ignoreCall },
    deviceInfo: {
      model: 'Test phone',
      systemName: 'Node',
      systemVersion: process.versions.node,
      appVersion: '1.0.0',
      buildNumber: '1',
    },
    ids: { createUuid: () => randomUUID(), createRandomBytes: byteCount => randomBytes(byteCount) },
  };
}
