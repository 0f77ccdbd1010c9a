import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { formatCount } from '../presentation/format';

/** A smaller offset is within the error of its estimate. */
const MIN_OFFSET_MS = 1.5 * MINUTE_MS;

const UNITS = [
  ['year', 365.25 * DAY_MS],
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', MINUTE_MS],
] as const;

/** "Clock is right", or the two largest units, as in "Clock is 1 hour 5 minutes fast". */
export function describeClockOffset(offsetMs: number): string {
  if (Math.abs(offsetMs) < MIN_OFFSET_MS) return 'Clock is right';
  let remainderMs = Math.round(Math.abs(offsetMs) / MINUTE_MS) * MINUTE_MS;
  const firstIndex = UNITS.findIndex(([, unitMs]) => remainderMs >= unitMs);
  const parts = UNITS.slice(firstIndex, firstIndex + 2).flatMap(([name, unitMs]) => {
    const count = Math.floor(remainderMs / unitMs);
    remainderMs -= count * unitMs;
    return count > 0 ? formatCount(count, name) : [];
  });
  return `Clock is ${parts.join(' ')} ${offsetMs > 0 ? 'fast' : 'slow'}`;
}

/** The capture time to store for a photo from a camera whose clock is `offsetMs` ahead. */
export function correctCaptureTime(
  takenAtMs: number | null,
  offsetMs: number | null,
): number | null {
  const isWrong = takenAtMs !== null && offsetMs !== null && Math.abs(offsetMs) >= MIN_OFFSET_MS;
  return isWrong ? takenAtMs - offsetMs : takenAtMs;
}
