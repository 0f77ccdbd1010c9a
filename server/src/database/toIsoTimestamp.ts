import { types } from 'pg';

const UTC_TIMESTAMP = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)\.?(\d{0,3})\d*\+00$/;
const parseDate: (text: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);

/**
 * Converts PostgreSQL's text for a `timestamptz` to the form of `Date.toISOString`. Sessions use
 * UTC, whose text is rearranged without the cost of a `Date`.
 */
export function toIsoTimestamp(text: string): string {
  const match = UTC_TIMESTAMP.exec(text);
  if (!match) return parseDate(text).toISOString();
  const [, date, time, milliseconds = ''] = match;
  return `${date}T${time}.${milliseconds.padEnd(3, '0')}Z`;
}
