import { expect, test } from 'vitest';
import { parseUnitList } from './unitList';

test.each([
  ['', []],
  ['1-3', ['1', '2', '3']],
  [' 9 – 11, ', ['9', '10', '11']],
  ['1 to 2 and 5', ['1', '2', '5']],
  ['a-c', ['A', 'B', 'C']],
  ['2A-2C', ['2A', '2B', '2C']],
  ['A-1 - A-2', ['A-1', 'A-2']],
  ['Lot 08-10', ['Lot 08', 'Lot 09', 'Lot 10']],
  ['101-102; 201-202, Rear', ['101', '102', '201', '202', 'Rear']],
  ['1-2, Apt 2, #1', ['1', '2']],
  ['2-B', ['2-B']],
  ['B-2', ['B-2']],
  ['In-law', ['In-law']],
])('parses %j', (text, units) => {
  expect(parseUnitList(text)).toEqual({ units });
});

test.each([
  ['24-1', 'Put the lower unit first in “24-1”.'],
  ['1-999999999999', 'Enter up to 200 units at a time.'],
  ['1-150, 201-300', 'Enter up to 200 units at a time.'],
])('refuses %j', (text, error) => {
  expect(parseUnitList(text)).toEqual({ units: [], error });
});
