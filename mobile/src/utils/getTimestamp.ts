import type { Clock } from '../services/Clock';

/** The wall-clock time in ISO 8601. */
export function getTimestamp(clock: Clock): string {
  return new Date(clock.getTimeMs()).toISOString();
}
