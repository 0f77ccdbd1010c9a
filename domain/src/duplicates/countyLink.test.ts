import { expect, it } from 'vitest';
import { createProfile, type RecordOverrides } from '../../../test/support/data/matchRecords';
import { createPointLinker, createPointProfile, findIntendedAddress } from './countyLink';

const OTHER_TOWN = { municipalityId: 'east-alder' };
const DEFAULT_PIN = { locationSource: 'municipality_center' } as const;

const POINTS = Object.entries<RecordOverrides>({
  1: {},
  2: { eastM: 60 },
  3: { ...OTHER_TOWN, eastM: 4_000 },
  4: { street: '70 Orchard Ave', eastM: 200 },
  5: { street: '5 Mill St', unit: 'Apt 1' },
  6: { street: '5 Mill St', unit: 'Apt 2' },
  7: { street: 'Route 2' },
  8: { ...OTHER_TOWN, street: '9 Quarry Rd', eastM: 4_000 },
  9: { ...OTHER_TOWN, street: '70 Orchard St', eastM: 4_000 },
  10: { street: '3 5th St' },
}).map(([addressPointId, overrides]) => {
  const { street, unit, municipalityId, lat, lng } = createProfile('', overrides).record;
  const point = { addressPointId, street: street!, unit, municipalityId, lat: lat!, lng: lng! };
  return createPointProfile({ ...point, postalCode: null, structureValue: 100 });
});

it.each<[string, RecordOverrides, number | null]>([
  ['another spelling', { street: '12 main street' }, 1],
  ['the nearer of two points of an address', { eastM: 50 }, 2],
  ['the chosen one of two points of an address', { eastM: 50, addressPointId: '1' }, 1],
  ['a distant point in its municipality', { street: '70 Orchard Ave', eastM: 9_000 }, 4],
  ['a point across a boundary', { ...OTHER_TOWN, street: '70 Orchard Ave', eastM: 699 }, 4],
  [
    'no distant point of another town',
    { ...OTHER_TOWN, street: '70 Orchard Ave', eastM: 701 },
    null,
  ],
  ['the point at its pin when the municipality is wrong', OTHER_TOWN, 1],
  ['the point of its municipality without a position', { ...OTHER_TOWN, ...DEFAULT_PIN }, 3],
  ['its unit', { street: '5 Mill St #2' }, 6],
  ['its building when the list lacks its unit', { unit: 'Apt 2' }, 1],
  ['no other unit', { street: '5 Mill St' }, null],
  ['no similar street', { street: '12 Mian St' }, null],
  ['no street without a number', { street: 'Route 2' }, null],
])('links a record to %s', (_name, fields, expectedId) => {
  for (const points of [POINTS, POINTS.toReversed()])
    expect(createPointLinker(points)(createProfile('a', fields))).toBe(expectedId);
});

it.each<[string, RecordOverrides, string | undefined]>([
  ['a typo', { street: '12 Mian St' }, '1'],
  ['a missing suffix without a position', { ...DEFAULT_PIN, street: '70 Orchard' }, '4'],
  ['a wrong suffix, before the same address elsewhere', { street: '70 Orchard St' }, '4'],
  ['an address of another town', { street: '9 Quarry Road' }, '8'],
  ['a typo with a unit', { street: '5 Mil St', unit: '2' }, '6'],
  ['nothing for a listed address', {}, undefined],
  ['nothing for an unlisted unit', { street: '5 Mill St', unit: '9' }, undefined],
  ['nothing for an unlisted number', { street: '14 Main St' }, undefined],
  ['nothing for the next numbered street', { street: '3 6th St' }, undefined],
])('suggests a correction: %s', (_name, fields, expectedId) => {
  expect(findIntendedAddress(createProfile('a', fields), POINTS)?.addressPointId).toBe(expectedId);
});

it.each<[RecordOverrides, string]>([
  [{ street: '12 Mian St', unit: 'Apt 2' }, 'Apt 2'],
  [{ street: '12 Mian St #2' }, '2'],
])('keeps the unit of %o in a correction', (fields, unit) => {
  expect(findIntendedAddress(createProfile('a', fields), POINTS)).toMatchObject({
    street: '12 Main St',
    unit,
    structureValue: null,
  });
});
