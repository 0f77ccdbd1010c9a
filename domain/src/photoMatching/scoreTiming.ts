// Without positions, only the rhythm of the photos tells the clock offset and the walk: photos are
// taken during visits, and not between houses. Scores are log likelihood ratios of a Poisson process
// with those rates against one with a constant rate.
import { sumNumbers } from '../arithmetic';
import { MINUTE_MS } from '../durations';
import { getRateProfiles, OFFSET_STEP_MS, type RateProfile } from './rateProfiles';
import type { Interval, Walk } from './walks';

/** A walk that overlaps a smaller share of the series does not explain it. */
const MIN_OVERLAP_SHARE = 0.2;
const DEFAULT_MIN_SCORE = -25;
/** The photographer may start before the first record and go on after the last. */
const WALK_MARGIN_MS = 15 * MINUTE_MS;
/** Subtracted in proportion to the share of the series that lies outside the walk. */
const OUTSIDE_WALK_PENALTY = 12;
const MAX_COUNTED_GAP_MS = 15 * MINUTE_MS;

/** Offsets `firstStep * OFFSET_STEP_MS` and the following. A positive offset is a fast clock. */
export interface OffsetRange {
  firstStep: number;
  stepCount: number;
}

export interface PhotoTiming extends Interval {
  timesMs: number[];
  /** Below 1 for photos taken in bursts, which are not independent evidence. */
  photoWeight: number;
}

export function addLogs(left: number, right: number): number {
  const maximum = Math.max(left, right);
  if (left === -Infinity || right === -Infinity) return maximum;
  return maximum + Math.log1p(Math.exp(-Math.abs(left - right)));
}

/** `timesMs` is sorted and not empty. */
export function createPhotoTiming(timesMs: number[]): PhotoTiming {
  const gapsMs = timesMs
    .slice(1)
    .map((timeMs, index) => Math.min(timeMs - timesMs[index]!, MAX_COUNTED_GAP_MS));
  const meanGapMs = sumNumbers(gapsMs) / gapsMs.length || MINUTE_MS;
  const dispersion = sumNumbers(gapsMs.map(gapMs => (gapMs / meanGapMs - 1) ** 2)) / timesMs.length;
  return {
    timesMs,
    photoWeight: 1 / Math.max(1, dispersion),
    startMs: timesMs[0]! - meanGapMs / 2,
    endMs: timesMs[timesMs.length - 1]! + meanGapMs / 2,
  };
}

/**
 * For each offset, the change from the previous one in the sum of the photos' `logRatio`. A walk's
 * two profiles have the same boundaries, so they share this loop, which dominates the search.
 */
function listScoreChanges(
  timesMs: number[],
  profiles: RateProfile[],
  { firstStep, stepCount }: OffsetRange,
): Float64Array[] {
  const { boundarySteps, logRatios: firstRatios } = profiles[0]!;
  const secondRatios = profiles[1]!.logRatios;
  const firstChanges = new Float64Array(stepCount);
  const secondChanges = new Float64Array(stepCount);
  let firstIndex = 0;
  let passedCount = 0;
  for (const timeMs of timesMs) {
    const timeStep = timeMs / OFFSET_STEP_MS - firstStep + 1;
    while (passedCount < boundarySteps.length && timeStep - boundarySteps[passedCount]! >= 1)
      passedCount++;
    while (firstIndex < passedCount && timeStep - boundarySteps[firstIndex]! >= stepCount)
      firstIndex++;
    firstChanges[0]! += firstRatios[passedCount]!;
    secondChanges[0]! += secondRatios[passedCount]!;
    for (let index = firstIndex; index < passedCount; index++) {
      const stepIndex = (timeStep - boundarySteps[index]!) | 0;
      firstChanges[stepIndex]! += firstRatios[index]! - firstRatios[index + 1]!;
      secondChanges[stepIndex]! += secondRatios[index]! - secondRatios[index + 1]!;
    }
  }
  return [firstChanges, secondChanges];
}

