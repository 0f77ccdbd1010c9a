import { expect, it } from 'vitest';
import { proposeStructure } from './proposeStructure';

it.each([
  ['Single Family Dwelling', 1, 'House', 'residential', 'single_family'],
  ['SINGLE-FAMILY RESIDENTIAL', null, 'House', 'residential', 'single_family'],
  ['Single Family Dwelling', 2, 'Home', 'residential', null],
  ['Mobile Home', 1, 'Mobile home', 'residential', 'manufactured'],
  ['Multi-Family Complex', 1, 'Apartments', 'residential', 'multi_family'],
  ['Residential', 6, 'Apartments', 'residential', 'multi_family'],
  ['RESIDENTIAL LOW DENSITY', null, 'Home', 'residential', null],
  ['Accessory Building', null, 'Outbuilding', 'residential', 'outbuilding'],
  ['Manufacturing Facility', 1, 'Business', 'business', null],
  ['Commercial Farm', 1, 'Farm', 'agricultural', null],
  ['City / Town Office', 1, 'Public building', 'public_infrastructure', null],
  ['Court House', 1, 'Public building', 'public_infrastructure', null],
])('reads "%s" with %s units as %s', (siteType, unitCount, label, structureType, dwellingType) => {
  expect(proposeStructure({ siteType, unitCount })).toEqual({ label, structureType, dwellingType });
});

it.each([
  null,
  '210',
  'Residential / Mixed Use',
  'COMMERCIAL W/RESIDENCE',
  'Vacant residential',
  'Non-residential',
  'Mobile Home Park',
  'Campground / RV Park',
  'Religious / Spiritual Facility',
])('proposes nothing for "%s"', siteType => {
  expect(proposeStructure({ siteType, unitCount: 3 })).toBeNull();
});
