import { expect, test } from 'vitest';
import { toIsoTimestamp } from './toIsoTimestamp';

test.each([
  ['2024-07-10 12:00:00+00', '2024-07-10T12:00:00.000Z'],
  ['2024-07-10 12:00:00.5+00', '2024-07-10T12:00:00.500Z'],
  ['2024-07-10 12:00:00.012999+00', '2024-07-10T12:00:00.012Z'],
  ['2024-07-10 22:00:00.25-04', '2024-07-11T02:00:00.250Z'],
])('converts %s to %s', (text, expected) => {
  expect(toIsoTimestamp(text)).toBe(expected);
});
