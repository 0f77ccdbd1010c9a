// A walk's records say where the photographer was during each visit, and nothing about the gaps
// between visits. Gaps are independent of each other, so the photos around each form one chain.
import { MINUTE_MS } from '../durations';
import { getDistanceM, type Position } from '../geography/position';
import { splitRuns } from '../groupItems';
import { getStayProbability, type Observation, type Site } from './observations';
import { groupPhotosBySite } from './photoSites';
import { listSegments, type Segment } from './rateProfiles';
import { getIntervalProbability, listIntervalsAround, type TimedVisit, type Walk } from './walks';

/** A photo farther than this from every visit of its walk is in no gap. */
const WALK_MARGIN_MS = 25 * MINUTE_MS;
/** Covers the range of the offsets that are tried, and a photo's own time error. */
const SEGMENT_MARGIN_MS = 10 * MINUTE_MS;
const MAX_CHAIN_LENGTH = 48;
/** A step's cost is the square of the number of candidates. */
const MAX_CANDIDATE_COUNT = 56;
/** A site that is this much farther from a photo than its nearest is no candidate. */
const CANDIDATE_MARGIN_M = 30;
/** Within this time of a visit, the rate of moves between stops falls to `MIN_MOVE_RATE`. */
const MIN_STOP_MS = 3 * MINUTE_MS;
const MIN_MOVE_RATE = 0.05;
/**
 * A house that the walk visits is rarely photographed outside that visit, and one that a teammate
 * assessed is often passed by. Away from a walk, damaged houses have both records and photos.
 */
const RECORD_WEIGHTS = { ownWalk: 0.01, otherWalk: 0.3, noWalk: 4 };
/** The area for which a group of photos stands, as a house that the matcher does not know. */
const UNKNOWN_HOUSE_AREA_M2 = 500;
/** Such a house is unlikely to be closer to a known one. */
const HOUSE_SPACING_M = 20;

export interface Step {
  observation: Observation;
  /** The visits and transits of the photo's walk around its time. */
  segments: Segment[];
  /** The probability that the stop is that of the previous step. */
  stayProbability: number;
}

/** A house at which the photographer may have stopped outside any visit. */
export interface Candidate {
  /** `null` for a house that has neither a record nor a county address. */
  site: Site | null;
  position: Position | null;
  /** Its prior, relative to that of a county address. */
  weight: number;
}

interface Gap {
  visitBefore: TimedVisit | undefined;
  visitAfter: TimedVisit | undefined;
  /** `undefined` when none of its visits is near in time. */
  walk: Walk | undefined;
}

export interface Chain extends Gap {
  steps: Step[];
  candidates: Candidate[];
}

type LocatedPhoto = Gap & Omit<Step, 'stayProbability'> & { moveRate: number };

function locatePhoto(
  observation: Observation,
  walk: Walk | undefined,
  offsetMs: number,
): LocatedPhoto {
  const timeMs = (observation.takenAtMs ?? 0) - offsetMs;
  const isOnWalk = listIntervalsAround(walk?.visits ?? [], timeMs, WALK_MARGIN_MS).length > 0;
  const visits = isOnWalk ? listIntervalsAround(walk!.visits, timeMs, 2 * WALK_MARGIN_MS) : [];
  const passedCount = visits.filter(visit => (visit.startMs + visit.endMs) / 2 < timeMs).length;
  const [visitBefore, visitAfter] = [visits[passedCount - 1], visits[passedCount]];
  const moveInterval = {
    startMs: (visitBefore?.endMs ?? -Infinity) + MIN_STOP_MS,
    endMs: (visitAfter?.startMs ?? Infinity) - MIN_STOP_MS,
  };
  return {
    observation,
    segments: walk ? listIntervalsAround(listSegments(walk), timeMs, SEGMENT_MARGIN_MS) : [],
    moveRate: Math.max(MIN_MOVE_RATE, getIntervalProbability(moveInterval, timeMs, MIN_STOP_MS)),
    visitBefore,
    visitAfter,
    walk: isOnWalk ? walk : undefined,
  };
}

