import type { ComponentType } from 'react';
import type { Clock } from './Clock';
import type { Unsubscribe } from './common';
import type { DeviceCamera } from './DeviceCamera';
import type { DeviceNetwork } from './DeviceNetwork';
import type { FileService } from './FileService';
import type { Geolocator } from './Geolocator';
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

/** The keychain and the preferences. A failed read rejects; `null` means that `key` is absent. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PickedPhoto {
  /** A temporary copy, which the caller deletes; `null` for a file that was not copied. */
  uri: string | null;
  fileName: string | null;
  /** The photo library's ISO 8601 capture time, for a file without EXIF. */
  takenAt: string | null;
}

export interface PhotoPicker {
  /** Returns an empty list when the user cancels. Some pickers ignore `selectionLimit`. */
  pickPhotos(selectionLimit: number): Promise<PickedPhoto[]>;
}

export interface ResizedImage {
  /** A temporary file, which the caller moves or deletes. */
  uri: string;
  widthPx: number;
  heightPx: number;
}

export interface ImageResizer {
  /**
   * Writes an upright JPEG without EXIF, never enlarged. `quality` is from 0 to 1.
   * Rejects when `sourceUri` is not a decodable image.
   */
  resizeImage(
    sourceUri: string,
    options: { longEdgePx: number; quality: number },
  ): Promise<ResizedImage>;
}

export interface ImageSource {
  /** A URI from `FileService`, or a server URL. */
  uri: string;
  headers?: Record<string, string>;
}

/** The image fills its parent. */
export interface ImageViewProps {
  source: ImageSource;
  contentFit: 'cover' | 'contain';
  /** Omitted for a decorative image. */
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}

export interface LifecycleService {
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Asks the operating system to run `task` periodically. A later call replaces `task`. */
  scheduleBackgroundTask(intervalMinutes: number, task: () => Promise<void>): Promise<void>;
}

export interface SignInBrowser {
  redirectUri: string;
  /** Opens `url` and returns the redirect URL with its query, or `null` when the user cancels. */
  openSignInPage(url: string): Promise<string | null>;
}

/** Hands content to other apps. */
export interface SharingService {
  /** Opens the share sheet for a file in the cache directory. Resolves also when the user cancels. */
  shareFile(file: { uri: string; mimeType: string; title: string }): Promise<void>;
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface ErrorReporter {
  setIdentity(identity: { userId: string; organizationId: string } | null): void;
  /** `operation` is a constant such as `sync.pull`, never user data. */
  reportError(error: unknown, operation: string): void;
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
