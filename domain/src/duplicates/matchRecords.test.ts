import { expect, it } from 'vitest';
import { createProfile, type RecordOverrides } from '../../../test/support/data/matchRecords';
import { createMatchFinder } from './findMatches';
import { getSearchKeys } from './matchKeys';
import { canBeSameProperty, hasConflict } from './matchRecords';

const OTHER_TOWN = { municipalityId: 'east-alder' };
const DEFAULT_PIN = { locationSource: 'municipality_center' } as const;

it.each<[string, RecordOverrides, RecordOverrides, string | undefined]>([
  [
    'one address anywhere in a municipality',
    {},
    { street: '12 main street', eastM: 9_000 },
    'likely same_address',
  ],
  ['one address across a boundary', {}, { ...OTHER_TOWN, eastM: 499 }, 'likely same_address'],
  ['one address in a distant town', {}, { ...OTHER_TOWN, eastM: 501 }, 'possible distant_address'],
  [
    'one address point',
    { addressPointId: '7' },
    { addressPointId: '7', street: 'Route 2', eastM: 900 },
    'likely same_address',
  ],
  ['a typo within 75 m', {}, { street: '12 Mian St', eastM: 74 }, 'likely similar_address'],
  ['a typo beyond 75 m', {}, { street: '12 Mian St', eastM: 76 }, undefined],
  [
    'a range and a number in it',
    { street: '10-14 Main St' },
    { eastM: 60 },
    'likely similar_address',
  ],
  [
    'two hyphenated numbers',
    { street: '12-14 Main St' },
    { street: '12-16 Main St' },
    'possible neighbor',
  ],
  ['no house number within 15 m', {}, { street: 'Main St', eastM: 14.9 }, 'likely same_position'],
  [
    'one house number on two names of a road',
    {},
    { street: '12 Route 14', eastM: 5 },
    'likely same_position',
  ],
  ['a neighbor within 15 m', {}, { street: '14 Main St', eastM: 14.9 }, 'possible neighbor'],
  ['a neighbor beyond 15 m', {}, { street: '14 Main St', eastM: 15.1 }, undefined],
  ['a lettered number', {}, { street: '12 A Main St' }, 'possible neighbor'],
  ['another suffix', {}, { street: '12 Main Ct' }, 'possible neighbor'],
  [
    'two washouts on one road',
    { street: 'Route 2' },
    { street: '0 Route 2', eastM: 40 },
    'possible distant_address',
  ],
  [
    'one unit spelled two ways',
    { unit: 'Apt 2' },
    { street: '12 Main St #2' },
    'likely same_address',
  ],
  ['another unit', { unit: 'Apt 2' }, { unit: 'Apt 3' }, 'possible other_unit'],
  ['another unit beyond 15 m', { unit: 'Lot 2' }, { unit: 'Lot 3', eastM: 40 }, undefined],
  [
    'a house and its barn',
    {},
    { dwellingType: 'outbuilding', eastM: 40 },
    'possible other_structure',
  ],
  ['a house and a shop', {}, { structureType: 'business' }, 'possible other_structure'],
  [
    'a draft without a structure type',
    { structureType: 'business' },
    { structureType: null },
    'likely same_address',
  ],
  ['a confirmed separate unit', {}, { confirmedSeparateIds: ['a'] }, 'possible confirmed_separate'],
  [
    'one photo on two records',
    { photoHashes: ['f0'] },
    { photoHashes: ['f0'], street: '9 Elm St', eastM: 900 },
    'possible same_photo',
  ],
  ['two default pins', DEFAULT_PIN, { ...DEFAULT_PIN, street: 'Elm St' }, undefined],
  ['one address with a default pin', {}, { ...DEFAULT_PIN, eastM: 900 }, 'likely same_address'],
  [
    'a missing suffix without a position',
    {},
    { ...DEFAULT_PIN, street: '12 Main', eastM: 900 },
    'likely similar_address',
  ],
  [
    'a typo when neither has a position',
    DEFAULT_PIN,
    { ...DEFAULT_PIN, street: '12 Mian St' },
    'likely similar_address',
  ],
  [
    'a typo without a position in another town',
    {},
    { ...DEFAULT_PIN, ...OTHER_TOWN, street: '12 Mian St' },
    undefined,
  ],
  ['another suffix without a position', {}, { ...DEFAULT_PIN, street: '12 Main Ct' }, undefined],
  [
    'an entrance and its building',
    { street: '731-3 Hill St' },
    { street: '731 Hill St' },
    'possible neighbor',
  ],
  [
    'a bridge and a culvert',
    { street: 'Mill Rd bridge' },
    { street: 'Mill Rd culvert' },
    'possible neighbor',
  ],
  [
    'one lot of two distant parks',
    { street: 'Lot 2 MN 108' },
    { street: 'MN 108', unit: 'Lot 2', eastM: 76 },
    'possible distant_address',
  ],
  [
    'two county addresses within 15 m',
    { linkedPointId: 1 },
    { linkedPointId: 2, street: '12 N Main St' },
    'possible neighbor',
  ],
  [
    'two county addresses within 75 m',
    { linkedPointId: 1 },
    { linkedPointId: 2, street: '12 N Main St', eastM: 40 },
    undefined,
  ],
  [
    'two county addresses with one chosen point',
    { linkedPointId: 1, addressPointId: '1' },
    { linkedPointId: 2, addressPointId: '1', street: '14 Main St' },
    'possible neighbor',
  ],
  [
    'the county addresses of two towns',
    { linkedPointId: 1 },
    { ...OTHER_TOWN, linkedPointId: 2, eastM: 300 },
    'possible distant_address',
  ],
  [
    'two county points of one address',
    { linkedPointId: 1 },
    { linkedPointId: 2, eastM: 40 },
    'likely same_address',
  ],
  [
    'a county address and its misspelling',
    { linkedPointId: 1 },
    { street: '12 Mian St' },
    'likely similar_address',
  ],
  [
    'two drafts without a location',
    { street: null, lat: null },
    { street: null, lat: null },
    undefined,
  ],
])('rates %s in either order', (_name, leftFields, rightFields, expected) => {
  const profiles = [createProfile('a', leftFields), createProfile('b', rightFields)];
  const findMatches = createMatchFinder(profiles);
  for (const profile of profiles) {
    const [match] = findMatches(profile);
    expect(match && `${match.level} ${match.reason}`).toBe(expected);
  }
});

it.each<[string, RecordOverrides, boolean]>([
  ['another street', { street: '70 Orchard St' }, true],
  ['an unknown structure type', { structureType: null }, true],
  ['another unit', { unit: 'Apt 2' }, false],
  ['its garage', { dwellingType: 'outbuilding' }, false],
])('decides whether a house and %s can be the same property', (_name, fields, expected) => {
  expect(canBeSameProperty(createProfile('a'), createProfile('b', fields))).toBe(expected);
});

it.each<[string, RecordOverrides, boolean]>([
  ['a similar street nearby', { street: '12 N Main St', eastM: 140 }, false],
  ['a similar street across town', { street: '12 N Main St', eastM: 2_000 }, true],
  ['another county address', { street: '12 N Main St', linkedPointId: 2 }, true],
])('decides whether a third record may not join a house with %s', (_name, fields, expected) => {
  const house = createProfile('a', { linkedPointId: 1 });
  expect(hasConflict(house, createProfile('b', fields))).toBe(expected);
});

it('searches a bounded number of keys at a pole', () => {
  expect(getSearchKeys(createProfile('a', { lat: 90 })).cellKeys.length).toBeLessThan(30);
});
