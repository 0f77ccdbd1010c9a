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
  const COMPLETE_NUMBERS = ['8025550142', '802.555.0142', '+1 (802) 555-0142', '1-802-555-0142'];

  it.each(COMPLETE_NUMBERS)('formats %j when it is pasted', text => {
    expect(formatPhoneInput(text)).toBe('(802) 555-0142');
  });

  it.each(COMPLETE_NUMBERS)('formats %j when it is typed one character at a time', text => {
    const typedText = [...text].reduce((value, key) => formatPhoneInput(value + key), '');
    expect(typedText).toBe('(802) 555-0142');
  });

  it('removes one digit with each backspace', () => {
    let text = '(802) 555-0142';
    for (let digitCount = 9; digitCount >= 0; digitCount--) {
      text = formatPhoneInput(text.slice(0, -1));
      expect(text.replace(/\D/g, '')).toBe('8025550142'.slice(0, digitCount));
    }
  });

  it.each(['802-555-0142 x12', '+44 20 7946 0958', 'ask neighbor', '802555014299'])(
    'leaves %j as typed',
    text => {
      expect(formatPhoneInput(text)).toBe(text);
    },
  );
});
