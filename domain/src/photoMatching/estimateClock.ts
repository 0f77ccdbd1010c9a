// The posterior of one camera's clock offset. A coarse search over all offsets keeps the most
// promising cells, which are then scored step by step. Everything that the search left out counts
// against the best offset, so a batch that fits several offsets, or none, determines nothing.
import { sumNumbers } from '../arithmetic';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../durations';
import { splitRuns } from '../groupItems';
import { listAnchors, listAnchorWalks, scoreAnchors, type Anchor } from './anchors';
import type { MatchInput } from './matchInputs';
import type { Observation, TimedObservation } from './observations';
import { OFFSET_STEP_MS } from './rateProfiles';
import {
  addLogs,
  createPhotoTiming,
  getOverlapRange,
  scoreTiming,
  type OffsetRange,
  type PhotoTiming,
} from './scoreTiming';
import { getTimeGapMs, MAX_PAUSE_MS, type Walk } from './walks';

const STEPS_PER_CELL = 12;
const CELL_MS = STEPS_PER_CELL * OFFSET_STEP_MS;
const SCORED_CELL_COUNT = 24;
const MAX_SEARCHED_PHOTO_COUNT = 300;
/** Offsets this close to the best one are the same answer. */
const OFFSET_TOLERANCE_MS = 8 * MINUTE_MS;
/** An offset whose log mass is this far below the best is not passed on. */
const MAX_LOG_MASS_DEFICIT = 7;
/** The prior that a series of photos follows no assessor's walk. */
const LOG_NO_WALK_PRIOR = Math.log(0.03);
/** Offsets that score lower add next to nothing to a cell. */
const MIN_SEARCH_SCORE = -2.8;
const MIN_WALK_PROBABILITY = 0.9;

type ClockHints = Pick<MatchInput, 'assessorId' | 'libraryOwnerId'>;

/** Photos of one camera without a long pause. */
interface Series {
  observations: TimedObservation[];
  anchors: Anchor[];
  /** `null` when most photos have a position, which is the better evidence. */
  timing: PhotoTiming | null;
  logPriorsByWalk: Map<Walk, number>;
}

export interface ClockEstimate {
  /** The plausible offsets, best first. `logPrior` holds all evidence except that of the anchors. */
  offsets: { offsetMs: number; logPrior: number }[];
  /** The probability that the true offset is within `OFFSET_TOLERANCE_MS` of the best one. */
  probability: number;
  /** The walk of each photo, at the best offset. */
  walksByObservation: Map<Observation, Walk | undefined>;
  /** False when the offset rests on the prior alone. */
  hasEvidence: boolean;
}

/**
 * Clocks are right, or off by whole hours: exactly when the network or GPS sets them, and otherwise
 * give or take their drift. A few are set to anything.
 */
function getLogOffsetPrior(offsetMs: number, { libraryOwnerId }: ClockHints): number {
  const hours = Math.abs(Math.round(offsetMs / HOUR_MS));
  const driftMs = Math.abs(Math.abs(offsetMs) - hours * HOUR_MS);
  const getDriftDensity = (scaleMs: number): number => Math.exp(-driftMs / scaleMs) / (2 * scaleMs);
  const hourProbability = [0.6, 0.08][hours] ?? (hours <= 24 ? 0.003 : 0);
  const exactDensity = driftMs === 0 ? 1 / OFFSET_STEP_MS : 0;
  const cameraDensity =
    hourProbability *
      (0.4 * exactDensity + 0.3 * getDriftDensity(40_000) + 0.3 * getDriftDensity(5 * MINUTE_MS)) +
    0.1 / (2 * DAY_MS);
  const phoneDensity = hours === 0 ? getDriftDensity(20_000) : 0;
  const density = libraryOwnerId ? 0.93 * phoneDensity + 0.07 * cameraDensity : cameraDensity;
  return Math.log(density * OFFSET_STEP_MS);
}

function listPlacedAssessorIds(observations: Observation[]): string[] {
  return observations.flatMap(
    ({ placedSite }) => placedSite?.stops.map(stop => stop.walk.assessorId) ?? [],
  );
}

