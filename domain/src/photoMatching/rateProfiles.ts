import { clampValue, sumNumbers } from '../arithmetic';
import { MINUTE_MS } from '../durations';
import { getDistanceM } from '../geography/position';
import type { Interval, TimedVisit, Walk } from './walks';

/** Clock offsets are tried in multiples of this. */
export const OFFSET_STEP_MS = 10_000;

const WALKING_MS_PER_M = 700;
const MAX_TRANSIT_MS = 3 * MINUTE_MS;
/** A gap that exceeds its transit by less has no room for a stop at another house. */
const MIN_STOP_MS = 2 * MINUTE_MS;
/** The most that is assumed for leaving a house toward an unknown stop. */
const MAX_DEPARTURE_MS = 12_000;
const TRANSIT_RATE = 0.05;
/** A photographer either skips the houses that get no record, or treats them alike. */
const OTHER_STOP_RATES = [0.1, 1];

/** A visit or a transit, with its expected rate of photos relative to that of an average visit. */
export interface Segment extends Interval {
  rate: number;
  visit: TimedVisit | null;
}

/** The expected rate of photos along a walk. */
export interface RateProfile {
  /** The rate outside `segments`. */
  baseRate: number;
  /** Sorted, without overlap. */
  segments: Segment[];
  /** The ascending times at which the rate changes, in units of `OFFSET_STEP_MS`. */
  boundarySteps: Float64Array;
  /** The log of `rate / baseRate` before each boundary, and then after the last. */
  logRatios: Float64Array;
}

const profilesByWalk = new WeakMap<Walk, RateProfile[]>();

/** When the assessor was between two houses. */
function listTransits({ visits }: Walk): Interval[] {
  const gaps = visits.slice(1).map(({ position, startMs: endMs }, index) => {
    const { position: previousPosition, endMs: startMs } = visits[index]!;
    const distanceM = position && previousPosition ? getDistanceM(previousPosition, position) : 0;
    const transitMs = Math.min(distanceM * WALKING_MS_PER_M, MAX_TRANSIT_MS);
    return { startMs, endMs, isDirect: endMs - startMs < transitMs + MIN_STOP_MS };
  });
  const directDurationsMs = gaps
    .flatMap(gap => (gap.isDirect ? gap.endMs - gap.startMs : []))
    .sort((left, right) => left - right);
  const lowerQuartileMs = directDurationsMs[directDurationsMs.length >> 2] ?? 0;
  const departureMs = Math.min(lowerQuartileMs, MAX_DEPARTURE_MS);
  return gaps.flatMap(({ startMs, endMs, isDirect }) =>
    isDirect
      ? { startMs, endMs }
      : [
          { startMs, endMs: startMs + departureMs },
          { startMs: endMs - departureMs, endMs },
        ],
  );
}

function createRateProfiles(walk: Walk): RateProfile[] {
  const meanDurationMs =
    sumNumbers(walk.visits.map(visit => visit.endMs - visit.startMs)) / walk.visits.length;
  // A house gets about as many photos in a short visit as in a long one.
  const getVisitRate = ({ startMs, endMs }: Interval): number =>
    clampValue(meanDurationMs / Math.max(1, endMs - startMs), 0.4, 2.5);
  const segments = [
    ...walk.visits.map(visit => ({ interval: visit, rate: getVisitRate(visit), visit })),
    ...listTransits(walk).map(interval => ({ interval, rate: TRANSIT_RATE, visit: null })),
  ]
    .filter(({ interval }) => interval.endMs > interval.startMs)
    .map(({ interval: { startMs, endMs }, rate, visit }) => ({ startMs, endMs, rate, visit }))
    .sort((left, right) => left.startMs - right.startMs);
  return OTHER_STOP_RATES.map(baseRate => {
    const logRatiosByBoundary = new Map<number, number>();
    for (const { startMs, endMs, rate } of segments)
      logRatiosByBoundary.set(startMs, Math.log(rate / baseRate)).set(endMs, 0);
    return {
      baseRate,
      segments,
      boundarySteps: new Float64Array(
        [...logRatiosByBoundary.keys()].map(timeMs => timeMs / OFFSET_STEP_MS),
      ),
      logRatios: new Float64Array([0, ...logRatiosByBoundary.values()]),
    };
  });
}

/** Equally probable profiles, one for each habit of a photographer. */
export function getRateProfiles(walk: Walk): RateProfile[] {
  if (!profilesByWalk.has(walk)) profilesByWalk.set(walk, createRateProfiles(walk));
  return profilesByWalk.get(walk)!;
}

export function listSegments(walk: Walk): Segment[] {
  return getRateProfiles(walk)[0]!.segments;
}
