import { formatDate } from '../presentation/format';
import { dateSchema, timestampSchema } from '../primitives';

export const DATE_ORDERS = ['month_first', 'day_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /i;
const TIME_OF_DAY = /(T|,? (at )?)\d\d?:\d\d.*$/;
const NUMERIC_DATE = /^(\d\d?)[/.-] ?(\d\d?)[/.-] ?(\d\d|\d{4})\b/;

/** The orders in which `text` is a date; none for a text that does not depend on the order. */
export function listDateOrders(text: string): DateOrder[] {
  const [, firstPart = 0, secondPart = 0] =
    NUMERIC_DATE.exec(text.replace(WEEKDAY, ''))?.map(Number) ?? [];
  if (firstPart === secondPart) return [];
  return DATE_ORDERS.filter(order => (order === 'month_first' ? firstPart : secondPart) <= 12);
}

/** Returns the year, month and day. */
function splitDate(text: string, order: DateOrder): (string | undefined)[] {
  const parts = text
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
    .replace(/(\d)(st|nd|rd|th)\b/, '$1')
    .split(/[\s,./-]+/);
  if (parts.length !== 3) return [];
  const nameIndex = parts.findIndex(part => /^[a-z]{3,}$/.test(part));
  if (nameIndex >= 0)
    parts[nameIndex] = String(
      MONTH_NAMES.findIndex(name => name.startsWith(parts[nameIndex]!)) + 1,
    );
  const [firstPart, secondPart, thirdPart] = parts;
  if (firstPart!.length === 4) return parts;
  const isMonthFirst = nameIndex < 0 ? order === 'month_first' : nameIndex === 0;
  return isMonthFirst ? [thirdPart, firstPart, secondPart] : [thirdPart, secondPart, firstPart];
}

/** The ISO 8601 date of `text`, without its time of day; `null` when it is not a whole date. */
export function parseVisitDate(text: string, order: DateOrder): string | null {
  const dateText = text.replace(WEEKDAY, '').replace(TIME_OF_DAY, '').toLowerCase();
  const [year = '', month = '', day = ''] = splitDate(dateText, order);
  const parts = [year.replace(/^\d\d$/, '20$&'), month.padStart(2, '0'), day.padStart(2, '0')];
  return dateSchema.safeParse(parts.join('-')).data ?? null;
}

/** The instant of a `text` that has an offset, or with `isUtc` of a workbook's date and time. */
export function parseVisitInstant(text: string, isUtc: boolean): string | null {
  const isoText = isUtc
    ? text.replace(/^(\d{4})[/-](\d\d)[/-](\d\d)[ T]([\d:.]+)$/, '$1-$2-$3T$4Z')
    : text;
  return timestampSchema.safeParse(isoText).success ? new Date(isoText).toISOString() : null;
}

/** The rule for a date that was typed on a paper sheet or in a spreadsheet. All dates are ISO 8601. */
export function findVisitDateError(
  visitDate: string,
  incidentStartDate: string,
  currentDate: string,
): string | null {
  if (visitDate > currentDate) return 'This date is in the future.';
  return visitDate < incidentStartDate
    ? `The incident began on ${formatDate(incidentStartDate)}.`
    : null;
}
