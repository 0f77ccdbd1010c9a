import type { Clock } from '../../../mobile/src/services/Clock';
import type { LocationService } from '../../../mobile/src/services/LocationService';
import type { PhoneControlStore } from '../phoneControls';
import { createPermissionMethods } from './permission';

export function createLocationService(
  controlStore: PhoneControlStore,
  clock: Clock,
): LocationService {
  return {
    ...createPermissionMethods(controlStore, 'locationPermission'),
    getCurrentLocation: async () => {
      const { lat, lng, accuracyM, locationPermission } = controlStore.getControls();
      if (locationPermission !== 'granted') return { status: 'denied' };
      return { status: 'success', fix: { lat, lng, accuracyM, timestampMs: clock.getTimeMs() } };
    },
  };
}
