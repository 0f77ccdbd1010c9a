import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import {
  formatAddress,
  formatByteCount,
  formatCount,
  formatDate,
  formatDateTime,
  formatDistance,
  formatMoney,
  formatPhoneNumber,
  formatElapsedTime,
} from './format';

it('formatByteCount shows only an empty file as 0 KB', () => {
  expect([0, 90, 1_600].map(formatByteCount)).toEqual(['0 KB', '1 KB', '2 KB']);
});

it.each([
  [0, '$0'],
  [1, '$0.01'],
  [3_120_050, '$31,200.50'],
  [20_000_000_000, '$200,000,000'],
])('formatMoney shows %i cents as %s', (cents, expectedText) => {
  expect(formatMoney(cents)).toBe(expectedText);
});

it.each([
  [0, '0 photos'],
  [1, '1 photo'],
  [1_200, '1,200 photos'],
])('formatCount shows %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'photo')).toBe(expectedText);
});

it.each([
  ['802', '802'],
  ['8025', '(802) 5'],
  ['802555', '(802) 555'],
  ['8025550', '(802) 555-0'],
  ['8025550142', '(802) 555-0142'],
])('formatPhoneNumber shows %s as %s', (digits, expectedText) => {
  expect(formatPhoneNumber(digits)).toBe(expectedText);
});

it.each([
  ['12 Oak St', null, '12 Oak St'],
  ['12 Oak St', 'Apt 2', '12 Oak St, Apt 2'],
  ['12 Oak St', '2B', '12 Oak St, Unit 2B'],
  ['12 Oak St', 'Garage', '12 Oak St, Garage'],
  [null, '2B', 'No address yet'],
])('formatAddress joins %j and %j', (street, unit, expectedText) => {
  expect(formatAddress({ street, unit })).toBe(expectedText);
});

it.each([
  [0.1, '0 ft'],
  [6, '20 ft'],
  [304.6, '999 ft'],
  [304.7, '0.2 mi'],
  [5_000, '3.1 mi'],
])('formatDistance shows %d m as %s', (distanceM, expectedText) => {
  expect(formatDistance(distanceM)).toBe(expectedText);
});

it('formatDate and formatDateTime use the local time zone', () => {
  expect(formatDate('2028-06-30')).toBe('Jun 30, 2028');
  expect(formatDateTime(new Date(2028, 5, 30, 0, 5).toISOString())).toBe('Jun 30, 2028, 12:05 AM');
});

it.each([
  [-HOUR_MS, 'just now'],
  [MINUTE_MS - 1, 'just now'],
  [MINUTE_MS, '1 min ago'],
  [HOUR_MS - 1, '59 min ago'],
  [HOUR_MS, '1 hr ago'],
  [DAY_MS, '1 day ago'],
  [8 * DAY_MS - 1, '7 days ago'],
  [8 * DAY_MS, 'Jun 1, 2028'],
])('formatElapsedTime shows an age of %i ms as %s', (ageMs, expectedText) => {
  const date = new Date(2028, 5, 1, 12);
  expect(formatElapsedTime(date.toISOString(), date.getTime() + ageMs)).toBe(expectedText);
});
