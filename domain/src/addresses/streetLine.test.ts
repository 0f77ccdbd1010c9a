import { expect, test } from 'vitest';
import { normalizeAddress } from './normalizeAddress';
import { getStreetNameKey, getStreetSide, splitStreetLine } from './streetLine';

test.each([
  ['12', 'Main St', 'even'],
  ['13A', 'N Main St', 'odd'],
  ['13 1/2', 'Main St', 'odd'],
  ['12 A', 'Canal St', 'even'],
  ['12', 'E Main St', 'even'],
  ['34-17', '82nd St', 'odd'],
  ['731-2', 'Elm St', 'odd'],
  ['W180 N8085', 'Town Hall Rd', 'odd'],
  ['1200', 'VT Route 14', 'even'],
])('splits %s from %s, on the %s side', (number, name, side) => {
  const line = `${number} ${name}`;
  expect(splitStreetLine(line)).toEqual({ number, name });
  expect(getStreetSide(normalizeAddress(line).houseNumber!)).toBe(side);
});

test('a street has one key for all spellings, and a similar name has another', () => {
  const getKey = (line: string) => getStreetNameKey(normalizeAddress(line));
  expect(getKey('1 North Main Street')).toBe(getKey('12E N Main St'));
  const lines = ['1 N Main St', '1 S Main St', '1 Main St', '1 VT Route 2', '1 US Route 2'];
  expect(new Set(lines.map(getKey)).size).toBe(lines.length);
});
