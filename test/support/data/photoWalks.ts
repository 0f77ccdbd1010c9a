import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';
import { gunzipSync } from 'node:zlib';
import {
  DAY_MS,
  getDistanceM,
  HOUR_MS,
  matchPhotos,
  MINUTE_MS,
  offsetPosition,
  type MatchInput,
  type MatchTarget,
  type MatchVisit,
  type PhotoCapture,
  type Position,
} from '@aftermark/domain';
import { createRandomGenerator, type RandomGenerator } from './random';
import { getTestDataPath } from './testData';

const HOUSES_PER_WALK = 60;
const WALK_AREA_DEGREES = 0.03;
const GPS_ERROR_M = 8;
const MAX_CLOCK_ERROR_MS = 60_000;
const WALKING_SPEED_M_PER_MS = 1.4 / 1_000;
const MAX_TRAVEL_TIME_MS = 3 * MINUTE_MS;
const TEAM_COUNT = 3;
const MAX_START_DELAY_MS = 30 * MINUTE_MS;
const FRACTION_WITHOUT_RECORD = 1 / 3;
const BURST_DURATION_MS = MINUTE_MS;

const CLOCK_OFFSETS = {
  none: () => 0,
  'time zone': random => random.pickItem([-8, -5, -3, -1, 1, 4, 12]) * HOUR_MS,
  day: random => random.getInteger(-DAY_MS, DAY_MS),
  years: random => -random.getInteger(365 * DAY_MS, 15 * 365 * DAY_MS),
} satisfies Record<string, (random: RandomGenerator) => number>;

export interface WalkOptions {
  /** `photo` draws a new error of up to a minute for each photo, as from cameras without a name. */
  clockErrorScope: 'walk' | 'photo';
  /** Added to that error. */
  clockOffset: keyof typeof CLOCK_OFFSETS;
  fractionWithoutPosition: number;
  /** Each house's photos are taken within one minute, which may begin before its form is opened. */
  hasBursts?: boolean;
}

type House = Position & { addressPointId: string };
type SimulatedPhoto = PhotoCapture & { expectedTarget: MatchTarget };

interface PointFeature {
  geometry: { coordinates: [number, number] } | null;
}

function readCompressedText(fileName: string): string {
  return gunzipSync(readFileSync(getTestDataPath(`address-points/${fileName}`))).toString();
}

function getPositions(features: PointFeature[]): Position[] {
  return features.flatMap(({ geometry }) =>
    geometry ? [{ lat: geometry.coordinates[1], lng: geometry.coordinates[0] }] : [],
  );
}

export function readHousePositions(): Record<'Vermont' | 'Ohio', Position[]> {
  const vermont = JSON.parse(readCompressedText('vt_washington_county_e911.geojson.gz'));
  const ohioLines = readCompressedText('oh_logan_county_openaddresses.ndjson.gz')
    .trim()
    .split('\n');
  return {
    Vermont: getPositions(vermont.features),
    Ohio: getPositions(ohioLines.map(line => JSON.parse(line))),
  };
}

/** Always continues to the nearest house, which it removes from `unvisitedHouses`. */
function planRoute(unvisitedHouses: House[], start: Position): House[] {
  const route: House[] = [];
  const longitudeScale = Math.cos((start.lat * Math.PI) / 180);
  while (route.length < HOUSES_PER_WALK && unvisitedHouses.length > 0) {
    const { lat, lng } = route.at(-1) ?? start;
    const squaredDistances = unvisitedHouses.map(
      house => (house.lat - lat) ** 2 + ((house.lng - lng) * longitudeScale) ** 2,
    );
    const nearestIndex = squaredDistances.indexOf(Math.min(...squaredDistances));
    route.push(...unvisitedHouses.splice(nearestIndex, 1));
  }
  return route;
}

