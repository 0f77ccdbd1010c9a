import { expect, it } from 'vitest';
import type { Incident } from '../incidents';
import type { Municipality } from '../municipalities';
import { findCenterQuestion, findStartDateQuestion } from './adminConfirmations';

const NOW_MS = Date.parse('2027-07-10T12:00:00Z');
const BARRE = { lat: 44.2, lng: -72.5 } as Municipality;

it.each([
  [44.26, 72.58, [], 'Did you mean the longitude -72.58?'],
  [-72.58, 44.26, [BARRE], 'outside the United States'],
  [34.26, -82.58, [BARRE], 'from your nearest municipality'],
])('questions the center %d, %d', (lat, lng, municipalities, expected) => {
  expect(findCenterQuestion({ lat, lng }, municipalities)?.message).toContain(expected);
});

it.each([
  ['Montpelier', 44.26, -72.58],
  ['Hagåtña', 13.47, 144.75],
  ['Ponce', 18.01, -66.61],
  ['Pago Pago', -14.28, -170.7],
])('accepts the center of %s', (_name, lat, lng) => {
  expect(findCenterQuestion({ lat, lng }, [])).toBeNull();
});

it.each([
  ['2072-07-10', true],
  ['1927-07-10', true],
  ['2027-07-14', false],
  ['2023-07-10', false],
])('questions the start date %s: %s', (startDate, expected) => {
  expect(findStartDateQuestion({ startDate }, undefined, NOW_MS) !== null).toBe(expected);
  expect(findStartDateQuestion({ startDate }, { startDate } as Incident, NOW_MS)).toBeNull();
});
