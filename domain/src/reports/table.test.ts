import { expect, test } from 'vitest';
import { formatCell } from './table';

test('a change has a sign unless it is zero', () => {
  const texts = [120_049, -120_050, 0].map(cents =>
    formatCell(cents, { type: 'money', isChange: true }),
  );
  expect(texts).toEqual(['+$1,200', '−$1,201', '$0']);
});

test('an unknown value does not read as zero', () => {
  expect(formatCell(null, { type: 'money' })).toBe('–');
});
