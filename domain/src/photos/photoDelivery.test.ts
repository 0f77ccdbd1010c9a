import { expect, it } from 'vitest';
import { countPhotos, formatPhotoDelivery, getUploadRetryDelayMs } from './photoDelivery';

it('backs off for 30 s, 2 min, 10 min and then hourly', () => {
  const delaysSeconds = [1, 2, 3, 4, 9].map(count => getUploadRetryDelayMs(count) / 1_000);
  expect(delaysSeconds).toEqual([30, 120, 600, 3_600, 3_600]);
});

it.each([
  [[], 'No photos'],
  [['a'], '1 photo'],
  [[null], '0 of 1 photo received'],
  [['a', null, 'c'], '2 of 3 photos received'],
])('formats the remote keys %j as "%s"', (remoteKeys, expectedText) => {
  const counts = countPhotos(remoteKeys.map(remoteKey => ({ remoteKey })));
  expect(formatPhotoDelivery(counts)).toBe(expectedText);
});
