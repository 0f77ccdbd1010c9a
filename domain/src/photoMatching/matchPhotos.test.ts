import { describe, expect, it } from 'vitest';
import {
  measureMatching,
  readHousePositions,
  simulateWalk,
} from '../../../test/support/data/photoWalks';
import { createRandomGenerator } from '../../../test/support/data/random';
import { hasTestData } from '../../../test/support/data/testData';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { offsetPosition } from '../geography/position';
import { correctCaptureTime, describeClockOffset } from './clockOffset';
import {
  listUnassessedAddresses,
  type MatchInput,
  type MatchVisit,
  type PhotoCapture,
} from './matchInputs';
import { matchPhotos } from './matchPhotos';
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
  assessorId = 'dana',
): MatchVisit {
  return {
    assessmentId: id,
    propertyId: id,
    assessorId,
    position: getPosition(eastM),
    startMs: startMinute * MINUTE_MS,
    endMs: endMinute * MINUTE_MS,
  };
}

function createPhoto(eastM: number | null, minute: number | null, offsetMs = 0): PhotoCapture {
  const takenAtMs = minute === null ? null : minute * MINUTE_MS + offsetMs;
  return { position: getPosition(eastM), takenAtMs };
}

const createAddress = (eastM: number) => ({
  addressPointId: `point ${eastM}`,
  ...getPosition(eastM)!,
});

function listProposals(input: MatchInput) {
  return matchPhotos(input).matches.map(({ outcome, targets }) =>
    outcome === 'proposed' ? targets[0]!.id : null,
  );
}

const STREET = [
  createVisit('a', 0, 0, 6),
  createVisit('b', 20, 7, 13),
  createVisit('c', 120, 15, 22),
];
const OTHER_STREET = [createVisit('x', 5_000, 1, 8, 'lee'), createVisit('y', 5_100, 9, 20, 'lee')];
const OWN_LIBRARY = { visits: [...STREET, ...OTHER_STREET], libraryOwnerId: 'dana' };

