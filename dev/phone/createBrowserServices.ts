import { version } from '../../mobile/package.json';
import type { DeviceServices } from '../../mobile/src/services/DeviceServices';
import type { PhoneControlStore } from './phoneControls';
import { createCameraService } from './standIns/cameraService';
import { createClock } from './standIns/clock';
import { createFileService } from './standIns/fileService';
import { createImageResizer } from './standIns/imageResizer';
import { createImageView } from './standIns/imageView';
import { createKeyValueStore } from './standIns/keyValueStore';
import { createLifecycleService } from './standIns/lifecycleService';
import { createLocationService } from './standIns/locationService';
import { createNetworkService } from './standIns/networkService';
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
    location: createLocationService(controlStore, clock),
    camera: createCameraService(controlStore, files),
    photoPicker: createPhotoPicker(files),
    imageResizer: createImageResizer(files),
    ImageView: createImageView(controlStore, files),
    TileMapView: null,
    network: createNetworkService(controlStore),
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
