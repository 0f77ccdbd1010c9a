import { z } from 'zod';
import { LIMITS } from '../limits';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The zone in which a document prints its times. */
export const timeZoneSchema = z
  .string()
  .max(LIMITS.nameLength)
  .refine(isTimeZone, 'Expected an IANA time zone, such as America/New_York.')
  .default('UTC');

/** Returns `undefined` when the device reports no valid zone. */
export function getLocalTimeZone(): string | undefined {
  return timeZoneSchema.safeParse(new Intl.DateTimeFormat().resolvedOptions().timeZone).data;
}
