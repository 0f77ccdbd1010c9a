import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { compareStreets } from './compareStreets';
import { splitAddressLine, toTitleCase } from './formatSourceAddress';
import { getAddressSortKey, normalizeAddress } from './normalizeAddress';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

function getKeys(street: string, unit: string | null = null): [string, string] {
  const { streetKey, unitKey } = normalizeAddress(street, unit);
  return [streetKey, unitKey];
}

describe('normalizeAddress', () => {
  it.each([
    [
      '12 N Main St',
      '12 north main street',
      '  12,  N. Main St. ',
      '012 N MAIN STR',
      '#12 N Main St',
    ],
    ['5 NE 21st Ave', '5 N.E. Twenty-First Avenue', '5 Northeast 21 Av'],
    ['100 US Route 2', '100 U.S. 2', '100 Route #2', '100 Rte 2', '100 Hwy 2', '100 US-2'],
    ['100 VT Route 14 N', '100 Vermont Route 14 North', '100 State Hwy 14N', '100 SR 14 N'],
    ['9 CR 11', '9 County Road 11', '9 Co. Rd. 11', '9 Coutny Road 11'],
    ['9 Twp 33', '9 Township Road 33', '9 TR 33'],
    ['7 St. Paul St', '7 Saint Paul Street'],
    ['7 Mt Vernon Ter', '7 Mount Vernon Terrace'],
    ['12½ Oak St', '12 1/2 Oak St', '12-1/2 Oak St'],
    ['12A Oak St', '12 A Oak St', '12-a Oak St'],
    ['1234-1236 Oak St', '1234–36 Oak St', '1234 - 1236 Oak St', '1234 & 1236 Oak St'],
    ["3 O'Peña Rd", '3 O’Pena Road', '3 O Pena Rd'],
    ['8 Spring Hill Rd Ext', '8 Spring Hl Road Extension'],
    ['4 MLK Jr Blvd', '4 Martin Luther King, Jr. Boulevard'],
    ['985 Cox Ave SW', '985 Cox Ave., S.W., Atlanta, GA 30310'],
    [
      '35 Court House Rd',
      '35 COURT HOUSE RD ST HELENA CA 94574',
      '35 Court House Rd, Napa, CA 94558',
    ],
    ['W180N8085 Town Hall Rd', 'W180 N8085 Town Hall Road'],
  ])('gives one key to the spellings of %s', (firstChoices, ...others) => {
    for (const other of others) expect(getKeys(other), other).toEqual(getKeys(firstChoices));
  });

  it.each([
    ['12 Oak St', '12A Oak St'],
    ['12 Oak St', '12 A Oak St'],
    ['12 Oak St', '12 1/2 Oak St'],
    ['12 Oak St', '12 Oak Ct'],
    ['12 N Main St', '12 S Main St'],
    ['100 Route 2', '100 Route 302'],
    ['100 Route 2', '100 Old Route 2'],
    ['100 Route 11', '100 County Road 11'],
    ['12 E St', '12 East St'],
    ['1 23rd St', '12 3rd St'],
    ['8 Spring Hill Rd', '8 Spring Rd'],
    ['2010 W Avenue K', '2010 W Avenue L'],
  ])('distinguishes %s from %s', (left, right) => {
    expect(normalizeAddress(left).streetKey).not.toBe(normalizeAddress(right).streetKey);
  });

  it.each(['Route 2', '0 Route 2', '5th Ave', 'I-89', ''])(
    'finds no house number in "%s"',
    street => {
      expect(normalizeAddress(street).houseNumber).toBeNull();
    },
  );

  it.each([
    ['12 Oak St', 'Apt 2-B'],
    ['12 Oak St', '#02b'],
    ['12 Oak St Unit 2B', null],
    ['12 Oak St #2B', 'Apt. 2B'],
    ['12 Oak St 2B', null],
    ['12 Oak St, 2B, Barre, VT 05641', null],
    ['12 Oak St Apt 2B Barre VT 05641', null],
    ['Apt 2B, 12 Oak St', null],
  ])('reads the unit of "%s" with unit %s', (street, unit) => {
    expect(getKeys(street, unit)).toEqual(['12 OAK ST', '2 B']);
  });

  it.each([
    '12 Front St',
    '12 Lake Front',
    '12 Old Lot 5 Rd',
    '12 No 10 Pond Rd',
    '12 County Road 5',
  ])('finds no unit in %s', street => expect(normalizeAddress(street).unitKey).toBe(''));

  it('reads a fraction stored as the unit as part of the house number', () => {
    expect(getKeys('12 Oak St', '1/2')).toEqual(getKeys('12 1/2 Oak St'));
  });

  it('bounds the key of text that Unicode normalization expands', () => {
    expect(normalizeAddress('\ufdfa'.repeat(300)).streetKey.length).toBeLessThanOrEqual(600);
  });

  it('sorts by street, then by house number and unit as numbers', () => {
    const lines = ['9 Elm St', '10 Elm St', '10 Elm St #2', '10 Elm St #10', '1 Oak St'];
    const sortKeys = lines.map(line => getAddressSortKey(normalizeAddress(line)));
    expect([...sortKeys].sort()).toEqual(sortKeys);
  });
});

