// Proposes a property for each photo, and asks instead wherever the evidence leaves doubt: a wrong
// photo on a record misleads a reviewer, and a question costs one tap.
import { sumNumbers } from '../arithmetic';
import { groupItems, splitRuns } from '../groupItems';
import { createChains, type Chain } from './chains';
import { estimateClock } from './estimateClock';
import { fitCamera } from './fitCamera';
import type { MatchInput } from './matchInputs';
import {
  createObservations,
  createRecordSites,
  type Observation,
  type Site,
  type TimedObservation,
} from './observations';
import { listWalks, type Walk } from './walks';

/** Most proposals are far more probable, so that 98% are right even among close units. */
const PROPOSAL_PROBABILITY = 0.73;
const PLAUSIBLE_PROBABILITY = 0.05;
const DETERMINED_CLOCK_PROBABILITY = 0.95;
/** Below `PROPOSAL_PROBABILITY`, so that a clock in doubt proposes nothing by itself. */
const MAX_UNDETERMINED_CLOCK_WEIGHT = 0.55;
const NO_CLOCK = { offsets: [{ offsetMs: 0, logPrior: 0 }], walksByObservation: new Map() };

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

type SiteProbabilities = Map<Site, number>;

/** The middle of the longest run of photos that only a placement can connect to a walk. */
function selectQuestionPhoto(chains: Chain[], isClockDetermined: boolean): number | null {
  const photos = chains.flatMap(({ steps, walk }) =>
    steps.map(({ observation: { photoIndex, takenAtMs, position, placedSite } }) => ({
      photoIndex,
      isUnexplained: takenAtMs !== null && !position && !placedSite && !(isClockDetermined && walk),
    })),
  );
  const [longestRun = []] = splitRuns(
    photos,
    (left, right) => left.isUnexplained !== right.isUnexplained,
  )
    .filter(run => run[0]!.isUnexplained)
    .sort((left, right) => right.length - left.length);
  return longestRun.length > 1 ? longestRun[longestRun.length >> 1]!.photoIndex : null;
}

function* matchCamera(
  observations: Observation[],
  walks: Walk[],
  sitesByPropertyId: Map<string, Site>,
  input: MatchInput,
  results: SiteProbabilities[],
): Generator<void, Omit<CameraMatch, 'cameraId'>> {
  const timedObservations = observations
    .filter((observation): observation is TimedObservation => observation.takenAtMs !== null)
    .sort((left, right) => left.takenAtMs - right.takenAtMs);
  const sequence = [...timedObservations, ...observations.filter(item => item.takenAtMs === null)];
  const clock = yield* estimateClock(timedObservations, walks, input);
  const isCertain = clock !== null && clock.probability >= DETERMINED_CLOCK_PROBABILITY;
  const clockWeight = isCertain
    ? 1
    : Math.min(clock?.probability ?? 0, MAX_UNDETERMINED_CLOCK_WEIGHT);
  let chains: Chain[] = [];
  let offsetMs = 0;
  for (const [estimate, share] of [
    [NO_CLOCK, 1 - clockWeight],
    [clock, clockWeight],
  ] as const) {
    if (!estimate || share < 0.01) continue;
    const { offsets, walksByObservation } = estimate;
    chains = createChains(sequence, walksByObservation, offsets[0]!.offsetMs);
    offsetMs = yield* fitCamera(chains, offsets, (entry, weight) => {
      const result = results[entry.observation.photoIndex]!;
      const site = entry.visit ? sitesByPropertyId.get(entry.visit.propertyId)! : entry.site;
      result.set(site, (result.get(site) ?? 0) + entry.probability * weight * share);
    });
  }

  const isDetermined = isCertain && clock.hasEvidence;
  const followedWalks = isDetermined ? [...clock.walksByObservation.values()] : [];
  return {
    offsetMs: isDetermined ? offsetMs : null,
    assessorIds: [...new Set(followedWalks.flatMap(walk => walk?.assessorId ?? []))],
    questionPhotoIndex: walks.length > 0 ? selectQuestionPhoto(chains, isDetermined) : null,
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
  probabilitiesBySite: SiteProbabilities,
  preferredAssessorIds: unknown[],
): PhotoMatch {
  const ranking = [...probabilitiesBySite]
    .filter(([, probability]) => probability >= PLAUSIBLE_PROBABILITY)
    .sort((left, right) => right[1] - left[1]);
  const targets = ranking.map(([site]) => toTarget(site, preferredAssessorIds));
  if ((ranking[0]?.[1] ?? 0) >= PROPOSAL_PROBABILITY) return { outcome: 'proposed', targets };
  return {
    outcome: sumNumbers([...probabilitiesBySite.values()]) >= 0.5 ? 'unclear' : 'none',
    targets,
  };
}

/** Yields after each short part of the work, for a caller that shares its thread with a screen. */
export function* matchPhotosInSteps(input: MatchInput): Generator<void, MatchResult> {
  const { photos } = input;
  const walks = listWalks(input.visits);
  yield;
  const sitesByPropertyId = createRecordSites(walks);
  yield;
  const observationsByCamera = groupItems(
    createObservations(input, sitesByPropertyId.values()),
    ({ photoIndex }) => photos[photoIndex]!.cameraId ?? null,
  );
  const results = photos.map((): SiteProbabilities => new Map());
  const cameras: CameraMatch[] = [];
  for (const [cameraId, observations] of observationsByCamera) {
    yield;
    const camera = yield* matchCamera(observations, walks, sitesByPropertyId, input, results);
    cameras.push({ cameraId, ...camera });
  }
  const preferredIds = [input.libraryOwnerId, ...cameras.flatMap(camera => camera.assessorIds)];
  return { matches: results.map(result => decideMatch(result, preferredIds)), cameras };
}

export function matchPhotos(input: MatchInput): MatchResult {
  const steps = matchPhotosInSteps(input);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
