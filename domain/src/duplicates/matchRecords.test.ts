import { expect, it } from 'vitest';
import { createProfile, type RecordOverrides } from '../../../test/support/matchRecords';
import { createMatchFinder } from './findMatches';
import { getSearchKeys } from './matchKeys';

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

it('searches a bounded number of keys at a pole', () => {
  expect(getSearchKeys([createProfile('a', { lat: 90 })]).cellKeys.length).toBeLessThan(30);
});