/** Adds, for each offset, `sign` times the integral of the rate's excess over `baseRate` after `timeMs`. */
function addExcesses(
  excesses: Float64Array,
  { segments, baseRate }: RateProfile,
  timeMs: number,
  sign: 1 | -1,
): void {
  let shiftedMs = timeMs;
  let stepIndex = 0;
  let laterExcess = 0;
  for (let index = segments.length - 1; index >= 0 && stepIndex < excesses.length; index--) {
    const { startMs, endMs, rate } = segments[index]!;
    const excessRate = sign * (rate - baseRate);
    for (; shiftedMs > startMs && stepIndex < excesses.length; shiftedMs -= OFFSET_STEP_MS)
      excesses[stepIndex++]! +=
        laterExcess + (shiftedMs < endMs ? (endMs - shiftedMs) * excessRate : 0);
    laterExcess += (endMs - startMs) * excessRate;
  }
  for (; stepIndex < excesses.length; stepIndex++) excesses[stepIndex]! += laterExcess;
}

/** Turns `scores` from the result of `listScoreChanges` into the score of each offset. */
function scoreProfile(
  scores: Float64Array,
  timing: PhotoTiming,
  profile: RateProfile,
  firstStep: number,
): Float64Array {
  const { timesMs, photoWeight, startMs, endMs } = timing;
  const excesses = new Float64Array(scores.length);
  addExcesses(excesses, profile, startMs - firstStep * OFFSET_STEP_MS, 1);
  addExcesses(excesses, profile, endMs - firstStep * OFFSET_STEP_MS, -1);
  const baseIntegral = (endMs - startMs) * profile.baseRate;
  let logRatioSum = 0;
  for (let stepIndex = 0; stepIndex < scores.length; stepIndex++) {
    logRatioSum += scores[stepIndex]!;
    scores[stepIndex] =
      photoWeight *
      (logRatioSum - timesMs.length * Math.log(1 + excesses[stepIndex]! / baseIntegral));
  }
  return scores;
}

/** The offsets at which at least `MIN_OVERLAP_SHARE` of `timing` can lie within `walk`. */
export function getOverlapRange({ timesMs }: PhotoTiming, walk: Walk): OffsetRange {
  const skippedCount = Math.floor(timesMs.length * MIN_OVERLAP_SHARE);
  const firstStep = Math.ceil((timesMs[skippedCount]! - walk.endMs) / OFFSET_STEP_MS);
  const lastTimeMs = timesMs[timesMs.length - 1 - skippedCount]!;
  return {
    firstStep,
    stepCount: Math.floor((lastTimeMs - walk.startMs) / OFFSET_STEP_MS) - firstStep + 1,
  };
}

/** Calls `onScore`, in order, for each offset of `range` at which `walk` scores above `minScore`. */
export function scoreTiming(
  timing: PhotoTiming,
  walk: Walk,
  range: OffsetRange,
  onScore: (stepIndex: number, score: number) => void,
  minScore = DEFAULT_MIN_SCORE,
): void {
  const overlap = getOverlapRange(timing, walk);
  const firstStep = Math.max(range.firstStep, overlap.firstStep);
  const endStep = Math.min(
    range.firstStep + range.stepCount,
    overlap.firstStep + overlap.stepCount,
  );
  if (endStep <= firstStep) return;
  const { startMs, endMs } = timing;
  const profiles = getRateProfiles(walk);
  const scoresByProfile = listScoreChanges(timing.timesMs, profiles, {
    firstStep,
    stepCount: endStep - firstStep,
  }).map((changes, index) => scoreProfile(changes, timing, profiles[index]!, firstStep));
  for (let step = firstStep; step < endStep; step++) {
    const offsetMs = step * OFFSET_STEP_MS;
    const outsideMs =
      Math.max(0, walk.startMs - WALK_MARGIN_MS - (startMs - offsetMs)) +
      Math.max(0, endMs - offsetMs - walk.endMs - WALK_MARGIN_MS);
    const penalty = (OUTSIDE_WALK_PENALTY * outsideMs) / (endMs - startMs);
    let score = -Infinity;
    for (let index = 0; index < scoresByProfile.length; index++) {
      const profileScore = scoresByProfile[index]![step - firstStep]! - penalty;
      if (profileScore > minScore) score = addLogs(score, profileScore);
    }
    if (score > minScore) onScore(step - range.firstStep, score - Math.log(scoresByProfile.length));
  }
}
