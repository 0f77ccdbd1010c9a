import type { ComponentType } from 'react';
import type { Clock } from './Clock';
import type { DeviceCamera } from './DeviceCamera';
import type { DeviceNetwork } from './DeviceNetwork';
import type { ErrorReporter } from './ErrorReporter';
import type { FileService } from './FileService';
import type { Geolocator } from './Geolocator';
import type { ImageResizer } from './ImageResizer';
import type { ImageViewProps } from './ImageView';
import type { KeyValueStore } from './KeyValueStore';
import type { LifecycleService } from './LifecycleService';
import type { PhotoPicker } from './PhotoPicker';
import type { SharingService } from './SharingService';
import type { SignInBrowser } from './SignInBrowser';
import type { SqlDriver } from './SqlDriver';
import type { TileMapViewProps } from './TileMapView';

/** Both methods use a cryptographically secure source. */
interface IdGenerator {
  createUuid(): string;
  createRandomBytes(byteCount: number): Uint8Array;
}

export interface DeviceInfo {
  model: string;
  systemName: string;
  systemVersion: string;
  appVersion: string;
  buildNumber: string;
}

/** Every device capability that the app uses. The entry point provides the implementations. */
export interface DeviceServices {
  sql: SqlDriver;
  keychain: KeyValueStore;
  preferences: KeyValueStore;
  files: FileService;
  location: Geolocator;
  camera: DeviceCamera;
  photoPicker: PhotoPicker;
  imageResizer: ImageResizer;
  ImageView: ComponentType<ImageViewProps>;
  /** `null` in a build without a Google Maps key. */
  TileMapView: ComponentType<TileMapViewProps> | null;
  network: DeviceNetwork;
  lifecycle: LifecycleService;
  signInBrowser: SignInBrowser;
  sharing: SharingService;
  deviceInfo: DeviceInfo;
  errorReporter: ErrorReporter;
  clock: Clock;
  ids: IdGenerator;
}
