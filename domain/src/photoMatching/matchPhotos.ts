// Proposes a property for each photo, and asks instead wherever the evidence leaves doubt: a wrong
// photo on a record misleads a reviewer, and a question costs one tap.
import { sumNumbers } from '../arithmetic';
import { groupItems, splitRuns } from '../groupItems';
import { estimateClock } from './estimateClock';
import { createSteps, inferSites, type Hypothesis, type Step } from './inferSites';
import type { MatchInput } from './matchInputs';
import {
  createObservations,
  createRecordSites,
  type Observation,
  type Site,
  type TimedObservation,
} from './observations';
import { addLogs } from './scoreTiming';
import { listWalks, type Walk } from './walks';

const PLAUSIBLE_PROBABILITY = 0.05;
const DETERMINED_CLOCK_PROBABILITY = 0.95;
/** Below each `proposalProbability`, so that a clock in doubt proposes nothing by itself. */
const MAX_UNDETERMINED_CLOCK_WEIGHT = 0.6;
const MAX_CALIBRATION_PHOTO_COUNT = 300;
/** A position is ambiguous when its fourth nearest site is within this distance. */
const CROWDED_DISTANCE_M = 18;
const CROWDED_SITE_INDEX = 3;
const MIN_MODEL_WEIGHT = 0.005;

/** How one photographer and camera behave. */
type CameraModel = Omit<Hypothesis, 'offsetMs'> & { proposalProbability: number; weight: number };

/** Loose times put photos out of order, which makes `inferSites` overconfident. */
const TIMING_MODELS = [
  { timeErrorMs: 3_000, proposalProbability: 0.7, weight: 0.5 },
  { timeErrorMs: 20_000, proposalProbability: 0.93, weight: 0.3 },
  { timeErrorMs: 70_000, proposalProbability: 0.93, weight: 0.2 },
];
const CAMERA_MODELS: CameraModel[] = TIMING_MODELS.flatMap(timing =>
  [4, 8, 16].flatMap(gpsErrorM =>
    [1, 0.05].map(stayScale => ({ ...timing, gpsErrorM, stayScale })),
  ),
);
/** Without positions, nothing tells one model from another. */
const DEFAULT_MODEL: CameraModel = {
  timeErrorMs: 12_000,
  gpsErrorM: 8,
  stayScale: 1,
  proposalProbability: 0.85,
  weight: 1,
};

/** A record by its id, or a county address without a record by its `addressPointId`. */
export type MatchTarget = Pick<Site, 'kind' | 'id'>;

export interface PhotoMatch {
  /** `unclear`: some targets are plausible and none is certain. `none`: none is plausible. */
  outcome: 'proposed' | 'unclear' | 'none';
  /** At most one for each property, most probable first. The first is the proposal, if any. */
  targets: MatchTarget[];
}

export interface CameraMatch {
  cameraId: string | null;
  /** How far the camera's clock is ahead; `null` when the photos do not determine it. */
  offsetMs: number | null;
  /** The assessors whose walks the photos follow. */
  assessorIds: string[];
  /** A photo to ask the user about, whose placement would let others be proposed. */
  questionPhotoIndex: number | null;
}

export interface MatchResult {
  /** In the order of the photos. */
  matches: PhotoMatch[];
  cameras: CameraMatch[];
}

/** Both values are weighted sums over offsets and camera models. */
interface PhotoPosterior {
  probabilitiesBySite: Map<Site, number>;
  proposalProbability: number;
}

/** Weighs each model by how well it explains the photos. */
function calibrateModels(steps: Step[], offsetMs: number): CameraModel[] {
  const firstIndex = steps.findIndex(step => step.observation.position);
  if (firstIndex < 0) return [DEFAULT_MODEL];
  const sample = steps.slice(0, firstIndex + MAX_CALIBRATION_PHOTO_COUNT);
  // Among close houses any position fits some neighbor, which would favor the loosest model.
  const areInformative = sample.map(
    ({ observation }) =>
      ([...observation.distancesMBySite.values()][CROWDED_SITE_INDEX] ?? Infinity) >
      CROWDED_DISTANCE_M,
  );
  const scores = CAMERA_MODELS.map(model => {
    const { logLikelihoods } = inferSites(sample, { offsetMs, ...model });
    return (
      Math.log(model.weight) +
      sumNumbers(logLikelihoods.filter((_, index) => areInformative[index]))
    );
  });
  const total = scores.reduce(addLogs);
  return CAMERA_MODELS.map((model, index) => ({
    ...model,
    weight: Math.exp(scores[index]! - total),
  })).filter(model => model.weight >= MIN_MODEL_WEIGHT);
}

/** Adds to `results` the probabilities under `offsetsMs`, which have `weight` in total. */
function addProbabilities(
  results: PhotoPosterior[],
  steps: Step[],
  offsetsMs: number[],
  weight: number,
): void {
  for (const model of calibrateModels(steps, getMedian(offsetsMs))) {
    for (const [offsetMs, samples] of groupItems(offsetsMs, Number)) {
      const sampleWeight = (weight * model.weight * samples.length) / offsetsMs.length;
      const { probabilities } = inferSites(steps, { offsetMs, ...model });
      steps.forEach(({ observation, states }, stepIndex) => {
        const result = results[observation.photoIndex]!;
        const { probabilitiesBySite } = result;
        result.proposalProbability += model.proposalProbability * sampleWeight;
        probabilities[stepIndex]!.forEach((probability, stateIndex) => {
          const { site } = states[stateIndex]!;
          if (!site || probability < 0.001) return;
          probabilitiesBySite.set(
            site,
            (probabilitiesBySite.get(site) ?? 0) + probability * sampleWeight,
          );
        });
      });
    }
  }
}