function listSeries(observations: TimedObservation[], walks: Walk[], hints: ClockHints): Series[] {
  const assessorCount = new Set(walks.map(walk => walk.assessorId)).size;
  const placedIds = listPlacedAssessorIds(observations);
  const likelyIds = new Set(placedIds.length > 0 ? placedIds : [hints.libraryOwnerId ?? []].flat());
  const getDefaultPrior = (id: string): number => {
    if (hints.assessorId) return Number(id === hints.assessorId);
    if (likelyIds.size === 0) return 1 / assessorCount;
    return (likelyIds.has(id) ? 0.95 / likelyIds.size : 0) + 0.05 / assessorCount;
  };
  return splitRuns(
    observations,
    (previous, next) => next.takenAtMs - previous.takenAtMs > MAX_PAUSE_MS,
  ).map(run => {
    const knownIds = new Set(listPlacedAssessorIds(run));
    const getPrior = ({ assessorId }: Walk): number =>
      knownIds.size > 0 ? Number(knownIds.has(assessorId)) : getDefaultPrior(assessorId);
    const hasPositions = run.filter(({ position }) => position).length * 2 > run.length;
    return {
      observations: run,
      anchors: listAnchors(run),
      timing: hasPositions ? null : createPhotoTiming(run.map(({ takenAtMs }) => takenAtMs)),
      logPriorsByWalk: new Map(
        walks.filter(getPrior).map(walk => [walk, Math.log(getPrior(walk))]),
      ),
    };
  });
}

function rankCells(scoresByCell: Map<number, number>): [cell: number, score: number][] {
  return [...scoresByCell].sort((left, right) => right[1] - left[1]);
}

interface CellSearch {
  cells: number[];
  /** The log of the posterior mass outside `cells`. */
  logOtherMass: number;
}

/** Each anchor votes for the offsets that put it in a visit that it points to. */
function searchByAnchors(anchors: Anchor[], hints: ClockHints): CellSearch {
  const scoresByCell = new Map<number, number>();
  for (const { observation, links, weight } of anchors) {
    for (const { visit, odds } of links) {
      const vote = weight * Math.log1p(odds);
      const lastCell = Math.round((observation.takenAtMs - visit.startMs) / CELL_MS);
      let cell = Math.round((observation.takenAtMs - visit.endMs) / CELL_MS);
      for (; cell <= lastCell; cell++) {
        const score = scoresByCell.get(cell) ?? getLogOffsetPrior(cell * CELL_MS, hints);
        scoresByCell.set(cell, score + vote);
      }
    }
  }
  const bestCells = rankCells(scoresByCell).slice(0, SCORED_CELL_COUNT);
  const cells = [0, ...bestCells.map(([cell]) => cell)].flatMap(cell => [cell - 1, cell, cell + 1]);
  const hasPlacedPhoto = anchors.some(anchor => anchor.observation.placedSite);
  return {
    cells,
    logOtherMass: hasPlacedPhoto ? -Infinity : LOG_NO_WALK_PRIOR,
  };
}

/** Slides the longest series along every walk. */
function* searchByTiming(allSeries: Series[], hints: ClockHints): Generator<void, CellSearch> {
  const { observations, logPriorsByWalk } = allSeries.reduce((longest, series) =>
    series.observations.length > longest.observations.length ? series : longest,
  );
  const timing = createPhotoTiming(
    observations.slice(0, MAX_SEARCHED_PHOTO_COUNT).map(({ takenAtMs }) => takenAtMs),
  );
  const scoresByCell = new Map<number, number>();
  for (const [walk, logWalkPrior] of logPriorsByWalk) {
    const range = getOverlapRange(timing, walk);
    const addToCell = (stepIndex: number, score: number): void => {
      const step = range.firstStep + stepIndex;
      const cell = Math.round(step / STEPS_PER_CELL);
      const logMass = score + logWalkPrior + getLogOffsetPrior(step * OFFSET_STEP_MS, hints);
      scoresByCell.set(cell, addLogs(scoresByCell.get(cell) ?? -Infinity, logMass));
    };
    scoreTiming(timing, walk, range, addToCell, MIN_SEARCH_SCORE);
    yield;
  }
  const ranking = rankCells(scoresByCell);
  return {
    cells: [0, ...ranking.splice(0, SCORED_CELL_COUNT).map(([cell]) => cell)],
    logOtherMass: ranking.reduce((sum, [, score]) => addLogs(sum, score), LOG_NO_WALK_PRIOR),
  };
}

function scoreSeries({ timing, logPriorsByWalk, anchors }: Series, range: OffsetRange): number[] {
  if (!timing) return [];
  // A placed photo says that the series follows a walk.
  const isPlaced = anchors.some(anchor => anchor.observation.placedSite);
  const scores = new Array<number>(range.stepCount).fill(LOG_NO_WALK_PRIOR * (isPlaced ? 3 : 1));
  for (const [walk, logWalkPrior] of logPriorsByWalk) {
    scoreTiming(timing, walk, range, (stepIndex, score) => {
      scores[stepIndex] = addLogs(scores[stepIndex]!, score + logWalkPrior);
    });
  }
  return scores;
}