describe('normalizeAddress properties', () => {
  const PART_SPELLINGS = [
    [[''], ['N', 'N.', 'North'], ['SW', 'S.W.', 'Southwest']],
    [
      ['Main'],
      ['St Paul', 'Saint Paul'],
      ['Mt. Hope', 'Mount Hope'],
      ['3rd', 'Third'],
      ['Spring Hill'],
      ['McKay', 'Mc Kay'],
    ],
    [
      ['St', 'St.', 'Street'],
      ['Ave', 'Av', 'Avenue'],
      ['Ct', 'Court'],
      ['Ter', 'Terrace'],
    ],
    [[''], ['Apt 2', '#2', ', Unit 2'], ['Lot 14B', 'lot 14-b']],
  ];
  const choices = fc.array(fc.nat(), { minLength: 4, maxLength: 4 });
  const addresses = fc.tuple(
    fc.integer({ min: 1, max: 99_999 }),
    ...PART_SPELLINGS.map(parts => fc.constantFrom(...parts)),
  );
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc
      .array(
        fc.constantFrom(
          ...'12 0 1/2 - # , N St Apt Route Rd Floor VT 05641 A constructor'.split(' '),
        ),
      )
      .map(words => words.join(' ')),
  );

  function spellAddress([number, ...parts]: [number, ...string[][]], indexes: number[]): string {
    return [
      number,
      ...parts.map((spellings, index) => spellings[indexes[index]! % spellings.length]),
    ].join(' ');
  }

  it('ignores spelling, letter case and spacing', () => {
    fc.assert(
      fc.property(addresses, choices, choices, (address, firstChoices, secondChoices) => {
        const retyped = spellAddress(address, secondChoices).toLowerCase().replace(/ /g, ' \u00a0');
        expect(getKeys(retyped)).toEqual(getKeys(spellAddress(address, firstChoices)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives different keys to addresses that differ in any part', () => {
    fc.assert(
      fc.property(
        addresses,
        addresses,
        choices,
        ([number, ...parts], [, ...otherParts], indexes) => {
          fc.pre(parts.some((part, index) => part !== otherParts[index]));
          expect(getKeys(spellAddress([number, ...parts], indexes))).not.toEqual(
            getKeys(spellAddress([number, ...otherParts], indexes)),
          );
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('gives storable keys for any text, and compares symmetrically', () => {
    fc.assert(
      fc.property(anyText, anyText, (leftText, rightText) => {
        const [left, right] = [normalizeAddress(leftText, rightText), normalizeAddress(rightText)];
        expect(left.streetKey + left.unitKey).not.toMatch(/[\p{Cc}\p{Cs}]/u);
        expect(compareStreets(left.street, right.street)).toBe(
          compareStreets(right.street, left.street),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('compareStreets', () => {
  it.each([
    ['Maple Terrce', 'Maple Ter', 'similar'],
    ['Gardner Lnae', 'Gardner Ln', 'similar'],
    ['Mian St', 'Main Street', 'similar'],
    ['Nroth Main St', 'N Main St', 'similar'],
    ['Main', 'N Main St', 'similar'],
    ['Main St N', 'N Main St', 'similar'],
    ['Spring Hill', 'Spring Hill Rd', 'similar'],
    ['Fair Rad', 'Fair Rd', 'similar'],
    ['Scond', 'Second St', 'similar'],
    ['N Main St', 'S Main St', 'distinct'],
    ['Oak St', 'Oak Ct', 'distinct'],
    ['Silverado Trl', 'Silverado Rd', 'distinct'],
    ['Route 2', 'Route 302', 'distinct'],
    ['Route 12', 'Route 12A', 'distinct'],
    ['US Route 2', 'VT Route 2', 'distinct'],
    ['11th St', '12th St', 'distinct'],
    ['Avenue B', 'Avenue C', 'distinct'],
    ['Northfield Rd', 'Southfield Rd', 'unrelated'],
    ['Oak St', 'Elm St', 'unrelated'],
  ])('rates %s and %s as %s', (left, right, relation) => {
    expect(compareStreets(normalizeAddress(left).street, normalizeAddress(right).street)).toBe(
      relation,
    );
  });
});

describe('source addresses', () => {
  it.each([
    '31 Onward St',
    "12A O'Neil St NW",
    '100 VT Route 14',
    '5 W 21st Ct',
    '8 McKay Rd',
    '9 CR 11',
  ])('restores the letter case of %s', street => {
    expect(toTitleCase(street.toUpperCase())).toBe(street);
    expect(toTitleCase(street.toLowerCase())).toBe(street);
  });

  it.each([
    ['12 Oak St Apt 2, Barre, VT 05641', '12 Oak St', 'Apt 2'],
    ['12 Oak St #2', '12 Oak St', '#2'],
    ['12 Oak St N Barre VT 05641', '12 Oak St N', ''],
  ])('splits %s', (line, street, unit) => {
    expect(splitAddressLine(line)).toEqual({ street, unit });
  });
});
