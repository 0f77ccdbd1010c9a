import { MAX_RELIABLE_ACCURACY_M } from '@aftermark/domain';
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { isLocationEnabled } from 'react-native-device-info';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { LocationReading, Geolocator } from '../Geolocator';

/** Without a network, a GPS receiver needs about this long for its first fix. */
export const FIX_TIMEOUT_MS = 30_000;
/** How long to wait for an accurate fix after an inaccurate one. */
export const REFINEMENT_TIMEOUT_MS = 4_000;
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
function waitForFix(): Promise<LocationReading> {
  return new Promise(resolve => {
    let result: LocationReading = { status: 'timeout' };
    let timer = setTimeout(finishWatch, FIX_TIMEOUT_MS);

    function finishWatch(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }

    function handlePosition({ coords, timestamp: timestampMs }: GeolocationResponse): void {
      const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
      // iOS marks invalid coordinates with a negative accuracy.
      if (accuracyM < 0 || Date.now() - timestampMs > MAX_CACHED_FIX_AGE_MS) return;
      if (result.status !== 'success') {
        clearTimeout(timer);
        timer = setTimeout(finishWatch, REFINEMENT_TIMEOUT_MS);
      }
      result = { status: 'success', fix: { lat, lng, accuracyM, timestampMs } };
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

async function readLocation(): Promise<LocationReading> {
  return (await isLocationEnabled()) ? waitForFix() : { status: 'unavailable' };
}

export function createGeolocator(): Geolocator {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    // The library uses Android's own provider on a phone without Google Play services.
    locationProvider: 'playServices',
  });
  let pendingRequest: Promise<LocationReading> | null = null;

  return {
    async getPermission() {
      const statuses = Object.values(await checkMultiple(LOCATION_PERMISSIONS));
      if (statuses.includes(RESULTS.GRANTED)) return 'granted';
      // The library's DENIED means that a request may still show a prompt.
      return statuses.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const statuses = Object.values(await requestMultiple(LOCATION_PERMISSIONS));
      return statuses.includes(RESULTS.GRANTED) ? 'granted' : 'denied';
    },
    getCurrentLocation() {
      pendingRequest ??= readLocation().finally(() => {
        pendingRequest = null;
      });
      return pendingRequest;
    },
  };
}
