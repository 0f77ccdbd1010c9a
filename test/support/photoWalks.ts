import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import {
  getDistanceM,
  matchPhotos,
  MINUTE_MS,
  offsetPosition,
  type PhotoCapture,
  type Position,
  type Visit,
} from '@aftermark/domain';
import { createRandomGenerator, type RandomGenerator } from './random';
import { getTestDataPath } from './testData';

const HOUSES_PER_WALK = 60;
const WALK_AREA_DEGREES = 0.03;
const GPS_ERROR_M = 8;
const MAX_CLOCK_ERROR_MS = 60_000;
const WALKING_SPEED_M_PER_MS = 1.4 / 1_000;
const MAX_TRAVEL_TIME_MS = 3 * MINUTE_MS;

export interface WalkOptions {
  walkCount: number;
  /** `photo` draws a new clock error for each photo, as in a batch from several cameras. */
  clockErrorScope: 'walk' | 'photo';
  fractionWithoutPosition: number;
}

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

/** Starts at a random house and always continues to the nearest unvisited one. */
function planRoute(houses: Position[], random: RandomGenerator): Position[] {
  const start = random.pickItem(houses);
  const unvisitedHouses = houses.filter(
    ({ lat, lng }) => Math.hypot(lat - start.lat, lng - start.lng) < WALK_AREA_DEGREES,
  );
  const route: Position[] = [];
  while (route.length < HOUSES_PER_WALK && unvisitedHouses.length > 0) {
    const distancesM = unvisitedHouses.map(house => getDistanceM(route.at(-1) ?? start, house));
    route.push(...unvisitedHouses.splice(distancesM.indexOf(Math.min(...distancesM)), 1));
  }
  return route;
}

function simulateWalk(route: Position[], random: RandomGenerator, options: WalkOptions) {
  const addGpsError = (position: Position) =>
    offsetPosition(position, random.getGaussian(GPS_ERROR_M), random.getGaussian(GPS_ERROR_M));
  const drawClockErrorMs = () => random.getInteger(-MAX_CLOCK_ERROR_MS, MAX_CLOCK_ERROR_MS);

  const walkClockErrorMs = drawClockErrorMs();
  const visits: Visit[] = [];
  const photos: (PhotoCapture & { expectedAssessmentId: string })[] = [];
  route.forEach((house, houseIndex) => {
    const travelTimeMs =
      getDistanceM(route[houseIndex - 1] ?? house, house) / WALKING_SPEED_M_PER_MS;
    const startMs = (visits.at(-1)?.endMs ?? 0) + Math.min(travelTimeMs, MAX_TRAVEL_TIME_MS);
    const endMs = startMs + random.getInteger(3 * MINUTE_MS, 10 * MINUTE_MS);
    const assessmentId = String(houseIndex);
    visits.push({ assessmentId, position: addGpsError(house), startMs, endMs });
    for (let photoCount = random.getInteger(2, 6); photoCount > 0; photoCount--) {
      const clockErrorMs =
        options.clockErrorScope === 'walk' ? walkClockErrorMs : drawClockErrorMs();
      photos.push({
        expectedAssessmentId: assessmentId,
        takenAtMs: random.getInteger(startMs, endMs) + clockErrorMs,
        position:
          random.getFraction() < options.fractionWithoutPosition ? null : addGpsError(house),
      });
    }
  });
  return { visits, photos };
}

/** Runs the matcher on simulated walks. GPS error applies per axis, to the pin and to each photo. */
export function measureMatching(houses: Position[], options: WalkOptions) {
  let photoCount = 0;
  let proposalCount = 0;
  let correctCount = 0;
  for (let seed = 0; seed < options.walkCount; seed++) {
    const random = createRandomGenerator(seed);
    const { visits, photos } = simulateWalk(planRoute(houses, random), random, options);
    photoCount += photos.length;
    matchPhotos(photos, visits).forEach(({ outcome, assessmentIds }, photoIndex) => {
      if (outcome !== 'proposed') return;
      proposalCount++;
      if (assessmentIds[0] === photos[photoIndex]!.expectedAssessmentId) correctCount++;
    });
  }
  return {
    photoCount,
    precision: correctCount / proposalCount,
    coverage: proposalCount / photoCount,
  };
}
