// Jest replaces the native modules, so that the JavaScript of each library runs unchanged.
// The libraries that draw through Nitro, Expo Modules or the Maps SDK are mocked whole.
import { afterAll, jest } from '@jest/globals';
import { rmSync } from 'node:fs';
import { NativeModules } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';
import { deviceModules } from './deviceModules';
import { APP_DIRECTORY, storageModules } from './storageModules';
import * as mockLibraries from './viewLibraries';

Object.assign(NativeModules, deviceModules, storageModules);
// Without `nativeCallSyncHook`, react-native-get-random-values assumes a remote debugger.
Object.assign(globalThis, { FormData, XMLHttpRequest, nativeCallSyncHook: jest.fn() });

// Hermes lacks these.
Reflect.deleteProperty(globalThis, 'crypto');
Reflect.deleteProperty(Array.prototype, 'toSorted');

jest.mock('expo', () => mockLibraries.expo);
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('react-native-maps', () => mockLibraries.maps);
jest.mock('react-native-vision-camera', () => mockLibraries.visionCamera);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

afterAll(() => rmSync(APP_DIRECTORY, { recursive: true, force: true }));
