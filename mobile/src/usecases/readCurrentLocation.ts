import type { DeviceServices } from '../services/DeviceServices';
import type { LocationReading } from '../services/Geolocator';

/** An older fix may be the position of the previous house. */
export const MAX_FIX_AGE_MS = 30_000;
const MAX_ATTEMPT_COUNT = 2;

/** Without `canPrompt`, a permission that was never requested gives `unavailable`. */
export async function readCurrentLocation(
  { location, clock }: Pick<DeviceServices, 'location' | 'clock'>,
  { canPrompt }: { canPrompt: boolean },
): Promise<LocationReading> {
  const permission = await (canPrompt ? location.requestPermission() : location.getPermission());
  if (permission === 'denied') return { status: 'denied' };
  if (permission === 'undetermined') return { status: 'unavailable' };

  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const result = await location.getCurrentLocation();
    if (result.status !== 'success') return result;
    if (clock.getTimeMs() - result.fix.timestampMs <= MAX_FIX_AGE_MS) return result;
  }
  return { status: 'timeout' };
}