describe('matchPhotos', () => {
  it.each([
    ['by position and time', createPhoto(2, 3), 'a'],
    ['by time when GPS error puts it at the neighbor', createPhoto(16, 3), 'a'],
    ['by time alone', createPhoto(null, 10), 'b'],
    ['by position alone', createPhoto(125, null), 'c'],
    ['from a return on the next day', createPhoto(120, 24 * 60), 'c'],
    ['between two houses without a time', createPhoto(9, null), null],
    ['between two visits without a position', createPhoto(null, 6.5), null],
    ['far from every assessment', createPhoto(900, 3), null],
    ['hours after every visit without a position', createPhoto(null, 330), null],
    ['without metadata', createPhoto(null, null), null],
  ])('classifies a photo of the own library %s', (_description, photo, expectedId) => {
    expect(listProposals({ ...OWN_LIBRARY, photos: [photo] })).toEqual([expectedId]);
  });

  it('lists the plausible records of an unclear photo', () => {
    const { matches } = matchPhotos({ ...OWN_LIBRARY, photos: [createPhoto(9, null)] });
    expect(matches).toMatchObject([{ outcome: 'unclear', targets: [{ id: 'a' }, { id: 'b' }] }]);
  });

  it("proposes a teammate's four homes, whenever they were photographed", () => {
    const indexes = [0, 1, 2, 3];
    const visits = indexes.map(index =>
      createVisit(`${index}`, index * 20, index * 8, index * 8 + 6, 'lee'),
    );
    const photos = indexes.map(index => createPhoto(index * 20, 400 + index));
    const addresses = [-20, 80].map(createAddress);
    expect(listProposals({ photos, visits, addresses, libraryOwnerId: 'dana' })).toEqual(
      indexes.map(String),
    );
  });

  it("proposes a teammate's home that was photographed during the own walk", () => {
    const visits = [...STREET, createVisit('teammate', 400, -600, -594, 'lee')];
    const photos = [createPhoto(0, 3), createPhoto(120, 18), createPhoto(408, 30)];
    expect(listProposals({ ...OWN_LIBRARY, visits, photos })).toEqual(['a', 'c', 'teammate']);
  });

  it('tells two adjacent county addresses apart', () => {
    const addresses = [580, 600, 620, 640].map(createAddress);
    const photos = [createPhoto(600, 90), createPhoto(620, 91)];
    expect(listProposals({ ...OWN_LIBRARY, photos, addresses })).toEqual([
      'point 600',
      'point 620',
    ]);
  });

  it.each([
    [[createAddress(140)], 'point 140'],
    [null, null],
  ])(
    'does not give a house to its neighbor, submitted 2 minutes earlier',
    (addresses, expectedId) => {
      expect(listProposals({ ...OWN_LIBRARY, photos: [createPhoto(140, 24)], addresses })).toEqual([
        expectedId,
      ]);
    },
  );

  it('pools the positions of a stop between two visits, and extends them to a photo without one', () => {
    const visits = [createVisit('before', 0, 0, 6), createVisit('after', 60, 12, 18)];
    const photos = [20, 18, 32, null, 21].map((eastM, index) => createPhoto(eastM, 8 + index / 2));
    const addresses = [20, 40].map(createAddress);
    expect(listProposals({ ...OWN_LIBRARY, visits, photos, addresses })).toEqual(
      photos.map(() => 'point 20'),
    );
  });

  it("follows the positions when time errors interleave two houses' photos", () => {
    const visits = [createVisit('first', 0, 0, 6), createVisit('second', 40, 6, 12)];
    const photos = [
      createPhoto(0, 1),
      createPhoto(40, 5.6),
      createPhoto(0, 5.9),
      createPhoto(40, 6.1),
      createPhoto(0, 6.4),
      createPhoto(40, 11),
    ];
    expect(listProposals({ ...OWN_LIBRARY, visits, photos })).toEqual(
      photos.map((_, index) => visits[index % 2]!.assessmentId),
    );
  });

  it('does not give a photo without a position to the only house, an hour after its photo', () => {
    const photos = [createPhoto(120, 500), createPhoto(null, 560)];
    expect(listProposals({ ...OWN_LIBRARY, photos })).toEqual(['c', null]);
  });

  it('proposes one record for a property with two visits', () => {
    const visits = [...STREET, { ...createVisit('second', 122, 500, 506, 'lee'), propertyId: 'c' }];
    const { matches } = matchPhotos({ visits, photos: [createPhoto(121, null)] });
    expect(matches).toEqual([{ outcome: 'proposed', targets: [{ kind: 'record', id: 'c' }] }]);
  });

  it('does not extend a visit over the day when its form was submitted at night', () => {
    const visits = [createVisit('late', 0, 0, 600), createVisit('next', 20, 8, 14)];
    const photos = [createPhoto(null, 11), createPhoto(null, 200)];
    expect(listProposals({ ...OWN_LIBRARY, photos, visits })).toEqual(['next', null]);
  });

  it('matches a record without a pin by time', () => {
    const visits = [createVisit('manual', null, 0, 6)];
    expect(listProposals({ ...OWN_LIBRARY, photos: [createPhoto(500, 3)], visits })).toEqual([
      'manual',
    ]);
  });

  it('returns no match without photos or visits', () => {
    expect(matchPhotos({ photos: [], visits: STREET })).toEqual({ matches: [], cameras: [] });
    expect(
      listProposals({ photos: [createPhoto(null, 1), createPhoto(0, 2)], visits: [] }),
    ).toEqual([null, null]);
  });
});

