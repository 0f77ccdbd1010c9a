import { expect, test } from 'vitest';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

test.each([
  ['2024-07-10 12:00:00+00', '2024-07-10T12:00:00.000Z'],
  ['2024-07-10 12:00:00.5+00', '2024-07-10T12:00:00.500Z'],
  ['2024-07-10 12:00:00.012999+00', '2024-07-10T12:00:00.012Z'],
  ['2024-07-10 22:00:00.25-04', '2024-07-11T02:00:00.250Z'],
  ['1000-01-01 00:00:00+00', '1000-01-01T00:00:00.000Z'],
])('reads the timestamp %s as %s', async (text, expected) => {
  const { rows } = await server.pool.query('SELECT $1::timestamptz AS time', [text]);
  expect(rows).toEqual([{ time: expected }]);
});
