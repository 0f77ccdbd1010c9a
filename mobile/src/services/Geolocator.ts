import type { Position } from '@aftermark/domain';
import type { PermissionStatus } from './common';

export interface LocationFix extends Position {
  accuracyM: number;
  /** On the monotonic clock. The receiver's own timestamp can differ from the wall clock. */
  receivedAtMs: number;
}

/** With `approximate`, the system displaces each position by up to several kilometers. */
export type LocationPermission = PermissionStatus | 'approximate';

export type LocationReading =
  | { status: 'success'; fix: LocationFix }
  | { status: 'denied' | 'approximate' | 'unavailable' | 'timeout' };

export interface Geolocator {
  /** Never shows a prompt. */
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Concurrent calls share one request to the operating system. */
  getCurrentLocation(): Promise<LocationReading>;
}
