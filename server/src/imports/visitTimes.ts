import type { Incident } from '@aftermark/domain';

/** Returns the function that gives the ISO 8601 date of an instant in `timeZone`. */
export function createLocalDateFormatter(timeZone: string): (instant: string) => string {
  const formatter = new Intl.DateTimeFormat('sv-SE', { timeZone });
  return instant => formatter.format(Date.parse(instant));
}

/**
 * A date stands for its noon in `timeZone`. An undated row gets the first moment of the incident,
 * so that it never displaces a field visit. Each earlier import adds a millisecond, so that of two
 * lists' rows for one property and day, the later is primary.
 */
export function createVisitTimeResolver(
  { startDate }: Incident,
  timeZone: string,
  importCount: number,
): (visitTime: string | null) => string {
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  const addImportOffset = (instant: string): string =>
    new Date(Date.parse(instant) + importCount).toISOString();
  function toInstant(localTime: string): string {
    const offset = /GMT([+-]\d\d:\d\d)/.exec(formatter.format(new Date(`${localTime}Z`)))?.[1];
    return addImportOffset(localTime + (offset ?? 'Z'));
  }
  const incidentStart = toInstant(`${startDate}T00:00`);
  return visitTime => {
    if (visitTime === null) return incidentStart;
    return visitTime.includes('T') ? addImportOffset(visitTime) : toInstant(`${visitTime}T12:00`);
  };
}
