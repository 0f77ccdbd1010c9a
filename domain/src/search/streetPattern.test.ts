import { expect, it } from 'vitest';
import { buildStreetPattern } from './streetPattern';

it.each([
  ['Cani', '12 Cañizal Rd', true],
  ['cañi', '12 CANIZAL RD', true],
  ['Caniz', '12 Can\u0303izal Rd', true],
  ['izal', '12 Can\u0303izal Rd', false],
  ['otar', '3 O’Tarrel Ln', true],
  ["O'Tar", '3 Otarrel Ln', true],
  ['Tarrel', "3 O'Tarrel Ln", true],
  ['delac', '4 De La Cruz Ave', true],
  ['de la c', '4 DeLaCruz Ave', true],
  ['st johns', '8 St. John’s Rd', true],
  ['Aero', '5 Ærø Way', true],
  ['7 1/2 el', '7 1/2 Elm St', true],
  ['9 El', '19 Elm St', false],
  ['1 2', '12 Elm St', false],
  ['(e.*m', '12 Elm St', false],
])('%s in %s: %s', (query, street, isExpected) => {
  expect(new RegExp(buildStreetPattern(query)!, 'i').test(street)).toBe(isExpected);
});

it('has no pattern for a query without a word', () => {
  expect(buildStreetPattern("%'")).toBeNull();
});
