import type { Position } from '@aftermark/domain';
import type { PermissionStatus } from './common';

export interface LocationFix extends Position {
  accuracyM: number;
  timestampMs: number;
}

export type LocationReading =
  { status: 'success'; fix: LocationFix } | { status: 'denied' | 'unavailable' | 'timeout' };

export interface Geolocator {
  /** Never shows a prompt. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Concurrent calls share one request to the operating system. */
  getCurrentLocation(): Promise<LocationReading>;
}
