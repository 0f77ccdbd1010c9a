import 'react-native-get-random-values';
import { randomBytes } from '@noble/hashes/utils.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import DeviceInfo from 'react-native-device-info';
import { v4 as createUuid } from 'uuid';
import type { Clock } from '../Clock';
import type { DeviceServices } from '../DeviceServices';
import { createDeviceCamera } from './deviceCamera';
import { createErrorReporter } from './errorReporter';
import { createFileService } from './fileService';
import { GoogleMapView } from './GoogleMapView';
import { createImageResizer } from './imageResizer';
import { createKeychainStore } from './keychainStore';
import { createLifecycleService } from './lifecycleService';
import { createGeolocator } from './geolocator';
import { NativeImageView } from './NativeImageView';
import { createDeviceNetwork } from './deviceNetwork';
import { createPhotoPicker } from './photoPicker';
import { createSharingService } from './sharingService';
import { createSignInBrowser } from './signInBrowser';
import { createSqlDriver } from './sqlDriver';

interface NativeServiceOptions {
  sentryDsn: string | null;
  /** The Maps SDK terminates the app when a map is created without a key. */
  hasGoogleMapsKey: boolean;
}

const SYSTEM_CLOCK: Clock = {
  getTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

export function createNativeServices({
  sentryDsn,
  hasGoogleMapsKey,
}: NativeServiceOptions): DeviceServices {
  return {
    errorReporter: createErrorReporter(sentryDsn),
    sql: createSqlDriver(),
    keychain: createKeychainStore(),
    preferences: AsyncStorage,
    files: createFileService(),
    location: createGeolocator(SYSTEM_CLOCK),
    camera: createDeviceCamera(),
    photoPicker: createPhotoPicker(),
    imageResizer: createImageResizer(),
    ImageView: NativeImageView,
    TileMapView: hasGoogleMapsKey ? GoogleMapView : null,
    network: createDeviceNetwork(),
    lifecycle: createLifecycleService(),
    signInBrowser: createSignInBrowser(),
    sharing: createSharingService(),
    deviceInfo: {
      model: DeviceInfo.getModel(),
      systemName: DeviceInfo.getSystemName(),
      systemVersion: DeviceInfo.getSystemVersion(),
      appVersion: DeviceInfo.getVersion(),
      buildNumber: DeviceInfo.getBuildNumber(),
    },
    clock: SYSTEM_CLOCK,
    ids: { createUuid: () => createUuid(), createRandomBytes: randomBytes },
  };
}