/** GPS error applies per axis, to the pin and to each photo. */
export function simulateWalk(
  route: House[],
  walk: { assessorId: string; startMs: number },
  random: RandomGenerator,
  options: WalkOptions,
) {
  const addGpsError = (position: Position) =>
    offsetPosition(position, random.getGaussian(GPS_ERROR_M), random.getGaussian(GPS_ERROR_M));
  const drawClockErrorMs = () => random.getInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);

  const clockOffsetMs = CLOCK_OFFSETS[options.clockOffset](random);
  const walkClockErrorMs = drawClockErrorMs();
  const visits: MatchVisit[] = [];
  const photos: SimulatedPhoto[] = [];
  let endMs = walk.startMs;
  route.forEach((house, houseIndex) => {
    const travelTimeMs =
      getDistanceM(route[houseIndex - 1] ?? house, house) / WALKING_SPEED_M_PER_MS;
    const startMs = endMs + Math.min(travelTimeMs, MAX_TRAVEL_TIME_MS);
    endMs = startMs + random.getInteger(3 * MINUTE_MS, 10 * MINUTE_MS);
    const id = house.addressPointId;
    const kind = random.getFraction() < FRACTION_WITHOUT_RECORD ? 'address' : 'record';
    if (kind === 'record') {
      const position = addGpsError(house);
      visits.push({ ...walk, assessmentId: id, propertyId: id, position, startMs, endMs });
    }
    const burstStartMs = random.getInteger(startMs - 20_000, endMs - BURST_DURATION_MS);
    for (let photoCount = random.getInteger(2, 6); photoCount > 0; photoCount--) {
      const clockErrorMs =
        options.clockErrorScope === 'walk' ? walkClockErrorMs : drawClockErrorMs();
      const timeMs = options.hasBursts
        ? burstStartMs + random.getInteger(0, BURST_DURATION_MS)
        : random.getInteger(startMs, endMs);
      photos.push({
        expectedTarget: { kind, id },
        takenAtMs: timeMs + clockErrorMs + clockOffsetMs,
        position:
          random.getFraction() < options.fractionWithoutPosition ? null : addGpsError(house),
      });
    }
  });
  return { visits, photos };
}

/** Teams walk adjoining routes at the same time. The photos are those of the first team. */
export function simulateTeams(houses: Position[], random: RandomGenerator, options: WalkOptions) {
  const start = random.pickItem(houses);
  const addresses = houses
    .filter(({ lat, lng }) => Math.hypot(lat - start.lat, lng - start.lng) < WALK_AREA_DEGREES)
    .map(({ lat, lng }, index) => ({ lat, lng, addressPointId: String(index) }));
  const unvisitedHouses = [...addresses];
  const walks = Array.from({ length: TEAM_COUNT }, (_, index) => {
    const walk = { assessorId: `team ${index}`, startMs: random.getInteger(0, MAX_START_DELAY_MS) };
    return simulateWalk(planRoute(unvisitedHouses, start), walk, random, options);
  });
  const visits = walks.flatMap(walk => walk.visits);
  const recordedIds = new Set(visits.map(visit => visit.assessmentId));
  return {
    photos: walks[0]!.photos,
    visits,
    addresses: addresses.filter(address => !recordedIds.has(address.addressPointId)),
  };
}

/**
 * Runs the matcher on simulated walks, without naming the team. When it cannot tell the clock, the
 * simulated user places the photo that it asks about, or the next one of a house with a record.
 */
export function measureMatching(
  houses: Position[],
  options: WalkOptions &
    Pick<MatchInput, 'libraryOwnerId'> & { firstSeed: number; walkCount: number },
) {
  const outcomes: { isRecorded: boolean; isProposed: boolean; isCorrect: boolean }[] = [];
  let placementCount = 0;
  for (let index = 0; index < options.walkCount; index++) {
    const random = createRandomGenerator(options.firstSeed + index);
    const input = {
      ...simulateTeams(houses, random, options),
      libraryOwnerId: options.libraryOwnerId,
    };
    let result = matchPhotos(input);
    const { offsetMs, questionPhotoIndex } = result.cameras[0]!;
    const placedPhoto = input.photos
      .slice(questionPhotoIndex ?? Infinity)
      .find(photo => photo.expectedTarget.kind === 'record');
    if (offsetMs === null && placedPhoto) {
      placedPhoto.placedAssessmentId = placedPhoto.expectedTarget.id;
      placementCount++;
      result = matchPhotos(input);
    }
    input.photos.forEach(({ expectedTarget, placedAssessmentId }, photoIndex) => {
      if (placedAssessmentId) return;
      const { outcome, targets } = result.matches[photoIndex]!;
      outcomes.push({
        isRecorded: expectedTarget.kind === 'record',
        isProposed: outcome === 'proposed',
        isCorrect: isDeepStrictEqual(targets[0], expectedTarget),
      });
    });
  }
  const proposals = outcomes.filter(outcome => outcome.isProposed);
  const countRecorded = (list: typeof outcomes) => list.filter(item => item.isRecorded).length;
  return {
    photoCount: outcomes.length,
    placementCount,
    precision: proposals.filter(outcome => outcome.isCorrect).length / proposals.length,
    coverage: proposals.length / outcomes.length,
    recordedCoverage: countRecorded(proposals) / countRecorded(outcomes),
  };
}
