import { version } from '../../mobile/package.json';
import type { DeviceServices } from '../../mobile/src/services/DeviceServices';
import type { PhoneControlStore } from './phoneControls';
import { createDeviceCamera } from './standIns/deviceCamera';
import { createClock } from './standIns/clock';
import { createFileService } from './standIns/fileService';
import { createImageResizer } from './standIns/imageResizer';
import { createImageView } from './standIns/imageView';
import { createKeyValueStore } from './standIns/keyValueStore';
import { createLifecycleService } from './standIns/lifecycleService';
import { createGeolocator } from './standIns/geolocator';
import { createDeviceNetwork } from './standIns/deviceNetwork';
import { createPhotoPicker } from './standIns/photoPicker';
import { createSharingService } from './standIns/sharingService';
import { createSignInBrowser } from './standIns/signInBrowser';
import { createSqlDriver } from './standIns/sqlDriver';

export function createBrowserServices(
  phoneId: string,
  controlStore: PhoneControlStore,
): DeviceServices {
  const clock = createClock(controlStore);
  const files = createFileService(phoneId, controlStore);
  return {
    clock,
    files,
    sql: createSqlDriver(phoneId, controlStore),
    keychain: createKeyValueStore(`${phoneId}:keychain`),
    preferences: createKeyValueStore(`${phoneId}:preferences`),
    location: createGeolocator(controlStore, clock),
    camera: createDeviceCamera(controlStore, files),
    photoPicker: createPhotoPicker(files),
    imageResizer: createImageResizer(files),
    ImageView: createImageView(controlStore, files),
    TileMapView: null,
    network: createDeviceNetwork(controlStore),
    lifecycle: createLifecycleService(),
    signInBrowser: createSignInBrowser(),
    sharing: createSharingService(files),
    deviceInfo: {
      model: 'Browser phone',
      systemName: 'Web',
      systemVersion: '1',
      appVersion: version,
      buildNumber: '1',
    },
    errorReporter: {
      setIdentity: identity => console.debug('Error reporter identity', identity),
      reportError: (error, operation) => console.error(`Reported error in ${operation}`, error),
    },
    ids: {
      createUuid: () => crypto.randomUUID(),
      createRandomBytes: byteCount => crypto.getRandomValues(new Uint8Array(byteCount)),
    },
  };
}
