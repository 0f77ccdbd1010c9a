import { expect, test } from 'vitest';
import { toFileName } from './fileNames';

test.each([
  ['12 1/2 Peña St., Apt #2', '12 1-2 Peña St, Apt #2'],
  ['5 Nguyễn Huệ'.normalize('NFD'), '5 Nguyễn Huệ'],
  ['../../photos\\C:"a"\r\nb', 'photos C a b'],
  ['=SUM(A1)', 'SUM(A1)'],
  ['Nul', 'Nul_'],
  ['***', 'Unnamed'],
  ['ễ'.repeat(300), 'ễ'.repeat(40)],
])('%j becomes one safe path segment', (text, expected) => {
  expect(toFileName(text)).toBe(expected);
});
