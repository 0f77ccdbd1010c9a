import { jest } from '@jest/globals';
import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { DeviceEventEmitter } from 'react-native';
import { writeTemporaryFile } from './storageModules';

const BACKGROUND_FETCH_AVAILABLE = 2;

const eventEmitter = { addListener: jest.fn(), removeListeners: jest.fn() };

export const getPermissionStatus = jest.fn((_permission: string) => 'granted');

async function getPermissionStatuses(permissions: string[]): Promise<Record<string, string>> {
  return Object.fromEntries(permissions.map(name => [name, getPermissionStatus(name)]));
}

export const DEVICE_POSITION = { lat: 44.20084, lng: -72.49227 };

export function emitLocationFix({ accuracyM = 5, ageMs = 0 } = {}): void {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: DEVICE_POSITION.lat, longitude: DEVICE_POSITION.lng, accuracy: accuracyM },
    timestamp: Date.now() - ageMs,
  });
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
    checkMultiple: getPermissionStatuses,
    requestMultiple: getPermissionStatuses,
  },
  RNSentry: {
    ...eventEmitter,
    initNativeSdk: jest.fn(async (_options: object) => true),
    fetchNativeRelease: async () => ({ id: 'org.aftermark.app', version: '1.0.0', build: '1' }),
    captureEnvelope: jest.fn(async (_base64: string) => true),
    addBreadcrumb: jest.fn(),
    setUser: jest.fn(),
    setTag: jest.fn(),
    setContext: jest.fn(),
    setExtra: jest.fn(),
  },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async (_options: object) => ({ success: false, message: 'CANCELED' })),
  },
};
