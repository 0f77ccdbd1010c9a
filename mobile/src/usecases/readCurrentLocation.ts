// A fix's age never depends on the wall clock, which can be wrong. The monotonic clock stops while
// the phone sleeps, so a fix also expires when the app enters or leaves the background.
import type { Clock } from '../services/Clock';
import type { DeviceServices } from '../services/DeviceServices';
import type { LocationFix, LocationReading } from '../services/Geolocator';

/** An older fix may be the position of the previous house. */
const MAX_FIX_AGE_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

/** Negative for an expired fix. */
export function getTimeToExpiryMs(fix: LocationFix, clock: Clock): number {
  return fix.receivedAtMs + MAX_FIX_AGE_MS - clock.getMonotonicTimeMs();
}

/** Without `canPrompt`, a permission that was never requested gives `unavailable`. */
export async function readCurrentLocation(
  { location, clock, lifecycle }: Pick<DeviceServices, 'location' | 'clock' | 'lifecycle'>,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationReading> {
  const permission = await (canPrompt ? location.requestPermission() : location.getPermission());
  if (permission === 'undetermined') return { status: 'unavailable' };
  if (permission !== 'granted') return { status: permission };

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    let wasInBackground = false;
    const unsubscribe = lifecycle.subscribeToForeground(() => {
      wasInBackground = true;
    });
    const result = await location.getCurrentLocation().finally(unsubscribe);
    if (wasInBackground) continue;
    if (result.status !== 'success' || getTimeToExpiryMs(result.fix, clock) >= 0) return result;
  }
  return { status: 'timeout' };
}