function findWalkByTiming({ timing, logPriorsByWalk }: Series, step: number): Walk | undefined {
  const scoresByWalk = new Map<Walk, number>();
  for (const [walk, logWalkPrior] of timing ? logPriorsByWalk : []) {
    scoreTiming(timing!, walk, { firstStep: step, stepCount: 1 }, (_stepIndex, score) =>
      scoresByWalk.set(walk, score + logWalkPrior),
    );
  }
  const total = [...scoresByWalk.values()].reduce(addLogs, LOG_NO_WALK_PRIOR);
  return [...scoresByWalk].find(
    ([, score]) => Math.exp(score - total) >= MIN_WALK_PROBABILITY,
  )?.[0];
}

/** A photo is in the walk of the nearest anchor, or else in that of its series. */
function assignWalks(
  allSeries: Series[],
  step: number,
  hints: ClockHints,
): Pick<ClockEstimate, 'walksByObservation' | 'hasEvidence'> {
  const walksByObservation = new Map<Observation, Walk | undefined>();
  let hasEvidence = false;
  for (const series of allSeries) {
    const { anchors, observations, timing, logPriorsByWalk } = series;
    const anchorWalks = listAnchorWalks(anchors, step * OFFSET_STEP_MS);
    const seriesWalk = anchorWalks[0] ?? findWalkByTiming(series, step);
    hasEvidence ||= seriesWalk !== undefined;
    // Photos with positions gain from knowing that their owner was between two visits.
    const hintedWalks = [...logPriorsByWalk.keys()].filter(
      walk => !timing && walk.assessorId === (hints.assessorId ?? hints.libraryOwnerId),
    );
    let index = 0;
    for (const observation of observations) {
      const { takenAtMs } = observation;
      const getGapMs = (anchor?: Anchor): number =>
        Math.abs((anchor?.observation.takenAtMs ?? NaN) - takenAtMs);
      while (getGapMs(anchors[index + 1]) <= getGapMs(anchors[index])) index++;
      const isCurrent = (walk: Walk): boolean =>
        getTimeGapMs(walk, takenAtMs - step * OFFSET_STEP_MS) < MAX_PAUSE_MS / 2;
      walksByObservation.set(
        observation,
        anchorWalks[index] ?? seriesWalk ?? hintedWalks.find(isCurrent),
      );
    }
  }
  return { walksByObservation, hasEvidence };
}

/** `observations` are one camera's, sorted by time. Returns `null` when there is none. */
export function* estimateClock(
  observations: TimedObservation[],
  walks: Walk[],
  hints: ClockHints,
): Generator<void, ClockEstimate | null> {
  if (observations.length === 0) return null;
  const allSeries = listSeries(observations, walks, hints);
  const anchors = allSeries.flatMap(series => series.anchors);
  const { cells, logOtherMass } =
    anchors.length > 0 || !allSeries.some(series => series.timing)
      ? searchByAnchors(anchors, hints)
      : yield* searchByTiming(allSeries, hints);

  const steps: { step: number; logPrior: number; logMass: number }[] = [];
  for (const cell of new Set(cells)) {
    yield;
    const range = { firstStep: (cell - 0.5) * STEPS_PER_CELL, stepCount: STEPS_PER_CELL };
    const seriesScores = allSeries.map(series => scoreSeries(series, range));
    scoreAnchors(anchors, range).forEach((anchorScore, index) => {
      const step = range.firstStep + index;
      const logPrior =
        getLogOffsetPrior(step * OFFSET_STEP_MS, hints) +
        sumNumbers(seriesScores.map(scores => scores[index] ?? 0));
      steps.push({ step, logPrior, logMass: logPrior + anchorScore });
    });
  }
  const sumLogMass = (entries: typeof steps): number =>
    entries.reduce((sum, entry) => addLogs(sum, entry.logMass), -Infinity);
  const best = steps.reduce((left, right) => (right.logMass > left.logMass ? right : left));
  const nearSteps = steps.filter(
    ({ step }) => Math.abs(step - best.step) * OFFSET_STEP_MS <= OFFSET_TOLERANCE_MS,
  );
  const logNearMass = sumLogMass(nearSteps);
  // A further series that fits no walk, such as private photos, counts against every offset alike.
  const unexplainedScores = allSeries
    .flatMap(series => scoreSeries(series, { firstStep: best.step, stepCount: 1 }))
    .sort((left, right) => right - left)
    .filter((score, index) => index > 0 && score < 0);
  const logTotalMass = addLogs(sumLogMass(steps), logOtherMass + sumNumbers(unexplainedScores));
  return {
    offsets: nearSteps
      .filter(({ logMass }) => logMass >= best.logMass - MAX_LOG_MASS_DEFICIT)
      .sort((left, right) => right.logMass - left.logMass)
      .map(({ step, logPrior }) => ({ offsetMs: step * OFFSET_STEP_MS, logPrior })),
    probability: Math.exp(logNearMass - logTotalMass),
    ...assignWalks(allSeries, best.step, hints),
  };
}
