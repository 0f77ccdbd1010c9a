import { describe, expect, it } from 'vitest';
import { measureMatching, readHousePositions } from '../../../test/support/photoWalks';
import { hasTestData } from '../../../test/support/testData';
import { MINUTE_MS } from '../durations';
import { offsetPosition } from '../geography/position';
import { matchPhotos, type PhotoCapture, type Visit } from './photoMatching';
import { groupPhotosBySite } from './photoSites';

const ORIGIN = { lat: 44.2, lng: -72.5 };

function getPosition(eastM: number | null) {
  return eastM === null ? null : offsetPosition(ORIGIN, eastM, 0);
}

function createVisit(
  id: string,
  eastM: number | null,
  startMinute: number,
  endMinute: number,
): Visit {
  return {
    assessmentId: id,
    position: getPosition(eastM),
    startMs: startMinute * MINUTE_MS,
    endMs: endMinute * MINUTE_MS,
  };
}

function createPhoto(eastM: number | null, minute: number | null): PhotoCapture {
  return { position: getPosition(eastM), takenAtMs: minute === null ? null : minute * MINUTE_MS };
}

const STREET = [
  createVisit('a', 0, 0, 6),
  createVisit('b', 20, 7, 13),
  createVisit('c', 120, 15, 22),
];

describe('matchPhotos', () => {
  it.each([
    ['by position and time', createPhoto(2, 3), 'proposed', ['a']],
    ['by time when GPS error puts it at the neighbor', createPhoto(16, 3), 'proposed', ['a']],
    ['by time alone', createPhoto(null, 10), 'proposed', ['b']],
    ['by position alone', createPhoto(125, null), 'proposed', ['c']],
    ['from a return on the next day', createPhoto(120, 24 * 60), 'proposed', ['c']],
    ['between two houses without a time', createPhoto(9, null), 'unclear', ['a', 'b']],
    ['between two visits without a position', createPhoto(null, 6.45), 'unclear', ['a', 'b']],
    ['far from every assessment', createPhoto(900, 3), 'none', []],
    ['hours after every visit without a position', createPhoto(null, 300), 'none', []],
    ['without metadata', createPhoto(null, null), 'none', []],
  ])('classifies a photo %s', (_description, photo, expectedOutcome, expectedIds) => {
    const [match] = matchPhotos([photo], STREET);
    expect(match!.outcome).toBe(expectedOutcome);
    expect(match!.assessmentIds.slice(0, Math.max(1, expectedIds.length))).toEqual(expectedIds);
  });

  it('infers the camera clock error from the batch', () => {
    const visits = [0, 1, 2, 3].map(index =>
      createVisit(`${index}`, index * 80, index * 5, index * 5 + 5),
    );
    const clockErrorMinutes = 1.5;
    const photosWithPosition = visits.flatMap((_, index) =>
      [0.1, 4.9].map(minute => createPhoto(index * 80, index * 5 + minute + clockErrorMinutes)),
    );
    const photoWithoutPosition = createPhoto(null, 4 + clockErrorMinutes);
    const [match] = matchPhotos([photoWithoutPosition, ...photosWithPosition], visits);
    expect(match).toMatchObject({ outcome: 'proposed', assessmentIds: { 0: '0' } });
  });

  it('does not extend a visit over the day when its form was submitted at night', () => {
    const visits = [createVisit('late', 0, 0, 600), createVisit('next', 20, 8, 14)];
    const matches = matchPhotos([createPhoto(null, 11), createPhoto(null, 200)], visits);
    expect(matches.map(match => match.assessmentIds[0])).toEqual(['next', undefined]);
  });

  it('matches an assessment without a pin by time', () => {
    const [match] = matchPhotos([createPhoto(500, 3)], [createVisit('manual', null, 0, 6)]);
    expect(match).toEqual({ outcome: 'proposed', assessmentIds: ['manual'] });
  });

  it.skipIf(!hasTestData)('meets the accuracy targets on walks over real address points', () => {
    for (const houses of Object.values(readHousePositions())) {
      const result = measureMatching(houses, {
        walkCount: 15,
        clockErrorScope: 'walk',
        fractionWithoutPosition: 0.2,
      });
      expect(result.precision).toBeGreaterThanOrEqual(0.98);
      expect(result.coverage).toBeGreaterThanOrEqual(0.85);
    }
  });
});

describe('groupPhotosBySite', () => {
  it('groups nearby photos at their mean position', () => {
    const sites = groupPhotosBySite([0, 200, 10].map(eastM => ({ position: getPosition(eastM)! })));
    expect(sites.map(site => site.photos.length)).toEqual([2, 1]);
    expect(sites[0]!.position.lng).toBeCloseTo(getPosition(5)!.lng, 8);
  });
});