function listCandidates(observations: Observation[], walk: Walk | undefined): Candidate[] {
  const sites = new Set<Site>();
  for (const { distancesMBySite, placedSite } of observations) {
    const [nearestM = 0] = distancesMBySite.values();
    for (const [site, distanceM] of distancesMBySite)
      if (distanceM <= nearestM + CANDIDATE_MARGIN_M) sites.add(site);
    if (placedSite) sites.add(placedSite);
  }
  const getWeight = ({ kind, stops }: Site): number => {
    if (kind === 'address') return 1;
    if (!walk) return RECORD_WEIGHTS.noWalk;
    return RECORD_WEIGHTS[stops.some(stop => stop.walk === walk) ? 'ownWalk' : 'otherWalk'];
  };
  const unknownWeight = observations[0]!.unknownHouseDensity * UNKNOWN_HOUSE_AREA_M2;
  const groups = groupPhotosBySite(
    observations.flatMap(({ position }) => (position ? { position } : [])),
  );
  const getVacancy = (position: Position): number => {
    const distancesM = [...sites].map(site =>
      site.position ? getDistanceM(site.position, position) : Infinity,
    );
    return (Math.min(HOUSE_SPACING_M, ...distancesM) / HOUSE_SPACING_M) ** 4;
  };
  return [
    ...[...sites].map(site => ({ site, position: site.position, weight: getWeight(site) })),
    ...groups.map(({ position }) => ({
      site: null,
      position,
      weight: unknownWeight * getVacancy(position),
    })),
  ];
}

function createChain(photos: LocatedPhoto[]): Chain {
  const { visitBefore, walk } = photos[0]!;
  const steps = photos.map(({ observation, segments, moveRate }, index) => {
    const previous = photos[index - 1];
    const stayProbability = previous
      ? getStayProbability(previous.observation, observation) **
        ((previous.moveRate + moveRate) / 2)
      : 0;
    return { observation, segments, stayProbability };
  });
  const candidates = listCandidates(
    photos.map(photo => photo.observation),
    walk,
  );
  return {
    steps,
    candidates,
    visitBefore,
    visitAfter: photos[photos.length - 1]!.visitAfter,
    walk,
  };
}

/** Splits at the longest pause in the middle half, until every part is within the limits. */
function createLimitedChains(photos: LocatedPhoto[]): Chain[] {
  const chain = photos.length <= MAX_CHAIN_LENGTH ? createChain(photos) : null;
  if (chain && chain.candidates.length <= MAX_CANDIDATE_COUNT) return [chain];
  const getPauseMs = (index: number): number =>
    photos[index]!.observation.takenAtMs! - photos[index - 1]!.observation.takenAtMs!;
  let splitIndex = Math.ceil(photos.length / 4);
  for (let index = splitIndex; index < photos.length * 0.75; index++)
    if (getPauseMs(index) > getPauseMs(splitIndex)) splitIndex = index;
  return [photos.slice(0, splitIndex), photos.slice(splitIndex)].flatMap(createLimitedChains);
}

/** `observations` are one camera's, sorted by time. `offsetMs` decides the gap of each. */
export function createChains(
  observations: Observation[],
  walksByObservation: ReadonlyMap<Observation, Walk | undefined>,
  offsetMs: number,
): Chain[] {
  const isSameGap = (left: Gap, right: Gap): boolean =>
    (!left.walk && !right.walk) ||
    (['visitBefore', 'visitAfter'] as const).some(key => left[key] && left[key] === right[key]);
  return splitRuns(
    observations.map(item => locatePhoto(item, walksByObservation.get(item), offsetMs)),
    (previous, next) => next.observation.takenAtMs === null || !isSameGap(previous, next),
  ).flatMap(createLimitedChains);
}
