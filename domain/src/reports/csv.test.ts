import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { encodeCsvRows } from './csv';
import type { CellType, CellValue } from './table';

function encodeValue(value: CellValue, type: CellType): string {
  return encodeCsvRows([{ header: 'Value', type, getCell: () => value }], [null]);
}

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1+1', '\t=1', '\r=1'])(
  '%j is not written as a formula',
  text => {
    expect(parse(encodeValue(text, 'text'))).toEqual([[`'${text}`]]);
  },
);

test('a formula after a semicolon stays in its cell where the semicolon is the delimiter', () => {
  expect(parse(encodeValue('a;=1+1', 'text'), { delimiter: ';' })).toEqual([['a;=1+1']]);
});

test('any other text is read back unchanged', () => {
  const unit = fc.constantFrom('a', 'ễ', '"', ',', ';', '\n', '\r', '\\', ' ', '=');
  fc.assert(
    fc.property(fc.string({ unit }), suffix => {
      expect(parse(encodeValue(`a${suffix}`, 'text'))).toEqual([[`a${suffix}`]]);
    }),
    { seed: 1 },
  );
});

test.each<[CellValue, CellType, string]>([
  [-72.5, 'decimal', '-72.5'],
  [9_450_050, 'money', '94500.50'],
  [0, 'money', '0.00'],
  [null, 'money', ''],
])('%j as %s is written as %j', (value, type, expected) => {
  expect(encodeValue(value, type)).toBe(`${expected}\r\n`);
});
