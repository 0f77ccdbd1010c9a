// A fix's timestamp is never compared with the wall clock: Android can send satellite time.
import { MAX_RELIABLE_ACCURACY_M } from '@aftermark/domain';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Clock } from '../Clock';
import type { Geolocator, LocationPermission, LocationReading } from '../Geolocator';

/** Without a network, a GPS receiver needs about this long for its first fix. */
export const FIX_TIMEOUT_MS = 30_000;
/** How long to wait for an accurate fix after an inaccurate one. */
export const REFINEMENT_TIMEOUT_MS = 4_000;
/** Android enforces this on its own monotonic clock. A watch on iOS ignores it. */
const MAX_CACHED_FIX_AGE_MS = 10_000;

const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: MAX_CACHED_FIX_AGE_MS,
  distanceFilter: 0,
  interval: 1_000,
};

const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

/**
 * `getCurrentPosition` is unsuitable: on iOS it returns the system's cached fix of any age, and on
 * Android's fused provider it ignores `timeout` and cannot be canceled.
 */
function waitForFix(clock: Clock): Promise<LocationReading> {
  return new Promise(resolve => {
    let result: LocationReading = { status: 'timeout' };
    let timer = setTimeout(finishWatch, FIX_TIMEOUT_MS);
    let firstTimestamp: number | undefined;

    function finishWatch(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }

    function handlePosition({ coords, timestamp }: GeolocationResponse): void {
      // iOS starts a watch with its cached fix of any age, and may repeat it.
      firstTimestamp ??= timestamp;
      if (Platform.OS === 'ios' && timestamp === firstTimestamp) return;
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
      // iOS marks invalid coordinates with a negative accuracy.
      if (accuracyM < 0) return;
      if (result.status !== 'success') {
        clearTimeout(timer);
        timer = setTimeout(finishWatch, REFINEMENT_TIMEOUT_MS);
      }
      const receivedAtMs = clock.getMonotonicTimeMs();
      result = { status: 'success', fix: { lat, lng, accuracyM, receivedAtMs } };
      if (accuracyM <= MAX_RELIABLE_ACCURACY_M) finishWatch();
    }

    const watchId = Geolocation.watchPosition(
      handlePosition,
      error => {
        // Both platforms report POSITION_UNAVAILABLE while the receiver is still searching.
        if (error.code !== error.PERMISSION_DENIED) return;
        result = { status: 'denied' };
        finishWatch();
      },
      WATCH_OPTIONS,
    );
  });
}

async function readLocation(clock: Clock): Promise<LocationReading> {
  return (await isLocationEnabled()) ? waitForFix(clock) : { status: 'unavailable' };
}

/** Returns `null` unless one of `statuses` is granted. */
async function getGrantedPermission(
  statuses: Record<string, PermissionStatus>,
): Promise<LocationPermission | null> {
  if (!Object.values(statuses).includes(RESULTS.GRANTED)) return null;
  const isPrecise =
    Platform.OS === 'ios'
      ? (await checkLocationAccuracy()) === 'full'
      : statuses[PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION] === RESULTS.GRANTED;
  return isPrecise ? 'granted' : 'approximate';
}

export function createGeolocator(clock: Clock): Geolocator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The library uses Android's own provider on a phone without Google Play services.
    locationProvider: 'playServices',
  });
  let pendingRequest: Promise<LocationReading> | null = null;

  return {
    async getPermission() {
      const statuses = await checkMultiple(LOCATION_PERMISSIONS);
      // The library's DENIED means that a request may still show a prompt.
      const canPrompt = Object.values(statuses).includes(RESULTS.DENIED);
      return (await getGrantedPermission(statuses)) ?? (canPrompt ? 'undetermined' : 'denied');
    },
    async requestPermission() {
      return (await getGrantedPermission(await requestMultiple(LOCATION_PERMISSIONS))) ?? 'denied';
    },
    getCurrentLocation() {
      pendingRequest ??= readLocation(clock).finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
  };
}