describe('clock offsets', () => {
  const startMinutes = [0, 9, 14, 25, 31, 43, 50, 56];
  const visits = startMinutes.map((minute, index) =>
    createVisit(`${index}`, index * 60, minute, minute + 4),
  );

  it('estimates the offset of each camera from its positions', () => {
    const offsetsMs = [7 * MINUTE_MS, -5 * HOUR_MS, -9 * 365 * DAY_MS];
    const photos = offsetsMs.flatMap(offsetMs =>
      startMinutes.map((minute, index) => ({
        ...createPhoto(index === 3 ? null : index * 60, minute + 1 + (index % 3), offsetMs),
        cameraId: String(offsetMs),
      })),
    );
    matchPhotos({ photos, visits }).cameras.forEach((camera, index) => {
      expect(Math.abs(camera.offsetMs! - offsetsMs[index]!)).toBeLessThan(MINUTE_MS);
      expect(camera).toMatchObject({ assessorIds: ['dana'], questionPhotoIndex: null });
    });
    expect(listProposals({ photos, visits })).toEqual(
      offsetsMs.flatMap(() => visits.map(visit => visit.assessmentId)),
    );
  });

  it('asks for one photo when the batch fits several offsets, and proposes the rest from it', () => {
    const photos = startMinutes.map(minute => createPhoto(null, minute + 2, 1_000 * DAY_MS));
    const input = { photos, visits: [...visits, ...OTHER_STREET] };
    expect(matchPhotos(input).cameras).toMatchObject([{ offsetMs: null, questionPhotoIndex: 4 }]);
    expect(listProposals(input)).toEqual(photos.map(() => null));

    photos[4]!.placedAssessmentId = '4';
    expect(listProposals(input)).toEqual(visits.map(visit => visit.assessmentId));
  });

  it('follows the named assessor when the times fit two walks', () => {
    const route = Array.from({ length: 60 }, (_, index) => createAddress(index * 150));
    const walk = simulateWalk(route, { assessorId: 'dana', startMs: 0 }, createRandomGenerator(1), {
      clockErrorScope: 'walk',
      clockOffset: 'time zone',
      fractionWithoutPosition: 1,
    });
    const copies = walk.visits.map((visit, index) => ({
      ...visit,
      assessorId: 'lee',
      assessmentId: `${index}`,
      propertyId: `${index}`,
    }));
    const input = { photos: walk.photos, visits: [...walk.visits, ...copies] };
    expect(listProposals(input).filter(Boolean)).toEqual([]);
    const proposedIds = new Set(listProposals({ ...input, assessorId: 'dana' }).filter(Boolean));
    expect([...proposedIds]).toEqual(walk.visits.map(visit => visit.assessmentId));
  });

  it.each([
    [40_000, 'Clock is right'],
    [HOUR_MS + 10_000, 'Clock is 1 hour fast'],
    [-65 * MINUTE_MS, 'Clock is 1 hour 5 minutes slow'],
    [-800 * DAY_MS, 'Clock is 2 years 69 days slow'],
  ])('describes an offset of %i ms', (offsetMs, expectedText) => {
    expect(describeClockOffset(offsetMs)).toBe(expectedText);
  });

  it('corrects a capture time only by an offset beyond the error of its estimate', () => {
    const times = [null, 40_000, HOUR_MS].map(offsetMs => correctCaptureTime(DAY_MS, offsetMs));
    expect(times).toEqual([DAY_MS, DAY_MS, DAY_MS - HOUR_MS]);
  });
});

it.skipIf(!hasTestData)('meets the accuracy targets on walks over real address points', () => {
  const { Vermont: houses } = readHousePositions();
  const options = {
    firstSeed: 0,
    walkCount: 8,
    clockErrorScope: 'walk',
    clockOffset: 'day',
  } as const;
  const withPositions = measureMatching(houses, {
    ...options,
    clockErrorScope: 'photo',
    fractionWithoutPosition: 0.2,
  });
  const withoutPositions = measureMatching(houses, { ...options, fractionWithoutPosition: 1 });
  expect(Math.min(withPositions.precision, withoutPositions.precision)).toBeGreaterThanOrEqual(
    0.98,
  );
  expect(withPositions.coverage).toBeGreaterThanOrEqual(0.9);
  expect(withoutPositions.recordedCoverage).toBeGreaterThanOrEqual(0.75);
});

it('lists the county addresses at which no record is, however its street is spelled', () => {
  const createPoint = (eastM: number, street: string, unit: string | null = null) => ({
    ...createAddress(eastM),
    street,
    unit,
  });
  const points = [
    createPoint(0, '10 Elm St'),
    createPoint(20, '12 Elm St'),
    createPoint(40, '14 Elm St', '1'),
    createPoint(41, '14 Elm St', '2'),
    createPoint(9_000, '10 Elm St'),
  ];
  const records = [createPoint(5, '10 elm street'), createPoint(40, '14 Elm St', 'Apt 2')].map(
    point => ({
      ...point,
      addressPointId: null,
      locationSource: 'gps' as const,
    }),
  );
  expect(listUnassessedAddresses(points, records)).toEqual([points[1], points[2], points[4]]);
});

it('groups nearby photos at their mean position', () => {
  const sites = groupPhotosBySite([0, 20, 8].map(eastM => ({ position: getPosition(eastM)! })));
  expect(sites.map(site => site.photos.length)).toEqual([2, 1]);
  expect(sites[0]!.position.lng).toBeCloseTo(getPosition(4)!.lng, 8);
});