function getMedian<Item>(sortedItems: Item[]): Item {
  return sortedItems[sortedItems.length >> 1]!;
}

/** The middle of the longest run of photos that only a placement can connect to a walk. */
function selectQuestionPhoto(steps: Step[], isClockDetermined: boolean): number | null {
  const isUnexplained = ({ observation, isOnWalk }: Step): boolean =>
    observation.takenAtMs !== null &&
    !observation.position &&
    !observation.placedSite &&
    !(isClockDetermined && isOnWalk);
  const [longestRun] = splitRuns(
    steps,
    (left, right) => isUnexplained(left) !== isUnexplained(right),
  )
    .filter(run => isUnexplained(run[0]!))
    .sort((left, right) => right.length - left.length);
  return longestRun && longestRun.length > 1 ? getMedian(longestRun).observation.photoIndex : null;
}

function matchCamera(
  observations: Observation[],
  walks: Walk[],
  sitesByPropertyId: Map<string, Site>,
  input: MatchInput,
  results: PhotoPosterior[],
): Omit<CameraMatch, 'cameraId'> {
  const timedObservations = observations
    .filter((observation): observation is TimedObservation => observation.takenAtMs !== null)
    .sort((left, right) => left.takenAtMs - right.takenAtMs);
  const sequence = [...timedObservations, ...observations.filter(item => item.takenAtMs === null)];
  const clock = estimateClock(timedObservations, walks, input);
  const isCertain = clock !== null && clock.probability >= DETERMINED_CLOCK_PROBABILITY;
  const clockWeight = isCertain
    ? 1
    : Math.min(clock?.probability ?? 0, MAX_UNDETERMINED_CLOCK_WEIGHT);
  let steps: Step[] = [];
  if (!isCertain) {
    steps = createSteps(sequence, new Map(), 0, sitesByPropertyId);
    addProbabilities(results, steps, [0], 1 - clockWeight);
  }
  if (clock && clockWeight >= 0.01) {
    const { walksByObservation, offsetsMs } = clock;
    steps = createSteps(sequence, walksByObservation, getMedian(offsetsMs), sitesByPropertyId);
    addProbabilities(results, steps, offsetsMs, clockWeight);
  }

  const isDetermined = isCertain && clock.hasEvidence;
  const followedWalks = isDetermined ? [...clock.walksByObservation.values()].flat() : [];
  return {
    offsetMs: isDetermined ? getMedian(clock.offsetsMs) : null,
    assessorIds: [...new Set(followedWalks.map(walk => walk.assessorId))],
    questionPhotoIndex: walks.length > 0 ? selectQuestionPhoto(steps, isDetermined) : null,
  };
}

/** A property's photos all go to one visit: that of a preferred assessor, else the primary. */
function toTarget({ kind, id, stops }: Site, preferredAssessorIds: unknown[]): MatchTarget {
  const allVisits = stops.map(stop => stop.visit);
  const preferredVisits = allVisits.filter(visit =>
    preferredAssessorIds.includes(visit.assessorId),
  );
  const visits = preferredVisits.length > 0 ? preferredVisits : allVisits;
  const visit = visits.find(({ assessmentId }) => assessmentId === id) ?? visits[0];
  return { kind, id: visit?.assessmentId ?? id };
}

function decideMatch(
  { probabilitiesBySite, proposalProbability }: PhotoPosterior,
  preferredAssessorIds: unknown[],
): PhotoMatch {
  const ranking = [...probabilitiesBySite]
    .filter(([, probability]) => probability >= PLAUSIBLE_PROBABILITY)
    .sort((left, right) => right[1] - left[1]);
  const targets = ranking.map(([site]) => toTarget(site, preferredAssessorIds));
  if ((ranking[0]?.[1] ?? 0) >= proposalProbability) return { outcome: 'proposed', targets };
  return {
    outcome: sumNumbers([...probabilitiesBySite.values()]) >= 0.5 ? 'unclear' : 'none',
    targets,
  };
}

export function matchPhotos(input: MatchInput): MatchResult {
  const { photos } = input;
  const walks = listWalks(input.visits);
  const sitesByPropertyId = createRecordSites(walks);
  const results = photos.map((): PhotoPosterior => ({
    probabilitiesBySite: new Map(),
    proposalProbability: 0,
  }));
  const observationsByCamera = groupItems(
    createObservations(input, sitesByPropertyId.values()),
    ({ photoIndex }) => photos[photoIndex]!.cameraId ?? null,
  );
  const cameras = [...observationsByCamera].map(([cameraId, observations]) => ({
    cameraId,
    ...matchCamera(observations, walks, sitesByPropertyId, input, results),
  }));
  const preferredIds = [input.libraryOwnerId, ...cameras.flatMap(camera => camera.assessorIds)];
  return { matches: results.map(result => decideMatch(result, preferredIds)), cameras };
}
