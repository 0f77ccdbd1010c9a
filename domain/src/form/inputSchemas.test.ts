import { describe, expect, it } from 'vitest';
import {
  countInputSchema,
  depthInputSchema,
  formatPhoneInput,
  moneyInputSchema,
  percentInputSchema,
} from './inputSchemas';

describe('moneyInputSchema', () => {
  it.each([
    ['$200,000', 20_000_000],
    ['200000.50', 20_000_050],
    [' $ 1,234,567.8 ', 123_456_780],
    ['200\u00a0000', 20_000_000],
    ['２００', 20_000],
    ['200,000 USD', 20_000_000],
    ['200k', 20_000_000],
    ['$1.25M', 125_000_000],
    ['19.99', 1_999],
    ['200.', 20_000],
    ['.5', 50],
    ['0', 0],
    ['', null],
    ['  ', null],
  ])('parses %j', (text, expectedCents) => {
    expect(moneyInputSchema.parse(text)).toBe(expectedCents);
  });

  it.each([
    '200.000',
    '200.000,50',
    '1,5',
    '20,00',
    '0,500',
    '-5',
    '(500)',
    '1e5',
    '€5',
    '$',
    'n/a',
  ])('rejects %j and shows the expected notation', text => {
    expect(moneyInputSchema.safeParse(text).error?.issues[0]?.message).toContain('200,000.50');
  });
});

describe('percentInputSchema', () => {
  it.each(['50', '50%', ' 50 % ', '50.0', '50 percent'])('parses %j', text => {
    expect(percentInputSchema.parse(text)).toBe(50);
  });

  it.each(['%', 'half', '40-50', '-1'])('rejects %j', text => {
    expect(percentInputSchema.safeParse(text).success).toBe(false);
  });
});

describe('depthInputSchema', () => {
  it.each(['30', '30 in', '30"', '30″', '2 ft 6 in', `2' 6"`, '2’6”', '2.5 feet'])(
    'parses %j',
    text => {
      expect(depthInputSchema.parse(text)).toBe(30);
    },
  );

  it.each(['30 cm', 'knee high', 'ft', '-3'])('rejects %j', text => {
    expect(depthInputSchema.safeParse(text).success).toBe(false);
  });
});

describe('countInputSchema', () => {
  it('accepts a thousands separator and rejects an ambiguous one', () => {
    expect(countInputSchema.parse('1,200')).toBe(1_200);
    expect(countInputSchema.safeParse('1.200').success).toBe(false);
  });
});

describe('formatPhoneInput', () => {
  it.each([
    ['8025550142', null],
    ['802.555.0142', null],
    ['+1 (802) 555-0142', null],
    ['1-802-555-0142', null],
    ['(802) 555-0142 ext. 204', '204'],
    ['802-555-0142 x11', '11'],
  ])('formats %j and keeps the extension %j', (text, extension) => {
    expect(formatPhoneInput(text)).toEqual({ numberText: '(802) 555-0142', extension });
  });

  it.each(['', '802 55', '+44 20 7946 0958', 'ask neighbor', '802555014299'])(
    'leaves %j as typed',
    text => {
      expect(formatPhoneInput(text)).toEqual({ numberText: text, extension: null });
    },
  );
});
