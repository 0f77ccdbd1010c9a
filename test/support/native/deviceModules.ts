import { jest } from '@jest/globals';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DeviceEventEmitter, Platform } from 'react-native';
import { writeTemporaryFile } from './storageModules';

const BACKGROUND_FETCH_AVAILABLE = 2;

const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

export const getPermissionStatus = jest.fn((_permission: string) => 'granted');

async function getPermissionStatuses(permissions: string[]): Promise<Record<string, string>> {
  return Object.fromEntries(permissions.map(name => [name, getPermissionStatus(name)]));
}

export const DEVICE_POSITION = { lat: 44.20084, lng: -72.49227 };

/** Satellite time, which does not follow a change of the phone's wall clock. */
const SATELLITE_TIME_ORIGIN_MS = Date.now();

export function emitLocationFix({ accuracyM = 5 } = {}): void {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: DEVICE_POSITION.lat, longitude: DEVICE_POSITION.lng, accuracy: accuracyM },
    timestamp: SATELLITE_TIME_ORIGIN_MS + performance.now(),
  });
}

/** Core Location starts a watch with its cached fix, and may repeat it. Android filters by age. */
export function emitCachedFix(): void {
  if (Platform.OS !== 'ios') return;
  const fix = {
    coords: { latitude: 0, longitude: 0, accuracy: 3 },
    timestamp: SATELLITE_TIME_ORIGIN_MS - 60_000,
  };
  DeviceEventEmitter.emit('geolocationDidChange', fix);
  DeviceEventEmitter.emit('geolocationDidChange', fix);
}

export const deviceModules = {
  ImagePicker: {
    launchImageLibrary: jest.fn<(options: object, callback: (response: object) => void) => void>(),
  },
  ImageResizer: {
    createResizedImage: jest.fn(async (uri: string, ..._options: unknown[]) => {
      const filePath = writeTemporaryFile(`resized ${readFileSync(fileURLToPath(uri))}`);
      return { uri: pathToFileURL(filePath).href, width: 1600, height: 1200 };
    }),
  },
  RNBackgroundFetch: {
    ...eventEmitter,
    status: jest.fn(async () => BACKGROUND_FETCH_AVAILABLE),
    configure: jest.fn(),
    finish: jest.fn(),
  },
  RNCGeolocation: {
    ...eventEmitter,
    setConfiguration: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    ...eventEmitter,
    configure: jest.fn(),
    getCurrentState: jest.fn(async (): Promise<object> => ({ type: 'wifi', isConnected: true })),
  },
  RNDeviceInfo: {
    ...eventEmitter,
    model: 'Test phone',
    systemName: 'Jest',
    systemVersion: '29',
    bundleId: 'org.aftermark.app',
    appVersion: '1.0.0',
    buildNumber: '1',
    isLocationEnabled: jest.fn(async () => true),
  },
  RNDocumentPicker: {
    pick: jest.fn<(options: object) => Promise<object[]>>(),
    keepLocalCopy:
      jest.fn<(options: { files: { uri: string; fileName: string }[] }) => Promise<object[]>>(),
  },
  RNGetRandomValues: {
    getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
  },
  RNInAppBrowser: {
    openAuth: jest.fn<(url: string) => Promise<object>>(),
    open: jest.fn<(options: { url: string }) => Promise<object>>(),
    close: jest.fn(),
  },
  RNPermissions: {
    check: getPermissionStatus,
    request: getPermissionStatus,
    checkLocationAccuracy: jest.fn(async () => 'full'),
    checkMultiple: getPermissionStatuses,
    requestMultiple: getPermissionStatuses,
  },
  RNSentry: {
    ...eventEmitter,
    initNativeSdk: jest.fn(async () => true),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async (_options: object) => ({ success: false, message: 'CANCELED' })),
  },
};
