import type { Clock } from '../../../mobile/src/services/Clock';
import type { Geolocator } from '../../../mobile/src/services/Geolocator';
import type { PhoneControlStore } from '../phoneControls';
import { createPermissionMethods } from './permission';

export function createGeolocator(controlStore: PhoneControlStore, clock: Clock): Geolocator {
  return {
    ...createPermissionMethods(controlStore, 'locationPermission'),
    getCurrentLocation: async () => {
      const { lat, lng, accuracyM, locationPermission } = controlStore.getControls();
      if (locationPermission !== 'granted') return { status: 'denied' };
      // Like a receiver, it is independent of the wall clock that the panel sets.
      const receivedAtMs = clock.getMonotonicTimeMs();
      return { status: 'success', fix: { lat, lng, accuracyM, receivedAtMs } };
    },
  };
}
