import { describe, expect, it } from 'vitest';
import { offsetPosition, type PinFields } from '../geography/position';
import { getPhotoNotices } from './photoNotices';

const PIN = { lat: 44.2, lng: -72.5, locationSource: 'gps' } as const satisfies PinFields;
const START_DATE = '2026-07-10';
const LOCAL_MIDNIGHT = new Date(2026, 6, 10);

function createPhoto(distanceM: number, takenAt = LOCAL_MIDNIGHT) {
  return { ...offsetPosition(PIN, distanceM, 0), takenAt: takenAt.toISOString() };
}

describe('getPhotoNotices', () => {
  it('accepts a photo near the pin from the first minute of the incident', () => {
    expect(getPhotoNotices(createPhoto(99), PIN, START_DATE)).toEqual([]);
  });

  it('reports the distance and the date', () => {
    const photo = createPhoto(240, new Date(LOCAL_MIDNIGHT.getTime() - 1));
    expect(getPhotoNotices(photo, PIN, START_DATE).map(notice => notice.message)).toEqual([
      'Taken 787 ft from the pin.',
      'Taken on Jul 9, 2026, before the incident began.',
    ]);
  });

  it('ignores distance for a default pin or a photo without a position', () => {
    const defaultPin = { ...PIN, locationSource: 'municipality_center' } as const;
    expect(getPhotoNotices(createPhoto(5_000), defaultPin, null)).toEqual([]);
    expect(getPhotoNotices({ ...createPhoto(0), lat: null, lng: null }, PIN, null)).toEqual([]);
  });
});
