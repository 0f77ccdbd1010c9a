import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEARCH_CASES, SEARCH_RECORDS } from '../../../test/support/data/searchCases';
import { filterBySearch, parseSearchTerms } from './searchTerms';
import { buildNameSearchText, buildSearchText } from './searchText';

function findNames(query: string) {
  const entries = Object.entries(SEARCH_RECORDS);
  return filterBySearch(entries, query, ([, fields]) => buildSearchText(fields)).map(
    ([name]) => name,
  );
}

test.for(SEARCH_CASES)('$query finds $expectedNames', ({ query, expectedNames }) => {
  expect(findNames(query)).toEqual(expectedNames);
});

test.for(Object.entries(SEARCH_RECORDS))(
  '%s is found after each keystroke of its street or name',
  ([name, fields]) => {
    const street = fields.street.replace(/ (#|Apt).*/, '');
    for (const text of [street, 'contactName' in fields ? fields.contactName : '']) {
      for (let length = 0; length <= text.length; length++)
        expect(findNames(text.slice(0, length)), text.slice(0, length)).toContain(name);
    }
  },
);

test.for([
  ['St. Albans city', 'saint albans'],
  ['Saint Johnsbury', 'St Johns'],
  ['La Grange', 'lagrange'],
  ['Zoë Adler zoe.adler@example.org', 'zoe.adler@exam'],
])('the name %s is found by %s', ([name, query]) => {
  expect(filterBySearch([name!, 'Barre'], query!, buildNameSearchText)).toEqual([name]);
});

test('no query gives a wildcard of LIKE or a NUL', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      const substrings = parseSearchTerms(query).flatMap(term => term.substrings);
      expect([...substrings.join('')].filter(character => '%_\\\0'.includes(character))).toEqual(
        [],
      );
    }),
  );
});
